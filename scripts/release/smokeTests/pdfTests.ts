import { PDFDocument } from '@cantoo/pdf-lib';
import { toByteArray } from 'base64-js';
import { listPlannedPages } from '../../../src/domain/pdf/pagePlan';
import { createQrBillBlock } from '../../../src/domain/qrBill/createQrBillBlock';
import { joinLines } from '../../../src/domain/scanning/recognizedText';
import { renderPdf } from '../../../src/formats/pdf/renderPdf';
import { arrangePages } from '../../../src/formats/pdfEditing/arrangePages';
import { fillForm } from '../../../src/formats/pdfEditing/fillForm';
import { loadPdf, parsePdf, savePdf } from '../../../src/formats/pdfEditing/pdfFile';
import { readPdfContent } from '../../../src/formats/pdfEditing/readPdfContent';
import { createImagePdfBuilder } from '../../../src/formats/pdfEditing/textLayer';
import { VALID_QR_BILL } from '../../../test/support/qrBills';
import { requireSuccess } from '../../../test/support/workbooks';
import sampleFiles from './sampleFiles.json';
import { SAMPLE_DOCUMENT, SAMPLE_TEXT } from './samples';
import type { SmokeTest } from './SmokeTest';

async function readPageTexts(bytes: Uint8Array): Promise<string[]> {
  const { pages } = await readPdfContent(await loadPdf(bytes), bytes);
  return pages.map(page => joinLines(page.readLines()));
}

export const PDF_TESTS: SmokeTest[] = [
  {
    name: 'extracts the text of a rendered PDF',
    getActual: async () => readPageTexts(await renderPdf(SAMPLE_DOCUMENT)),
    expected: [SAMPLE_TEXT],
  },
  {
    name: 'renders the payment part of a QR bill',
    async getActual() {
      const blocks = [createQrBillBlock(VALID_QR_BILL, 'de')];
      const [text] = await readPageTexts(await renderPdf({ ...SAMPLE_DOCUMENT, blocks }));
      return text?.includes('Empfangsschein');
    },
    expected: true,
  },
  ...Object.entries(sampleFiles.encryptedPdfsByCipher).map(([cipher, base64]) => ({
    name: `decrypts a PDF that is encrypted with ${cipher}`,
    async getActual() {
      const pdf = requireSuccess(await parsePdf(toByteArray(base64), sampleFiles.pdfPassword));
      return readPageTexts(await savePdf(pdf));
    },
    expected: ['Kündigung'],
  })),
  {
    name: 'fills a PDF form',
    async getActual() {
      const pdf = await PDFDocument.create();
      pdf.getForm().createTextField('subject').addToPage(pdf.addPage(), { width: 500, height: 20 });
      await fillForm(pdf, { subject: SAMPLE_TEXT });
      return readPageTexts(await savePdf(pdf));
    },
    expected: [SAMPLE_TEXT],
  },
  {
    name: 'merges two PDFs',
    async getActual() {
      const bytes = await renderPdf(SAMPLE_DOCUMENT);
      const plan = [...listPlannedPages(0, 1), ...listPlannedPages(1, 1)];
      return readPageTexts(await arrangePages([bytes, bytes], plan));
    },
    expected: [SAMPLE_TEXT, SAMPLE_TEXT],
  },
  {
    name: 'writes a scan with a text layer',
    async getActual() {
      const builder = await createImagePdfBuilder();
      const word = { text: 'Договор', box: { x: 0.1, y: 0.1, width: 0.2, height: 0.03 } };
      await builder.addPage(toByteArray(sampleFiles.jpeg), { width: 595, height: 842 }, [[word]]);
      return readPageTexts(await builder.saveFile());
    },
    expected: ['Договор'],
  },
];
