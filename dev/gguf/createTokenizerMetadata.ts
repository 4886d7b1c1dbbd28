import cl100kBase from 'js-tiktoken/ranks/cl100k_base';
import type { MetadataValue } from './writeGguf';

const CONTROL_TOKENS = ['<|endoftext|>', '<|im_start|>', '<|im_end|>'];
const TOKEN_TYPES = { normal: 1, control: 3, unused: 5 };
const CHATML_TEMPLATE =
  "{% for message in messages %}{{ '<|im_start|>' + message.role + '\\n' + message.content + '<|im_end|>\\n' }}{% endfor %}" +
  "{% if add_generation_prompt %}{{ '<|im_start|>assistant\\n' }}{% endif %}";

const UNPRINTABLE_BYTES = Array.from({ length: 256 }, (_, byte) => byte).filter(
  byte => byte <= 32 || (byte >= 127 && byte <= 160) || byte === 173,
);

/**
 * Returns the most frequent cl100k tokens that fit vocabularySize, with one character per byte.
 * Qwen's vocabulary extends cl100k.
 */
export function getTextTokens(vocabularySize: number): string[] {
  // The ranks are one line: a name, the first rank, then the tokens in base64.
  return cl100kBase.bpe_ranks
    .split(' ')
    .slice(2, 2 + vocabularySize - CONTROL_TOKENS.length)
    .map(token => Buffer.from(token, 'base64').toString('latin1'));
}

export function createTokenizerMetadata(vocabularySize: number): Record<string, MetadataValue> {
  const textTokens = getTextTokens(vocabularySize);
  const ranks = new Map(textTokens.map((token, rank) => [token, rank]));
  const merges = textTokens
    .filter(token => token.length > 1)
    .map(token => findMergeParts(token, ranks).map(encodeToken).join(' '));
  const unusedTokenCount = vocabularySize - textTokens.length - CONTROL_TOKENS.length;
  const unusedTokens = Array.from({ length: unusedTokenCount }, (_, index) => `[PAD${index}]`);
  const tokens = [...textTokens.map(encodeToken), ...CONTROL_TOKENS, ...unusedTokens];
  const tokenTypes = [
    ...textTokens.map(() => TOKEN_TYPES.normal),
    ...CONTROL_TOKENS.map(() => TOKEN_TYPES.control),
    ...unusedTokens.map(() => TOKEN_TYPES.unused),
  ];
  return {
    'tokenizer.ggml.model': 'gpt2',
    'tokenizer.ggml.pre': 'qwen2',
    'tokenizer.ggml.tokens': { strings: tokens },
    'tokenizer.ggml.token_type': { int32s: tokenTypes },
    'tokenizer.ggml.merges': { strings: merges },
    'tokenizer.ggml.bos_token_id': tokens.indexOf('<|endoftext|>'),
    'tokenizer.ggml.eos_token_id': tokens.indexOf('<|im_end|>'),
    'tokenizer.ggml.add_bos_token': false,
    'tokenizer.chat_template': CHATML_TEMPLATE,
  };
}

/** Returns the two parts that remain after repeatedly joining the lowest-ranked adjacent pair. */
function findMergeParts(token: string, ranks: Map<string, number>): string[] {
  const parts = [...token];
  while (parts.length > 2) {
    const pairRanks = parts
      .slice(1)
      .map((part, index) => ranks.get(parts[index] + part) ?? Infinity);
    const index = pairRanks.indexOf(Math.min(...pairRanks));
    parts.splice(index, 2, parts.slice(index, index + 2).join(''));
  }
  return parts;
}

/** Applies GPT-2's byte mapping: unprintable bytes take the code points from 256 upward. */
function encodeToken(token: string): string {
  return token.replace(/./gs, character => {
    const index = UNPRINTABLE_BYTES.indexOf(character.charCodeAt(0));
    return index === -1 ? character : String.fromCharCode(256 + index);
  });
}
