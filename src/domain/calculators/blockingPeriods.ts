import { addDays, type CalendarDate } from '../calendarDate';
import {
  countPeriodDays,
  getEarlierDate,
  getServiceYear,
  mergePeriods,
  type Period,
  sortByDate,
} from './periods';

const DAYS_BLOCKED_AFTER_BIRTH = 112;
const MAX_SHORT_SERVICE_DAY_COUNT = 11;
const DAYS_BLOCKED_AROUND_SERVICE = 28;

interface Incapacity extends Period {
  type: 'illness' | 'accident';
  /** Absences with the same causeId, such as a relapse, share one quota. */
  causeId?: string;
}

interface MilitaryService extends Period {
  type: 'militaryService';
}

interface Pregnancy {
  type: 'pregnancy';
  startDate: CalendarDate;
  birthDate: CalendarDate;
}

/** The grounds of OR 336c I lit. cbis to d, whose blocking periods are not computed. */
export const SPECIAL_LEAVE_TYPES = [
  'extendedMaternityLeave',
  'careLeave',
  'parentDeathLeave',
  'aidAbroad',
] as const;

interface SpecialLeave {
  type: (typeof SPECIAL_LEAVE_TYPES)[number];
}

export type Absence = Incapacity | MilitaryService | Pregnancy | SpecialLeave;

export interface BlockingPeriods {
  /** In chronological order, neither overlapping nor adjacent. */
  periods: Period[];
  /** True if an incapacity outlasts its quota and continues into a year with a longer one. */
  isQuotaExhaustedBeforeAnniversary: boolean;
}

export function isIncapacity(absence: Absence): absence is Incapacity {
  return absence.type === 'illness' || absence.type === 'accident';
}

export function isMilitaryService(absence: Absence): absence is MilitaryService {
  return absence.type === 'militaryService';
}

export function isSpecialLeave(absence: Absence): absence is SpecialLeave {
  return SPECIAL_LEAVE_TYPES.some(type => type === absence.type);
}

export function hasReversedDates(absence: Absence): boolean {
  if (isSpecialLeave(absence)) return false;
  return (absence.type === 'pregnancy' ? absence.birthDate : absence.endDate) < absence.startDate;
}

/** Returns the days on which the employer cannot give notice (OR 336c I). */
export function findBlockingPeriods(
  employmentStartDate: CalendarDate,
  absences: readonly Absence[],
): BlockingPeriods {
  const incapacity = findIncapacityPeriods(employmentStartDate, absences.filter(isIncapacity));
  const servicePeriods = absences.filter(isMilitaryService).map(getServiceBlockingPeriod);
  const pregnancyPeriods = absences
    .filter(absence => absence.type === 'pregnancy')
    .map(({ startDate, birthDate }) => ({
      startDate,
      endDate: addDays(birthDate, DAYS_BLOCKED_AFTER_BIRTH),
    }));
  return {
    ...incapacity,
    periods: mergePeriods([...incapacity.periods, ...servicePeriods, ...pregnancyPeriods]),
  };
}

function getServiceBlockingPeriod(service: Period): Period {
  if (countPeriodDays(service) <= MAX_SHORT_SERVICE_DAY_COUNT) return service;
  return {
    startDate: addDays(service.startDate, -DAYS_BLOCKED_AROUND_SERVICE),
    endDate: addDays(service.endDate, DAYS_BLOCKED_AROUND_SERVICE),
  };
}

function getQuotaDayCount(employmentStartDate: CalendarDate, date: CalendarDate): number {
  const serviceYear = getServiceYear(employmentStartDate, date);
  if (serviceYear <= 1) return 30;
  return serviceYear <= 5 ? 90 : 180;
}

function findIncapacityPeriods(
  employmentStartDate: CalendarDate,
  incapacities: readonly Incapacity[],
): BlockingPeriods {
  const usedDayCountByCause = new Map<string, number>();
  const periods: Period[] = [];
  let isQuotaExhaustedBeforeAnniversary = false;

  for (const { startDate, endDate, causeId } of sortByDate(
    incapacities,
    absence => absence.startDate,
  )) {
    const usedDayCount = causeId ? (usedDayCountByCause.get(causeId) ?? 0) : 0;
    // A quota that lasts until service year 2 or 6 becomes that year's quota (BGE 133 III 517).
    const initialDayCount = Math.max(
      0,
      getQuotaDayCount(employmentStartDate, startDate) - usedDayCount,
    );
    const quotaDayCount = getQuotaDayCount(
      employmentStartDate,
      addDays(startDate, initialDayCount),
    );
    if (getQuotaDayCount(employmentStartDate, endDate) > quotaDayCount)
      isQuotaExhaustedBeforeAnniversary = true;
    if (usedDayCount >= quotaDayCount) continue;

    const quotaEndDate = addDays(startDate, quotaDayCount - usedDayCount - 1);
    const period = { startDate, endDate: getEarlierDate(endDate, quotaEndDate) };
    periods.push(period);
    if (causeId) usedDayCountByCause.set(causeId, usedDayCount + countPeriodDays(period));
  }
  return { periods, isQuotaExhaustedBeforeAnniversary };
}
