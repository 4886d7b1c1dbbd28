import fc from 'fast-check';
import { isEqualInConstantTime, validateNewPassword } from './passwordRules';

test.each([
  ['12345', '12345', 'too-short'],
  ['🔑🔑🔑', '🔑🔑🔑', 'too-short'],
  ['пароль', 'Пароль', 'mismatch'],
  ['пароль', 'пароль', null],
])('validateNewPassword(%s, %s) returns %s', (password, repeatedPassword, expected) => {
  expect(validateNewPassword({ password, repeatedPassword })).toBe(expected);
});

test('isEqualInConstantTime agrees with strict equality', () => {
  const shortText = fc.string({ unit: fc.constantFrom('a', 'b', '\0'), maxLength: 3 });
  fc.assert(
    fc.property(shortText, shortText, (first, second) => {
      expect(isEqualInConstantTime(first, second)).toBe(first === second);
    }),
  );
});
