import { useTranslation } from 'react-i18next';
import { useTask } from '../../common/useTask';
import type { PurchaseResult } from '../../ports/EntitlementService';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';

/** Runs a purchase or a restore, and tells the user about every result that needs explaining. */
export function usePurchaseActions() {
  const { t } = useTranslation('purchases');
  const { entitlementService } = useServices();
  const dialogs = useDialogs();
  const purchaseTask = useTask();
  const restoreTask = useTask();

  function showResult(result: PurchaseResult | { status: 'nothing-to-restore' }) {
    const { status } = result;
    if (status === 'purchased' || status === 'cancelled') return;
    void dialogs.showMessage({
      title: t(`results.${status}.title`),
      message: status === 'refused' ? result.storeMessage : t(`results.${status}.message`),
    });
  }

  return {
    isPurchasing: purchaseTask.isRunning,
    isRestoring: restoreTask.isRunning,

    /** Resolves to true if the product was bought and validated. */
    async purchaseProduct(productId: string): Promise<boolean> {
      const result = await purchaseTask.runTask(() => entitlementService.purchase(productId));
      if (result) showResult(result);
      return result?.status === 'purchased';
    },

    async restorePurchases(): Promise<void> {
      const result = await restoreTask.runTask(() => entitlementService.restore());
      if (!result) return;
      if (result.status !== 'validated') showResult(result);
      else if (result.entitlement?.active) dialogs.showToast(t('restored'));
      else showResult({ status: 'nothing-to-restore' });
    },
  };
}
