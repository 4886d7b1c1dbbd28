import { createStore } from 'zustand/vanilla';
import type { ConnectionStatus, NetworkMonitor } from '../../src/ports/NetworkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly store = createStore<ConnectionStatus>(() => 'wifi');

  observeStatus(listener: (status: ConnectionStatus) => void) {
    listener(this.store.getState());
    return this.store.subscribe(status => listener(status));
  }

  setStatus(status: ConnectionStatus): void {
    this.store.setState(status);
  }
}
