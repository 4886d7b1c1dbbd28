import { findProductType, type ProductType } from '../../../src/domain/entitlement/products';
import type { Receipt, StoreName } from '../../../src/domain/entitlement/validationContract';
import type { Clock } from '../../../src/ports/Clock';
import type { Offer } from '../../../src/ports/EntitlementService';
import type {
  PurchaseStore,
  StorePurchase,
  StorePurchaseResult,
} from '../../../src/ports/PurchaseStore';

/** The device's side of a store. It records each payment in storeApi, where the backend finds it. */
export class FakePurchaseStore implements PurchaseStore {
  readonly purchases: StorePurchase[] = [];
  /** If set, the payment sheet returns this and charges nothing. */
  paymentFailure: StorePurchaseResult | null = null;
  isAvailable = true;
  canFinishTransactions = true;
  private readonly listeners: (() => void)[] = [];

  constructor(
    readonly name: StoreName,
    private readonly storeApi: { addPurchase(type: ProductType): Receipt },
    private readonly clock: Clock,
  ) {}

  async getOffers(): Promise<Offer[]> {
    this.assertAvailable();
    return [{ productId: 'pro_monthly', type: 'monthly', displayPrice: 'CHF 12.90' }];
  }

  async getPurchases(): Promise<StorePurchase[]> {
    this.assertAvailable();
    return [...this.purchases];
  }

  async requestPurchase(productId: string): Promise<StorePurchaseResult> {
    const type = findProductType(productId);
    if (!type) throw new Error(`Unknown productId=${productId}`);
    return this.paymentFailure ?? { status: 'paid', purchase: this.completePayment(type) };
  }

  async syncPurchases() {
    return { status: 'synced' } as const;
  }

  addTransactionListener(listener: () => void): void {
    this.listeners.push(listener);
  }

  completePayment(type: ProductType): StorePurchase {
    const purchase: StorePurchase = {
      ...this.storeApi.addPurchase(type),
      purchasedAt: this.clock.getTimeMs(),
      isFinished: false,
      finishTransaction: async () => {
        if (!this.canFinishTransactions) throw new Error('canFinishTransactions is false');
        purchase.isFinished = true;
      },
    };
    this.purchases.push(purchase);
    for (const listener of this.listeners) listener();
    return purchase;
  }

  private assertAvailable(): void {
    if (!this.isAvailable) throw new Error('isAvailable is false');
  }
}
