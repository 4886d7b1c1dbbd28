import {
  APIException,
  Environment,
  type JWSTransactionDecodedPayload,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { HOUR_MS } from '../../../src/domain/entitlement/products';
import { getErrorName, UpstreamError } from '../UpstreamError';
import { fetchAccount } from './appStoreAccount';
import { AppStoreApiClient, type AppStoreConfig, TransactionVerifier } from './appStoreClients';
import type { ReceiptValidator } from './ReceiptValidator';

/** A transaction younger than this that the API does not list yet is treated as delayed. */
const MAX_PROPAGATION_DELAY_MS = HOUR_MS;

export function createAppStoreValidator(
  config: AppStoreConfig,
  timeoutMs: number,
): ReceiptValidator {
  // App Review and TestFlight send sandbox transactions to the production backend.
  const verifiers = [
    new TransactionVerifier(config, Environment.PRODUCTION),
    new TransactionVerifier(config, Environment.SANDBOX),
  ];
  const productionClient = new AppStoreApiClient(config, Environment.PRODUCTION, timeoutMs);
  const sandboxClient = new AppStoreApiClient(config, Environment.SANDBOX, timeoutMs);

  return async ({ proof }, timeMs) => {
    const transaction = await verifyTransaction(verifiers, proof);
    if (!transaction?.transactionId) return null;
    const { transactionId, environment, purchaseDate = 0 } = transaction;

    // proof only identifies the customer: it still verifies after a refund.
    const client = environment === Environment.SANDBOX ? sandboxClient : productionClient;
    const account = await fetchAccount(client, transactionId, timeMs).catch((error: unknown) => {
      const reason = error instanceof APIException ? error.httpStatusCode : getErrorName(error);
      throw new UpstreamError('appStore', reason);
    });

    const isListed = account.latestPurchaseDate >= purchaseDate;
    if (!isListed && timeMs - purchaseDate < MAX_PROPAGATION_DELAY_MS) {
      throw new UpstreamError('appStore', 'transaction-not-listed');
    }
    return account.periods;
  };
}

/** Resolves to null unless Apple signed jws for this app, in the environment of a verifier. */
async function verifyTransaction(
  verifiers: TransactionVerifier[],
  jws: string,
): Promise<JWSTransactionDecodedPayload | null> {
  for (const verifier of verifiers) {
    try {
      return await verifier.verifyAndDecodeTransaction(jws);
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) return null;
    }
  }
  return null;
}
