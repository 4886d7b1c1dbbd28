import { parseDateInput } from '../calendarDate';
import { parseIbanInput } from '../iban';
import { parseAmountInput, parseDecimalInput } from '../money';
import type { DateField, InputIssue, NumberField, TypedField } from './FormDefinition';

const DEFAULT_MAX_LENGTHS = { text: 200, multiline: 10_000 };
const DEFAULT_MAX_NUMBER = 999_999_999;

type ParsedInput = { value: string | number } | Pick<InputIssue, 'code' | 'limit'>;

/** Parses the trimmed, non-empty text of a field. */
export function parseTypedInput(field: TypedField, text: string): ParsedInput {
  switch (field.kind) {
    case 'text':
    case 'multiline': {
      const limit = field.maxLength ?? DEFAULT_MAX_LENGTHS[field.kind];
      return text.length > limit ? { code: 'tooLong', limit } : { value: text };
    }
    case 'date':
      return parseDate(field, text);
    case 'number':
      return parseNumber(field, text);
    case 'money': {
      const value = parseAmountInput(text);
      if (value === null) return { code: 'invalidAmount' };
      return value < 0 && !field.allowsNegative ? { code: 'tooSmall', limit: 0 } : { value };
    }
    case 'iban': {
      const value = parseIbanInput(text);
      return value === null ? { code: 'invalidIban' } : { value };
    }
  }
}

function parseDate({ isBirthDate }: DateField, text: string): ParsedInput {
  const value = parseDateInput(text);
  if (value === null) return { code: 'invalidDate' };
  const year = value.slice(0, 4);
  const isYearAmbiguous = isBirthDate && year.startsWith('20') && !text.includes(year);
  return isYearAmbiguous ? { code: 'ambiguousYear' } : { value };
}

function parseNumber(field: NumberField, text: string): ParsedInput {
  const { min = 0, max = DEFAULT_MAX_NUMBER, maxDecimalCount = 0 } = field;
  const decimal = parseDecimalInput(text.replace(/%$/, ''));
  if (decimal === null) return { code: 'invalidNumber' };
  // Three typed decimals count even if they are zeros, because 1.000 can mean one thousand.
  const decimalCount = /[.,]\d{3}$/.test(text) ? 3 : (decimal.split('.')[1]?.length ?? 0);
  if (decimalCount > maxDecimalCount) {
    return {
      code: maxDecimalCount === 0 ? 'notInteger' : 'tooManyDecimals',
      limit: maxDecimalCount,
    };
  }
  const value = Number(decimal);
  if (value < min) return { code: 'tooSmall', limit: min };
  return value > max ? { code: 'tooLarge', limit: max } : { value };
}
