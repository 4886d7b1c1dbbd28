import { useCallback } from 'react';
import { DocumentLoader } from '../../common/documents/DocumentLoader';
import { useAsyncValue } from '../../common/useAsyncValue';
import type { DocumentSummary } from '../../database/documents';
import { readStoredXlsx } from '../../formats/xlsx/storedXlsx';
import { useServices } from '../../services/useServices';
import { LoadingIndicator } from '../../ui/Progress';
import { SpreadsheetEditor } from './editor/SpreadsheetEditor';

export function SpreadsheetScreen({ documentId }: { documentId: string }) {
  return (
    <DocumentLoader documentId={documentId}>
      {document => <WorkbookLoader document={document} />}
    </DocumentLoader>
  );
}

function WorkbookLoader({ document }: { document: DocumentSummary }) {
  const { fileSystem } = useServices();
  const { filePath } = document;
  const content = useAsyncValue(
    useCallback(() => readStoredXlsx(fileSystem, filePath), [fileSystem, filePath]),
  );
  return content ? (
    <SpreadsheetEditor document={document} content={content} />
  ) : (
    <LoadingIndicator />
  );
}
