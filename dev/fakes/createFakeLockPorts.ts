import type { AppSwitcher, BiometricResult, Biometrics } from '../../src/ports/LockPorts';

class FakeBiometrics implements Biometrics {
  /** The outcome of every biometric prompt. */
  result: BiometricResult = 'verified';

  isAvailable = () => this.result !== 'unavailable';
  createKey = async () => this.result === 'verified';
  verifyUser = async () => this.result;
}

class FakeAppSwitcher implements AppSwitcher {
  isContentHidden = false;

  async setContentHidden(isHidden: boolean) {
    this.isContentHidden = isHidden;
  }
}

export function createFakeLockPorts() {
  return { appSwitcher: new FakeAppSwitcher(), biometrics: new FakeBiometrics() };
}
