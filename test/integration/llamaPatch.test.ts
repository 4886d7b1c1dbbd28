import { readFileSync } from 'node:fs';

test.each([
  ['the token ids of a prompt', 'rn-completion.cpp', ': prompt_tokens = '],
  ['the prompt after a failed decode', 'rn-completion.cpp', 'embd: %s'],
  ['output that it cannot parse', 'common/chat.cpp', 'unparsed %s output: %s'],
])('the installed llama.rn does not log %s', (_name, path, logFormat) => {
  const source = readFileSync(`node_modules/llama.rn/cpp/${path}`, 'utf8');
  expect(source.includes(logFormat)).toBe(false);
});
