// The package's root resolves to another build on Node, and tests must run the phone's build.
import pdfMake from 'pdfmake/build/pdfmake';
import type { Content, TVirtualFileSystem } from 'pdfmake/interfaces';
import type { DocumentModel } from '../../domain/document/DocumentModel';
import { FONT_SIZE_PT, NOTE_COLOR, PAGE_MM } from '../../domain/document/pageLayout';
import { createPdfContent, toPoints } from './createPdfContent';
import { drawPaymentPart, PAYMENT_PART_HEIGHT_MM } from './drawPaymentPart';
import { loadFontBytes } from './loadFontBytes';
import { removeShapingTables } from './removeShapingTables';

const PDF_FONT_NAME = 'Liberation Sans';

const FONT_FILES = {
  normal: 'regular',
  bold: 'bold',
  italics: 'italic',
  bolditalics: 'boldItalic',
} as const;

let pdfMakeSetup: Promise<void> | undefined;

export async function renderPdf(model: DocumentModel): Promise<Uint8Array> {
  await (pdfMakeSetup ??= setUpPdfMake());
  const { marginLeft, marginTop, marginRight, marginBottom } = PAGE_MM;
  const content = createPdfContent(model.blocks);
  const qrBill = model.blocks.find(block => block.type === 'qrBill')?.bill;
  // If the text leaves no room for the spacer, the payment part gets a page of its own.
  if (qrBill) content.push(createSpacer(PAYMENT_PART_HEIGHT_MM - marginBottom));
  const output = pdfMake.createPdf({
    info: { title: model.title },
    language: model.language,
    // Deflate in JavaScript nearly doubles the export time. A full page takes 60 KB without it.
    compress: false,
    pageSize: 'A4',
    pageMargins: [
      toPoints(marginLeft),
      toPoints(marginTop),
      toPoints(marginRight),
      toPoints(marginBottom),
    ],
    defaultStyle: { font: PDF_FONT_NAME, fontSize: FONT_SIZE_PT.body, lineHeight: 1.2 },
    header: (pageNumber, pageCount) => createHeader(model, pageNumber, pageCount),
    content,
  });
  if (qrBill) await drawPaymentPart(await output.getStream(), qrBill, model.language);
  return new Uint8Array(await output.getBuffer());
}

async function setUpPdfMake(): Promise<void> {
  for (const face of Object.values(FONT_FILES)) {
    // pdfmake accepts bytes as data, but @types/pdfmake 0.3.3 declares only strings.
    const files = { [face]: { data: removeShapingTables(await loadFontBytes(face)) } };
    pdfMake.addVirtualFileSystem(files as unknown as TVirtualFileSystem);
  }
  pdfMake.setFonts({ [PDF_FONT_NAME]: FONT_FILES });
  pdfMake.setUrlAccessPolicy(() => false);
  // This build warns on Node without a local access policy, yet lacks its setter (pdfmake 0.3.17).
  Object.assign(pdfMake, { localAccessPolicy: () => false });
}

/** The page number is at the top, because a payment part may cover the foot of the page. */
function createHeader(model: DocumentModel, pageNumber: number, pageCount: number): Content {
  return {
    columns: [
      { text: model.pageHeader ?? '', bold: true },
      {
        text: pageCount > 1 ? `${pageNumber} / ${pageCount}` : '',
        width: 'auto',
        fontSize: FONT_SIZE_PT.note,
        color: NOTE_COLOR,
      },
    ],
    margin: [
      toPoints(PAGE_MM.marginLeft),
      toPoints(PAGE_MM.marginTop / 2),
      toPoints(PAGE_MM.marginRight),
      0,
    ],
  };
}

function createSpacer(heightMm: number): Content {
  const line = { x1: 0, y1: 0, x2: 0, y2: toPoints(heightMm) };
  return { canvas: [{ type: 'line', ...line, lineColor: 'white' }] };
}
