import type { AppLifecycle, LifecycleState } from '../../src/ports/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new Set<(state: LifecycleState) => void>();

  observeState(listener: (state: LifecycleState) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setState(state: LifecycleState): void {
    for (const listener of [...this.listeners]) listener(state);
  }
}
