import { toByteArray } from 'base64-js';
import { calculateWorkbook } from '../../../src/domain/formulas/createCalculator';
import { createOutlineSlides } from '../../../src/domain/presentation/createOutlineSlides';
import { createPresentation } from '../../../src/domain/presentation/Presentation';
import { formatResult } from '../../../src/domain/spreadsheet/formatResult';
import { createWorkbook } from '../../../src/domain/spreadsheet/Workbook';
import { readCsv } from '../../../src/formats/csv/readCsv';
import { writeCsv } from '../../../src/formats/csv/writeCsv';
import { readDocxText } from '../../../src/formats/docx/readDocxText';
import { renderDocx } from '../../../src/formats/docx/renderDocx';
import { readPptx } from '../../../src/formats/pptx/readPptx';
import { writePptx } from '../../../src/formats/pptx/writePptx';
import { readXlsx } from '../../../src/formats/xlsx/readXlsx';
import { writeXlsx } from '../../../src/formats/xlsx/writeXlsx';
import { concatBytes } from '../../../src/formats/zip/concatBytes';
import { extractZipText } from '../../../src/formats/zip/extractZipEntry';
import { readZipEntries } from '../../../src/formats/zip/readZipEntries';
import type { ZipSource } from '../../../src/formats/zip/ZipSource';
import { ZipWriter } from '../../../src/formats/zip/ZipWriter';
import { enterCells, getResultAt, requireSuccess, TIME_MS } from '../../../test/support/workbooks';
import sampleFiles from './sampleFiles.json';
import { SAMPLE_DOCUMENT, SAMPLE_TEXT } from './samples';
import type { SmokeTest } from './SmokeTest';

const RESULTS_BY_FORMULA = {
  '=MROUND(1.075,0.05)': 1.1,
  '=ROUND(PMT(0.01,12,-1000),2)': 88.85,
  '=MEDIAN(1,5,9)': 5,
  '=TEXT(EDATE(DATE(2027,1,31),1),"dd.mm.yyyy")': '28.02.2027',
};

function createSampleWorkbook() {
  return calculateWorkbook(enterCells({ A1: SAMPLE_TEXT, B1: '=A1' }), TIME_MS);
}

export const OFFICE_TESTS: SmokeTest[] = [
  {
    name: 'reads the DOCX that it wrote',
    getActual: async () => readDocxText(await renderDocx(SAMPLE_DOCUMENT)),
    expected: { text: SAMPLE_TEXT },
  },
  {
    name: 'reads the XLSX that it wrote',
    async getActual() {
      const { workbook } = requireSuccess(await readXlsx(writeXlsx(createSampleWorkbook())));
      return getResultAt(workbook, 'B1');
    },
    expected: SAMPLE_TEXT,
  },
  {
    name: 'reads the CSV that it wrote',
    async getActual() {
      const { workbook } = requireSuccess(readCsv(writeCsv(createSampleWorkbook(), 0), 'Sheet1'));
      return getResultAt(workbook, 'B1');
    },
    expected: SAMPLE_TEXT,
  },
  ...Object.entries({ 'windows-1252': [0xfc, 0x80], 'utf-16le': [0xfc, 0, 0xac, 0x20] }).map(
    ([encoding, bytes]) => ({
      name: `reads CSV in ${encoding}`,
      async getActual() {
        const { workbook } = requireSuccess(readCsv(Uint8Array.from(bytes), 'Sheet1', encoding));
        return getResultAt(workbook, 'A1');
      },
      expected: 'ü€',
    }),
  ),
  ...Object.entries(RESULTS_BY_FORMULA).map(([formula, expected]) => ({
    name: `calculates ${formula}`,
    getActual: async () => getResultAt(enterCells({ A1: formula }), 'A1'),
    expected,
  })),
  {
    name: 'applies a number format',
    getActual: async () => formatResult(1234.5, '#,##0.00', createWorkbook('Sheet1')),
    expected: '1’234.50',
  },
  {
    name: 'reads the PPTX that it wrote',
    async getActual() {
      const slides = createOutlineSlides(SAMPLE_TEXT, '## Miete\n\nText').map(slide => ({
        ...slide,
        layout: 'image' as const,
        image: { fileName: 'photo.jpg', aspectRatio: 1 },
      }));
      const bytes = await writePptx(createPresentation(slides), {
        title: SAMPLE_TEXT,
        readImage: async () => toByteArray(sampleFiles.jpeg),
      });
      return requireSuccess(await readPptx(bytes)).slides.map(slide => slide.title);
    },
    expected: [SAMPLE_TEXT, 'Miete'],
  },
  {
    name: 'reads the ZIP that it wrote',
    async getActual() {
      const chunks: Uint8Array[] = [];
      const writer = new ZipWriter(async chunk => void chunks.push(chunk), new Date(TIME_MS));
      await writer.addText('Договор.txt', SAMPLE_TEXT);
      await writer.finishArchive();
      const bytes = concatBytes(chunks);
      const source: ZipSource = {
        byteCount: bytes.length,
        readRange: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
      };
      return Promise.all(
        (await readZipEntries(source)).map(entry => extractZipText(source, entry)),
      );
    },
    expected: [SAMPLE_TEXT],
  },
];
