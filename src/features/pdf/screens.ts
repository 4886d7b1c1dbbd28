import type { PdfRoute } from '../../navigation/routes/pdf';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const pdfScreens: ScreenRegistry<PdfRoute> = {
  pdfTools: createLazyScreen(() => import('./PdfToolsScreen'), 'PdfToolsScreen'),
  pdfEditor: createLazyScreen(() => import('./PdfEditorScreen'), 'PdfEditorScreen'),
  pdfForm: createLazyScreen(() => import('./form/PdfFormScreen'), 'PdfFormScreen'),
  pdfSign: createLazyScreen(() => import('./sign/PdfSignScreen'), 'PdfSignScreen'),
  pdfPages: createLazyScreen(() => import('./pages/PdfPagesScreen'), 'PdfPagesScreen'),
  pdfRedact: createLazyScreen(() => import('./redact/PdfRedactScreen'), 'PdfRedactScreen'),
  signaturePad: createLazyScreen(() => import('./sign/SignaturePadScreen'), 'SignaturePadScreen'),
};
