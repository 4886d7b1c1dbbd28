import type Big from 'big.js';
import { useAccess } from '../../common/access/useAccess';
import { useAutosave } from '../../common/useAutosave';
import { useErrorReporter } from '../../common/useErrorReporter';
import { useUndoableState } from '../../common/useUndoableState';
import { saveCalculation, saveDraftExpression } from '../../database/calculations';
import { createOperation, type Operation } from '../../domain/arithmetic/amountOperations';
import { appendKey } from '../../domain/arithmetic/editExpression';
import {
  evaluateExpression,
  type ExpressionErrorCode,
} from '../../domain/arithmetic/evaluateExpression';
import { useServices } from '../../services/useServices';

export interface DisplayState {
  expression: string;
  /** After a `result`, a digit starts a new expression and an operator continues from it. */
  status: 'editing' | 'result' | ExpressionErrorCode;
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

  function editExpression(getExpression: (current: DisplayState) => string) {
    if (!requestAccess()) return;
    updateValue(current => ({ expression: getExpression(current), status: 'editing' }));
  }

  function completeOperation({ expression, evaluation }: Operation) {
    if (expression === '' || !requestAccess()) return;
    if ('errorCode' in evaluation) {
      updateValue(current => ({ ...current, status: evaluation.errorCode }));
      return;
    }
    const result = evaluation.value.toFixed();
    updateValue(() => ({ expression: result, status: 'result' }));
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
    if (key === '=') completeOperation(createOperation(display.expression));
    else if (key === 'clear') editExpression(() => '');
    else if (key === 'backspace') editExpression(({ expression }) => expression.slice(0, -1));
    else
      editExpression(({ expression, status }) =>
        appendKey(status === 'result' && /[\d.(]/.test(key) ? '' : expression, key),
      );
  }

  /** Applies a VAT or rounding operation to the value of the expression on the display. */
  function applyOperation(getOperation: (amount: Big) => Operation) {
    const { expression } = display;
    const evaluation = evaluateExpression(expression);
    completeOperation(
      'value' in evaluation ? getOperation(evaluation.value) : { expression, evaluation },
    );
  }

  /** Uses an earlier result as the missing operand, or else as the new expression. */
  function insertResult(result: string) {
    editExpression(({ expression }) =>
      /[-+*/(]$/.test(expression) ? expression + result : result,
    );
  }

  return { display, pressKey, applyOperation, insertResult, undoChange, canUndo };
}
