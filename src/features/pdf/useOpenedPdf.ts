import { useCallback, useEffect, useState } from 'react';
import { logError } from '../../common/logError';
import { useAsyncValue } from '../../common/useAsyncValue';
import type { OpenedPdf } from '../../domain/pdf/OpenedPdf';
import type { PdfFailure } from '../../domain/pdf/pdfLimits';
import { useServices } from '../../services/useServices';
import { ensurePageTexts } from './operations/ensurePageTexts';
import { closePdf, openPdf } from './operations/openPdf';

/** Keeps a PDF open while the screen is mounted, and adds deferred page texts when they are ready. */
export function useOpenedPdf(documentId: string): OpenedPdf | PdfFailure | undefined {
  const services = useServices();
  const result = useAsyncValue(
    useCallback(() => openPdf(services, documentId), [services, documentId]),
  );
  const [pdfWithTexts, setPdfWithTexts] = useState<OpenedPdf>();

  useEffect(() => {
    if (!result || 'error' in result) return;
    // The extraction outlives the screen, so that Files finds the text. A tool retries a failure.
    if (result.isTextPending) ensurePageTexts(services, result).then(setPdfWithTexts, logError);
    return () => void closePdf(services.fileSystem, result).catch(logError);
  }, [services, result]);

  return pdfWithTexts?.documentId === documentId ? pdfWithTexts : result;
}
