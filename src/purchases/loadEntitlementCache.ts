import { createStore } from 'zustand/vanilla';
import type { AppDatabase } from '../database/AppDatabase';
import { saveRows, updateRow } from '../database/changes';
import { ENTITLEMENT_ID, entitlementsTable } from '../database/entitlements';
import { type Entitlement, getEntitlementStatus } from '../domain/entitlement/entitlement';
import { DAY_MS } from '../domain/entitlement/products';
import { advanceCheckpoint, type ClockReading } from '../domain/entitlement/trustedTime';
import type { Clock } from '../ports/Clock';

const REFRESH_INTERVAL_MS = 7 * DAY_MS;

/** Loads the latest validated entitlement, and the trusted time against which it expires. */
export async function loadEntitlementCache(database: AppDatabase, clock: Clock) {
  const row = await database.findRow(entitlementsTable, ENTITLEMENT_ID);
  let entitlement = row?.entitlement ?? null;
  let validatedAt = row?.validatedAt ?? 0;
  let checkpoint = row?.checkpoint ?? { ...readClock(clock), trustedTimeMs: clock.getTimeMs() };

  const getTrustedTimeMs = () => advanceCheckpoint(checkpoint, readClock(clock)).trustedTimeMs;
  const getStatus = () => getEntitlementStatus(entitlement, getTrustedTimeMs());
  const store = createStore(() => ({ entitlement, publishedStatus: getStatus() }));

  return {
    store,
    getStatus,

    isRefreshDue(isResearchEnabled: boolean): boolean {
      if (!entitlement) return false;
      const hasExpiredSinceValidation = entitlement.active && getStatus() !== 'active';
      const isStale = getTrustedTimeMs() - validatedAt >= REFRESH_INTERVAL_MS;
      return hasExpiredSinceValidation || (isResearchEnabled && isStale);
    },

    /** Publishes before it writes, so that a full disk does not withhold paid access. */
    async saveEntitlement(newEntitlement: Entitlement | null, serverTimeMs: number): Promise<void> {
      entitlement = newEntitlement;
      validatedAt = serverTimeMs;
      checkpoint = { ...readClock(clock), trustedTimeMs: serverTimeMs };
      store.setState({ entitlement, publishedStatus: getStatus() });
      await database.applyChanges(
        saveRows(entitlementsTable, [{ id: ENTITLEMENT_ID, entitlement, validatedAt, checkpoint }]),
      );
    },

    /** Persists the trusted time, and notifies subscribers if the entitlement has expired. */
    async saveCheckpoint(): Promise<void> {
      if (!entitlement?.active) return;
      checkpoint = advanceCheckpoint(checkpoint, readClock(clock));
      const status = getStatus();
      if (status !== store.getState().publishedStatus) store.setState({ publishedStatus: status });
      await database.applyChanges(updateRow(entitlementsTable, ENTITLEMENT_ID, { checkpoint }));
    },
  };
}

function readClock(clock: Clock): ClockReading {
  return { wallTimeMs: clock.getTimeMs(), elapsedRealtimeMs: clock.getElapsedRealtimeMs() };
}
