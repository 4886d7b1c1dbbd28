import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createNodeFileSystem } from '../../dev/node/createNodeFileSystem';
import { openDatabase } from '../../src/database/openDatabase';
import { sqliteDriver } from '../../src/database/sqliteDriver';
import { createArchiveStorage, importBytes } from '../support/archives';
import { createTestDirectory } from '../support/createTestDirectory';
import { readUserData, storeSampleData } from '../support/userData';

const FORMATS_DIRECTORY = 'test/data/formats';

describe.each(readdirSync(FORMATS_DIRECTORY))('data stored in %s', versionName => {
  const fixtureDirectory = join(FORMATS_DIRECTORY, versionName);
  const expectedData = JSON.parse(readFileSync(join(fixtureDirectory, 'userData.json'), 'utf8'));

  async function openFixtureCopy() {
    const dataDirectory = createTestDirectory();
    cpSync(fixtureDirectory, dataDirectory, { recursive: true });
    const fileSystem = createNodeFileSystem(dataDirectory);
    return { fileSystem, database: await openDatabase(fileSystem, sqliteDriver) };
  }

  test('opens with all its rows and files', async () => {
    expect(await readUserData(await openFixtureCopy())).toMatchObject(expectedData);
  });

  test('accepts rows of the current schema, which fails if a migration is missing', async () => {
    await expect(storeSampleData(await openFixtureCopy(), 'new')).resolves.toBeUndefined();
  });

  test('is restored from its export archive', async () => {
    const storage = await createArchiveStorage();
    await importBytes(storage, readFileSync(join(fixtureDirectory, 'export.zip')));
    expect(await readUserData(storage)).toMatchObject(expectedData);
  });
});
