import { foldText } from '../text/foldText';

export interface Token {
  /** A word, a number with its attached letters ("336c") or a punctuation mark, as written. */
  text: string;
  folded: string;
  /** Whether a full stop follows directly. It is not a token of its own. */
  hasDot: boolean;
}

/** A value that was read from a token list, and the index of the first token after it. */
export interface Parsed<Value> {
  value: Value;
  endIndex: number;
}

const END_TOKEN: Token = { text: '', folded: '', hasDot: false };
const TOKEN_PATTERN = /(\d+(?:[.'’]\d+)+|\d+\p{L}*|CO2\b|\p{L}+|§+|\n|\S)(\.?)/gu;

/** Splits text into tokens, ignoring URLs, Markdown emphasis and ordinal marks. */
export function splitTokens(text: string): Token[] {
  const plainText = text
    .replace(/[°ºª\u00ad\u200b]/g, '')
    .normalize('NFKC')
    .replace(/\(?https?:\/\/[^\s)]*\)?/g, ' ')
    .replace(/<\/?su[pb]>|[*_`[\]\\]/g, '')
    .replace(/(\d)-(й|я|ой|го|ом|ей)(?![а-я])/g, '$1')
    .replace(/(article) premier\b/gi, '$1 1')
    // Before an act, the "f." of "269f. OR" means "and the following".
    .replace(/(\d)f\.(?= [A-Z]\w*[A-Z])/g, '$1')
    // Restores the missing spaces of "336cOR" and "336cAbs.1".
    .replace(/(\d[a-z]{0,10})(?=[A-Z][A-Za-z])(?!BIS|TER)/g, '$1 ');
  return [...plainText.matchAll(TOKEN_PATTERN)].map(([, tokenText = '', dot]) => ({
    text: tokenText,
    folded: foldText(tokenText),
    hasDot: dot === '.',
  }));
}

/** Returns an empty token for an index outside tokens. */
export function getToken(tokens: readonly Token[], index: number): Token {
  return tokens[index] ?? END_TOKEN;
}

/** Returns the index of the first token from startIndex that is not in words. */
export function skipWords(
  tokens: readonly Token[],
  startIndex: number,
  words: ReadonlySet<string>,
): number {
  let index = startIndex;
  while (words.has(getToken(tokens, index).folded)) index++;
  return index;
}

/** Returns the folded forms of words, which are separated by white space. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(foldText(words).split(/\s+/));
}

/** Returns the tokens from startIndex up to endIndex as written. */
export function joinTokens(
  tokens: readonly Token[],
  startIndex: number,
  endIndex: number,
): Parsed<string> {
  const words = tokens.slice(startIndex, endIndex).map(token => token.text);
  return { value: words.join(' ').replace(/ (['’]) /g, '$1'), endIndex };
}
