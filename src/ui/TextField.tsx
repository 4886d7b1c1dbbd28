import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FieldFrame, type FieldTexts, getFieldBoxStyle } from './FieldFrame';
import { TYPOGRAPHY, useColors } from './theme';

/** Keyboards by content. The date and amount parsers accept a decimal pad's dot or comma. */
const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  date: { inputMode: 'decimal' },
  decimal: { inputMode: 'decimal' },
  integer: { inputMode: 'numeric' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  password: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

export type KeyboardKind = keyof typeof KEYBOARDS;

export interface TextFieldProps extends FieldTexts, TextInputProps {
  keyboard?: KeyboardKind;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  keyboard = 'text',
  style,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const underlineColor = isFocused ? 'text' : 'border';
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        // Neither platform announces the error's role="alert", so the input carries the text too.
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.secondaryText}
        {...KEYBOARDS[keyboard]}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          getFieldBoxStyle(colors, error ? 'accent' : underlineColor),
          { color: colors.text, fontSize: TYPOGRAPHY.body.fontSize },
          inputProps.multiline && { minHeight: 112, textAlignVertical: 'top' },
          style,
        ]}
      />
    </FieldFrame>
  );
}
