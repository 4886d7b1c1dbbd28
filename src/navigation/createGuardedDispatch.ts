import type { StackAction } from './reduceStack';
import type { LeaveGuard } from './useNavigation';

/** The leave guards of the open screens, by stack entry key. */
export type LeaveGuards = Map<number, LeaveGuard>;

/**
 * Returns a dispatch function that first asks every leave guard. On a tablet, a tap in the home
 * column closes the screens beside it. Without guards, the action is dispatched synchronously.
 */
export function createGuardedDispatch(
  leaveGuards: LeaveGuards,
  dispatch: (action: StackAction) => void,
): (action: StackAction) => Promise<void> {
  return async action => {
    for (const canLeave of [...leaveGuards.values()]) {
      if (!(await canLeave())) return;
    }
    dispatch(action);
  };
}
