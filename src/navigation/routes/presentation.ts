export type PresentationRoute =
  /** With startsImport, the file picker opens at once. */
  | { name: 'presentations'; startsImport?: boolean }
  /** With isNew, the document is deleted if the editor closes without a change. */
  | { name: 'presentation'; documentId: string; isNew?: boolean }
  /** With sourceDocumentId, offers to draft slides from that document. */
  | { name: 'presentationDraft'; sourceDocumentId?: string };
