import type { DocumentFormat } from '../../../common/documents/useDocumentExport';
import type { DocumentModel } from '../../../domain/document/DocumentModel';

/** A document that was generated from a form, ready for export. */
export interface PreparedDocument {
  model: DocumentModel;
  /** The only format that the document's form rules allow. */
  format?: DocumentFormat;
  /** What its preview warns of, since sharing from Files skips the preview. */
  warnings: readonly string[];
  onShared?: () => Promise<void>;
}
