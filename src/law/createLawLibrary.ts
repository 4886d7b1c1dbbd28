import { ENTRY_LOADERS, INDEX_LOADERS, loadHashesByEntryId } from '../../generated/law/loaders';
import { toCalendarDate } from '../domain/calendarDate';
import type { Language } from '../domain/language';
import { resolveArticleId } from '../domain/law/articleId';
import { type LawEntry, type LawPassage, mayBeOutdated } from '../domain/law/LawEntry';
import { OFFICIAL_LANGUAGES, type OfficialTextHashes } from '../domain/law/officialText';
import type { EntryMatches, EntryQuery } from '../domain/retrieval/findEntries';
import type { Clock } from '../ports/Clock';

export type { LawPassage };

const MAX_PASSAGE_COUNT = 6;
const MAX_SEARCH_RESULT_COUNT = 20;
/** A term copied from a letter can be in any official language, and is too short to detect it. */
const SINGLE_TERM_PATTERN = /^[a-zà-ü-]{7,}$/i;

export interface LawQuery {
  question: string;
  /** The conversation's previous question, which a follow-up is searched together with. */
  previousQuestion?: string;
  uiLanguage: Language;
}

export interface LawMatch {
  /** The language of the question, and of the passages. */
  language: Language;
  /** At most six, best first. */
  passages: LawPassage[];
  isWeakMatch: boolean;
}

/** Both lists hold distinct article ids ("OR 336c"); formatCitation formats any of them. */
export interface CitationCheck {
  citations: string[];
  unverifiedCitations: string[];
}

export interface LawLibrary {
  findLaw(query: LawQuery): Promise<LawMatch>;
  /** A citation is verified if it has an entry or is one of promptPassageIds. */
  checkCitations(text: string, promptPassageIds: readonly string[]): Promise<CitationCheck>;
  /** Searches in the language of query and returns the entries in uiLanguage. */
  searchEntries(query: string, uiLanguage: Language): Promise<EntryMatches>;
  /** Returns all entries, ordered by act and article number. */
  listEntries(language: Language): Promise<LawEntry[]>;
  /** Returns the hashes of the text that the entry was checked against, or null without an entry. */
  getOfficialTextHashes(articleId: string): Promise<OfficialTextHashes | null>;
}

/** Data, indexes and parsers load on first use, so that creating the library costs no launch time. */
export function createLawLibrary({ clock }: { clock: Pick<Clock, 'getTimeMs'> }): LawLibrary {
  return {
    async findLaw(query) {
      const language = await detectQueryLanguage(query);
      const { entries, isWeakMatch } = await queryIndex({
        ...query,
        language,
        limit: MAX_PASSAGE_COUNT,
      });
      const currentDate = toCalendarDate(clock.getTimeMs());
      const passages = entries.map(entry => ({
        id: entry.id,
        title: entry.title,
        text: entry.summary,
        mayBeOutdated: mayBeOutdated(entry, currentDate),
      }));
      return { language, passages, isWeakMatch };
    },

    async checkCitations(text, promptPassageIds) {
      const { extractCitations } = await import('../domain/citations/extractCitations');
      const hashesByEntryId = await loadHashesByEntryId();
      const isVerified = (id: string) => id in hashesByEntryId || promptPassageIds.includes(id);
      const articleIds = [
        ...new Set(
          extractCitations(text).map(citation => resolveArticleId(citation, promptPassageIds)),
        ),
      ];
      return {
        citations: articleIds.filter(isVerified),
        unverifiedCitations: articleIds.filter(id => !isVerified(id)),
      };
    },

    async searchEntries(question, uiLanguage) {
      const language = await detectQueryLanguage({ question, uiLanguage });
      const query = { question, language, limit: MAX_SEARCH_RESULT_COUNT };
      const matches = await queryIndex(query, uiLanguage);
      if (!matches.isWeakMatch || !SINGLE_TERM_PATTERN.test(question)) return matches;
      for (const officialLanguage of OFFICIAL_LANGUAGES) {
        const otherMatches = await queryIndex({ ...query, language: officialLanguage }, uiLanguage);
        if (!otherMatches.isWeakMatch) return otherMatches;
      }
      return matches;
    },

    listEntries: language => ENTRY_LOADERS[language](),

    getOfficialTextHashes: async articleId => (await loadHashesByEntryId())[articleId] ?? null,
  };
}

/** A follow-up that is too short to have a language keeps that of the previous question. */
async function detectQueryLanguage({
  question,
  previousQuestion = '',
  uiLanguage,
}: LawQuery): Promise<Language> {
  const { detectLanguage } = await import('../domain/text/detectLanguage');
  return detectLanguage(question, detectLanguage(previousQuestion, uiLanguage));
}

async function queryIndex(
  query: EntryQuery,
  entryLanguage = query.language,
): Promise<EntryMatches> {
  const [{ findEntries }, index, entries] = await Promise.all([
    import('../domain/retrieval/findEntries'),
    INDEX_LOADERS[query.language](),
    ENTRY_LOADERS[entryLanguage](),
  ]);
  return findEntries({ index, entries }, query);
}
