import fc from 'fast-check';
import { toPlainString } from '../document/richText';
import type { UnknownValues } from '../forms/condition';
import type { Language } from '../language';
import { fillRichText, fillText } from './fillText';
import type { Scope } from './Scope';

function createTestScope(values: UnknownValues, language: Language = 'en'): Scope {
  return { fields: {}, values, language };
}

test('formats a computed amount', () => {
  expect(fillText('{total:money}', createTestScope({ total: 123_450 }))).toBe('CHF\u00a01’234.50');
});

test.each([
  [1, 'неделя'],
  [4, 'недели'],
  [4.5, 'недели'],
  [5, 'недель'],
])('selects the Russian plural form for %d', (count, expected) => {
  expect(fillText('{count|неделя|недели|недель}', createTestScope({ count }, 'ru'))).toBe(expected);
});

test.each([
  ['(Art. 74 Abs. 3 SchKG)', '(Art.\u00a074 Abs.\u00a03 SchKG)'],
  ['по ст. 8 BVG', 'по ст.\u00a08 BVG'],
  ['5 % pro Jahr', '5\u00a0% pro Jahr'],
  ['motif : « hausse »', 'motif\u00a0: «\u00a0hausse\u00a0»'],
])('inserts no-break spaces into "%s"', (text, expected) => {
  expect(fillText(text, createTestScope({}))).toBe(expected);
});

test('keeps the spaces of a value', () => {
  expect(fillText('{reason}', createTestScope({ reason: 'Art. 8' }))).toBe('Art. 8');
});

test('treats a group without items as not set', () => {
  expect(fillText('{coTenants|we|I}', createTestScope({ coTenants: [] }))).toBe('I');
});

test('throws for a placeholder without a value', () => {
  expect(() => fillText('{name}', createTestScope({}))).toThrow('{name}');
});

test('never reads a value as markup', () => {
  const text = fc.string({ unit: fc.constantFrom('{', '}', '**', '|', '$&', 'name') });
  fc.assert(
    fc.property(text, name => {
      expect(toPlainString(fillRichText('**To** {name}', createTestScope({ name })))).toBe(
        `To ${name}`,
      );
    }),
  );
});
