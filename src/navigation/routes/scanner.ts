export type ScannerRoute =
  /** With onScanned, the scanner closes after saving and reports the new document. */
  | { name: 'scanner'; onScanned?: (documentId: string) => void }
  | { name: 'scan'; documentId: string };
