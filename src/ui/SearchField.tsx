import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY, useColors } from './theme';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  onSubmit?: () => void;
}

export function SearchField({ label, value, onChangeText, onSubmit }: SearchFieldProps) {
  const { t } = useTranslation('common');
  const colors = useColors();
  return (
    <Row style={[styles.box, { backgroundColor: colors.surface }]}>
      <Icon name="search" color="secondaryText" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton icon="x" label={t('clearSearch')} onPress={() => onChangeText('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: SPACING.md, borderRadius: CORNER_RADIUS },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, fontSize: TYPOGRAPHY.body.fontSize },
});
