import { constants, createContext } from 'node:vm';
import { createFakeNativeGlobals } from '../../test/support/createFakeNativeGlobals';
import missingApis from '../lint/missingHermesApis.json';

type Global = typeof globalThis;

/**
 * Returns a context with the globals that exist on a phone before the bundle runs. The bundle
 * itself installs those of React Native and Expo, such as window and the UTF-8-only TextDecoder.
 */
export function createBareContext(): Global {
  const context = createContext(constants.DONT_CONTEXTIFY) as Global;
  deleteMissingApis(context);
  return Object.assign(context, createHermesGlobals(context), createFakeNativeGlobals());
}

function deleteMissingApis(context: Global): void {
  const { Array, ArrayBuffer, String, Uint8Array } = context;
  const TypedArray = Object.getPrototypeOf(Uint8Array) as Uint8ArrayConstructor;
  deleteProperties(context, missingApis.globals);
  for (const [objectName, names] of Object.entries(missingApis.staticMembers))
    deleteProperties(Reflect.get(context, objectName) ?? {}, names);
  for (const { prototype } of [Array, ArrayBuffer, String, TypedArray, Uint8Array])
    deleteProperties(prototype, missingApis.methods);
  // ESLint permits it, because the app installs a polyfill.
  deleteProperties(context.Intl, ['PluralRules']);
}

function deleteProperties(object: object, names: readonly string[]): void {
  for (const name of names) Reflect.deleteProperty(object, name);
}

function createHermesGlobals(context: Global) {
  return {
    HermesInternal: { hasPromise: () => true },
    atob,
    btoa,
    TextEncoder: class extends TextEncoder {
      /** Copies the bytes, because `instanceof` rejects a Uint8Array of another context. */
      override encode(text?: string) {
        return new context.Uint8Array(super.encode(text));
      }
    },
  };
}
