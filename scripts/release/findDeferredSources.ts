const DOCUMENT_LIBRARIES = [
  '@borgar',
  '@cantoo',
  '@formulajs',
  '@libpdf',
  'docx',
  'fflate',
  'mammoth',
  'numfmt',
  'papaparse',
  'pdfmake',
  'pptxgenjs',
  'qr',
  'swissqrbill',
  'txml',
];

const DEFERRED_SOURCE_PATTERNS = [
  new RegExp(`^node_modules/(${DOCUMENT_LIBRARIES.join('|')})/`),
  /^generated\/.*\.json$/,
  /^src\/i18n\/messages\//,
];

/**
 * Returns those of sourcePaths that only `import()` may load: document libraries, law data, fonts
 * and the messages of a language.
 */
export function findDeferredSources(sourcePaths: readonly string[]): string[] {
  return sourcePaths.filter(path => DEFERRED_SOURCE_PATTERNS.some(pattern => pattern.test(path)));
}
