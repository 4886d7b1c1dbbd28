import {
  degrees,
  type PDFDocument,
  PDFName,
  PDFObjectCopier,
  type PDFPage,
  PDFPageLeaf,
  PDFPageTree,
  type PDFRef,
} from '@cantoo/pdf-lib';
import type { PlannedPage } from '../../domain/pdf/pagePlan';
import { normalizeRotation } from '../../domain/scanning/geometry';
import { erasePages } from './erasePages';
import { flattenForm } from './flattenAnnotations';
import { loadPdf, savePdf } from './pdfFile';

/**
 * Returns a file with the pages of plan, in which no page may occur twice. The first source keeps
 * its bookmarks and its form; the fields of the others become page content.
 */
export async function arrangePages(
  sourceFiles: readonly Uint8Array[],
  plan: readonly PlannedPage[],
): Promise<Uint8Array> {
  const sources = await Promise.all(sourceFiles.map(bytes => loadPdf(bytes)));
  const [target] = sources;
  if (!target || plan.length === 0) throw new RangeError('sourceFiles and plan must not be empty');

  const pageRefs: PDFRef[] = [];
  for (const [sourceIndex, source] of sources.entries()) {
    const entries = [...plan.entries()].filter(([, page]) => page.sourceIndex === sourceIndex);
    const keptIndexes = new Set(entries.map(([, page]) => page.pageIndex));
    erasePages(
      source,
      source.getPages().filter((_, pageIndex) => !keptIndexes.has(pageIndex)),
    );
    for (const [, { pageIndex, rotationDegrees }] of entries)
      detachPage(source.getPage(pageIndex), rotationDegrees);
    const importRef =
      source === target ? (ref: PDFRef) => ref : await createImporter(source, target);
    for (const [planIndex, { pageIndex }] of entries)
      pageRefs[planIndex] = importRef(source.getPage(pageIndex).ref);
  }
  replacePageTree(target, pageRefs);
  return savePdf(target);
}

/** Makes page independent of its ancestors in the page tree, and rotates it. */
function detachPage(page: PDFPage, rotationDegrees: number): void {
  for (const key of PDFPageLeaf.InheritableEntries.map(name => PDFName.of(name))) {
    const value = page.node.getInheritableAttribute(key);
    if (value) page.node.set(key, value);
  }
  page.setRotation(degrees(normalizeRotation(page.getRotation().angle + rotationDegrees)));
}

/** Copies by reference: copyPages would add a hidden duplicate of each page that a link points to. */
async function createImporter(
  source: PDFDocument,
  target: PDFDocument,
): Promise<(ref: PDFRef) => PDFRef> {
  await flattenForm(source);
  await source.flush();
  return PDFObjectCopier.for(source.context, target.context).copy;
}

function replacePageTree({ catalog, context }: PDFDocument, pageRefs: readonly PDFRef[]): void {
  const tree = PDFPageTree.withContext(context);
  const treeRef = context.register(tree);
  for (const ref of pageRefs) {
    const page = context.lookup(ref);
    if (!(page instanceof PDFPageLeaf)) throw new TypeError(`${ref.toString()} is not a page`);
    page.setParent(treeRef);
    tree.pushLeafNode(ref);
  }
  catalog.set(PDFName.of('Pages'), treeRef);
  // Labels such as "iv" belong to positions, not to pages.
  catalog.delete(PDFName.of('PageLabels'));
}
