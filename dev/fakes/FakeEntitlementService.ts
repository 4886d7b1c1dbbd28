import {
  type AccessPeriod,
  createPassPeriod,
  isPassUsed,
  resolveEntitlement,
} from '../../src/domain/entitlement/entitlement';
import {
  DAY_MS,
  findProductType,
  isPass,
  PRODUCT_IDS,
  PRODUCT_TYPES,
  type ProductType,
} from '../../src/domain/entitlement/products';
import { formatMoney } from '../../src/domain/money';
import type { Clock } from '../../src/ports/Clock';
import type {
  EntitlementListener,
  EntitlementService,
  Offer,
  PurchaseResult,
  ValidationResult,
} from '../../src/ports/EntitlementService';

const PRICES_CENTS = { monthly: 1290, yearly: 9900, pass24h: 300, pass10d: 800 };
const SUBSCRIPTION_DURATIONS_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

/** A store account in memory that starts with an expired 24-hour pass. Nothing renews by itself. */
export class FakeEntitlementService implements EntitlementService {
  readonly managementUrl = 'https://store.example/subscriptions';
  periods: AccessPeriod[];
  isReachable = true;
  /** If set, purchase returns this and buys nothing. */
  purchaseFailure: PurchaseResult | null = null;
  validationCount = 0;
  private readonly clock: Clock;
  private listener: EntitlementListener | null = null;

  constructor({ clock }: { clock: Clock }) {
    this.clock = clock;
    this.periods = [createPassPeriod('pass24h', clock.getTimeMs() - 30 * DAY_MS)];
  }

  async getOffers(): Promise<Offer[]> {
    if (!this.isReachable) return [];
    return PRODUCT_TYPES.map(type => ({
      type,
      productId: PRODUCT_IDS[type],
      displayPrice: formatMoney(PRICES_CENTS[type]),
    }));
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    const type = findProductType(productId);
    if (!type) throw new Error(`Unknown productId=${productId}`);
    if (!this.isReachable) return { status: 'unreachable' };
    if (this.purchaseFailure) return this.purchaseFailure;
    const entitlement = resolveEntitlement(this.periods, this.clock.getTimeMs());
    if (isPassUsed(entitlement, type)) return { status: 'already-owned' };
    this.addPurchase(type);
    await this.getEntitlement();
    return { status: 'purchased' };
  }

  restore(): Promise<ValidationResult> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<ValidationResult> {
    this.validationCount += 1;
    if (!this.isReachable) return { status: 'unreachable' };
    const timeMs = this.clock.getTimeMs();
    const entitlement = resolveEntitlement(this.periods, timeMs);
    await this.listener?.(entitlement, timeMs);
    return { status: 'validated', entitlement };
  }

  async replayUnfinishedPurchases(): Promise<void> {}

  setListener(listener: EntitlementListener): void {
    this.listener = listener;
  }

  /** Records a renewal, or a purchase on another device, without notifying the app. */
  addPurchase(type: ProductType): void {
    const timeMs = this.clock.getTimeMs();
    this.periods.push(
      isPass(type)
        ? createPassPeriod(type, timeMs)
        : { type, expiresAt: timeMs + SUBSCRIPTION_DURATIONS_MS[type], renewal: 'automatic' },
    );
  }
}
