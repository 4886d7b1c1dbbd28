import type { PurchasesRoute } from '../../navigation/routes/purchases';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const purchasesScreens: ScreenRegistry<PurchasesRoute> = {
  paywall: createLazyScreen(() => import('./PaywallScreen'), 'PaywallScreen'),
  subscription: createLazyScreen(() => import('./SubscriptionScreen'), 'SubscriptionScreen'),
};
