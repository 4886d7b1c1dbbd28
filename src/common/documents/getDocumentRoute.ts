import type { DocumentKind, DocumentSummary } from '../../database/documents';
import type { Route } from '../../navigation/routes';

const ROUTE_NAME_BY_KIND = {
  docx: 'documentText',
  pdf: 'pdfEditor',
  xlsx: 'spreadsheet',
  pptx: 'presentation',
  scan: 'scan',
  note: 'note',
  transcript: 'recording',
} as const satisfies Record<DocumentKind, Route['name']>;

/** Returns the route of the screen that shows a stored document. */
export function getDocumentRoute({ id: documentId, kind, templateId }: DocumentSummary): Route {
  if (templateId === 'invoice' || templateId === 'quote') return { name: 'invoice', documentId };
  if (templateId !== null) return { name: 'templateDocument', documentId };
  return { name: ROUTE_NAME_BY_KIND[kind], documentId };
}
