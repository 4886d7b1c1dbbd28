import { DOCUMENTS_DIRECTORY } from '../database/documents';

export function getDocumentIdOfPath(path: string): string {
  return path.split('/')[1] ?? '';
}

/** Returns true if path lies below DOCUMENTS_DIRECTORY and no segment can lead out of it. */
export function isDocumentPath(path: string): boolean {
  const [rootSegment, ...segments] = path.split('/');
  return (
    rootSegment === DOCUMENTS_DIRECTORY && segments.length > 0 && segments.every(isSafeSegment)
  );
}

function isSafeSegment(segment: string): boolean {
  return !['', '.', '..'].includes(segment) && !/[\\\p{Cc}]/u.test(segment);
}
