import { getTermEndDate } from '../../../src/domain/calculators/periods';
import { calculateDeadline } from '../../../src/domain/calculators/calculateDeadline';
import type { FormValues } from '../../../src/domain/forms/FormDefinition';
import type { fields } from './fields';

/** OR 257e II. */
const MAX_DEPOSIT_MONTH_COUNT = 3;
/** OR 269b and 269c. */
const MIN_TERM_MONTHS_BY_RENT_TYPE = { indexedRent: 60, steppedRent: 36 };

export function computeValues(values: FormValues<typeof fields>) {
  const { netRent, rentType, rentSteps, ancillaryCosts, leaseStartDate } = values;
  const grossRent = ancillaryCosts.reduce((total, { amount }) => total + amount, netRent);
  const firstEndDate = values.fixedEndDate ?? values.minimumTermEndDate ?? leaseStartDate;
  const requiredEndDate =
    rentType === 'ordinary'
      ? null
      : getTermEndDate(leaseStartDate, MIN_TERM_MONTHS_BY_RENT_TYPE[rentType]);
  const challenge = calculateDeadline({
    deadlineType: 'initialRentChallenge',
    eventDate: leaseStartDate,
  });
  return {
    grossRent,
    maxDeposit: grossRent * MAX_DEPOSIT_MONTH_COUNT,
    hasAdvanceCosts: ancillaryCosts.some(({ billing }) => billing === 'advance'),
    hasFlatCosts: ancillaryCosts.some(({ billing }) => billing === 'flat'),
    requiredEndDate,
    isTermTooShort: requiredEndDate !== null && firstEndDate < requiredEndDate,
    rentSchedule: rentSteps.map((step, index) => ({
      ...step,
      stepRent: rentSteps
        .slice(0, index + 1)
        .reduce((rent, { increase }) => rent + increase, netRent),
    })),
    challengeDate: challenge.status === 'valid' ? challenge.deadlineDate : null,
  };
}
