import type { Q } from '@nozbe/watermelondb';
import type { Identified, Table } from './defineTable';

/** One step of a transaction for AppDatabase.applyChanges. */
export type Change =
  | { type: 'save'; table: Table; rows: readonly Identified[] }
  | { type: 'update'; table: Table; id: string; fields: object }
  | { type: 'delete'; table: Table; clauses: Q.Clause[] };

/** Inserts rows, or replaces those whose id exists. */
export function saveRows<Row extends Identified>(
  table: Table<Row>,
  rows: readonly NoInfer<Row>[],
): Change {
  return { type: 'save', table, rows };
}

/** Sets fields of one row. A missing row stays missing, so a late autosave restores nothing. */
export function updateRow<Row extends Identified>(
  table: Table<Row>,
  id: string,
  fields: Partial<Omit<NoInfer<Row>, 'id'>>,
): Change {
  return { type: 'update', table, id, fields };
}

/** Deletes the stored rows that match clauses; all rows without clauses. */
export function deleteRows(table: Table, ...clauses: Q.Clause[]): Change {
  return { type: 'delete', table, clauses };
}
