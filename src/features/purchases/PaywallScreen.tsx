import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../common/purchases/useEntitlement';
import { formatDateTime } from '../../domain/calendarDate';
import { isPassUsed } from '../../domain/entitlement/entitlement';
import { isPass } from '../../domain/entitlement/products';
import { useNavigation } from '../../navigation/useNavigation';
import { useSetting } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { LoadingIndicator } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BenefitList } from './BenefitList';
import { OfferGroup } from './OfferGroup';
import { PurchaseConditions } from './PurchaseConditions';
import { useOffers } from './useOffers';
import { usePurchaseActions } from './usePurchaseActions';

interface PaywallScreenProps {
  /** Makes the paywall a startup step, which the user may also leave without an entitlement. */
  onComplete?: () => void;
}

export function PaywallScreen({ onComplete }: PaywallScreenProps) {
  const { t } = useTranslation(['purchases', 'common']);
  const { entitlement, status } = useEntitlement();
  const { offers, isRefreshing, loadOffers } = useOffers();
  const { isPurchasing, isRestoring, purchaseProduct, restorePurchases } = usePurchaseActions();
  const closePaywall = usePaywallExit(onComplete);
  const [selectedProductId, setSelectedProductId] = useState<string | null>(null);

  const availableOffers = offers?.filter(({ type }) => !isPassUsed(entitlement, type)) ?? [];
  const selectedOffer =
    availableOffers.find(({ productId }) => productId === selectedProductId) ?? availableOffers[0];

  const readOnlyButton = onComplete && (
    <Button variant="plain" label={t('paywall.continueReadOnly')} onPress={onComplete} />
  );

  if (status === 'unconfirmed' && isRefreshing) {
    return (
      <Screen title={t('title')} footer={readOnlyButton}>
        <Text color="secondaryText">{t('paywall.checking')}</Text>
        <LoadingIndicator />
      </Screen>
    );
  }

  const footer = selectedOffer ? (
    <>
      <Button
        label={t(`products.${selectedOffer.type}.buy`, { price: selectedOffer.displayPrice })}
        isBusy={isPurchasing}
        isDisabled={isRestoring}
        onPress={async () => {
          if (await purchaseProduct(selectedOffer.productId)) closePaywall();
        }}
      />
      {readOnlyButton}
    </>
  ) : (
    readOnlyButton
  );

  return (
    <Screen title={t('paywall.title')} footer={footer}>
      <StatusBanner />
      <BenefitList />
      {offers === null && <LoadingIndicator />}
      {offers?.length === 0 && (
        <Banner tone="error" text={t('paywall.noOffers')}>
          <Button variant="link" label={t('common:retry')} onPress={loadOffers} />
        </Banner>
      )}
      <OfferGroup
        title={t('paywall.subscriptions')}
        offers={offers?.filter(({ type }) => !isPass(type)) ?? []}
        selectedOffer={selectedOffer}
        onSelect={setSelectedProductId}
      />
      <OfferGroup
        title={t('paywall.passes')}
        offers={offers?.filter(({ type }) => isPass(type)) ?? []}
        selectedOffer={selectedOffer}
        onSelect={setSelectedProductId}
      />
      <Column gap="xs">
        <Button
          variant="link"
          label={t('restore')}
          isBusy={isRestoring}
          isDisabled={isPurchasing}
          onPress={restorePurchases}
        />
        <PurchaseConditions />
      </Column>
    </Screen>
  );
}

/** Tells an earlier customer why the paywall shows. */
function StatusBanner() {
  const { t } = useTranslation('purchases');
  const { entitlement, status } = useEntitlement();
  const isSetupDone = useSetting('setupStep') === 'done';

  if (!entitlement) return null;
  if (status === 'unconfirmed') return <Banner tone="warning" text={t('renewalUnconfirmed')} />;
  if (entitlement.renewal === 'payment-failed') {
    return <Banner tone="warning" text={t('renewal.payment-failed')} />;
  }
  if (status !== 'expired' || !isSetupDone) return null;
  const title = t('paywall.accessEnded', { dateTime: formatDateTime(entitlement.expiresAt) });
  return <Banner title={title} text={t('dataAccess')} />;
}

/**
 * Closes the paywall when access begins, whether by a purchase, a restore, a renewal or an approved
 * pending payment. Returns the same action for a purchase made while a pass is still active.
 */
function usePaywallExit(onComplete: (() => void) | undefined): () => void {
  const navigation = useNavigation();
  const isActive = useEntitlement().status === 'active';
  const [isUpgrade] = useState(isActive && !onComplete);
  const hasClosedRef = useRef(false);

  function closePaywall() {
    if (hasClosedRef.current) return;
    hasClosedRef.current = true;
    if (onComplete) onComplete();
    else navigation.goBack();
  }

  const handleAccessStart = useEffectEvent(closePaywall);
  useEffect(() => {
    if (isActive && !isUpgrade) handleAccessStart();
  }, [isActive, isUpgrade]);

  return closePaywall;
}
