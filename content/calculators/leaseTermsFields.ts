import type { LeaseTerms } from '../../src/domain/calculators/leaseTerms';
import type { FormValues } from '../../src/domain/forms/FormDefinition';
import { SHARED_TEXTS } from './sharedTexts';

export const LEASE_TERMS_FIELDS = {
  propertyType: {
    kind: 'select',
    initialValue: 'dwelling',
    section: [
      'Lease',
      'Mietvertrag',
      'Bail',
      'Contratto di locazione',
      'Договор аренды',
      'Ugovor o zakupu',
    ],
    label: [
      'What is rented?',
      'Was ist gemietet?',
      'Quel est l’objet loué ?',
      'Che cosa è locato?',
      'Что арендуется?',
      'Šta je zakupljeno?',
    ],
    options: {
      dwelling: [
        'Flat or house',
        'Wohnung oder Haus',
        'Appartement ou maison',
        'Appartamento o casa',
        'Квартира или дом',
        'Stan ili kuća',
      ],
      businessPremises: [
        'Business premises',
        'Geschäftsraum',
        'Local commercial',
        'Locale commerciale',
        'Коммерческое помещение',
        'Poslovni prostor',
      ],
      furnishedRoom: [
        'Furnished room',
        'Möbliertes Zimmer',
        'Chambre meublée',
        'Camera mobiliata',
        'Меблированная комната',
        'Nameštena soba',
      ],
      parkingSpace: [
        'Separately let parking space',
        'Separat gemieteter Einstellplatz',
        'Place de parc louée séparément',
        'Posteggio locato separatamente',
        'Отдельно арендуемое парковочное место',
        'Posebno zakupljeno parking-mesto',
      ],
    },
  },
  endDates: {
    kind: 'select',
    label: [
      'When can the lease end?',
      'Auf wann ist kündbar?',
      'Pour quand peut-on résilier ?',
      'Per quando si può disdire?',
      'Когда может закончиться аренда?',
      'Kada zakup može da prestane?',
    ],
    hint: [
      'See the contract. If it is silent, ask the conciliation authority for the local dates.',
      'Siehe Vertrag. Steht dort nichts, nennt die Schlichtungsbehörde die ortsüblichen Termine.',
      'Voir le bail. À défaut, l’autorité de conciliation indique les termes usuels.',
      'Veda il contratto. Se tace, l’autorità di conciliazione indica le scadenze d’uso.',
      'См. договор. Если там не указано, узнайте местные даты в примирительном органе.',
      'Pogledajte ugovor. Ako ne piše, pitajte organ za mirenje za mesne termine.',
    ],
    options: {
      marchSeptember: [
        'End of March and September',
        'Ende März und September',
        'Fin mars et fin septembre',
        'Fine marzo e settembre',
        'В конце марта и сентября',
        'Krajem marta i septembra',
      ],
      marchJuneSeptember: [
        'End of March, June and September',
        'Ende März, Juni und September',
        'Fin mars, juin et septembre',
        'Fine marzo, giugno e settembre',
        'В конце марта, июня и сентября',
        'Krajem marta, juna i septembra',
      ],
      exceptDecember: [
        'Every month end but December',
        'Jedes Monatsende ausser Dezember',
        'Chaque fin de mois sauf décembre',
        'Ogni fine mese tranne dicembre',
        'В конце любого месяца, кроме декабря',
        'Krajem svakog meseca osim decembra',
      ],
      everyMonth: [
        'Every month end',
        'Jedes Monatsende',
        'Chaque fin de mois',
        'Ogni fine mese',
        'В конце любого месяца',
        'Krajem svakog meseca',
      ],
      otherMonths: [
        'Other month ends',
        'Andere Monatsenden',
        'Autres fins de mois',
        'Altre scadenze di fine mese',
        'В конце других месяцев',
        'Krajem drugih meseci',
      ],
      statutory: [
        'No agreed or local dates',
        'Weder vereinbarte noch ortsübliche Termine',
        'Aucun terme convenu ou usuel',
        'Nessuna scadenza pattuita o d’uso',
        'Нет ни договорных, ни местных дат',
        'Nema ugovorenih ni mesnih termina',
      ],
    },
  },
  terminationMonths: {
    kind: 'group',
    when: { endDates: 'otherMonths' },
    maxCount: 12,
    label: [
      'Dates and periods',
      'Termine und Fristen',
      'Termes et délais',
      'Scadenze e termini',
      'Даты и сроки',
      'Termini i rokovi',
    ],
    itemLabel: ['End date', 'Termin', 'Terme', 'Scadenza', 'Дата окончания', 'Termin'],
    addLabel: [
      'Add an end date',
      'Termin hinzufügen',
      'Ajouter un terme',
      'Aggiungi una scadenza',
      'Добавить дату',
      'Dodaj termin',
    ],
    fields: {
      month: {
        kind: 'number',
        min: 1,
        max: 12,
        label: [
          'Month (1 to 12)',
          'Monat (1 bis 12)',
          'Mois (1 à 12)',
          'Mese (da 1 a 12)',
          'Месяц (от 1 до 12)',
          'Mesec (od 1 do 12)',
        ],
      },
    },
  },
  leaseStartDate: {
    kind: 'date',
    when: { endDates: 'statutory' },
    label: [
      'Start of the lease',
      'Mietbeginn',
      'Début du bail',
      'Inizio della locazione',
      'Начало аренды',
      'Početak zakupa',
    ],
  },
  noticeMonths: {
    kind: 'number',
    label: SHARED_TEXTS.noticeMonths,
    min: 1,
    max: 60,
    isOptional: true,
  },
  minimumTermEndDate: {
    kind: 'date',
    isOptional: true,
    label: [
      'End of the minimum term',
      'Erstmals kündbar auf',
      'Fin de la durée minimale',
      'Fine della durata minima',
      'Окончание минимального срока',
      'Kraj minimalnog trajanja',
    ],
  },
} as const;

type LeaseTermsValues = FormValues<typeof LEASE_TERMS_FIELDS>;

const TERMINATION_MONTHS_BY_OPTION = {
  marchSeptember: [3, 9],
  marchJuneSeptember: [3, 6, 9],
  exceptDecember: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11],
  everyMonth: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
  statutory: [],
};

export function createLeaseTerms(
  values: LeaseTermsValues,
): LeaseTerms & { terminationMonths: number[] } {
  const { propertyType, endDates, leaseStartDate, noticeMonths, minimumTermEndDate } = values;
  const terminationMonths =
    endDates === 'otherMonths'
      ? values.terminationMonths.map(item => item.month)
      : TERMINATION_MONTHS_BY_OPTION[endDates];
  return { propertyType, terminationMonths, leaseStartDate, noticeMonths, minimumTermEndDate };
}
