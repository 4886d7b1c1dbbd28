import fc from 'fast-check';
import { ORDINARY_IBAN, QR_IBAN, VALID_QR_BILL } from '../../../test/support/qrBills';
import { checkQrBill, type QrBillViolation } from './checkQrBill';
import type { QrBill } from './QrBill';
import { generateReference } from './reference';

const { creditor } = VALID_QR_BILL;

test.each<[string, Partial<QrBill>]>([
  ['an open amount and no debtor', { amount: '', debtor: null }],
  ['Serbian Latin letters', { creditor: { ...creditor, name: 'Đorđe Marjanović' } }],
  [
    'EUR with a creditor reference',
    { currency: 'EUR', iban: ORDINARY_IBAN, reference: 'RF18539007547034' },
  ],
  ['a notification', { amount: '0.00', message: 'DO NOT USE FOR PAYMENT' }],
])('accepts %s', (_, changes) => {
  expect(checkQrBill({ ...VALID_QR_BILL, ...changes })).toEqual([]);
});

test.each<[string, Partial<QrBill>, QrBillViolation]>([
  ['a German IBAN', { iban: 'DE89370400440532013000' }, 'invalidIban'],
  ['a QR reference of zeros', { reference: '0'.repeat(27) }, 'invalidReference'],
  [
    'a wrong RF check digit',
    { iban: ORDINARY_IBAN, reference: 'RF19539007547034' },
    'invalidReference',
  ],
  ['a QR reference with an ordinary IBAN', { iban: ORDINARY_IBAN }, 'referenceMismatch'],
  ['a QR-IBAN without a reference', { reference: '' }, 'referenceMismatch'],
  ['EUR with a QR-IBAN', { currency: 'EUR' }, 'qrIbanWithEur'],
  ['USD', { currency: 'USD' }, 'invalidCurrency'],
  ['a negative amount', { amount: '-1.00' }, 'invalidAmount'],
  ['a zero amount', { amount: '0.00' }, 'invalidAmount'],
  ['a Cyrillic name', { creditor: { ...creditor, name: 'Иван' } }, 'invalidCreditor'],
  ['a town of 36 characters', { debtor: { ...creditor, town: 'x'.repeat(36) } }, 'invalidDebtor'],
  ['a message of 141 characters', { message: 'x'.repeat(141) }, 'invalidMessage'],
])('rejects %s', (_, changes, expectedViolation) => {
  expect(checkQrBill({ ...VALID_QR_BILL, ...changes })).toEqual([expectedViolation]);
});

test('accepts the reference generated from any invoice number', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(QR_IBAN, ORDINARY_IBAN),
      fc.string({ maxLength: 40, size: 'max' }),
      (iban, invoiceNumber) => {
        expect(
          checkQrBill({
            ...VALID_QR_BILL,
            iban,
            reference: generateReference(iban, invoiceNumber),
          }),
        ).toEqual([]);
      },
    ),
  );
});
