import { calculateDeadline } from '../../../src/domain/calculators/calculateDeadline';
import { getWorkingDayOnOrBefore } from '../../../src/domain/calculators/holidays';
import { getLaterDate, getYear } from '../../../src/domain/calculators/periods';
import type { CalendarDate } from '../../../src/domain/calendarDate';
import type { FormValues } from '../../../src/domain/forms/FormDefinition';
import type { fields } from './fields';

type Values = FormValues<typeof fields>;

export function computeValues(values: Values, today: CalendarDate) {
  const sendingDate = getLaterDate(today, values.signingDate);
  const { endDate, deadlineDate } =
    values.endOfCover === 'yearEnd'
      ? getYearEndDates(sendingDate, values.premiumYear)
      : getMidYearDates(sendingDate, values.premiumYear);
  return {
    endDate,
    deadlineDate,
    isEndDatePast: endDate < sendingDate,
    isLate: deadlineDate !== null && sendingDate > deadlineDate,
    signatories: listSignatoryNames(values).map(name => ({ name })),
  };
}

function getYearEndDates(sendingDate: CalendarDate, premiumYear = getYear(sendingDate) + 1) {
  const deadline = calculateDeadline({ deadlineType: 'healthInsuranceCancellation', premiumYear });
  return {
    endDate: `${premiumYear - 1}-12-31`,
    deadlineDate: deadline.status === 'valid' ? deadline.deadlineDate : null,
  };
}

/** KVG 7 I requires three months' notice for 30 June. */
function getMidYearDates(sendingDate: CalendarDate, premiumYear?: number) {
  const sendingYear = getYear(sendingDate);
  const year =
    premiumYear ?? (sendingDate <= `${sendingYear}-06-30` ? sendingYear : sendingYear + 1);
  return { endDate: `${year}-06-30`, deadlineDate: getWorkingDayOnOrBefore(`${year}-03-31`) };
}

/** Each adult signs, and the sender signs for a minor. */
function listSignatoryNames({ insuredPersons, sender }: Values): string[] {
  return [...new Set(insuredPersons.map(person => (person.isMinor ? sender.name : person.name)))];
}
