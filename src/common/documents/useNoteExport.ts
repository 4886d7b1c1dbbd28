import { useTranslation } from 'react-i18next';
import { useSetting } from '../../services/useServices';
import { useDocumentExport } from './useDocumentExport';

export interface NoteExport {
  isExporting: boolean;
  /** Shares a note as PDF or DOCX. Resolves to its success. */
  exportNote: (note: { title: string; body: string }) => Promise<boolean>;
}

export function useNoteExport(): NoteExport {
  const { t } = useTranslation('common');
  const uiLanguage = useSetting('uiLanguage');
  const { isExporting, exportDocument } = useDocumentExport();
  return {
    isExporting,
    async exportNote({ title, body }) {
      const { createNoteDocument } = await import('../../domain/notes/createNoteDocument');
      return exportDocument(
        createNoteDocument({ title: title || t('untitled'), body }, uiLanguage),
      );
    },
  };
}
