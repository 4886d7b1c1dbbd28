import type { NetworkMonitor } from '../../src/ports/NetworkMonitor';

export const browserNetworkMonitor: NetworkMonitor = {
  observeStatus(listener) {
    const controller = new AbortController();
    const reportStatus = () => listener(navigator.onLine ? 'wifi' : 'offline');
    window.addEventListener('online', reportStatus, { signal: controller.signal });
    window.addEventListener('offline', reportStatus, { signal: controller.signal });
    reportStatus();
    return () => controller.abort();
  },
};
