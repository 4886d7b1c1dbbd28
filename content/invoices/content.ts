import type {
  ColumnNode,
  ContentNode,
  RowItem,
  TextItem,
} from '../../src/domain/templates/Template';
import { IS_INVOICE, IS_QUOTE } from './fields';
import { LABELS } from './labels';
import { PAYMENT_LABELS } from './payment';

/** Printed under the sender's address. The suffix of the number shows the registration (MWSTG 26). */
export const SENDER_DETAILS: readonly TextItem[] = [
  { when: { phone: true }, text: '{phone}' },
  { when: { email: true }, text: '{email}' },
  {
    when: { uid: true },
    text: [
      'VAT no. {uid} MWST',
      '{uid} MWST',
      '{uid} TVA',
      '{uid} IVA',
      'Номер НДС {uid}',
      'PDV broj {uid}',
    ],
  },
  {
    when: { vatNumber: true, uid: false },
    text: [
      'VAT no. {vatNumber}',
      'MWST-Nr. {vatNumber}',
      'N° TVA {vatNumber}',
      'N. IVA {vatNumber}',
      'Номер НДС {vatNumber}',
      'PDV broj {vatNumber}',
    ],
  },
];

const LEADING_COLUMNS: readonly ColumnNode[] = [
  { header: LABELS.description, cell: '{description}', weight: 7 },
  { header: LABELS.quantity, cell: '{quantity}', weight: 2.2, alignment: 'right' },
  { header: LABELS.unitPrice, cell: '{unitPrice}', weight: 2.7, alignment: 'right' },
];
const VAT_COLUMN: ColumnNode = {
  header: LABELS.vat,
  cell: '{vatRate}',
  weight: 1.8,
  alignment: 'right',
};
const AMOUNT_COLUMN: ColumnNode = {
  header: LABELS.amount,
  cell: '{amount}',
  weight: 2.8,
  alignment: 'right',
};

const TOTAL_ROWS: readonly RowItem[] = [
  {
    when: { vatRows: true, isVatIncluded: false },
    label: ['Subtotal', 'Zwischentotal', 'Sous-total', 'Subtotale', 'Без налога', 'Međuzbir'],
    value: '{subtotal}',
  },
  {
    forEach: 'vatRows',
    when: { isVatIncluded: false },
    label: [
      'VAT {vatRate} on {base}',
      'MWST {vatRate} auf {base}',
      'TVA {vatRate} sur {base}',
      'IVA {vatRate} su {base}',
      'НДС {vatRate} с {base}',
      'PDV {vatRate} na {base}',
    ],
    value: '{vat}',
  },
  { label: LABELS.boldTotal, value: '**{total}**' },
  {
    forEach: 'vatRows',
    when: { isVatIncluded: true },
    label: [
      'incl. VAT {vatRate} in {base}',
      'inkl. MWST {vatRate} in {base}',
      'dont TVA {vatRate} sur {base}',
      'di cui IVA {vatRate} su {base}',
      'в т. ч. НДС {vatRate} в {base}',
      'od toga PDV {vatRate} u {base}',
    ],
    value: '{vat}',
  },
];

