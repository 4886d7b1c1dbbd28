import fc from 'fast-check';
import { dateArbitrary, requireValid } from '../../../test/support/calculators';
import { addDays } from '../calendarDate';
import { calculateDeadline, type DeadlineInput } from './calculateDeadline';
import { DEADLINE_TYPES, startsWithReceipt } from './deadlineRules';
import { getWorkingDayOnOrAfter, isWorkingDay, listCourtHolidays } from './holidays';
import { containsDate, getYear } from './periods';

const receiptTypeArbitrary = fc.constantFrom(...DEADLINE_TYPES.filter(startsWithReceipt));

function getDeadlineDate(input: DeadlineInput) {
  return requireValid(calculateDeadline({ dayCount: 10, ...input })).deadlineDate;
}

test('a deadline from the letter date is never later than one from a later delivery', () => {
  fc.assert(
    fc.property(
      receiptTypeArbitrary,
      dateArbitrary,
      fc.nat(20),
      (deadlineType, letterDate, transitDayCount) => {
        const deliveryDate = addDays(letterDate, transitDayCount);
        expect(
          getDeadlineDate({ deadlineType, letterDate }) <=
            getDeadlineDate({ deadlineType, deliveryDate }),
        ).toBe(true);
      },
    ),
    { numRuns: 1000 },
  );
});

test('a deadline that starts with a receipt ends on a working day', () => {
  fc.assert(
    fc.property(receiptTypeArbitrary, dateArbitrary, (deadlineType, deliveryDate) => {
      expect(isWorkingDay(getDeadlineDate({ deadlineType, deliveryDate }))).toBe(true);
    }),
  );
});

test('a civil court deadline equals a day-by-day count that skips court holidays', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.integer({ min: 1, max: 365 }), (deliveryDate, dayCount) => {
      const holidays = [-1, 0, 1, 2].flatMap(offset =>
        listCourtHolidays(getYear(deliveryDate) + offset),
      );
      const countedDates = Array.from({ length: dayCount + 130 }, (_, index) =>
        addDays(deliveryDate, index + 1),
      ).filter(date => !holidays.some(period => containsDate(period, date)));
      expect(getDeadlineDate({ deadlineType: 'civilCourt', deliveryDate, dayCount })).toBe(
        getWorkingDayOnOrAfter(countedDates[dayCount - 1] ?? ''),
      );
    }),
    { numRuns: 30 },
  );
});

test.each<[string, DeadlineInput, object]>([
  [
    'a result from the letter date is marked as earliest',
    { deadlineType: 'taxAssessmentObjection', letterDate: '2027-01-04' },
    { isEarliest: true, deadlineDate: '2027-02-03' },
  ],
  [
    'the seventh day counts even on a Saturday',
    { deadlineType: 'taxAssessmentObjection', attemptDate: '2027-01-09' },
    { triggerDate: '2027-01-16' },
  ],
  [
    'a lease termination is served the day after the slip by default',
    { deadlineType: 'leaseTerminationChallenge', attemptDate: '2027-01-11' },
    { triggerDate: '2027-01-12' },
  ],
  [
    'a payment order collected late is served on collection',
    {
      deadlineType: 'paymentOrderObjection',
      attemptDate: '2027-02-01',
      collectedDate: '2027-02-15',
    },
    { triggerDate: '2027-02-15' },
  ],
  [
    'a weekend shift into the enforcement holidays adds no extension',
    { deadlineType: 'paymentOrderObjection', deliveryDate: '2024-07-03' },
    { deadlineDate: '2024-07-15' },
  ],
  [
    'ordinary mail from a civil court on a Saturday is served on Monday',
    { deadlineType: 'civilCourt', dayCount: 10, deliveryDate: '2027-01-09', isOrdinaryMail: true },
    { triggerDate: '2027-01-11' },
  ],
  [
    'a summary procedure has no court holidays',
    { deadlineType: 'civilCourt', dayCount: 10, procedure: 'summary', deliveryDate: '2027-07-12' },
    { deadlineDate: '2027-07-22' },
  ],
  [
    'an objection to a dismissal ending on a Sunday should arrive by Friday',
    { deadlineType: 'abusiveDismissalObjection', eventDate: '2027-02-28' },
    { deadlineDate: '2027-02-28', recommendedDate: '2027-02-26', delivery: 'arrive' },
  ],
  [
    'a collection before the slip is refused',
    {
      deadlineType: 'rentIncreaseChallenge',
      attemptDate: '2027-01-11',
      collectedDate: '2027-01-10',
    },
    { reason: 'dateOrder' },
  ],
  [
    'a civil court deadline without dayCount is refused',
    { deadlineType: 'civilCourt', deliveryDate: '2027-01-11' },
    { reason: 'outOfRange' },
  ],
  [
    'a deadline without any date is refused',
    { deadlineType: 'penaltyOrderObjection' },
    { reason: 'missingInput' },
  ],
])('%s', (_name, input, expected) => {
  expect(calculateDeadline(input)).toMatchObject(expected);
});
