import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { SPACING, useColors } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 6, backgroundColor: colors.divider }}
    >
      <View style={{ height: '100%', width: `${percent}%`, backgroundColor: colors.accentFill }} />
    </View>
  );
}

export function LoadingIndicator() {
  const { t } = useTranslation('common');
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.secondaryText}
      style={{ flexGrow: 1, padding: SPACING.xl }}
    />
  );
}
