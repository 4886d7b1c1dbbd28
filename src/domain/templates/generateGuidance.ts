import type { Delivery } from '../calculators/deadlineRules';
import type { CalendarDate } from '../calendarDate';
import { isConditionMet, type UnknownValues } from '../forms/condition';
import { fillItems } from './createBlocks';
import { fillText } from './fillText';
import { createScope, type Scope, type TemplateContext } from './Scope';
import type { NextStep, Template } from './Template';

export interface FilledStep {
  text: string;
  articleIds: readonly string[];
  deadline: { title: string; dueDate: CalendarDate; delivery: Delivery | null } | null;
}

export interface Guidance {
  warnings: string[];
  nextSteps: FilledStep[];
}

/** Returns what the user must know about a document, the warnings of its form included. */
export function generateGuidance(
  template: Template,
  values: UnknownValues,
  context: TemplateContext,
): Guidance {
  const { rules = [], warnings = [], nextSteps } = template;
  const scope = createScope(template, values, context);
  return {
    warnings: fillItems([...rules, ...warnings], scope, fillText),
    nextSteps: nextSteps
      .filter(step => isConditionMet(step.when, scope.values))
      .map(step => fillStep(step, scope)),
  };
}

function fillStep({ text, articleIds = [], deadline }: NextStep, scope: Scope): FilledStep {
  const dueDate = deadline && scope.values[deadline.dateKey];
  return {
    text: fillText(text, scope),
    articleIds,
    deadline:
      deadline && typeof dueDate === 'string'
        ? { title: fillText(deadline.title, scope), dueDate, delivery: deadline.delivery ?? null }
        : null,
  };
}
