import { selectDueDate } from './selectDueDate';

const SUNDAY_DEADLINE = { recommendedDate: '2027-02-26', deadlineDate: '2027-02-28' };

test('the recommended date is due up to that day', () => {
  expect(selectDueDate(SUNDAY_DEADLINE, '2027-02-26')).toBe('2027-02-26');
});

test('the legal deadline is due once the recommended date has passed', () => {
  expect(selectDueDate(SUNDAY_DEADLINE, '2027-02-27')).toBe('2027-02-28');
});
