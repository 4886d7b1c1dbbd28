import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Column } from './Layout';
import { Text } from './Text';
import { type ColorName, type Colors, CORNER_RADIUS, SPACING } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface FieldTexts {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The label above an input and the hint or error under it. */
export function FieldFrame({ label, hint, error, children }: FieldTexts & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="accent">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function getFieldBoxStyle(colors: Colors, underlineColor: ColorName): ViewStyle {
  return {
    minHeight: 48,
    padding: SPACING.md,
    backgroundColor: colors.surface,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    borderBottomWidth: 1.5,
    borderColor: colors[underlineColor],
  };
}
