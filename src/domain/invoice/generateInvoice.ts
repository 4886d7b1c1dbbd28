import { SENDER_DETAILS } from '../../../content/invoices/content';
import { INVOICE_TEMPLATE } from '../../../content/invoices/template';
import type { DocumentModel } from '../document/DocumentModel';
import type { UnknownValues } from '../forms/condition';
import { parseForm } from '../forms/parseForm';
import { fillItems } from '../templates/createBlocks';
import { selectDocumentLanguage } from '../templates/documentLanguage';
import { fillText } from '../templates/fillText';
import { generateText } from '../templates/generateDocument';
import { generateGuidance, type Guidance } from '../templates/generateGuidance';
import { createScope, type TemplateContext } from '../templates/Scope';
import { createInvoiceForm } from './createInvoiceForm';
import type { Invoice } from './Invoice';
import { getDocumentValues } from './invoiceValues';

export interface GeneratedInvoice extends Guidance {
  model: DocumentModel;
  /** The input of createInvoiceModel, for a reference translation. */
  values: UnknownValues;
}

/** Returns the document in its own language and the guidance in the UI's; null if the form has an error. */
export function generateInvoice(
  invoice: Invoice,
  uiContext: TemplateContext,
): GeneratedInvoice | null {
  const form = parseForm(createInvoiceForm(invoice.lines, uiContext), invoice.inputs);
  if (form.values === null) return null;
  const values = getDocumentValues(form.values, invoice.lines);
  const language = selectDocumentLanguage(
    INVOICE_TEMPLATE,
    values,
    uiContext.language,
    invoice.language,
  );
  return {
    ...generateGuidance(INVOICE_TEMPLATE, values, uiContext),
    values,
    model: createInvoiceModel(values, { ...uiContext, language }),
  };
}

export function createInvoiceModel(values: UnknownValues, context: TemplateContext): DocumentModel {
  const scope = createScope(INVOICE_TEMPLATE, values, context);
  const senderDetails = fillItems(SENDER_DETAILS, scope, fillText);
  const blocks = generateText(INVOICE_TEMPLATE, values, context).blocks.map(block =>
    block.type === 'letterHead'
      ? { ...block, senderLines: [...block.senderLines, ...senderDetails] }
      : block,
  );
  return {
    title: fillText('{documentName} {invoiceNumber}', scope),
    language: context.language,
    blocks,
  };
}
