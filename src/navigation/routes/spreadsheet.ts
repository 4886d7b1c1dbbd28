export type SpreadsheetRoute =
  /** With startsImport, the file picker opens at once. */
  | { name: 'spreadsheets'; startsImport?: boolean }
  | { name: 'spreadsheet'; documentId: string }
  | { name: 'spreadsheetDraft' };
