import type { Fields } from '../../../src/domain/forms/FormDefinition';
import type { LocalizedText } from '../../../src/domain/forms/localizedText';
import { leaseNoticeForm } from '../../calculators/leaseNoticeForm';
import { LEASE_TERMS_FIELDS } from '../../calculators/leaseTermsFields';
import { rentChangeForm } from '../../calculators/rentChangeForm';
import { PLACE_AND_DATE_FIELDS, SENDER_FIELD } from '../common/fields';
import { LANDLORD, TENANCY_FIELDS, TENANT } from '../common/housing/tenancy';

const { propertyType, endDates, leaseStartDate, noticeMonths, minimumTermEndDate } =
  LEASE_TERMS_FIELDS;
const { rentType, netRent, newReferenceRate } = rentChangeForm.fields;
const { marchSeptember, marchJuneSeptember, exceptDecember, everyMonth } = endDates.options;
const { ordinary, indexedRent, steppedRent } = rentType.options;
const { dwelling, furnishedRoom } = propertyType.options;

export const IS_OPEN_ENDED = { fixedEndDate: false };
export const RENT: LocalizedText = [
  'Rent',
  'Mietzins',
  'Loyer',
  'Pigione',
  'Плата за наём',
  'Zakupnina',
];
export const ANCILLARY_COSTS: LocalizedText = [
  'Service charges',
  'Nebenkosten',
  'Frais accessoires',
  'Spese accessorie',
  'Коммунальные расходы',
  'Sporedni troškovi',
];
export const TERM: LocalizedText = [
  'Term and termination',
  'Dauer und Kündigung',
  'Durée et résiliation',
  'Durata e disdetta',
  'Срок и расторжение',
  'Trajanje i otkaz',
];
export const SPECIAL_TERMS: LocalizedText = [
  'Special agreements',
  'Besondere Vereinbarungen',
  'Conventions particulières',
  'Accordi particolari',
  'Особые условия',
  'Posebni dogovori',
];

const GENERIC_COST_PATTERN =
  /nebenkosten|betriebskosten|\bcharges\b|frais accessoires|spese accessorie|utilities|\b(etc|usw|ecc)\b/i;
const GENERIC_COST_WARNING: LocalizedText = [
  'Name each cost, such as heating or hot water. A general term is not enough.',
  'Nennen Sie jede Kostenart, etwa Heizung oder Warmwasser. Ein Sammelbegriff genügt nicht.',
  'Nommez chaque poste, tel le chauffage ou l’eau chaude. Un terme général ne suffit pas.',
  'Indichi ogni voce, come riscaldamento o acqua calda. Un termine generico non basta.',
  'Назовите каждый вид, например отопление или горячую воду. Общего понятия недостаточно.',
  'Navedite svaki trošak, na primer grejanje ili toplu vodu. Opšti pojam nije dovoljan.',
];

