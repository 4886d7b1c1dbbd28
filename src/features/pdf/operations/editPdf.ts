import type { PdfServices } from '../../../common/pdf/pageImages';
import type { PdfWithText } from '../../../common/pdf/storePdfDocument';
import type { FormValues } from '../../../domain/pdf/formFields';
import type { OpenedPdf } from '../../../domain/pdf/OpenedPdf';
import type { PlannedPage } from '../../../domain/pdf/pagePlan';
import {
  MAX_PDF_BYTE_COUNT,
  MAX_PDF_PAGE_COUNT,
  type PdfFailure,
} from '../../../domain/pdf/pdfLimits';
import type { Stamp } from '../../../domain/pdf/stamps';
import { joinLines } from '../../../domain/scanning/recognizedText';
import { arrangePages } from '../../../formats/pdfEditing/arrangePages';
import { drawStamps } from '../../../formats/pdfEditing/drawStamps';
import { fillForm } from '../../../formats/pdfEditing/fillForm';
import { loadPdf, savePdf } from '../../../formats/pdfEditing/pdfFile';
import { readPdfContent } from '../../../formats/pdfEditing/readPdfContent';

export type PdfCopy = PdfWithText | PdfFailure;

export async function createFilledCopy(
  { fileSystem }: PdfServices,
  source: OpenedPdf,
  values: FormValues,
): Promise<PdfCopy> {
  const pdf = await loadPdf(await fileSystem.readBytes(source.path));
  const failure = await fillForm(pdf, values);
  if (failure) return failure;
  const bytes = await savePdf(pdf);
  const { pages } = await readPdfContent(await loadPdf(bytes), bytes);
  return {
    bytes,
    pageTexts: source.pageTexts.map(
      (text, pageIndex) => joinLines(pages[pageIndex]?.readLines() ?? []) || text,
    ),
  };
}

export async function createSignedCopy(
  { fileSystem }: PdfServices,
  source: OpenedPdf,
  stamps: readonly Stamp[],
): Promise<PdfCopy> {
  const pdf = await loadPdf(await fileSystem.readBytes(source.path));
  const failure = await drawStamps(pdf, stamps);
  if (failure) return failure;
  const pageTexts = [...source.pageTexts];
  for (const stamp of stamps) {
    if (stamp.type === 'text') pageTexts[stamp.pageIndex] += `\n${stamp.text}`;
  }
  return { bytes: await savePdf(pdf), pageTexts };
}

export async function createArrangedCopy(
  { fileSystem }: PdfServices,
  sources: readonly OpenedPdf[],
  plan: readonly PlannedPage[],
): Promise<PdfCopy> {
  if (plan.length > MAX_PDF_PAGE_COUNT)
    return { error: 'too-many-pages', maxPageCount: MAX_PDF_PAGE_COUNT };
  let byteCount = 0;
  for (const { path } of sources) byteCount += (await fileSystem.getFileSize(path)) ?? 0;
  if (sources.length > 1 && byteCount > MAX_PDF_BYTE_COUNT) return { error: 'too-large' };
  const sourceFiles = await Promise.all(sources.map(({ path }) => fileSystem.readBytes(path)));
  return {
    bytes: await arrangePages(sourceFiles, plan),
    pageTexts: plan.map(
      ({ sourceIndex, pageIndex }) => sources[sourceIndex]?.pageTexts[pageIndex] ?? '',
    ),
  };
}
