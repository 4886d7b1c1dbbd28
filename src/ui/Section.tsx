import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { SPACING, useColors } from './theme';

interface SectionProps {
  title: string;
  /** The distance between children, for fields and text. ListRows need none. */
  gap?: keyof typeof SPACING;
  children?: ReactNode;
}

/** A heading over a strong rule. */
export function Section({ title, gap, children }: SectionProps) {
  const colors = useColors();
  return (
    <View style={gap && { gap: SPACING[gap] }}>
      <View style={{ paddingBottom: SPACING.sm, borderBottomWidth: 2, borderColor: colors.text }}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
