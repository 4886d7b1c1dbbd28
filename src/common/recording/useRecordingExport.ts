import { useTranslation } from 'react-i18next';
import type { DocumentSummary } from '../../database/documents';
import { formatDateTime } from '../../domain/calendarDate';
import type { RecordingContent } from '../../domain/recording/formatRecording';
import { useDocumentExport } from '../documents/useDocumentExport';
import { useRecordingLabels } from './useRecordingLabels';

export interface RecordingExport {
  isExporting: boolean;
  /** Shares the notes and the transcript as PDF or DOCX. Resolves to its success. */
  exportRecordingText: (document: DocumentSummary, content: RecordingContent) => Promise<boolean>;
}

export function useRecordingExport(): RecordingExport {
  const { t } = useTranslation('recorder');
  const labels = useRecordingLabels();
  const { isExporting, exportDocument } = useDocumentExport();

  async function exportRecordingText(
    { title, createdAt }: DocumentSummary,
    content: RecordingContent,
  ) {
    const { createRecordingBlocks } = await import('../../domain/recording/formatRecording');
    return exportDocument({
      title,
      language: content.language,
      blocks: [
        { type: 'heading', level: 1, text: title },
        {
          type: 'paragraph',
          isNote: true,
          text: `${formatDateTime(createdAt)}\n${t('notes.notice')}`,
        },
        ...createRecordingBlocks(content, labels),
      ],
    });
  }

  return { isExporting, exportRecordingText };
}
