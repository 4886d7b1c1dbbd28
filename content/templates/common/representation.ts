import { addMonths, type CalendarDate } from '../../../src/domain/calendarDate';
import type { Field } from '../../../src/domain/forms/FormDefinition';

/** ZGB 14. */
const MAJORITY_AGE_MONTH_COUNT = 18 * 12;

export function isMinorOn(date: CalendarDate, birthDate: CalendarDate): boolean {
  return addMonths(birthDate, MAJORITY_AGE_MONTH_COUNT) > date;
}

export const FULL_NAME_FIELD = {
  kind: 'text',
  keyboard: 'name',
  label: [
    'First and last name',
    'Vor- und Nachname',
    'Prénom et nom',
    'Nome e cognome',
    'Имя и фамилия',
    'Ime i prezime',
  ],
} as const satisfies Field;

/** A power that exists only if the document names it (OR 396 III). */
export const REAL_ESTATE_POWER_FIELD = {
  kind: 'boolean',
  label: [
    'Buy, sell and mortgage real estate',
    'Grundstücke erwerben, veräussern und belasten',
    'Acquérir, aliéner et grever des immeubles',
    'Acquistare, alienare e gravare fondi',
    'Приобретать, отчуждать и обременять недвижимость',
    'Sticanje, otuđenje i opterećenje nepokretnosti',
  ],
} as const satisfies Field;
