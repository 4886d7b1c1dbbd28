import fc from 'fast-check';
import { splitText } from './splitText';

const characterCounter = { countTokens: async (text: string) => text.length };

test('keeps paragraphs together while they fit', async () => {
  expect(await splitText(characterCounter, 'One.\n\nTwo.\n\nThree. Four.', 20)).toEqual([
    'One.\n\nTwo.\n\n',
    'Three. Four.',
  ]);
});

test('splits a long paragraph at sentences', async () => {
  expect(await splitText(characterCounter, 'I pay rent. It is high.', 16)).toEqual([
    'I pay rent. ',
    'It is high.',
  ]);
});

test('returns no part for blank text', async () => {
  expect(await splitText(characterCounter, ' \n', 10)).toEqual([]);
});

test('partitions any text into parts within the budget', async () => {
  const texts = fc.string({
    unit: fc.constantFrom('a', 'ж', '😀', ' ', '.', '\n'),
    size: 'medium',
  });
  await fc.assert(
    fc.asyncProperty(texts, fc.integer({ min: 2, max: 30 }), async (text, maxTokenCount) => {
      const parts = await splitText(characterCounter, `x${text}`, maxTokenCount);
      expect(parts.join('')).toBe(`x${text}`);
      expect(parts.filter(part => part.length > maxTokenCount)).toEqual([]);
    }),
  );
});
