import fc from 'fast-check';
import { SAMPLE_QR_BILL } from '../../../dev/scanning/samples';
import { VALID_QR_BILL } from '../../../test/support/qrBills';
import { parseQrBill } from './parseQrBill';

function createPayload(textByLineIndex: Record<number, string>): string {
  return SAMPLE_QR_BILL.split('\n')
    .map((line, index) => textByLineIndex[index] ?? line)
    .join('\n');
}

test('reads every field', () => {
  expect(parseQrBill(`${SAMPLE_QR_BILL}\n//S1/10/1`)).toEqual({
    bill: VALID_QR_BILL,
    billingInformation: '//S1/10/1',
    violations: [],
  });
});

test('accepts CR LF and trailing empty lines', () => {
  expect(parseQrBill(`${SAMPLE_QR_BILL}\n\n`.replaceAll('\n', '\r\n'))).toEqual(
    parseQrBill(SAMPLE_QR_BILL),
  );
});

test('reads a combined address and reports it', () => {
  expect(parseQrBill(createPayload({ 4: 'K', 7: '9000 St. Gallen', 8: '', 9: '' }))).toMatchObject({
    bill: { creditor: { postalCode: '9000', town: 'St. Gallen' } },
    violations: ['combinedAddress'],
  });
});

test('reports a reference type that contradicts the reference', () => {
  expect(parseQrBill(createPayload({ 27: 'SCOR' }))?.violations).toEqual(['invalidReference']);
});

test('reports an ultimate creditor', () => {
  expect(parseQrBill(createPayload({ 12: 'Other AG' }))?.violations).toEqual(['invalidStructure']);
});

test.each([{ 0: 'BCD' }, { 1: '0100' }, { 2: '0' }, { 18: '1,50' }, { 30: 'END' }] as Record<
  number,
  string
>[])('returns null for the lines %j', changes => {
  expect(parseQrBill(createPayload(changes))).toBeNull();
});

test('throws for no text in any line', () => {
  fc.assert(
    fc.property(fc.nat(30), fc.string({ unit: 'binary' }), (lineIndex, text) => {
      expect(() => parseQrBill(createPayload({ [lineIndex]: text }))).not.toThrow();
    }),
    { numRuns: 1000 },
  );
});
