import { compareScalars, isNearlyEqual, limitResult, toNumber, toText } from './coercion';
import { ERRORS, type Scalar, toErrorValue } from './values';

type Operation = (left: Scalar, right: Scalar) => Scalar;

/** A sum that cancels out to a binary rounding error is exactly zero, as in Excel. */
export function addNumbers(first: number, second: number): number {
  return isNearlyEqual(first, -second) ? 0 : first + second;
}

export function divideNumbers(dividend: number, divisor: number): number {
  if (divisor === 0) throw ERRORS.divisionByZero;
  return dividend / divisor;
}

export function raiseToPower(base: number, exponent: number): number {
  if (base === 0 && exponent === 0) throw ERRORS.number;
  if (base === 0 && exponent < 0) throw ERRORS.divisionByZero;
  return base ** exponent;
}

const OPERATIONS = {
  '+': (left, right) => addNumbers(toNumber(left), toNumber(right)),
  '-': (left, right) => addNumbers(toNumber(left), -toNumber(right)),
  '*': (left, right) => toNumber(left) * toNumber(right),
  '/': (left, right) => divideNumbers(toNumber(left), toNumber(right)),
  '^': (left, right) => raiseToPower(toNumber(left), toNumber(right)),
  '&': (left, right) => toText(left) + toText(right),
  '=': (left, right) => compareScalars(left, right) === 0,
  '<>': (left, right) => compareScalars(left, right) !== 0,
  '<': (left, right) => compareScalars(left, right) < 0,
  '<=': (left, right) => compareScalars(left, right) <= 0,
  '>': (left, right) => compareScalars(left, right) > 0,
  '>=': (left, right) => compareScalars(left, right) >= 0,
} satisfies Record<string, Operation>;

export type ScalarOperator = keyof typeof OPERATIONS;

export function applyOperator(operator: ScalarOperator, left: Scalar, right: Scalar): Scalar {
  try {
    return limitResult(OPERATIONS[operator](left, right));
  } catch (thrown) {
    return toErrorValue(thrown);
  }
}
