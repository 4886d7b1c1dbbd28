import fc from 'fast-check';
import { dateArbitrary, requireValid } from '../../../test/support/calculators';
import { addDays } from '../calendarDate';
import { calculateLeaseNotice, type LeaseNoticeInput } from './calculateLeaseNotice';
import { PROPERTY_TYPES } from './leaseTerms';

function calculateNotice(overrides: Partial<LeaseNoticeInput>) {
  return calculateLeaseNotice({
    propertyType: 'dwelling',
    noticeGivenBy: 'tenant',
    noticeReceiptDate: '2027-01-08',
    terminationMonths: [3, 6, 9],
    ...overrides,
  });
}

const noticeArbitrary = fc.record({
  propertyType: fc.constantFrom(...PROPERTY_TYPES),
  terminationMonths: fc.array(fc.integer({ min: 1, max: 12 }), { maxLength: 3 }),
  leaseStartDate: dateArbitrary,
  noticeReceiptDate: dateArbitrary,
});

test('receipt on latestReceiptDate keeps the end date', () => {
  fc.assert(
    fc.property(noticeArbitrary, input => {
      const { endDate, latestReceiptDate } = requireValid(calculateNotice(input));
      expect(calculateNotice({ ...input, noticeReceiptDate: latestReceiptDate })).toMatchObject({
        endDate,
      });
    }),
  );
});

test('receipt one day after latestReceiptDate gives a later end date', () => {
  fc.assert(
    fc.property(noticeArbitrary, input => {
      const { endDate, latestReceiptDate } = requireValid(calculateNotice(input));
      const lateNotice = requireValid(
        calculateNotice({ ...input, noticeReceiptDate: addDays(latestReceiptDate, 1) }),
      );
      expect(lateNotice.endDate > endDate).toBe(true);
    }),
  );
});

test.each<[string, Partial<LeaseNoticeInput>, object]>([
  ['a longer agreed period holds', { noticeMonths: 6 }, { endDate: '2027-09-30' }],
  ['a shorter agreed period is ignored', { noticeMonths: 1 }, { endDate: '2027-06-30' }],
  [
    'the lease lasts until its minimum term ends',
    { minimumTermEndDate: '2028-01-31' },
    { endDate: '2028-01-31' },
  ],
  [
    'without end dates, a dwelling follows three-month cycles',
    { terminationMonths: [], leaseStartDate: '2025-02-01' },
    { endDate: '2027-04-30' },
  ],
  ['a notice that is not in writing is void', { isNotInWriting: true }, { status: 'void' }],
  [
    'a notice on a family home without the spouse is void',
    { isFamilyHome: true },
    { status: 'void' },
  ],
  [
    'a parking space needs no official form',
    { propertyType: 'parkingSpace', noticeGivenBy: 'landlord' },
    { status: 'valid' },
  ],
  [
    'a lease without end dates and start date is refused',
    { terminationMonths: [] },
    { reason: 'missingEndDates' },
  ],
])('%s', (_name, overrides, expected) => {
  expect(calculateNotice(overrides)).toMatchObject(expected);
});

test('an oral notice for a furnished room is computed, with the form rules as the first warning', () => {
  const result = calculateNotice({ propertyType: 'furnishedRoom', isNotInWriting: true });
  expect(requireValid(result).warnings[0]).toEqual({ code: 'furnishedRoomForm' });
});
