import { useEffect, useRef, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import type { Caret } from '../../domain/notes/note';
import { useColors } from '../../ui/theme';

interface LineInputProps extends TextInputProps {
  /** Each new object focuses the input and places its caret once. */
  caret: Caret | null;
  onDeleteAtStart: () => void;
}

/** A text input that grows with its text and reports Backspace before its first character. */
export function LineInput({ caret, onDeleteAtStart, ...inputProps }: LineInputProps) {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const isAtStartRef = useRef(false);
  const [appliedCaret, setAppliedCaret] = useState<Caret | null>(null);

  useEffect(() => {
    if (!caret) return;
    isAtStartRef.current = caret.offset === 0;
    inputRef.current?.focus();
  }, [caret]);

  return (
    <TextInput
      ref={inputRef}
      multiline
      scrollEnabled={false}
      textAlignVertical="top"
      placeholderTextColor={colors.secondaryText}
      selection={
        caret && caret !== appliedCaret ? { start: caret.offset, end: caret.offset } : undefined
      }
      onSelectionChange={({ nativeEvent }) => {
        isAtStartRef.current = nativeEvent.selection.end === 0;
        setAppliedCaret(caret);
      }}
      onKeyPress={event => {
        const isAtStart = isAtStartRef.current || inputProps.value === '';
        if (event.nativeEvent.key !== 'Backspace' || !isAtStart) return;
        event.preventDefault();
        onDeleteAtStart();
      }}
      {...inputProps}
    />
  );
}
