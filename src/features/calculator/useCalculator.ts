import { useAccess } from '../../common/access/useAccess';
import { useAutosave } from '../../common/useAutosave';
import { useErrorReporter } from '../../common/useErrorReporter';
import { useUndoableState } from '../../common/useUndoableState';
import { saveCalculation, saveDraftExpression } from '../../database/calculations';
import { createOperation, type Operation } from '../../domain/arithmetic/amountOperations';
import { appendKey } from '../../domain/arithmetic/editExpression';
import {
  type CalculationResult,
  type ExpressionErrorCode,
} from '../../domain/arithmetic/evaluateExpression';
import { useServices } from '../../services/useServices';

export interface DisplayState {
  expression: string;
  /** After a `result`, a digit starts a new expression and an operator continues from it. */
  status: 'editing' | 'result' | ExpressionErrorCode;
  /** The result that expression continues from. */
  previousResult?: CalculationResult;
}

export function useCalculator(initialExpression: string) {
  const { clock, cryptography, database } = useServices();
  const { requestAccess } = useAccess('edit');
  const reportError = useErrorReporter();
  const {
    value: display,
    updateValue,
    undoChange,
    canUndo,
  } = useUndoableState<DisplayState>({
    expression: initialExpression,
    status: /^-?[\d.]+$/.test(initialExpression) ? 'result' : 'editing',
  });
  useAutosave(display.expression, expression => saveDraftExpression(database, expression));

  function setExpression(expression: string, previousResult?: CalculationResult) {
    if (requestAccess()) updateValue(() => ({ expression, previousResult, status: 'editing' }));
  }

  function completeOperation({ expression, evaluation }: Operation) {
    if (expression === '' || !requestAccess()) return;
    if ('errorCode' in evaluation) {
      updateValue(current => ({ ...current, status: evaluation.errorCode }));
      return;
    }
    const result = evaluation.value.toFixed();
    updateValue(() => ({ expression: result, status: 'result', previousResult: evaluation }));
    if (result === expression) return;
    const calculation = {
      id: cryptography.createUuid(),
      expression,
      result,
      createdAt: clock.getTimeMs(),
    };
    saveCalculation(database, calculation).catch(reportError);
  }

  function pressKey(key: string) {
    const { expression, status, previousResult } = display;
    if (key === '=') completeOperation(createOperation(expression, previousResult));
    else if (key === 'clear') setExpression('');
    else if (key === 'backspace') setExpression(expression.slice(0, -1), previousResult);
    else if (status === 'result' && /[\d.(]/.test(key)) setExpression(appendKey('', key));
    else setExpression(appendKey(expression, key), previousResult);
  }

  /** Applies a VAT or rounding operation to the value of the expression on the display. */
  function applyOperation(getOperation: (amount: CalculationResult) => Operation) {
    const operation = createOperation(display.expression, display.previousResult);
    completeOperation(
      'value' in operation.evaluation ? getOperation(operation.evaluation) : operation,
    );
  }

  /** Uses an earlier result as the missing operand, or else as the new expression. */
  function insertResult(result: string) {
    const { expression, previousResult } = display;
    if (/[-+*/(]$/.test(expression)) setExpression(expression + result, previousResult);
    else setExpression(result);
  }

  return { display, pressKey, applyOperation, insertResult, undoChange, canUndo };
}
