import type { Language } from '../language';
import type { OfficialArticle } from '../law/OfficialArticle';
import { buildSearchIndexInSteps, type SearchIndex, type TermFrequencies } from './searchIndex';
import { splitContentWords, splitTerms } from './tokenizeText';

/** Increase it after a change to this file or the tokenizer. Stored indexes are then rebuilt. */
export const ARTICLE_INDEX_VERSION = 1;

const FIELD_WEIGHTS = { ownHeading: 8, outerHeading: 4, division: 1.5, text: 3 };
/** A constant instead of each act's mean, so that scores are comparable between acts. */
const AVERAGE_WORD_COUNT = 50;
/** BM25's b. */
const LENGTH_NORMALIZATION = 0.75;

/** Builds an index with one document per article. It yields wherever the caller may pause. */
export function buildArticleIndex(
  articles: readonly OfficialArticle[],
  language: Language,
): Generator<void, SearchIndex> {
  return buildSearchIndexInSteps(countTerms(articles, language));
}

function* countTerms(
  articles: readonly OfficialArticle[],
  language: Language,
): Generator<TermFrequencies> {
  const termsByWord = new Map<string, string[]>();
  for (const article of articles) {
    const frequencies = new Map<string, number>();
    weighWords(article, language).forEach((weight, word) => {
      const terms = termsByWord.get(word) ?? splitTerms(word);
      termsByWord.set(word, terms);
      for (const term of terms) frequencies.set(term, (frequencies.get(term) ?? 0) + weight);
    });
    yield frequencies;
  }
}

function weighWords(article: OfficialArticle, language: Language): Map<string, number> {
  const weightsByWord = new Map<string, number>();
  if (article.repealed) return weightsByWord;
  const splitWords = (texts: string[]) => splitContentWords(texts.join(' '), language);
  const addWords = (words: string[], weight: number) => {
    for (const word of words) weightsByWord.set(word, (weightsByWord.get(word) ?? 0) + weight);
  };
  const textWords = splitWords(article.paragraphs.map(paragraph => paragraph.text));
  const lengthFactor =
    1 - LENGTH_NORMALIZATION + (LENGTH_NORMALIZATION * textWords.length) / AVERAGE_WORD_COUNT;
  addWords(textWords, FIELD_WEIGHTS.text / lengthFactor);
  addWords(splitWords(article.heading.slice(-1)), FIELD_WEIGHTS.ownHeading);
  addWords(splitWords(article.heading.slice(0, -1)), FIELD_WEIGHTS.outerHeading);
  addWords(splitWords(article.division.slice(-2)), FIELD_WEIGHTS.division);
  return weightsByWord;
}
