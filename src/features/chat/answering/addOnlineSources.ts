import { toCalendarDate } from '../../../domain/calendarDate';
import { planResearch, type ResearchQuestion } from '../../../domain/research/planResearch';
import { QUOTED_TEXT_RULE, quoteUntrustedText } from '../../../inference/quoteUntrustedText';
import { researchQuestion } from '../../../research/researchQuestion';
import type { Services } from '../../../services/Services';
import { type Sources, WEAK_MATCH_NOTE } from './findSources';

export const MISSING_DATA_NOTE =
  'The current data that this question asks for is not available. Say so, and do not guess it.';

export type ResearchServices = Pick<Services, 'clock' | 'lawLibrary' | 'researchClient'>;

interface OnlineRequest extends ResearchQuestion {
  /** An input of the local search that selects the acts to fetch. It is never sent. */
  previousQuestion?: string;
  signal: AbortSignal;
}

/**
 * Returns localSources with the findings of online research. Search terms come only from
 * request.question, so neither the history nor an attachment reaches a source. findLocalSources
 * repeats the local search after an act was downloaded.
 */
export async function addOnlineSources(
  services: ResearchServices,
  request: OnlineRequest,
  localSources: Sources,
  findLocalSources: () => Promise<Sources>,
): Promise<Sources> {
  const plan = planResearch(request, toCalendarDate(services.clock.getTimeMs()));
  const needsCurrentData = Boolean(plan.companies ?? plan.rates ?? plan.holidays ?? plan.weather);
  const [findings, sources] = await Promise.all([
    researchQuestion(services, request),
    needsCurrentData && localSources.isWeakMatch
      ? removeLaw(localSources)
      : updateLaw(services, request, localSources, findLocalSources),
  ]);
  const passages = findings.passages.map(({ label, text }) => ({
    label,
    text: quoteUntrustedText(text),
  }));
  const missingDataNotes = needsCurrentData ? [MISSING_DATA_NOTE] : [];
  return {
    ...sources,
    passages: [...sources.passages, ...passages],
    notes: [...(passages.length > 0 ? [QUOTED_TEXT_RULE] : missingDataNotes), ...sources.notes],
    links: [...findings.links, ...sources.links],
    researchNotes: [...findings.notes, ...sources.researchNotes],
  };
}

/** Fetches the acts that the question needs from Fedlex, and links their articles in the prompt. */
async function updateLaw(
  { lawLibrary }: ResearchServices,
  { question, previousQuestion, language, signal }: OnlineRequest,
  localSources: Sources,
  findLocalSources: () => Promise<Sources>,
): Promise<Sources> {
  // "What must I do?" matches arbitrary acts weakly. It needs none if its attachment matches well.
  const isLegalField = localSources.isLegalQuestion && localSources.isWeakMatch;
  const query = { question, previousQuestion, uiLanguage: language };
  const { links, notes } = await lawLibrary.researchLaw(query, { isLegalField, signal });
  const sources = links.length > 0 ? await findLocalSources() : localSources;
  return {
    ...sources,
    links: links.filter(({ title }) => sources.passages.some(({ label }) => title.endsWith(label))),
    researchNotes: notes,
  };
}

/** Articles that match "100 EUR in CHF" weakly would only distract the model and the user. */
function removeLaw(sources: Sources): Sources {
  return {
    ...sources,
    passages: sources.passages.filter(passage => passage.articleId === undefined),
    notes: sources.notes.filter(note => note !== WEAK_MATCH_NOTE),
    articleIds: [],
    isLegalQuestion: false,
  };
}
