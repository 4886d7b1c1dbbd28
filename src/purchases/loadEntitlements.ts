import type { StoreApi } from 'zustand/vanilla';
import type { AppDatabase } from '../database/AppDatabase';
import type { SettingsRepository } from '../database/settings';
import type { Entitlement, EntitlementStatus } from '../domain/entitlement/entitlement';
import { type GatedAction, isActionAllowed } from '../domain/entitlement/isActionAllowed';
import type { CorePorts } from '../ports/CorePorts';
import type { EntitlementService } from '../ports/EntitlementService';
import { loadEntitlementCache } from './loadEntitlementCache';

/** getStatus and isAllowed read the clock on each call and send no request. */
export interface Entitlements {
  store: StoreApi<{ entitlement: Entitlement | null }>;
  getStatus(): EntitlementStatus;
  isAllowed(action: GatedAction): boolean;
}

interface Dependencies extends Pick<CorePorts, 'appLifecycle' | 'clock' | 'networkMonitor'> {
  database: AppDatabase;
  entitlementService: EntitlementService;
  settings: SettingsRepository;
}

/** Loads the cached entitlement and keeps it current. It waits for no network request. */
export async function loadEntitlements(dependencies: Dependencies): Promise<Entitlements> {
  const { appLifecycle, clock, database, entitlementService, networkMonitor, settings } =
    dependencies;
  const cache = await loadEntitlementCache(database, clock);

  function refreshWhenDue() {
    return cache.isRefreshDue(settings.store.getState().researchEnabled)
      ? entitlementService.getEntitlement()
      : entitlementService.replayUnfinishedPurchases();
  }

  entitlementService.setListener(cache.saveEntitlement);
  appLifecycle.observeState(state => {
    cache.saveCheckpoint().catch(logWriteFailure);
    if (state === 'active') refreshWhenDue().catch(logWriteFailure);
  });
  // observeStatus also reports the current status, which covers the launch.
  networkMonitor.observeStatus(status => {
    if (status !== 'offline') refreshWhenDue().catch(logWriteFailure);
  });
  cache.saveCheckpoint().catch(logWriteFailure);

  return {
    store: cache.store,
    getStatus: cache.getStatus,
    isAllowed: action => isActionAllowed(action, cache.getStatus()),
  };
}

function logWriteFailure(): void {
  console.warn('Writing table=entitlements failed; the next lifecycle change retries it');
}
