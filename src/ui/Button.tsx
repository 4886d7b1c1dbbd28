import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import {
  type ColorName,
  CORNER_RADIUS,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  SPACING,
  useColors,
} from './theme';

interface VariantColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  /** The one main action of a screen. */
  primary: { content: 'onAccent', fill: 'accentFill' },
  secondary: { content: 'text', border: 'border' },
  /** A centred text button, such as "Later" under a primary button. */
  plain: { content: 'text' },
  /** A flush-left text button inside content. */
  link: { content: 'accent' },
} satisfies Record<string, VariantColors>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
}: ButtonProps) {
  const colors = useColors();
  const { content, fill, border }: VariantColors = VARIANTS[variant];
  const isLink = variant === 'link';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.base,
        isLink ? styles.link : styles.box,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} size={20} />}
      <Text color={content} style={[styles.label, !isLink && styles.centeredLabel]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  base: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  box: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADIUS,
  },
  link: { minHeight: MIN_TOUCH_SIZE, alignSelf: 'flex-start' },
  label: { fontWeight: '600', flexShrink: 1 },
  centeredLabel: { textAlign: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: DISABLED_OPACITY },
});
