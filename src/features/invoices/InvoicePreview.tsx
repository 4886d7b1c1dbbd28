import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { INVOICE_TEMPLATE } from '../../../content/invoices/template';
import { useAccess } from '../../common/access/useAccess';
import { DocumentPreview } from '../../common/documents/DocumentPreview';
import { getLanguageOptions } from '../../common/documents/getLanguageOptions';
import { useDocumentExport } from '../../common/documents/useDocumentExport';
import { useDocumentMenu } from '../../common/documents/useDocumentMenu';
import { useTask } from '../../common/useTask';
import type { DocumentSummary } from '../../database/documents';
import { getPricing } from '../../domain/invoice/calculateTotals';
import { getInvoiceState } from '../../domain/invoice/describeInvoice';
import { createInvoiceModel, type GeneratedInvoice } from '../../domain/invoice/generateInvoice';
import { getDocumentType, type Invoice } from '../../domain/invoice/Invoice';
import { priceLines } from '../../domain/invoice/priceLines';
import { LANGUAGE_NAMES } from '../../domain/language';
import { formatMoney } from '../../domain/money';
import { useNavigation } from '../../navigation/useNavigation';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { StateLabel } from './StateLabel';
import { type InvoiceChanges, useInvoiceActions } from './useInvoiceActions';
import { useUiContext } from './useUiContext';

interface InvoicePreviewProps extends GeneratedInvoice {
  summary: DocumentSummary;
  invoice: Invoice;
  onUpdate: (changes: InvoiceChanges) => Promise<void>;
}

export function InvoicePreview({
  summary,
  invoice,
  model,
  values,
  warnings,
  onUpdate,
}: InvoicePreviewProps) {
  const { t } = useTranslation(['templates', 'common']);
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const uiContext = useUiContext();
  const showDocumentMenu = useDocumentMenu();
  const { requestAccess } = useAccess('edit');
  const { runTask } = useTask();
  const { isExporting, exportDocument } = useDocumentExport();
  const state = getInvoiceState(invoice, uiContext.today);
  const { menuActions, suggestedActions } = useInvoiceActions(invoice, state, onUpdate);
  const [isTranslationSelected, setIsTranslationSelected] = useState(false);

  const { id: documentId, inputs, lines } = invoice;
  const canTranslate = model.language !== uiContext.language;
  const showsTranslation = canTranslate && isTranslationSelected;
  const referenceTranslation = useMemo(
    () => (showsTranslation ? createInvoiceModel(values, uiContext) : null),
    [showsTranslation, values, uiContext],
  );

  const openNextSteps = () => navigation.openRoute({ name: 'invoiceNextSteps', documentId });

  async function changeLanguage() {
    if (!requestAccess()) return;
    const options = getLanguageOptions(INVOICE_TEMPLATE);
    const language = await dialogs.chooseOption({
      title: t('preview.language'),
      options,
      selectedValue: model.language,
    });
    if (language !== null) await onUpdate({ language });
  }

  async function exportInvoice() {
    if (!(await exportDocument(model))) return;
    if (state === 'draft') await onUpdate({ status: 'open', language: model.language });
    openNextSteps();
  }

  const openMenu = () =>
    void showDocumentMenu(summary, { actions: menuActions, onDeleted: navigation.goBack });
  const footer = showsTranslation ? (
    <Button
      variant="secondary"
      label={t('preview.showOriginal')}
      onPress={() => setIsTranslationSelected(false)}
    />
  ) : (
    <Button
      icon="share"
      label={t('common:export')}
      isBusy={isExporting}
      onPress={() => void runTask(exportInvoice)}
    />
  );

  return (
    <Screen
      title={summary.title}
      actions={<IconButton icon="ellipsis" label={t('common:more')} onPress={openMenu} />}
      footer={footer}
    >
      <Column>
        <View>
          <StateLabel documentType={getDocumentType(invoice)} state={state} />
          <Text variant="display">
            {formatMoney(priceLines(lines, inputs).totalCents, getPricing(inputs).currency)}
          </Text>
          {suggestedActions.map(({ label, icon, value }) => (
            <Button key={label} variant="link" icon={icon} label={label} onPress={value} />
          ))}
        </View>
        <Row isWrapping style={{ rowGap: 0 }}>
          <Chip
            icon="pencil"
            label={t('common:edit')}
            onPress={() =>
              navigation.replaceRoute({ name: 'invoice', documentId, showsForm: true })
            }
          />
          <Chip
            icon="globe"
            label={LANGUAGE_NAMES[model.language]}
            onPress={() => void runTask(changeLanguage)}
          />
          {canTranslate && (
            <Chip
              icon="languages"
              label={t('preview.translation')}
              isSelected={showsTranslation}
              onPress={() => setIsTranslationSelected(!showsTranslation)}
            />
          )}
        </Row>
        {[...new Set(warnings)].map(warning => (
          <Banner key={warning} tone="warning" text={warning} />
        ))}
        {showsTranslation && <Banner text={t('preview.doNotSend')} />}
        <DocumentPreview model={referenceTranslation ?? model} />
        <Text variant="caption" color="secondaryText">
          {t('preview.disclaimer')}
        </Text>
        <Button variant="secondary" label={t('nextSteps.title')} onPress={openNextSteps} />
      </Column>
    </Screen>
  );
}
