import { normalizeOfficialText } from './officialText';

function normalizeText(text: string): string {
  return normalizeOfficialText({ paragraphs: [{ text }] });
}

test('ignores spacing, hyphens and quotation marks', () => {
  expect(normalizeText('a.\u00a0«Miet\u00adzins»\n  30\u00a0000')).toBe(
    normalizeText('a. "Mietzins" 30 000'),
  );
});

test('keeps a decimal mark', () => {
  expect(normalizeText('2,5 Prozent')).not.toBe(normalizeText('25 Prozent'));
});
