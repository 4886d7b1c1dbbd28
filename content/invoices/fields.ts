import type { Fields } from '../../src/domain/forms/FormDefinition';
import { findUidQuery } from '../../src/domain/research/company';
import { SENDER_FIELD } from '../templates/common/fields';
import { LABELS } from './labels';
import { PAYMENT_FIELDS } from './payment';

export const IS_INVOICE = { documentType: 'invoice' } as const;
export const IS_QUOTE = { documentType: 'quote' } as const;

/** The keys are those of an InvoiceLine row. A rate of 0 marks an exempt line. */
export const LINE_FIELDS = {
  description: { kind: 'multiline', label: LABELS.description, maxLength: 1000 },
  qty: { kind: 'number', label: LABELS.quantity, max: 999_999, maxDecimalCount: 2 },
  unitPrice: { kind: 'money', label: LABELS.unitPrice, allowsNegative: true },
  vatRate: {
    kind: 'number',
    label: ['VAT %', 'MWST %', 'TVA %', 'IVA %', 'НДС %', 'PDV %'],
    max: 100,
    maxDecimalCount: 2,
  },
} as const satisfies Fields;

/** Shown above the lines. */
export const CUSTOMER_FIELDS = {
  recipient: {
    kind: 'party',
    role: 'recipient',
    label: ['Customer', 'Kunde', 'Client', 'Cliente', 'Клиент', 'Klijent'],
  },
} as const satisfies Fields;

export const INVALID_VAT_NUMBER = [
  'Enter your VAT number with its check digit, as in CHE-123.456.788. Your customer needs it to reclaim the tax.',
  'Geben Sie Ihre MWST-Nummer samt Prüfziffer ein, etwa CHE-123.456.788. Ihre Kundschaft braucht sie für den Vorsteuerabzug.',
  'Saisissez votre numéro de TVA avec son chiffre de contrôle, p. ex. CHE-123.456.788. Votre client en a besoin pour déduire l’impôt préalable.',
  'Inserisca il Suo numero IVA con la cifra di controllo, p. es. CHE-123.456.788. Al cliente serve per dedurre l’imposta precedente.',
  'Укажите номер НДС с контрольной цифрой, например CHE-123.456.788. Он нужен клиенту для вычета налога.',
  'Unesite svoj PDV broj sa kontrolnom cifrom, npr. CHE-123.456.788. Klijentu je potreban za odbitak poreza.',
] as const;

