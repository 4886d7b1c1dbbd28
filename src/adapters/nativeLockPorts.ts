import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { BiometricResult, LockPorts } from '../ports/LockPorts';

const KEY_NAME = 'biometric-unlock';
const MAX_BLUR_INTENSITY = 1;

function createKeyOptions(promptText: string): SecureStore.SecureStoreOptions {
  return {
    keychainService: KEY_NAME,
    keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    requireAuthentication: true,
    authenticationPrompt: promptText,
  };
}

async function verifyUser(promptText: string): Promise<BiometricResult> {
  if (!SecureStore.canUseBiometricAuthentication()) return 'unavailable';
  try {
    const value = await SecureStore.getItemAsync(KEY_NAME, createKeyOptions(promptText));
    return value === null ? 'changed' : 'verified';
  } catch {
    // expo-secure-store has no distinct error codes for cancellation, mismatch and lockout.
    return 'rejected';
  }
}

async function createKey(promptText: string): Promise<boolean> {
  const options = createKeyOptions(promptText);
  try {
    await SecureStore.deleteItemAsync(KEY_NAME, options);
    await SecureStore.setItemAsync(KEY_NAME, 'enabled', options);
  } catch {
    return false;
  }
  // Android authenticates when the entry is written, and iOS only when it is read.
  return Platform.OS === 'android' || (await verifyUser(promptText)) === 'verified';
}

function setContentHidden(isHidden: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  }
  return isHidden
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

export const nativeLockPorts: LockPorts = {
  appSwitcher: { setContentHidden },
  biometrics: { isAvailable: SecureStore.canUseBiometricAuthentication, createKey, verifyUser },
};
