import type { Condition } from '../../../src/domain/forms/condition';
import type { LocalizedText } from '../../../src/domain/forms/localizedText';
import type { NextStep } from '../../../src/domain/templates/Template';

/** Each task is an item of the check list. One with a deadline is also a next step. */
export interface TaskSection {
  when?: Condition;
  heading: LocalizedText;
  tasks: readonly NextStep[];
}
