import { calculateRentIncreaseTiming } from '../../../src/domain/calculators/calculateRentIncreaseTiming';
import type { CalendarDate } from '../../../src/domain/calendarDate';
import type { FormValues } from '../../../src/domain/forms/FormDefinition';
import { createLeaseTerms } from '../../calculators/leaseTermsFields';
import { computeChallengeDeadline } from '../common/housing/challengeDeadline';
import { computeRentCalculation } from '../common/housing/rentCalculation';
import type { fields } from './fields';

type Values = FormValues<typeof fields>;

export function computeValues(values: Values, today: CalendarDate) {
  const deadline = computeChallengeDeadline('rentIncreaseChallenge', values, today);
  const calculation = findCalculation(values);
  const calculatedRent = calculation?.calculatedRent;
  const isCalculated = calculatedRent !== undefined;
  return {
    ...deadline,
    ...calculation,
    isVoid: !values.usesOfficialForm || !values.hasReasons || values.hasTerminationThreat,
    exceedsCalculation: isCalculated && values.demandedRent > calculatedRent,
    claimsReduction: isCalculated && values.requestsReduction && calculatedRent < values.netRent,
    postponedDate: findPostponedDate(values, deadline.serviceDate ?? values.letterDate),
  };
}

/** Returns null while the calculation's fields are hidden. */
function findCalculation(values: Values) {
  const {
    rentType,
    lastFixingDate,
    calculationDate,
    newReferenceRate,
    costPercentPerYear = 0,
  } = values;
  if (!rentType || !lastFixingDate || !calculationDate || newReferenceRate === undefined)
    return null;
  return computeRentCalculation({
    ...values,
    rentType,
    lastFixingDate,
    calculationDate,
    newReferenceRate,
    costPercentPerYear,
  });
}

/** Returns the first possible effective date if the increase arrived too late for the stated one. */
function findPostponedDate(values: Values, receiptDate?: CalendarDate): CalendarDate | null {
  const { propertyType, endDates, statedEffectiveDate } = values;
  if (!propertyType || !endDates || !receiptDate) return null;
  const timing = calculateRentIncreaseTiming({
    ...createLeaseTerms({ ...values, propertyType, endDates }),
    receiptDate,
    statedEffectiveDate,
  });
  return timing.status !== 'unsupported' && timing.isLate ? timing.earliestEffectiveDate : null;
}
