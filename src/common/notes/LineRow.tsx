import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { changeLineText, deleteBeforeLine, toggleLineCheck } from '../../domain/notes/editNote';
import type { Caret, Note } from '../../domain/notes/note';
import {
  getLineDepth,
  getLineText,
  isLineChecked,
  type NoteLine,
} from '../../domain/notes/noteLines';
import { Markdown } from '../../ui/Markdown';
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY, useColors } from '../../ui/theme';
import { RichTextView } from '../documents/RichTextView';
import type { UndoableState } from '../useUndoableState';
import { LineInput } from './LineInput';
import { LineMarker } from './LineMarker';

/** The last input extends over the free space, so that a tap below the text continues the note. */
const LAST_LINE_HEIGHT = 120;

export type UpdateNote = UndoableState<Note>['updateValue'];

interface LineRowProps {
  line: NoteLine;
  lineNumber: number;
  isLast: boolean;
  isEditable: boolean;
  caret: Caret | null;
  updateNote: UpdateNote;
  onFocusLine?: (lineId: number) => void;
}

/** Memoized, so that typing renders one line only. */
export const LineRow = memo(LineRowContent);

function LineRowContent(props: LineRowProps) {
  const { line, lineNumber, isLast, isEditable, caret, updateNote, onFocusLine } = props;
  const { t } = useTranslation(['notebook', 'common']);
  const colors = useColors();
  const [isEditing, setIsEditing] = useState(false);
  const text = getLineText(line);
  const hasFormatting =
    line.style === 'verbatim' || line.runs.some(run => run.isBold ?? run.isItalic);
  const isSpacer = line.style === 'paragraph' && text === '' && !isEditing && !isLast;
  const textStyle = [
    styles.text,
    { color: colors.text },
    isSpacer && styles.spacer,
    line.style === 'heading' && styles.heading,
    line.style === 'check' && styles.checkItem,
    isLineChecked(line) && [styles.checked, { color: colors.secondaryText }],
  ];

  function changeText(newText: string) {
    // The letters of one word undo together, and so does their deletion.
    const action = newText.length < text.length ? 'delete' : 'insert';
    const mergeKey = `${line.id}:${action}:${newText.split(/\s/).length}`;
    updateNote(note => changeLineText(note, line.id, newText), mergeKey);
  }

  function startEditing() {
    setIsEditing(true);
    onFocusLine?.(line.id);
  }

  return (
    <View style={[styles.row, { marginLeft: SPACING.xl * getLineDepth(line) }]}>
      <LineMarker
        line={line}
        onToggleCheck={() => updateNote(note => toggleLineCheck(note, line.id))}
      />
      {hasFormatting && !isEditing && !caret ? (
        <Pressable
          accessibilityHint={t('common:edit')}
          disabled={!isEditable}
          onPress={startEditing}
          style={styles.fill}
        >
          {line.style === 'verbatim' ? (
            <Markdown text={text} />
          ) : (
            <RichTextView selectable={false} text={line.runs} style={textStyle} />
          )}
        </Pressable>
      ) : (
        <LineInput
          aria-label={t('line', { lineNumber })}
          placeholder={lineNumber === 1 && isLast ? t('placeholder') : undefined}
          value={text}
          caret={caret}
          autoFocus={isEditing}
          readOnly={!isEditable}
          onChangeText={changeText}
          onDeleteAtStart={() => updateNote(note => deleteBeforeLine(note, line.id))}
          onFocus={startEditing}
          onBlur={() => setIsEditing(false)}
          style={[textStyle, styles.fill, isLast && { minHeight: LAST_LINE_HEIGHT }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  text: { ...TYPOGRAPHY.body, paddingHorizontal: 0, paddingVertical: SPACING.xs },
  spacer: { height: SPACING.md, paddingVertical: 0 },
  heading: { ...TYPOGRAPHY.heading, paddingTop: SPACING.md },
  checkItem: { paddingVertical: (MIN_TOUCH_SIZE - TYPOGRAPHY.body.lineHeight) / 2 },
  checked: { textDecorationLine: 'line-through' },
});
