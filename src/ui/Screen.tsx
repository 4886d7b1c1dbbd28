import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, ScrollView, StyleSheet, View } from 'react-native';
import { Header, type HeaderProps } from './Header';
import { Divider } from './Layout';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING, useColors } from './theme';

export interface ScreenProps extends HeaderProps {
  /** Stays under the header while the content scrolls: a search field or filters. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard: the main action. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A screen whose children fill the space between header and footer, without margins or scrolling. */
export function FixedScreen({ toolbar, footer, children, ...headerProps }: ScreenProps) {
  const colors = useColors();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <Header {...headerProps} />
      {toolbar ? <View style={[styles.column, styles.toolbar]}>{toolbar}</View> : null}
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <>
          <Divider />
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </>
      ) : null}
    </View>
  );
}

/** A screen with scrolling content. Its direct children stand a section's distance apart. */
export function Screen({
  children,
  scrollRef,
  ...props
}: ScreenProps & { scrollRef?: Ref<ScrollView> }) {
  return (
    <FixedScreen {...props}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content, styles.sections]}
      >
        {children}
      </ScrollView>
    </FixedScreen>
  );
}

/** A virtualized list with the screen margins, as the child of a FixedScreen. */
export function ScreenList<Item>({
  contentContainerStyle,
  ...props
}: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  content: { flexGrow: 1, paddingBottom: SPACING.xl },
  sections: { paddingTop: SPACING.md, gap: SPACING.xl },
  toolbar: { paddingVertical: SPACING.sm, gap: SPACING.sm },
  footer: { paddingVertical: SPACING.md, gap: SPACING.sm },
});
