import type { CalculatorId } from '../../domain/calculators/catalog';
import type { UnknownValues } from '../../domain/forms/condition';
import type { FormInputs } from '../../domain/forms/FormDefinition';

export interface CalculatorParams {
  calculatorId: CalculatorId;
  /** Inputs from a letter that the calculator does not ask for and passes on to its template. */
  replyInputs?: FormInputs;
}

export type CalculatorsRoute =
  /** initialValues holds field values as a user would type them, by key. */
  | (CalculatorParams & { name: 'legalCalculator'; initialValues?: FormInputs })
  /** values are the parsed values of that calculator's form. */
  | (CalculatorParams & { name: 'calculatorResult'; values: UnknownValues });
