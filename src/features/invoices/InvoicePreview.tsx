import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { INVOICE_TEMPLATE } from '../../../content/invoices/template';
import { DocumentPreviewScreen, LanguageChip } from '../../common/documents/DocumentPreviewScreen';
import { useDocumentExport } from '../../common/documents/useDocumentExport';
import { useDocumentMenu } from '../../common/documents/useDocumentMenu';
import { useTask } from '../../common/useTask';
import type { DocumentSummary } from '../../database/documents';
import { getPricing } from '../../domain/invoice/calculateTotals';
import { getInvoiceState } from '../../domain/invoice/describeInvoice';
import { createInvoiceModel, type GeneratedInvoice } from '../../domain/invoice/generateInvoice';
import { getDocumentType, type Invoice } from '../../domain/invoice/Invoice';
import { priceLines } from '../../domain/invoice/priceLines';
import { formatMoney } from '../../domain/money';
import { useNavigation } from '../../navigation/useNavigation';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { StateLabel } from './StateLabel';
import { type InvoiceChanges, useInvoiceActions } from './useInvoiceActions';
import { useUiContext } from './useUiContext';

interface InvoicePreviewProps extends GeneratedInvoice {
  summary: DocumentSummary;
  invoice: Invoice;
  onUpdate: (changes: InvoiceChanges) => Promise<void>;
}

export function InvoicePreview(props: InvoicePreviewProps) {
  const { summary, invoice, model, values, warnings, onUpdate } = props;
  const { id: documentId, inputs, lines } = invoice;
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const uiContext = useUiContext();
  const showDocumentMenu = useDocumentMenu();
  const { runTask } = useTask();
  const { isExporting, exportDocument } = useDocumentExport();
  const state = getInvoiceState(invoice, uiContext.today);
  const { menuActions, suggestedActions } = useInvoiceActions(invoice, state, onUpdate);

  const openForm = () => navigation.replaceRoute({ name: 'invoice', documentId, showsForm: true });
  const openNextSteps = () => navigation.openRoute({ name: 'invoiceNextSteps', documentId });
  const openMenu = () =>
    void showDocumentMenu(summary, { actions: menuActions, onDeleted: navigation.goBack });

  async function exportInvoice() {
    if (!(await exportDocument(model))) return;
    if (state === 'draft') await onUpdate({ status: 'open', language: model.language });
    openNextSteps();
  }

  return (
    <DocumentPreviewScreen
      title={summary.title}
      model={model}
      warnings={warnings}
      introduction={
        <View>
          <StateLabel documentType={getDocumentType(invoice)} state={state} />
          <Text variant="display">
            {formatMoney(priceLines(lines, inputs).totalCents, getPricing(inputs).currency)}
          </Text>
          {suggestedActions.map(({ label, icon, value }) => (
            <Button key={label} variant="link" icon={icon} label={label} onPress={value} />
          ))}
        </View>
      }
      chips={
        <>
          <Chip icon="pencil" label={t('edit')} onPress={openForm} />
          <LanguageChip
            template={INVOICE_TEMPLATE}
            language={model.language}
            onChange={language => onUpdate({ language })}
          />
        </>
      }
      exportButton={
        <Button
          icon="share"
          label={t('export')}
          isBusy={isExporting}
          onPress={() => void runTask(exportInvoice)}
        />
      }
      createTranslation={() => createInvoiceModel(values, uiContext)}
      onOpenMenu={openMenu}
      onOpenNextSteps={openNextSteps}
    />
  );
}
