import { useTranslation } from 'react-i18next';
import type { RecordingLabels } from '../../domain/recording/formatRecording';

export function useRecordingLabels(): RecordingLabels {
  const { t } = useTranslation('recorder');
  return {
    summary: t('notes.summary'),
    decisions: t('notes.decisions'),
    tasks: t('notes.tasks'),
    none: t('notes.none'),
    transcript: t('transcript.title'),
    formatGap: time => t('transcript.gap', { time }),
  };
}
