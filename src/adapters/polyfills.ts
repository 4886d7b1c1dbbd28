// The first import of every phone entry. Expo installs its globals first, so that these replace them.
import 'expo';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's TextDecoder throws for every encoding except UTF-8. The font parsers of pdfmake and
// @cantoo/fontkit construct one for ASCII as they load, and decode font names as UTF-16.
Object.assign(globalThis, { TextDecoder });

// @libpdf/core constructs a FinalizationRegistry as it loads, only to evict entries from its cache
// of PDF names. Remove this once React Native's Hermes provides the class.
if (!('FinalizationRegistry' in globalThis)) {
  Object.assign(globalThis, {
    FinalizationRegistry: class {
      register(): void {}
    },
  });
}
