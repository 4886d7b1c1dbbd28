// The entry of the smoke test bundle. Like index.ts, it first installs the polyfills.
import '../../../src/adapters/polyfills';
import { OFFICE_TESTS } from './officeTests';
import { PDF_TESTS } from './pdfTests';
import { TEXT_TESTS } from './textTests';

export const SMOKE_TESTS = [...TEXT_TESTS, ...OFFICE_TESTS, ...PDF_TESTS];
