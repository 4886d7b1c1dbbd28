import { isNearlyEqual, parseNumericText } from '../coercion';
import { applyOperator } from '../operators';
import { ERRORS, type Scalar } from '../values';

export type Predicate = (value: Scalar) => boolean;

const COMPARISON_OPERATORS = ['<=', '>=', '<>', '<', '>', '='] as const;

/**
 * Returns a function that finds the index of pattern (with *, ? and the escape ~) in a text, or
 * -1. It matches the parts between asterisks one by one, which cannot backtrack exponentially.
 */
export function createWildcardSearch(
  pattern: string,
  extent: 'whole' | 'part',
): (text: string) => number {
  const sources = [extent === 'whole' ? '^' : ''];
  for (const token of pattern.match(/~[*?~]|[^]/g) ?? []) {
    if (token === '*') sources.push('');
    else
      sources[sources.length - 1] +=
        token === '?' ? '[^]' : token.slice(-1).replace(/[.*+?^${}()|[\]\\]/, '\\$&');
  }
  if (extent === 'whole') sources[sources.length - 1] += '$';
  const segments = sources.map(source => new RegExp(source, 'gi'));
  return text => {
    let startIndex: number | undefined;
    let endIndex = 0;
    for (const segment of segments) {
      segment.lastIndex = endIndex;
      const match = segment.exec(text);
      if (!match) return -1;
      startIndex ??= match.index;
      endIndex = segment.lastIndex;
    }
    return startIndex ?? -1;
  };
}

/** Matches values of the same type. Text is case-insensitive. */
export function createEqualityPredicate(expected: Scalar, allowsWildcards: boolean): Predicate {
  if (typeof expected === 'number')
    return value => typeof value === 'number' && isNearlyEqual(value, expected);
  if (typeof expected !== 'string') return value => value === expected;
  if (allowsWildcards && /[*?~]/.test(expected)) {
    const findPattern = createWildcardSearch(expected, 'whole');
    return value => typeof value === 'string' && findPattern(value) === 0;
  }
  const lowerCaseText = expected.toLowerCase();
  return value =>
    typeof value === 'string' &&
    value.length === expected.length &&
    value.toLowerCase() === lowerCaseText;
}

function parseCriterionValue(text: string): Scalar {
  if (/^(true|false)$/i.test(text)) return text.toLowerCase() === 'true';
  return parseNumericText(text) ?? Object.values(ERRORS).find(error => error.code === text) ?? text;
}

/** Interprets a criterion of COUNTIF and its relatives, such as 5, ">=10", "<>" or "Mie*". */
export function createCriterionPredicate(criterion: Scalar): Predicate {
  if (criterion === '') return value => value === null || value === '';
  if (typeof criterion !== 'string') return createCriterionEquality(criterion ?? 0);
  const operator = COMPARISON_OPERATORS.find(candidate => criterion.startsWith(candidate));
  const expected = parseCriterionValue(criterion.slice(operator?.length ?? 0));
  const isEqual = createCriterionEquality(expected === '' ? null : expected);
  if (operator === undefined || operator === '=') return isEqual;
  if (operator === '<>') return value => !isEqual(value);
  return value =>
    typeof value === typeof expected && applyOperator(operator, value, expected) === true;
}

/** Unlike a lookup, a numeric criterion also matches a number that is stored as text. */
function createCriterionEquality(expected: Scalar): Predicate {
  const isEqual = createEqualityPredicate(expected, true);
  if (typeof expected !== 'number') return isEqual;
  return value => isEqual(typeof value === 'string' && value.trim() !== '' ? Number(value) : value);
}
