import { type Absence, SPECIAL_LEAVE_TYPES } from '../../src/domain/calculators/blockingPeriods';
import type { FormValues } from '../../src/domain/forms/FormDefinition';

export const ABSENCES_FIELD = {
  kind: 'group',
  isOptional: true,
  label: [
    'Illness, pregnancy, service',
    'Krankheit, Schwangerschaft, Dienst',
    'Maladie, grossesse, service',
    'Malattia, gravidanza, servizio',
    'Болезнь, беременность, служба',
    'Bolest, trudnoća, služba',
  ],
  itemLabel: ['Absence', 'Abwesenheit', 'Absence', 'Assenza', 'Отсутствие', 'Odsustvo'],
  addLabel: [
    'Add an absence',
    'Abwesenheit hinzufügen',
    'Ajouter une absence',
    'Aggiungi un’assenza',
    'Добавить отсутствие',
    'Dodaj odsustvo',
  ],
  fields: {
    type: {
      kind: 'select',
      label: ['Reason', 'Grund', 'Motif', 'Motivo', 'Причина', 'Razlog'],
      options: {
        illness: [
          'Illness or accident',
          'Krankheit oder Unfall',
          'Maladie ou accident',
          'Malattia o infortunio',
          'Болезнь или несчастный случай',
          'Bolest ili nezgoda',
        ],
        pregnancy: [
          'Pregnancy',
          'Schwangerschaft',
          'Grossesse',
          'Gravidanza',
          'Беременность',
          'Trudnoća',
        ],
        militaryService: [
          'Swiss military, civil defence or civilian service',
          'Schweizer Militär-, Schutz- oder Zivildienst',
          'Service militaire, civil ou de protection suisse',
          'Servizio militare, civile o di protezione svizzero',
          'Швейцарская военная или гражданская служба, гражданская оборона',
          'Švajcarska vojna ili civilna služba, civilna zaštita',
        ],
        extendedMaternityLeave: [
          'Extended maternity leave',
          'Verlängerter Mutterschaftsurlaub',
          'Congé de maternité prolongé',
          'Congedo di maternità prolungato',
          'Продлённый отпуск по материнству',
          'Produženo porodiljsko odsustvo',
        ],
        careLeave: [
          'Care of a seriously ill child',
          'Betreuung eines schwer kranken Kindes',
          'Prise en charge d’un enfant gravement malade',
          'Assistenza a un figlio gravemente malato',
          'Уход за тяжелобольным ребёнком',
          'Nega teško bolesnog deteta',
        ],
        parentDeathLeave: [
          'Leave after the other parent’s death',
          'Urlaub nach dem Tod des anderen Elternteils',
          'Congé après le décès de l’autre parent',
          'Congedo dopo la morte dell’altro genitore',
          'Отпуск после смерти второго родителя',
          'Odsustvo posle smrti drugog roditelja',
        ],
        aidAbroad: [
          'Federal aid mission abroad',
          'Hilfsaktion des Bundes im Ausland',
          'Aide de la Confédération à l’étranger',
          'Aiuto della Confederazione all’estero',
          'Федеральная миссия помощи за рубежом',
          'Savezna misija pomoći u inostranstvu',
        ],
      },
    },
    startDate: {
      kind: 'date',
      when: { type: ['illness', 'pregnancy', 'militaryService'] },
      label: ['First day', 'Erster Tag', 'Premier jour', 'Primo giorno', 'Первый день', 'Prvi dan'],
    },
    endDate: {
      kind: 'date',
      when: { type: ['illness', 'militaryService'] },
      label: [
        'Last day (or expected)',
        'Letzter Tag (auch voraussichtlich)',
        'Dernier jour (même prévu)',
        'Ultimo giorno (anche previsto)',
        'Последний день (или ожидаемый)',
        'Poslednji dan (ili očekivani)',
      ],
    },
    birthDate: {
      kind: 'date',
      when: { type: 'pregnancy' },
      label: [
        'Day of the birth (or due date)',
        'Tag der Geburt (oder Termin)',
        'Jour de la naissance (ou terme)',
        'Giorno del parto (o termine)',
        'День родов (или ожидаемый)',
        'Dan porođaja (ili termin)',
      ],
    },
    causeId: {
      kind: 'select',
      isOptional: true,
      when: { type: 'illness' },
      options: { a: 'A', b: 'B', c: 'C' },
      label: ['Cause', 'Ursache', 'Cause', 'Causa', 'Заболевание', 'Uzrok'],
      hint: [
        'For a relapse, choose the same letter for both absences.',
        'Bei einem Rückfall für beide Abwesenheiten denselben Buchstaben wählen.',
        'En cas de rechute, choisissez la même lettre pour les deux absences.',
        'In caso di ricaduta scelga la stessa lettera per le due assenze.',
        'При рецидиве выберите одну и ту же букву для обоих периодов.',
        'Ako se bolest vratila, izaberite isto slovo za oba odsustva.',
      ],
    },
  },
} as const;

export function createAbsence({
  type,
  startDate,
  endDate,
  birthDate,
  causeId,
}: FormValues<typeof ABSENCES_FIELD.fields>): Absence {
  if (type === 'pregnancy' && startDate && birthDate) return { type, startDate, birthDate };
  if (type === 'illness' && startDate && endDate) return { type, startDate, endDate, causeId };
  if (type === 'militaryService' && startDate && endDate) return { type, startDate, endDate };
  const leaveType = SPECIAL_LEAVE_TYPES.find(candidate => candidate === type);
  if (!leaveType) throw new Error(`The absence of type=${type} lacks a required date`);
  return { type: leaveType };
}
