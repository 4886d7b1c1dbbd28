import { createCanvas } from '@napi-rs/canvas';
import { readPdfPageTexts, readPdfText } from '../../../test/support/readPdfText';
import type { Block, DocumentModel } from '../../domain/document/DocumentModel';
import { type BottomArea, PDF_FONT_NAME, renderPdf } from './renderPdf';

const BOTTOM_AREA: BottomArea = {
  heightMm: 105,
  drawArea: (pdf, topPt) => pdf.font(PDF_FONT_NAME).text('Payment part', 20, topPt),
};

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

test('draws the bottom area on the last page if it fits', async () => {
  const bytes = await renderPdf(createModel(createTable(5)), BOTTOM_AREA);
  expect(await readPdfPageTexts(bytes)).toEqual([expect.stringContaining('Payment part')]);
});

test('gives the bottom area its own page if it would cover text', async () => {
  const bytes = await renderPdf(createModel(createTable(28)), BOTTOM_AREA);
  expect((await readPdfPageTexts(bytes))[1]).toBe('2 / 2 Payment part');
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
