import {
  createLongInvoice,
  createSampleInvoice,
  SAMPLE_CONTEXT,
} from '../../../scripts/templates/sampleInvoice';
import { createTestStorage } from '../../../test/support/createTestStorage';
import { decodePdfQrCodes } from '../../../test/support/decodePdfQrCodes';
import { readPdfPageTexts } from '../../../test/support/readPdfText';
import { saveInvoice } from '../../database/invoices';
import type { Invoice } from '../../domain/invoice/Invoice';
import { renderInvoicePdf } from './renderInvoicePdf';

async function storeAndRender(invoice: Invoice): Promise<Uint8Array | null> {
  const storage = await createTestStorage();
  await saveInvoice(storage, { invoice, storedInvoice: null, uiLanguage: 'en' });
  return renderInvoicePdf(storage.database, invoice.id, SAMPLE_CONTEXT);
}

test('ZXing decodes the expected payload from the rendered page', async () => {
  const bytes = await storeAndRender(createSampleInvoice());
  const expectedLines = [
    ...['SPC', '0200', '1', 'CH4431999123000889012'],
    ...['S', 'Milica Marjanović', 'Musterstrasse', '18', '8004', 'Zürich', 'CH'],
    ...['', '', '', '', '', '', '', '216.20', 'CHF'],
    ...['S', 'Müller & Söhne AG', 'Marktgasse', '12', '3011', 'Bern', 'CH'],
    ...['QRR', '000000000000000000020270013', '2027-001', 'EPD'],
  ];
  expect(bytes && (await decodePdfQrCodes(bytes))).toEqual([expectedLines.join('\n')]);
});

test('returns null for an incomplete draft', async () => {
  expect(await storeAndRender(createSampleInvoice({}, [{ unitPrice: '' }]))).toBeNull();
});

describe('an invoice of 500 lines', () => {
  let pageTexts: string[] = [];
  beforeAll(async () => {
    const bytes = await storeAndRender(createLongInvoice(500));
    if (bytes) pageTexts = await readPdfPageTexts(bytes);
  });

  test('prints each line once, in order', () => {
    const expectedTexts = Array.from({ length: 500 }, (_, index) => `Auftrag ${index + 1}`);
    expect(pageTexts.join(' ').match(/Auftrag \d+/g)).toEqual(expectedTexts);
  });

  test('repeats the table header on every page with lines', () => {
    expect(pageTexts.map(text => text.includes('Beschreibung Menge'))).toEqual(
      pageTexts.map(text => text.includes('Beratung')),
    );
  });

  test('has the payment part on its last page only', () => {
    expect(pageTexts.filter(text => text.includes('Zahlteil'))).toEqual([pageTexts.at(-1)]);
  });
});
