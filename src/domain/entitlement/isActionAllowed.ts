import type { EntitlementStatus } from './entitlement';

/** Reading, Settings, export-all and delete-all are never gated. */
export type GatedAction = 'ai' | 'edit' | 'export';

const ALLOWED_ACTIONS: Record<EntitlementStatus, readonly GatedAction[]> = {
  active: ['ai', 'edit', 'export'],
  unconfirmed: [],
  expired: [],
  none: [],
};

export function isActionAllowed(action: GatedAction, status: EntitlementStatus): boolean {
  return ALLOWED_ACTIONS[status].includes(action);
}
