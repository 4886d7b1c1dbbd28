import type { DeadlineType } from '../calculators/deadlineRules';

export const LETTER_TYPES = [
  'payment-order',
  'debt-collector-demand',
  'rent-increase',
  'lease-termination',
  'dismissal',
  'health-premium-notice',
  'tax-assessment',
  'social-insurance-decision',
  'penalty-order',
  'invoice',
  'other',
] as const;

export type LetterType = (typeof LETTER_TYPES)[number];

/** A type without an entry starts no statutory deadline. */
export const DEADLINE_TYPES_BY_LETTER_TYPE: Partial<Record<LetterType, DeadlineType>> = {
  'payment-order': 'paymentOrderObjection',
  'rent-increase': 'rentIncreaseChallenge',
  'lease-termination': 'leaseTerminationChallenge',
  dismissal: 'abusiveDismissalObjection',
  'health-premium-notice': 'healthInsuranceCancellation',
  'tax-assessment': 'taxAssessmentObjection',
  'social-insurance-decision': 'socialInsuranceObjection',
  'penalty-order': 'penaltyOrderObjection',
};

/** The evidence for one letter type. Every pattern comes from compilePattern. */
export interface TypePatterns {
  /** Names the type in the letterhead or the subject. */
  title: RegExp;
  /** The sentence that performs the legal act. */
  statement: RegExp;
  /** Wording that suggests the act, and needs more support than a statement. */
  hint?: RegExp;
  /** The letter calls itself by the title, often in a conditional sentence: "diese Verfügung". */
  selfReference?: RegExp;
  /** The kind of sender, in the letterhead. */
  issuer?: RegExp;
  /** The instructions for an objection. */
  remedy?: RegExp;
  /** Words of the subject area. At least one must occur. */
  topic: RegExp;
  /** Names a similar letter that is not of this type. */
  conflictingTitle: RegExp;
  conflictingStatement?: RegExp;
}
