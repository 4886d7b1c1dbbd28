import {
  decodePDFRawStream,
  PDFDict,
  type PDFDocument,
  PDFName,
  PDFNull,
  type PDFPage,
  PDFRawStream,
  PDFRef,
} from '@cantoo/pdf-lib';
import { strFromU8 } from 'fflate';
import { listContentObjects } from './pdfFile';
import { listAnnotations, listFields } from './readFormFields';

const DRAW_OBJECT_PATTERN = /\/([^\s/]+)\s+Do\b/g;

/**
 * Cuts the references through which the content of pages would stay in the file after they leave
 * the page tree: bookmarks, links, form fields, the structure tree and shared resources.
 */
export function erasePages(pdf: PDFDocument, pages: readonly PDFPage[]): void {
  if (pages.length === 0) return;
  const remainingPages = pdf.getPages().filter(page => !pages.includes(page));
  removeFields(pdf, new Set(pages.flatMap(listAnnotations)));
  const erasedXObjects = new Set(pages.flatMap(page => getXObjects(page)?.values() ?? []));
  for (const xObjects of new Set(remainingPages.map(getXObjects))) {
    if (!xObjects?.values().some(entry => erasedXObjects.has(entry))) continue;
    removeUnusedXObjects(
      xObjects,
      remainingPages.filter(page => getXObjects(page) === xObjects),
    );
  }
  // Tags repeat page text in their ActualText and Alt entries.
  pdf.catalog.delete(PDFName.of('StructTreeRoot'));
  pdf.catalog.delete(PDFName.of('MarkInfo'));
  for (const page of pages) pdf.context.assign(page.ref, PDFNull);
}

function removeFields(pdf: PDFDocument, erasedAnnotations: ReadonlySet<PDFDict>): void {
  for (const { acroField } of listFields(pdf)) {
    const widgets = acroField.getWidgets();
    const erasedIndexes = widgets.flatMap((widget, index) =>
      erasedAnnotations.has(widget.dict) ? index : [],
    );
    if (erasedIndexes.length === 0) continue;
    pdf.getForm().deleteXFA();
    if (erasedIndexes.length === widgets.length) pdf.getForm().acroForm.removeField(acroField);
    else for (const index of erasedIndexes.reverse()) acroField.removeWidget(index);
  }
}

function getXObjects(page: PDFPage): PDFDict | undefined {
  return page.node.Resources()?.lookupMaybe(PDFName.XObject, PDFDict);
}

/** LibreOffice and others list the images of all pages in one dictionary. */
function removeUnusedXObjects(xObjects: PDFDict, pages: readonly PDFPage[]): void {
  const usedNames = new Set<PDFName>();
  const streams = new Set(pages.flatMap(listContentObjects));
  for (const stream of streams) {
    if (
      !(stream instanceof PDFRawStream) ||
      stream.dict.lookup(PDFName.of('Subtype')) === PDFName.of('Image')
    )
      continue;
    for (const [, name = ''] of strFromU8(decodePDFRawStream(stream).decode(), true).matchAll(
      DRAW_OBJECT_PATTERN,
    )) {
      usedNames.add(PDFName.of(name));
      // A form XObject can draw other entries of the same dictionary.
      streams.add(xObjects.lookup(PDFName.of(name)));
    }
  }
  for (const [name, entry] of xObjects.entries()) {
    if (entry instanceof PDFRef && !usedNames.has(name)) xObjects.delete(name);
  }
}
