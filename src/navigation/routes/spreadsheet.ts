export type SpreadsheetRoute =
  /** With startsImport, the file picker opens at once. */
  | { name: 'spreadsheets'; startsImport?: boolean }
  /** With isNew, the document is deleted if the editor closes without a change. */
  | { name: 'spreadsheet'; documentId: string; isNew?: boolean }
  | { name: 'spreadsheetDraft' };
