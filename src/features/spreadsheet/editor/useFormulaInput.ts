import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import {
  type CellPosition,
  type CellRange,
  createRange,
  formatRange,
  MAX_ROW_INDEX,
} from '../../../domain/spreadsheet/cellRange';
import { clipSelection, getMergedRange } from '../../../domain/spreadsheet/writeCells';
import type { Editor } from './useEditor';

/** The text before the caret ends where a formula expects an operand. */
const AWAITS_OPERAND = /^=(.*[-+*/^&(;,:<>=])? *$/;

interface TextRange {
  start: number;
  end: number;
}

interface Caret extends TextRange {
  cell: CellPosition;
  /** The field has reported this position; otherwise the app is requesting it. */
  isReported: boolean;
}

export type FormulaInput = ReturnType<typeof useFormulaInput>;

/** The focus and caret of the formula bar, and the ways to put text at the caret. */
export function useFormulaInput(editor: Editor) {
  const { inputText, sheet, selection } = editor;
  const inputRef = useRef<TextInput>(null);
  /** From the first focus until Done or Cancel, so that the keys stay while cells are pressed. */
  const [isOpen, setIsOpen] = useState(false);
  const isEditing = isOpen || editor.hasDraft;
  const [caret, setCaret] = useState<Caret | null>(null);
  // In a newly selected cell, typing replaces a value and continues a formula.
  const { start, end, isReported } =
    caret?.cell === selection.activeCell
      ? caret
      : {
          start: inputText.startsWith('=') ? inputText.length : 0,
          end: inputText.length,
          isReported: false,
        };

  function replaceText(text: string, caretIndex = text.length): void {
    setCaret({ cell: selection.activeCell, start: caretIndex, end: caretIndex, isReported: false });
    editor.setDraftText(text);
  }

  function insertText(text: string): void {
    replaceText(inputText.slice(0, start) + text + inputText.slice(end), start + text.length);
  }

  function handleCaretChange(textRange: TextRange): void {
    setCaret({ ...textRange, cell: selection.activeCell, isReported: true });
  }

  /** Inserts range if a formula awaits an operand, and returns true if it did. */
  function insertReference(range: CellRange): boolean {
    if (!editor.hasDraft || !AWAITS_OPERAND.test(inputText.slice(0, start))) return false;
    const isMerged = sheet.mergedRanges.includes(range);
    insertText(
      formatRange(
        isMerged
          ? createRange({ rowIndex: range.top, columnIndex: range.left })
          : clipSelection(sheet, range),
      ),
    );
    return true;
  }

  /** The return key moves down and keeps the keyboard open, for entering a column of values. */
  function commitAndMoveDown(): void {
    if (!editor.commitDraft()) return;
    let rowIndex = selection.range.bottom + 1;
    while (sheet.rows[rowIndex]?.isHidden) rowIndex += 1;
    if (rowIndex > MAX_ROW_INDEX) return;
    const { columnIndex } = selection.activeCell;
    editor.selectRange(getMergedRange(sheet, { rowIndex, columnIndex }));
  }

  function closeKeyboard(): void {
    inputRef.current?.blur();
    setIsOpen(false);
    setCaret(null);
  }

  return {
    inputRef,
    isEditing,
    handleFocus: () => setIsOpen(!editor.isReadOnly),
    insertText,
    insertReference,
    commitAndMoveDown,
    replaceText,
    /** Undefined once the field reports its own caret, so that React never moves it while typing. */
    requestedCaret: isEditing && !isReported ? { start, end } : undefined,
    handleCaretChange,
    handleTextChange(text: string) {
      const caretIndex = Math.max(text.length - (inputText.length - end), 0);
      handleCaretChange({ start: caretIndex, end: caretIndex });
      editor.setDraftText(text);
    },
    startEditing: () => inputRef.current?.focus(),
    finishEditing() {
      if (editor.commitDraft()) closeKeyboard();
    },
    cancelEditing() {
      editor.setDraftText(null);
      closeKeyboard();
    },
  };
}
