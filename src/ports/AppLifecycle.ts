/** `inactive` is iOS's state under the app switcher or a system dialog. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Calls listener on each change. Returns the unsubscribe function. */
  observeState(listener: (state: LifecycleState) => void): () => void;
}
