import { useTranslation } from 'react-i18next';
import { useTask } from '../../common/useTask';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';

export function PurchaseConditions() {
  const { t } = useTranslation('purchases');
  const { termsUrl, privacyUrl } = useServices().publisherConfig;
  return (
    <Column gap="xs">
      <Text variant="caption" color="secondaryText">
        {t('paywall.conditions')}
      </Text>
      <Row isWrapping gap="xl">
        {termsUrl !== null && <PolicyLink label={t('paywall.terms')} url={termsUrl} />}
        {privacyUrl !== null && <PolicyLink label={t('paywall.privacy')} url={privacyUrl} />}
      </Row>
    </Column>
  );
}

function PolicyLink({ label, url }: { label: string; url: string }) {
  const { systemActions } = useServices();
  const { runTask } = useTask();
  return (
    <Button
      variant="link"
      label={label}
      onPress={() => runTask(() => systemActions.openUrl(url))}
    />
  );
}
