import { Q } from '@nozbe/watermelondb';
import { z } from 'zod';
import type { AppDatabase } from './AppDatabase';
import { deleteRows, saveRows } from './changes';
import { defineTable } from './defineTable';

/** The row that holds the expression on the display. All other rows are the history. */
const DRAFT_ID = 'draft';
const IS_HISTORY = Q.where('id', Q.notEq(DRAFT_ID));

const calculationSchema = z.object({
  id: z.string(),
  expression: z.string(),
  result: z.string(),
  createdAt: z.number(),
});

export type Calculation = z.infer<typeof calculationSchema>;

export const calculationsTable = defineTable({
  name: 'calculations',
  scope: 'user',
  rowSchema: calculationSchema,
});

export function saveCalculation(database: AppDatabase, calculation: Calculation): Promise<void> {
  return database.applyChanges(saveRows(calculationsTable, [calculation]));
}

/** Returns the history, the newest calculation first. */
export function getCalculations(database: AppDatabase): Promise<Calculation[]> {
  return database.findRows(calculationsTable, IS_HISTORY, Q.sortBy('created_at', Q.desc));
}

export async function deleteCalculations(database: AppDatabase): Promise<void> {
  await database.applyChanges(deleteRows(calculationsTable, IS_HISTORY));
  await database.purgeDeletedRows();
}

export function saveDraftExpression(database: AppDatabase, expression: string): Promise<void> {
  return saveCalculation(database, { id: DRAFT_ID, expression, result: '', createdAt: 0 });
}

export async function getDraftExpression(database: AppDatabase): Promise<string> {
  return (await database.findRow(calculationsTable, DRAFT_ID))?.expression ?? '';
}