export const fields = {
  isSublease: {
    kind: 'boolean',
    label: [
      'Sublease: I am a tenant myself',
      'Untermiete: Ich bin selbst Mieter/in',
      'Sous-location : je suis moi-même locataire',
      'Sublocazione: sono io stesso conduttore',
      'Поднаём: я и сам(а) снимаю это жильё',
      'Podzakup: i ja sam zakupac',
    ],
  },
  consentDate: {
    kind: 'date',
    isOptional: true,
    when: { isSublease: true },
    label: [
      'Your landlord consented on',
      'Zustimmung Ihrer Vermieterschaft vom',
      'Accord de votre bailleur du',
      'Consenso del Suo locatore del',
      'Дата согласия вашего наймодателя',
      'Datum saglasnosti vašeg zakupodavca',
    ],
  },
  sender: { ...SENDER_FIELD, label: LANDLORD },
  tenant: { kind: 'party', role: 'recipient', label: TENANT },
  coTenants: TENANCY_FIELDS.coTenants,
  premises: TENANCY_FIELDS.premises,
  propertyType: {
    kind: 'select',
    initialValue: 'dwelling',
    label: propertyType.label,
    options: { dwelling, furnishedRoom },
  },
  includedRooms: {
    kind: 'text',
    isOptional: true,
    label: [
      'Also let, such as a cellar or parking space',
      'Mitvermietet, etwa Keller oder Parkplatz',
      'Loué avec, p. ex. cave ou place de parc',
      'Locato insieme, p. es. cantina o posteggio',
      'Сдаётся также, например подвал или парковка',
      'Izdaje se i, npr. podrum ili parking',
    ],
  },
  sharedRooms: {
    kind: 'text',
    isOptional: true,
    label: [
      'Shared, such as a laundry or kitchen',
      'Zur Mitbenützung, etwa Waschküche oder Küche',
      'En commun, p. ex. buanderie ou cuisine',
      'In uso comune, p. es. lavanderia o cucina',
      'Общее пользование, например прачечная или кухня',
      'Zajednički, npr. vešernica ili kuhinja',
    ],
  },
  isFamilyHome: leaseNoticeForm.fields.isFamilyHome,
  allowsPets: {
    kind: 'boolean',
    label: [
      'Cats and dogs are allowed',
      'Katzen und Hunde sind erlaubt',
      'Chats et chiens autorisés',
      'Cani e gatti ammessi',
      'Кошки и собаки разрешены',
      'Mačke i psi su dozvoljeni',
    ],
  },
  leaseStartDate: { kind: 'date', section: TERM, label: leaseStartDate.label },
  fixedEndDate: {
    kind: 'date',
    isOptional: true,
    label: [
      'Fixed end date',
      'Befristet bis',
      'Durée déterminée jusqu’au',
      'A tempo determinato fino al',
      'Срочный договор до',
      'Na određeno vreme do',
    ],
    hint: [
      'If empty, the lease is open-ended.',
      'Ohne Angabe ist der Vertrag unbefristet.',
      'Sans indication, le bail est de durée indéterminée.',
      'Se vuoto, il contratto è a tempo indeterminato.',
      'Если не указать, договор бессрочный.',
      'Ako je prazno, ugovor je na neodređeno vreme.',
    ],
  },
  endDates: {
    kind: 'select',
    when: IS_OPEN_ENDED,
    label: endDates.label,
    options: { marchSeptember, marchJuneSeptember, exceptDecember, everyMonth },
  },
  noticeMonths: {
    ...noticeMonths,
    when: IS_OPEN_ENDED,
    hint: [
      'If empty: 3 months, or 2 weeks for a furnished room.',
      'Ohne Angabe 3 Monate, bei einem möblierten Zimmer 2 Wochen.',
      'Sans indication, 3 mois, ou 2 semaines pour une chambre meublée.',
      'Se vuoto, 3 mesi, o 2 settimane per una camera mobiliata.',
      'Если не указать, 3 месяца, а для меблированной комнаты 2 недели.',
      'Ako je prazno, 3 meseca, a za nameštenu sobu 2 nedelje.',
    ],
  },
  minimumTermEndDate: { ...minimumTermEndDate, when: IS_OPEN_ENDED },
  netRent: { ...netRent, section: RENT },
  rentType: { ...rentType, options: { ordinary, indexedRent, steppedRent } },
  referenceRate: {
    ...newReferenceRate,
    label: [
      'Reference rate in %',
      'Referenzzinssatz in %',
      'Taux de référence en %',
      'Tasso di riferimento in %',
      'Базовая ставка в %',
      'Referentna stopa u %',
    ],
  },
  priceIndex: {
    kind: 'number',
    min: 1,
    max: 2000,
    maxDecimalCount: 1,
    isOptional: true,
    label: [
      'Consumer price index in points',
      'Landesindex in Punkten',
      'Indice des prix en points',
      'Indice dei prezzi in punti',
      'Индекс потребительских цен в пунктах',
      'Indeks potrošačkih cena u poenima',
    ],
    hint: 'bfs.admin.ch',
  },
  priceIndexBasis: {
    kind: 'text',
    when: { priceIndex: true },
    label: [
      'Month and base of the index',
      'Monat und Basis des Index',
      'Mois et base de l’indice',
      'Mese e base dell’indice',
      'Месяц и база индекса',
      'Mesec i baza indeksa',
    ],
    hint: [
      'For example: 11.2026, 12.2025 = 100',
      'Zum Beispiel: 11.2026, 12.2025 = 100',
      'Par exemple : 11.2026, 12.2025 = 100',
      'Ad esempio: 11.2026, 12.2025 = 100',
      'Например: 11.2026, 12.2025 = 100',
      'Na primer: 11.2026, 12.2025 = 100',
    ],
  },
  iban: {
    kind: 'iban',
    isOptional: true,
    profileKey: 'iban',
    label: [
      'IBAN for the rent',
      'IBAN für den Mietzins',
      'IBAN pour le loyer',
      'IBAN per la pigione',
      'IBAN для оплаты',
      'IBAN za zakupninu',
    ],
  },
  deposit: {
    kind: 'money',
    isOptional: true,
    label: [
      'Deposit (CHF)',
      'Kaution (CHF)',
      'Garantie (CHF)',
      'Garanzia (CHF)',
      'Залог (CHF)',
      'Depozit (CHF)',
    ],
  },
  rentSteps: {
    kind: 'group',
    when: { rentType: 'steppedRent' },
    maxCount: 20,
    label: steppedRent,
    itemLabel: ['Increase', 'Erhöhung', 'Hausse', 'Aumento', 'Повышение', 'Povećanje'],
    addLabel: [
      'Add an increase',
      'Erhöhung hinzufügen',
      'Ajouter une hausse',
      'Aggiungi un aumento',
      'Добавить повышение',
      'Dodaj povećanje',
    ],
    fields: {
      stepDate: { kind: 'date', label: ['From', 'Ab', 'Dès le', 'Dal', 'С даты', 'Od'] },
      increase: {
        kind: 'money',
        label: [
          'Increase per month',
          'Erhöhung pro Monat',
          'Hausse par mois',
          'Aumento al mese',
          'Повышение в месяц',
          'Mesečno povećanje',
        ],
      },
    },
  },
  ancillaryCosts: {
    kind: 'group',
    isOptional: true,
    maxCount: 20,
    label: ANCILLARY_COSTS,
    hint: [
      'The tenant owes only the costs named here.',
      'Geschuldet sind nur die hier genannten Kosten.',
      'Seuls les frais nommés ici sont dus.',
      'Sono dovute solo le spese indicate qui.',
      'Оплачиваются только названные здесь расходы.',
      'Duguju se samo ovde navedeni troškovi.',
    ],
    itemLabel: ['Item', 'Position', 'Poste', 'Voce', 'Статья', 'Stavka'],
    addLabel: [
      'Add a service charge',
      'Nebenkosten hinzufügen',
      'Ajouter des frais',
      'Aggiungi una spesa',
      'Добавить расход',
      'Dodaj trošak',
    ],
    fields: {
      costName: {
        kind: 'text',
        label: ['For what?', 'Wofür?', 'Pour quoi ?', 'Per che cosa?', 'За что?', 'Za šta?'],
        getWarning: text => (GENERIC_COST_PATTERN.test(text) ? GENERIC_COST_WARNING : undefined),
      },
      amount: {
        kind: 'money',
        label: [
          'Per month (CHF)',
          'Pro Monat (CHF)',
          'Par mois (CHF)',
          'Al mese (CHF)',
          'В месяц (CHF)',
          'Mesečno (CHF)',
        ],
      },
      billing: {
        kind: 'select',
        initialValue: 'advance',
        label: ['Billing', 'Verrechnung', 'Facturation', 'Conteggio', 'Способ оплаты', 'Obračun'],
        options: {
          advance: ['Advance payment', 'Akonto', 'Acompte', 'Acconto', 'Аванс', 'Akontacija'],
          flat: ['Flat rate', 'Pauschal', 'Forfait', 'Forfait', 'Твёрдая сумма', 'Paušal'],
        },
      },
    },
  },
  specialTerms: {
    kind: 'multiline',
    isOptional: true,
    section: ['Other', 'Weiteres', 'Divers', 'Altro', 'Прочее', 'Ostalo'],
    label: SPECIAL_TERMS,
  },
  ...PLACE_AND_DATE_FIELDS,
} as const satisfies Fields;
