import type { TFunction } from 'i18next';
import type { RecordingLabels } from '../../domain/recording/formatRecording';

export function getRecordingLabels(t: TFunction<'recorder'>): RecordingLabels {
  return {
    summary: t('notes.summary'),
    decisions: t('notes.decisions'),
    tasks: t('notes.tasks'),
    none: t('notes.none'),
    transcript: t('transcript.title'),
    formatGap: time => t('transcript.gap', { time }),
  };
}
