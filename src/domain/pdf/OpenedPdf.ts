import type { Size } from '../scanning/geometry';
import type { FormField } from './formFields';

/** What the viewer and the tools know about a stored PDF. It holds none of the file's bytes. */
export interface OpenedPdf {
  documentId: string;
  path: string;
  /** The file to render: path, or a temporary copy with flattened annotations. */
  renderPath: string;
  /** Upright, in points. */
  pageSizes: Size[];
  pageTexts: string[];
  /** The import deferred the text extraction, so pageTexts are still empty. */
  isTextPending: boolean;
  fields: FormField[];
  isDigitallySigned: boolean;
}
