import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentLoader } from '../../../common/documents/DocumentLoader';
import { useAsyncValue } from '../../../common/useAsyncValue';
import { logError } from '../../../common/logError';
import type { StoredDocument } from '../../../database/documents';
import { useServices } from '../../../services/useServices';
import { Banner } from '../../../ui/Banner';
import { LoadingIndicator } from '../../../ui/Progress';
import { Screen } from '../../../ui/Screen';
import { openRecording } from '../../../common/recording/recordingStorage';
import { RecordingView } from './RecordingView';

interface RecordingScreenProps {
  documentId: string;
  startsTranscription?: boolean;
}

export function RecordingScreen({ documentId, startsTranscription = false }: RecordingScreenProps) {
  return (
    <DocumentLoader documentId={documentId}>
      {document => (
        <RecordingLoader document={document} startsTranscription={startsTranscription} />
      )}
    </DocumentLoader>
  );
}

function RecordingLoader(props: { document: StoredDocument; startsTranscription: boolean }) {
  const { t } = useTranslation('recorder');
  const services = useServices();
  const { id, formData, title } = props.document;
  const recording = useAsyncValue(
    useCallback(async () => {
      try {
        return await openRecording(services, id, formData);
      } catch (error) {
        logError(error);
        return null;
      }
    }, [services, id, formData]),
  );
  if (recording === undefined) return <LoadingIndicator />;
  if (recording === null) {
    return (
      <Screen title={title}>
        <Banner tone="error" text={t('unfinished')} />
      </Screen>
    );
  }
  return <RecordingView {...props} recording={recording} />;
}
