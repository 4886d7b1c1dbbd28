import { LABELS } from '../../../content/invoices/labels';
import { type CalendarDate, parseDateInput } from '../calendarDate';
import type { FormInputs } from '../forms/FormDefinition';
import { readParty, readText } from '../forms/formInputs';
import { localizeText } from '../forms/localizedText';
import type { Language } from '../language';
import { getDocumentType, type InvoiceHeader } from './Invoice';

export type InvoiceState = 'draft' | 'open' | 'overdue' | 'closed';

export function getInvoiceNumber({ inputs }: { inputs: FormInputs }): string {
  return readText(inputs.invoiceNumber).trim();
}

export function getCustomerName({ inputs }: { inputs: FormInputs }): string {
  return readParty(inputs.recipient).name.trim();
}

export function getIssueDate({ inputs }: { inputs: FormInputs }): CalendarDate | null {
  return parseDateInput(readText(inputs.issueDate));
}

/** Returns the due date of an invoice, or the last day of a quote. */
export function getEndDate({ inputs }: { inputs: FormInputs }): CalendarDate | null {
  const isQuote = getDocumentType({ inputs }) === 'quote';
  return parseDateInput(readText(isQuote ? inputs.validUntilDate : inputs.dueDate));
}

export function getInvoiceState(
  invoice: Pick<InvoiceHeader, 'inputs' | 'status'>,
  today: CalendarDate,
): InvoiceState {
  return invoice.status === 'open' && (getEndDate(invoice) ?? today) < today
    ? 'overdue'
    : invoice.status;
}

/** Returns the title under which Files lists invoice. */
export function createInvoiceTitle(invoice: { inputs: FormInputs }, language: Language): string {
  const documentName = localizeText(LABELS[getDocumentType(invoice)], language);
  return [documentName, getInvoiceNumber(invoice), getCustomerName(invoice)]
    .filter(Boolean)
    .join(' ');
}
