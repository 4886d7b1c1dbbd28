import type { Route } from './routes';

export interface StackEntry {
  key: number;
  route: Route;
}

/** The screens above the home tabs, the topmost last. Keys ascend and are never reused. */
export interface StackState {
  entries: StackEntry[];
  nextKey: number;
}

export const HOME_KEY = 0;
export const INITIAL_STACK: StackState = { entries: [], nextKey: HOME_KEY + 1 };

/**
 * sourceKey identifies the screen that acts. Screens above it are closed, so a double tap opens
 * one screen, and a tap in a tablet's list replaces the detail beside it.
 */
export type StackAction =
  | { type: 'push' | 'replace'; sourceKey: number; route: Route }
  | { type: 'pop'; sourceKey: number };

export function reduceStack(state: StackState, action: StackAction): StackState {
  const lastKeptKey = action.type === 'push' ? action.sourceKey : action.sourceKey - 1;
  const entries = state.entries.filter(entry => entry.key <= lastKeptKey);
  const isSourceOpen =
    action.sourceKey === HOME_KEY || state.entries.some(entry => entry.key === action.sourceKey);
  // A task can finish after the user has left its screen.
  if (!isSourceOpen) return state;
  if (action.type === 'pop') return { ...state, entries };
  return {
    entries: [...entries, { key: state.nextKey, route: action.route }],
    nextKey: state.nextKey + 1,
  };
}
