import type { AccessPeriod } from '../../../src/domain/entitlement/entitlement';
import type { Receipt } from '../../../src/domain/entitlement/validationContract';

/**
 * Resolves to the access periods that the store reports for receipt, or to null if its proof is
 * invalid or unpaid. Rejects with an UpstreamError if the store gives no usable response.
 */
export type ReceiptValidator = (receipt: Receipt, timeMs: number) => Promise<AccessPeriod[] | null>;
