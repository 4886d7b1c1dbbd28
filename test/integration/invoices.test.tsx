import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createLongInvoice,
  createSampleInvoice,
  REGISTERED_PROFILE,
} from '../../scripts/templates/sampleInvoice';
import { getSenderProfile, saveSenderProfile } from '../../src/database/contacts';
import { invoiceLinesTable } from '../../src/database/invoiceLines';
import { parseQrBill } from '../../src/domain/qrBill/parseQrBill';
import { decodePdfQrCodes } from '../support/decodePdfQrCodes';
import { fillNewInvoice, openInvoiceList, submitAndExportPdf } from '../support/invoices';
import { fillField, pressButton } from '../support/renderApp';

const CUSTOMER_ROW = /^Müller & Söhne AG/;
const YEAR_MS = 366 * 24 * 3600 * 1000;

function createOverdueInvoice() {
  return {
    ...createSampleInvoice({ invoiceNumber: '2026-041', issueDate: '1.11.26', dueDate: '1.12.26' }),
    status: 'open' as const,
  };
}

test('the total follows the lines while the form is incomplete', async () => {
  await openInvoiceList();
  await pressButton('New invoice');
  await fillField('Description', 'Beratung');
  await fillField('Unit price', '200');
  expect(screen.getByLabelText(/^Total: CHF\s216.20/)).toBeOnTheScreen();
});

test('a discount line reduces the total', async () => {
  await fillNewInvoice();
  await pressButton('Add a line');
  await fillField('Description', 'Rabatt');
  await fillField('Unit price', '100');
  await pressButton('Discount');
  expect(screen.getByLabelText(/^Total: CHF\s108.10/)).toBeOnTheScreen();
});

test('an unknown VAT rate shows a warning in the form', async () => {
  await fillNewInvoice();
  await fillField('VAT %', '7.7');
  expect(screen.getByRole('alert', { name: /not a current Swiss rate/ })).toBeOnTheScreen();
});

test('an incomplete line blocks the preview', async () => {
  await fillNewInvoice();
  await fillField('Unit price', '');
  await pressButton('Show preview');
  expect(await screen.findByText('Complete or remove the marked lines.')).toBeOnTheScreen();
});

test('a line is stored without submitting, so that it survives a kill', async () => {
  const { database } = await fillNewInvoice();
  await waitFor(async () =>
    expect(await database.findRows(invoiceLinesTable)).toMatchObject([
      { qty: '2', unitPrice: '100' },
    ]),
  );
});

test('a full disk is reported and the typed line stays', async () => {
  const { database } = await openInvoiceList();
  await pressButton('New invoice');
  await screen.findByLabelText('Description');
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(database, 'applyChanges').mockRejectedValueOnce(new Error('ENOSPC'));
  await fillField('Description', 'Beratung');
  await screen.findByText('Changes not saved');
  await pressButton('OK');
  expect(await screen.findByDisplayValue('Beratung')).toBeOnTheScreen();
  warn.mockRestore();
});

test('an exported invoice is listed as open', async () => {
  await submitAndExportPdf(await fillNewInvoice());
  await screen.findByRole('button', { name: 'Mark as paid' });
  await pressButton('Back');
  expect(
    await screen.findByRole('button', { name: /^Müller AG, 2027-001.*216.20, Open$/ }),
  ).toBeOnTheScreen();
});

test('an overdue invoice can be marked as paid', async () => {
  await openInvoiceList(createOverdueInvoice());
  await screen.findByText('Overdue');
  await pressButton(CUSTOMER_ROW);
  await pressButton('Mark as paid');
  expect(await screen.findByText('Paid')).toBeOnTheScreen();
});

test('a reminder repeats the reference and the amount of its invoice', async () => {
  const app = await openInvoiceList(createOverdueInvoice());
  await pressButton(CUSTOMER_ROW);
  await pressButton('Write a payment reminder');
  const [payload = ''] = await decodePdfQrCodes(await submitAndExportPdf(app));
  expect(parseQrBill(payload)?.bill).toMatchObject({
    amount: '216.20',
    reference: expect.stringMatching(/^0+2026041\d$/),
  });
});

test('a reminder is titled with its recipient', async () => {
  await openInvoiceList(createOverdueInvoice());
  await pressButton(CUSTOMER_ROW);
  await pressButton('Write a payment reminder');
  await pressButton('Show preview');
  expect(
    await screen.findByRole('heading', { name: 'Payment reminder – Müller & Söhne AG' }),
  ).toBeOnTheScreen();
});

test('a draft that was left with a used number reopens as a form', async () => {
  await openInvoiceList(createSampleInvoice());
  await pressButton(CUSTOMER_ROW);
  await pressButton('More actions');
  await pressButton('Duplicate');
  await fillField('Customer: Name', 'Other AG');
  await fillField('Number', '2027-001');
  await pressButton('Back');
  await pressButton(/^Other AG/);
  expect(await screen.findByRole('button', { name: 'Show preview' })).toBeOnTheScreen();
});

test('a mistyped VAT number is not stored in the sender profile', async () => {
  const { database } = await fillNewInvoice();
  await act(() => saveSenderProfile(database, { ...REGISTERED_PROFILE, vatNumber: '' }));
  await fillField('VAT number', 'CHE-123.456.789');
  await pressButton('Show preview');
  await screen.findByRole('button', { name: 'Export' });
  expect(await getSenderProfile(database)).toMatchObject({ vatNumber: '' });
});

test('the outstanding total covers the invoices beyond the mounted rows', async () => {
  await openInvoiceList(...Array.from({ length: 50 }, createOverdueInvoice));
  expect(await screen.findByText('CHF 10’810.00')).toBeOnTheScreen();
});

test('a quote converts into an invoice with the same total', async () => {
  await openInvoiceList({
    ...createSampleInvoice({ documentType: 'quote', invoiceNumber: 'Q7' }),
    status: 'open',
  });
  await pressButton('Quotes');
  await pressButton(CUSTOMER_ROW);
  await pressButton('Convert into an invoice');
  await screen.findByRole('heading', { name: 'Invoice 2027-001' });
  expect(screen.getByLabelText(/^Total: CHF\s216.20/)).toBeOnTheScreen();
});

test('a duplicate can be submitted unchanged under the next number', async () => {
  await openInvoiceList(createSampleInvoice());
  await pressButton(CUSTOMER_ROW);
  await pressButton('More actions');
  await pressButton('Duplicate');
  await pressButton('Show preview');
  expect(
    await screen.findByRole('heading', { name: 'Invoice 2027-002 Müller & Söhne AG' }),
  ).toBeOnTheScreen();
});

test('the form of a long invoice mounts only its last 30 lines', async () => {
  await openInvoiceList(createLongInvoice(500));
  await pressButton(CUSTOMER_ROW);
  await pressButton('Edit');
  await screen.findByText('Show more lines (470)');
  expect(screen.getAllByText(/^2 × /)).toHaveLength(30);
});

test('an invoice is read-only after the entitlement has expired', async () => {
  const { clock } = await openInvoiceList(createSampleInvoice());
  await pressButton(CUSTOMER_ROW);
  await screen.findByRole('button', { name: 'Edit' });
  act(() => clock.advanceTime(2 * YEAR_MS));
  await pressButton('Edit');
  expect(await screen.findByRole('button', { name: 'Add a line' })).toBeDisabled();
});
