import { createTestStorage } from '../../../test/support/createTestStorage';
import { enterCells, getResultAt, TIME_MS } from '../../../test/support/workbooks';
import {
  deleteDocument,
  DOCUMENTS_DIRECTORY,
  getDocument,
  queryDocuments,
} from '../../database/documents';
import { calculateWorkbook } from '../../domain/formulas/createCalculator';
import { MAX_FILE_BYTE_COUNT } from '../../domain/spreadsheet/limits';
import { readStoredXlsx } from '../../formats/xlsx/storedXlsx';
import type { FileSystem } from '../../ports/FileSystem';
import { createSpreadsheet, importSpreadsheet, saveSpreadsheet } from './spreadsheetStorage';

/** Returns a file system whose writes stop after a few bytes and then end with interruptWrite. */
function createInterruptedFileSystem(
  fileSystem: FileSystem,
  interruptWrite: () => Promise<never>,
): FileSystem {
  return {
    ...fileSystem,
    writeFile: (path, content) =>
      fileSystem.writeFile(path, content.slice(0, 10)).then(interruptWrite),
  };
}

const rejectWithFullDisk = () => Promise.reject(new Error('ENOSPC'));

async function createStoredSpreadsheet() {
  const storage = await createTestStorage();
  const document = await getDocument(
    storage.database,
    await createSpreadsheet(storage, 'Budget', enterCells({ A1: 'old' })),
  );
  if (!document) throw new Error('createSpreadsheet stored no document');
  const readContent = () => readStoredXlsx(storage.fileSystem, document.filePath);
  const { workbook, sourceParts } = await readContent();
  const edited = calculateWorkbook(enterCells({ A1: 'Nebenkosten' }, workbook), TIME_MS);
  return {
    storage,
    document,
    saveEdit: (fileSystem = storage.fileSystem) =>
      saveSpreadsheet({ ...storage, fileSystem }, document, edited, sourceParts),
    readFirstCell: async () => getResultAt((await readContent()).workbook, 'A1'),
  };
}

test('Files search finds the text of a saved cell', async () => {
  const { storage, saveEdit } = await createStoredSpreadsheet();
  await saveEdit();
  expect(await queryDocuments(storage.database, { searchText: 'kosten', limit: 5 })).toHaveLength(
    1,
  );
});

test('a full disk leaves the previous version readable', async () => {
  const { storage, saveEdit, readFirstCell } = await createStoredSpreadsheet();
  await expect(
    saveEdit(createInterruptedFileSystem(storage.fileSystem, rejectWithFullDisk)),
  ).rejects.toThrow('ENOSPC');
  expect(await readFirstCell()).toBe('old');
});

test('a kill during a save leaves the previous version readable', async () => {
  const { storage, saveEdit, readFirstCell } = await createStoredSpreadsheet();
  await new Promise<void>(reportKill => {
    void saveEdit(
      createInterruptedFileSystem(storage.fileSystem, () => new Promise(() => reportKill())),
    );
  });
  expect(await readFirstCell()).toBe('old');
});

test('a full disk during creation adds nothing to Files', async () => {
  const storage = await createTestStorage();
  const fileSystem = createInterruptedFileSystem(storage.fileSystem, rejectWithFullDisk);
  await expect(
    createSpreadsheet({ ...storage, fileSystem }, 'Budget', enterCells({})),
  ).rejects.toThrow('ENOSPC');
  expect(await queryDocuments(storage.database, { limit: 5 })).toEqual([]);
});

test('a save after the deletion does not bring the file back', async () => {
  const { storage, document, saveEdit } = await createStoredSpreadsheet();
  await deleteDocument(storage, document.id);
  await saveEdit();
  expect(await storage.fileSystem.listFiles(DOCUMENTS_DIRECTORY)).toEqual([]);
});

test('refuses an oversized file without reading it', async () => {
  const file = { path: 'missing', name: 'large.xlsx', byteCount: MAX_FILE_BYTE_COUNT + 1 };
  expect(await importSpreadsheet(await createTestStorage(), file, 'Sheet1')).toEqual({
    error: 'too-large',
  });
});
