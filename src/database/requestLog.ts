import { Q } from '@nozbe/watermelondb';
import { z } from 'zod';
import type { AppDatabase } from './AppDatabase';
import { deleteRows } from './changes';
import { defineTable } from './defineTable';

const loggedRequestSchema = z.object({
  id: z.string(),
  /** Epoch milliseconds. */
  sentAt: z.number(),
  host: z.string(),
  terms: z.array(z.string()),
});

export type LoggedRequest = z.infer<typeof loggedRequestSchema>;

export const requestLogTable = defineTable({
  name: 'request_log',
  scope: 'user',
  rowSchema: loggedRequestSchema,
  indexedFields: ['sentAt'],
});

/** Returns the latest maxRowCount requests, newest first. */
export function findLoggedRequests(
  database: AppDatabase,
  maxRowCount: number,
): Promise<LoggedRequest[]> {
  return database.findRows(requestLogTable, Q.sortBy('sent_at', Q.desc), Q.take(maxRowCount));
}

export async function clearRequestLog(database: AppDatabase): Promise<void> {
  await database.applyChanges(deleteRows(requestLogTable));
  await database.purgeDeletedRows();
}
