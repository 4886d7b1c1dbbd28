export type ScannerRoute =
  /**
   * With documentId, the scanner edits the pages of that scan. With onScanned, it closes after
   * saving and reports the document.
   */
  | { name: 'scanner'; documentId?: string; onScanned?: (documentId: string) => void }
  | { name: 'scan'; documentId: string }
  | { name: 'scanText'; documentId: string; pageIndex: number };
