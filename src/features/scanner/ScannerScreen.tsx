import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessNotice } from '../../common/access/AccessNotice';
import { useMountEffect } from '../../common/useMountEffect';
import { useTask } from '../../common/useTask';
import { deleteDocument } from '../../database/documents';
import { useLeaveGuard, useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { FixedScreen } from '../../ui/Screen';
import { PageCamera } from './PageCamera';
import { PageStrip } from './PageStrip';
import { SelectedPage } from './SelectedPage';
import { useScanCapture } from './useScanCapture';

/** The four language names do not fit into a header. */
const LATIN_LANGUAGE_CODES = 'DE · FR · IT · EN';

interface ScannerScreenProps {
  documentId?: string;
  startsImport?: boolean;
  onScanned?: (documentId: string) => void;
}

export function ScannerScreen({
  documentId: existingId,
  startsImport = false,
  onScanned,
}: ScannerScreenProps) {
  const { t } = useTranslation('scanner');
  const { cryptography } = useServices();
  const navigation = useNavigation();
  const [documentId] = useState(() => existingId ?? cryptography.createUuid());
  const [selectedIndex, setSelectedIndex] = useState<number | null>(existingId ? 0 : null);
  const capture = useScanCapture(documentId, setSelectedIndex);
  const { pages, script } = capture.scan;
  const hasPages = pages.length > 0;
  const selectedPage = selectedIndex === null ? undefined : pages[selectedIndex];
  useUnfinishedScanGuard(hasPages && !existingId ? documentId : null);
  useMountEffect(() => startsImport && capture.addPickedImages());

  async function saveScan() {
    if (!(await capture.finishScan())) return;
    if (existingId || onScanned) navigation.goBack();
    else navigation.replaceRoute({ name: 'scan', documentId });
    onScanned?.(documentId);
  }

  return (
    <FixedScreen
      title={t('title')}
      subtitle={script === 'latin' ? LATIN_LANGUAGE_CODES : t(`script.${script}`)}
      actions={
        <IconButton icon="languages" label={t('script.title')} onPress={capture.selectScript} />
      }
      toolbar={
        <>
          <AccessNotice action="edit" />
          <Row isWrapping>
            <Chip
              icon="camera"
              label={t('capture.camera')}
              isSelected={!selectedPage}
              onPress={() => setSelectedIndex(null)}
            />
            <Chip icon="image" label={t('capture.photos')} onPress={capture.addPickedImages} />
            <Chip icon="file" label="PDF" onPress={capture.addPdf} />
          </Row>
        </>
      }
      footer={
        hasPages && (
          <>
            <PageStrip
              documentId={documentId}
              pages={pages}
              height={62}
              selectedIndex={selectedIndex}
              onPress={setSelectedIndex}
            />
            <Button
              label={t('capture.finish', { count: pages.length })}
              isDisabled={capture.isBusy}
              onPress={saveScan}
            />
          </>
        )
      }
    >
      {selectedPage && selectedIndex !== null ? (
        <SelectedPage
          documentId={documentId}
          page={selectedPage}
          pageIndex={selectedIndex}
          pageCount={pages.length}
          canDeleteScan={!existingId}
          runEdit={capture.runEdit}
          onSelect={setSelectedIndex}
        />
      ) : (
        <PageCamera hasPages={hasPages} isBusy={capture.isBusy} onShutterPress={capture.addPhoto} />
      )}
    </FixedScreen>
  );
}

/** Asks on leaving whether the unfinished scan with documentId stays in Files. */
function useUnfinishedScanGuard(documentId: string | null): void {
  const { t } = useTranslation('scanner');
  const services = useServices();
  const dialogs = useDialogs();
  const { runTask } = useTask();
  useLeaveGuard(async () => {
    if (documentId === null) return true;
    const choice = await dialogs.chooseOption({
      title: t('leave.title'),
      options: [
        { value: 'keep', label: t('leave.keep'), icon: 'folder' },
        { value: 'discard', label: t('leave.discard'), icon: 'trash-2', isDestructive: true },
      ],
    });
    if (choice === 'discard') await runTask(() => deleteDocument(services, documentId));
    return choice !== null;
  });
}
