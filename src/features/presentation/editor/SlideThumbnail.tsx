import type { ComponentProps } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, DISABLED_OPACITY, useColors } from '../../../ui/theme';
import { SlideView } from '../slide/SlideView';

const BORDER_WIDTH = 2;
const PADDING = 2;

interface SlideThumbnailProps extends ComponentProps<typeof SlideView> {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** width includes the selection border. */
export function SlideThumbnail({
  label,
  isSelected,
  onPress,
  width,
  ...slideProps
}: SlideThumbnailProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.thumbnail,
        { borderColor: isSelected ? colors.text : colors.divider },
        pressed && styles.pressed,
      ]}
    >
      <View aria-hidden>
        <SlideView {...slideProps} width={width - 2 * (BORDER_WIDTH + PADDING)} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderWidth: BORDER_WIDTH, padding: PADDING, borderRadius: CORNER_RADIUS },
  pressed: { opacity: DISABLED_OPACITY },
});
