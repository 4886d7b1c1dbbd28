import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { AccessNotice } from '../../common/access/AccessNotice';
import { useAccess } from '../../common/access/useAccess';
import { LineRow } from '../../common/notes/LineRow';
import { FixedScreen, ScreenList } from '../../ui/Screen';
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY, useColors } from '../../ui/theme';
import { FormatBar } from './FormatBar';
import { NoteActions } from './NoteActions';
import { type OpenedNote, useNoteEditor } from './useNoteEditor';

const INITIAL_LINE_COUNT = 30;

export function NoteEditor(props: OpenedNote) {
  const { t } = useTranslation('common');
  const colors = useColors();
  const editor = useNoteEditor(props);
  const { note, updateNote } = editor;
  const isEditable = useAccess('edit').denial === null;
  const [activeLineId, setActiveLineId] = useState<number | null>(null);
  const activeLine = note.lines.find(line => line.id === activeLineId) ?? note.lines.at(-1);

  function changeTitle(text: string) {
    updateNote(
      current => ({ ...current, title: text.replaceAll('\n', ' '), caret: null }),
      'title',
    );
  }

  function focusFirstLine() {
    updateNote(
      current => ({ ...current, caret: { lineId: current.lines[0]?.id ?? 0, offset: 0 } }),
      'title',
    );
  }

  return (
    <FixedScreen
      title={t('document.kinds.note')}
      actions={<NoteActions documentId={props.documentId} editor={editor} />}
      footer={isEditable && activeLine && <FormatBar line={activeLine} updateNote={updateNote} />}
    >
      <ScreenList
        data={note.lines}
        extraData={note.caret}
        keyExtractor={line => String(line.id)}
        initialNumToRender={INITIAL_LINE_COUNT}
        // Android takes the focus from a clipped input.
        removeClippedSubviews={false}
        ListHeaderComponent={
          <>
            <AccessNotice action="edit" />
            <TextInput
              multiline
              scrollEnabled={false}
              submitBehavior="submit"
              enterKeyHint="next"
              aria-label={t('title')}
              placeholder={t('title')}
              placeholderTextColor={colors.secondaryText}
              value={note.title}
              readOnly={!isEditable}
              onChangeText={changeTitle}
              onSubmitEditing={focusFirstLine}
              style={[styles.title, { color: colors.text }]}
            />
          </>
        }
        renderItem={({ item: line, index }) => (
          <LineRow
            line={line}
            lineNumber={index + 1}
            isLast={index === note.lines.length - 1}
            isEditable={isEditable}
            caret={note.caret?.lineId === line.id ? note.caret : null}
            updateNote={updateNote}
            onFocusLine={setActiveLineId}
          />
        )}
      />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  title: {
    ...TYPOGRAPHY.title,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
  },
});
