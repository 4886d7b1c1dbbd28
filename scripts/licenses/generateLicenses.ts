import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { LicenseNotice } from '../../src/domain/LicenseNotice';
import { collectPackageLicenses } from './collectPackageLicenses';

const OUTPUT_PATH = 'generated/licenses.json';
const TESSERACT_LICENSE_PATH =
  'modules/device-services/android/src/main/assets/tessdata/LICENSE.txt';

/** Parts of the app that are not npm packages. */
const BUNDLED_COMPONENTS = [
  { name: 'Liberation Sans', licenseId: 'OFL-1.1', path: 'assets/fonts/LICENSE.txt' },
  { name: 'llama.cpp', licenseId: 'MIT', path: 'node_modules/llama.rn/cpp/LICENSE' },
  { name: 'Lucide', licenseId: 'ISC', path: 'scripts/licenses/texts/lucide.txt' },
  { name: 'Tesseract', licenseId: 'Apache-2.0', path: TESSERACT_LICENSE_PATH },
  { name: 'tessdata_fast', licenseId: 'Apache-2.0', path: TESSERACT_LICENSE_PATH },
];

const notices: LicenseNotice[] = [
  ...BUNDLED_COMPONENTS.map(({ path, ...names }) => ({
    ...names,
    text: readFileSync(path, 'utf8'),
  })),
  ...collectPackageLicenses(process.cwd()),
];
mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(notices));
console.log(`Wrote ${notices.length} licence notices to ${OUTPUT_PATH}`);
