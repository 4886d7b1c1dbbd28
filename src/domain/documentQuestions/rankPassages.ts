import { scoreDocuments, type SearchIndex } from '../retrieval/searchIndex';
import { weighQueryTerms } from '../retrieval/tokenizeText';
import { foldText } from '../text/foldText';
import type { DocumentIndex, DocumentPassage } from './indexDocument';

/** More than any prompt has room for. */
const MAX_PASSAGE_COUNT = 16;
const MAX_MATCH_COUNT = 5;
/** Leaves room for the topic of "Summarise the rules on pets". */
const MAX_SUMMARY_MATCH_COUNT = 2;
const MIN_SHARE_OF_TOP_SCORE = 0.35;

/** Both patterns apply to folded text. */
const SUMMARY_PATTERN =
  /summar|overview|main points|(this|it) about|zusammenfass|\bfass.* zusammen|uberblick|worum geht|\bresum|de quoi (s.agit|parle)|riassu|sintesi|di (che )?cosa (si )?tratta|кратк|резюм|перескаж|о чем|\bsaz(mi|e)|ukratko|o cemu|саж(ми|е)/;
const PAGE_PATTERN = /(?:page|seite|pagina|stran\p{L}*|стран\p{L}*|стр\.)\s*(\d+)/gu;

/**
 * Returns the passages that a question needs, most important first: the pages that it names, the
 * matches of queryWords and the document's start. A request for a summary, or a question without a
 * match, also gets passages from all over the document.
 */
export function rankPassages(
  { passages, index }: DocumentIndex,
  question: string,
  queryWords: readonly string[],
): DocumentPassage[] {
  const foldedQuestion = foldText(question);
  const isSummary = SUMMARY_PATTERN.test(foldedQuestion);
  const pageNumbers = [...foldedQuestion.matchAll(PAGE_PATTERN)].map(match => Number(match[1]));
  const requestedPassages = passages.filter(
    ({ pageNumber }) => pageNumber !== null && pageNumbers.includes(pageNumber),
  );
  const maxMatchCount = isSummary ? MAX_SUMMARY_MATCH_COUNT : MAX_MATCH_COUNT;
  const matchIndexes = findMatchIndexes(index, queryWords).slice(0, maxMatchCount);
  const needsSample = requestedPassages.length === 0 && (isSummary || matchIndexes.length === 0);
  // A clause often continues in the passage after its best match.
  const contextIndexes = needsSample
    ? listSampleIndexes(passages.length)
    : [0, ...matchIndexes.slice(0, 1).map(matchIndex => matchIndex + 1)];
  const otherPassages = [...matchIndexes, ...contextIndexes].flatMap(
    passageIndex => passages[passageIndex] ?? [],
  );
  return [...new Set([...requestedPassages, ...otherPassages])].slice(0, MAX_PASSAGE_COUNT);
}

function findMatchIndexes(index: SearchIndex, queryWords: readonly string[]): number[] {
  const { scores } = scoreDocuments(index, weighQueryTerms(queryWords));
  const matches = Array.from(scores, (score, passageIndex) => ({ score, passageIndex })).sort(
    (first, second) => second.score - first.score,
  );
  const minScore = MIN_SHARE_OF_TOP_SCORE * (matches[0]?.score ?? 0);
  return matches.filter(match => match.score > minScore).map(match => match.passageIndex);
}

/** Returns both ends, the middle, the quarters and so on, so that every prefix is an even sample. */
function listSampleIndexes(passageCount: number): number[] {
  const indexes = new Set<number>();
  for (let partCount = 1; partCount <= MAX_PASSAGE_COUNT; partCount *= 2) {
    for (let partIndex = 0; partIndex <= partCount; partIndex += 1) {
      indexes.add(Math.round(((passageCount - 1) * partIndex) / partCount));
    }
  }
  return [...indexes];
}
