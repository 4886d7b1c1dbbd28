import { useCallback } from 'react';
import type { AppDatabase } from '../database/AppDatabase';
import type { Table } from '../database/defineTable';
import { useServices } from '../services/useServices';
import { useAsyncValue } from './useAsyncValue';

/**
 * Returns the result of runQuery, again after each change to table; undefined while it first
 * loads. runQuery must be memoized.
 */
export function useLiveQuery<Result>(
  table: Table,
  runQuery: (database: AppDatabase) => Promise<Result>,
): Result | undefined {
  const { database } = useServices();
  return useAsyncValue(
    useCallback(() => runQuery(database), [runQuery, database]),
    useCallback(
      (listener: () => void) => database.observeTables([table], listener),
      [database, table],
    ),
  );
}
