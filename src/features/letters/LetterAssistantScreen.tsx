import { DocumentLoader } from '../../common/documents/DocumentLoader';
import { ConfirmationScreen } from './ConfirmationScreen';
import { LetterSourceScreen } from './LetterSourceScreen';

export function LetterAssistantScreen({ documentId }: { documentId?: string }) {
  if (documentId === undefined) return <LetterSourceScreen />;
  return (
    <DocumentLoader documentId={documentId}>
      {document => <ConfirmationScreen document={document} />}
    </DocumentLoader>
  );
}
