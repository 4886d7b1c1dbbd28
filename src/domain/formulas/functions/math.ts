import Big from 'big.js';
import { roundToPrecision } from '../coercion';
import type { FormulaFunction, FunctionCall, FunctionTable } from '../FunctionCall';
import { addNumbers, divideNumbers, raiseToPower } from '../operators';
import { ERRORS } from '../values';

const MAX_DECIMAL_EXPONENT = 308;

type RoundToInteger = (value: number) => number;

/** Rounds the decimal that the user sees, so that 1.005 becomes 1.01. */
export function roundDecimal(
  value: number,
  decimalCount: number,
  mode: Big.RoundingMode = Big.roundHalfUp,
): number {
  if (!Number.isFinite(value)) throw ERRORS.number;
  const boundedCount = Math.max(
    -MAX_DECIMAL_EXPONENT,
    Math.min(decimalCount, MAX_DECIMAL_EXPONENT),
  );
  return new Big(roundToPrecision(value)).round(boundedCount, mode).toNumber();
}

function roundToMultiple(value: number, step: number, roundToInteger: RoundToInteger): number {
  return step === 0 ? 0 : roundToPrecision(roundToInteger(roundToPrecision(value / step)) * step);
}

/** For CEILING and FLOOR. */
function roundWithSignedStep(call: FunctionCall, roundToInteger: RoundToInteger): number {
  const value = call.getNumber(0);
  const step = call.getNumber(1);
  if (value > 0 && step < 0) throw ERRORS.number;
  return roundToMultiple(value, step, roundToInteger);
}

/** For the .MATH and .PRECISE variants. A third argument reverses the direction below zero. */
function roundWithAbsoluteStep(call: FunctionCall, roundToInteger: RoundToInteger): number {
  const value = call.getNumber(0);
  const step = Math.abs(call.getNumber(1, 1));
  return roundToMultiple(
    value,
    value < 0 && call.getBoolean(2, false) ? -step : step,
    roundToInteger,
  );
}

function wrapUnary(calculate: (value: number) => number): FormulaFunction {
  return call => calculate(call.getNumber(0));
}

export const MATH_FUNCTIONS: FunctionTable = {
  ABS: wrapUnary(Math.abs),
  SIGN: wrapUnary(Math.sign),
  SQRT: wrapUnary(Math.sqrt),
  EXP: wrapUnary(Math.exp),
  LN: wrapUnary(Math.log),
  LOG10: wrapUnary(Math.log10),
  SIN: wrapUnary(Math.sin),
  COS: wrapUnary(Math.cos),
  TAN: wrapUnary(Math.tan),
  ASIN: wrapUnary(Math.asin),
  ACOS: wrapUnary(Math.acos),
  ATAN: wrapUnary(Math.atan),
  SINH: wrapUnary(Math.sinh),
  COSH: wrapUnary(Math.cosh),
  TANH: wrapUnary(Math.tanh),
  ASINH: wrapUnary(Math.asinh),
  ACOSH: wrapUnary(Math.acosh),
  ATANH: wrapUnary(Math.atanh),
  INT: wrapUnary(value => Math.floor(roundToPrecision(value))),
  EVEN: wrapUnary(value => Math.sign(value) * Math.ceil(Math.abs(value) / 2) * 2),
  ODD: wrapUnary(value => (value < 0 ? -1 : 1) * (Math.ceil((Math.abs(value) + 1) / 2) * 2 - 1)),
  PI: () => Math.PI,
  RAND: () => Math.random(),
  RANDBETWEEN(call) {
    const min = Math.ceil(call.getNumber(0));
    const max = Math.floor(call.getNumber(1));
    return min > max ? ERRORS.number : min + Math.floor(Math.random() * (max - min + 1));
  },
  ATAN2(call) {
    const x = call.getNumber(0);
    const y = call.getNumber(1);
    return x === 0 && y === 0 ? ERRORS.divisionByZero : Math.atan2(y, x);
  },
  LOG(call) {
    const value = call.getNumber(0);
    const base = call.getNumber(1, 10);
    return value <= 0 || base <= 0
      ? ERRORS.number
      : roundToPrecision(divideNumbers(Math.log(value), Math.log(base)));
  },
  POWER: call => raiseToPower(call.getNumber(0), call.getNumber(1)),
  QUOTIENT: call =>
    Math.trunc(roundToPrecision(divideNumbers(call.getNumber(0), call.getNumber(1)))),
  MOD(call) {
    const dividend = call.getNumber(0);
    const divisor = call.getNumber(1);
    return addNumbers(
      dividend,
      -divisor * Math.floor(roundToPrecision(divideNumbers(dividend, divisor))),
    );
  },
  ROUND: call => roundDecimal(call.getNumber(0), call.getInteger(1)),
  ROUNDUP: call => roundDecimal(call.getNumber(0), call.getInteger(1), Big.roundUp),
  ROUNDDOWN: call => roundDecimal(call.getNumber(0), call.getInteger(1), Big.roundDown),
  TRUNC: call => roundDecimal(call.getNumber(0), call.getInteger(1, 0), Big.roundDown),
  MROUND(call) {
    const value = call.getNumber(0);
    const step = call.getNumber(1);
    return value * step < 0 ? ERRORS.number : roundToMultiple(value, step, Math.round);
  },
  CEILING: call => roundWithSignedStep(call, Math.ceil),
  FLOOR: call =>
    call.getNumber(0) !== 0 && call.getNumber(1) === 0
      ? ERRORS.divisionByZero
      : roundWithSignedStep(call, Math.floor),
  'CEILING.MATH': call => roundWithAbsoluteStep(call, Math.ceil),
  'CEILING.PRECISE': call => roundWithAbsoluteStep(call, Math.ceil),
  'FLOOR.MATH': call => roundWithAbsoluteStep(call, Math.floor),
  'FLOOR.PRECISE': call => roundWithAbsoluteStep(call, Math.floor),
};
