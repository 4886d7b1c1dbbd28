import { findDeferredSources } from './findDeferredSources';

test.each([
  'node_modules/pdfmake/build/pdfmake.js',
  'node_modules/@cantoo/pdf-lib/es/index.js',
  'generated/law/index-de.json',
  'generated/fonts/LiberationSans-Bold.json',
  'src/i18n/messages/ru/common.json',
])('reports %s', path => {
  expect(findDeferredSources(['index.ts', path])).toEqual([path]);
});

test.each(['generated/law/loaders.js', 'src/i18n/createI18n.ts'])('ignores the loader %s', path => {
  expect(findDeferredSources([path])).toEqual([]);
});
