import fc from 'fast-check';
import { dateArbitrary, listWarningCodes, requireValid } from '../../../test/support/calculators';
import { addDays } from '../calendarDate';
import type { Absence } from './blockingPeriods';
import { calculateEmploymentNotice, type EmploymentNoticeInput } from './calculateEmploymentNotice';
import { getMonthEndDate } from './periods';

type Overrides = Partial<EmploymentNoticeInput>;

/** By default a dismissal in service year 4 that ends on 2027-03-31. */
function calculateNotice(overrides: Overrides) {
  return calculateEmploymentNotice({
    employmentStartDate: '2023-05-01',
    noticeReceiptDate: '2027-01-08',
    noticeGivenBy: 'employer',
    ...overrides,
  });
}

function createIllness(startDate: string, endDate: string): Absence {
  return { type: 'illness', startDate, endDate };
}

const laterIllnessArbitrary = fc
  .tuple(dateArbitrary, fc.integer({ min: 1, max: 150 }), fc.nat(250))
  .map(([noticeReceiptDate, offset, length]) => ({
    employmentStartDate: '2018-06-01',
    noticeReceiptDate,
    absences: [
      createIllness(
        addDays(noticeReceiptDate, offset),
        addDays(noticeReceiptDate, offset + length),
      ),
    ],
  }));

test('employment after probation ends on a month end', () => {
  fc.assert(
    fc.property(laterIllnessArbitrary, input => {
      const { endDate } = requireValid(calculateNotice(input));
      expect(endDate).toBe(getMonthEndDate(endDate));
    }),
  );
});

test('an illness does not change the end after a resignation', () => {
  fc.assert(
    fc.property(laterIllnessArbitrary, input => {
      const resignation = { ...input, noticeGivenBy: 'employee' } as const;
      expect(calculateNotice(resignation)).toEqual(
        calculateNotice({ ...resignation, absences: [] }),
      );
    }),
  );
});

test.each<[string, Overrides, object]>([
  [
    'an agreed notice period replaces the statutory one',
    { contractualNoticeMonths: 6 },
    { endDate: '2027-07-31' },
  ],
  [
    'a second illness in the resumed remainder suspends again',
    {
      absences: [
        createIllness('2027-03-01', '2027-03-20'),
        createIllness('2027-04-20', '2027-05-04'),
      ],
    },
    { suspendedDayCount: 35, endDate: '2027-05-31' },
  ],
  [
    'overlapping causes count each day once',
    {
      absences: [
        createIllness('2027-03-01', '2027-03-10'),
        createIllness('2027-03-06', '2027-03-15'),
      ],
    },
    { suspendedDayCount: 15 },
  ],
  [
    'a new notice waits for an adjacent blocking period',
    {
      absences: [
        createIllness('2027-01-04', '2027-01-10'),
        createIllness('2027-01-11', '2027-01-20'),
      ],
    },
    { status: 'void', earliestNewNoticeDate: '2027-01-21' },
  ],
  [
    'a service of 11 days blocks no day before it',
    { absences: [{ type: 'militaryService', startDate: '2027-01-11', endDate: '2027-01-21' }] },
    { status: 'valid' },
  ],
  [
    'a service of 12 days blocks the days before it',
    { absences: [{ type: 'militaryService', startDate: '2027-01-11', endDate: '2027-01-22' }] },
    { status: 'void' },
  ],
  [
    'probation is capped at three months',
    { employmentStartDate: '2026-10-01', probationMonths: 6 },
    { isInProbation: false, probationEndDate: '2026-12-31' },
  ],
  [
    'pregnancy does not extend probation',
    {
      employmentStartDate: '2027-01-01',
      absences: [{ type: 'pregnancy', startDate: '2027-01-02', birthDate: '2027-10-01' }],
    },
    { probationEndDate: '2027-01-31', endDate: '2027-01-15' },
  ],
  ['a fixed term is refused', { employmentType: 'fixedTerm' }, { reason: 'fixedTerm' }],
  ['care leave is refused by name', { absences: [{ type: 'careLeave' }] }, { reason: 'careLeave' }],
  [
    'a notice period under one month is refused',
    { contractualNoticeMonths: 0 },
    { reason: 'shortNotice' },
  ],
  [
    'an absence that ends before it starts is refused',
    { absences: [createIllness('2027-03-02', '2027-03-01')] },
    { reason: 'dateOrder' },
  ],
])('%s', (_name, overrides, expected) => {
  expect(calculateNotice(overrides)).toMatchObject(expected);
});

test('warns when the notice arrives one day after probation', () => {
  expect(listWarningCodes(calculateNotice({ employmentStartDate: '2026-12-08' }))).toContain(
    'probationExtraDay',
  );
});

test('warns when an illness outlasts its quota and continues into service year 2', () => {
  const result = calculateNotice({
    employmentStartDate: '2026-01-01',
    absences: [createIllness('2026-11-01', '2027-02-28')],
  });
  expect(listWarningCodes(result)[0]).toBe('quotaBeforeAnniversary');
});
