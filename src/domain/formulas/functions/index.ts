import type { FormulaFunction } from '../FunctionCall';
import { AGGREGATE_FUNCTIONS } from './aggregates';
import { ARRAY_FUNCTIONS } from './arrays';
import { CONDITIONAL_AGGREGATE_FUNCTIONS } from './conditionalAggregates';
import { DATE_FUNCTIONS } from './dates';
import { LIBRARY_FUNCTIONS } from './library';
import { LOGICAL_FUNCTIONS } from './logic';
import { LOOKUP_FUNCTIONS } from './lookups';
import { MATH_FUNCTIONS } from './math';
import { REFERENCE_FUNCTIONS } from './references';
import { TEXT_FUNCTIONS } from './text';
import { WORKDAY_FUNCTIONS } from './workdays';

/** The allowlist: a formula that calls any other function is unsupported. */
export const FUNCTIONS: ReadonlyMap<string, FormulaFunction> = new Map(
  Object.entries({
    ...AGGREGATE_FUNCTIONS,
    ...ARRAY_FUNCTIONS,
    ...CONDITIONAL_AGGREGATE_FUNCTIONS,
    ...DATE_FUNCTIONS,
    ...LIBRARY_FUNCTIONS,
    ...LOGICAL_FUNCTIONS,
    ...LOOKUP_FUNCTIONS,
    ...MATH_FUNCTIONS,
    ...REFERENCE_FUNCTIONS,
    ...TEXT_FUNCTIONS,
    ...WORKDAY_FUNCTIONS,
  }),
);
