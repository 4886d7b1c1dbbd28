export type InvoicesRoute =
  | { name: 'invoiceList' }
  /** sourceDocumentId is the document to duplicate, or the quote to convert. */
  | { name: 'newInvoice'; templateId: 'invoice' | 'quote'; sourceDocumentId?: string }
  /** Opens the preview, or the form if it is incomplete. */
  | { name: 'invoice'; documentId: string; showsForm?: boolean }
  | { name: 'invoiceNextSteps'; documentId: string };
