import { canPurchase } from '../domain/entitlement/entitlement';
import {
  ENTITLEMENT_PATH,
  MAX_RECEIPT_COUNTS,
  type StoreName,
  type ValidationRequest,
  type ValidationResponse,
  validationResponseSchema,
} from '../domain/entitlement/validationContract';
import type {
  EntitlementListener,
  EntitlementService,
  PurchaseResult,
  ValidationResult,
} from '../ports/EntitlementService';
import { type BackendPorts, postToBackend } from '../ports/postToBackend';
import type { PurchaseStore, StorePurchase } from '../ports/PurchaseStore';

const TIMEOUT_MS = 15_000;

const MANAGEMENT_URLS: Record<StoreName, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

export function createEntitlementService(
  store: PurchaseStore,
  ports: BackendPorts,
): EntitlementService {
  let listener: EntitlementListener | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();

  /** Serializes operations, so that a slow response cannot overwrite a newer entitlement. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation, operation);
    queueTail = result;
    return result;
  }

  /**
   * Validates, persists and then finishes purchases, so that an interruption at any step leaves them
   * to be replayed. Resolves to null if the backend is unreachable.
   */
  async function deliverPurchases(purchases: StorePurchase[]): Promise<ValidationResponse | null> {
    const response = await requestValidation(ports, store.name, purchases).catch(() => null);
    if (!response) return null;
    await listener?.(response.entitlement, response.serverTimeMs);
    const deliveredPurchases = purchases.filter(
      ({ isFinished, proof }) => !isFinished && !response.rejectedProofs.includes(proof),
    );
    // A transaction that fails to finish is replayed later.
    await Promise.allSettled(deliveredPurchases.map(purchase => purchase.finishTransaction()));
    return response;
  }

  async function getEntitlement(): Promise<ValidationResult> {
    const purchases = await store.getPurchases().catch(() => null);
    const response = purchases && (await deliverPurchases(purchases));
    if (!response) return { status: 'unreachable' };
    return { status: 'validated', entitlement: response.entitlement };
  }

  async function purchaseProduct(productId: string): Promise<PurchaseResult> {
    // The App Store would sell a pass twice, and Google Play a second subscription.
    const validation = await getEntitlement();
    if (validation.status === 'unreachable') return validation;
    if (!canPurchase(validation.entitlement, productId)) return { status: 'already-owned' };

    const result = await store.requestPurchase(productId);
    if (result.status !== 'paid') return result;
    return { status: (await confirmPurchase(result.purchase)) ? 'purchased' : 'unconfirmed' };
  }

  async function confirmPurchase(purchase: StorePurchase): Promise<boolean> {
    const listedPurchases = await store.getPurchases().catch(() => null);
    if (!listedPurchases) return false;
    const otherPurchases = listedPurchases.filter(({ proof }) => proof !== purchase.proof);
    const response = await deliverPurchases([purchase, ...otherPurchases]);
    if (!response?.entitlement?.active) return false;
    return !response.rejectedProofs.includes(purchase.proof);
  }

  async function replayUnfinishedPurchases(): Promise<void> {
    const purchases = await store.getPurchases().catch(() => []);
    if (purchases.some(({ isFinished }) => !isFinished)) await deliverPurchases(purchases);
  }

  store.addTransactionListener(() => {
    // Without a listener nothing would be persisted; the replay at launch delivers the transaction.
    if (!listener) return;
    enqueueOperation(replayUnfinishedPurchases).catch(() =>
      console.warn('The entitlement listener rejected; the transaction stays unfinished'),
    );
  });

  return {
    managementUrl: MANAGEMENT_URLS[store.name],
    getOffers: () => store.getOffers().catch(() => []),
    purchase: productId => enqueueOperation(() => purchaseProduct(productId)),
    getEntitlement: () => enqueueOperation(getEntitlement),
    replayUnfinishedPurchases: () => enqueueOperation(replayUnfinishedPurchases),
    async restore() {
      const result = await store.syncPurchases();
      return result.status === 'synced' ? enqueueOperation(getEntitlement) : result;
    },
    setListener(newListener) {
      listener = newListener;
    },
  };
}

async function requestValidation(
  ports: BackendPorts,
  store: StoreName,
  purchases: StorePurchase[],
): Promise<ValidationResponse> {
  const receipts = [...purchases]
    .sort((first, second) => second.purchasedAt - first.purchasedAt)
    .slice(0, MAX_RECEIPT_COUNTS[store])
    .map(({ productId, proof }) => ({ productId, proof }));
  const { status, body } = await postToBackend(ports, {
    path: ENTITLEMENT_PATH,
    payload: { store, receipts } satisfies ValidationRequest,
    timeoutMs: TIMEOUT_MS,
  });
  if (status !== 200) throw new Error(`POST ${ENTITLEMENT_PATH} returned status=${status}`);
  return validationResponseSchema.parse(JSON.parse(body));
}
