import { useState } from 'react';
import { View } from 'react-native';
import { LineRow } from '../../../common/notes/LineRow';
import { formatNote, type Note, parseNote } from '../../../domain/notes/note';

interface NotesEditorProps {
  initialMarkdown: string;
  onChange: (markdown: string) => void;
}

/** Edits meeting notes as formatted lines, like a note in the notebook. */
export function NotesEditor({ initialMarkdown, onChange }: NotesEditorProps) {
  const [note, setNote] = useState(() => parseNote({ title: '', body: initialMarkdown }));

  function updateNote(getNewNote: (note: Note) => Note) {
    const newNote = getNewNote(note);
    setNote(newNote);
    onChange(formatNote(newNote).body);
  }

  return (
    <View>
      {note.lines.map((line, index) => (
        <LineRow
          key={line.id}
          line={line}
          lineNumber={index + 1}
          isLast={index === note.lines.length - 1}
          isEditable
          caret={note.caret?.lineId === line.id ? note.caret : null}
          updateNote={updateNote}
        />
      ))}
    </View>
  );
}
