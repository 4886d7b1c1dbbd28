import { useStore } from 'zustand';
import { hasMemoryForModel } from '../../domain/deviceMemory';
import type { GatedAction } from '../../domain/entitlement/isActionAllowed';
import { useNavigation } from '../../navigation/useNavigation';
import type { Services } from '../../services/Services';
import { useServices } from '../../services/useServices';

export type AccessDenial = 'low-memory' | 'no-entitlement' | 'model-missing';

export interface Access {
  /** Why the action is unavailable, or null. AccessNotice explains it. */
  denial: AccessDenial | null;
  /**
   * Checks again at the moment of the action, since a pass can expire while a screen is open. On a
   * denial it opens the paywall or the model download and returns false.
   */
  requestAccess: () => boolean;
}

export function useAccess(action: GatedAction): Access {
  const services = useServices();
  const navigation = useNavigation();
  // These subscriptions render again when the result of getAccessDenial can change.
  useStore(services.entitlements.store);
  useStore(services.modelDownload.store, state => state.modelState);
  return {
    denial: getAccessDenial(services, action),
    requestAccess() {
      const denial = getAccessDenial(services, action);
      if (denial === 'no-entitlement') navigation.openRoute({ name: 'paywall' });
      if (denial === 'model-missing') navigation.openRoute({ name: 'modelDownload' });
      return denial === null;
    },
  };
}

function getAccessDenial(services: Services, action: GatedAction): AccessDenial | null {
  const { device, entitlements, modelDownload } = services;
  const needsModel = action === 'ai';
  if (needsModel && !hasMemoryForModel(device.getTotalMemoryBytes())) return 'low-memory';
  if (!entitlements.isAllowed(action)) return 'no-entitlement';
  if (needsModel && modelDownload.store.getState().modelState !== 'ready') return 'model-missing';
  return null;
}
