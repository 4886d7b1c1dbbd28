import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { DocumentList } from '../../common/documents/DocumentList';
import type { MenuAction } from '../../common/documents/useDocumentMenu';
import { useFileExport } from '../../common/useFileExport';
import { useMountEffect } from '../../common/useMountEffect';
import { useTask } from '../../common/useTask';
import type { DocumentSummary } from '../../database/documents';
import { createWorkbook } from '../../domain/spreadsheet/Workbook';
import { exportStoredXlsx } from '../../formats/xlsx/storedXlsx';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FixedScreen } from '../../ui/Screen';
import { createSpreadsheet } from './spreadsheetStorage';
import { useSpreadsheetImport } from './useSpreadsheetImport';

const DOCUMENT_KINDS = ['xlsx'] as const;

export function SpreadsheetListScreen({ startsImport = false }: { startsImport?: boolean }) {
  const { t } = useTranslation('spreadsheet');
  const services = useServices();
  const navigation = useNavigation();
  const { requestAccess } = useAccess('edit');
  const { isRunning: isCreating, runTask } = useTask();
  const { isImporting, importFile } = useSpreadsheetImport();
  const { exportFile } = useFileExport();

  useMountEffect(() => startsImport && importFile());

  async function openBlankSpreadsheet() {
    const documentId = await createSpreadsheet(
      services,
      t('list.create'),
      createWorkbook(`${t('sheets.baseName')}1`),
    );
    navigation.openRoute({ name: 'spreadsheet', documentId, isNew: true });
  }

  function getActions(document: DocumentSummary): MenuAction[] {
    const shareXlsx = () =>
      exportFile(async () => ({
        title: document.title,
        extension: 'xlsx',
        bytes: await exportStoredXlsx(services, document),
      }));
    return [{ label: t('export.xlsx'), icon: 'share', value: shareXlsx }];
  }

  return (
    <FixedScreen
      title={t('list.title')}
      footer={
        <>
          <Button
            label={t('list.open')}
            icon="folder-open"
            isBusy={isImporting}
            onPress={importFile}
          />
          <Button
            variant="secondary"
            label={t('list.create')}
            icon="plus"
            isBusy={isCreating}
            onPress={() => requestAccess() && runTask(openBlankSpreadsheet)}
          />
        </>
      }
    >
      <DocumentList
        kinds={DOCUMENT_KINDS}
        getActions={getActions}
        header={
          <Button
            variant="link"
            icon="sparkles"
            label={t('draft.title')}
            onPress={() => navigation.openRoute({ name: 'spreadsheetDraft' })}
          />
        }
        emptyState={
          <EmptyState icon="table" title={t('list.emptyTitle')} text={t('list.emptyText')} />
        }
      />
    </FixedScreen>
  );
}
