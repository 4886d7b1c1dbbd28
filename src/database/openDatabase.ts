import { Database, Model } from '@nozbe/watermelondb';
import type { DatabaseDriver, DatabaseOptions } from '../ports/DatabaseDriver';
import type { FileSystem } from '../ports/FileSystem';
import { AppDatabase } from './AppDatabase';
import { migrations, schema } from './schema';
import { writeFileAtomically } from './writeFileAtomically';

export const DATABASE_PATH = 'app.db';
const VERSION_PATH = 'app.db.version';

/** The stored database has a version that this build cannot open. Its file is untouched. */
export class IncompatibleDatabaseError extends Error {}

/**
 * WatermelonDB erases a database that is newer than its schema or lacks a migration. The version
 * is therefore kept in a separate file and checked before WatermelonDB sees the database.
 */
export async function openDatabase(
  fileSystem: FileSystem,
  driver: DatabaseDriver,
  definition: Omit<DatabaseOptions, 'absolutePath'> = { schema, migrations },
): Promise<AppDatabase> {
  const { version, tables } = definition.schema;
  const { minVersion } = definition.migrations;
  const storedVersion = await readStoredVersion(fileSystem);
  if (storedVersion !== null && !(storedVersion >= minVersion && storedVersion <= version)) {
    throw new IncompatibleDatabaseError(
      `storedVersion=${storedVersion} is outside the supported range ${minVersion} to ${version}`,
    );
  }
  // Written first, so that a kill after the migration cannot leave the old version number behind.
  if (storedVersion !== version) await writeFileAtomically(fileSystem, VERSION_PATH, `${version}`);

  const absolutePath = fileSystem.getAbsolutePath(DATABASE_PATH);
  const adapter = await driver.openAdapter({ ...definition, absolutePath });
  const modelClasses = Object.keys(tables).map(createModelClass);
  const database = new Database({ adapter, modelClasses });
  await driver.configureConnection(database);
  return new AppDatabase(database, driver);
}

async function readStoredVersion(fileSystem: FileSystem): Promise<number | null> {
  if ((await fileSystem.getFileSize(VERSION_PATH)) === null) return null;
  return Number(await fileSystem.readText(VERSION_PATH));
}

function createModelClass(tableName: string): typeof Model {
  return class extends Model {
    static override table = tableName;
  };
}
