import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { LANGUAGES, type Language } from '../domain/language';
import type { AppDatabase } from './AppDatabase';
import { saveRows } from './changes';
import { defineTable } from './defineTable';

/** One row per setting, with the setting's name as its id. */
export const settingsTable = defineTable({
  name: 'settings',
  scope: 'device',
  rowSchema: z.object({ id: z.string(), value: z.unknown() }),
});

/** Times are epoch milliseconds. */
const settingsSchema = z.object({
  setupStep: z.enum(['onboarding', 'paywall', 'download', 'done']).default('onboarding'),
  uiLanguage: z.enum(LANGUAGES),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  researchEnabled: z.boolean().default(false),
  researchConsentAt: z.number().nullable().default(null),
  speechDisclosureAcceptedAt: z.number().nullable().default(null),
  serverSpeechAllowed: z.boolean().default(false),
  lockEnabled: z.boolean().default(false),
  biometricsEnabled: z.boolean().default(false),
  passwordHash: z.string().default(''),
  passwordSalt: z.string().default(''),
  failedUnlockCount: z.number().default(0),
  /** Clock.getElapsedRealtimeMs at the last failed attempt; not an epoch time. */
  failedUnlockRealtimeMs: z.number().default(0),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Returns the settings of a new installation. */
export function createDefaultSettings(uiLanguage: Language): Settings {
  return settingsSchema.parse({ uiLanguage });
}

export interface SettingsRepository {
  store: StoreApi<Settings>;
  /** Stores fields, then publishes them. A failed write changes nothing. */
  updateSettings(fields: Partial<Settings>): Promise<void>;
}

export async function loadSettings(
  database: AppDatabase,
  defaultLanguage: Language,
): Promise<SettingsRepository> {
  const rows = await database.findRows(settingsTable);
  const storedValues = Object.fromEntries(rows.map(row => [row.id, row.value]));
  const store = createStore(() =>
    settingsSchema.parse({ uiLanguage: defaultLanguage, ...storedValues }),
  );
  return {
    store,
    async updateSettings(fields) {
      const changedRows = Object.entries(fields).map(([id, value]) => ({ id, value }));
      await database.applyChanges(saveRows(settingsTable, changedRows));
      store.setState(fields);
    },
  };
}
