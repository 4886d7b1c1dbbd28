import fc from 'fast-check';
import { alignCorrectedText } from './alignCorrectedText';
import { joinLines, type RecognizedLine } from './recognizedText';

function createLine(words: string[]): RecognizedLine {
  return words.map((text, index) => ({
    text,
    box: { x: index / 10, y: 0, width: 0.1, height: 0.02 },
  }));
}

test('gives a corrected word the box of the misread one', () => {
  expect(alignCorrectedText([createLine(['CHF', 'l25O', 'netto'])], 'CHF 1250 netto')).toEqual([
    createLine(['CHF', '1250', 'netto']),
  ]);
});

test('keeps the boxes of the words after a deleted word', () => {
  const line = createLine(['|', 'Miete', 'Januar']);
  expect(alignCorrectedText([line], 'Miete Januar')).toEqual([line.slice(1)]);
});

test('returns exactly the corrected words in their order', () => {
  const words = fc.array(fc.constantFrom('a', 'b', 'c', 'd'));
  fc.assert(
    fc.property(fc.array(words), words, (recognizedWords, correctedWords) => {
      const lines = alignCorrectedText(recognizedWords.map(createLine), correctedWords.join(' '));
      expect(joinLines(lines).match(/\S+/g) ?? []).toEqual(correctedWords);
    }),
  );
});
