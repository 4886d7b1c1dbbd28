import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { DatabaseDriver } from '../../src/ports/DatabaseDriver';

/** Keeps the preview's data in IndexedDB, which has no equivalent of SQLite's pragmas. */
export const lokiDriver: DatabaseDriver = {
  openAdapter: async ({ absolutePath, schema, migrations }) =>
    new LokiJSAdapter({
      dbName: absolutePath,
      schema,
      migrations,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
    }),
  configureConnection: () => Promise.resolve(),
  purgeDeletedRows: () => Promise.resolve(),
};
