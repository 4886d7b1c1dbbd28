import type { RentChangeInput } from '../../src/domain/calculators/calculateRentChange';
import { countCompletedMonths } from '../../src/domain/calculators/periods';
import { findReferenceRate } from '../../src/domain/calculators/referenceRate';
import type { FormValues } from '../../src/domain/forms/FormDefinition';
import type { rentChangeForm } from './rentChangeForm';

export type RentChangeValues = FormValues<typeof rentChangeForm.fields>;

/** Returns null if oldReferenceRate is empty and lastFixingDate precedes the series of rates. */
export function createRentChangeInput(values: RentChangeValues): RentChangeInput | null {
  const { lastFixingDate, oldReferenceRate = findReferenceRate(lastFixingDate) } = values;
  if (oldReferenceRate === undefined) return null;
  return {
    ...values,
    ...(values.hasChangedIndexBase && { oldPriceIndexBase: '2020', newPriceIndexBase: '2025' }),
    oldReferenceRate,
    netRent: values.netRent / 100,
    costMonthCount: countCompletedMonths(lastFixingDate, values.calculationDate),
  };
}
