/** For the key of a question's word, the statute words that it stands for, with their weights. */
export type WordAssociations = Record<string, Record<string, number>>;

const KEY_LENGTH = 6;
const MIN_COMPOUND_PREFIX_LENGTH = 5;
const MAX_PREFIX_LENGTH = 20;

/** The prefix keeps a word such as "constructor" apart from the members of Object.prototype. */
export function getAssociationKey(word: string): string {
  return `#${word.slice(0, KEY_LENGTH)}`;
}

/** The key of a listed lay word, which also matches the longer words that start with it. */
export function getPrefixKey(prefix: string): string {
  return `${prefix}*`;
}

/** A short prefix matches only with an inflection, so that "car" matches "cars" and not "career". */
function listKeys(word: string): string[] {
  const keys = [getAssociationKey(word)];
  const minLength = Math.min(word.length - 1, MIN_COMPOUND_PREFIX_LENGTH);
  for (let length = minLength; length <= Math.min(word.length, MAX_PREFIX_LENGTH); length++) {
    keys.push(getPrefixKey(word.slice(0, length)));
  }
  return keys;
}

/** Returns the statute words that queryWords stand for, each with its highest weight. */
export function findAssociatedWords(
  associations: WordAssociations,
  queryWords: readonly string[],
): Map<string, number> {
  const weightsByWord = new Map<string, number>();
  for (const key of queryWords.flatMap(listKeys)) {
    for (const [word, weight] of Object.entries(associations[key] ?? {})) {
      weightsByWord.set(word, Math.max(weight, weightsByWord.get(word) ?? 0));
    }
  }
  return weightsByWord;
}
