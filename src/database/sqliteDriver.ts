import { type Database, Q } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { DatabaseDriver } from '../ports/DatabaseDriver';
import { settingsTable } from './settings';

/** SQLite on a phone, and through better-sqlite3 in Node. */
export const sqliteDriver: DatabaseDriver = {
  async openAdapter({ absolutePath, schema, migrations }) {
    // The JSI mode needs manual linking on Android and lacks 16 KB page alignment in 0.28.0.
    // WatermelonDB's Android driver appends ".db" to dbName; iOS and Node use it unchanged.
    const adapter = new SQLiteAdapter({ dbName: absolutePath, schema, migrations, jsi: false });
    await adapter.initializingPromise;
    return adapter;
  },

  // Zeroes the bytes of every replaced or deleted row. SQLite applies this to the connection that
  // prepares it, and Android's pool prepares every statement except SELECT on the writing one.
  configureConnection: database => runPragma(database, 'secure_delete = on'),

  // Has no effect on iOS, where WatermelonDB uses a rollback journal that each commit deletes.
  purgeDeletedRows: database => runPragma(database, 'wal_checkpoint(truncate)'),
};

/** These pragmas return a row, which Android allows only in a query. The table is irrelevant. */
async function runPragma(database: Database, pragma: string): Promise<void> {
  await database
    .get(settingsTable.name)
    .query(Q.unsafeSqlQuery(`pragma ${pragma}`))
    .unsafeFetchRaw();
}
