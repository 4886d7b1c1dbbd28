import { useState } from 'react';
import { DocumentLoader } from '../../common/documents/DocumentLoader';
import type { StoredDocument } from '../../database/documents';
import { EditorView } from './editor/EditorView';
import { usePresentationEditor } from './editor/usePresentationEditor';
import { Presenter } from './presenter/Presenter';

export function PresentationScreen({ documentId }: { documentId: string }) {
  return (
    <DocumentLoader documentId={documentId}>
      {document => <LoadedPresentation document={document} />}
    </DocumentLoader>
  );
}

function LoadedPresentation({ document }: { document: StoredDocument }) {
  const editor = usePresentationEditor(document);
  const [isPresenting, setIsPresenting] = useState(false);
  return isPresenting ? (
    <Presenter editor={editor} onClose={() => setIsPresenting(false)} />
  ) : (
    <EditorView document={document} editor={editor} onPresent={() => setIsPresenting(true)} />
  );
}
