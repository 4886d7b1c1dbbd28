import { Text as NativeText, StyleSheet } from 'react-native';
import type { RichText } from '../../domain/document/DocumentModel';
import { toTextRuns } from '../../domain/document/richText';
import { Text, type TextProps } from '../../ui/Text';

export function RichTextView({ text, ...textProps }: TextProps & { text: RichText }) {
  return (
    <Text selectable {...textProps}>
      {toTextRuns(text).map((run, index) => (
        <NativeText key={index} style={[run.isBold && styles.bold, run.isItalic && styles.italic]}>
          {run.text}
        </NativeText>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
});
