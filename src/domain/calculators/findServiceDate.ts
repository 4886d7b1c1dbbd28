import { addDays, type CalendarDate } from '../calendarDate';
import type { DeadlineRule } from './deadlineRules';

const COLLECTION_DAY_COUNT = 7;

/** How a letter arrived. deliveryDate takes precedence over attemptDate, and both over letterDate. */
export interface Receipt {
  /** The day it was handed over or put in the letterbox. */
  deliveryDate?: CalendarDate | null;
  /** The date of the collection slip for registered mail. */
  attemptDate?: CalendarDate | null;
  /** Defaults to the day after attemptDate. */
  firstCollectionDate?: CalendarDate | null;
  collectedDate?: CalendarDate | null;
  /** The date printed on the letter, which gives the earliest possible deadline. */
  letterDate?: CalendarDate | null;
}

export interface ServiceDate {
  date: CalendarDate;
  basis: 'delivered' | 'seventhDay' | 'firstCollection' | 'letterDate';
}

/** Returns the day on which a letter counts as served, or null if receipt does not establish one. */
export function findServiceDate(
  receipt: Receipt,
  trigger: DeadlineRule['trigger'],
): ServiceDate | null {
  const { deliveryDate, attemptDate, collectedDate, letterDate } = receipt;
  if (deliveryDate) return { date: deliveryDate, basis: 'delivered' };

  const deemedService = findDeemedServiceDate(receipt, trigger);
  if (collectedDate && (!deemedService || collectedDate <= deemedService.date)) {
    return { date: collectedDate, basis: 'delivered' };
  }
  if (deemedService) return deemedService;
  return letterDate && !attemptDate ? { date: letterDate, basis: 'letterDate' } : null;
}

function findDeemedServiceDate(
  { attemptDate, firstCollectionDate }: Receipt,
  trigger: DeadlineRule['trigger'],
): ServiceDate | null {
  if (trigger === 'seventhDay' && attemptDate) {
    return { date: addDays(attemptDate, COLLECTION_DAY_COUNT), basis: trigger };
  }
  if (trigger !== 'firstCollection') return null;
  if (firstCollectionDate) return { date: firstCollectionDate, basis: trigger };
  return attemptDate ? { date: addDays(attemptDate, 1), basis: trigger } : null;
}
