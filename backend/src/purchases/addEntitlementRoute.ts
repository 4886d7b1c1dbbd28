import type { FastifyInstance } from 'fastify';
import { resolveEntitlement } from '../../../src/domain/entitlement/entitlement';
import {
  ENTITLEMENT_PATH,
  type ValidationRequest,
  validationRequestSchema,
  type ValidationResponse,
} from '../../../src/domain/entitlement/validationContract';
import type { Config } from '../config';
import { createAppStoreValidator } from './createAppStoreValidator';
import { createGooglePlayValidator } from './createGooglePlayValidator';

export function addEntitlementRoute(
  server: FastifyInstance,
  config: Config,
  getTimeMs: () => number,
): void {
  const validators = {
    appStore: createAppStoreValidator(config.appStore, config.upstreamTimeoutMs),
    googlePlay: createGooglePlayValidator(config.googlePlay, config.upstreamTimeoutMs),
  };

  server.post<{ Body: ValidationRequest }>(
    ENTITLEMENT_PATH,
    { schema: { body: validationRequestSchema } },
    async ({ body: { store, receipts } }): Promise<ValidationResponse> => {
      const timeMs = getTimeMs();
      const validateReceipt = validators[store];
      const results = await Promise.all(receipts.map(receipt => validateReceipt(receipt, timeMs)));
      const periods = results.flatMap(result => result ?? []);
      const rejectedReceipts = receipts.filter((_receipt, index) => results[index] === null);
      return {
        entitlement: resolveEntitlement(periods, timeMs),
        serverTimeMs: timeMs,
        rejectedProofs: rejectedReceipts.map(({ proof }) => proof),
      };
    },
  );
}
