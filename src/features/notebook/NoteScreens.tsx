import { useState } from 'react';
import { DocumentLoader } from '../../common/documents/DocumentLoader';
import type { StoredDocument } from '../../database/documents';
import { type Note, parseNote } from '../../domain/notes/note';
import { useServices } from '../../services/useServices';
import { NoteEditor } from './NoteEditor';

const NEW_NOTE: Note = { ...parseNote({ title: '', body: '' }), caret: { lineId: 0, offset: 0 } };

export function NewNoteScreen() {
  const { cryptography } = useServices();
  const [documentId] = useState(() => cryptography.createUuid());
  return <NoteEditor isNew documentId={documentId} initialNote={NEW_NOTE} />;
}

export function NoteScreen({ documentId }: { documentId: string }) {
  return (
    <DocumentLoader documentId={documentId}>
      {document => <StoredNoteEditor document={document} />}
    </DocumentLoader>
  );
}

function StoredNoteEditor({ document }: { document: StoredDocument }) {
  const [initialNote] = useState(() => parseNote(document));
  return <NoteEditor isNew={false} documentId={document.id} initialNote={initialNote} />;
}
