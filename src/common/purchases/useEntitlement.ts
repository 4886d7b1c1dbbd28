import { useStore } from 'zustand';
import type { Entitlement, EntitlementStatus } from '../../domain/entitlement/entitlement';
import { useServices } from '../../services/useServices';

export function useEntitlement(): { entitlement: Entitlement | null; status: EntitlementStatus } {
  const { entitlements } = useServices();
  const { entitlement } = useStore(entitlements.store);
  return { entitlement, status: entitlements.getStatus() };
}
