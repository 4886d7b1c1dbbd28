import type { Receipt, StoreName } from '../domain/entitlement/validationContract';
import type { Offer, StoreFailure } from './EntitlementService';

/** A paid purchase. */
export interface StorePurchase extends Receipt {
  /** Epoch milliseconds. */
  purchasedAt: number;
  isFinished: boolean;
  /** Confirms delivery to the store. It never consumes the product. */
  finishTransaction(): Promise<void>;
}

export type StorePurchaseResult =
  { status: 'paid'; purchase: StorePurchase } | { status: 'pending' } | StoreFailure;

/** StoreKit or Play Billing. getOffers and getPurchases reject if the store is unavailable. */
export interface PurchaseStore {
  readonly name: StoreName;
  getOffers(): Promise<Offer[]>;
  getPurchases(): Promise<StorePurchase[]>;
  requestPurchase(productId: string): Promise<StorePurchaseResult>;
  /** Updates the device's copy of the account's purchases. It may ask the user to sign in. */
  syncPurchases(): Promise<{ status: 'synced' } | StoreFailure>;
  /** Calls listener when a transaction arrives, such as a renewal or an approved purchase. */
  addTransactionListener(listener: () => void): void;
}
