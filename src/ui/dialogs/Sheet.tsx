import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING, useColors } from '../theme';
import { useBackPress } from '../useBackPress';
import { useUiPrimitives } from '../useUiPrimitives';
import type { DialogTexts } from './useDialogs';
import { useInitialKeyboardHeight } from './useInitialKeyboardHeight';

interface SheetProps extends DialogTexts {
  onDismiss: () => void;
  children: ReactNode;
}

export function Sheet({ title, message, onDismiss, children }: SheetProps) {
  const { t } = useTranslation('common');
  const { useSafeAreaInsets } = useUiPrimitives();
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const initialKeyboardHeight = useInitialKeyboardHeight();
  useBackPress(onDismiss);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, by which the sheet is already padded.
      keyboardVerticalOffset={-insets.bottom}
      onAccessibilityEscape={onDismiss}
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundColor: colors.scrim,
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingLeft: insets.left,
        },
      ]}
    >
      <Pressable aria-hidden onPress={onDismiss} style={styles.backdrop} />
      <View
        style={[
          styles.sheet,
          {
            backgroundColor: colors.background,
            borderColor: colors.divider,
            paddingBottom: insets.bottom + initialKeyboardHeight,
          },
        ]}
      >
        <Row style={styles.header}>
          <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="x" label={t('close')} onPress={onDismiss} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {message ? <Text>{message}</Text> : null}
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, minHeight: SPACING.xl },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: SPACING.sm, paddingVertical: SPACING.md },
  title: { flex: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg, gap: SPACING.lg },
});
