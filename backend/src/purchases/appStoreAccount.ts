import {
  type AppStoreServerAPIClient,
  AutoRenewStatus,
  GetTransactionHistoryVersion,
  type HistoryResponse,
  ProductType,
  Status,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import { type AccessPeriod, createPassPeriod } from '../../../src/domain/entitlement/entitlement';
import { findProductType, isPass } from '../../../src/domain/entitlement/products';

/** Decodes without verifying. Use it only for responses that TLS authenticates as Apple's. */
const jwsPayloadSchema = z.string().transform((jws): unknown => {
  const [, payload = ''] = jws.split('.');
  return JSON.parse(Buffer.from(payload, 'base64url').toString());
});

const transactionSchema = jwsPayloadSchema.pipe(
  z.object({
    productId: z.string(),
    purchaseDate: z.number(),
    expiresDate: z.number().optional(),
    revocationDate: z.number().optional(),
  }),
);

const subscriptionSchema = z.object({
  status: z.enum(Status),
  signedTransactionInfo: transactionSchema,
  signedRenewalInfo: jwsPayloadSchema.pipe(
    z.object({
      autoRenewStatus: z.enum(AutoRenewStatus),
      gracePeriodExpiresDate: z.number().optional(),
    }),
  ),
});

const transactionsSchema = z.array(transactionSchema);
const groupsSchema = z.array(z.object({ lastTransactions: z.array(subscriptionSchema) }));

type Transaction = z.infer<typeof transactionSchema>;
type Subscription = z.infer<typeof subscriptionSchema>;

export interface AppStoreAccount {
  periods: AccessPeriod[];
  /** Includes refunded purchases. 0 if there are none. */
  latestPurchaseDate: number;
}

/** Fetches the passes and subscriptions of the customer to whom transactionId belongs. */
export async function fetchAccount(
  client: AppStoreServerAPIClient,
  transactionId: string,
  timeMs: number,
): Promise<AppStoreAccount> {
  const [passes, statuses] = await Promise.all([
    fetchPassTransactions(client, transactionId),
    client.getAllSubscriptionStatuses(transactionId),
  ]);
  const subscriptions = groupsSchema.parse(statuses.data).flatMap(group => group.lastTransactions);
  const transactions = [...passes, ...subscriptions.map(item => item.signedTransactionInfo)];
  return {
    periods: [
      ...passes.flatMap(pass => getPassPeriod(pass) ?? []),
      ...subscriptions.flatMap(subscription => getSubscriptionPeriod(subscription, timeMs) ?? []),
    ],
    latestPurchaseDate: Math.max(0, ...transactions.map(({ purchaseDate }) => purchaseDate)),
  };
}

async function fetchPassTransactions(
  client: AppStoreServerAPIClient,
  transactionId: string,
): Promise<Transaction[]> {
  const transactions: Transaction[] = [];
  let page: HistoryResponse | undefined;
  do {
    page = await client.getTransactionHistory(
      transactionId,
      page?.revision ?? null,
      { productTypes: [ProductType.NON_RENEWABLE] },
      GetTransactionHistoryVersion.V2,
    );
    transactions.push(...transactionsSchema.parse(page.signedTransactions));
  } while (page.hasMore);
  return transactions;
}

function getPassPeriod(transaction: Transaction): AccessPeriod | null {
  const type = findProductType(transaction.productId);
  if (!type || !isPass(type) || transaction.revocationDate !== undefined) return null;
  return createPassPeriod(type, transaction.purchaseDate);
}

function getSubscriptionPeriod(subscription: Subscription, timeMs: number): AccessPeriod | null {
  const { productId, expiresDate } = subscription.signedTransactionInfo;
  const { autoRenewStatus, gracePeriodExpiresDate } = subscription.signedRenewalInfo;
  const type = findProductType(productId);
  if (!type || expiresDate === undefined) return null;
  switch (subscription.status) {
    case Status.ACTIVE: {
      const renewal = autoRenewStatus === AutoRenewStatus.ON ? 'automatic' : 'none';
      return { type, expiresAt: expiresDate, renewal };
    }
    case Status.BILLING_GRACE_PERIOD:
      return { type, expiresAt: gracePeriodExpiresDate ?? expiresDate, renewal: 'payment-failed' };
    case Status.BILLING_RETRY:
      return { type, expiresAt: Math.min(expiresDate, timeMs), renewal: 'payment-failed' };
    case Status.EXPIRED:
      return { type, expiresAt: Math.min(expiresDate, timeMs), renewal: 'none' };
    case Status.REVOKED:
      return null;
  }
}
