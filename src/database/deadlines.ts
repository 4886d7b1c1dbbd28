import { Q } from '@nozbe/watermelondb';
import { z } from 'zod';
import type { CalendarDate } from '../domain/calendarDate';
import type { AppDatabase } from './AppDatabase';
import { deleteRows, saveRows, updateRow } from './changes';
import { defineTable } from './defineTable';

const deadlineSchema = z.object({
  id: z.string(),
  title: z.string(),
  dueDate: z.iso.date(),
  delivery: z.enum(['post', 'arrive']).nullable(),
  /** The deadline outlives this document, which may have been deleted. */
  documentId: z.string().nullable(),
  isDone: z.boolean(),
});

export type SavedDeadline = z.infer<typeof deadlineSchema>;

export const deadlinesTable = defineTable({
  name: 'deadlines',
  scope: 'user',
  rowSchema: deadlineSchema,
  indexedFields: ['dueDate'],
});

/** Returns the open deadlines, then the done ones, each by dueDate. */
export function listDeadlines(database: AppDatabase): Promise<SavedDeadline[]> {
  return database.findRows(deadlinesTable, Q.sortBy('is_done', Q.asc), Q.sortBy('due_date', Q.asc));
}

/** Returns the next open deadline from today on or, without one, the most recently missed. */
export async function findNearestDeadline(
  database: AppDatabase,
  today: CalendarDate,
): Promise<SavedDeadline | null> {
  return (
    (await findOpenDeadline(
      database,
      Q.where('due_date', Q.gte(today)),
      Q.sortBy('due_date', Q.asc),
    )) ?? (await findOpenDeadline(database, Q.sortBy('due_date', Q.desc)))
  );
}

export async function isDeadlineSaved(
  database: AppDatabase,
  { title, dueDate, documentId }: Pick<SavedDeadline, 'title' | 'dueDate' | 'documentId'>,
): Promise<boolean> {
  const deadlines = await database.findRows(deadlinesTable, Q.where('due_date', dueDate));
  return deadlines.some(
    deadline => !deadline.isDone && deadline.title === title && deadline.documentId === documentId,
  );
}

async function findOpenDeadline(
  database: AppDatabase,
  ...clauses: Q.Clause[]
): Promise<SavedDeadline | null> {
  const [deadline] = await database.findRows(
    deadlinesTable,
    Q.where('is_done', false),
    ...clauses,
    Q.take(1),
  );
  return deadline ?? null;
}

/** Inserts deadline, or replaces the one with its id. */
export function saveDeadline(database: AppDatabase, deadline: SavedDeadline): Promise<void> {
  return database.applyChanges(saveRows(deadlinesTable, [deadline]));
}

export function setDeadlineDone(database: AppDatabase, id: string, isDone: boolean): Promise<void> {
  return database.applyChanges(updateRow(deadlinesTable, id, { isDone }));
}

export async function deleteDeadline(database: AppDatabase, id: string): Promise<void> {
  await database.applyChanges(deleteRows(deadlinesTable, Q.where('id', id)));
  await database.purgeDeletedRows();
}
