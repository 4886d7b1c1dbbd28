import {
  ErrorCode,
  type ExpoPurchaseError,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type Product,
  type ProductSubscription,
  type Purchase,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';
import { findProductType, isPass, PRODUCT_IDS } from '../domain/entitlement/products';
import type { EntitlementService, StoreFailure } from '../ports/EntitlementService';
import type { BackendPorts } from '../ports/postToBackend';
import type { PurchaseStore, StorePurchase } from '../ports/PurchaseStore';
import { createEntitlementService } from '../purchases/createEntitlementService';

const IS_APP_STORE = Platform.OS === 'ios';

export function createNativeEntitlementService(ports: BackendPorts): EntitlementService {
  return createEntitlementService(nativePurchaseStore, ports);
}

// Every operation starts with initConnection, because Play Billing can disconnect at any time.
const nativePurchaseStore: PurchaseStore = {
  name: IS_APP_STORE ? 'appStore' : 'googlePlay',

  async getOffers() {
    await initConnection();
    const products = await fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'all' });
    return (products ?? []).flatMap(product => {
      const type = findProductType(product.id);
      const { displayPrice } = findBasePlan(product) ?? product;
      return type && displayPrice ? { productId: product.id, type, displayPrice } : [];
    });
  },

  async getPurchases() {
    await initConnection();
    // The default omits expired transactions, and with them a subscription in its grace period.
    const purchases = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
    const unfinishedPurchases = IS_APP_STORE
      ? await getPendingTransactionsIOS()
      : purchases.filter(purchase => !isAcknowledged(purchase));
    const unfinishedIds = new Set(unfinishedPurchases.map(({ id }) => id));
    return purchases.flatMap(
      purchase => toStorePurchase(purchase, { isFinished: !unfinishedIds.has(purchase.id) }) ?? [],
    );
  },

  async requestPurchase(productId) {
    try {
      await initConnection();
      // Both native modules settle this promise with the outcome, besides emitting it as an event.
      const [result] = [await openPaymentSheet(productId)].flat();
      const purchase = result && toStorePurchase(result, { isFinished: false });
      return purchase ? { status: 'paid', purchase } : { status: 'pending' };
    } catch (error) {
      const { code } = error as ExpoPurchaseError;
      const isPending = code === ErrorCode.DeferredPayment || code === ErrorCode.Pending;
      return isPending ? { status: 'pending' } : toStoreFailure(error);
    }
  },

  async syncPurchases() {
    try {
      await initConnection();
      await restorePurchases();
      return { status: 'synced' };
    } catch (error) {
      return toStoreFailure(error);
    }
  },

  addTransactionListener(listener) {
    purchaseUpdatedListener(listener);
  },
};

async function openPaymentSheet(sku: string) {
  const type = findProductType(sku);
  const apple = { sku };
  if (type && isPass(type)) {
    return requestPurchase({ type: 'in-app', request: { apple, google: { skus: [sku] } } });
  }
  const [product] = (await fetchProducts({ skus: [sku], type: 'subs' })) ?? [];
  const offerToken = product && findBasePlan(product)?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return requestPurchase({
    type: 'subs',
    request: { apple, google: { skus: [sku], subscriptionOffers } },
  });
}

/** Returns the Play offer that has no trial or introductory phase. */
function findBasePlan(product: Product | ProductSubscription) {
  if (product.platform !== 'android' || product.type !== 'subs') return undefined;
  return product.subscriptionOffers.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

/** Returns null for a purchase that is not paid yet. */
function toStorePurchase(
  purchase: Purchase,
  { isFinished }: { isFinished: boolean },
): StorePurchase | null {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return null;
  return {
    productId: purchase.productId,
    proof: purchase.purchaseToken,
    purchasedAt: purchase.transactionDate,
    isFinished,
    // Play would sell a consumed pass again and omit it from a restore.
    finishTransaction: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

function toStoreFailure(error: unknown): StoreFailure {
  const { code, message } = error as ExpoPurchaseError;
  if (code === ErrorCode.UserCancelled) return { status: 'cancelled' };
  return { status: 'refused', storeMessage: message };
}
