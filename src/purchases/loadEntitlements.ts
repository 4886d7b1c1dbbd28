// SKELETON
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { GatedAction } from '../domain/entitlement/isActionAllowed';
export interface Entitlements {
  store: StoreApi<object>;
  isAllowed(action: GatedAction): boolean;
}
export async function loadEntitlements(_dependencies: object): Promise<Entitlements> {
  return { store: createStore(() => ({})), isAllowed: () => true };
}
