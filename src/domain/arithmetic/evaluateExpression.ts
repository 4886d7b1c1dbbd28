import Big from 'big.js';

export type ExpressionErrorCode = 'incomplete' | 'division-by-zero' | 'overflow';
export interface CalculationResult {
  /** Rounded for display. */
  value: Big;
  unroundedValue: Big;
}

export type Evaluation = CalculationResult | { errorCode: ExpressionErrorCode };

/** Divides precisely enough for 15 integer digits and RESULT_DECIMAL_COUNT decimals. */
const Decimal = Big();
Decimal.DP = 40;

const RESULT_DECIMAL_COUNT = 10;
const MAX_MAGNITUDE = new Big('1e15');
const TOKEN_PATTERN = /\d+\.?\d*|\S/g;

interface Operand {
  value: Big;
  isPercentage: boolean;
}

class ExpressionError extends Error {
  constructor(readonly code: ExpressionErrorCode) {
    super(`Expression failed with code=${code}`);
  }
}

/**
 * Evaluates digits, + - * / ( ) and % in decimal arithmetic. Open parentheses close at the end.
 * As on a desk calculator, an added percentage refers to the sum before it: 200+10% is 220.
 * If expression starts with the value of previousResult, it continues from the unrounded value.
 */
export function evaluateExpression(
  expression: string,
  previousResult?: CalculationResult,
): Evaluation {
  const unroundedExpression = expression.replace(/^-?[\d.]+/, number =>
    number === previousResult?.value.toFixed() ? previousResult.unroundedValue.toFixed() : number,
  );
  const tokens = [...(unroundedExpression.match(TOKEN_PATTERN) ?? [])];
  try {
    const unroundedValue = parseSum(tokens).round(Decimal.DP);
    const value = unroundedValue.round(RESULT_DECIMAL_COUNT);
    if (tokens.length > 0) return { errorCode: 'incomplete' };
    return value.abs().lt(MAX_MAGNITUDE) ? { value, unroundedValue } : { errorCode: 'overflow' };
  } catch (error) {
    if (error instanceof ExpressionError) return { errorCode: error.code };
    throw error;
  }
}

// Each parse function removes the tokens that it reads.
function parseSum(tokens: string[]): Big {
  let sum = parseProduct(tokens).value;
  while (tokens[0] === '+' || tokens[0] === '-') {
    const operator = tokens.shift();
    const { value, isPercentage } = parseProduct(tokens);
    const amount = isPercentage ? sum.times(value) : value;
    sum = operator === '+' ? sum.plus(amount) : sum.minus(amount);
  }
  return sum;
}

function parseProduct(tokens: string[]): Operand {
  let product = parseFactor(tokens);
  while (tokens[0] === '*' || tokens[0] === '/') {
    const operator = tokens.shift();
    const factor = parseFactor(tokens).value;
    if (operator === '/' && factor.eq(0)) throw new ExpressionError('division-by-zero');
    const value = operator === '*' ? product.value.times(factor) : product.value.div(factor);
    product = { value, isPercentage: false };
  }
  return product;
}

function parseFactor(tokens: string[]): Operand {
  const value = parseSignedValue(tokens);
  if (tokens[0] !== '%') return { value, isPercentage: false };
  tokens.shift();
  return { value: value.times('0.01'), isPercentage: true };
}

function parseSignedValue(tokens: string[]): Big {
  const token = tokens.shift() ?? '';
  if (token === '-') return parseSignedValue(tokens).neg();
  if (/^\d/.test(token)) return new Decimal(token);
  if (token !== '(') throw new ExpressionError('incomplete');
  const value = parseSum(tokens);
  if (tokens[0] === ')') tokens.shift();
  return value;
}