const QUOTE_TERMS: readonly ContentNode[] = [
  { when: { exclusions: true }, content: [{ subheading: LABELS.exclusions }, '{exclusions}'] },
  {
    when: { priceType: 'fixed' },
    text: [
      'The total is a fixed price for the services listed. Additional services are agreed and charged separately.',
      'Das Total ist ein Festpreis für die aufgeführten Leistungen. Zusätzliche Leistungen werden separat vereinbart und verrechnet.',
      'Le total est un forfait pour les prestations indiquées. Les prestations supplémentaires sont convenues et facturées séparément.',
      'Il totale è un prezzo fisso per le prestazioni elencate. Le prestazioni supplementari sono concordate e fatturate a parte.',
      'Итог является твёрдой ценой за перечисленные услуги. Дополнительные услуги согласуются и оплачиваются отдельно.',
      'Ukupan iznos je fiksna cena za navedene usluge. Dodatne usluge se ugovaraju i naplaćuju posebno.',
    ],
  },
  {
    when: { priceType: 'estimate' },
    text: [
      'The total is an estimate. The actual work is charged. You will be told in advance if it is likely to be substantially exceeded.',
      'Das Total ist eine Kostenschätzung. Verrechnet wird der tatsächliche Aufwand. Eine wesentliche Überschreitung wird Ihnen vorher angezeigt.',
      'Le total est une estimation. Le travail effectif est facturé. Tout dépassement important vous sera annoncé à l’avance.',
      'Il totale è una stima. Viene fatturato il lavoro effettivo. Un superamento importante Le sarà comunicato in anticipo.',
      'Итог является приблизительным. Оплачивается фактический объём работ. О существенном превышении вам сообщат заранее.',
      'Ukupan iznos je procena. Naplaćuje se stvarni obim posla. O bitnom prekoračenju bićete unapred obavešteni.',
    ],
  },
  {
    when: { isNonBinding: false },
    text: [
      'This quote is binding if your acceptance arrives by {validUntilDate}. Please confirm it in writing.',
      'Diese Offerte ist verbindlich, wenn Ihre Annahme bis zum {validUntilDate} eintrifft. Bitte bestätigen Sie schriftlich.',
      'Ce devis est ferme si votre acceptation parvient d’ici au {validUntilDate}. Merci de la confirmer par écrit.',
      'Questa offerta è vincolante se la Sua accettazione perviene entro il {validUntilDate}. Voglia confermarla per iscritto.',
      'Предложение является обязывающим, если ваше согласие поступит до {validUntilDate} включительно. Просьба подтвердить письменно.',
      'Ova ponuda je obavezujuća ako vaš prihvat stigne do {validUntilDate}. Molimo za pisanu potvrdu.',
    ],
  },
  {
    when: { isNonBinding: true },
    text: [
      'This quote is not binding. A contract is concluded only once your order has been confirmed.',
      'Diese Offerte ist unverbindlich. Ein Vertrag kommt erst mit der Bestätigung Ihres Auftrags zustande.',
      'Ce devis est sans engagement. Le contrat n’est conclu qu’à la confirmation de votre commande.',
      'Questa offerta è senza impegno. Il contratto è concluso solo con la conferma del Suo ordine.',
      'Предложение не является обязывающим. Договор заключается только после подтверждения вашего заказа.',
      'Ova ponuda je neobavezujuća. Ugovor nastaje tek potvrdom vaše porudžbine.',
    ],
  },
];

/** Reads the form's values and those of getDocumentValues. */
export const INVOICE_CONTENT: readonly ContentNode[] = [
  {
    letterHead: {
      sender: 'sender',
      recipient: 'recipient',
      dateLine: [
        '{sender.town}, {issueDate}',
        '{sender.town}, {issueDate}',
        '{sender.town}, le {issueDate}',
        '{sender.town}, {issueDate}',
        '{sender.town}, {issueDate}',
        '{sender.town}, {issueDate}',
      ],
    },
  },
  { title: '{documentName} {invoiceNumber}' },
  {
    rows: [
      { when: { servicePeriod: true }, label: LABELS.servicePeriod, value: '{servicePeriod}' },
      { when: IS_INVOICE, label: LABELS.dueDate, value: '{dueDate}' },
      { when: IS_QUOTE, label: LABELS.validUntilDate, value: '{validUntilDate}' },
    ],
  },
  { when: { introduction: true }, text: '{introduction}' },
  {
    when: { isVatRegistered: true },
    table: 'lineRows',
    columns: [...LEADING_COLUMNS, VAT_COLUMN, AMOUNT_COLUMN],
  },
  {
    when: { isVatRegistered: false },
    table: 'lineRows',
    columns: [...LEADING_COLUMNS, AMOUNT_COLUMN],
  },
  { rows: TOTAL_ROWS, isTotals: true },
  { when: IS_QUOTE, content: QUOTE_TERMS },
  { when: { closingText: true }, text: '{closingText}' },
  {
    when: { closingText: false },
    text: [
      'Thank you for your {documentType|order|enquiry}.',
      'Vielen Dank für {documentType|Ihren Auftrag|Ihre Anfrage}.',
      'Merci de votre {documentType|confiance|demande}.',
      'Grazie per la Sua {documentType|fiducia|richiesta}.',
      'Спасибо за ваш {documentType|заказ|запрос}.',
      'Hvala na {documentType|poverenju|upitu}.',
    ],
  },
  {
    when: { ...IS_INVOICE, qrBill: false },
    rows: [
      { label: 'IBAN', value: '{printedIban}' },
      { label: PAYMENT_LABELS.creditor, value: '{sender}' },
    ],
  },
  { when: { ...IS_INVOICE, qrBill: true }, qrBill: 'qrBill' },
];
