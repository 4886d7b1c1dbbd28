import { z } from 'zod';
import { toSerbianLatin } from '../../domain/research/toSerbianLatin';
import { foldText, splitFoldedWords } from '../../domain/text/foldText';
import {
  createFailure,
  createSuccess,
  parseResponse,
  type ResearchResult,
} from '../ResearchResult';
import type { SourceContext } from './SourceContext';

export interface EncyclopediaArticle {
  title: string;
  extract: string;
  url: string;
}

const MAX_HIT_COUNT = 3;
const STEM_LENGTH = 5;

const searchSchema = z.object({
  query: z.object({ search: z.array(z.object({ title: z.string() })) }),
});
const summarySchema = z.object({
  type: z.string(),
  title: z.string(),
  extract: z.string().default(''),
  content_urls: z.object({
    desktop: z.object({ page: z.string().regex(/^https:\/\/[a-z]+\.wikipedia\.org\//) }),
  }),
});

/** Returns the summary of the first Wikipedia hit that is an article and mentions term. */
export async function fetchEncyclopediaArticle(
  context: SourceContext,
  term: string,
): Promise<ResearchResult<EncyclopediaArticle>> {
  const searchPath = `/w/api.php?action=query&list=search&srsearch=${encodeURIComponent(term)}&srlimit=${MAX_HIT_COUNT}&format=json`;
  const titles = parseResponse(await requestPath(context, searchPath, term), parseSearchTitles);
  if (!titles.isOk) return titles;
  for (const title of titles.value) {
    const path = `/api/rest_v1/page/summary/${encodeURIComponent(title.replace(/ /g, '_'))}`;
    const summary = parseResponse(await requestPath(context, path, title), parseSummary);
    if (!summary.isOk && summary.code !== 'not-found') return summary;
    if (!summary.isOk || summary.value === null) continue;
    const article =
      context.language === 'sr-Latn' ? transliterateArticle(summary.value) : summary.value;
    if (mentionsTerm(article, term)) return createSuccess(article);
  }
  return createFailure('not-found');
}

function requestPath(
  { researchClient, language, signal }: SourceContext,
  path: string,
  term: string,
) {
  const isSerbian = language === 'sr-Latn';
  return researchClient.sendRequest({
    url: `https://${isSerbian ? 'sr' : language}.wikipedia.org${path}`,
    headers: { 'Accept-Language': isSerbian ? 'sr-el' : language },
    terms: [term],
    signal,
  });
}

function parseSearchTitles(json: string): string[] {
  const { search } = searchSchema.parse(JSON.parse(json)).query;
  return search.slice(0, MAX_HIT_COUNT).map(hit => hit.title);
}

/** Returns null for a page that is not an article, such as a disambiguation. */
function parseSummary(json: string): EncyclopediaArticle | null {
  const { type, title, extract, content_urls: urls } = summarySchema.parse(JSON.parse(json));
  return type === 'standard' && extract !== '' ? { title, extract, url: urls.desktop.page } : null;
}

function transliterateArticle({ title, extract, url }: EncyclopediaArticle): EncyclopediaArticle {
  return { title: toSerbianLatin(title), extract: toSerbianLatin(extract), url };
}

/** The search covers full texts, so a hit can be about something else. */
function mentionsTerm({ title, extract }: EncyclopediaArticle, term: string): boolean {
  const text = foldText(`${title} ${extract}`);
  return splitFoldedWords(term).every(word => text.includes(word.slice(0, STEM_LENGTH)));
}
