// @libpdf/core constructs a FinalizationRegistry as it loads, only to evict entries from its cache
// of PDF names. Remove this file once React Native's Hermes is known to provide the class.
if (!('FinalizationRegistry' in globalThis)) {
  Object.assign(globalThis, {
    FinalizationRegistry: class {
      register(): void {}
    },
  });
}
