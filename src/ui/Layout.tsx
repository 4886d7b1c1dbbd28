import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING, useColors } from './theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function Column({ gap = 'md', style, ...props }: LayoutProps) {
  return <View style={[{ gap: SPACING[gap] }, style]} {...props} />;
}

/** Wrapped lines have no gap, because chips and link buttons include their vertical spacing. */
export function Row({
  gap = 'sm',
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }) {
  const flexWrap = isWrapping ? 'wrap' : 'nowrap';
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: 'center', flexWrap, columnGap: SPACING[gap] },
        style,
      ]}
      {...props}
    />
  );
}

export function Divider() {
  const colors = useColors();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.divider }} />;
}
