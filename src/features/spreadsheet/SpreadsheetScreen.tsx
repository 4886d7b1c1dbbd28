import { useCallback } from 'react';
import { DocumentLoader } from '../../common/documents/DocumentLoader';
import { useAsyncValue } from '../../common/useAsyncValue';
import type { DocumentSummary } from '../../database/documents';
import { readStoredXlsx } from '../../formats/xlsx/storedXlsx';
import { useServices } from '../../services/useServices';
import { LoadingIndicator } from '../../ui/Progress';
import { SpreadsheetEditor } from './editor/SpreadsheetEditor';

interface SpreadsheetScreenProps {
  documentId: string;
  isNew?: boolean;
}

export function SpreadsheetScreen({ documentId, isNew = false }: SpreadsheetScreenProps) {
  return (
    <DocumentLoader documentId={documentId}>
      {document => <WorkbookLoader document={document} isNew={isNew} />}
    </DocumentLoader>
  );
}

function WorkbookLoader({ document, isNew }: { document: DocumentSummary; isNew: boolean }) {
  const { fileSystem } = useServices();
  const { filePath } = document;
  const content = useAsyncValue(
    useCallback(() => readStoredXlsx(fileSystem, filePath), [fileSystem, filePath]),
  );
  return content ? (
    <SpreadsheetEditor document={document} content={content} isNew={isNew} />
  ) : (
    <LoadingIndicator />
  );
}
