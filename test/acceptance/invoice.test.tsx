import { screen } from '@testing-library/react-native';
import { decodePdfQrCodes } from '../support/decodePdfQrCodes';
import { fillNewInvoice, submitAndExportPdf } from '../support/invoices';
import { readPdfText } from '../support/readPdfText';
import { fillField } from '../support/renderApp';

test('check 6: 2 × CHF 100 at 8.1 % exports with VAT 16.20 and total 216.20', async () => {
  const app = await fillNewInvoice();
  await fillField('VAT %', '8.1');
  expect(await readPdfText(await submitAndExportPdf(app))).toContain(
    'MWST 8.1 % auf 200.00 16.20 Total CHF 216.20',
  );
});

test('check 7: an invalid IBAN shows a warning and exports as the placeholder', async () => {
  const app = await fillNewInvoice();
  await fillField('IBAN', 'CH00 1234');
  expect(screen.getByRole('alert', { name: /This IBAN is not valid/ })).toBeOnTheScreen();
  expect(await readPdfText(await submitAndExportPdf(app))).toContain(
    'IBAN CH__ ____ ____ ____ ____ _',
  );
});

test('check 8: a wrong check digit in the QR reference shows a warning and exports without a code', async () => {
  const app = await fillNewInvoice();
  await fillField('Reference (optional)', '21 00000 00003 13947 14300 09016');
  expect(screen.getByRole('alert', { name: /wrong check digit/ })).toBeOnTheScreen();
  const bytes = await submitAndExportPdf(app);
  expect(await readPdfText(bytes)).toContain('Total CHF 216.20');
  expect(await decodePdfQrCodes(bytes)).toEqual([]);
});
