import { isSameName } from '../spreadsheet/Workbook';
import { dereferenceOperand, type EvaluationContext } from './EvaluationContext';
import { FunctionCall } from './FunctionCall';
import { FUNCTIONS } from './functions';
import { createMatrix, getBroadcastElement, getWidth } from './matrix';
import { applyOperator } from './operators';
import { type Expression, parseFormula } from './parseFormula';
import {
  combineReferences,
  findSheetIndex,
  resolveRange,
  resolveTableReference,
} from './resolveReferences';
import { anchorDefinedName } from './rewriteReferences';
import { CIRCULAR, ERRORS, type Operand, toErrorValue, UNSUPPORTED } from './values';

type ExpressionOf<Type extends Expression['type']> = Extract<Expression, { type: Type }>;

/** Returns Excel's errors as values. Throws Uncalculated if the value cannot be known. */
export function evaluateExpression(
  expression: Expression,
  context: EvaluationContext,
  isArrayMode: boolean,
): Operand {
  try {
    switch (expression.type) {
      case 'range':
        return resolveRange(expression.range, expression.sheetName, context);
      case 'constant':
        return expression.value;
      case 'operation':
        return evaluateOperation(expression, context, isArrayMode);
      case 'call':
        return evaluateCall(expression, context, isArrayMode);
      case 'name':
        return evaluateName(expression, context);
      case 'table':
        return resolveTableReference(expression, context);
      case 'rangeOperation':
        return combineReferences(
          expression.operator,
          evaluateExpression(expression.left, context, isArrayMode),
          evaluateExpression(expression.right, context, isArrayMode),
        );
      case 'omitted':
        return null;
      case 'unsupported':
        throw UNSUPPORTED;
    }
  } catch (thrown) {
    return toErrorValue(thrown);
  }
}

export function evaluateToValue(
  expression: Expression,
  context: EvaluationContext,
  isArrayMode: boolean,
) {
  return dereferenceOperand(
    evaluateExpression(expression, context, isArrayMode),
    context,
    isArrayMode,
  );
}

function evaluateOperation(
  expression: ExpressionOf<'operation'>,
  context: EvaluationContext,
  isArrayMode: boolean,
): Operand {
  const { operator } = expression;
  const left = evaluateToValue(expression.left, context, isArrayMode);
  const right = evaluateToValue(expression.right, context, isArrayMode);
  if (!Array.isArray(left) && !Array.isArray(right)) return applyOperator(operator, left, right);
  const leftMatrix = Array.isArray(left) ? left : [[left]];
  const rightMatrix = Array.isArray(right) ? right : [[right]];
  return createMatrix(
    Math.max(leftMatrix.length, rightMatrix.length),
    Math.max(getWidth(leftMatrix), getWidth(rightMatrix)),
    (rowIndex, columnIndex) =>
      applyOperator(
        operator,
        getBroadcastElement(leftMatrix, rowIndex, columnIndex),
        getBroadcastElement(rightMatrix, rowIndex, columnIndex),
      ),
  );
}

function evaluateCall(
  { functionName, args }: ExpressionOf<'call'>,
  context: EvaluationContext,
  isArrayMode: boolean,
): Operand {
  if (functionName === 'LET') return evaluateLet(args, context);
  const implementation = FUNCTIONS.get(functionName);
  if (!implementation) throw UNSUPPORTED;
  return new FunctionCall(args, context, isArrayMode, evaluateExpression).runFunction(
    implementation,
  );
}

function evaluateLet(
  [first, value, ...remainingArgs]: Expression[],
  context: EvaluationContext,
): Operand {
  if (first && !value) return evaluateExpression(first, context, true);
  if (first?.type !== 'name' || !value) throw UNSUPPORTED;
  const variables = new Map(context.variables).set(
    first.name,
    evaluateExpression(value, context, true),
  );
  return evaluateLet(remainingArgs, { ...context, variables });
}

function evaluateName(
  { name, sheetName }: ExpressionOf<'name'>,
  context: EvaluationContext,
): Operand {
  const { workbook, address, variables, expandedNames = [] } = context;
  const variable = variables?.get(name);
  if (variable !== undefined) return variable;

  const sheetIndex =
    sheetName === undefined ? address.sheetIndex : findSheetIndex(workbook, sheetName);
  const candidates = workbook.names.filter(candidate => isSameName(candidate.name, name));
  const definedName =
    candidates.find(candidate => candidate.sheetIndex === sheetIndex) ??
    candidates.find(candidate => candidate.sheetIndex === undefined);
  if (!definedName) {
    const isTable = workbook.sheets.some(sheet =>
      sheet.tables.some(table => isSameName(table.name, name)),
    );
    if (!isTable) return ERRORS.name;
    return resolveTableReference(
      { type: 'table', tableName: name, columnNames: [], sections: [] },
      context,
    );
  }

  if (expandedNames.includes(name)) throw CIRCULAR;
  const expression = parseFormula(anchorDefinedName(definedName.formula, address));
  if (!expression) throw UNSUPPORTED;
  return evaluateExpression(
    expression,
    { ...context, expandedNames: [...expandedNames, name] },
    true,
  );
}
