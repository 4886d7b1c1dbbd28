import { Pressable, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { CORNER_RADIUS, DISABLED_OPACITY, MIN_TOUCH_SIZE, useColors } from './theme';

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** Marks a toggle that is on. */
  isSelected?: boolean;
  /** Fills the button with the accent colour, as the screen's main action. */
  isPrimary?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  isSelected,
  isPrimary,
}: IconButtonProps) {
  const colors = useColors();
  const outlineColor = isSelected ? 'accent' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isSelected && { backgroundColor: colors.accentSurface },
        pressed && { backgroundColor: colors.pressed, opacity: 0.75 },
        isPrimary && { backgroundColor: colors.accentFill },
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      <Icon name={icon} color={isPrimary ? 'onAccent' : outlineColor} size={22} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
  },
});
