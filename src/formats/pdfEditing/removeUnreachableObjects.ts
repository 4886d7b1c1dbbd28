import {
  PDFArray,
  type PDFContext,
  PDFDict,
  PDFNull,
  type PDFObject,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';

/**
 * Replaces each object that the trailer does not reach with null; pdf-lib would otherwise save
 * deleted pages and old field values. Deleting instead leaves gaps that Poppler reports as errors.
 */
export function removeUnreachableObjects(context: PDFContext): void {
  const reachableObjects = new Set([context.trailerInfo.Root, context.trailerInfo.Info]);
  // Iterating a Set also visits the entries that are added meanwhile.
  for (const object of reachableObjects) {
    for (const child of listChildren(context, object)) reachableObjects.add(child);
  }
  for (const [ref] of context.enumerateIndirectObjects()) {
    if (!reachableObjects.has(ref)) context.assign(ref, PDFNull);
  }
}

function listChildren(
  context: PDFContext,
  object: PDFObject | undefined,
): (PDFObject | undefined)[] {
  if (object instanceof PDFRef) return [context.lookup(object)];
  if (object instanceof PDFDict) return object.values();
  if (object instanceof PDFArray) return object.asArray();
  return object instanceof PDFStream ? [object.dict] : [];
}
