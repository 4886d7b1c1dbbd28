import { INVOICE_FIELDS } from '../../../content/invoices/fields';
import { STANDARD_VAT_RATE } from '../../../content/vat/vatRates';
import { addDays, type CalendarDate, countDaysBetween, formatDate } from '../calendarDate';
import type { FormInputs } from '../forms/FormDefinition';
import { createInputs, type InputDefaults } from '../forms/formInputs';
import { formatAmount } from '../money';
import { getEndDate, getInvoiceNumber, getIssueDate } from './describeInvoice';
import { getNextNumber } from './getNextNumber';
import {
  type DocumentType,
  getDocumentType,
  type Invoice,
  type InvoiceLine,
  type InvoiceSummary,
} from './Invoice';
import { priceLines } from './priceLines';

const DEFAULT_TERM_DAYS = 30;
const SENDER_KEYS = ['iban', 'vatNumber'] as const;
const REMEMBERED_KEYS = ['currency', 'isVatIncluded', 'priceType', 'isNonBinding', 'closingText'];
/** A copy keeps its prices, but takes a new number, reference and dates, and the current sender. */
const COPIED_KEYS = [
  'recipient',
  'introduction',
  'exclusions',
  'currency',
  'isVatRegistered',
  'isVatIncluded',
  'priceType',
  'isNonBinding',
];
const REMINDER_KEYS = [
  'sender',
  'recipient',
  'invoiceNumber',
  'dueDate',
  'currency',
  'iban',
  'reference',
];

export interface NewInvoiceOptions {
  documentType: DocumentType;
  defaults: InputDefaults;
  /** Every stored invoice and quote, the newest first. */
  summaries: readonly InvoiceSummary[];
  /** The document to duplicate, or the quote to convert. */
  source?: Invoice;
  createId: () => string;
}

/** Returns a draft with defaults from the sender profile and the last document of its type. */
export function createInvoice({
  documentType,
  defaults,
  summaries,
  source,
  createId,
}: NewInvoiceOptions): Invoice {
  const { today } = defaults;
  const sameTypeSummaries = summaries.filter(summary => getDocumentType(summary) === documentType);
  const [lastSummary = { inputs: {} }] = sameTypeSummaries;
  const endDate = formatDate(addDays(today, getTermDays(lastSummary)));
  const inputs = createInputs(INVOICE_FIELDS, defaults, {
    ...getSenderInputs(defaults, lastSummary.inputs),
    ...pickInputs(lastSummary.inputs, REMEMBERED_KEYS),
    ...(source && pickInputs(source.inputs, COPIED_KEYS)),
    documentType,
    invoiceNumber: getNextNumber({
      lastNumber: getInvoiceNumber(lastSummary),
      lastYear: getYear(getIssueDate(lastSummary) ?? today),
      currentYear: getYear(today),
      usedNumbers: new Set(sameTypeSummaries.map(getInvoiceNumber)),
    }),
    dueDate: endDate,
    validUntilDate: endDate,
  });
  const lines = source?.lines.map(line => ({ ...line, id: createId() })) ?? [
    createEmptyLine(createId()),
  ];
  return { id: createId(), status: 'draft', language: source?.language ?? null, inputs, lines };
}

export function createEmptyLine(id: string, vatRate = STANDARD_VAT_RATE.percent): InvoiceLine {
  return { id, description: '', qty: '1', unitPrice: '', vatRate };
}

/** Returns the initial values of the payment-reminder template. */
export function createReminderInputs({ inputs, lines, language }: Invoice): FormInputs {
  return {
    ...pickInputs(inputs, REMINDER_KEYS),
    invoiceDate: inputs.issueDate,
    principal: formatAmount(priceLines(lines, inputs).totalCents),
    documentLanguage: language,
  };
}

/** The profile has priority, so that a new account in Settings reaches the next invoice. */
function getSenderInputs({ senderProfile }: InputDefaults, lastInputs: FormInputs): FormInputs {
  return {
    ...Object.fromEntries(SENDER_KEYS.map(key => [key, senderProfile?.[key] || lastInputs[key]])),
    isVatRegistered: Boolean(senderProfile?.vatNumber),
  };
}

function pickInputs(inputs: FormInputs, keys: readonly string[]): FormInputs {
  return Object.fromEntries(keys.map(key => [key, inputs[key]]));
}

function getTermDays(invoice: { inputs: FormInputs }): number {
  const issueDate = getIssueDate(invoice);
  const endDate = getEndDate(invoice);
  return issueDate && endDate && issueDate <= endDate
    ? countDaysBetween(issueDate, endDate)
    : DEFAULT_TERM_DAYS;
}

function getYear(date: CalendarDate): string {
  return date.slice(0, 4);
}
