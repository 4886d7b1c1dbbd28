/** `changed`: a face or fingerprint was enrolled after createKey, which invalidates the key. */
export type BiometricResult = 'verified' | 'rejected' | 'changed' | 'unavailable';

/** Biometric authentication through a key store entry that is bound to the enrolled biometrics. */
export interface Biometrics {
  isAvailable(): boolean;
  /** Authenticates the user and replaces the key. Resolves to false if authentication fails. */
  createKey(promptText: string): Promise<boolean>;
  /** Resolves to `rejected` when the user cancels or is not recognised. */
  verifyUser(promptText: string): Promise<BiometricResult>;
}

export interface AppSwitcher {
  /** Hides the app's content in the system's app switcher. Android then blocks screenshots too. */
  setContentHidden(isHidden: boolean): Promise<void>;
}

export interface LockPorts {
  appSwitcher: AppSwitcher;
  biometrics: Biometrics;
}
