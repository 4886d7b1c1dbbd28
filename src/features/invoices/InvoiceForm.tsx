import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CUSTOMER_FIELDS, DETAIL_FIELDS } from '../../../content/invoices/fields';
import { AccessNotice } from '../../common/access/AccessNotice';
import { useAccess } from '../../common/access/useAccess';
import { DefinedFormScreen } from '../../common/forms/DefinedFormScreen';
import { FieldList } from '../../common/forms/FieldList';
import { useForm } from '../../common/forms/useForm';
import { useAutosave } from '../../common/useAutosave';
import { saveInvoice } from '../../database/invoices';
import { getPricing } from '../../domain/invoice/calculateTotals';
import { createInvoiceForm } from '../../domain/invoice/createInvoiceForm';
import { getInvoiceNumber } from '../../domain/invoice/describeInvoice';
import { getDocumentType, type Invoice, type InvoiceSummary } from '../../domain/invoice/Invoice';
import { priceLines } from '../../domain/invoice/priceLines';
import { formatMoney } from '../../domain/money';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { AmountRow } from './AmountRow';
import { LineList } from './LineList';
import { useUiContext } from './useUiContext';
import { VatSummary } from './VatSummary';

interface InvoiceFormProps {
  initialInvoice: Invoice;
  summaries: readonly InvoiceSummary[];
  /** A new document is stored at its first change, so that merely opening the form uses no number. */
  isNew?: boolean;
}

export function InvoiceForm({ initialInvoice, summaries, isNew }: InvoiceFormProps) {
  const { t } = useTranslation(['invoices', 'templates']);
  const services = useServices();
  const navigation = useNavigation();
  const uiContext = useUiContext();
  const { denial, requestAccess } = useAccess('edit');
  const [lines, setLines] = useState(initialInvoice.lines);
  const storedInvoiceRef = useRef(isNew ? null : initialInvoice);
  const documentType = getDocumentType(initialInvoice);

  const usedNumbers = useMemo(
    () => getOtherNumbers(initialInvoice, summaries),
    [initialInvoice, summaries],
  );
  const definition = useMemo(
    () => createInvoiceForm(lines, uiContext, usedNumbers),
    [lines, uiContext, usedNumbers],
  );
  const form = useForm({ definition, initialInputs: initialInvoice.inputs, onSubmit: openPreview });
  const { inputs } = form;
  const invoice = useMemo(
    () => ({ ...initialInvoice, inputs, lines }),
    [initialInvoice, inputs, lines],
  );
  const flushChanges = useAutosave(invoice, storeInvoice);
  const totals = priceLines(lines, inputs);

  async function storeInvoice(typedInvoice: Invoice) {
    const newInvoice = clearUsedNumber(typedInvoice, usedNumbers);
    const storedInvoice = storedInvoiceRef.current;
    await saveInvoice(services, {
      invoice: newInvoice,
      storedInvoice,
      uiLanguage: uiContext.language,
    });
    storedInvoiceRef.current = newInvoice;
  }

  async function openPreview() {
    if (!requestAccess()) return;
    await flushChanges();
    // A copy can be submitted unchanged, and a failed autosave must fail here too.
    await storeInvoice(invoice);
    navigation.replaceRoute({ name: 'invoice', documentId: invoice.id });
  }

  return (
    <DefinedFormScreen
      title={t(`${documentType}.title`, { invoiceNumber: getInvoiceNumber(invoice) })}
      form={{ ...form, fields: CUSTOMER_FIELDS }}
      isReadOnly={denial !== null}
      introduction={
        <>
          <AccessNotice action="edit" />
          {documentType === 'invoice' && invoice.status !== 'draft' && (
            <Banner text={t('form.alreadySent')} />
          )}
        </>
      }
      footer={
        <AmountRow
          variant="heading"
          label={t('total')}
          amount={formatMoney(totals.totalCents, getPricing(inputs).currency)}
        />
      }
      submitLabel={t('templates:form.submit')}
    >
      <LineList lines={lines} onChange={setLines}>
        <VatSummary totals={totals} inputs={inputs} />
      </LineList>
      <FieldList fields={DETAIL_FIELDS} pathPrefix="" />
    </DefinedFormScreen>
  );
}

function getOtherNumbers(invoice: Invoice, summaries: readonly InvoiceSummary[]): Set<string> {
  const otherSummaries = summaries.filter(
    summary => summary.id !== invoice.id && getDocumentType(summary) === getDocumentType(invoice),
  );
  return new Set(otherSummaries.map(getInvoiceNumber));
}

/** An invoice without a number reopens as a form, so that a duplicate can never be exported. */
function clearUsedNumber(invoice: Invoice, usedNumbers: ReadonlySet<string>): Invoice {
  if (!usedNumbers.has(getInvoiceNumber(invoice))) return invoice;
  return { ...invoice, inputs: { ...invoice.inputs, invoiceNumber: '' } };
}
