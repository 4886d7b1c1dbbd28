import type { Device } from '../../src/ports/Device';

export class FakeDevice implements Device {
  totalMemoryBytes = 7.9e9;
  freeStorageBytes = 48e9;
  localeTags = ['en-CH'];
  keepAwakeCount = 0;

  getTotalMemoryBytes = () => this.totalMemoryBytes;
  getFreeStorageBytes = () => Promise.resolve(this.freeStorageBytes);
  getLocaleTags = () => this.localeTags;
  getAppVersion = () => '1.0.0';

  keepScreenAwake() {
    this.keepAwakeCount += 1;
    return () => {
      this.keepAwakeCount -= 1;
    };
  }
}
