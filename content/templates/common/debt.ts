import { STATUTORY_INTEREST_PERCENT } from '../../../src/domain/calculators/calculateDefaultInterest';
import type { Fields } from '../../../src/domain/forms/FormDefinition';
import type { LocalizedText } from '../../../src/domain/forms/localizedText';
import type { TemplateRule } from '../../../src/domain/templates/Template';

export const DEBT_LABELS = {
  debtor: ['Debtor', 'Schuldner', 'Débiteur', 'Debitore', 'Должник', 'Dužnik'],
  creditor: ['Creditor', 'Gläubiger', 'Créancier', 'Creditore', 'Кредитор', 'Poverilac'],
  claim: ['Claim', 'Forderung', 'Créance', 'Credito', 'Требование', 'Potraživanje'],
  interest: [
    'Default interest',
    'Verzugszins',
    'Intérêt moratoire',
    'Interessi di mora',
    'Проценты за просрочку',
    'Zatezna kamata',
  ],
} as const satisfies Record<string, LocalizedText>;

export const INTEREST_FIELDS = {
  defaultDate: {
    kind: 'date',
    isOptional: true,
    section: DEBT_LABELS.interest,
    label: [
      'Start of default',
      'Beginn des Verzugs',
      'Début de la demeure',
      'Inizio della mora',
      'Начало просрочки',
      'Početak docnje',
    ],
    hint: [
      'The day an earlier reminder arrived, or a due date that both sides agreed. Interest runs from the next day.',
      'Der Tag, an dem eine frühere Mahnung ankam, oder ein gemeinsam vereinbarter Verfalltag. Der Zins läuft ab dem Folgetag.',
      'Le jour de réception d’un rappel précédent, ou un terme fixé d’un commun accord. L’intérêt court dès le lendemain.',
      'Il giorno di arrivo di un sollecito precedente, o una scadenza concordata. Gli interessi decorrono dal giorno dopo.',
      'День получения прежнего напоминания или срок, согласованный обеими сторонами. Проценты идут со следующего дня.',
      'Dan prijema ranije opomene ili rok koji su obe strane ugovorile. Kamata teče od narednog dana.',
    ],
  },
  ratePercent: {
    kind: 'number',
    when: { defaultDate: true },
    max: 100,
    maxDecimalCount: 2,
    initialValue: String(STATUTORY_INTEREST_PERCENT),
    label: [
      'Interest rate in %',
      'Zinssatz in %',
      'Taux d’intérêt en %',
      'Tasso d’interesse in %',
      'Ставка в %',
      'Kamatna stopa u %',
    ],
  },
} as const satisfies Fields;

export const AFTER_LETTER_DATE: LocalizedText = [
  'This date cannot be after the date of your letter.',
  'Dieses Datum kann nicht nach dem Datum Ihres Schreibens liegen.',
  'Cette date ne peut pas être postérieure à celle de votre lettre.',
  'Questa data non può essere successiva a quella della Sua lettera.',
  'Эта дата не может быть позже даты вашего письма.',
  'Ovaj datum ne može biti posle datuma vašeg pisma.',
];

/** Need INTEREST_FIELDS, PLACE_AND_DATE_FIELDS and the money field `principal`. */
export const CLAIM_RULES: readonly TemplateRule<{
  defaultDate?: string;
  ratePercent?: number;
  signingDate: string;
}>[] = [
  {
    field: 'principal',
    severity: 'error',
    when: { principal: false },
    text: [
      'Enter an amount above 0.',
      'Geben Sie einen Betrag über 0 ein.',
      'Saisissez un montant supérieur à 0.',
      'Inserisca un importo superiore a 0.',
      'Введите сумму больше 0.',
      'Unesite iznos veći od 0.',
    ],
  },
  {
    field: 'defaultDate',
    severity: 'error',
    when: ({ defaultDate = '', signingDate }) => defaultDate > signingDate,
    text: AFTER_LETTER_DATE,
  },
  {
    field: 'ratePercent',
    severity: 'warning',
    when: ({ ratePercent = 0 }) => ratePercent > STATUTORY_INTEREST_PERCENT,
    text: [
      'As a rule, you can claim more than 5 % only if it was agreed.',
      'Mehr als 5 % können Sie in der Regel nur verlangen, wenn es vereinbart ist.',
      'En règle générale, un taux supérieur à 5 % doit avoir été convenu.',
      'Di regola può chiedere più del 5 % solo se è stato pattuito.',
      'Требовать больше 5 %, как правило, можно только по договорённости.',
      'Više od 5 % po pravilu možete tražiti samo ako je ugovoreno.',
    ],
  },
];
