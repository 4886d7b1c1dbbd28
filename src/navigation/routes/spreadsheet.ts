export type SpreadsheetRoute =
  | { name: 'spreadsheets' }
  | { name: 'spreadsheet'; documentId: string }
  | { name: 'spreadsheetDraft' };
