import { runInContext } from 'node:vm';
import { createBareContext } from './createBareContext';

test.each(['Buffer', 'TextDecoder', 'WebAssembly', 'Intl.Segmenter', '[].toSorted'])(
  'lacks %s',
  expression => {
    expect(runInContext(`typeof ${expression}`, createBareContext())).toBe('undefined');
  },
);

test('encodes text to its own Uint8Array', () => {
  const expression = `new TextEncoder().encode('ü') instanceof Uint8Array`;
  expect(runInContext(expression, createBareContext())).toBe(true);
});
