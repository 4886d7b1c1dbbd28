import { findRepetitionIndex } from './findRepetitionIndex';

test('finds the start of the first repetition', () => {
  expect(findRepetitionIndex(`Answer:${' no'.repeat(200)}`)).toBe('Answer: no'.length);
});

test.each([
  ['a signature line', `Signature: ${'_'.repeat(120)}`],
  [
    'a numbered list',
    Array.from({ length: 80 }, (_, index) => `${index}. Pay the rent\n`).join(''),
  ],
])('accepts %s', (_name, text) => {
  expect(findRepetitionIndex(text)).toBeNull();
});
