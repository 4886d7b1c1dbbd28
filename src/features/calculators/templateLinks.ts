import type { DeadlineResult } from '../../domain/calculators/calculateDeadline';
import type { DeadlineType } from '../../domain/calculators/deadlineRules';
import { findInheritingLine, type Relatives } from '../../domain/calculators/findInheritingLine';
import { type CalendarDate, formatDate } from '../../domain/calendarDate';
import type { UnknownValues } from '../../domain/forms/condition';
import type { Fields, FormInputs } from '../../domain/forms/FormDefinition';
import { convertValuesToInputs } from './formatValues';

export interface TemplateLink {
  templateId:
    | 'administrative-objection'
    | 'debt-collector-dispute'
    | 'debt-enforcement-request'
    | 'dismissal-objection'
    | 'health-insurance-cancellation'
    | 'lease-termination-challenge'
    | 'payment-order-objection'
    | 'payment-reminder'
    | 'penalty-order-objection'
    | 'rent-increase-challenge'
    | 'rent-reduction-request'
    | 'termination-notice'
    | 'will-draft';
  /** Template inputs that the calculator's form lacks or names differently. */
  extraInputs?: FormInputs;
}

const TEMPLATE_ID_BY_DEADLINE_TYPE: Partial<Record<DeadlineType, TemplateLink['templateId']>> = {
  paymentOrderObjection: 'payment-order-objection',
  rentIncreaseChallenge: 'rent-increase-challenge',
  leaseTerminationChallenge: 'lease-termination-challenge',
  penaltyOrderObjection: 'penalty-order-objection',
  taxAssessmentObjection: 'administrative-objection',
  socialInsuranceObjection: 'administrative-objection',
  abusiveDismissalObjection: 'dismissal-objection',
  healthInsuranceCancellation: 'health-insurance-cancellation',
};

export function findDeadlineTemplate(
  deadlineType: DeadlineType,
  result: DeadlineResult,
): TemplateLink | undefined {
  const templateId = TEMPLATE_ID_BY_DEADLINE_TYPE[deadlineType];
  if (!templateId || result.status !== 'valid') return undefined;
  // The letter's date is only a lower bound, so a reply must not state it as the day of service.
  if (result.isEarliest || !result.triggerDate) return { templateId };
  const dateKey = deadlineType === 'abusiveDismissalObjection' ? 'statedEndDate' : 'deliveryDate';
  return { templateId, extraInputs: { [dateKey]: formatDate(result.triggerDate) } };
}

/** For a calculator that asks only for the day of receipt, not how the letter arrived. */
export function createChallengeTemplate(
  templateId: 'lease-termination-challenge' | 'rent-increase-challenge',
  receiptDate: CalendarDate,
  extraInputs?: FormInputs,
): TemplateLink {
  return {
    templateId,
    extraInputs: {
      receiptMethod: 'handedOver',
      deliveryDate: formatDate(receiptDate),
      ...extraInputs,
    },
  };
}

export function createWillTemplate(relatives: Relatives): TemplateLink {
  const hasParentalLine = findInheritingLine(relatives).kind === 'parentalLine';
  return {
    templateId: 'will-draft',
    extraInputs: { childCount: relatives.children?.length, hasParentalLine },
  };
}

/** Passes each of the calculator's values under its field key. A template ignores unknown keys. */
export function createTemplateInputs(
  { extraInputs }: TemplateLink,
  fields: Fields,
  values: UnknownValues,
): FormInputs {
  return { ...convertValuesToInputs(fields, values), ...extraInputs };
}
