import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  documentContentsTable,
  documentsTable,
  type StoredDocument,
} from '../../database/documents';
import { useServices } from '../../services/useServices';
import { LoadingIndicator } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { useAsyncValue } from '../useAsyncValue';
import { useLiveQuery } from '../useLiveQuery';

interface DocumentLoaderProps {
  documentId: string;
  children: (document: StoredDocument) => ReactNode;
}

/**
 * Loads a document for its editor. The title and the other summary fields stay current; formData
 * and body are read once, because the editor holds them from then on.
 */
export function DocumentLoader({ documentId, children }: DocumentLoaderProps) {
  const { t } = useTranslation('common');
  const { database } = useServices();
  const summary = useLiveQuery(
    documentsTable,
    useCallback(() => database.findRow(documentsTable, documentId), [database, documentId]),
  );
  const content = useAsyncValue(
    useCallback(() => database.findRow(documentContentsTable, documentId), [database, documentId]),
  );
  if (summary === undefined || content === undefined) return <LoadingIndicator />;
  if (summary === null || content === null) return <Screen title={t('document.missing')} />;
  return children({ ...summary, ...content });
}
