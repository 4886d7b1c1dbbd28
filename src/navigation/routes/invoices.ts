export type InvoicesRoute =
  | { name: 'invoiceList' }
  | { name: 'newInvoice'; templateId: 'invoice' | 'quote' }
  | { name: 'invoice'; documentId: string };
