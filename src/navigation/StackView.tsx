import { type ReactNode, useEffect, useMemo, useReducer, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColors } from '../ui/theme';
import { createGuardedDispatch, type LeaveGuards } from './createGuardedDispatch';
import { HOME_KEY, INITIAL_STACK, reduceStack } from './reduceStack';
import type { Route } from './routes';
import { StackCard } from './StackCard';
import { createNavigation, FocusContext, NavigationContext, useIsFocused } from './useNavigation';

const MIN_SPLIT_WIDTH = 768;
const MIN_SPLIT_HEIGHT = 500;
const HOME_COLUMN_WIDTH = 380;

interface StackViewProps {
  home: ReactNode;
  /** Stands beside home on a tablet while no screen is open. Without it, screens cover home. */
  emptyDetail?: ReactNode;
  renderRoute: (route: Route) => ReactNode;
  /** Says which routes cover home on a tablet too. */
  isFullWidthRoute: (route: Route) => boolean;
}

export function StackView({ home, emptyDetail, renderRoute, isFullWidthRoute }: StackViewProps) {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const [{ entries }, dispatch] = useReducer(reduceStack, INITIAL_STACK);
  const [leaveGuards] = useState<LeaveGuards>(() => new Map());
  const homeNavigation = useMemo(
    () => createNavigation(HOME_KEY, createGuardedDispatch(leaveGuards, dispatch)),
    [leaveGuards],
  );
  const topEntry = entries.at(-1);
  const isTablet = width >= MIN_SPLIT_WIDTH && height >= MIN_SPLIT_HEIGHT;
  const hasHomeColumn = isTablet && emptyDetail !== undefined;
  const isSplit = hasHomeColumn && !(topEntry && isFullWidthRoute(topEntry.route));
  const isHomeCovered = !isSplit && topEntry !== undefined;
  const isHomeFocused = useIsFocused() && !isHomeCovered;

  // The cleanup runs before the next screen's effects, which may focus a field of their own.
  useEffect(() => () => Keyboard.dismiss(), [topEntry]);

  return (
    <View style={styles.container}>
      <View
        aria-hidden={isHomeCovered}
        collapsable={false}
        style={
          hasHomeColumn ? [styles.homeColumn, { borderColor: colors.divider }] : styles.container
        }
      >
        <NavigationContext value={homeNavigation}>
          <FocusContext value={isHomeFocused}>{home}</FocusContext>
        </NavigationContext>
      </View>
      <View style={[styles.cards, { left: isSplit ? HOME_COLUMN_WIDTH : 0 }]}>
        {isSplit && !topEntry && emptyDetail}
        {entries.map(entry => (
          <StackCard
            key={entry.key}
            entry={entry}
            isTopmost={entry === topEntry}
            dispatch={dispatch}
            leaveGuards={leaveGuards}
            renderRoute={renderRoute}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  homeColumn: { flex: 1, width: HOME_COLUMN_WIDTH, borderRightWidth: StyleSheet.hairlineWidth },
  cards: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
