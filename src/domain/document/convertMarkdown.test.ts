import fc from 'fast-check';
import { blockSchema } from './blockSchema';
import { convertMarkdownToBlocks } from './convertMarkdown';
import { getPlainText } from './getPlainText';

function convertToText(markdown: string): string {
  return getPlainText({ blocks: convertMarkdownToBlocks(markdown) });
}

test('combines nested bold and italic', () => {
  expect(convertMarkdownToBlocks('***both***')).toEqual([
    { type: 'paragraph', text: [{ text: 'both', isBold: true, isItalic: true }] },
  ]);
});

test('converts task items to a check list', () => {
  expect(convertToText('- [x] Sign\n- [ ] Send')).toBe('[x] Sign\n[ ] Send');
});

test('continues the numbering after a nested list', () => {
  expect(convertToText('3. First\n   - Detail\n4. Second')).toBe(
    '3. First\n\n• Detail\n\n4. Second',
  );
});

test('keeps HTML and ampersands as text', () => {
  expect(convertToText('A & <b>B</b> < 3')).toBe('A & <b>B</b> < 3');
});

test('keeps the address of a link', () => {
  expect(convertToText('[Act](https://example.com)')).toBe('Act (https://example.com)');
});

test('returns valid blocks for any text', () => {
  const markdown = fc.string({
    unit: fc.constantFrom(...'#*_`>|-[]()\n a', '1. ', '- [x] ', '|-|\n'),
    maxLength: 60,
  });
  fc.assert(
    fc.property(markdown, text =>
      convertMarkdownToBlocks(text).every(block => blockSchema.safeParse(block).success),
    ),
  );
});
