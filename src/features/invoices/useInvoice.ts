import { useCallback } from 'react';
import { useAsyncValue } from '../../common/useAsyncValue';
import { loadInvoice } from '../../database/invoices';
import type { Invoice } from '../../domain/invoice/Invoice';
import { useServices } from '../../services/useServices';

/** Loads a stored invoice once: undefined while it loads, and null if there is none. */
export function useInvoice(documentId: string | undefined): Invoice | null | undefined {
  const { database } = useServices();
  return useAsyncValue(
    useCallback(
      async () => (documentId === undefined ? null : loadInvoice(database, documentId)),
      [database, documentId],
    ),
  );
}
