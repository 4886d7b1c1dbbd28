import fc from 'fast-check';
import { addDays, addMonths, countDaysBetween, formatDate, parseDateInput } from './calendarDate';

const dateArbitrary = fc.integer({ min: 0, max: 40_000 }).map(days => addDays('1950-01-01', days));

test.each([
  '08.01.2027',
  '8.1.27',
  ' 8. 1. 2027. ',
  '8/1/2027',
  '8,1,27',
  '08012027',
  '2027-01-08',
])('parses "%s" as 8 January 2027', input => {
  expect(parseDateInput(input)).toBe('2027-01-08');
});

test('reads a two-digit year from 50 as a birth year', () => {
  expect(parseDateInput('3.4.85')).toBe('1985-04-03');
});

test.each(['', '29.02.2027', '1.13.2027', '8.1', '8.1.202', 'tomorrow'])('rejects "%s"', input => {
  expect(parseDateInput(input)).toBeNull();
});

test('parses every formatted date back to itself', () => {
  fc.assert(
    fc.property(dateArbitrary, date => {
      expect(parseDateInput(formatDate(date))).toBe(date);
    }),
  );
});

test('counts the days that addDays added', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.integer({ min: 1, max: 5000 }), (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

test('ends a period on the last day of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});
