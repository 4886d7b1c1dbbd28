import layTerms from '../../content/law/layTerms.json';
import type { Language } from '../../src/domain/language';
import { getPrefixKey, type WordAssociations } from '../../src/domain/retrieval/wordAssociations';
import { splitFoldedWords } from '../../src/domain/text/foldText';

/** Per language: the beginnings of lay words, then the statute's words for the same concept. */
const CONCEPTS: readonly Partial<Record<Language, string[]>>[] = layTerms;
/** The weight of a concept with one statute word. Several words share it. */
const CONCEPT_WEIGHT = 1.4;

/** Returns the listed associations, which cover subjects that the entries do not mention. */
export function readLayTerms(questionLanguage: Language, textLanguage: Language): WordAssociations {
  const associations: WordAssociations = {};
  for (const concept of CONCEPTS) {
    const [layText = ''] = concept[questionLanguage] ?? [];
    const [, statuteText = ''] = concept[textLanguage] ?? [];
    const statuteWords = splitFoldedWords(statuteText);
    const weight = Number((CONCEPT_WEIGHT / Math.sqrt(statuteWords.length)).toFixed(2));
    const weightsByWord = Object.fromEntries(statuteWords.map(word => [word, weight]));
    for (const key of splitFoldedWords(layText).map(getPrefixKey)) {
      associations[key] = { ...associations[key], ...weightsByWord };
    }
  }
  return associations;
}
