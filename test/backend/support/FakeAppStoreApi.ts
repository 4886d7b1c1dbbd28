import {
  AutoRenewStatus,
  Environment,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  Status,
} from '@apple/app-store-server-library';
import {
  DAY_MS,
  isPass,
  PRODUCT_IDS,
  type ProductType,
} from '../../../src/domain/entitlement/products';
import type { Receipt } from '../../../src/domain/entitlement/validationContract';
import type { Clock } from '../../../src/ports/Clock';
import { FakeUpstream, type UpstreamRequest, type UpstreamResponse } from './FakeUpstream';
import { APP_IDENTIFIER, trustedChain } from './testEnvironment';

/** One environment of the App Store Server API, with one customer. */
export class FakeAppStoreApi extends FakeUpstream {
  readonly transactions: JWSTransactionDecodedPayload[] = [];
  subscriptionStatus = Status.ACTIVE;
  renewalInfo: JWSRenewalInfoDecodedPayload = { autoRenewStatus: AutoRenewStatus.ON };

  constructor(
    private readonly clock: Clock,
    private readonly environment = Environment.PRODUCTION,
  ) {
    super();
  }

  /** Records a purchase or a renewal. A subscription of either type lasts 30 days. */
  addPurchase(type: ProductType): Receipt {
    const timeMs = this.clock.getTimeMs();
    const transaction = {
      transactionId: String(7_000_000_001 + this.transactions.length),
      bundleId: APP_IDENTIFIER,
      environment: this.environment,
      productId: PRODUCT_IDS[type],
      purchaseDate: timeMs,
      signedDate: timeMs,
      expiresDate: isPass(type) ? undefined : timeMs + 30 * DAY_MS,
    };
    this.transactions.push(transaction);
    return { productId: transaction.productId, proof: trustedChain.signPayload(transaction) };
  }

  refundPurchases(): void {
    this.subscriptionStatus = Status.REVOKED;
    for (const transaction of this.transactions) {
      transaction.revocationDate = this.clock.getTimeMs();
    }
  }

  protected handleRequest({ url, headers }: UpstreamRequest): UpstreamResponse {
    if (!headers.authorization?.startsWith('Bearer ')) return { status: 401 };
    const [, endpoint, id] =
      /^\/inApps\/(v2\/history|v1\/subscriptions)\/(\d+)$/.exec(url.pathname) ?? [];
    if (!this.transactions.some(({ transactionId }) => transactionId === id)) {
      return { status: 404, body: { errorCode: 4040010 } };
    }
    const body = endpoint === 'v2/history' ? this.getHistoryPage(url) : this.getStatuses();
    return { status: 200, body };
  }

  /** A page holds one transaction instead of Apple's 20, so that two passes exercise pagination. */
  private getHistoryPage({ searchParams }: URL) {
    const isPassesOnly = searchParams.get('productType') === 'NON_RENEWABLE';
    const history = this.transactions.filter(({ expiresDate }) => !(isPassesOnly && expiresDate));
    const index = Number(searchParams.get('revision'));
    return {
      revision: String(index + 1),
      hasMore: index + 1 < history.length,
      signedTransactions: history.slice(index, index + 1).map(trustedChain.signPayload),
    };
  }

  private getStatuses() {
    const transaction = this.transactions.filter(({ expiresDate }) => expiresDate).at(-1);
    if (!transaction) return { data: [] };
    const subscription = {
      status: this.subscriptionStatus,
      signedTransactionInfo: trustedChain.signPayload(transaction),
      signedRenewalInfo: trustedChain.signPayload(this.renewalInfo),
    };
    return { data: [{ lastTransactions: [subscription] }] };
  }
}
