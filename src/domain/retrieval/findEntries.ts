import type { Language } from '../language';
import type { LawEntry } from '../law/LawEntry';
import { classifyQuestion, type QuestionKind, selectSubjectWords } from './classifyQuestion';
import { findCitedEntries } from './findCitedEntries';
import { type EntryCollection, type EntryScores, scoreEntries } from './scoreEntries';
import { scoreFollowUp } from './scoreFollowUp';
import { splitQueryWords } from './tokenizeText';

export interface EntryQuery {
  question: string;
  previousQuestion?: string;
  /** The language of question and of the index. */
  language: Language;
  limit: number;
}

export interface EntryMatches {
  /** Cited entries first, then the others by descending score. */
  entries: LawEntry[];
  /** The ids of articles that the question cites and that have no entry. */
  missingArticleIds: string[];
  isWeakMatch: boolean;
  citedEntryIds: string[];
  /** One score per entry of the collection. */
  scores: number[];
  /** The words to search other texts for; none if the question only looks up an article. */
  words: string[];
}

const MAX_QUERY_LENGTH = 2000;
const MAX_LOOKUP_WORD_COUNT = 6;
/** The weight of the previous question for one that can stand alone, and may change the subject. */
const CONTEXT_WEIGHT = 0.3;
/** The share of the top score that an entry gains when a cited entry lists it as related. */
const RELATED_ENTRY_BONUS = 0.5;

export function findEntries(collection: EntryCollection, query: EntryQuery): EntryMatches {
  const { entries } = collection;
  const question = truncateQuery(query.question);
  const previousQuestion = truncateQuery(query.previousQuestion ?? '');
  const words = splitQueryWords(question, query.language);
  const current = scoreEntries(collection, words);
  const previousWords = splitQueryWords(previousQuestion, query.language);
  const previous = scoreEntries(collection, previousWords);

  const { citedEntries, missingArticleIds } = findCitedEntries(entries, question);
  const kind = classifyQuestion(collection.index, { ...query, question, words }, previous);
  const isFollowUp = kind === 'follow-up';
  if (isFollowUp) {
    const previousCitations = findCitedEntries(entries, previousQuestion);
    citedEntries.push(...previousCitations.citedEntries);
    missingArticleIds.push(...previousCitations.missingArticleIds);
  }

  const dependsOnPrevious = isFollowUp && !previous.isWeakMatch && !current.isStrongMatch;
  const questionScores = dependsOnPrevious
    ? scoreFollowUp({
        current,
        previous,
        subject: scoreEntries(collection, selectSubjectWords(words, query.language)),
      })
    : addPreviousScores(current, previous, kind);
  const relatedIds = new Set(citedEntries.flatMap(entry => entry.relatedEntryIds));
  const relatedBonus = RELATED_ENTRY_BONUS * Math.max(current.topScore, 1);
  const scores = entries.map(
    (entry, entryIndex) =>
      (questionScores[entryIndex] ?? 0) + (relatedIds.has(entry.id) ? relatedBonus : 0),
  );
  const rankedEntries = entries
    .map((entry, entryIndex) => ({ entry, score: scores[entryIndex] ?? 0 }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ entry }) => entry);

  // Beside a citation, words that match nothing well ("What does … say?") would only add noise.
  const hasCitation = citedEntries.length + missingArticleIds.length > 0;
  const isLookup =
    hasCitation &&
    words.length <= MAX_LOOKUP_WORD_COUNT &&
    current.isWeakMatch &&
    previous.isWeakMatch;
  const otherEntries = isLookup
    ? rankedEntries.filter(({ id }) => relatedIds.has(id))
    : rankedEntries;
  const hasContext = citedEntries.length > 0 || (isFollowUp && !previous.isWeakMatch);
  return {
    entries: [...new Set([...citedEntries, ...otherEntries])].slice(0, query.limit),
    missingArticleIds,
    isWeakMatch: current.isWeakMatch && !hasContext,
    citedEntryIds: citedEntries.map(entry => entry.id),
    scores,
    words: isLookup ? [] : [...words, ...(isFollowUp ? previousWords : [])],
  };
}

/** Keeps both ends of a long text, because the question stands before or after a pasted letter. */
function truncateQuery(text: string): string {
  if (text.length <= MAX_QUERY_LENGTH) return text.trim();
  return `${text.slice(0, MAX_QUERY_LENGTH / 2)}\n${text.slice(-MAX_QUERY_LENGTH / 2)}`;
}

function addPreviousScores(
  current: EntryScores,
  previous: EntryScores,
  kind: QuestionKind,
): number[] {
  const previousWeight = getPreviousWeight(current, previous, kind);
  return current.scores.map(
    (score, entryIndex) => score + previousWeight * (previous.scores[entryIndex] ?? 0),
  );
}

/** Scales the previous question's scores so that they never exceed those of the current one. */
function getPreviousWeight(
  current: EntryScores,
  previous: EntryScores,
  kind: QuestionKind,
): number {
  if (kind === 'new-subject' && current.isWeakMatch) return 0;
  const isFollowUp = kind === 'follow-up';
  if (current.topScore === 0 || (isFollowUp && current.isWeakMatch)) return 1;
  const scale = Math.min(1, current.topScore / previous.topScore);
  return isFollowUp || current.isWeakMatch ? scale : scale * CONTEXT_WEIGHT;
}
