import { splitFoldedWords } from '../text/foldText';
import { extractNumbers, type NumberMention } from './extractNumbers';
import { findUnit, type Unit } from './units';

/** People state amounts and ages without a unit: "my rent is 1800", "until the age of 20". */
const OMITTED_UNITS = ['chf', 'years'].map(findUnit);
const MIN_UNITLESS_VALUE = 10;

/**
 * Returns the periods, amounts and percentages of answer that none of sourceTexts contains, each
 * once and as written. "drei Monate" equals "3 months", and "1 Jahr" equals "12 Monate".
 */
export function findUnsupportedFigures(answer: string, sourceTexts: readonly string[]): string[] {
  const figures = extractNumbers(answer).flatMap(({ value, unit, text }) =>
    unit ? { key: getFigureKey(value, unit), text } : [],
  );
  if (figures.length === 0) return [];
  const knownKeys = new Set(sourceTexts.flatMap(listSupportedKeys));
  const unsupportedFigures: string[] = [];
  for (const { key, text } of figures) {
    if (!knownKeys.has(key)) unsupportedFigures.push(text);
    knownKeys.add(key);
  }
  return unsupportedFigures;
}

function getFigureKey(value: number, { dimension, factor }: Unit): string {
  return `${value * factor} ${dimension}`;
}

function listSupportedKeys(sourceText: string): string[] {
  const mentions = extractNumbers(sourceText);
  return [...listStatedKeys(mentions), ...listImpliedKeys(sourceText, mentions)];
}

function listStatedKeys(mentions: readonly NumberMention[]): string[] {
  let previousUnit: Unit | undefined;
  return mentions.flatMap(({ value, unit, isOrdinal }, index) => {
    if (unit) {
      previousUnit = unit;
      return getFigureKey(value, unit);
    }
    // A number without a unit takes that of its neighbours: "10 to 30 days, later 90".
    const neighbourUnits = isOrdinal ? [] : [previousUnit, mentions[index + 1]?.unit];
    const units = [...neighbourUnits, ...(value >= MIN_UNITLESS_VALUE ? OMITTED_UNITS : [])];
    return units.flatMap(candidate => (candidate ? getFigureKey(value, candidate) : []));
  });
}

/** "Within a month" and "в течение месяца" state one month without a number. */
function listImpliedKeys(sourceText: string, mentions: readonly NumberMention[]): string[] {
  const textWithoutFigures = mentions
    .filter(mention => mention.unit)
    .reduce((text, mention) => text.replace(mention.text, ' '), sourceText);
  return [...new Set(splitFoldedWords(textWithoutFigures))].flatMap(word => {
    const unit = findUnit(word);
    return unit ? getFigureKey(1, unit) : [];
  });
}
