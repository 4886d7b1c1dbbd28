import nitroPackage from 'react-native-nitro-modules/package.json';

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Returns a value on which every property access, call and construction succeeds. As a promise, it never settles. */
function createStub(members: object = {}): object {
  const memberCache: Record<PropertyKey, unknown> = { ...members };
  return new Proxy(function () {}, {
    get(target, key) {
      if (key === 'prototype') return target.prototype;
      if (key === Symbol.toPrimitive) return () => '';
      if (typeof key === 'string' && !Object.hasOwn(memberCache, key))
        memberCache[key] = createStub();
      return memberCache[key];
    },
    set: (_target, key, value) => Reflect.set(memberCache, key, value),
    apply: () => createStub(),
  });
}

/**
 * Returns the globals that the native side of React Native, Expo and Nitro installs before a bundle
 * runs. They let modules be evaluated; no native call has an effect.
 */
export function createFakeNativeGlobals() {
  const nativeModules = createStub({
    DeviceInfo: { getConstants: () => ({ Dimensions: { window: SCREEN, screen: SCREEN } }) },
    EXDevLauncher: null,
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: createStub({ now: () => performance.now(), timeOrigin: () => 0 }),
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
    SourceCode: { getConstants: () => ({ scriptURL: 'assets://index.android.bundle' }) },
  });
  return {
    RN$Bridgeless: true,
    RN$useAlwaysAvailableJSErrorHandling: true,
    RN$handleException(error: unknown) {
      throw error;
    },
    nativeLoggingHook: (message: string) => console.warn(message),
    RN$registerCallableModule: createStub(),
    nativeFabricUIManager: createStub(),
    nativeModuleProxy: nativeModules,
    expo: createStub({ modules: createStub({ ExpoGo: null }) }),
    NitroModulesProxy: createStub({ version: nitroPackage.version }),
    setTimeout,
    clearTimeout,
    setInterval,
    clearInterval,
  };
}
