import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { formatPosition } from '../../../domain/spreadsheet/cellRange';
import { MAX_TEXT_LENGTH } from '../../../domain/spreadsheet/limits';
import { getFieldBoxStyle } from '../../../ui/FieldFrame';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { SPACING, TYPOGRAPHY, useColors } from '../../../ui/theme';
import type { Editor } from './useEditor';
import type { FormulaInput } from './useFormulaInput';

export function FormulaBar({ editor, input }: { editor: Editor; input: FormulaInput }) {
  const { t } = useTranslation(['spreadsheet', 'common']);
  const colors = useColors();
  const { rowIndex, columnIndex } = editor.selection.activeCell;
  return (
    <Row gap="xs" style={styles.bar}>
      <Text variant="label" style={styles.address}>
        {formatPosition(rowIndex, columnIndex)}
      </Text>
      <TextInput
        ref={input.inputRef}
        aria-label={t('input.label')}
        placeholder={editor.isReadOnly ? undefined : t('input.label')}
        placeholderTextColor={colors.secondaryText}
        value={editor.inputText}
        editable={!editor.isReadOnly}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus={!editor.hasDraft && !editor.inputText.startsWith('=')}
        selection={input.requestedCaret}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={input.handleTextChange}
        onSelectionChange={event => input.handleCaretChange(event.nativeEvent.selection)}
        onSubmitEditing={input.commitAndMoveDown}
        onFocus={input.handleFocus}
        style={[
          getFieldBoxStyle(colors, input.isEditing ? 'text' : 'border'),
          styles.input,
          { color: colors.text },
        ]}
      />
      {input.isEditing && (
        <>
          <IconButton icon="x" label={t('common:cancel')} onPress={input.cancelEditing} />
          <IconButton
            icon="check"
            label={t('common:done')}
            isPrimary
            onPress={input.finishEditing}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  address: { minWidth: 36, textAlign: 'center' },
  input: { flex: 1, minWidth: 0, fontSize: TYPOGRAPHY.body.fontSize },
});
