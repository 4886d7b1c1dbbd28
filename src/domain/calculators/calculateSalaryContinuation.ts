import Big from 'big.js';
import { MONTHLY_SALARY_SCALES } from '../../../content/calculators/salaryScales';
import { addDays, addMonths, type CalendarDate } from '../calendarDate';
import { roundToHundredths } from './decimals';
import {
  createRefusal,
  type Explanation,
  type Refusal,
  type RefusalReason,
  type Step,
  type Warning,
} from './explanation';
import { addYears, countPeriodDays, getLaterDate, getServiceYear, getTermEndDate } from './periods';

const FIRST_YEAR_WEEK_COUNT = 3;
const ZURICH_EXTRA_WEEK_COUNT = 6;
const WAITING_MONTH_COUNT = 3;
const BERN_CONTESTED_SERVICE_YEAR = 25;

export type SalaryScale = 'bern' | 'basel' | 'zurich';

export interface SalaryContinuationInput {
  scale: SalaryScale;
  employmentStartDate: CalendarDate;
  absenceStartDate: CalendarDate;
  /** Defaults to 100. */
  incapacityPercent?: number;
  /** The fixed term or the notice period exceeds three months, so there is no waiting period. */
  isLongTermContract?: boolean;
  hasDailySicknessInsurance?: boolean;
  isAccident?: boolean;
}

interface Duration {
  durationUnit: 'week' | 'month';
  durationCount: number;
}

export interface SalaryContinuation extends Duration, Explanation {
  status: 'valid';
  serviceYear: number;
  firstPaidDate: CalendarDate;
  lastPaidDate: CalendarDate;
}

/** Returns how long the employer pays during the first absence of a service year (OR 324a). */
export function calculateSalaryContinuation(
  input: SalaryContinuationInput,
): SalaryContinuation | Refusal {
  const refusalReason = findRefusalReason(input);
  if (refusalReason) return createRefusal(refusalReason);

  const { scale, employmentStartDate, absenceStartDate, incapacityPercent = 100 } = input;
  const serviceYear = getServiceYear(employmentStartDate, absenceStartDate);
  const credit = getYearlyCredit(scale, serviceYear);
  const waitingMonthCount = input.isLongTermContract ? 0 : WAITING_MONTH_COUNT;
  const firstPaidDate = getLaterDate(
    absenceStartDate,
    addMonths(employmentStartDate, waitingMonthCount),
  );
  const { durationCount, lastPaidDate } = applyIncapacityPercent(
    credit,
    firstPaidDate,
    incapacityPercent,
  );

  const steps: Step[] = [
    { code: 'serviceYear', values: { date: absenceStartDate, serviceYear } },
    {
      code: credit.durationUnit === 'week' ? 'salaryWeeks' : 'salaryMonths',
      values: { count: credit.durationCount },
    },
  ];
  if (firstPaidDate > absenceStartDate) steps.push({ code: 'waitingPeriod' });
  steps.push({ code: 'salaryPeriod', values: { incapacityPercent, firstPaidDate, lastPaidDate } });

  const anniversaryDate = addYears(employmentStartDate, serviceYear);
  const warnings: Warning[] = [{ code: 'scalePractice' }];
  if (incapacityPercent < 100) warnings.push({ code: 'partialIncapacity' });
  if (scale === 'bern' && serviceYear >= BERN_CONTESTED_SERVICE_YEAR)
    warnings.push({ code: 'bernLongService' });
  if (anniversaryDate <= lastPaidDate)
    warnings.push({ code: 'newServiceYear', values: { date: anniversaryDate } });
  return {
    status: 'valid',
    serviceYear,
    durationUnit: credit.durationUnit,
    durationCount,
    firstPaidDate,
    lastPaidDate,
    steps,
    warnings,
    articleIds: ['OR 324a'],
  };
}

function findRefusalReason(input: SalaryContinuationInput): RefusalReason | null {
  const { incapacityPercent = 100 } = input;
  if (input.hasDailySicknessInsurance) return 'dailySicknessInsurance';
  if (input.isAccident) return 'accident';
  if (input.absenceStartDate < input.employmentStartDate) return 'dateOrder';
  return incapacityPercent >= 1 && incapacityPercent <= 100 ? null : 'outOfRange';
}

function getYearlyCredit(scale: SalaryScale, serviceYear: number): Duration {
  if (serviceYear === 1) return { durationUnit: 'week', durationCount: FIRST_YEAR_WEEK_COUNT };
  if (scale === 'zurich')
    return { durationUnit: 'week', durationCount: serviceYear + ZURICH_EXTRA_WEEK_COUNT };
  const reachedRows = MONTHLY_SALARY_SCALES[scale].filter(
    row => row.fromServiceYear <= serviceYear,
  );
  return {
    durationUnit: 'month',
    durationCount: Math.max(...reachedRows.map(row => row.monthCount)),
  };
}

function getDurationEndDate(
  startDate: CalendarDate,
  { durationUnit, durationCount }: Duration,
): CalendarDate {
  return durationUnit === 'week'
    ? addDays(startDate, durationCount * 7 - 1)
    : getTermEndDate(startDate, durationCount);
}

/** The credit is an amount of pay, so it lasts twice as long at 50 %. */
function applyIncapacityPercent(
  credit: Duration,
  startDate: CalendarDate,
  incapacityPercent: number,
) {
  const durationCount = roundToHundredths(
    new Big(credit.durationCount).times(100).div(incapacityPercent),
  );
  if (Number.isInteger(durationCount)) {
    return {
      durationCount,
      lastPaidDate: getDurationEndDate(startDate, { ...credit, durationCount }),
    };
  }
  // A fractional duration is counted in days and rounded down.
  const creditDayCount = countPeriodDays({
    startDate,
    endDate: getDurationEndDate(startDate, credit),
  });
  const paidDayCount = Math.floor((creditDayCount * 100) / incapacityPercent);
  return { durationCount, lastPaidDate: addDays(startDate, paidDayCount - 1) };
}
