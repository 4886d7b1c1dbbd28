import { parseValue } from 'numfmt';
import { MAX_TEXT_LENGTH } from '../spreadsheet/limits';
import { parseLiteral } from '../spreadsheet/parseLiteral';
import { ERRORS, FormulaError, type Operand, type Scalar } from './values';

/** Excel works with 15 significant digits, which hides binary rounding errors. */
const RELATIVE_TOLERANCE = 2e-15;

export function roundToPrecision(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(15));
}

export function isNearlyEqual(first: number, second: number): boolean {
  return first === second || Math.abs(first - second) < Math.abs(first) * RELATIVE_TOLERANCE;
}

/** Reads text as a number, date or time: first by Swiss conventions, then by English ones. */
export function parseNumericText(text: string): number | null {
  const { value } = parseLiteral(text);
  if (typeof value === 'number') return value;
  const englishValue = /\d/.test(text) ? parseValue(text.trim())?.value : null;
  return typeof englishValue === 'number' ? englishValue : null;
}

export function toNumber(value: Scalar): number {
  if (typeof value === 'number') return value;
  if (value instanceof FormulaError) throw value;
  if (typeof value !== 'string') return Number(value);
  const number = parseNumericText(value);
  if (number === null) throw ERRORS.value;
  return number;
}

export function toText(value: Scalar): string {
  if (typeof value === 'string') return value;
  if (value instanceof FormulaError) throw value;
  return String(typeof value === 'number' ? roundToPrecision(value) : (value ?? '')).toUpperCase();
}

export function toBoolean(value: Scalar): boolean {
  if (value instanceof FormulaError) throw value;
  if (typeof value !== 'string') return Boolean(value);
  if (!/^(true|false)$/i.test(value)) throw ERRORS.value;
  return value.toLowerCase() === 'true';
}

/** Turns NaN and infinity into #NUM!, overlong text into #VALUE! and negative zero into zero. */
export function limitResult<Result extends Operand>(
  result: Result,
): Result | number | FormulaError {
  if (typeof result === 'number') return Number.isFinite(result) ? result + 0 : ERRORS.number;
  return typeof result === 'string' && result.length > MAX_TEXT_LENGTH ? ERRORS.value : result;
}

const TYPE_ORDER = ['number', 'string', 'boolean'];

/** Orders numbers before text before booleans. Text is case-insensitive. */
export function compareScalars(first: Scalar, second: Scalar): number {
  if (first instanceof FormulaError) throw first;
  if (second instanceof FormulaError) throw second;
  const left = first ?? getEmptyValueLike(second);
  const right = second ?? getEmptyValueLike(first);
  if (typeof left !== typeof right)
    return TYPE_ORDER.indexOf(typeof left) - TYPE_ORDER.indexOf(typeof right);
  if (typeof left === 'string')
    return compareTexts(left.toLowerCase(), String(right).toLowerCase());
  return isNearlyEqual(Number(left), Number(right)) ? 0 : Number(left) - Number(right);
}

function getEmptyValueLike(other: Scalar): number | string | boolean {
  if (typeof other === 'string') return '';
  return typeof other === 'boolean' ? false : 0;
}

/** Sorts ä with a; accents only break ties. */
function compareTexts(first: string, second: string): number {
  if (first === second) return 0;
  const firstBase = removeAccents(first);
  const secondBase = removeAccents(second);
  const isBefore = firstBase === secondBase ? first < second : firstBase < secondBase;
  return isBefore ? -1 : 1;
}

function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}
