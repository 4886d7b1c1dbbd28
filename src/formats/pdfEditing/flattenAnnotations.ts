import {
  AnnotationFlags,
  concatTransformationMatrix,
  drawObject,
  PDFAnnotation,
  PDFArray,
  PDFDict,
  type PDFDocument,
  PDFName,
  PDFNumber,
  type PDFPage,
  PDFRef,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
} from '@cantoo/pdf-lib';
import { type Rectangle, uniteRectangles } from '../../domain/scanning/geometry';
import { listStaleFields, updateAppearance } from './fillForm';
import { savePdf } from './pdfFile';
import { listAnnotations } from './readFormFields';
import { orderCorners } from './readPageGeometry';
import { embedUnicodeFont } from './unicodeFont';

/**
 * Returns a file that shows the form fields, stamps and highlights of pdf as page content, for
 * renderers and text extraction; null if it has none. pdf is modified.
 */
export async function createFlattenedFile(pdf: PDFDocument): Promise<Uint8Array | null> {
  return (await flattenAnnotations(pdf, () => true)) > 0 ? savePdf(pdf) : null;
}

/** Turns the form fields of pdf into page content and leaves its other annotations. */
export async function flattenForm(pdf: PDFDocument): Promise<void> {
  await flattenAnnotations(
    pdf,
    annotation => annotation.lookup(PDFName.of('Subtype')) === PDFName.of('Widget'),
  );
}

/**
 * Returns the number of drawn annotations. pdf-lib's own flatten handles only fields, draws hidden
 * ones too and does not scale an appearance to its rectangle.
 */
async function flattenAnnotations(
  pdf: PDFDocument,
  isIncluded: (annotation: PDFDict) => boolean,
): Promise<number> {
  const staleFields = listStaleFields(pdf);
  if (staleFields.length > 0) {
    const font = await embedUnicodeFont(pdf);
    for (const field of staleFields) updateAppearance(field, font);
  }
  let drawnCount = 0;
  for (const page of pdf.getPages()) {
    const annotations = new Set<unknown>();
    for (const annotation of listAnnotations(page).filter(isIncluded)) {
      annotations.add(annotation);
      if (drawAppearance(page, PDFAnnotation.fromDict(annotation))) drawnCount += 1;
    }
    const otherEntries = page.node
      .Annots()
      ?.asArray()
      .filter(entry => !annotations.has(pdf.context.lookup(entry)));
    if (otherEntries) page.node.set(PDFName.Annots, pdf.context.obj(otherEntries));
  }
  pdf.catalog.delete(PDFName.of('AcroForm'));
  return drawnCount;
}

/** Draws the normal appearance as in ISO 32000-1, 12.5.5. Returns false if none is visible. */
function drawAppearance(page: PDFPage, annotation: PDFAnnotation): boolean {
  if (annotation.hasFlag(AnnotationFlags.Hidden) || annotation.hasFlag(AnnotationFlags.NoView))
    return false;
  const { context } = page.doc;
  const normalEntry = annotation.AP()?.get(PDFName.of('N'));
  const states = context.lookup(normalEntry);
  const ref =
    states instanceof PDFDict
      ? states.get(annotation.getAppearanceState() ?? PDFName.of('Off'))
      : normalEntry;
  const stream = context.lookup(ref);
  if (!(ref instanceof PDFRef) || !(stream instanceof PDFStream)) return false;
  const source = getTransformedBox(stream.dict);
  if (source.width === 0 || source.height === 0) return false;

  const target = orderCorners(annotation.getRectangle());
  const scaleX = target.width / source.width;
  const scaleY = target.height / source.height;
  stream.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(
      scaleX,
      0,
      0,
      scaleY,
      target.x - source.x * scaleX,
      target.y - source.y * scaleY,
    ),
    drawObject(page.node.newXObject('Annotation', ref)),
    popGraphicsState(),
  );
  return true;
}

/** Returns the bounds of a form XObject's BBox after its Matrix. */
function getTransformedBox(form: PDFDict): Rectangle {
  const [left = 0, bottom = 0, right = 0, top = 0] = readNumbers(form, 'BBox');
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = readNumbers(form, 'Matrix');
  return [left, right]
    .flatMap(x =>
      [bottom, top].map(y => ({ x: a * x + c * y + e, y: b * x + d * y + f, width: 0, height: 0 })),
    )
    .reduce(uniteRectangles);
}

function readNumbers(dict: PDFDict, key: string): number[] {
  const entries = dict.lookupMaybe(PDFName.of(key), PDFArray)?.asArray() ?? [];
  return entries.map(entry => dict.context.lookup(entry, PDFNumber).asNumber());
}
