import { useTranslation } from 'react-i18next';
import { AccessNotice } from '../../common/access/AccessNotice';
import { useAccess } from '../../common/access/useAccess';
import { useCopyText } from '../../common/useCopyText';
import { useTask } from '../../common/useTask';
import type { KeyDetails } from '../../domain/scanning/keyDetails';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { extractKeyDetails } from './extractKeyDetails';
import { type ScanDocument, updateScan } from '../../common/pdf/scanStorage';

export function KeyDetailsSection({ document }: { document: ScanDocument }) {
  const { t } = useTranslation('scanner');
  const { t: tCommon } = useTranslation('common');
  const services = useServices();
  const dialogs = useDialogs();
  const { denial, requestAccess } = useAccess('ai');
  const { isRunning, runTask, cancelTask } = useTask();

  async function extractDetails(signal: AbortSignal) {
    const result = await extractKeyDetails(services.languageModel, document.body, signal);
    if (!result) return;
    await updateScan(services, document.id, scan => ({ ...scan, keyDetails: result.keyDetails }));
    if (result.isPartial)
      void dialogs.showMessage({ title: t('details.title'), message: t('details.partial') });
  }

  if (document.scan.keyDetails) return <KeyDetailList details={document.scan.keyDetails} />;
  return (
    <Section title={t('details.title')} gap="md">
      <Text color="secondaryText">{t('details.description')}</Text>
      <AccessNotice action="ai" />
      <Button
        variant="secondary"
        icon="sparkles"
        label={t('details.extract')}
        isBusy={isRunning}
        isDisabled={denial !== null}
        onPress={() => requestAccess() && runTask(extractDetails)}
      />
      {isRunning && <Button variant="plain" label={tCommon('stop')} onPress={cancelTask} />}
    </Section>
  );
}

function KeyDetailList({ details }: { details: KeyDetails }) {
  const { t } = useTranslation('scanner');
  const copyText = useCopyText();
  const createRow = (key: Exclude<keyof KeyDetails, 'amounts'>) => ({
    label: t(`details.${key}`),
    value: details[key],
  });
  const rows = [
    ...(['sender', 'date', 'subject'] as const).map(createRow),
    ...details.amounts.map(({ label, amount }) => ({
      label: label || t('details.amount'),
      value: amount,
    })),
    ...(['iban', 'requestedAction'] as const).map(createRow),
  ].filter(row => row.value !== '');
  return (
    <Column gap="sm">
      <Section title={t('details.title')}>
        {rows.map(({ label, value }, index) => (
          <ListRow
            key={index}
            title={value}
            subtitle={label}
            accessory={<Icon name="copy" color="secondaryText" size={18} />}
            onPress={() => copyText(value)}
          />
        ))}
      </Section>
      <Text variant="caption" color="secondaryText">
        {t(rows.length > 0 ? 'details.notice' : 'details.none')}
      </Text>
    </Column>
  );
}
