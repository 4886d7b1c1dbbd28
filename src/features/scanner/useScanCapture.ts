import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { readPickedPdf } from '../../common/pdf/readPickedPdf';
import { usePageTask } from '../../common/pdf/usePageTask';
import { usePdfFailureMessage } from '../../common/pdf/usePdfFailureMessage';
import { usePickedPdfTask } from '../../common/pdf/usePickedPdfTask';
import { useScriptChoice } from '../../common/pdf/useScriptChoice';
import { useTask } from '../../common/useTask';
import { formatDateTime } from '../../domain/calendarDate';
import { EMPTY_SCAN, MAX_SCAN_PAGE_COUNT } from '../../domain/scanning/scan';
import type { ImageFile, PhotoViewHandle } from '../../ports/ScanningPorts';
import { useServices } from '../../services/useServices';
import {
  addPdfPages,
  addScanPage,
  changeScanScript,
  recognizeScan,
  type ScanTarget,
} from './scanPages';
import { useScanDocument } from './useScanDocument';

/**
 * The state and the actions of the scanner for a scan that may not exist yet. onImported receives
 * the index of the first page that picked photos or a picked PDF added.
 */
export function useScanCapture(documentId: string, onImported: (pageIndex: number) => void) {
  const { t } = useTranslation('scanner');
  const services = useServices();
  const { requestAccess } = useAccess('edit');
  const { isRunning, runTask } = useTask();
  const runPageTask = usePageTask();
  const runPickedPdfTask = usePickedPdfTask();
  const showFailure = usePdfFailureMessage();
  const chooseScript = useScriptChoice();
  const [emptyScan, setEmptyScan] = useState(EMPTY_SCAN);
  const scan = useScanDocument(documentId)?.scan ?? emptyScan;
  const maxCount = MAX_SCAN_PAGE_COUNT - scan.pages.length;

  function getTarget(): ScanTarget {
    return {
      documentId,
      script: scan.script,
      title: t('defaultTitle', { time: formatDateTime(services.clock.getTimeMs()) }),
    };
  }

  function runEdit(work: () => Promise<void>): void {
    if (!isRunning && requestAccess()) void runTask(work);
  }

  function runAddition(work: () => Promise<unknown>): void {
    runEdit(async () => {
      if (maxCount > 0) await work();
      else await showFailure({ error: 'too-many-pages', maxPageCount: MAX_SCAN_PAGE_COUNT });
    });
  }

  async function addImages(images: ImageFile[]) {
    for (const image of images) await addScanPage(services, getTarget(), image);
  }

  async function importImages() {
    const images = await services.imagePicker.pickImages({ maxCount });
    await addImages(images);
    if (images.length > 0) onImported(scan.pages.length);
  }

  function importPdf() {
    return runPickedPdfTask(async (file, options) => {
      const pdf = await readPickedPdf(services.fileSystem, file, {
        ...options,
        maxPageCount: maxCount,
      });
      if ('error' in pdf) return pdf;
      await addPdfPages(services, getTarget(), pdf, options.reportProgress);
      onImported(scan.pages.length);
      return pdf;
    });
  }

  async function changeScript() {
    const script = await chooseScript(scan.script);
    if (script === null || script === scan.script) return;
    setEmptyScan({ ...EMPTY_SCAN, script });
    if (scan.pages.length > 0) await changeScanScript(services, documentId, script);
  }

  return {
    scan,
    isBusy: isRunning,
    runEdit,
    addPhoto: (photoView: PhotoViewHandle) =>
      runAddition(async () => addImages([await photoView.takePhoto()])),
    addPickedImages: () => runAddition(importImages),
    addPdf: () => runAddition(importPdf),
    selectScript: () => runEdit(changeScript),
    /** Recognizes the pages and writes the PDF. Resolves to its success. */
    async finishScan(): Promise<boolean> {
      if (!requestAccess()) return false;
      const isFinished = await runPageTask(t('recognizing'), async reportProgress => {
        await recognizeScan(services, documentId, reportProgress);
        return true;
      });
      return isFinished ?? false;
    },
  };
}
