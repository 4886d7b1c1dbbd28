import Big from 'big.js';
import { type CalendarDate, countDaysBetween } from '../calendarDate';
import { formatFrancs, roundToHundredths } from './decimals';
import {
  createRefusal,
  type Explanation,
  type Refusal,
  type Step,
  type Warning,
} from './explanation';
import { sortByDate } from './periods';

export const STATUTORY_INTEREST_PERCENT = 5;
const DAYS_PER_YEAR = 365;

/** Amounts are in francs. */
export interface DefaultInterestInput {
  principal: number;
  /** The day the reminder arrived, or the agreed due date. Interest runs from the next day. */
  defaultDate: CalendarDate;
  endDate: CalendarDate;
  ratePercent?: number;
  payments?: readonly { date: CalendarDate; amount: number }[];
}

export interface DefaultInterest extends Explanation {
  status: 'valid';
  dayCount: number;
  /** Includes interest that payments have covered. */
  totalInterest: number;
  outstandingPrincipal: number;
  outstandingTotal: number;
}

interface Account {
  /** The day up to which interest has been charged. */
  date: CalendarDate;
  /** Negative after an overpayment. */
  principal: Big;
  unpaidInterest: Big;
  totalInterest: Big;
  steps: Step[];
}

/** Returns simple interest on actual days over 365. A payment covers interest first (OR 85, 104, 105). */
export function calculateDefaultInterest(input: DefaultInterestInput): DefaultInterest | Refusal {
  const {
    principal,
    defaultDate,
    endDate,
    ratePercent = STATUTORY_INTEREST_PERCENT,
    payments = [],
  } = input;
  if (endDate < defaultDate) return createRefusal('dateOrder');
  if (principal < 0 || ratePercent < 0 || payments.some(({ amount }) => amount < 0))
    return createRefusal('outOfRange');

  const account: Account = {
    date: defaultDate,
    principal: new Big(principal),
    unpaidInterest: new Big(0),
    totalInterest: new Big(0),
    steps: [],
  };
  const countedPayments = payments.filter(({ date }) => date <= endDate);
  for (const { date, amount } of sortByDate(countedPayments, payment => payment.date)) {
    chargeInterest(account, date, ratePercent);
    creditPayment(account, date, new Big(amount));
  }
  chargeInterest(account, endDate, ratePercent);

  const isOverpaid = account.principal.lt(0);
  const outstandingPrincipal = isOverpaid ? new Big(0) : account.principal;
  const warnings: Warning[] = [{ code: 'defaultStart' }];
  if (isOverpaid)
    warnings.push({
      code: 'overpayment',
      values: { amount: formatFrancs(account.principal.abs()) },
    });
  if (countedPayments.length < payments.length)
    warnings.push({ code: 'laterPayment', values: { endDate } });
  return {
    status: 'valid',
    dayCount: countDaysBetween(defaultDate, endDate),
    totalInterest: roundToHundredths(account.totalInterest),
    outstandingPrincipal: roundToHundredths(outstandingPrincipal),
    outstandingTotal: roundToHundredths(outstandingPrincipal.plus(account.unpaidInterest)),
    steps: [...account.steps, { code: 'interestMethod' }],
    warnings,
    articleIds: ['OR 102', 'OR 104', 'OR 105', ...(payments.length > 0 ? ['OR 85'] : [])],
  };
}

function chargeInterest(account: Account, endDate: CalendarDate, ratePercent: number): void {
  const dayCount = countDaysBetween(account.date, endDate);
  if (dayCount <= 0 || account.principal.lte(0)) return;
  const interest = roundToHundredths(
    account.principal
      .times(ratePercent)
      .times(dayCount)
      .div(100 * DAYS_PER_YEAR),
  );
  account.steps.push({
    code: 'interestSegment',
    values: {
      startDate: account.date,
      endDate,
      principal: formatFrancs(account.principal),
      ratePercent,
      dayCount,
      interest: formatFrancs(interest),
    },
  });
  account.date = endDate;
  account.unpaidInterest = account.unpaidInterest.plus(interest);
  account.totalInterest = account.totalInterest.plus(interest);
}

function creditPayment(account: Account, date: CalendarDate, amount: Big): void {
  const paidInterest = amount.lt(account.unpaidInterest) ? amount : account.unpaidInterest;
  account.unpaidInterest = account.unpaidInterest.minus(paidInterest);
  account.principal = account.principal.minus(amount.minus(paidInterest));
  account.steps.push({
    code: 'payment',
    values: { date, amount: formatFrancs(amount), interest: formatFrancs(paidInterest) },
  });
}
