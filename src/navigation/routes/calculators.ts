import type { CalculatorId } from '../../domain/calculators/catalog';
import type { UnknownValues } from '../../domain/forms/condition';

export type CalculatorsRoute =
  /** initialValues holds field values as a user would type them, by key. */
  | { name: 'legalCalculator'; calculatorId: CalculatorId; initialValues?: Record<string, unknown> }
  /** values are the parsed values of that calculator's form. */
  | { name: 'calculatorResult'; calculatorId: CalculatorId; values: UnknownValues };
