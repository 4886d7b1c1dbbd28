import { calculateInheritance } from '../calculators/calculateInheritance';
import {
  addFractions,
  createFraction,
  formatFraction,
  type Fraction,
  subtractFractions,
} from '../calculators/fraction';
import type { CalendarDate } from '../calendarDate';

const FRACTION_PATTERN = /^(\d{1,3})\s*[/⁄]\s*([1-9]\d{0,2})$/;
const PERCENT_PATTERN = /^(\d{1,3})(?:[.,](\d{1,2}))?\s*%$/;
const ZERO = createFraction(0);

export interface WillShares {
  hasSpouse: boolean;
  isQualifyingDivorcePending: boolean;
  /** Includes a predeceased child who left descendants. */
  childCount: number;
  /** A parent, or a descendant of a parent, is alive. */
  hasParentalLine: boolean;
  heirs: readonly { relation: string; share: string }[];
}

export type WillCheck = {
  hasInvalidShare: boolean;
  totalShare: string;
  /** The compulsory portions, as fractions such as "1/4". */
  spousePortion: string;
  childPortion: string;
  isSpouseBelowPortion: boolean;
  isChildBelowPortion: boolean;
};

/** Parses 1/2, ½, 12.5 % or 1. Any other bare number is rejected as ambiguous. */
export function parseShare(input: string): Fraction | null {
  const text = input.normalize('NFKC').trim();
  if (text === '0' || text === '1') return createFraction(Number(text));
  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction) return createFraction(Number(fraction[1]), Number(fraction[2]));
  const percent = PERCENT_PATTERN.exec(text);
  if (!percent) return null;
  return createFraction(Number(`${percent[1]}${(percent[2] ?? '').padEnd(2, '0')}`), 10_000);
}

export function isValidShare(input: string): boolean {
  return (parseShare(input) ?? ZERO).numerator > 0;
}

/** Compares the shares of a will with the compulsory portions in force on today (ZGB 470, 471). */
export function checkWillShares(will: WillShares, today: CalendarDate): WillCheck {
  const { hasSpouse, isQualifyingDivorcePending, childCount } = will;
  const children = Array.from({ length: childCount }, () => ({ isAlive: true }));
  const inheritance = calculateInheritance({
    deathDate: today,
    hasSpouse,
    isQualifyingDivorcePending,
    children,
    // The portions depend on whether the parental line survives, not on who it is.
    isMotherAlive: will.hasParentalLine,
  });
  const statutoryHeirs = inheritance.status === 'valid' ? inheritance.heirs : {};
  const spousePortion = statutoryHeirs.spouse?.compulsoryPortion ?? '0';
  const childPortion = statutoryHeirs.child1?.compulsoryPortion ?? '0';

  const heirs = will.heirs.map(heir => ({ ...heir, share: parseShare(heir.share) ?? ZERO }));
  const countHeirsWithPortion = (relation: string, portion: string) =>
    heirs.filter(
      heir =>
        heir.relation === relation &&
        subtractFractions(heir.share, parseShare(portion) ?? ZERO).numerator >= 0,
    ).length;

  return {
    hasInvalidShare: will.heirs.some(heir => !isValidShare(heir.share)),
    totalShare: formatFraction(heirs.map(heir => heir.share).reduce(addFractions, ZERO)),
    spousePortion,
    childPortion,
    isSpouseBelowPortion:
      spousePortion !== '0' && countHeirsWithPortion('spouse', spousePortion) === 0,
    isChildBelowPortion: countHeirsWithPortion('child', childPortion) < childCount,
  };
}
