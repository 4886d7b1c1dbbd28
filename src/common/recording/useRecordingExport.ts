import { useTranslation } from 'react-i18next';
import type { DocumentSummary } from '../../database/documents';
import { formatDateTime } from '../../domain/calendarDate';
import type { RecordingContent } from '../../domain/recording/formatRecording';
import { useDocumentExport } from '../documents/useDocumentExport';
import { getRecordingLabels } from './getRecordingLabels';

export interface RecordingExport {
  isExporting: boolean;
  /** Shares the notes and the transcript as PDF or DOCX. Resolves to its success. */
  exportRecordingText: (document: DocumentSummary, content: RecordingContent) => Promise<boolean>;
}

export function useRecordingExport(): RecordingExport {
  const { i18n } = useTranslation();
  const { isExporting, exportDocument } = useDocumentExport();

  async function exportRecordingText(
    { title, createdAt }: DocumentSummary,
    content: RecordingContent,
  ) {
    const { createRecordingBlocks } = await import('../../domain/recording/formatRecording');
    const { detectLanguage } = await import('../../domain/text/detectLanguage');
    // The notes can be in another language than the speech. The export's own texts follow them.
    const language = detectLanguage(content.notes, content.language);
    await i18n.loadLanguages(language);
    const t = i18n.getFixedT(language, 'recorder');
    return exportDocument({
      title,
      language,
      blocks: [
        { type: 'heading', level: 1, text: title },
        {
          type: 'paragraph',
          isNote: true,
          text: `${formatDateTime(createdAt)}\n${t('notes.notice')}`,
        },
        ...createRecordingBlocks(content, getRecordingLabels(t)),
      ],
    });
  }

  return { isExporting, exportRecordingText };
}
