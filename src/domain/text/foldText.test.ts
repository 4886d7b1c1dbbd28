import { foldText, splitFoldedWords } from './foldText';

test.each([
  ['Änderung', 'änderung'],
  ['Kündigung', 'Kuendigung'],
  ['Straße', 'strasse'],
  ['Résiliation', 'resiliation'],
  ['Indennità', 'indennita'],
  ['Đorđević', 'djordjevic'],
  ['СЧЁТ', 'счет'],
])('folds %s and %s to the same text', (first, second) => {
  expect(foldText(first)).toBe(foldText(second));
});

test('splits at punctuation and SQL wildcards', () => {
  expect(splitFoldedWords('100% Договор_Miete')).toEqual(['100', 'договор', 'miete']);
});
