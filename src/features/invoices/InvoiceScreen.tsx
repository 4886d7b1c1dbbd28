import { useMemo, useState } from 'react';
import { DocumentLoader } from '../../common/documents/DocumentLoader';
import type { DocumentSummary } from '../../database/documents';
import { saveInvoice } from '../../database/invoices';
import { generateInvoice } from '../../domain/invoice/generateInvoice';
import type { Invoice } from '../../domain/invoice/Invoice';
import { useServices } from '../../services/useServices';
import { LoadingIndicator } from '../../ui/Progress';
import { StoredInvoiceForm } from './FormScreens';
import { InvoicePreview } from './InvoicePreview';
import { useInvoice } from './useInvoice';
import type { InvoiceChanges } from './useInvoiceActions';
import { useUiContext } from './useUiContext';

export function InvoiceScreen({
  documentId,
  showsForm,
}: {
  documentId: string;
  showsForm?: boolean;
}) {
  const invoice = useInvoice(documentId);
  function renderInvoice(summary: DocumentSummary) {
    if (!invoice) return <LoadingIndicator />;
    return showsForm ? (
      <StoredInvoiceForm invoice={invoice} />
    ) : (
      <StoredInvoice summary={summary} initialInvoice={invoice} />
    );
  }
  return <DocumentLoader documentId={documentId}>{renderInvoice}</DocumentLoader>;
}

function StoredInvoice({
  summary,
  initialInvoice,
}: {
  summary: DocumentSummary;
  initialInvoice: Invoice;
}) {
  const services = useServices();
  const uiContext = useUiContext();
  const [invoice, setInvoice] = useState(initialInvoice);
  const generatedInvoice = useMemo(() => generateInvoice(invoice, uiContext), [invoice, uiContext]);

  async function updateInvoice(changes: InvoiceChanges) {
    const newInvoice = { ...invoice, ...changes };
    await saveInvoice(services, {
      invoice: newInvoice,
      storedInvoice: invoice,
      uiLanguage: uiContext.language,
    });
    setInvoice(newInvoice);
  }

  if (generatedInvoice === null) return <StoredInvoiceForm invoice={invoice} />;
  return (
    <InvoicePreview
      {...generatedInvoice}
      summary={summary}
      invoice={invoice}
      onUpdate={updateInvoice}
    />
  );
}
