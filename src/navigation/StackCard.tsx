import { type ReactNode, Suspense, useCallback, useMemo } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { BackActionContext } from '../ui/Header';
import { LoadingIndicator } from '../ui/Progress';
import { useColors } from '../ui/theme';
import { useBackPress } from '../ui/useBackPress';
import type { LeaveGuards } from './createGuardedDispatch';
import type { StackAction, StackEntry } from './reduceStack';
import type { Route } from './routes';
import {
  createNavigation,
  FocusContext,
  type LeaveGuard,
  LeaveGuardContext,
  NavigationContext,
  useIsFocused,
} from './useNavigation';
import { useSlideTransition } from './useSlideTransition';

interface StackCardProps {
  entry: StackEntry;
  isTopmost: boolean;
  dispatch: (action: StackAction) => void;
  leaveGuards: LeaveGuards;
  renderRoute: (route: Route) => ReactNode;
}

/** One screen of the stack, with its navigation and its three ways back. */
export function StackCard(props: StackCardProps) {
  const { entry, isTopmost, dispatch, leaveGuards, renderRoute } = props;
  const colors = useColors();
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused() && isTopmost;
  const navigation = useMemo(() => createNavigation(entry.key, dispatch), [entry.key, dispatch]);
  const content = useMemo(() => renderRoute(entry.route), [renderRoute, entry.route]);

  const setLeaveGuard = useCallback(
    (guard: LeaveGuard | null) => {
      if (guard) leaveGuards.set(entry.key, guard);
      else leaveGuards.delete(entry.key);
    },
    [leaveGuards, entry.key],
  );
  const canClose = useCallback(
    async () => (await leaveGuards.get(entry.key)?.()) ?? true,
    [leaveGuards, entry.key],
  );
  const { translateX, requestClose, edgeSwipeHandlers } = useSlideTransition({
    width,
    canClose,
    onClosed: navigation.goBack,
  });
  // With isFocused, unlocking would register this handler again, above that of an open sheet.
  useBackPress(requestClose, isTopmost);

  return (
    <Animated.View
      aria-hidden={!isTopmost}
      onAccessibilityEscape={requestClose}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.background, transform: [{ translateX }] },
      ]}
    >
      <NavigationContext value={navigation}>
        <FocusContext value={isFocused}>
          <LeaveGuardContext value={setLeaveGuard}>
            <BackActionContext value={requestClose}>
              <ErrorBoundary>
                <Suspense fallback={<LoadingIndicator />}>{content}</Suspense>
              </ErrorBoundary>
            </BackActionContext>
          </LeaveGuardContext>
        </FocusContext>
      </NavigationContext>
      {edgeSwipeHandlers && (
        <View {...edgeSwipeHandlers} testID="swipe-edge" style={styles.swipeEdge} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Lies inside the screen margin and below the header, so that it covers no control.
  swipeEdge: { position: 'absolute', top: 56, bottom: 0, left: 0, width: 18 },
});
