import { useCallback, useState } from 'react';
import { useInputDefaults } from '../../common/forms/useInputDefaults';
import { useAsyncValue } from '../../common/useAsyncValue';
import { loadInvoiceSummaries } from '../../database/invoices';
import { createInvoice, type NewInvoiceOptions } from '../../domain/invoice/createInvoice';
import type { DocumentType, Invoice } from '../../domain/invoice/Invoice';
import { useServices } from '../../services/useServices';
import { LoadingIndicator } from '../../ui/Progress';
import { InvoiceForm } from './InvoiceForm';
import { useInvoice } from './useInvoice';

interface NewInvoiceScreenProps {
  templateId: DocumentType;
  sourceDocumentId?: string;
}

export function NewInvoiceScreen({ templateId, sourceDocumentId }: NewInvoiceScreenProps) {
  const defaults = useInputDefaults();
  const summaries = useInitialSummaries();
  const source = useInvoice(sourceDocumentId);
  if (!defaults || !summaries || source === undefined) return <LoadingIndicator />;
  return (
    <NewInvoiceForm
      documentType={templateId}
      defaults={defaults}
      summaries={summaries}
      source={source ?? undefined}
    />
  );
}

function NewInvoiceForm(options: Omit<NewInvoiceOptions, 'createId'>) {
  const { cryptography } = useServices();
  const [invoice] = useState(() =>
    createInvoice({ ...options, createId: () => cryptography.createUuid() }),
  );
  return <InvoiceForm isNew initialInvoice={invoice} summaries={options.summaries} />;
}

export function StoredInvoiceForm({ invoice }: { invoice: Invoice }) {
  const summaries = useInitialSummaries();
  return summaries ? (
    <InvoiceForm initialInvoice={invoice} summaries={summaries} />
  ) : (
    <LoadingIndicator />
  );
}

function useInitialSummaries() {
  const { database } = useServices();
  return useAsyncValue(useCallback(() => loadInvoiceSummaries(database), [database]));
}
