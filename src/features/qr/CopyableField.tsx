import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCopyText } from '../../common/useCopyText';
import { IconButton } from '../../ui/IconButton';
import { Divider, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

interface CopyableFieldProps {
  label: string;
  value: string;
  /** Shown instead of value, which is copied without separators so that e-banking accepts it. */
  formattedValue?: string;
}

/** Renders nothing for an empty value. */
export function CopyableField({ label, value, formattedValue = value }: CopyableFieldProps) {
  const { t } = useTranslation('qr');
  const copyText = useCopyText();
  if (value === '') return null;
  return (
    <View>
      <Row style={{ paddingVertical: SPACING.md, alignItems: 'flex-start' }}>
        <View accessible style={{ flex: 1 }}>
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
          <Text selectable>{formattedValue}</Text>
        </View>
        <IconButton
          icon="copy"
          label={t('copyField', { label })}
          onPress={() => void copyText(value)}
        />
      </Row>
      <Divider />
    </View>
  );
}
