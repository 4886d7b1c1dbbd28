import { androidpublisher, type auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { findProductType, isPass } from '../../../src/domain/entitlement/products';
import { getErrorName, UpstreamError } from '../UpstreamError';
import { parsePassPeriods, parseSubscriptionPeriods } from './googlePlayPeriods';
import type { ReceiptValidator } from './ReceiptValidator';

export interface GooglePlayConfig {
  baseUrl: string;
  packageName: string;
  authClient: InstanceType<typeof auth.OAuth2>;
}

/** 400: malformed, or another app's. 410: the subscription ended more than 60 days ago. */
const INVALID_TOKEN_STATUSES = [400, 410];

const httpErrorSchema = z.object({ status: z.number() });

export function createGooglePlayValidator(
  { baseUrl, packageName, authClient }: GooglePlayConfig,
  timeoutMs: number,
): ReceiptValidator {
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: authClient,
    rootUrl: baseUrl,
    fetchImplementation: fetch,
    timeout: timeoutMs,
    // The app retries. The default of four attempts would outlast its timeout.
    retry: false,
  });

  const fetchPeriods: ReceiptValidator = async ({ productId, proof: token }, timeMs) => {
    const type = findProductType(productId);
    if (!type) return null;
    if (isPass(type)) {
      const { data } = await purchases.productsv2.getproductpurchasev2({ packageName, token });
      return parsePassPeriods(data);
    }
    const { data } = await purchases.subscriptionsv2.get({ packageName, token });
    return parseSubscriptionPeriods(data, timeMs);
  };

  return async (receipt, timeMs) => {
    // A separate step, because the OAuth endpoint also reports a revoked key with status 400.
    await authClient.getAccessToken().catch(() => {
      throw new UpstreamError('googlePlay', 'authentication');
    });
    try {
      return await fetchPeriods(receipt, timeMs);
    } catch (error) {
      const status = httpErrorSchema.safeParse(error).data?.status;
      if (status !== undefined && INVALID_TOKEN_STATUSES.includes(status)) return null;
      throw new UpstreamError('googlePlay', status ?? getErrorName(error));
    }
  };
}
