import { LATIN_ORDINALS } from '../../domain/law/articleId';

/** A longer range is a typing error in the source. */
const MAX_RANGE_LENGTH = 200;
const SUFFIX_SEQUENCES = [
  ['', ...'abcdefghijklmnopqrstuvwxyz'],
  ['', ...LATIN_ORDINALS.split('|')],
];
const NUMBER_PATTERN = new RegExp(`(\\d+)([a-z]?(?:${LATIN_ORDINALS})|[a-z]*decies|[a-z]?)`, 'g');
/** The Italian "e" (and) or "a" (to), where the source omits the space before it. */
const CONJUNCTION_PATTERN = /[ae] (?=\d)/;

/** Returns the articles that a label names: one for "Art. 8", and three for "Art. 28d–28f". */
export function parseArticleNumbers(label: string): string[] {
  const matches = label.replace(CONJUNCTION_PATTERN, ' ').matchAll(NUMBER_PATTERN);
  const [first, last] = [...matches].map(([text, digits, suffix = '']) => ({
    text,
    value: Number(digits),
    suffix,
  }));
  if (!first) return [];
  if (!last) return [first.text];
  const innerNumbers =
    first.value === last.value
      ? listSuffixesBetween(first.suffix, last.suffix).map(suffix => `${first.value}${suffix}`)
      : listIntegersBetween(first.value, last.value).map(String);
  return [first.text, ...innerNumbers, last.text];
}

function listSuffixesBetween(firstSuffix: string, lastSuffix: string): string[] {
  const sequence = SUFFIX_SEQUENCES.find(
    suffixes => suffixes.includes(firstSuffix) && suffixes.includes(lastSuffix),
  );
  return sequence?.slice(sequence.indexOf(firstSuffix) + 1, sequence.indexOf(lastSuffix)) ?? [];
}

function listIntegersBetween(firstValue: number, lastValue: number): number[] {
  const length = lastValue - firstValue - 1;
  if (length > MAX_RANGE_LENGTH) return [];
  return Array.from({ length }, (_, index) => firstValue + index + 1);
}
