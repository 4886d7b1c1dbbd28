import { StyleSheet, View } from 'react-native';
import { PageToolbar } from '../../common/pdf/PageToolbar';
import { deleteDocument } from '../../database/documents';
import { movePage } from '../../domain/pdf/pagePlan';
import type { ScanPage } from '../../domain/scanning/scan';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { SCREEN_MARGIN, SPACING, useColors } from '../../ui/theme';
import { PageImage } from './PageStrip';
import { deleteScanPage, rotateScanPage } from './scanPages';
import { updateScan } from '../../common/pdf/scanStorage';

interface SelectedPageProps {
  documentId: string;
  page: ScanPage;
  pageIndex: number;
  pageCount: number;
  /** Whether deleting the only page may delete the scan. */
  canDeleteScan: boolean;
  runEdit: (work: () => Promise<void>) => void;
  onSelect: (pageIndex: number | null) => void;
}

export function SelectedPage({
  documentId,
  page,
  pageIndex,
  pageCount,
  canDeleteScan,
  runEdit,
  onSelect,
}: SelectedPageProps) {
  const { t } = useTranslation('scanner');
  const { t: tCommon } = useTranslation('common');
  const services = useServices();
  const dialogs = useDialogs();
  const colors = useColors();

  async function moveToIndex(newIndex: number) {
    await updateScan(services, documentId, scan => ({
      ...scan,
      pages: movePage(scan.pages, pageIndex, newIndex),
    }));
    onSelect(newIndex);
  }

  async function deletePage() {
    const texts = { title: t('capture.deletePage'), confirmLabel: tCommon('delete') };
    if (!(await dialogs.confirmAction({ ...texts, message: tCommon('document.deleteMessage') })))
      return;
    if (pageCount === 1) await deleteDocument(services, documentId);
    else await deleteScanPage(services, documentId, page);
    onSelect(null);
  }

  return (
    <>
      <View style={[styles.image, { backgroundColor: colors.surface }]}>
        <PageImage documentId={documentId} page={page} />
      </View>
      <View style={styles.toolbar}>
        <PageToolbar
          pageIndex={pageIndex}
          pageCount={pageCount}
          canDelete={pageCount > 1 || canDeleteScan}
          onMove={newIndex => runEdit(() => moveToIndex(newIndex))}
          onRotate={() => runEdit(() => rotateScanPage(services, documentId, page))}
          onDelete={() => runEdit(deletePage)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, padding: SPACING.sm },
  toolbar: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});
