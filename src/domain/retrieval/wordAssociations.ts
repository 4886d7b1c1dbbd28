/** For the key of a question's word, the statute words that it stands for, with weights up to 1. */
export type WordAssociations = Record<string, Record<string, number>>;

const KEY_LENGTH = 6;

/** The prefix keeps a word such as "constructor" apart from the members of Object.prototype. */
export function getAssociationKey(word: string): string {
  return `#${word.slice(0, KEY_LENGTH)}`;
}

/** Returns the statute words that queryWords stand for, each with its highest weight. */
export function findAssociatedWords(
  associations: WordAssociations,
  queryWords: readonly string[],
): Map<string, number> {
  const weightsByWord = new Map<string, number>();
  for (const queryWord of queryWords) {
    for (const [word, weight] of Object.entries(associations[getAssociationKey(queryWord)] ?? {})) {
      weightsByWord.set(word, Math.max(weight, weightsByWord.get(word) ?? 0));
    }
  }
  return weightsByWord;
}
