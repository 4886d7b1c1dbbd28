export type ScannerRoute =
  /**
   * With documentId, the scanner edits the pages of that scan. With onScanned, it closes after
   * saving and reports the document. With startsImport, the photo picker opens at once.
   */
  | {
      name: 'scanner';
      documentId?: string;
      startsImport?: boolean;
      onScanned?: (documentId: string) => void;
    }
  | { name: 'scan'; documentId: string }
  | { name: 'scanText'; documentId: string; pageIndex: number };
