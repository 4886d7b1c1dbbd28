import { Q } from '@nozbe/watermelondb';
import { z } from 'zod';
import {
  EMPTY_SENDER_PROFILE,
  type Party,
  partySchema,
  type SenderProfile,
  senderProfileSchema,
} from '../domain/party';
import { splitFoldedWords } from '../domain/text/foldText';
import type { CorePorts } from '../ports/CorePorts';
import type { AppDatabase } from './AppDatabase';
import { saveRows } from './changes';
import { defineTable } from './defineTable';

const SENDER_PROFILE_ID = 'sender';

export const senderProfileTable = defineTable({
  name: 'sender_profile',
  scope: 'user',
  rowSchema: z.object({ id: z.string(), profile: senderProfileSchema }),
});

export const recipientsTable = defineTable({
  name: 'recipients',
  scope: 'user',
  rowSchema: z.object({
    id: z.string(),
    foldedName: z.string(),
    party: partySchema,
    usedAt: z.number(),
  }),
});

export async function getSenderProfile(database: AppDatabase): Promise<SenderProfile> {
  const row = await database.findRow(senderProfileTable, SENDER_PROFILE_ID);
  return row?.profile ?? EMPTY_SENDER_PROFILE;
}

export function saveSenderProfile(database: AppDatabase, profile: SenderProfile): Promise<void> {
  return database.applyChanges(saveRows(senderProfileTable, [{ id: SENDER_PROFILE_ID, profile }]));
}

/** Returns earlier recipients, the most recently used first. */
export async function getRecipients(database: AppDatabase): Promise<Party[]> {
  const rows = await database.findRows(recipientsTable, Q.sortBy('used_at', Q.desc));
  return rows.map(row => row.party);
}

/** Stores party for later forms, replacing an earlier recipient of the same name. */
export async function saveRecipient(
  {
    database,
    clock,
    cryptography,
  }: Pick<CorePorts, 'clock' | 'cryptography'> & { database: AppDatabase },
  party: Party,
): Promise<void> {
  const foldedName = splitFoldedWords(party.name).join(' ');
  const [storedId] = await database.findIds(recipientsTable, Q.where('folded_name', foldedName));
  const id = storedId ?? cryptography.createUuid();
  await database.applyChanges(
    saveRows(recipientsTable, [{ id, foldedName, party, usedAt: clock.getTimeMs() }]),
  );
}
