import { Pressable, StyleSheet, Text } from 'react-native';
import { type FieldWidget, type FormField, getFieldText } from '../../../domain/pdf/formFields';
import type { Size } from '../../../domain/scanning/geometry';
import { PAPER_COLORS } from '../paperColors';
import { getBoxStyle } from '../viewer/PdfViewer';

/** 11 points on an A4 page. */
const FONT_SIZE_PER_PAGE_WIDTH = 11 / 595;

interface FieldBoxProps {
  field: FormField;
  widget: FieldWidget;
  pageSize: Size;
  /** The page image shows the original value, which a changed field covers. */
  isChanged: boolean;
  onPress: () => void;
}

export function FieldBox({ field, widget, pageSize, isChanged, onPress }: FieldBoxProps) {
  const boxStyle = getBoxStyle(widget.box, pageSize);
  const isButton = field.type === 'checkbox' || widget.optionValue !== undefined;
  const isChecked =
    field.value === true || (field.type === 'choice' && field.value[0] === widget.optionValue);
  const buttonText = isChecked ? 'X' : '';
  const fontSize = Math.max(
    1,
    Math.min(boxStyle.height * 0.8, pageSize.width * FONT_SIZE_PER_PAGE_WIDTH),
  );
  return (
    <Pressable
      role="button"
      aria-label={field.label}
      hitSlop={isButton ? 6 : 2}
      onPress={() => onPress()}
      style={({ pressed }) => [boxStyle, styles.box, (isChanged || pressed) && styles.changedBox]}
    >
      {isChanged && (
        <Text
          allowFontScaling={false}
          style={[styles.text, { fontSize }, isButton && styles.buttonText]}
        >
          {isButton ? buttonText : getFieldText(field)}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: PAPER_COLORS.fieldBorder,
    backgroundColor: PAPER_COLORS.fieldTint,
  },
  changedBox: { backgroundColor: PAPER_COLORS.changedField },
  text: { color: PAPER_COLORS.ink },
  buttonText: { textAlign: 'center' },
});
