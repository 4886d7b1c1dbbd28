import type { Entitlement } from '../domain/entitlement/entitlement';
import type { ProductType } from '../domain/entitlement/products';

export interface Offer {
  productId: string;
  type: ProductType;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
}

export type StoreFailure = { status: 'cancelled' } | { status: 'refused'; storeMessage: string };

/** entitlement is null if the store account has no paid purchase. */
export type ValidationResult =
  { status: 'validated'; entitlement: Entitlement | null } | { status: 'unreachable' };

/**
 * `pending`: the store awaits an approval or payment. `unconfirmed`: paid, but not validated yet.
 * `already-owned` and `unreachable`: the payment sheet was not opened.
 */
export type PurchaseResult =
  | { status: 'purchased' | 'pending' | 'unconfirmed' | 'already-owned' | 'unreachable' }
  | StoreFailure;

export type EntitlementListener = (
  entitlement: Entitlement | null,
  serverTimeMs: number,
) => Promise<void>;

export interface EntitlementService {
  /** The store's page for changing or cancelling a subscription. */
  readonly managementUrl: string;
  /** Resolves to an empty list if the store is unreachable. */
  getOffers(): Promise<Offer[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Like getEntitlement, but may first ask the user to sign in to the store. */
  restore(): Promise<ValidationResult | StoreFailure>;
  getEntitlement(): Promise<ValidationResult>;
  /** Validates purchases that were paid but not finished. Without any, it sends no request. */
  replayUnfinishedPurchases(): Promise<void>;
  /** listener receives every validated entitlement. A purchase is finished once it resolves. */
  setListener(listener: EntitlementListener): void;
}
