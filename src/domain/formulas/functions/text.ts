import { delocalize, format, isDateFormat, isValidFormat } from 'numfmt';
import { MAX_TEXT_LENGTH } from '../../spreadsheet/limits';
import { parseNumericText, toText } from '../coercion';
import type { FunctionCall, FunctionTable } from '../FunctionCall';
import { ERRORS, FormulaError, type Operand, UNSUPPORTED } from '../values';
import { createWildcardSearch } from './criteria';
import { roundDecimal } from './math';

/** TEXT takes its format code in the language of the author's Excel, such as TT.MM.JJJJ. */
const FORMAT_CODE_LOCALES = [
  { pattern: /gg/i, locale: 'it' },
  { pattern: /aa/i, locale: 'fr' },
  { pattern: /jj|tt/i, locale: 'de-CH' },
];
const MAX_FIXED_DECIMAL_COUNT = 30;

function getIntegerAtLeast(
  call: FunctionCall,
  index: number,
  min: number,
  defaultValue?: number,
): number {
  const value = call.getInteger(index, defaultValue);
  if (value < min) throw ERRORS.value;
  return value;
}

function formatWithCode(call: FunctionCall): string {
  const scalar = call.getScalar(0);
  if (scalar instanceof FormulaError) throw scalar;
  const value = typeof scalar === 'string' ? (parseNumericText(scalar) ?? scalar) : (scalar ?? 0);
  const localCode = call.getText(1);
  const unquotedCode = localCode.replace(/"[^"]*"|\\./g, '');
  const dateLocale = FORMAT_CODE_LOCALES.find(({ pattern }) => pattern.test(unquotedCode))?.locale;
  const code = dateLocale ? delocalize(localCode, dateLocale) : localCode.replace(/#['’]#/g, '#,#');
  if (code === '') return '';
  if (!isValidFormat(code)) throw UNSUPPORTED;
  if (typeof value === 'number' && value < 0 && isDateFormat(code)) throw ERRORS.value;
  const locale = dateLocale ?? (code === localCode ? 'en' : 'de-CH');
  return format(code, value, {
    locale,
    throws: false,
    epoch1904: call.context.workbook.usesEpoch1904,
  });
}

function formatFixed(call: FunctionCall): string {
  const decimalCount = Math.min(call.getInteger(1, 2), MAX_FIXED_DECIMAL_COUNT);
  const integerCode = call.getBoolean(2, false) ? '0' : '#,##0';
  const code = decimalCount > 0 ? `${integerCode}.${'0'.repeat(decimalCount)}` : integerCode;
  return format(code, roundDecimal(call.getNumber(0), decimalCount));
}

function findText(call: FunctionCall, findIndex: (text: string) => number): Operand {
  const text = call.getText(1);
  const startIndex = getIntegerAtLeast(call, 2, 1, 1) - 1;
  const index = startIndex > text.length ? -1 : findIndex(text.slice(startIndex));
  return index < 0 ? ERRORS.value : startIndex + index + 1;
}

function substituteText(call: FunctionCall): string {
  const text = call.getText(0);
  const oldText = call.getText(1);
  const newText = call.getText(2);
  const parts = oldText === '' ? [text] : text.split(oldText);
  if (!call.hasArgument(3)) return parts.join(newText);
  const occurrence = getIntegerAtLeast(call, 3, 1);
  if (occurrence >= parts.length) return text;
  return parts.slice(0, occurrence).join(oldText) + newText + parts.slice(occurrence).join(oldText);
}

/** For TEXTBEFORE and TEXTAFTER. A negative occurrence counts from the end. */
function splitAtDelimiter(call: FunctionCall, side: 'before' | 'after'): Operand {
  const delimiter = call.getText(1);
  if (delimiter === '' || call.getBoolean(3, false) || call.getBoolean(4, false)) throw UNSUPPORTED;
  const parts = call.getText(0).split(delimiter);
  const occurrence = call.getInteger(2, 1);
  if (occurrence === 0) return ERRORS.value;
  if (Math.abs(occurrence) >= parts.length)
    return call.hasArgument(5) ? call.getScalar(5) : ERRORS.notAvailable;
  return (side === 'before' ? parts.slice(0, occurrence) : parts.slice(occurrence)).join(delimiter);
}

function collectTexts(call: FunctionCall, startIndex: number): string[] {
  return call.listIndexes(startIndex).flatMap(index => call.getValues(index).map(toText));
}

function getCharacter(codePoint: number, maxCodePoint: number): Operand {
  return codePoint < 1 || codePoint > maxCodePoint ? ERRORS.value : String.fromCodePoint(codePoint);
}

/** Outside Latin-1, CHAR and CODE depend on the code page of the computer that runs Excel. */
function requireLatin1(code: number): number {
  if (code >= 0x80 && code < 0xa0) throw UNSUPPORTED;
  return code;
}

export const TEXT_FUNCTIONS: FunctionTable = {
  LEN: call => call.getText(0).length,
  LOWER: call => call.getText(0).toLowerCase(),
  UPPER: call => call.getText(0).toUpperCase(),
  PROPER: call =>
    call
      .getText(0)
      .replace(/\p{L}+/gu, word => word.charAt(0).toUpperCase() + word.slice(1).toLowerCase()),
  TRIM: call => call.getText(0).split(' ').filter(Boolean).join(' '),
  CLEAN: call => [...call.getText(0)].filter(character => character >= ' ').join(''),
  EXACT: call => call.getText(0) === call.getText(1),
  LEFT: call => call.getText(0).slice(0, getIntegerAtLeast(call, 1, 0, 1)),
  RIGHT(call) {
    const text = call.getText(0);
    return text.substring(text.length - getIntegerAtLeast(call, 1, 0, 1));
  },
  MID: call =>
    call
      .getText(0)
      .slice(getIntegerAtLeast(call, 1, 1) - 1)
      .slice(0, getIntegerAtLeast(call, 2, 0)),
  REPLACE(call) {
    const text = call.getText(0);
    const startIndex = getIntegerAtLeast(call, 1, 1) - 1;
    const endIndex = startIndex + getIntegerAtLeast(call, 2, 0);
    return text.slice(0, startIndex) + call.getText(3) + text.slice(endIndex);
  },
  REPT(call) {
    const text = call.getText(0);
    const count = getIntegerAtLeast(call, 1, 0);
    return text.length * count > MAX_TEXT_LENGTH ? ERRORS.value : text.repeat(count);
  },
  SUBSTITUTE: substituteText,
  FIND: call => findText(call, text => text.indexOf(call.getText(0))),
  SEARCH: call => findText(call, createWildcardSearch(call.getText(0), 'part')),
  TEXTBEFORE: call => splitAtDelimiter(call, 'before'),
  TEXTAFTER: call => splitAtDelimiter(call, 'after'),
  CONCATENATE: call =>
    call
      .listIndexes()
      .map(index => call.getText(index))
      .join(''),
  CONCAT: call => collectTexts(call, 0).join(''),
  TEXTJOIN(call) {
    const texts = collectTexts(call, 2);
    return (call.getBoolean(1) ? texts.filter(Boolean) : texts).join(call.getText(0));
  },
  CHAR: call => getCharacter(requireLatin1(call.getInteger(0)), 0xff),
  UNICHAR: call => getCharacter(call.getInteger(0), 0x10ffff),
  CODE(call) {
    const code = call.getText(0).codePointAt(0);
    if (code !== undefined && code > 0xff) throw UNSUPPORTED;
    return code ?? ERRORS.value;
  },
  UNICODE: call => call.getText(0).codePointAt(0) ?? ERRORS.value,
  T(call) {
    const [value = null] = call.getValues(0);
    return typeof value === 'string' || value instanceof FormulaError ? value : '';
  },
  TEXT: formatWithCode,
  FIXED: formatFixed,
  VALUE: call => (typeof call.getScalar(0) === 'boolean' ? ERRORS.value : call.getNumber(0)),
  NUMBERVALUE(call) {
    const decimalMark = call.hasArgument(1) ? call.getText(1) : '.';
    const groupMark = call.hasArgument(2) ? call.getText(2) : /[,'’]/;
    const parts = call.getText(0).replace(/\s/g, '').split(decimalMark);
    const text = parts.map(part => part.split(groupMark).join('')).join('.');
    return text === '' ? 0 : (parseNumericText(text) ?? ERRORS.value);
  },
};
