import { getFedlexUrl } from './getFedlexUrl';

test("links to the article in the reader's language", () => {
  expect(getFedlexUrl('OR 262', 'fr')).toBe(
    'https://www.fedlex.admin.ch/eli/cc/27/317_321_377/fr#art_262',
  );
});

test.each([
  ['OR 269d', '#art_269_d'],
  ['AHVG 29bis', '#art_29_bis'],
  ['OR 329gbis', '#art_329_g_bis'],
])('separates the suffixes of %s in the anchor', (articleId, expectedAnchor) => {
  expect(getFedlexUrl(articleId, 'de')).toContain(expectedAnchor);
});

test('links to German when the act has no English text', () => {
  expect(getFedlexUrl('VMWG 13', 'en')).toContain('/de#');
});

test('returns null for an unknown act', () => {
  expect(getFedlexUrl('BGB 573', 'de')).toBeNull();
});
