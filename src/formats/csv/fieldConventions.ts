import { isAmbiguousNumber } from '../../domain/spreadsheet/parseLiteral';

const SLASH_DATE = /^\s*(\d{1,2})\/(\d{1,2})\/(\d{2,4}.*)$/;
/** Three decimals are no evidence, because they could be a group of thousands. */
const DECIMAL_COMMA = /^\s*-?[\d'’. ]+,(\d{1,2}|\d{4,})\s*$/;
const DECIMAL_POINT = /^\s*-?[\d'’, ]+\.(\d{1,2}|\d{4,})\s*$/;
const POINT_GROUPS = /^\s*-?[1-9]\d{0,2}(\.\d{3})+\s*$/;
const COMMA_GROUPS = /^\s*-?[1-9]\d{0,2}(,\d{3})+\s*$/;

/**
 * Returns a function that rewrites 1,234 and 01/02/2027 in Swiss notation, using the notation of
 * the file's unambiguous fields. It returns null for a field that the file does not decide.
 */
export function createFieldNormalizer(fields: readonly string[]): (field: string) => string | null {
  const hasDecimalComma = fields.some(field => DECIMAL_COMMA.test(field));
  const hasDecimalPoint = fields.some(field => DECIMAL_POINT.test(field));
  const slashDates = fields
    .filter(field => field.includes('/'))
    .map(field => SLASH_DATE.exec(field));
  const hasDayFirst = slashDates.some(match => Number(match?.[1]) > 12);
  const hasMonthFirst = slashDates.some(match => Number(match?.[2]) > 12);

  return field => {
    const date = SLASH_DATE.exec(field);
    if (date && Number(date[1]) !== Number(date[2])) {
      if (hasDayFirst === hasMonthFirst) return null;
      return hasDayFirst ? field : `${date[2]}/${date[1]}/${date[3]}`;
    }
    if (hasDecimalComma === hasDecimalPoint) return isAmbiguousNumber(field) ? null : field;
    if (hasDecimalPoint) return COMMA_GROUPS.test(field) ? field.replace(/,/g, "'") : field;
    if (POINT_GROUPS.test(field)) return field.replace(/\./g, "'");
    return isAmbiguousNumber(field) ? field.replace(',', '.') : field;
  };
}
