import type { PickedFile } from '../../ports/SystemActions';
import { useServices } from '../../services/useServices';
import { usePickedPdfTask } from '../pdf/usePickedPdfTask';
import { importPdfDocument, type PdfImportOptions } from './importPdfDocument';

/**
 * Returns a function that stores a PDF in Files with its text, and resolves to the document's id or
 * null. Without pickedFile it opens the document picker. It checks the entitlement, asks for a
 * password, shows progress and explains each failure.
 */
export function usePdfImport(
  textOptions: Pick<PdfImportOptions, 'shouldRecognizeText' | 'canDeferText'> = {},
): (pickedFile?: PickedFile) => Promise<string | null> {
  const services = useServices();
  const runPickedPdfTask = usePickedPdfTask();
  return async pickedFile => {
    const result = await runPickedPdfTask(
      (file, options) => importPdfDocument(services, file, { ...options, ...textOptions }),
      pickedFile,
    );
    return result?.documentId ?? null;
  };
}
