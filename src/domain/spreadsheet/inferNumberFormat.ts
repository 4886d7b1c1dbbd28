import { isDateFormat, isPercentFormat } from 'numfmt';
import type { Expression } from '../formulas/parseFormula';
import { NUMBER_FORMATS } from './numberFormats';
import { getCellStyle } from './styleCells';
import type { Workbook } from './Workbook';

const DATE_FUNCTION_NAMES = ['TODAY', 'DATE', 'EDATE', 'EOMONTH', 'WORKDAY'];
const UNIT_PRESERVING_FUNCTION_NAMES = ['SUM', 'AVERAGE', 'MIN', 'MAX', 'ROUND', 'MROUND', 'ABS'];

/** Returns the format that a new formula inherits: a sum of francs is in francs. */
export function inferNumberFormat(
  expression: Expression | undefined,
  workbook: Workbook,
  sheetIndex: number,
): string | undefined {
  if (expression?.type === 'range' && expression.sheetName === undefined) {
    const { numberFormat } = getCellStyle(
      workbook,
      sheetIndex,
      expression.range.top,
      expression.range.left,
    );
    return numberFormat === NUMBER_FORMATS.general || numberFormat === NUMBER_FORMATS.text
      ? undefined
      : numberFormat;
  }
  if (expression?.type === 'call') {
    if (DATE_FUNCTION_NAMES.includes(expression.functionName)) return NUMBER_FORMATS.date;
    return UNIT_PRESERVING_FUNCTION_NAMES.includes(expression.functionName)
      ? inferNumberFormat(expression.args[0], workbook, sheetIndex)
      : undefined;
  }
  if (expression?.type !== 'operation') return undefined;

  const left = inferNumberFormat(expression.left, workbook, sheetIndex);
  const right = inferNumberFormat(expression.right, workbook, sheetIndex);
  switch (expression.operator) {
    case '+':
      return left ?? right;
    case '-':
      // The difference of two dates is a number of days.
      return right && isDateFormat(right) && /y/i.test(right) ? undefined : (left ?? right);
    case '*':
      return [left, right].find(isAmountFormat);
    case '/':
      return right === undefined && isAmountFormat(left) ? left : undefined;
    default:
      return undefined;
  }
}

function isAmountFormat(numberFormat: string | undefined): boolean {
  return (
    numberFormat !== undefined && !isDateFormat(numberFormat) && !isPercentFormat(numberFormat)
  );
}
