/** Always in lowest terms, with a positive denominator. */
export interface Fraction {
  numerator: number;
  denominator: number;
}

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? Math.abs(first) : getGreatestCommonDivisor(second, first % second);
}

export function createFraction(numerator: number, denominator = 1): Fraction {
  const divisor = getGreatestCommonDivisor(numerator, denominator);
  return { numerator: numerator / divisor, denominator: denominator / divisor };
}

export function addFractions(first: Fraction, second: Fraction): Fraction {
  return createFraction(
    first.numerator * second.denominator + second.numerator * first.denominator,
    first.denominator * second.denominator,
  );
}

export function subtractFractions(first: Fraction, second: Fraction): Fraction {
  return addFractions(first, { ...second, numerator: -second.numerator });
}

export function multiplyFractions(first: Fraction, second: Fraction): Fraction {
  return createFraction(first.numerator * second.numerator, first.denominator * second.denominator);
}

/** Formats as "3/8", "1" or "0". */
export function formatFraction({ numerator, denominator }: Fraction): string {
  return denominator === 1 ? String(numerator) : `${numerator}/${denominator}`;
}
