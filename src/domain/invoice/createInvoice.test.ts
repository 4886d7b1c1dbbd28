import { createSampleInvoice, REGISTERED_PROFILE } from '../../../scripts/templates/sampleInvoice';
import { ORDINARY_IBAN, QR_REFERENCE } from '../../../test/support/qrBills';
import { createInvoice } from './createInvoice';
import type { Invoice } from './Invoice';

function createNextInvoice(last: Invoice, source?: Invoice): Invoice {
  const defaults = { today: '2027-03-01', senderProfile: REGISTERED_PROFILE };
  return createInvoice({
    documentType: 'invoice',
    defaults,
    summaries: [{ ...last, totalCents: 0 }],
    source,
    createId: () => 'new',
  });
}

test('repeats the payment term of the last invoice', () => {
  const last = createSampleInvoice({ issueDate: '8.1.27', dueDate: '18.1.27' });
  expect(createNextInvoice(last).inputs.dueDate).toBe('11.03.2027');
});

test('prefers the IBAN of the profile to that of the last invoice', () => {
  expect(createNextInvoice(createSampleInvoice({ iban: ORDINARY_IBAN })).inputs.iban).toBe(
    REGISTERED_PROFILE.iban,
  );
});

test('a duplicate does not keep the reference', () => {
  const source = createSampleInvoice({ reference: QR_REFERENCE });
  expect(createNextInvoice(source, source).inputs.reference).toBe('');
});

test('a duplicate has its own line ids', () => {
  const source = createSampleInvoice();
  expect(createNextInvoice(source, source).lines).toEqual([{ ...source.lines[0], id: 'new' }]);
});
