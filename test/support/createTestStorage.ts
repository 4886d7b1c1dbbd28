import { FakeClock } from '../../dev/fakes/FakeClock';
import { createNodeFileSystem } from '../../dev/node/createNodeFileSystem';
import { nodeCryptography } from '../../dev/node/nodeCryptography';
import { openDatabase } from '../../src/database/openDatabase';
import { sqliteDriver } from '../../src/database/sqliteDriver';
import { createTestDirectory } from './createTestDirectory';

/** Returns an empty SQLite database and what repositories need beside it. */
export async function createTestStorage() {
  const fileSystem = createNodeFileSystem(createTestDirectory());
  const database = await openDatabase(fileSystem, sqliteDriver);
  return { database, fileSystem, clock: new FakeClock(), cryptography: nodeCryptography };
}
