import {
  createLongInvoice,
  createSampleInvoice,
  generateSampleInvoice,
} from '../../scripts/templates/sampleInvoice';
import type { Invoice } from '../../src/domain/invoice/Invoice';
import { renderPdf } from '../../src/formats/pdf/renderPdf';
import { decodePdfQrCodes } from '../support/decodePdfQrCodes';
import { readPdfPageTexts } from '../support/readPdfText';

function renderInvoice(invoice: Invoice): Promise<Uint8Array> {
  return renderPdf(generateSampleInvoice(invoice).model);
}

test('ZXing decodes the expected payload from the rendered page', async () => {
  const bytes = await renderInvoice(createSampleInvoice());
  const expectedLines = [
    ...['SPC', '0200', '1', 'CH4431999123000889012'],
    ...['S', 'Milica Marjanović', 'Musterstrasse', '18', '8004', 'Zürich', 'CH'],
    ...['', '', '', '', '', '', '', '216.20', 'CHF'],
    ...['S', 'Müller & Söhne AG', 'Marktgasse', '12', '3011', 'Bern', 'CH'],
    ...['QRR', '000000000000000000020270013', '2027-001', 'EPD'],
  ];
  expect(await decodePdfQrCodes(bytes)).toEqual([expectedLines.join('\n')]);
});

describe('an invoice of 500 lines', () => {
  let pageTexts: string[] = [];
  beforeAll(async () => {
    const bytes = await renderInvoice(createLongInvoice(500));
    pageTexts = await readPdfPageTexts(bytes);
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
