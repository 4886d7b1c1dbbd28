import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useColors } from './theme';
import { useUiPrimitives } from './useUiPrimitives';

/**
 * Keeps children clear of the system bars and the keyboard. It must fill the window, so it wraps
 * the navigation stack and each full-window overlay, not single screens.
 */
export function SafeFrame({ children }: { children: ReactNode }) {
  const { useSafeAreaInsets } = useUiPrimitives();
  const insets = useSafeAreaInsets();
  const colors = useColors();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      {/* Android needs the padding too: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
