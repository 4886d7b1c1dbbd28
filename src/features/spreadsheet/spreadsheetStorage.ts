import {
  createDocument,
  documentsTable,
  type DocumentStorage,
  type DocumentSummary,
  getDocumentDirectory,
  updateDocument,
} from '../../database/documents';
import { writeFileAtomically } from '../../database/writeFileAtomically';
import { removeExtension } from '../../domain/fileTypes';
import { type CalculatedWorkbook, calculateWorkbook } from '../../domain/formulas/createCalculator';
import { getSearchText } from '../../domain/spreadsheet/formatResult';
import { type ImportFailure, MAX_FILE_BYTE_COUNT } from '../../domain/spreadsheet/limits';
import type { Workbook } from '../../domain/spreadsheet/Workbook';
import { type CsvContent, readCsv } from '../../formats/csv/readCsv';
import { readXlsx } from '../../formats/xlsx/readXlsx';
import { hasOfficeSignature } from '../../formats/officeXml/unzipParts';
import { writeXlsx } from '../../formats/xlsx/writeXlsx';
import type { PackageParts } from '../../formats/officeXml/OfficePackage';
import type { Cryptography } from '../../ports/Cryptography';
import type { PickedFile } from '../../ports/SystemActions';

interface SpreadsheetStorage extends DocumentStorage {
  cryptography: Cryptography;
}

export interface ImportedSpreadsheet extends Pick<CsvContent, 'ambiguousField'> {
  documentId: string;
}

/** Adds a spreadsheet to Files and returns its id. The row is written last, so it never lacks its file. */
export async function createSpreadsheet(
  storage: SpreadsheetStorage,
  title: string,
  workbook: Workbook,
  bytes = writeXlsx(calculateWorkbook(workbook, storage.clock.getTimeMs()), {
    isCompressed: false,
  }),
): Promise<string> {
  const id = storage.cryptography.createUuid();
  const directory = getDocumentDirectory(id);
  const filePath = `${directory}/workbook.xlsx`;
  try {
    await writeFileAtomically(storage.fileSystem, filePath, bytes);
    await createDocument(storage, {
      id,
      kind: 'xlsx',
      title,
      filePath,
      body: getSearchText(workbook),
    });
    return id;
  } catch (error) {
    await storage.fileSystem.removePath(directory);
    throw error;
  }
}

export async function saveSpreadsheet(
  storage: DocumentStorage,
  { id, filePath }: Pick<DocumentSummary, 'id' | 'filePath'>,
  calculated: CalculatedWorkbook,
  sourceParts: PackageParts,
): Promise<void> {
  // The editor also saves when it closes after its document was deleted.
  if ((await storage.database.findRow(documentsTable, id)) === null) return;
  await writeFileAtomically(
    storage.fileSystem,
    filePath,
    writeXlsx(calculated, { sourceParts, isCompressed: false }),
  );
  await updateDocument(storage, id, { body: getSearchText(calculated.workbook) });
}

/** Stores a copy of an XLSX or CSV file. csvSheetName names the sheet of a CSV file. */
export async function importSpreadsheet(
  storage: SpreadsheetStorage,
  file: PickedFile,
  csvSheetName: string,
  csvEncoding?: string,
): Promise<ImportedSpreadsheet | ImportFailure> {
  if (file.byteCount > MAX_FILE_BYTE_COUNT) return { error: 'too-large' };
  const bytes = await storage.fileSystem.readBytes(file.path);
  const title = removeExtension(file.name);
  if (hasOfficeSignature(bytes) || /\.xlsx$/i.test(file.name)) {
    const content = await readXlsx(bytes);
    return 'error' in content
      ? content
      : { documentId: await createSpreadsheet(storage, title, content.workbook, bytes) };
  }
  const content = readCsv(bytes, csvSheetName, csvEncoding);
  if ('error' in content) return content;
  return {
    documentId: await createSpreadsheet(storage, title, content.workbook),
    ambiguousField: content.ambiguousField,
  };
}
