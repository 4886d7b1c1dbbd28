import type { TFunction } from 'i18next';
import type { Figure } from '../../common/calculators/Headline';
import type { DeadlineResult } from '../../domain/calculators/calculateDeadline';
import type { DeadlineType, Delivery } from '../../domain/calculators/deadlineRules';
import type { Explanation, Refusal } from '../../domain/calculators/explanation';
import type { CalendarDate } from '../../domain/calendarDate';
import type { Fields, FormDefinition, FormValues } from '../../domain/forms/FormDefinition';
import type { FormText } from '../../domain/forms/localizedText';
import type { TemplateLink } from './templateLinks';

export type Translate = TFunction<'calculators'>;

/** A deadline that follows from a result, which the user can save. */
export interface FollowUpDeadline {
  title: FormText;
  recommendedDate: CalendarDate;
  deadlineDate: CalendarDate;
  delivery: Delivery | null;
}

export interface Summary {
  status: 'summary';
  headline: Figure;
  details?: Figure[];
  explanation: Explanation;
  deadline?: FollowUpDeadline;
  template?: TemplateLink;
  /** For a user on the other side of the case. */
  alternativeTemplate?: TemplateLink;
}

interface DeadlineOutcome {
  status: 'deadline';
  deadlineType: DeadlineType;
  result: DeadlineResult;
  template?: TemplateLink;
}

/** What the result screen shows. */
export type Outcome = Summary | DeadlineOutcome | Refusal;

export interface Calculator<F extends Fields = Fields> {
  form: FormDefinition<F>;
  getOutcome: (values: FormValues<F>, t: Translate) => Outcome;
}

/** Checks getOutcome against the form's value types, then erases them for the shared screens. */
export function defineCalculator<F extends Fields>(calculator: Calculator<F>): Calculator {
  return calculator as unknown as Calculator;
}
