/** The global function through which Metro's debug bundles load the target of an import(). */
const LOADER_NAME = '__loadBundleAsync';
const reactNativeLoader: unknown = Reflect.get(globalThis, LOADER_NAME);

/**
 * Importing 'expo' installs a loader that works only with Expo CLI. Under `react-native start` it
 * rejects every import() with "Expected HMRClient.setup() call at startup". Import this module
 * before 'expo'. Remove it if `npm start` changes to Expo CLI.
 */
export function restoreBundleLoader(): void {
  Reflect.set(globalThis, LOADER_NAME, reactNativeLoader);
}
