import { useCallback } from 'react';
import { useLiveQuery } from '../../common/useLiveQuery';
import { documentsTable } from '../../database/documents';
import { findScan, type ScanDocument } from '../../common/pdf/scanStorage';

/** Returns the current scan: undefined while it loads, and null if it does not exist. */
export function useScanDocument(documentId: string): ScanDocument | null | undefined {
  return useLiveQuery(
    documentsTable,
    useCallback(database => findScan(database, documentId), [documentId]),
  );
}
