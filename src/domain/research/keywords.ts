import { foldText, splitFoldedWords } from '../text/foldText';
import { STOP_WORDS } from '../text/stopWords';

/**
 * Returns a test for whether a text contains one of the comma-separated phrases as whole words,
 * ignoring case, diacritics and punctuation. `*` stands for the rest of a word.
 */
export function createKeywordMatcher(phrases: string): (text: string) => boolean {
  const alternatives = foldText(phrases)
    .split(',')
    .map(phrase => phrase.trim().replace(/\s+/g, ' ').replace(/\*/g, '\\S*'));
  const pattern = new RegExp(` (?:${alternatives.join('|')}) `);
  return text => pattern.test(` ${splitFoldedWords(text).join(' ')} `);
}

const hasFirstPersonWord = createKeywordMatcher(`
  me, my, mine, we, our, ich, mich, mir, mein*, min, mis, wir, uns, unser*,
  j, moi, mon, ma, mes, nous, notre, nos, io, mi, mio, mia, miei, mie, ho, nostr*,
  я, мне, меня, мой, моя, моё, моего, моей, моём, мою, мы, нас, нам, наш*,
  ja, sam, meni, mene, moj*, mog, naš, naša, naše`);

/** "I" is an article in Italian and "je" a verb in Serbian, so their notation decides. */
const AMBIGUOUS_PRONOUN_PATTERN = /\bI\b|\bJe\b(?! li\b)|-je\b/;

/** Returns whether text speaks about the user's own situation. */
export function isPersonalStatement(text: string): boolean {
  return hasFirstPersonWord(text) || AMBIGUOUS_PRONOUN_PATTERN.test(text);
}

const ALL_STOP_WORDS = new Set(splitFoldedWords(Object.values(STOP_WORDS).join(' ')));

export function isStopWord(word: string): boolean {
  const parts = splitFoldedWords(word);
  return parts.length > 0 && parts.every(part => ALL_STOP_WORDS.has(part));
}

export const asksHowMuch = createKeywordMatcher(
  'how much, how many, what is, what are, wie viel*, wieviel*, was sind, combien, quant*, сколько, koliko',
);
