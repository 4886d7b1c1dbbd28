import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './ChoiceRows';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import {
  CORNER_RADIUS,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
  SPACING,
  useColors,
} from './theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
}

/** The touch target is taller than the visible box, so wrapped chips need no row gap. */
export function Chip({ label, onPress, icon, isSelected, isDisabled }: ChipProps) {
  const colors = useColors();
  const color = isSelected ? 'background' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, (pressed || isDisabled) && styles.dimmed]}
    >
      <View style={[styles.box, { backgroundColor: isSelected ? colors.text : colors.surface }]}>
        {icon && <Icon name={icon} color={color} size={16} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** A horizontally scrolling filter with one selected chip. It extends over the screen margins. */
export function ChipSelector<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.selector}
      contentContainerStyle={styles.selectorContent}
    >
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          isDisabled={option.isDisabled}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADIUS,
  },
  label: { flexShrink: 1 },
  dimmed: { opacity: DISABLED_OPACITY },
  selector: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  selectorContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
