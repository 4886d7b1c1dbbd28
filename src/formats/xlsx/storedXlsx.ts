import { calculateWorkbook } from '../../domain/formulas/createCalculator';
import type { Clock } from '../../ports/Clock';
import type { FileSystem } from '../../ports/FileSystem';
import { readXlsx, type XlsxContent } from './readXlsx';
import { writeXlsx } from './writeXlsx';

/** The import limits must never lock users out of a workbook that the app itself has saved. */
const NO_LIMITS = { cellCount: Infinity, uncompressedByteCount: Infinity };

export async function readStoredXlsx(
  fileSystem: FileSystem,
  filePath: string,
): Promise<XlsxContent> {
  const content = await readXlsx(await fileSystem.readBytes(filePath), { limits: NO_LIMITS });
  if ('error' in content)
    throw new Error(`Cannot read filePath=${filePath}: error=${content.error}`);
  return content;
}

/** Returns a stored spreadsheet as a compressed XLSX whose formulas are calculated now. */
export async function exportStoredXlsx(
  { fileSystem, clock }: { fileSystem: FileSystem; clock: Clock },
  { filePath }: { filePath: string },
): Promise<Uint8Array> {
  const { workbook, sourceParts } = await readStoredXlsx(fileSystem, filePath);
  return writeXlsx(calculateWorkbook(workbook, clock.getTimeMs()), { sourceParts });
}
