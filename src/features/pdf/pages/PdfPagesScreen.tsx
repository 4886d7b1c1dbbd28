import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PageToolbar } from '../../../common/pdf/PageToolbar';
import { useTask } from '../../../common/useTask';
import { useUndoableState } from '../../../common/useUndoableState';
import { listPlannedPages, movePage, type PlannedPage } from '../../../domain/pdf/pagePlan';
import { normalizeRotation } from '../../../domain/scanning/geometry';
import type { PdfToolParameters } from '../../../navigation/routes/pdf';
import { useServices } from '../../../services/useServices';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { FixedScreen } from '../../../ui/Screen';
import { createArrangedCopy } from '../operations/editPdf';
import { useSaveCopy } from '../useSaveCopy';
import { useDiscardGuard } from '../../../common/useDiscardGuard';
import { PageGrid } from './PageGrid';
import { useMergedPdfs } from './useMergedPdfs';

function rotatePage(page: PlannedPage): PlannedPage {
  return { ...page, rotationDegrees: normalizeRotation(page.rotationDegrees + 90) };
}

export function PdfPagesScreen({ pdf, title, onSaved }: PdfToolParameters) {
  const { t } = useTranslation('pdf');
  const { t: tCommon } = useTranslation('common');
  const services = useServices();
  const saveCopy = useSaveCopy(onSaved);
  const { isRunning, runTask } = useTask();
  const { mergedPdfs, addPdf } = useMergedPdfs();
  const sources = [pdf, ...mergedPdfs];
  const {
    value: plan,
    updateValue,
    undoChange,
    canUndo,
  } = useUndoableState(listPlannedPages(0, pdf.pageSizes.length));
  const [lastSelectedIndex, setSelectedIndex] = useState(0);
  const selectedIndex = Math.min(lastSelectedIndex, plan.length - 1);
  useDiscardGuard(canUndo);

  async function appendPdf() {
    const mergedPdf = await addPdf();
    if (!mergedPdf) return;
    updateValue(pages => [
      ...pages,
      ...listPlannedPages(sources.length, mergedPdf.pageSizes.length),
    ]);
    setSelectedIndex(plan.length);
  }

  function moveSelectedPage(newIndex: number) {
    updateValue(pages => movePage(pages, selectedIndex, newIndex));
    setSelectedIndex(newIndex);
  }

  return (
    <FixedScreen
      title={t('pages.screenTitle')}
      subtitle={t('pageOf', { pageNumber: selectedIndex + 1, pageCount: plan.length })}
      actions={
        <>
          <IconButton
            icon="undo-2"
            label={tCommon('undo')}
            isDisabled={!canUndo}
            onPress={undoChange}
          />
          <IconButton
            icon="file-plus"
            label={t('pages.merge')}
            isDisabled={isRunning}
            onPress={() => runTask(appendPdf)}
          />
        </>
      }
      footer={
        <>
          <PageToolbar
            pageIndex={selectedIndex}
            pageCount={plan.length}
            canDelete={plan.length > 1}
            onMove={moveSelectedPage}
            onRotate={() =>
              updateValue(pages =>
                pages.map((page, index) => (index === selectedIndex ? rotatePage(page) : page)),
              )
            }
            onDelete={() =>
              updateValue(pages => pages.filter((_, index) => index !== selectedIndex))
            }
          />
          <Button
            label={t('saveCopy')}
            isDisabled={!canUndo}
            onPress={() =>
              saveCopy(t('pages.copyTitle', { title }), () =>
                createArrangedCopy(services, sources, plan),
              )
            }
          />
        </>
      }
    >
      <PageGrid
        sources={sources}
        plan={plan}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </FixedScreen>
  );
}
