import { isRange, parseStructRef, stringifyStructRef, type Token, tokenTypes } from '@borgar/fx';
import { getStoredFunctionName } from './functionNames';
import { type Expression, normalizeFunctionName, parseFormula } from './parseFormula';
import { replaceTokens } from './rewriteReferences';

/** Strings, quoted sheet names, array constants and table references keep their punctuation. */
const VERBATIM_SEGMENT = /("[^"]*"|(?<!\d)'(?:[^']|'')+'!|\{[^}]*\}|\[(?:[^[\]]|\[[^\]]*\])*\])/;
const FUNCTION_NAME = /[\p{L}_][\p{L}\w.]*(?=\()/gu;
const VARIABLE_PREFIX = '_xlpm.';

function mapSyntax(formula: string, mapSegment: (segment: string) => string): string {
  return formula
    .split(VERBATIM_SEGMENT)
    .map((segment, index) => (index % 2 === 0 ? mapSegment(segment) : segment))
    .join('');
}

/** A comma outside all parentheses separates no arguments. */
function hasTopLevelComma(syntax: string): boolean {
  let depth = 0;
  for (const character of syntax) {
    if (character === '(') depth += 1;
    else if (character === ')') depth -= 1;
    else if (character === ',' && depth === 0) return true;
  }
  return false;
}

function normalizePunctuation(input: string): string {
  // Phone keyboards replace straight quotation marks while the user types.
  const text = mapSyntax(input, segment => segment.replace(/[“”„«»]/g, '"').replace(/[‘’]/g, "'"));
  const syntax = text
    .split(VERBATIM_SEGMENT)
    .filter((_, index) => index % 2 === 0)
    .join('');
  const isCommaDecimal =
    syntax.includes(';') || !syntax.match(FUNCTION_NAME) || hasTopLevelComma(syntax);
  const unclosedCount = syntax.split('(').length - syntax.split(')').length;
  const normalized = mapSyntax(text, segment => {
    const ungrouped = segment.replace(/(\d)'(?=\d{3})/g, '$1');
    const withDecimalPoints = isCommaDecimal
      ? ungrouped.replace(/(?<![\w$.])(\d+),(?=\d)/g, '$1.')
      : ungrouped;
    return withDecimalPoints.replace(/;/g, ',');
  });
  return normalized + ')'.repeat(Math.max(unclosedCount, 0));
}

/** Runs before the tokenizer, which accepts only ASCII letters in a function name. */
function normalizeFunctionNames(formula: string): string {
  return mapSyntax(formula, segment => segment.replace(FUNCTION_NAME, getStoredFunctionName));
}

function normalizeToken(token: Token, tableName: string | undefined): string {
  if (isRange(token)) return token.value.replace(/[^!]+$/, address => address.toUpperCase());
  const reference = token.type === tokenTypes.REF_STRUCT ? parseStructRef(token.value) : undefined;
  return reference
    ? stringifyStructRef({ ...reference, table: reference.table || tableName }, { thisRow: true })
    : token.value;
}

function listSubexpressions(expression: Expression): Expression[] {
  if (expression.type === 'call')
    return [expression, ...expression.args.flatMap(listSubexpressions)];
  if ('left' in expression)
    return [expression, ...[expression.left, expression.right].flatMap(listSubexpressions)];
  return [expression];
}

function prefixVariables(formula: string, expression: Expression): string {
  const variableNames = listSubexpressions(expression)
    .flatMap(node =>
      node.type === 'call' && node.functionName === 'LET' ? node.args.slice(0, -1) : [],
    )
    .flatMap((node, index) =>
      index % 2 === 0 && node.type === 'name' && !node.name.startsWith(VARIABLE_PREFIX)
        ? node.name
        : [],
    );
  return replaceTokens(formula, ({ type, value }) =>
    type === tokenTypes.REF_NAMED && variableNames.includes(value.toLowerCase())
      ? VARIABLE_PREFIX + value
      : value,
  );
}

function isMultiCellRange(expression: Expression): boolean {
  if (expression.type === 'table')
    return !expression.sections.some(section => section !== 'data' && section !== 'all');
  return (
    expression.type === 'range' &&
    (expression.range.top !== expression.range.bottom ||
      expression.range.left !== expression.range.right)
  );
}

export interface FormulaInput {
  formula: string;
  expression: Expression;
  /** An operator applies to a range. Excel would otherwise reduce that range to one cell. */
  isArrayFormula: boolean;
}

/**
 * Converts a typed formula without its "=" to the syntax of the file, or returns null if it is
 * invalid. tableName is the table that contains the cell.
 */
export function parseFormulaInput(input: string, tableName?: string): FormulaInput | null {
  const text = normalizeFunctionNames(normalizePunctuation(input.trim()));
  const formula = replaceTokens(text, token => normalizeToken(token, tableName));
  const expression = formula.startsWith('=') ? null : parseFormula(formula);
  if (!expression) return null;
  const isArrayFormula = listSubexpressions(expression).some(
    node => node.type === 'operation' && [node.left, node.right].some(isMultiCellRange),
  );
  return { formula: prefixVariables(formula, expression), expression, isArrayFormula };
}

/** Returns a stored formula as the user edits it: with semicolons and without file prefixes. */
export function formatFormulaInput(formula: string): string {
  const unprefixed = replaceTokens(formula, ({ type, value }) => {
    const name = normalizeFunctionName(value);
    return type === tokenTypes.FUNCTION && getStoredFunctionName(name) === value ? name : value;
  });
  return `=${mapSyntax(unprefixed, segment => segment.replace(/,/g, ';'))}`;
}
