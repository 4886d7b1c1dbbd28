import type { LetterType, TypePatterns } from '../../../src/domain/letters/letterTypes';
import { PENALTY_ORDER, SOCIAL_INSURANCE_DECISION, TAX_ASSESSMENT } from './authorities';
import { DEBT_COLLECTOR_DEMAND, INVOICE, PAYMENT_ORDER } from './debts';
import { DISMISSAL } from './employment';
import { HEALTH_PREMIUM_NOTICE } from './healthInsurance';
import { LEASE_TERMINATION, RENT_INCREASE } from './housing';

export const TYPE_PATTERNS: Record<Exclude<LetterType, 'other'>, TypePatterns> = {
  'payment-order': PAYMENT_ORDER,
  'debt-collector-demand': DEBT_COLLECTOR_DEMAND,
  'rent-increase': RENT_INCREASE,
  'lease-termination': LEASE_TERMINATION,
  dismissal: DISMISSAL,
  'health-premium-notice': HEALTH_PREMIUM_NOTICE,
  'tax-assessment': TAX_ASSESSMENT,
  'social-insurance-decision': SOCIAL_INSURANCE_DECISION,
  'penalty-order': PENALTY_ORDER,
  invoice: INVOICE,
};
