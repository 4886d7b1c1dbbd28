export type FilesRoute =
  /** Shows the text of a document that has no editor of its own, such as an imported DOCX. */
  { name: 'documentText'; documentId: string };
