import { readFileSync } from 'node:fs';
import { calculateWorkbook } from '../../../src/domain/formulas/createCalculator';
import type { CellAddress } from '../../../src/domain/formulas/EvaluationContext';
import {
  type CellResult,
  FormulaError,
  type Scalar,
  Uncalculated,
} from '../../../src/domain/formulas/values';
import { formatPosition } from '../../../src/domain/spreadsheet/cellRange';
import { getCell, getSheet } from '../../../src/domain/spreadsheet/Workbook';
import { readXlsx } from '../../../src/formats/xlsx/readXlsx';
import { formatShare, type Suite } from '../Suite';

const TOLERANCE = 1e-9;

type JsonValue = number | string | boolean | null;

/** An error becomes its code, and an unsupported or circular formula null. */
function toJsonValue(result: CellResult): JsonValue {
  if (result instanceof Uncalculated) return null;
  return result instanceof FormulaError ? result.code : result;
}

function isMatch(value: JsonValue, expected: JsonValue): boolean {
  if (typeof value !== 'number' || typeof expected !== 'number')
    return value !== null && value === expected;
  return Math.abs(value - expected) <= TOLERANCE * Math.max(1, Math.abs(expected));
}

async function recalculateFormulas(filePath: string) {
  const cachedResults: (CellAddress & { result: Scalar })[] = [];
  const content = await readXlsx(readFileSync(filePath), {
    onCachedResult: (address, result) => cachedResults.push({ ...address, result }),
  });
  if ('error' in content)
    throw new Error(`Cannot read filePath=${filePath}: error=${content.error}`);
  const { workbook, getResult } = calculateWorkbook(content.workbook, Date.now());
  return cachedResults.map(({ sheetIndex, rowIndex, columnIndex, result }) => {
    const sheet = getSheet(workbook, sheetIndex);
    return {
      sheet: sheet.name,
      cell: formatPosition(rowIndex, columnIndex),
      formula: getCell(sheet, rowIndex, columnIndex)?.formula,
      value: toJsonValue(getResult(sheetIndex, rowIndex, columnIndex)),
      expected: toJsonValue(result),
    };
  });
}

export const suite: Suite = {
  async predictCases({ filePath }) {
    return (await recalculateFormulas(filePath)).map(({ sheet, cell, value }) => ({
      sheet,
      cell,
      value,
    }));
  },

  async scoreCases({ filePath }) {
    const cases = await recalculateFormulas(filePath);
    const failedCases = cases.filter(({ value, expected }) => !isMatch(value, expected));
    const uncalculatedCount = failedCases.filter(({ value }) => value === null).length;
    return {
      metrics: {
        matched: formatShare(cases.length - failedCases.length, cases.length),
        uncalculated: uncalculatedCount,
        different: failedCases.length - uncalculatedCount,
      },
      failures: failedCases.map(
        ({ sheet, cell, formula, value, expected }) =>
          `${sheet}!${cell} =${formula}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(value)}`,
      ),
    };
  },
};
