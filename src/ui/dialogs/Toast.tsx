import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { CORNER_RADIUS, SCREEN_MARGIN, SPACING, useColors } from '../theme';
import { useAnnouncement } from '../useAnnouncement';

const TOAST_DURATION_MS = 2500;

export function Toast({ text, onTimeout }: { text: string; onTimeout: () => void }) {
  const colors = useColors();
  useAnnouncement(text);
  useEffect(() => {
    const timer = setTimeout(onTimeout, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [text, onTimeout]);
  return (
    <View style={[styles.toast, { backgroundColor: colors.text }]}>
      <Text variant="label" color="background">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    bottom: 128,
    alignSelf: 'center',
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: CORNER_RADIUS,
    pointerEvents: 'none',
  },
});
