import type { ReactNode } from 'react';
import { type AccessibilityProps, Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { DISABLED_OPACITY, SPACING, useColors } from './theme';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the chevron, inside the pressable area. */
  accessory?: ReactNode;
  /** Replaces the chevron with a separate control, such as a menu button or a switch. */
  control?: ReactNode;
  onPress?: () => void;
  /** Limits the title and the subtitle, for rows of user text. */
  maxLineCount?: number;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, control, onPress, isDisabled, role = 'button' } = props;
  const colors = useColors();
  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      {onPress ? (
        <Pressable
          role={role}
          aria-checked={props['aria-checked']}
          aria-label={props['aria-label'] ?? (subtitle ? `${title}, ${subtitle}` : title)}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.content, (pressed || isDisabled) && styles.dimmed]}
        >
          <ListRowContent {...props} />
        </Pressable>
      ) : (
        <View style={styles.content}>
          <ListRowContent {...props} />
        </View>
      )}
      {control}
    </View>
  );
}

function ListRowContent(props: ListRowProps) {
  const { title, subtitle, icon, accessory, control, onPress, maxLineCount, isDestructive } = props;
  const color = isDestructive ? 'accent' : 'text';
  const hasChevron = onPress !== undefined && accessory === undefined && control === undefined;
  return (
    <>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <Text color={color} numberOfLines={maxLineCount} style={styles.title}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {hasChevron ? <Icon name="chevron-right" color="secondaryText" size={18} /> : accessory}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 52,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  title: { fontWeight: '500', lineHeight: 21 },
  dimmed: { opacity: DISABLED_OPACITY },
});
