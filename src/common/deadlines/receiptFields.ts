import { RECEIPT_TEXTS as TEXTS } from '../../../content/calculators/receiptTexts';
import { SHARED_TEXTS } from '../../../content/calculators/sharedTexts';
import {
  type DeadlineInput,
  MAX_COURT_DAY_COUNT,
} from '../../domain/calculators/calculateDeadline';
import { checkDateOrder } from '../../domain/calculators/checkDateOrder';
import {
  DEADLINE_TYPES,
  type DeadlineType,
  startsWithReceipt,
} from '../../domain/calculators/deadlineRules';
import type { UnknownValues } from '../../domain/forms/condition';
import type { FormValues, RuleIssue } from '../../domain/forms/FormDefinition';

/**
 * Returns the form fields that ask what started a deadline: how and when a letter arrived, or the
 * date of an event. getDeadlineType receives the values of the form's earlier fields, and its
 * result decides which questions show. With undefined, none does.
 */
export function createReceiptFields(
  getDeadlineType: (values: UnknownValues) => DeadlineType | undefined,
) {
  const matchTypes =
    (...types: DeadlineType[]) =>
    (values: UnknownValues) =>
      types.some(type => type === getDeadlineType(values));
  return {
    receiptMethod: {
      kind: 'select',
      label: TEXTS.receiptMethod,
      options: TEXTS.receiptMethods,
      when: matchTypes(...DEADLINE_TYPES.filter(startsWithReceipt)),
    },
    deliveryDate: {
      kind: 'date',
      label: TEXTS.deliveryDate,
      hint: TEXTS.deliveryDateHint,
      when: { receiptMethod: ['handedOver', 'letterbox'] },
    },
    attemptDate: {
      kind: 'date',
      label: TEXTS.attemptDate,
      when: { receiptMethod: 'collectionSlip' },
    },
    firstCollectionDate: {
      kind: 'date',
      label: TEXTS.firstCollectionDate,
      hint: TEXTS.firstCollectionDateHint,
      isOptional: true,
      when: (values: UnknownValues) =>
        values.receiptMethod === 'collectionSlip' &&
        getDeadlineType(values) === 'leaseTerminationChallenge',
    },
    collectedDate: {
      kind: 'date',
      label: TEXTS.collectedDate,
      isOptional: true,
      when: { receiptMethod: 'collectionSlip' },
    },
    letterDate: { kind: 'date', label: TEXTS.letterDate, when: { receiptMethod: 'unknown' } },
    handoverDate: {
      kind: 'date',
      label: TEXTS.handoverDate,
      when: matchTypes('initialRentChallenge'),
    },
    employmentEndDate: {
      kind: 'date',
      label: TEXTS.employmentEndDate,
      when: matchTypes('abusiveDismissalObjection', 'abusiveDismissalAction'),
    },
    knowledgeDate: {
      kind: 'date',
      label: TEXTS.knowledgeDate,
      when: matchTypes('inheritanceDisclaimer'),
    },
    premiumYear: {
      kind: 'number',
      label: TEXTS.premiumYear,
      min: 2000,
      max: 2199,
      when: matchTypes('healthInsuranceCancellation'),
    },
    dayCount: {
      kind: 'number',
      label: TEXTS.dayCount,
      min: 1,
      max: MAX_COURT_DAY_COUNT,
      when: matchTypes('civilCourt'),
    },
    procedure: {
      kind: 'select',
      label: TEXTS.procedure,
      options: TEXTS.procedures,
      when: matchTypes('civilCourt'),
    },
    cantonalHolidays: {
      kind: 'group',
      label: TEXTS.cantonalHolidays,
      hint: TEXTS.cantonalHolidaysHint,
      itemLabel: TEXTS.holiday,
      addLabel: TEXTS.addHoliday,
      isOptional: true,
      fields: { date: { kind: 'date', label: SHARED_TEXTS.date } },
      when: matchTypes(...DEADLINE_TYPES),
    },
  } as const;
}

export type ReceiptValues = FormValues<ReturnType<typeof createReceiptFields>>;

/** The cross-field rules of the receipt fields, for a form's checkValues. */
export function checkReceiptValues({
  attemptDate,
  firstCollectionDate,
  collectedDate,
}: Omit<ReceiptValues, 'cantonalHolidays'>): RuleIssue[] {
  return [
    ...checkDateOrder('firstCollectionDate', firstCollectionDate, attemptDate),
    ...checkDateOrder('collectedDate', collectedDate, attemptDate),
  ];
}

export function createDeadlineInput(
  deadlineType: DeadlineType,
  values: ReceiptValues,
): DeadlineInput {
  return {
    ...values,
    deadlineType,
    eventDate: values.handoverDate ?? values.employmentEndDate ?? values.knowledgeDate,
    isOrdinaryMail: values.receiptMethod === 'letterbox',
    cantonalHolidays: values.cantonalHolidays.map(holiday => holiday.date),
  };
}
