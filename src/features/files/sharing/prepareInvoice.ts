import type { DocumentStorage } from '../../../database/documents';
import { loadInvoice, saveInvoice } from '../../../database/invoices';
import { generateInvoice } from '../../../domain/invoice/generateInvoice';
import type { TemplateContext } from '../../../domain/templates/Scope';
import type { PreparedDocument } from './PreparedDocument';

/** Returns null if the form of the invoice or quote has an error. */
export async function prepareInvoice(
  storage: DocumentStorage,
  documentId: string,
  uiContext: TemplateContext,
): Promise<PreparedDocument | null> {
  const storedInvoice = await loadInvoice(storage.database, documentId);
  const generatedInvoice = storedInvoice && generateInvoice(storedInvoice, uiContext);
  if (!generatedInvoice) return null;
  const { model, warnings } = generatedInvoice;
  const markAsSent = () =>
    saveInvoice(storage, {
      invoice: { ...storedInvoice, status: 'open', language: model.language },
      storedInvoice,
      uiLanguage: uiContext.language,
    });
  return { model, warnings, onShared: storedInvoice.status === 'draft' ? markAsSent : undefined };
}
