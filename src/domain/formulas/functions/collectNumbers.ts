import { toNumber } from '../coercion';
import type { FunctionCall } from '../FunctionCall';
import { addNumbers } from '../operators';
import { FormulaError, isReference, type Scalar } from '../values';

/** Returns the numbers among values, and throws the first error value. */
export function filterNumbers(values: readonly Scalar[]): number[] {
  const numbers: number[] = [];
  for (const value of values) {
    if (typeof value === 'number') numbers.push(value);
    else if (value instanceof FormulaError) throw value;
  }
  return numbers;
}

export function isScalarArgument(call: FunctionCall, index: number): boolean {
  const operand = call.getOperand(index, true);
  return !isReference(operand) && !Array.isArray(operand);
}

/** As in SUM: text and booleans are skipped in ranges, but converted when given directly. */
export function collectNumbers(call: FunctionCall, indexes = call.listIndexes()): number[] {
  let numbers: number[] = [];
  for (const index of indexes) {
    const values = call.getValues(index);
    numbers = numbers.concat(
      isScalarArgument(call, index) ? values.map(toNumber) : filterNumbers(values),
    );
  }
  return numbers;
}

export function sumNumbers(numbers: readonly number[]): number {
  return numbers.reduce(addNumbers, 0);
}

export function sumArgument(call: FunctionCall, index: number): number {
  const operand = call.getOperand(index, true);
  return sumNumbers(
    isReference(operand)
      ? operand.areas.map(area => call.context.reader.sumArea(area))
      : collectNumbers(call, [index]),
  );
}
