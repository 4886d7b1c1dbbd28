import { type CalculationResult, evaluateExpression, type Evaluation } from './evaluateExpression';

/** An evaluation and the expression that the history shows for it. */
export interface Operation {
  expression: string;
  evaluation: Evaluation;
}

export function createOperation(expression: string, previousResult?: CalculationResult): Operation {
  return { expression, evaluation: evaluateExpression(expression, previousResult) };
}

export function addVat(netAmount: CalculationResult, ratePercent: string): Operation {
  return createOperation(`${netAmount.value.toFixed()}+${ratePercent}%`, netAmount);
}

/** Divides by 1 plus the rate; subtracting the percentage would give too low a net amount. */
export function removeVat(grossAmount: CalculationResult, ratePercent: string): Operation {
  return createOperation(`${grossAmount.value.toFixed()}/(1+${ratePercent}%)`, grossAmount);
}

/** Rounds half away from zero to CHF 0.05. */
export function roundAmount(amount: CalculationResult): Operation {
  const value = amount.value.times(20).round().div(20);
  return {
    expression: `${amount.value.toFixed()} → 0.05`,
    evaluation: { value, unroundedValue: value },
  };
}
