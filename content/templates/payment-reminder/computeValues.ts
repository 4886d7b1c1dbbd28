import { calculateDefaultInterest } from '../../../src/domain/calculators/calculateDefaultInterest';
import { addDays } from '../../../src/domain/calendarDate';
import type { FormValues } from '../../../src/domain/forms/FormDefinition';
import { formatAmount, formatMoney } from '../../../src/domain/money';
import { preparePayment } from '../../../src/domain/qrBill/preparePayment';
import type { fields } from './fields';

/** Charges interest up to the date of the letter. Amounts are formatted here, as they may be in EUR. */
export function computeValues(values: FormValues<typeof fields>) {
  const {
    principal,
    signingDate,
    defaultDate = signingDate,
    ratePercent,
    payments,
    agreedFee = 0,
  } = values;
  const result = calculateDefaultInterest({
    principal: principal / 100,
    defaultDate,
    endDate: signingDate,
    ratePercent,
    payments: payments.map(({ date, amount }) => ({ date, amount: amount / 100 })),
  });
  // The calculator refuses only a defaultDate after signingDate, which a rule reports.
  const isValid = result.status === 'valid';
  const outstandingCents = isValid ? Math.round(result.outstandingTotal * 100) : principal;
  const interestCents = isValid ? Math.round(result.totalInterest * 100) : 0;
  const totalCents = outstandingCents + agreedFee;
  return {
    ...preparePayment({ ...values, totalCents }),
    isSettled: principal > 0 && outstandingCents === 0,
    hasInterest: interestCents > 0,
    hasStatement: interestCents > 0 || agreedFee > 0 || payments.length > 0,
    interestStartDate: addDays(defaultDate, 1),
    newDueDate: addDays(signingDate, values.termDays),
    principalText: formatAmount(principal),
    interestText: formatAmount(interestCents),
    feeText: formatAmount(agreedFee),
    paidText: formatAmount(payments.reduce((sum, payment) => sum - payment.amount, 0)),
    totalText: formatMoney(totalCents, values.currency),
  };
}
