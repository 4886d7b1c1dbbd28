import { useCallback, useRef } from 'react';
import type { UpdateNote } from '../../common/notes/LineRow';
import { useAutosave } from '../../common/useAutosave';
import { useUndoableState } from '../../common/useUndoableState';
import { createDocument, updateDocument } from '../../database/documents';
import { formatNote, isNoteBlank, type Note } from '../../domain/notes/note';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';

export interface OpenedNote {
  documentId: string;
  initialNote: Note;
  /** A new note is stored once it has text. */
  isNew: boolean;
}

export function useNoteEditor({ documentId, initialNote, isNew }: OpenedNote) {
  const services = useServices();
  const navigation = useNavigation();
  const { value: note, updateValue, ...history } = useUndoableState(initialNote);
  const storedNoteRef = useRef(isNew ? null : initialNote);

  const saveChanges = useAutosave(note, async changedNote => {
    const storedNote = storedNoteRef.current;
    if (!storedNote && isNoteBlank(changedNote)) return;
    const { title, body } = formatNote(changedNote);
    if (storedNote) {
      // On a tablet, Files can rename the note beside its editor. An unchanged title keeps that name.
      const hasNewTitle = title !== formatNote(storedNote).title;
      await updateDocument(services, documentId, hasNewTitle ? { title, body } : { body });
    } else {
      await createDocument(services, { id: documentId, kind: 'note', title, body });
    }
    storedNoteRef.current = changedNote;
  });

  // Unlike useAccess's requestAccess, this check keeps its identity, which the memoized rows need.
  const updateNote = useCallback<UpdateNote>(
    (getNewNote, mergeKey) => {
      if (services.entitlements.isAllowed('edit')) updateValue(getNewNote, mergeKey);
      else navigation.openRoute({ name: 'paywall' });
    },
    [services, navigation, updateValue],
  );

  return { note, updateNote, saveChanges, ...history };
}
