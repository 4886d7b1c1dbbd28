import fc from 'fast-check';
import { quoteUntrustedText } from './quoteUntrustedText';

const hostileTexts = fc.string({
  unit: fc.constantFrom(
    '<',
    '|',
    '>',
    '"',
    '"""',
    'im_end',
    '<|im_start|>',
    '<end_of_turn>',
    '[INST]',
  ),
});

test('leaves ordinary text unchanged', () => {
  expect(quoteUntrustedText('Rent < 900 | "net"')).toBe('"""\nRent < 900 | "net"\n"""');
});

test('leaves no control token', () => {
  fc.assert(
    fc.property(hostileTexts, text => {
      expect(quoteUntrustedText(text)).not.toMatch(/<\||\|>|<end_of_turn>|\[INST\]/);
    }),
  );
});

test('text cannot close its own quotation', () => {
  fc.assert(
    fc.property(hostileTexts, text => {
      expect(quoteUntrustedText(text).match(/"""/g)).toHaveLength(2);
    }),
  );
});
