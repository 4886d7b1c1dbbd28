import type { OpenedPdf } from '../../domain/pdf/OpenedPdf';
import type { Signature } from '../../domain/pdf/stamps';

export interface PdfToolParameters {
  pdf: OpenedPdf;
  title: string;
  /** Receives the id of the saved copy. */
  onSaved: (documentId: string) => void;
}

export type PdfRoute =
  | { name: 'pdfTools' }
  | { name: 'pdfEditor'; documentId: string }
  | ({ name: 'pdfForm' } & PdfToolParameters)
  | ({ name: 'pdfSign' } & PdfToolParameters)
  | ({ name: 'pdfPages' } & PdfToolParameters)
  | ({ name: 'pdfRedact' } & PdfToolParameters)
  | { name: 'signaturePad'; onSigned: (signature: Signature) => void };
