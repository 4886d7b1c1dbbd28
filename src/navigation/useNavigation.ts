import { createContext, useContext, useEffect } from 'react';
import { HOME_KEY, type StackAction } from './reduceStack';
import type { Route } from './routes';

export interface Navigation {
  openRoute(route: Route): void;
  /** Opens route instead of the current screen. */
  replaceRoute(route: Route): void;
  /** Closes the current screen without asking its leave guard. */
  goBack(): void;
  goHome(): void;
}

export function createNavigation(
  sourceKey: number,
  dispatch: (action: StackAction) => void,
): Navigation {
  return {
    openRoute: route => dispatch({ type: 'push', sourceKey, route }),
    replaceRoute: route => dispatch({ type: 'replace', sourceKey, route }),
    goBack: () => dispatch({ type: 'pop', sourceKey }),
    goHome: () => dispatch({ type: 'pop', sourceKey: HOME_KEY }),
  };
}

/** Resolves to true if the screen may close. */
export type LeaveGuard = () => Promise<boolean>;

export const NavigationContext = createContext<Navigation | null>(null);
export const FocusContext = createContext(true);
export const LeaveGuardContext = createContext<((guard: LeaveGuard | null) => void) | null>(null);

export function useNavigation(): Navigation {
  const navigation = useContext(NavigationContext);
  if (!navigation) throw new Error('useNavigation requires an enclosing StackView');
  return navigation;
}

/** Returns false while another screen covers this one. Covered screens stay mounted. */
export function useIsFocused(): boolean {
  return useContext(FocusContext);
}

/** Runs guard before the header's back button, Android's Back or the edge swipe closes the screen. */
export function useLeaveGuard(guard: LeaveGuard | null): void {
  const setLeaveGuard = useContext(LeaveGuardContext);
  useEffect(() => {
    setLeaveGuard?.(guard);
    return () => setLeaveGuard?.(null);
  }, [setLeaveGuard, guard]);
}
