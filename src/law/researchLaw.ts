import type { Language } from '../domain/language';
import { type Act, findAct } from '../domain/law/acts';
import { parseArticleId } from '../domain/law/articleId';
import { formatCitation } from '../domain/law/formatCitation';
import { getFedlexUrl } from '../domain/law/getFedlexUrl';
import type { ResearchNote, SourceLink } from '../domain/research/researchNote';
import type { ArticleMatch } from '../domain/retrieval/createPassage';
import { RESEARCH_TIMEOUT_MS } from '../research/createResearchClient';
import type { ActDownloads, DownloadOutcome } from './ActDownloads';
import type { SearchResult } from './searchLaw';

const MAX_ACT_COUNT = 2;
/** The number of best matches whose acts a question needs. */
const DECISIVE_MATCH_COUNT = 2;

export interface LawFindings {
  links: SourceLink[];
  /** `act-loading` means that a download continues after the answer. */
  notes: ResearchNote[];
}

export interface LawResearchOptions {
  /** Fetches an act for a weak match too. Set it where every question is taken as a legal one. */
  isLegalField?: boolean;
  /** Ends the wait, and not the download. */
  signal?: AbortSignal;
  /** The longest wait for downloads; 10 s by default. */
  timeoutMs?: number;
}

/** Downloads or updates the acts of runSearch's result, and links the articles found afterwards. */
export async function researchLaw(
  actDownloads: ActDownloads,
  runSearch: () => Promise<SearchResult>,
  language: Language,
  { isLegalField = false, signal, timeoutMs = RESEARCH_TIMEOUT_MS }: LawResearchOptions,
): Promise<LawFindings> {
  const acts = selectNeededActs(await runSearch(), isLegalField);
  if (acts.length === 0 || signal?.aborted) return { links: [], notes: [] };
  const outcomes = await Promise.all(
    acts.map(act => waitForOutcome(actDownloads.refreshAct(act, language), timeoutMs, signal)),
  );
  if (signal?.aborted) return { links: [], notes: [] };

  const currentActs = acts.filter((_, actIndex) => outcomes[actIndex] === 'up-to-date');
  const { matches } = await runSearch();
  return {
    links: matches
      .filter(({ article }) => currentActs.some(act => act.id === article?.act))
      .flatMap(match => createLink(match, language) ?? []),
    notes: createNotes(outcomes),
  };
}

function selectNeededActs(result: SearchResult, isLegalField: boolean): Act[] {
  const bestMatches =
    result.isWeakMatch && !isLegalField ? [] : result.matches.slice(0, DECISIVE_MATCH_COUNT);
  const articleIds =
    result.citedArticleIds.length > 0 ? result.citedArticleIds : bestMatches.map(({ id }) => id);
  const acts = articleIds.flatMap(id => findAct(parseArticleId(id).act) ?? []);
  return [...new Set(acts)].slice(0, MAX_ACT_COUNT);
}

/** Resolves to null if timeoutMs passes or signal aborts first. */
async function waitForOutcome(
  outcome: Promise<DownloadOutcome>,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<DownloadOutcome | null> {
  let endWait = () => {};
  const interruption = new Promise<null>(resolve => {
    endWait = () => resolve(null);
  });
  const timer = setTimeout(endWait, timeoutMs);
  signal?.addEventListener('abort', endWait);
  try {
    return await Promise.race([outcome, interruption]);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', endWait);
  }
}

function createLink({ id, article }: ArticleMatch, language: Language): SourceLink | null {
  const url = getFedlexUrl(id, article?.version.textLanguage ?? language);
  return url === null ? null : { title: `Fedlex: ${formatCitation(id, language)}`, url };
}

function createNotes(outcomes: readonly (DownloadOutcome | null)[]): ResearchNote[] {
  const codes = new Set(outcomes.flatMap(outcome => getNoteCode(outcome) ?? []));
  return [...codes].map(code => (code === 'act-loading' ? { code } : { code, source: 'fedlex' }));
}

function getNoteCode(outcome: DownloadOutcome | null) {
  switch (outcome) {
    case null:
      return 'act-loading';
    case 'up-to-date':
    case 'cancelled':
      return null;
    case 'rate-limited':
      return 'rate-limited';
    default:
      return 'source-failed';
  }
}
