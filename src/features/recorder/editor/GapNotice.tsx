import { useTranslation } from 'react-i18next';
import { isGap } from '../../../domain/recording/transcript';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import type { RecordingEditor } from './useRecordingEditor';

/** Warns that the transcript, and so the notes, cover only part of the audio. */
export function GapNotice({ editor, isEditing }: { editor: RecordingEditor; isEditing: boolean }) {
  const { t } = useTranslation('recorder');
  const { content, hasTranscript, canTranscribe, progress, transcribeSegments } = editor;
  if (isEditing || progress || !hasTranscript || !content.segments.some(isGap)) return null;
  return (
    <Banner tone="warning" text={t('transcript.hasGaps')}>
      {canTranscribe && (
        <Button
          variant="link"
          label={t('transcript.fillGaps')}
          onPress={() => transcribeSegments('gaps')}
        />
      )}
    </Banner>
  );
}
