import type { Fields } from '../../../src/domain/forms/FormDefinition';

export const IS_BUSINESS = { legalForm: ['soleTrader', 'partnership', 'company'] };
/** A sole trader's business is taxed with the owner, so the private tasks apply too. */
export const IS_INDIVIDUAL = { legalForm: ['household', 'soleTrader'] };

export const fields = {
  legalForm: {
    kind: 'select',
    label: [
      'Who is the list for?',
      'Für wen ist die Liste?',
      'À qui la liste est-elle destinée ?',
      'Per chi è la lista?',
      'Для кого этот список?',
      'Za koga je lista?',
    ],
    options: {
      household: [
        'Private household',
        'Privathaushalt',
        'Ménage privé',
        'Economia domestica',
        'Частное лицо или семья',
        'Domaćinstvo',
      ],
      soleTrader: [
        'Sole proprietorship',
        'Einzelunternehmen',
        'Entreprise individuelle',
        'Ditta individuale',
        'Индивидуальный предприниматель',
        'Preduzetnik',
      ],
      partnership: [
        'Partnership',
        'Personengesellschaft',
        'Société de personnes',
        'Società di persone',
        'Товарищество',
        'Društvo lica',
      ],
      company: [
        'Company (GmbH or AG)',
        'GmbH oder AG',
        'Sàrl ou SA',
        'Sagl o SA',
        'Компания (GmbH или AG)',
        'Društvo kapitala (GmbH ili AG)',
      ],
    },
  },
  year: {
    kind: 'number',
    min: 2025,
    max: 2099,
    label: [
      'Year to close',
      'Abzuschliessendes Jahr',
      'Année à clôturer',
      'Anno da chiudere',
      'Какой год закрываете',
      'Godina koju zaključujete',
    ],
  },
  hasHighTurnover: {
    kind: 'boolean',
    when: { legalForm: ['soleTrader', 'partnership'] },
    label: [
      'Turnover of CHF 500,000 or more in the last financial year',
      'Mindestens CHF 500’000 Umsatz im letzten Geschäftsjahr',
      'Chiffre d’affaires d’au moins CHF 500’000 au dernier exercice',
      'Cifra d’affari di almeno CHF 500’000 nell’ultimo esercizio',
      'Оборот от CHF 500’000 в прошлом финансовом году',
      'Promet od najmanje CHF 500’000 u prošloj poslovnoj godini',
    ],
  },
  isVatRegistered: {
    kind: 'boolean',
    when: IS_BUSINESS,
    label: [
      'Registered for VAT',
      'Im MWST-Register eingetragen',
      'Inscription au registre TVA',
      'Iscrizione nel registro IVA',
      'Есть регистрация по НДС',
      'U sistemu PDV-a',
    ],
  },
  hasEmployees: {
    kind: 'boolean',
    label: [
      'Employs staff, a domestic help included',
      'Beschäftigt Personal, auch eine Haushaltshilfe',
      'Emploie du personnel, aide ménagère comprise',
      'Impiega personale, anche un aiuto domestico',
      'Есть работники, включая домашний персонал',
      'Ima zaposlene, uključujući pomoć u kući',
    ],
  },
  withholdsSourceTax: {
    kind: 'boolean',
    when: { hasEmployees: true },
    label: [
      'Some staff are taxed at source',
      'Ein Teil des Personals ist quellenbesteuert',
      'Une partie du personnel est imposée à la source',
      'Parte del personale è tassata alla fonte',
      'Часть работников платит налог у источника',
      'Deo zaposlenih plaća porez po odbitku',
    ],
  },
  isTaxedAtSource: {
    kind: 'boolean',
    when: IS_INDIVIDUAL,
    label: [
      'My own salary is taxed at source',
      'Mein eigener Lohn ist quellenbesteuert',
      'Mon propre salaire est imposé à la source',
      'Il mio salario è tassato alla fonte',
      'С моей зарплаты удерживают налог у источника',
      'Na moju platu se plaća porez po odbitku',
    ],
  },
  canton: {
    kind: 'text',
    keyboard: 'name',
    isOptional: true,
    section: [
      'Tax return',
      'Steuererklärung',
      'Déclaration d’impôt',
      'Dichiarazione d’imposta',
      'Налоговая декларация',
      'Poreska prijava',
    ],
    label: ['Canton', 'Kanton', 'Canton', 'Cantone', 'Кантон', 'Kanton'],
  },
  taxReturnDate: {
    kind: 'date',
    isOptional: true,
    label: [
      'Filing deadline',
      'Einreichefrist',
      'Délai de dépôt',
      'Termine d’inoltro',
      'Срок подачи',
      'Rok za podnošenje',
    ],
    hint: [
      'Each canton sets its own. It is printed on the tax office’s letter.',
      'Jeder Kanton legt sie selbst fest. Sie steht im Schreiben des Steueramts.',
      'Chaque canton fixe le sien. Il figure sur le courrier du fisc.',
      'Ogni Cantone fissa il proprio. Figura sulla lettera dell’ufficio di tassazione.',
      'У каждого кантона свой срок. Он указан в письме налоговой.',
      'Svaki kanton određuje svoj. Naveden je u dopisu poreske uprave.',
    ],
  },
} as const satisfies Fields;
