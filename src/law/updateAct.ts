import { shallow } from 'zustand/vanilla/shallow';
import { toCalendarDate } from '../domain/calendarDate';
import type { Language } from '../domain/language';
import type { Act } from '../domain/law/acts';
import type { ActVersion } from '../domain/law/ActVersion';
import { getFedlexLanguage } from '../domain/law/getFedlexUrl';
import type { OfficialArticle } from '../domain/law/OfficialArticle';
import { hashOfficialText, type Sha256Provider } from '../domain/law/officialText';
import type { ActText } from '../domain/retrieval/IndexedAct';
import { runInSlices } from '../domain/runInSlices';
import type { Clock } from '../ports/Clock';
import type { ResearchClient } from '../research/createResearchClient';
import { fetchArticles } from '../research/fedlex/fetchArticles';
import { fetchConsolidation } from '../research/fedlex/queryFedlex';
import { createFailure, createSuccess, type ResearchResult } from '../research/ResearchResult';
import type { SourceContext } from '../research/sources/SourceContext';
import type { ActStorage } from './ActStorage';

export interface UpdateDependencies {
  actStorage: ActStorage;
  clock: Pick<Clock, 'getTimeMs'>;
  cryptography: Sha256Provider;
  researchClient: ResearchClient;
}

/** Stores the consolidation in force today, unless it is stored. Rejects if a write fails. */
export async function updateAct(
  { actStorage, clock, cryptography, researchClient }: UpdateDependencies,
  act: Act,
  readerLanguage: Language,
  signal: AbortSignal,
): Promise<ResearchResult<ActVersion>> {
  const language = getFedlexLanguage(act, readerLanguage);
  const context = { researchClient, language, signal };
  const consolidation = await fetchConsolidation(context, act, toCalendarDate(clock.getTimeMs()));
  if (!consolidation.isOk) return consolidation;

  const stored = await actStorage.loadAct(act, [language]);
  let text: ActText;
  if (
    stored?.version.language === language &&
    stored.version.consolidationDate === consolidation.value.consolidationDate
  ) {
    text = { ...stored, version: { ...stored.version, ...consolidation.value } };
  } else {
    // English has no legal force and no recorded hashes, so it starts from the German text.
    const textLanguage = language === 'en' ? 'de' : language;
    const version: ActVersion = { actId: act.id, language, textLanguage, ...consolidation.value };
    const textContext: SourceContext = { ...context, language: textLanguage };
    const articles = await fetchArticles(textContext, act, version.consolidationDate);
    if (!articles.isOk) return articles;
    const hashesByArticle = await runInSlices(hashArticles(articles.value, cryptography));
    text = { version, articles: articles.value, hashesByArticle };
  }

  const translated = await addTranslation(context, act, text);
  if (!translated.isOk) return translated;
  if (signal.aborted) return createFailure('failed');
  const { version } = translated.value;
  if (!stored || !shallow(stored.version, version)) await actStorage.saveAct(translated.value);
  return createSuccess(version);
}

export function* hashArticles(
  articles: readonly OfficialArticle[],
  cryptography: Sha256Provider,
): Generator<void, ActText['hashesByArticle']> {
  const hashesByArticle: ActText['hashesByArticle'] = {};
  for (const article of articles) {
    hashesByArticle[article.article] = hashOfficialText(article, cryptography);
    yield;
  }
  return hashesByArticle;
}

/** Replaces the articles with their translation. Without one of the same date, it keeps them. */
async function addTranslation(
  context: SourceContext,
  act: Act,
  text: ActText,
): Promise<ResearchResult<ActText>> {
  const { language, textLanguage, consolidationDate } = text.version;
  if (textLanguage === language) return createSuccess(text);
  const articles = await fetchArticles(context, act, consolidationDate);
  if (!articles.isOk) return articles.code === 'not-found' ? createSuccess(text) : articles;
  const version = { ...text.version, textLanguage: language };
  return createSuccess({ ...text, version, articles: articles.value });
}
