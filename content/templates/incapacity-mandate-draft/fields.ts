import type { Fields } from '../../../src/domain/forms/FormDefinition';
import { BIRTH_DATE_FIELD, SENDER_FIELD } from '../common/fields';
import { FULL_NAME_FIELD, REAL_ESTATE_POWER_FIELD } from '../common/representation';

const TOWN_FIELD = {
  kind: 'text',
  keyboard: 'name',
  label: [
    'Place of residence',
    'Wohnort',
    'Domicile',
    'Domicilio',
    'Место жительства',
    'Prebivalište',
  ],
} as const;

export const fields = {
  sender: SENDER_FIELD,
  birthDate: BIRTH_DATE_FIELD,
  appointeeName: {
    ...FULL_NAME_FIELD,
    section: [
      'Person appointed',
      'Beauftragte Person',
      'Mandataire',
      'Persona incaricata',
      'Поверенный',
      'Ovlašćeno lice',
    ],
  },
  appointeeBirthDate: BIRTH_DATE_FIELD,
  appointeeTown: TOWN_FIELD,
  substituteName: {
    ...FULL_NAME_FIELD,
    isOptional: true,
    section: [
      'Substitute',
      'Ersatzperson',
      'Mandataire de remplacement',
      'Persona sostituta',
      'Запасной поверенный',
      'Zamenik',
    ],
  },
  substituteBirthDate: { ...BIRTH_DATE_FIELD, when: { substituteName: true } },
  substituteTown: { ...TOWN_FIELD, when: { substituteName: true } },
  coversPersonalCare: {
    kind: 'boolean',
    initialValue: true,
    section: ['Tasks', 'Aufgaben', 'Tâches', 'Compiti', 'Задачи', 'Zadaci'],
    label: [
      'Personal care',
      'Personensorge',
      'Assistance personnelle',
      'Cura della persona',
      'Личная забота',
      'Lična briga',
    ],
  },
  coversAssets: {
    kind: 'boolean',
    initialValue: true,
    label: [
      'Managing my assets',
      'Vermögenssorge',
      'Gestion du patrimoine',
      'Cura degli interessi patrimoniali',
      'Управление имуществом',
      'Upravljanje imovinom',
    ],
  },
  coversRealEstate: { ...REAL_ESTATE_POWER_FIELD, when: { coversAssets: true } },
  coversRepresentation: {
    kind: 'boolean',
    initialValue: true,
    label: [
      'Legal representation',
      'Vertretung im Rechtsverkehr',
      'Représentation juridique',
      'Rappresentanza nelle relazioni giuridiche',
      'Юридическое представительство',
      'Pravno zastupanje',
    ],
  },
  instructions: {
    kind: 'multiline',
    isOptional: true,
    maxLength: 1000,
    label: ['Instructions', 'Weisungen', 'Instructions', 'Istruzioni', 'Указания', 'Uputstva'],
    hint: [
      'Keep it short: you will copy everything by hand.',
      'Fassen Sie sich kurz: Sie schreiben alles von Hand ab.',
      'Restez bref : vous recopierez tout à la main.',
      'Sia breve: dovrà ricopiare tutto a mano.',
      'Пишите кратко: всё придётся переписать от руки.',
      'Budite kratki: sve ćete prepisati rukom.',
    ],
  },
  compensation: {
    kind: 'select',
    label: [
      'Compensation',
      'Entschädigung',
      'Rémunération',
      'Compenso',
      'Вознаграждение',
      'Naknada',
    ],
    options: {
      expensesOnly: [
        'Expenses only',
        'Nur Spesen',
        'Frais uniquement',
        'Solo le spese',
        'Только расходы',
        'Samo troškovi',
      ],
      hourly: ['By the hour', 'Nach Stunden', 'À l’heure', 'A ore', 'Почасовое', 'Po satu'],
      setByAuthority: [
        'The authority decides',
        'Die Behörde entscheidet',
        'L’autorité décide',
        'Decide l’autorità',
        'Решает ведомство',
        'Odlučuje organ',
      ],
    },
  },
  hourlyRate: {
    kind: 'money',
    when: { compensation: 'hourly' },
    label: [
      'Hourly rate (CHF)',
      'Stundenansatz (CHF)',
      'Tarif horaire (CHF)',
      'Tariffa oraria (CHF)',
      'Ставка в час (CHF)',
      'Satnica (CHF)',
    ],
  },
} as const satisfies Fields;
