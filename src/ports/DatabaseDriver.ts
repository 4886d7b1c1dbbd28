import type { Database, DatabaseAdapter } from '@nozbe/watermelondb';
import type { AppSchema } from '@nozbe/watermelondb/Schema';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export interface DatabaseOptions {
  absolutePath: string;
  schema: AppSchema;
  migrations: SchemaMigrations;
}

export interface DatabaseDriver {
  /** Rejects if the database cannot be opened or migrated. */
  openAdapter(options: DatabaseOptions): Promise<DatabaseAdapter>;
  /** Runs once after opening, before any other statement. */
  configureConnection(database: Database): Promise<void>;
  /** Removes the bytes of deleted rows from the database's files. */
  purgeDeletedRows(database: Database): Promise<void>;
}
