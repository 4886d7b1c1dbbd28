import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../common/purchases/useEntitlement';
import { useTask } from '../../common/useTask';
import { formatDateTime } from '../../domain/calendarDate';
import { isPass } from '../../domain/entitlement/products';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { usePurchaseActions } from './usePurchaseActions';

export function SubscriptionScreen() {
  const { t } = useTranslation(['purchases', 'common']);
  const { entitlementService, systemActions } = useServices();
  const navigation = useNavigation();
  const { entitlement, status } = useEntitlement();
  const { isRestoring, restorePurchases } = usePurchaseActions();
  const { runTask } = useTask();
  const hasPass = entitlement !== null && isPass(entitlement.type);
  const isSubscribed = status === 'active' && !hasPass;

  const offersButton = (
    <Button
      label={t('common:access.no-entitlement.action')}
      onPress={() => navigation.openRoute({ name: 'paywall' })}
    />
  );

  return (
    <Screen title={t('title')} footer={isSubscribed ? null : offersButton}>
      <Section
        gap="md"
        title={entitlement ? t(`products.${entitlement.type}.name`) : t('status.none')}
      >
        {entitlement && (
          <Column gap="xs" accessible>
            <Text color="secondaryText">{t(`status.${status}`)}</Text>
            <Text variant="display">{formatDateTime(entitlement.expiresAt)}</Text>
          </Column>
        )}
        <StatusExplanation />
      </Section>
      <Column>
        {/* The stores' management pages list no passes. */}
        {!hasPass && (
          <Button
            variant="secondary"
            label={t('manage')}
            onPress={() => runTask(() => systemActions.openUrl(entitlementService.managementUrl))}
          />
        )}
        <Button
          variant="secondary"
          label={t('restore')}
          isBusy={isRestoring}
          onPress={restorePurchases}
        />
      </Column>
    </Screen>
  );
}

function StatusExplanation() {
  const { t } = useTranslation('purchases');
  const { entitlement, status } = useEntitlement();
  const renewal = entitlement?.renewal ?? 'none';
  if (status === 'unconfirmed') return <Banner tone="warning" text={t('renewalUnconfirmed')} />;
  if (renewal === 'payment-failed') return <Banner tone="warning" text={t(`renewal.${renewal}`)} />;
  return (
    <Text color="secondaryText">
      {status === 'active' ? t(`renewal.${renewal}`) : t('dataAccess')}
    </Text>
  );
}
