import { getEasterSunday, isWorkingDay } from './holidays';

test.each([
  '1954-04-18',
  '1981-04-19',
  '2008-03-23',
  '2025-04-20',
  '2027-03-28',
  '2038-04-25',
  '2049-04-18',
])('Easter Sunday is %s', date => {
  expect(getEasterSunday(Number(date.slice(0, 4)))).toBe(date);
});

test('Ascension is not a working day', () => {
  expect(isWorkingDay('2027-05-06')).toBe(false);
});

test('Good Friday is a working day unless it is given as a cantonal holiday', () => {
  expect([isWorkingDay('2027-03-26'), isWorkingDay('2027-03-26', ['2027-03-26'])]).toEqual([
    true,
    false,
  ]);
});
