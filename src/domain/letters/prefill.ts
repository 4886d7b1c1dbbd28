import type { CalculatorId } from '../calculators/catalog';
import { type CalendarDate, formatDate } from '../calendarDate';
import type { FormInputs } from '../forms/FormDefinition';
import { formatAmount } from '../money';
import type { LetterDetails } from './analyzeLetter';
import type { SpecialCase } from './findSpecialCase';
import type { LetterType } from './letterTypes';

/** What the user has confirmed about a letter. */
export interface LetterAnswers {
  letterType: LetterType;
  receiptMethod?: string;
  letterDate?: CalendarDate;
  deliveryDate?: CalendarDate;
  attemptDate?: CalendarDate;
  firstCollectionDate?: CalendarDate;
  collectedDate?: CalendarDate;
  employmentEndDate?: CalendarDate;
  premiumYear?: number;
}

export interface ReplyPrefill {
  templateId: string;
  initialValues: FormInputs;
}

export interface CalculatorPrefill {
  calculatorId: Extract<CalculatorId, 'rentChange' | 'employmentNotice' | 'deadline'>;
  initialValues: FormInputs;
}

export function formatOptionalDate(date?: CalendarDate): string | undefined {
  return date && formatDate(date);
}

/** Returns the reply template with its inputs as a user would type them, or null for a type without one. */
export function createReplyPrefill(
  answers: LetterAnswers,
  details: LetterDetails,
): ReplyPrefill | null {
  const { sender, addressee, caseNumber, creditor, premises, landlord, statedReasons } = details;
  const receipt = {
    receiptMethod: answers.receiptMethod,
    letterDate: formatOptionalDate(answers.letterDate ?? details.letterDate),
    deliveryDate: formatOptionalDate(answers.deliveryDate),
    attemptDate: formatOptionalDate(answers.attemptDate),
    collectedDate: formatOptionalDate(answers.collectedDate),
  };
  const decision = { ...receipt, caseNumber, recipient: sender };
  // A tenant's reply goes to the conciliation authority, so the sender is not its recipient.
  const tenancy = { ...receipt, premises, landlord, statedReasons };

  switch (answers.letterType) {
    case 'payment-order':
      return {
        templateId: 'payment-order-objection',
        initialValues: {
          deliveryDate: receipt.deliveryDate ?? receipt.collectedDate,
          caseNumber,
          creditor,
          recipient: sender,
        },
      };
    case 'debt-collector-demand': {
      const items = details.claimItems.map(({ itemType, amountCents }) => ({
        itemType,
        amount: formatAmount(amountCents),
      }));
      return {
        templateId: 'debt-collector-dispute',
        initialValues: {
          letterDate: receipt.letterDate,
          caseNumber,
          creditor,
          items: items.length > 0 ? items : undefined,
          recipient: sender,
        },
      };
    }
    case 'rent-increase':
      return {
        templateId: 'rent-increase-challenge',
        initialValues: {
          ...tenancy,
          ...createRentInputs(details),
          statedEffectiveDate: formatOptionalDate(details.statedEffectiveDate),
        },
      };
    case 'lease-termination':
      return {
        templateId: 'lease-termination-challenge',
        initialValues: {
          ...tenancy,
          firstCollectionDate: formatOptionalDate(answers.firstCollectionDate),
          statedEndDate: formatOptionalDate(details.statedEndDate),
        },
      };
    case 'dismissal':
      return {
        templateId: 'dismissal-objection',
        initialValues: { ...createDismissalInputs(answers, details), recipient: sender },
      };
    case 'health-premium-notice':
      return {
        templateId: 'health-insurance-cancellation',
        initialValues: {
          insuredPersons: [{ name: addressee?.name, policyNumber: details.policyNumber }],
          premiumYear: answers.premiumYear,
          recipient: sender,
        },
      };
    case 'tax-assessment':
      return {
        templateId: 'administrative-objection',
        initialValues: {
          ...decision,
          deadlineType: 'taxAssessmentObjection',
          taxYear: details.taxYear,
        },
      };
    case 'social-insurance-decision':
      return {
        templateId: 'administrative-objection',
        initialValues: { ...decision, deadlineType: 'socialInsuranceObjection' },
      };
    case 'penalty-order':
      return { templateId: 'penalty-order-objection', initialValues: decision };
    case 'invoice':
    case 'other':
      return null;
  }
}

/** Returns the calculator that checks the letter, or null for a type without one. */
export function createCalculatorPrefill(
  answers: LetterAnswers,
  details: LetterDetails,
  specialCase?: SpecialCase,
): CalculatorPrefill | null {
  const letterDate = formatOptionalDate(details.letterDate);
  if (specialCase === 'rentArrears') {
    return {
      calculatorId: 'deadline',
      initialValues: { deadlineType: 'rentArrearsPayment', letterDate },
    };
  }
  if (specialCase) return null;
  switch (answers.letterType) {
    case 'rent-increase':
      return { calculatorId: 'rentChange', initialValues: createRentInputs(details) };
    case 'dismissal':
      return {
        calculatorId: 'employmentNotice',
        initialValues: { ...createDismissalInputs(answers, details), noticeGivenBy: 'employer' },
      };
    case 'other':
      return { calculatorId: 'deadline', initialValues: { letterDate } };
    default:
      return null;
  }
}

function createRentInputs({
  rentCents,
  referenceRate,
  priceIndex,
  letterDate,
}: LetterDetails): FormInputs {
  return {
    netRent: rentCents && formatAmount(rentCents.oldValue),
    demandedRent: rentCents && formatAmount(rentCents.newValue),
    calculationDate: formatOptionalDate(letterDate),
    oldReferenceRate: referenceRate?.oldValue,
    newReferenceRate: referenceRate?.newValue,
    oldPriceIndex: priceIndex?.oldValue,
    newPriceIndex: priceIndex?.newValue,
  };
}

function createDismissalInputs(answers: LetterAnswers, details: LetterDetails): FormInputs {
  return {
    noticeReceiptDate: formatOptionalDate(details.serviceDate),
    statedEndDate: formatOptionalDate(answers.employmentEndDate),
  };
}
