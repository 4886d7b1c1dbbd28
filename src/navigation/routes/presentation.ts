export type PresentationRoute =
  /** With sourceDocumentId, offers to draft slides from that document. */
  | { name: 'presentations'; sourceDocumentId?: string }
  | { name: 'presentation'; documentId: string }
  | { name: 'presentationDraft' };
