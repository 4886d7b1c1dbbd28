import type { CalendarDate } from '../../domain/calendarDate';
import type { Act } from '../../domain/law/acts';
import type { OfficialArticle } from '../../domain/law/OfficialArticle';
import { runInSlices } from '../../domain/runInSlices';
import { isActDocument, parseArticles } from '../../formats/akomaNtoso/parseAct';
import { createFailure, createSuccess, type ResearchResult } from '../ResearchResult';
import type { SourceContext } from '../sources/SourceContext';
import { fetchXmlUrl } from './queryFedlex';

/** The largest act has about 2.2 million characters. */
const MAX_XML_LENGTH = 25_000_000;
/** Longer than the research timeout, because a download continues after the answer. */
const FILE_TIMEOUT_MS = 180_000;

/** Downloads and parses one consolidation of act in the language of context. */
export async function fetchArticles(
  context: SourceContext,
  act: Act,
  consolidationDate: CalendarDate,
): Promise<ResearchResult<OfficialArticle[]>> {
  const url = await fetchXmlUrl(context, act, consolidationDate);
  if (!url.isOk) return url;
  const response = await context.researchClient.sendRequest({
    url: url.value,
    terms: [act.id],
    timeoutMs: FILE_TIMEOUT_MS,
    signal: context.signal,
  });
  if (!response.isOk) return response;
  const xml = response.value.body;
  // For a missing file, Fedlex responds with status 200 and an HTML page.
  if (xml.length > MAX_XML_LENGTH || !isActDocument(xml, act.srNumber)) {
    return createFailure('failed');
  }
  const articles = await runInSlices(collectArticles(xml, act)).catch(() => []);
  return articles.length > 0 ? createSuccess(articles) : createFailure('failed');
}

function* collectArticles(xml: string, act: Act): Generator<void, OfficialArticle[]> {
  const articles: OfficialArticle[] = [];
  for (const article of parseArticles(xml, act.id)) {
    articles.push(article);
    yield;
  }
  return articles;
}
