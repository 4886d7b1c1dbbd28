import type Big from 'big.js';
import { type Evaluation, evaluateExpression } from './evaluateExpression';

/** An evaluation and the expression that the history shows for it. */
export interface Operation {
  expression: string;
  evaluation: Evaluation;
}

export function createOperation(expression: string): Operation {
  return { expression, evaluation: evaluateExpression(expression) };
}

export function addVat(netAmount: Big, ratePercent: string): Operation {
  return createOperation(`${netAmount.toFixed()}+${ratePercent}%`);
}

/** Divides by 1 plus the rate; subtracting the percentage would give too low a net amount. */
export function removeVat(grossAmount: Big, ratePercent: string): Operation {
  return createOperation(`${grossAmount.toFixed()}/(1+${ratePercent}%)`);
}

/** Rounds half away from zero to CHF 0.05. */
export function roundAmount(amount: Big): Operation {
  const value = amount.times(20).round().div(20);
  return { expression: `${amount.toFixed()} → 0.05`, evaluation: { value } };
}
