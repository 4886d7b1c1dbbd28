import { Q } from '@nozbe/watermelondb';
import { completeSetup } from '../../dev/completeSetup';
import { runExport } from '../../test/support/archives';
import { createTestPorts } from '../../test/support/createTestPorts';
import { findFilesContaining, readUserData, storeSampleData } from '../../test/support/userData';
import { updateDocument } from '../database/documents';
import { settingsTable } from '../database/settings';
import { sqliteDriver } from '../database/sqliteDriver';
import { MODEL_FILE_PATH } from '../inference/modelPath';
import { getActPath } from '../law/ActStorage';
import type { DatabaseDriver } from '../ports/DatabaseDriver';
import { openServices } from '../services/openServices';
import { deleteAllData } from './deleteAllData';

const MARKER = 'confidentialmarker';

function createDriver(journalMode: string): DatabaseDriver {
  return {
    ...sqliteDriver,
    async configureConnection(database) {
      const pragma = Q.unsafeSqlQuery(`pragma journal_mode = ${journalMode}`);
      await database.get(settingsTable.name).query(pragma).unsafeFetchRaw();
      await sqliteDriver.configureConnection(database);
    },
  };
}

/** Android uses the journal mode `wal`. */
async function createFilledServices(journalMode = 'wal') {
  const ports = { ...createTestPorts(), databaseDriver: createDriver(journalMode) };
  const services = { ...(await openServices(ports)), ...ports };
  await completeSetup(services);
  await storeSampleData(services, MARKER);
  // Long enough for overflow pages, which the second update frees.
  await updateDocument(services, MARKER, { body: `${MARKER} `.repeat(5000) });
  await updateDocument(services, MARKER, { body: `${MARKER} `.repeat(1000) });
  await runExport(services);
  return services;
}

test('removes the rows of every table with user data, and all files', async () => {
  const services = await createFilledServices();
  await deleteAllData(services);
  expect(await readUserData(services)).toEqual({});
});

test.each([
  ['wal', 'app.db-wal'],
  ['delete', 'app.db'],
])('with journal_mode=%s, no stored byte holds user text', async (journalMode, markedPath) => {
  const services = await createFilledServices(journalMode);
  expect(await findFilesContaining(services.fileSystem, MARKER)).toContain(markedPath);

  await deleteAllData(services);

  expect(await findFilesContaining(services.fileSystem, MARKER)).toEqual([]);
});

test('keeps the model', async () => {
  const services = await createFilledServices();
  await deleteAllData(services);
  expect(await services.fileSystem.getFileSize(MODEL_FILE_PATH)).not.toBeNull();
});

test('removes downloaded acts', async () => {
  const services = await createFilledServices();
  const actPath = getActPath({ actId: 'StGB', language: 'de' });
  await services.fileSystem.writeFile(actPath, 'articles');
  await deleteAllData(services);
  expect(await services.fileSystem.getFileSize(actPath)).toBeNull();
});

test('removes what a generation stores when it is stopped', async () => {
  const services = await createFilledServices();
  const releaseModel = jest
    .spyOn(services.languageModel, 'releaseModel')
    .mockImplementation(() => storeSampleData(services, 'partial'));

  await deleteAllData(services);

  expect(releaseModel).toHaveBeenCalled();
  expect(await readUserData(services)).toEqual({});
});

test('clears the prompt cache of the model', async () => {
  const services = await createFilledServices();
  const clearCache = jest.spyOn(services.languageModel, 'clearCache');
  await deleteAllData(services);
  expect(clearCache).toHaveBeenCalled();
});

test('a deletion that failed midway can be repeated', async () => {
  const services = await createFilledServices();
  jest.spyOn(services.database, 'applyChanges').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(deleteAllData(services)).rejects.toThrow('SQLITE_FULL');

  await deleteAllData(services);

  expect(await findFilesContaining(services.fileSystem, MARKER)).toEqual([]);
});
