import { useState } from 'react';
import { DocumentLoader } from '../../common/documents/DocumentLoader';
import type { StoredDocument } from '../../database/documents';
import { EditorView } from './editor/EditorView';
import { usePresentationEditor } from './editor/usePresentationEditor';
import { Presenter } from './presenter/Presenter';

interface PresentationScreenProps {
  documentId: string;
  isNew?: boolean;
}

export function PresentationScreen({ documentId, isNew = false }: PresentationScreenProps) {
  return (
    <DocumentLoader documentId={documentId}>
      {document => <LoadedPresentation document={document} isNew={isNew} />}
    </DocumentLoader>
  );
}

function LoadedPresentation({ document, isNew }: { document: StoredDocument; isNew: boolean }) {
  const editor = usePresentationEditor(document, isNew);
  const [isPresenting, setIsPresenting] = useState(false);
  return isPresenting ? (
    <Presenter editor={editor} onClose={() => setIsPresenting(false)} />
  ) : (
    <EditorView document={document} editor={editor} onPresent={() => setIsPresenting(true)} />
  );
}
