import { recordReferenceChange } from './setCells';
import {
  createSheet,
  createUniqueName,
  getSheet,
  isSameName,
  updateSheet,
  type Workbook,
} from './Workbook';

/** Excel's rules: at most 31 characters, none of \ / ? * [ ] : and no apostrophe at either end. */
const SHEET_NAME_PATTERN = /^(?!')[^\\/?*[\]:\n\t]{1,31}$/;

export function isValidSheetName(workbook: Workbook, sheetIndex: number, name: string): boolean {
  const isTaken = workbook.sheets.some(
    (sheet, index) => index !== sheetIndex && isSameName(sheet.name, name),
  );
  return SHEET_NAME_PATTERN.test(name) && !name.endsWith("'") && !isTaken;
}

export function addSheet(workbook: Workbook, baseName: string): Workbook {
  const name = createUniqueName(
    baseName,
    workbook.sheets.map(sheet => sheet.name),
  );
  return { ...workbook, sheets: [...workbook.sheets, createSheet(name)] };
}

export function renameSheet(workbook: Workbook, sheetIndex: number, newName: string): Workbook {
  const sheetName = getSheet(workbook, sheetIndex).name;
  return updateSheet(
    recordReferenceChange(workbook, { type: 'sheet', sheetName, newName }),
    sheetIndex,
    { name: newName },
  );
}

/** References to the sheet become #REF!. Another visible sheet must remain. */
export function deleteSheet(workbook: Workbook, sheetIndex: number): Workbook {
  const sheetName = getSheet(workbook, sheetIndex).name;
  const result = recordReferenceChange(workbook, { type: 'sheet', sheetName, newName: null });
  return {
    ...result,
    sheets: result.sheets.filter((_, index) => index !== sheetIndex),
    names: result.names
      .filter(name => name.sheetIndex !== sheetIndex)
      .map(name =>
        name.sheetIndex !== undefined && name.sheetIndex > sheetIndex
          ? { ...name, sheetIndex: name.sheetIndex - 1 }
          : name,
      ),
  };
}

export function listVisibleSheetIndexes(workbook: Workbook): number[] {
  return workbook.sheets.flatMap((sheet, index) => (sheet.isHidden ? [] : index));
}
