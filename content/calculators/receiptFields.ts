import {
  type DeadlineInput,
  MAX_COURT_DAY_COUNT,
} from '../../src/domain/calculators/calculateDeadline';
import { checkDateOrder } from '../../src/domain/calculators/checkDateOrder';
import {
  DEADLINE_TYPES,
  type DeadlineType,
  startsWithReceipt,
} from '../../src/domain/calculators/deadlineRules';
import type { Receipt } from '../../src/domain/calculators/findServiceDate';
import type { CalendarDate } from '../../src/domain/calendarDate';
import type { UnknownValues } from '../../src/domain/forms/condition';
import type { FormValues, RuleIssue } from '../../src/domain/forms/FormDefinition';
import { RECEIPT_TEXTS as TEXTS } from './receiptTexts';
import { SHARED_TEXTS } from './sharedTexts';

export const HAS_COLLECTION_SLIP = { receiptMethod: 'collectionSlip' };

/** Asks how and when a letter arrived. Calculators and templates share the keys, so one prefills the other. */
export const RECEIPT_FIELDS = {
  receiptMethod: {
    kind: 'select',
    label: TEXTS.receiptMethod,
    options: TEXTS.receiptMethods,
  },
  letterDate: { kind: 'date', label: TEXTS.letterDate, when: { receiptMethod: 'unknown' } },
  deliveryDate: {
    kind: 'date',
    label: TEXTS.deliveryDate,
    hint: TEXTS.deliveryDateHint,
    when: { receiptMethod: ['handedOver', 'letterbox'] },
  },
  attemptDate: { kind: 'date', label: TEXTS.attemptDate, when: HAS_COLLECTION_SLIP },
  collectedDate: {
    kind: 'date',
    label: TEXTS.collectedDate,
    isOptional: true,
    when: HAS_COLLECTION_SLIP,
  },
} as const;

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
    ...RECEIPT_FIELDS,
    receiptMethod: {
      ...RECEIPT_FIELDS.receiptMethod,
      when: matchTypes(...DEADLINE_TYPES.filter(startsWithReceipt)),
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

export type ReceiptDates = Partial<Record<keyof Receipt, CalendarDate>>;
type ReceiptValues = FormValues<ReturnType<typeof createReceiptFields>>;

/** The cross-field rules of the receipt fields, for a form's checkValues. */
export function checkReceiptValues({
  attemptDate,
  firstCollectionDate,
  collectedDate,
}: ReceiptDates): RuleIssue[] {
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
