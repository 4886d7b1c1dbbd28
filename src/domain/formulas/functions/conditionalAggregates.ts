import { getCellCount } from '../../spreadsheet/cellRange';
import type { FunctionCall, FunctionTable } from '../FunctionCall';
import { flattenMatrix } from '../matrix';
import { ERRORS, isReference, type Scalar } from '../values';
import { REDUCERS } from './aggregates';
import { filterNumbers, sumNumbers } from './collectNumbers';
import { createCriterionPredicate, type Predicate } from './criteria';

interface Condition {
  values: readonly Scalar[];
  isMatch: Predicate;
}

function getCondition(call: FunctionCall, rangeIndex: number): Condition {
  return {
    values: flattenMatrix(call.getMatrix(rangeIndex)),
    isMatch: createCriterionPredicate(call.getScalar(rangeIndex + 1)),
  };
}

function getConditions(call: FunctionCall, startIndex: number): Condition[] {
  return call.listIndexes(startIndex, 2).map(index => getCondition(call, index));
}

function filterByConditions(values: readonly Scalar[], conditions: Condition[]): Scalar[] {
  if (conditions.some(condition => condition.values.length !== values.length)) throw ERRORS.value;
  return values.filter((_, index) =>
    conditions.every(condition => condition.isMatch(condition.values[index] ?? null)),
  );
}

function countMatches(call: FunctionCall, conditions: Condition[]): number {
  const operand = call.getOperand(0, true);
  const values = call.getValues(0);
  // A whole column is read only as far as it is used; the cells beyond are empty.
  const clippedCount = isReference(operand) ? getCellCount(call.getArea(0)) - values.length : 0;
  const matchesEmptyCell = conditions.every(condition => condition.isMatch(null));
  return filterByConditions(values, conditions).length + (matchesEmptyCell ? clippedCount : 0);
}

/** For SUMIF and AVERAGEIF, whose value range takes the size of the criterion range. */
function selectByOneCondition(call: FunctionCall): number[] {
  const condition = getCondition(call, 0);
  if (!call.hasArgument(2)) return filterNumbers(condition.values.filter(condition.isMatch));
  const { top, left, bottom, right } = call.getArea(0);
  const start = call.getArea(2);
  const area = { ...start, bottom: start.top + bottom - top, right: start.left + right - left };
  return filterNumbers(
    filterByConditions(flattenMatrix(call.context.reader.readArea(area)), [condition]),
  );
}

function selectByConditions(call: FunctionCall): number[] {
  return filterNumbers(
    filterByConditions(flattenMatrix(call.getMatrix(0)), getConditions(call, 1)),
  );
}

export const CONDITIONAL_AGGREGATE_FUNCTIONS: FunctionTable = {
  COUNTIF: call => countMatches(call, [getCondition(call, 0)]),
  COUNTIFS: call => countMatches(call, getConditions(call, 0)),
  COUNTBLANK: call =>
    countMatches(call, [{ values: call.getValues(0), isMatch: createCriterionPredicate('') }]),
  SUMIF: call => sumNumbers(selectByOneCondition(call)),
  AVERAGEIF: call => REDUCERS.AVERAGE(selectByOneCondition(call)),
  SUMIFS: call => sumNumbers(selectByConditions(call)),
  AVERAGEIFS: call => REDUCERS.AVERAGE(selectByConditions(call)),
  MAXIFS: call => REDUCERS.MAX(selectByConditions(call)),
  MINIFS: call => REDUCERS.MIN(selectByConditions(call)),
};
