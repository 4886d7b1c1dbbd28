import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import {
  DAY_MS,
  isPass,
  PRODUCT_IDS,
  type ProductType,
} from '../../../src/domain/entitlement/products';
import type { Receipt } from '../../../src/domain/entitlement/validationContract';
import type { Clock } from '../../../src/ports/Clock';
import { FakeUpstream, type UpstreamRequest, type UpstreamResponse } from './FakeUpstream';
import { APP_IDENTIFIER } from './testEnvironment';

export const GOOGLE_ACCESS_TOKEN = 'test-access-token';

const PURCHASE_PATH =
  /^\/androidpublisher\/v3\/applications\/(.+)\/purchases\/(\w+)\/tokens\/(.+)$/;

interface PlayPurchase {
  type: ProductType;
  purchasedAt: number;
}

/** The purchase endpoints of the Google Play Developer API. Its fields apply to every purchase. */
export class FakeGooglePlayApi extends FakeUpstream {
  packageName = APP_IDENTIFIER;
  subscriptionState = 'ACTIVE';
  subscriptionDurationMs = 30 * DAY_MS;
  passState = 'PURCHASED';
  refundableQuantity = 1;
  private readonly purchaseByToken = new Map<string, PlayPurchase>();

  constructor(private readonly clock: Clock) {
    super();
  }

  addPurchase(type: ProductType): Receipt {
    const token = `play-token-${this.purchaseByToken.size}`;
    this.purchaseByToken.set(token, { type, purchasedAt: this.clock.getTimeMs() });
    return { productId: PRODUCT_IDS[type], proof: token };
  }

  refundPurchases(): void {
    this.subscriptionState = 'EXPIRED';
    this.passState = 'CANCELLED';
  }

  protected handleRequest({ url, headers }: UpstreamRequest): UpstreamResponse {
    if (headers.authorization !== `Bearer ${GOOGLE_ACCESS_TOKEN}`) return { status: 401 };
    const [, packageName, resource, token = ''] = PURCHASE_PATH.exec(url.pathname) ?? [];
    const purchase = this.purchaseByToken.get(token);
    if (!purchase || packageName !== this.packageName) return { status: 400 };
    if (resource === 'productsv2' && isPass(purchase.type)) {
      return { status: 200, body: this.getPass(purchase) };
    }
    if (resource === 'subscriptionsv2' && !isPass(purchase.type)) {
      return { status: 200, body: this.getSubscription(purchase) };
    }
    return { status: 400 };
  }

  private getPass(purchase: PlayPurchase): androidpublisher_v3.Schema$ProductPurchaseV2 {
    const productOfferDetails = { quantity: 1, refundableQuantity: this.refundableQuantity };
    return {
      purchaseStateContext: { purchaseState: this.passState },
      purchaseCompletionTime: new Date(purchase.purchasedAt).toISOString(),
      productLineItem: [{ productId: PRODUCT_IDS[purchase.type], productOfferDetails }],
    };
  }

  private getSubscription(
    purchase: PlayPurchase,
  ): androidpublisher_v3.Schema$SubscriptionPurchaseV2 {
    const lineItem = {
      productId: PRODUCT_IDS[purchase.type],
      expiryTime: new Date(purchase.purchasedAt + this.subscriptionDurationMs).toISOString(),
      autoRenewingPlan: { autoRenewEnabled: this.subscriptionState !== 'CANCELED' },
    };
    return {
      subscriptionState: `SUBSCRIPTION_STATE_${this.subscriptionState}`,
      lineItems: [lineItem],
    };
  }
}
