import {
  checkReceiptValues,
  createDeadlineInput,
  createReceiptFields,
} from '../../../content/calculators/receiptFields';
import { LETTER_FORM_TEXTS } from '../../../content/letters/formTexts';
import type { DeadlineResult } from '../../domain/calculators/calculateDeadline';
import type { DeadlineType } from '../../domain/calculators/deadlineRules';
import type { CalendarDate } from '../../domain/calendarDate';
import type { UnknownValues } from '../../domain/forms/condition';
import {
  defineForm,
  type FormInputs,
  type FormValues,
  type RuleIssue,
} from '../../domain/forms/FormDefinition';
import type { LetterAnalysis } from '../../domain/letters/analyzeLetter';
import { findSpecialCase } from '../../domain/letters/findSpecialCase';
import { calculateLetterDeadline, getEmploymentEndDate } from '../../domain/letters/letterDeadline';
import { DEADLINE_TYPES_BY_LETTER_TYPE, LETTER_TYPES } from '../../domain/letters/letterTypes';
import { formatOptionalDate } from '../../domain/letters/prefill';

const RECEIPT_DATE_KEYS = ['deliveryDate', 'attemptDate', 'collectedDate', 'letterDate'] as const;

// Cantonal holidays can only extend a deadline, so the confirmation does not ask for them.
const { cantonalHolidays: _cantonalHolidays, ...RECEIPT_FIELDS } =
  createReceiptFields(getDeadlineType);

export const LETTER_FIELDS = {
  letterType: {
    kind: 'select',
    label: LETTER_FORM_TEXTS.letterType,
    options: LETTER_FORM_TEXTS.letterTypes,
  },
  ...RECEIPT_FIELDS,
} as const;

export type LetterValues = FormValues<typeof LETTER_FIELDS>;

interface LetterDeadline {
  deadlineType: DeadlineType;
  result: DeadlineResult;
}

function getDeadlineType(values: UnknownValues): DeadlineType | undefined {
  const letterType = LETTER_TYPES.find(type => type === values.letterType);
  return letterType && DEADLINE_TYPES_BY_LETTER_TYPE[letterType];
}

export function createLetterForm(today: CalendarDate) {
  return defineForm({
    fields: LETTER_FIELDS,
    checkValues: values => [...checkReceiptValues(values), ...checkFutureDates(values, today)],
  });
}

/** A receipt date after today is misread or mistyped, and would make the deadline too late. */
function checkFutureDates(values: LetterValues, today: CalendarDate): RuleIssue[] {
  return RECEIPT_DATE_KEYS.filter(key => (values[key] ?? today) > today).map(path => ({
    path,
    severity: 'error',
    message: LETTER_FORM_TEXTS.futureDate,
  }));
}

/** Returns the inputs that the text of the letter suggests, for the user to confirm. */
export function suggestInputs(analysis: LetterAnalysis): FormInputs {
  const { letterDate, serviceDate, premiumYear } = analysis.details;
  return {
    letterType: analysis.letterType,
    receiptMethod: serviceDate ? 'handedOver' : 'unknown',
    deliveryDate: formatOptionalDate(serviceDate),
    letterDate: formatOptionalDate(letterDate),
    employmentEndDate: formatOptionalDate(getEmploymentEndDate(analysis)),
    premiumYear,
  };
}

/** Returns true if inputs.employmentEndDate comes from neither the letter nor the user. */
export function isEndDateEstimated(analysis: LetterAnalysis, inputs: FormInputs): boolean {
  const suggestedDate = getEmploymentEndDate(analysis);
  return (
    suggestedDate !== analysis.details.statedEndDate &&
    inputs.employmentEndDate === formatOptionalDate(suggestedDate)
  );
}

/** Returns null if the letter starts no deadline that the app can compute. */
export function getLetterDeadline(
  analysis: LetterAnalysis,
  values: LetterValues,
): LetterDeadline | null {
  const deadlineType = DEADLINE_TYPES_BY_LETTER_TYPE[values.letterType];
  if (!deadlineType) return null;
  const input = createDeadlineInput(deadlineType, { ...values, cantonalHolidays: [] });
  const specialCase = findSpecialCase(analysis, values.letterType);
  const result = calculateLetterDeadline(analysis.letter, input, specialCase);
  return result && { deadlineType, result };
}
