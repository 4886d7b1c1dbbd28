import type { Language } from '../language';
import type { LawEntry } from '../law/LawEntry';
import { scoreDocuments, type SearchIndex } from './searchIndex';
import { tokenizeText } from './tokenizeText';

export interface EntryQuery {
  question: string;
  previousQuestion?: string;
  language: Language;
  limit: number;
}
export interface EntryMatches {
  entries: LawEntry[];
  isWeakMatch: boolean;
}

export function findEntries(
  { index, entries }: { index: SearchIndex; entries: LawEntry[] },
  query: EntryQuery,
): EntryMatches {
  const scores = scoreDocuments(index, tokenizeText(query.question.slice(0, 1000), query.language));
  const matches = entries
    .map((entry, entryIndex) => ({ entry, score: scores[entryIndex] ?? 0 }))
    .filter(match => match.score > 0)
    .sort((first, second) => second.score - first.score);
  return {
    entries: matches.slice(0, query.limit).map(match => match.entry),
    isWeakMatch: matches.length === 0,
  };
}