/** Shown below the lines. */
export const DETAIL_FIELDS = {
  isVatRegistered: {
    kind: 'boolean',
    section: LABELS.vat,
    label: [
      'I am registered for VAT',
      'Ich bin im MWST-Register eingetragen',
      'Je suis inscrit(e) au registre TVA',
      'Sono iscritto/a nel registro IVA',
      'Я плательщик НДС',
      'U sistemu sam PDV-a',
    ],
    hint: [
      'As a rule required from CHF 100’000 turnover a year. Otherwise you must not show VAT.',
      'In der Regel Pflicht ab CHF 100’000 Jahresumsatz. Ohne Eintrag dürfen Sie keine MWST ausweisen.',
      'En principe obligatoire dès CHF 100’000 de chiffre d’affaires annuel. Sans inscription, la TVA ne doit pas figurer.',
      'Di regola obbligatorio da CHF 100’000 di cifra d’affari annua. Senza iscrizione non può indicare l’IVA.',
      'Как правило, обязательно при обороте от CHF 100’000 в год. Без регистрации указывать НДС нельзя.',
      'Po pravilu obavezno od CHF 100’000 godišnjeg prometa. Bez registracije ne smete iskazati PDV.',
    ],
  },
  vatNumber: {
    kind: 'text',
    keyboard: 'code',
    when: { isVatRegistered: true },
    profileKey: 'vatNumber',
    maxLength: 40,
    label: ['VAT number', 'MWST-Nummer', 'Numéro de TVA', 'Numero IVA', 'Номер НДС', 'PDV broj'],
    getWarning: text => (findUidQuery(text)?.kind === 'uid' ? undefined : INVALID_VAT_NUMBER),
  },
  isVatIncluded: {
    kind: 'boolean',
    when: { isVatRegistered: true },
    label: [
      'My prices include VAT',
      'Meine Preise enthalten die MWST',
      'Mes prix incluent la TVA',
      'I miei prezzi includono l’IVA',
      'Мои цены включают НДС',
      'Moje cene uključuju PDV',
    ],
  },
  invoiceNumber: {
    kind: 'text',
    keyboard: 'code',
    maxLength: 30,
    section: ['Details', 'Angaben', 'Détails', 'Dettagli', 'Реквизиты', 'Detalji'],
    label: ['Number', 'Nummer', 'Numéro', 'Numero', 'Номер', 'Broj'],
  },
  issueDate: { kind: 'date', isInitiallyToday: true, label: LABELS.date },
  dueDate: { kind: 'date', when: IS_INVOICE, label: LABELS.dueDate },
  validUntilDate: { kind: 'date', when: IS_QUOTE, label: LABELS.validUntilDate },
  servicePeriod: {
    kind: 'text',
    when: IS_INVOICE,
    isOptional: true,
    label: LABELS.servicePeriod,
    hint: [
      'A day or a period, if it differs from the invoice date.',
      'Tag oder Zeitraum, falls er vom Rechnungsdatum abweicht.',
      'Jour ou période, s’ils diffèrent de la date de la facture.',
      'Giorno o periodo, se diverso dalla data della fattura.',
      'День или период, если он отличается от даты счёта.',
      'Dan ili period, ako se razlikuje od datuma računa.',
    ],
  },
  priceType: {
    kind: 'select',
    when: IS_QUOTE,
    initialValue: 'estimate',
    label: [
      'Type of price',
      'Preisart',
      'Type de prix',
      'Tipo di prezzo',
      'Вид цены',
      'Vrsta cene',
    ],
    options: {
      estimate: [
        'Estimate',
        'Kostenschätzung',
        'Estimation',
        'Stima',
        'Приблизительная',
        'Procena',
      ],
      fixed: ['Fixed price', 'Festpreis', 'Forfait', 'Prezzo fisso', 'Твёрдая', 'Fiksna cena'],
    },
  },
  isNonBinding: {
    kind: 'boolean',
    when: IS_QUOTE,
    label: [
      'The quote is not binding',
      'Die Offerte ist unverbindlich',
      'Le devis est sans engagement',
      'L’offerta è senza impegno',
      'Предложение без обязательств',
      'Ponuda je neobavezujuća',
    ],
  },
  exclusions: { kind: 'multiline', when: IS_QUOTE, isOptional: true, label: LABELS.exclusions },
  introduction: {
    kind: 'multiline',
    isOptional: true,
    label: [
      'Text above the lines',
      'Text über den Positionen',
      'Texte avant les positions',
      'Testo prima delle posizioni',
      'Текст перед позициями',
      'Tekst iznad stavki',
    ],
    hint: [
      'Such as the project or the scope of the work.',
      'Zum Beispiel das Projekt oder der Umfang der Arbeiten.',
      'Par exemple le projet ou l’étendue des travaux.',
      'Per esempio il progetto o l’entità dei lavori.',
      'Например, проект или объём работ.',
      'Na primer projekat ili obim radova.',
    ],
  },
  closingText: {
    kind: 'multiline',
    isOptional: true,
    label: [
      'Your own closing text',
      'Eigener Schlusstext',
      'Votre texte de conclusion',
      'Il Suo testo finale',
      'Свой заключительный текст',
      'Vaš završni tekst',
    ],
  },
  ...PAYMENT_FIELDS,
  iban: { ...PAYMENT_FIELDS.iban, when: IS_INVOICE, allowsInvalid: true },
  reference: { ...PAYMENT_FIELDS.reference, when: IS_INVOICE },
  sender: SENDER_FIELD,
  email: {
    kind: 'text',
    keyboard: 'email',
    isOptional: true,
    profileKey: 'email',
    label: ['E-mail', 'E-Mail', 'E-mail', 'E-mail', 'Эл. почта', 'Imejl'],
  },
  phone: {
    kind: 'text',
    keyboard: 'phone',
    isOptional: true,
    profileKey: 'phone',
    label: ['Phone', 'Telefon', 'Téléphone', 'Telefono', 'Телефон', 'Telefon'],
  },
} as const satisfies Fields;

/** documentType is set when the document is created, and is never shown. */
export const INVOICE_FIELDS = {
  documentType: {
    kind: 'select',
    label: '',
    options: { invoice: LABELS.invoice, quote: LABELS.quote },
  },
  ...CUSTOMER_FIELDS,
  ...DETAIL_FIELDS,
} as const satisfies Fields;
