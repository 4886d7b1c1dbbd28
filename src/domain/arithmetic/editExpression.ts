import { groupDigits } from '../money';

const MAX_EXPRESSION_LENGTH = 200;
const MAX_DIGIT_COUNT = 15;
const DISPLAY_SYMBOLS: Record<string, string> = { '+': '+', '-': '−', '*': '×', '/': '÷' };

/**
 * Returns expression after a key press: a digit, ".", "%", an operator, or "()", which opens or
 * closes a parenthesis. A key that cannot follow is ignored.
 */
export function appendKey(expression: string, key: string): string {
  if (expression.length >= MAX_EXPRESSION_LENGTH) return expression;
  if (key === '()') return appendParenthesis(expression);
  if (key === '%') return /[\d.)]$/.test(expression) ? `${expression}%` : expression;
  if (key in DISPLAY_SYMBOLS) return appendOperator(expression, key);
  return appendToNumber(/[)%]$/.test(expression) ? `${expression}*` : expression, key);
}

function appendParenthesis(expression: string): string {
  if (!endsWithOperand(expression)) return `${expression}(`;
  const isOpen = expression.split('(').length > expression.split(')').length;
  return isOpen ? `${expression})` : `${expression}*(`;
}

function appendOperator(expression: string, operator: string): string {
  if (operator === '-' && /[*/]$/.test(expression)) return `${expression}-`;
  const stem = expression.replace(/[-+*/]+$/, '');
  return endsWithOperand(stem) || operator === '-' ? stem + operator : stem;
}

function appendToNumber(expression: string, key: string): string {
  const number = /[\d.]*$/.exec(expression)?.[0] ?? '';
  if (key === '.') {
    if (number.includes('.')) return expression;
    return number === '' ? `${expression}0.` : `${expression}.`;
  }
  if (number.replace('.', '').length >= MAX_DIGIT_COUNT) return expression;
  return number === '0' ? expression.slice(0, -1) + key : expression + key;
}

function endsWithOperand(expression: string): boolean {
  return /[\d.)%]$/.test(expression);
}

/** Formats "1200*-3" as "1’200 × −3". */
export function formatExpression(expression: string): string {
  return expression
    .replace(/\d+\.?\d*/g, groupDigits)
    .replace(/([\d.)%])([-+*/])/g, '$1 $2 ')
    .replace(/[-+*/]/g, operator => DISPLAY_SYMBOLS[operator] ?? operator)
    .trim();
}
