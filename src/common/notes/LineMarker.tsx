import { Pressable, StyleSheet } from 'react-native';
import { getLineText, isLineChecked, type NoteLine } from '../../domain/notes/noteLines';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';

interface LineMarkerProps {
  line: NoteLine;
  onToggleCheck: () => void;
}

/** The bullet, number or checkbox before a list item. */
export function LineMarker({ line, onToggleCheck }: LineMarkerProps) {
  if (line.style === 'bullet') return <Text style={styles.marker}>•</Text>;
  if (line.style === 'numbered') return <Text style={styles.marker}>{line.marker}</Text>;
  if (line.style !== 'check') return null;
  const isChecked = isLineChecked(line);
  return (
    <Pressable
      role="checkbox"
      aria-label={getLineText(line)}
      aria-checked={isChecked}
      onPress={onToggleCheck}
      style={({ pressed }) => [styles.checkbox, pressed && { opacity: DISABLED_OPACITY }]}
    >
      <Icon
        name={isChecked ? 'square-check' : 'square'}
        color={isChecked ? 'secondaryText' : 'text'}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  marker: { minWidth: SPACING.xxl, paddingVertical: SPACING.xs, paddingLeft: SPACING.xs },
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginLeft: SPACING.xxl - MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
