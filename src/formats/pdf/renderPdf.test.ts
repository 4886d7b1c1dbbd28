import { createCanvas } from '@napi-rs/canvas';
import { VALID_QR_BILL } from '../../../test/support/qrBills';
import { readPdfPageTexts, readPdfText } from '../../../test/support/readPdfText';
import type { Block, DocumentModel } from '../../domain/document/DocumentModel';
import { renderPdf } from './renderPdf';

const QR_BILL_BLOCK: Block = { type: 'qrBill', bill: VALID_QR_BILL, rows: [] };

function createModel(...blocks: Block[]): DocumentModel {
  return { title: 'Test', language: 'en', blocks };
}

function createTable(rowCount: number, text = 'Row'): Block {
  return {
    type: 'table',
    columns: [{ header: 'Description' }],
    rows: Array.from({ length: rowCount }, () => [text]),
  };
}

test('embeds Serbian and Cyrillic letters', async () => {
  const text = 'Marjanović Договор';
  expect(await readPdfText(await renderPdf(createModel({ type: 'paragraph', text })))).toBe(text);
});

test('repeats the table header, the page header and the page number on each page', async () => {
  const bytes = await renderPdf({ ...createModel(createTable(50)), pageHeader: 'DRAFT' });
  expect(await readPdfPageTexts(bytes)).toEqual([
    expect.stringMatching(/^Description.*DRAFT 1 \/ 2$/),
    expect.stringMatching(/^Description.*DRAFT 2 \/ 2$/),
  ]);
});

test('loses no text of a table row that is taller than a page', async () => {
  const text = await readPdfText(
    await renderPdf(createModel(createTable(1, 'Line\n'.repeat(120)))),
  );
  expect(text.match(/Line/g)).toHaveLength(120);
});

test('loses no text of a short paragraph that is taller than a page', async () => {
  const text = await readPdfText(
    await renderPdf(createModel({ type: 'paragraph', text: 'x\n'.repeat(120) })),
  );
  expect(text.match(/x/g)).toHaveLength(120);
});

test('draws the payment part on the last page if it fits', async () => {
  const bytes = await renderPdf(createModel(createTable(5), QR_BILL_BLOCK));
  expect(await readPdfPageTexts(bytes)).toEqual([expect.stringContaining('Payment part')]);
});

test('gives the payment part its own page if it would cover text', async () => {
  const bytes = await renderPdf(createModel(createTable(28), QR_BILL_BLOCK));
  expect((await readPdfPageTexts(bytes))[1]).toMatch(/^2 \/ 2 Receipt/);
});

test('keeps a payment part with the longest addresses on one page', async () => {
  const longText = 'Musterweg '.repeat(7);
  const party = { ...VALID_QR_BILL.creditor, name: longText, street: longText };
  const bill = { ...VALID_QR_BILL, creditor: party, debtor: party };
  const bytes = await renderPdf(createModel({ type: 'qrBill', bill, rows: [] }));
  expect(await readPdfPageTexts(bytes)).toHaveLength(1);
});

test('embeds a JPEG unchanged', async () => {
  const jpeg = createCanvas(8, 8).toBuffer('image/jpeg');
  const bytes = await renderPdf(
    createModel({
      type: 'image',
      jpegBase64: jpeg.toString('base64'),
      widthMm: 45,
      heightMm: 45,
      description: 'Photo',
    }),
  );
  expect(Buffer.from(bytes).includes(jpeg)).toBe(true);
});
