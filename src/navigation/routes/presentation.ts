export type PresentationRoute =
  /** With startsImport, the file picker opens at once. */
  | { name: 'presentations'; startsImport?: boolean }
  | { name: 'presentation'; documentId: string }
  /** With sourceDocumentId, offers to draft slides from that document. */
  | { name: 'presentationDraft'; sourceDocumentId?: string };
