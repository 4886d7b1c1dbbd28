import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePageTask } from '../../../common/pdf/usePageTask';
import { useUndoableState } from '../../../common/useUndoableState';
import { formatDateTime } from '../../../domain/calendarDate';
import { findTextBoxes, type Mask } from '../../../domain/pdf/masks';
import type { RecognizedLine } from '../../../domain/scanning/recognizedText';
import type { PdfToolParameters } from '../../../navigation/routes/pdf';
import { useServices } from '../../../services/useServices';
import { Button } from '../../../ui/Button';
import { ChipSelector } from '../../../ui/Chip';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { IconButton } from '../../../ui/IconButton';
import { FixedScreen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { createRedactedCopy } from '../operations/createRedactedCopy';
import { readPdfLines } from '../operations/readPdfPages';
import { useSaveCopy } from '../useSaveCopy';
import { useDiscardGuard } from '../../../common/useDiscardGuard';
import { PdfViewer } from '../viewer/PdfViewer';
import { usePdfViewport } from '../viewer/usePdfViewport';
import { MaskLayer } from './MaskLayer';

export function PdfRedactScreen({ pdf, onSaved }: PdfToolParameters) {
  const { t } = useTranslation('pdf');
  const { t: tCommon } = useTranslation('common');
  const services = useServices();
  const dialogs = useDialogs();
  const saveCopy = useSaveCopy(onSaved);
  const runPageTask = usePageTask();
  const viewport = usePdfViewport(pdf.pageSizes);
  const { value: masks, updateValue, undoChange, canUndo } = useUndoableState<Mask[]>([]);
  const [isDrawing, setIsDrawing] = useState(true);
  const linesByPageRef = useRef<RecognizedLine[][]>(undefined);
  useDiscardGuard(masks.length > 0);

  const addMasks = (newMasks: Mask[]) => updateValue(current => [...current, ...newMasks]);

  async function markText() {
    linesByPageRef.current ??= await runPageTask(t('import.progress'), reportProgress =>
      readPdfLines(services.fileSystem, pdf, reportProgress),
    );
    const linesByPage = linesByPageRef.current;
    if (!linesByPage) return;
    const findMasks = (text: string) =>
      linesByPage.flatMap((lines, pageIndex) =>
        findTextBoxes(lines, text).map(box => ({ pageIndex, box })),
      );
    const searchText = await dialogs.promptText({
      title: t('redact.find'),
      message: t('redact.searchNotice'),
      label: t('redact.searchLabel'),
      keyboard: 'name',
      confirmLabel: t('redact.markAll'),
      validateText: text => (findMasks(text).length > 0 ? undefined : t('redact.notFound')),
    });
    if (searchText === null) return;
    const foundMasks = findMasks(searchText);
    addMasks(foundMasks);
    viewport.scrollToPage(foundMasks[0]?.pageIndex ?? 0);
  }

  function saveRedaction() {
    // The original's title can contain a redacted name, and would become the exported file's name.
    const title = t('redact.copyTitle', { date: formatDateTime(services.clock.getTimeMs()) });
    return saveCopy(title, reportProgress =>
      createRedactedCopy(services, pdf, masks, reportProgress),
    );
  }

  const modes = [
    { value: true, label: t('redact.draw'), icon: 'square-dashed' },
    { value: false, label: t('redact.scroll'), icon: 'hand' },
  ] as const;
  return (
    <FixedScreen
      title={t('redact.title')}
      subtitle={masks.length > 0 ? t('redact.marked', { count: masks.length }) : undefined}
      actions={
        <>
          <IconButton
            icon="undo-2"
            label={tCommon('undo')}
            isDisabled={!canUndo}
            onPress={undoChange}
          />
          <IconButton icon="search" label={t('redact.find')} onPress={markText} />
        </>
      }
      toolbar={
        <ChipSelector<boolean>
          label={t('redact.title')}
          options={modes}
          value={isDrawing}
          onChange={setIsDrawing}
        />
      }
      footer={
        <>
          <Text variant="caption" color="secondaryText">
            {t('redact.hint')}
          </Text>
          <Button label={t('saveCopy')} isDisabled={masks.length === 0} onPress={saveRedaction} />
        </>
      }
    >
      <PdfViewer
        pdf={pdf}
        viewport={viewport}
        isScrollEnabled={!isDrawing}
        renderOverlay={frame => (
          <MaskLayer
            frame={frame}
            boxes={masks.filter(mask => mask.pageIndex === frame.pageIndex).map(mask => mask.box)}
            isDrawingEnabled={isDrawing}
            onDraw={box => addMasks([{ pageIndex: frame.pageIndex, box }])}
          />
        )}
      />
    </FixedScreen>
  );
}
