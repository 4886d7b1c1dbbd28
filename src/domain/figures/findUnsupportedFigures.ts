import { splitFoldedWords } from '../text/foldText';
import { extractNumbers } from './extractNumbers';
import { findUnit, type Unit } from './units';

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
  return [...listStatedKeys(sourceText), ...listImpliedKeys(sourceText)];
}

/** A number without a unit takes that of its neighbours: "10 to 30 days, later 90". */
function listStatedKeys(sourceText: string): string[] {
  const mentions = extractNumbers(sourceText).filter(mention => !mention.isOrdinal);
  let previousUnit: Unit | undefined;
  return mentions.flatMap(({ value, unit }, index) => {
    const units = unit ? [unit] : [previousUnit, mentions[index + 1]?.unit];
    previousUnit = unit ?? previousUnit;
    return units.flatMap(candidate => (candidate ? getFigureKey(value, candidate) : []));
  });
}

/** "Within a month" and "в течение месяца" state one month without a number. */
function listImpliedKeys(sourceText: string): string[] {
  const textWithoutFigures = sourceText.replace(/\d\s+\p{L}+/gu, ' ');
  return splitFoldedWords(textWithoutFigures).flatMap(word => {
    const unit = findUnit(word);
    return unit?.dimension === 'days' || unit?.dimension === 'months' ? getFigureKey(1, unit) : [];
  });
}
