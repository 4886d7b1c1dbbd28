import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { ChoiceProps } from './ChoiceRows';
import { useDialogs } from './dialogs/useDialogs';
import { FieldFrame, type FieldTexts, getFieldBoxStyle } from './FieldFrame';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useColors } from './theme';

/** A field that opens its options in a sheet. */
export function SelectField<Value>(props: ChoiceProps<Value> & FieldTexts) {
  const { label, hint, error, options, value, onChange } = props;
  const { t } = useTranslation('common');
  const colors = useColors();
  const dialogs = useDialogs();
  const selectedLabel = options.find(option => option.value === value)?.label;

  async function showOptions() {
    const newValue = await dialogs.chooseOption({ title: label, options, selectedValue: value });
    if (newValue !== null) onChange(newValue);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}, ${selectedLabel ?? t('select')}`}
        onPress={showOptions}
        style={({ pressed }) => [
          getFieldBoxStyle(colors, error ? 'accent' : 'border'),
          pressed && { backgroundColor: colors.pressed },
        ]}
      >
        <Row>
          <Text color={selectedLabel ? 'text' : 'secondaryText'} style={{ flex: 1 }}>
            {selectedLabel ?? t('select')}
          </Text>
          <Icon name="chevron-down" color="secondaryText" size={18} />
        </Row>
      </Pressable>
    </FieldFrame>
  );
}
