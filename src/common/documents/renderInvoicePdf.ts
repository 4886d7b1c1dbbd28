import type { AppDatabase } from '../../database/AppDatabase';
import { loadInvoice } from '../../database/invoices';
import { generateInvoice } from '../../domain/invoice/generateInvoice';
import type { TemplateContext } from '../../domain/templates/Scope';
import { renderPdf } from '../../formats/pdf/renderPdf';

/**
 * Returns the PDF of a stored invoice or quote, or null if it is missing or its form has an error.
 * This module evaluates the PDF library, so load it with `await import()`.
 */
export async function renderInvoicePdf(
  database: AppDatabase,
  documentId: string,
  uiContext: TemplateContext,
): Promise<Uint8Array | null> {
  const invoice = await loadInvoice(database, documentId);
  const generatedInvoice = invoice && generateInvoice(invoice, uiContext);
  return generatedInvoice && renderPdf(generatedInvoice.model);
}
