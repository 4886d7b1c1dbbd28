import {
  type AstExpression,
  type BinaryExpression,
  parse,
  parseA1Ref,
  parseStructRef,
  type ReferenceIdentifier,
  tokenize,
  type UnaryExpression,
} from '@borgar/fx';
import { type CellRange, toCellRange } from '../spreadsheet/cellRange';
import type { ScalarOperator } from './operators';
import { getError, type Matrix, type Scalar } from './values';

export type Expression =
  | { type: 'constant'; value: Scalar | Matrix }
  | { type: 'omitted' }
  | { type: 'unsupported' }
  /** sheetName is "First:Last" in a reference that spans sheets. */
  | { type: 'range'; sheetName?: string; range: CellRange }
  | { type: 'name'; sheetName?: string; name: string }
  | { type: 'table'; tableName: string; columnNames: string[]; sections: string[] }
  | { type: 'operation'; operator: ScalarOperator; left: Expression; right: Expression }
  | { type: 'rangeOperation'; operator: ':' | ' ' | ','; left: Expression; right: Expression }
  | { type: 'call'; functionName: string; args: Expression[] };

/** Excel's limit. */
const MAX_FORMULA_LENGTH = 8_192;
/** Excel writes a deleted reference as Sheet1!#REF!, which the parser rejects. */
const STRING_OR_DELETED_REFERENCE = /("[^"]*")|(?:'(?:[^']|'')+'|[^\s!"'(),+\-*/^&=<>]+)!#REF!/g;

/** Returns the syntax tree of formula, or null if its syntax is invalid. */
export function parseFormula(formula: string): Expression | null {
  if (formula.trim() === '' || formula.length > MAX_FORMULA_LENGTH) return null;
  const text = formula.includes('!#REF!')
    ? formula.replace(STRING_OR_DELETED_REFERENCE, (_, quoted?: string) => quoted ?? '#REF!')
    : formula;
  try {
    return convertNode(parse(tokenize(text)));
  } catch {
    // The parser reports a syntax error only by throwing a plain Error.
    return null;
  }
}

/** Removes the prefixes that XLSX gives to functions newer than Excel 2007. */
export function normalizeFunctionName(name: string): string {
  return name.toUpperCase().replace(/^(_XLFN\.|_XLWS\.)+/, '');
}

function convertNode(node: AstExpression | null | undefined): Expression {
  if (!node) return { type: 'omitted' };
  switch (node.type) {
    case 'Literal':
    case 'ErrorLiteral':
      return { type: 'constant', value: convertLiteral(node) };
    case 'ArrayExpression':
      return { type: 'constant', value: node.elements.map(row => row.map(convertLiteral)) };
    case 'ReferenceIdentifier':
      return convertReference(node);
    case 'UnaryExpression':
      return convertUnaryOperation(node);
    case 'BinaryExpression':
      return convertBinaryOperation(node);
    case 'CallExpression':
      return {
        type: 'call',
        functionName: normalizeFunctionName(node.callee.name),
        args: node.arguments.map(convertNode),
      };
    default:
      return { type: 'unsupported' };
  }
}

function convertLiteral(node: AstExpression): Scalar {
  if (node.type === 'ErrorLiteral') return getError(node.value.toUpperCase());
  return node.type === 'Literal' ? node.value : null;
}

function convertUnaryOperation({ operator, arguments: [node] }: UnaryExpression): Expression {
  const operand = convertNode(node);
  switch (operator) {
    case '+':
      return operand;
    case '-':
      return {
        type: 'operation',
        operator: '*',
        left: operand,
        right: { type: 'constant', value: -1 },
      };
    case '%':
      return {
        type: 'operation',
        operator: '/',
        left: operand,
        right: { type: 'constant', value: 100 },
      };
    default:
      throw new SyntaxError(`XLSX formulas cannot contain operator=${operator}`);
  }
}

function convertBinaryOperation({ operator, arguments: nodes }: BinaryExpression): Expression {
  const left = convertNode(nodes[0]);
  const right = convertNode(nodes[1]);
  return operator === ':' || operator === ' ' || operator === ','
    ? { type: 'rangeOperation', operator, left, right }
    : { type: 'operation', operator, left, right };
}

/** A reference to another workbook is unsupported. */
function convertReference({ kind, value }: ReferenceIdentifier): Expression {
  if (kind === 'table') {
    const reference = parseStructRef(value);
    if (!reference || reference.context?.length) return { type: 'unsupported' };
    const { table = '', columns = [], sections = [] } = reference;
    return { type: 'table', tableName: table, columnNames: columns, sections };
  }
  const reference = parseA1Ref(value);
  if (!reference || value.includes('[')) return { type: 'unsupported' };
  const sheetName = reference.context?.[0];
  return 'name' in reference
    ? { type: 'name', sheetName, name: reference.name.toLowerCase() }
    : { type: 'range', sheetName, range: toCellRange(reference.range) };
}
