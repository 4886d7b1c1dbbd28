import { ENTRY_LOADERS, loadHashesByEntryId } from '../../generated/law/loaders';
import { toCalendarDate } from '../domain/calendarDate';
import type { Language } from '../domain/language';
import { resolveArticleId } from '../domain/law/articleId';
import type { LawEntry, LawPassage } from '../domain/law/LawEntry';
import {
  OFFICIAL_LANGUAGES,
  type OfficialTextHashes,
  type Sha256Provider,
} from '../domain/law/officialText';
import type { EntryQuery } from '../domain/retrieval/findEntries';
import type { Clock } from '../ports/Clock';
import type { FileSystem } from '../ports/FileSystem';
import type { ResearchClient } from '../research/createResearchClient';
import { ActDownloads } from './ActDownloads';
import { ActStorage } from './ActStorage';
import type { LawFindings, LawResearchOptions } from './researchLaw';
import type { SearchResult } from './searchLaw';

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
  /** Searches the entries and the downloaded acts. It never uses the network. */
  findLaw(query: LawQuery): Promise<LawMatch>;
  /**
   * Downloads or updates the acts that a sent question needs, so call it before findLaw. A download
   * that outlasts the wait continues. With research off or offline it returns nothing.
   */
  researchLaw(query: LawQuery, options?: LawResearchOptions): Promise<LawFindings>;
  /** A citation is verified if it has an entry or is one of promptPassageIds. */
  checkCitations(text: string, promptPassageIds: readonly string[]): Promise<CitationCheck>;
  /** Searches in the language of query and returns the entries in uiLanguage. */
  searchEntries(query: string, uiLanguage: Language): Promise<SearchResult>;
  /** Returns all entries, ordered by act and article number. */
  listEntries(language: Language): Promise<LawEntry[]>;
  /** Returns the hashes of the text that the entry was checked against, or null without an entry. */
  getOfficialTextHashes(articleId: string): Promise<OfficialTextHashes | null>;
  /** Throws unless the library was created with all its dependencies. */
  getActDownloads(): ActDownloads;
}

/** With clock alone, the library has only the entries. With fileSystem, it also reads stored acts. */
interface Dependencies {
  clock: Pick<Clock, 'getTimeMs'>;
  fileSystem?: FileSystem;
  cryptography?: Sha256Provider;
  researchClient?: ResearchClient;
}

/** Data, indexes and parsers load on first use, so that creating the library costs no launch time. */
export function createLawLibrary(dependencies: Dependencies): LawLibrary {
  const { clock, fileSystem, cryptography, researchClient } = dependencies;
  const actStorage = fileSystem && new ActStorage(fileSystem);
  const actDownloads =
    actStorage &&
    cryptography &&
    researchClient &&
    new ActDownloads({ actStorage, clock, cryptography, researchClient });

  async function runSearch(query: LawQuery & EntryQuery, entryLanguage = query.language) {
    const { searchLaw } = await import('./searchLaw');
    const acts = (await actStorage?.loadActs([query.language, query.uiLanguage])) ?? [];
    return searchLaw(acts, query, entryLanguage);
  }

  return {
    async findLaw(query) {
      const { createPassage } = await import('../domain/retrieval/createPassage');
      const language = await detectQueryLanguage(query);
      const result = await runSearch({ ...query, language, limit: MAX_PASSAGE_COUNT });
      const today = toCalendarDate(clock.getTimeMs());
      const passages = result.matches.map(match =>
        createPassage(match, result.weightsByTerm, today),
      );
      return { language, passages, isWeakMatch: result.isWeakMatch };
    },

    async researchLaw(query, options = {}) {
      if (!actDownloads || researchClient.getBlocker()) return { links: [], notes: [] };
      const { researchLaw } = await import('./researchLaw');
      const language = await detectQueryLanguage(query);
      const searchQuestion = () => runSearch({ ...query, language, limit: MAX_PASSAGE_COUNT });
      return researchLaw(actDownloads, searchQuestion, language, options);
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
      const query = { question, language, uiLanguage, limit: MAX_SEARCH_RESULT_COUNT };
      const matches = await runSearch(query, uiLanguage);
      if (!matches.isWeakMatch || !SINGLE_TERM_PATTERN.test(question)) return matches;
      for (const officialLanguage of OFFICIAL_LANGUAGES) {
        const otherMatches = await runSearch({ ...query, language: officialLanguage }, uiLanguage);
        if (!otherMatches.isWeakMatch) return otherMatches;
      }
      return matches;
    },

    listEntries: language => ENTRY_LOADERS[language](),

    getOfficialTextHashes: async articleId => (await loadHashesByEntryId())[articleId] ?? null,

    getActDownloads() {
      if (actDownloads) return actDownloads;
      throw new Error('getActDownloads requires fileSystem, cryptography and researchClient');
    },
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
