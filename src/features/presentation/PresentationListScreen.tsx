import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { DocumentList } from '../../common/documents/DocumentList';
import { useMountEffect } from '../../common/useMountEffect';
import { useTask } from '../../common/useTask';
import { createSlide } from '../../domain/presentation/Presentation';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FixedScreen } from '../../ui/Screen';
import { storeNewPresentation } from './presentationStorage';
import { usePptxExport } from './usePptxExport';
import { usePresentationImport } from './usePresentationImport';

const DOCUMENT_KINDS = ['pptx'] as const;

export function PresentationListScreen({ startsImport = false }: { startsImport?: boolean }) {
  const { t } = useTranslation('presentation');
  const services = useServices();
  const navigation = useNavigation();
  const { requestAccess } = useAccess('edit');
  const { isRunning: isCreating, runTask } = useTask();
  const { isImporting, importFile } = usePresentationImport();
  const { createExportAction } = usePptxExport();

  useMountEffect(() => startsImport && importFile());

  async function openBlankPresentation() {
    const slides = [createSlide({ layout: 'title' })];
    const documentId = await storeNewPresentation(services, '', slides);
    navigation.openRoute({ name: 'presentation', documentId, isNew: true });
  }

  return (
    <FixedScreen
      title={t('list.title')}
      footer={
        <>
          <Button
            label={t('list.create')}
            icon="plus"
            isBusy={isCreating}
            onPress={() => requestAccess() && runTask(openBlankPresentation)}
          />
          <Button
            variant="secondary"
            label={t('list.import')}
            icon="folder-open"
            isBusy={isImporting}
            onPress={importFile}
          />
        </>
      }
    >
      <DocumentList
        kinds={DOCUMENT_KINDS}
        getActions={document => [createExportAction(document)]}
        header={
          <Button
            variant="link"
            icon="sparkles"
            label={t('list.draft')}
            onPress={() => navigation.openRoute({ name: 'presentationDraft' })}
          />
        }
        emptyState={
          <EmptyState icon="presentation" title={t('list.emptyTitle')} text={t('list.emptyText')} />
        }
      />
    </FixedScreen>
  );
}
