/** Editing holds the file in memory several times over. */
export const MAX_PDF_BYTE_COUNT = 50_000_000;
export const MAX_PDF_PAGE_COUNT = 2000;
/** A redacted copy holds one image for each page. */
export const MAX_REDACTED_PAGE_COUNT = 200;

export type PdfFailure =
  | { error: 'damaged' | 'password-required' | 'too-large' | 'mask-not-black' | 'no-new-text' }
  | { error: 'too-many-pages'; maxPageCount: number }
  | { error: 'unsupported-characters'; characters: string };

/**
 * Called before each page of a long task, and with pageIndex equal to pageCount before the result
 * is stored. It rejects once the user has cancelled the task.
 */
export type ReportProgress = (pageIndex: number, pageCount: number) => Promise<void>;
