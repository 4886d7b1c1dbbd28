import { createContext, type ReactNode, type Ref, useCallback, useContext, useState } from 'react';
import {
  FlatList,
  type FlatListProps,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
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

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** The content reports its scrolling here, so that a line separates it from the header. */
const ScrollHandlerContext = createContext<ScrollHandler | undefined>(undefined);

/** A screen whose children fill the space between header and footer, without margins or scrolling. */
export function FixedScreen({ toolbar, footer, children, ...headerProps }: ScreenProps) {
  const colors = useColors();
  const [isScrolled, setIsScrolled] = useState(false);
  const handleScroll = useCallback<ScrollHandler>(
    event => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
    [],
  );
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <Header {...headerProps} />
      {toolbar ? <View style={[styles.column, styles.toolbar]}>{toolbar}</View> : null}
      <View style={{ opacity: isScrolled ? 1 : 0 }}>
        <Divider />
      </View>
      <View style={styles.fill}>
        <ScrollHandlerContext value={handleScroll}>{children}</ScrollHandlerContext>
      </View>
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
      <ScrollingContent ref={scrollRef}>{children}</ScrollingContent>
    </FixedScreen>
  );
}

function ScrollingContent({ ref, children }: { ref?: Ref<ScrollView>; children: ReactNode }) {
  const handleScroll = useContext(ScrollHandlerContext);
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.content, styles.sections]}
      scrollEventThrottle={16}
      onScroll={handleScroll}
    >
      {children}
    </ScrollView>
  );
}

/** A virtualized list with the screen margins, as the child of a FixedScreen. */
export function ScreenList<Item>({
  contentContainerStyle,
  onScroll,
  ...props
}: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }) {
  const handleScroll = useContext(ScrollHandlerContext);
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.content, contentContainerStyle]}
      onScroll={event => {
        handleScroll?.(event);
        onScroll?.(event);
      }}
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
