import { useEffect, useEffectEvent } from 'react';
import { deleteDocument, type DocumentSummary } from '../../database/documents';
import { useServices } from '../../services/useServices';
import { logError } from '../logError';

/**
 * Deletes document when its editor unmounts, if isBlank is true and the document was never saved,
 * renamed or pinned. isBlank means that it was created empty and has no change in the editor.
 */
export function useBlankDocumentCleanup(document: DocumentSummary, isBlank: boolean): void {
  const services = useServices();
  const deleteIfUnused = useEffectEvent(() => {
    if (isBlank && document.updatedAt === document.createdAt && !document.isPinned)
      deleteDocument(services, document.id).catch(logError);
  });
  useEffect(() => () => deleteIfUnused(), []);
}
