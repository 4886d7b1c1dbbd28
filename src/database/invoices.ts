import { Q } from '@nozbe/watermelondb';
import { formatAddress } from '../domain/document/formatAddress';
import { readParty, readText } from '../domain/forms/formInputs';
import { createInvoiceTitle } from '../domain/invoice/describeInvoice';
import {
  getDocumentType,
  type Invoice,
  INVOICE_TEMPLATE_IDS,
  type InvoiceHeader,
  type InvoiceSummary,
  readHeader,
} from '../domain/invoice/Invoice';
import { priceLines } from '../domain/invoice/priceLines';
import type { Language } from '../domain/language';
import { formatMoney } from '../domain/money';
import type { AppDatabase } from './AppDatabase';
import { type Change, deleteRows, saveRows } from './changes';
import {
  createDocument,
  documentContentsTable,
  documentsTable,
  type DocumentStorage,
  updateDocument,
} from './documents';
import { invoiceLinesTable } from './invoiceLines';

const SEARCHED_INPUT_KEYS = [
  'invoiceNumber',
  'issueDate',
  'servicePeriod',
  'introduction',
  'exclusions',
  'closingText',
];

export async function loadInvoice(
  database: AppDatabase,
  documentId: string,
): Promise<Invoice | null> {
  const [content, lines] = await Promise.all([
    database.findRow(documentContentsTable, documentId),
    database.findRows(
      invoiceLinesTable,
      Q.where('document_id', documentId),
      Q.sortBy('line_index'),
    ),
  ]);
  return content && { ...readHeader(content.formData), id: documentId, lines };
}

/** Returns every invoice and quote without its lines, the newest first. */
export async function loadInvoiceSummaries(database: AppDatabase): Promise<InvoiceSummary[]> {
  const ids = await database.findIds(
    documentsTable,
    Q.where('template_id', Q.oneOf([...INVOICE_TEMPLATE_IDS])),
    Q.sortBy('created_at', Q.desc),
  );
  const contents = await database.findRows(documentContentsTable, Q.where('id', Q.oneOf(ids)));
  const formDataById = new Map(contents.map(content => [content.id, content.formData]));
  return ids.map(id => ({ ...readHeader(formDataById.get(id)), id }));
}

export interface InvoiceUpdate {
  invoice: Invoice;
  /** The version that was last loaded or saved; null for a new document. */
  storedInvoice: Invoice | null;
  uiLanguage: Language;
}

/** Stores invoice and its changed lines in one transaction. */
export async function saveInvoice(
  storage: DocumentStorage,
  { invoice, storedInvoice, uiLanguage }: InvoiceUpdate,
): Promise<void> {
  const { id, inputs, status, language, lines } = invoice;
  const { totalCents } = priceLines(lines, inputs);
  const formData: InvoiceHeader = { inputs, status, language, totalCents };
  const content = { formData, body: createSearchText(invoice, totalCents) };
  const title = createInvoiceTitle(invoice, uiLanguage);
  const lineChanges = getLineChanges(invoice, storedInvoice?.lines ?? []);
  if (storedInvoice === null) {
    const templateId = getDocumentType(invoice);
    return createDocument(
      storage,
      { ...content, id, templateId, kind: 'pdf', title },
      ...lineChanges,
    );
  }
  // A late autosave must not leave lines of a deleted document.
  if ((await storage.database.findRow(documentsTable, id)) === null) return;
  // A title that the user has set stays until the number or the customer changes.
  const changedTitle = title === createInvoiceTitle(storedInvoice, uiLanguage) ? undefined : title;
  await updateDocument(storage, id, { ...content, title: changedTitle }, ...lineChanges);
}

function getLineChanges(
  { id: documentId, lines }: Invoice,
  storedLines: Invoice['lines'],
): Change[] {
  const changedRows = lines.flatMap((line, lineIndex) =>
    line === storedLines[lineIndex] ? [] : [{ ...line, documentId, lineIndex }],
  );
  const ids = new Set(lines.map(line => line.id));
  const removedIds = storedLines.map(line => line.id).filter(id => !ids.has(id));
  return [
    deleteRows(invoiceLinesTable, Q.where('id', Q.oneOf(removedIds))),
    saveRows(invoiceLinesTable, changedRows),
  ];
}

function createSearchText({ inputs, lines }: Invoice, totalCents: number): string {
  const texts = [
    formatAddress(readParty(inputs.recipient)),
    ...SEARCHED_INPUT_KEYS.map(key => readText(inputs[key])),
    ...lines.map(({ description, qty, unitPrice }) => `${description}\t${qty} × ${unitPrice}`),
    formatMoney(totalCents, readText(inputs.currency)),
  ];
  return texts.filter(Boolean).join('\n');
}
