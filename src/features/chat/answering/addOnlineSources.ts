import { toCalendarDate } from '../../../domain/calendarDate';
import { planResearch, type ResearchQuestion } from '../../../domain/research/planResearch';
import { QUOTED_TEXT_RULE, quoteUntrustedText } from '../../../inference/quoteUntrustedText';
import { researchQuestion } from '../../../research/researchQuestion';
import type { Services } from '../../../services/Services';
import { type Sources, WEAK_MATCH_NOTE } from './findSources';

export const MISSING_DATA_NOTE =
  'The current data that this question asks for is not available. Say so, and do not guess it.';

export type ResearchServices = Pick<Services, 'clock' | 'researchClient'>;

/**
 * Returns sources with the findings of online research. Only request decides what is sent, so
 * neither the history nor an attachment reaches a source.
 */
export async function addOnlineSources(
  services: ResearchServices,
  sources: Sources,
  request: ResearchQuestion & { signal: AbortSignal },
): Promise<Sources> {
  const findings = await researchQuestion(services, request);
  const passages = findings.passages.map(({ label, text }) => ({
    label,
    text: quoteUntrustedText(text),
  }));
  const plan = planResearch(request, toCalendarDate(services.clock.getTimeMs()));
  const needsCurrentData = Boolean(plan.companies ?? plan.rates ?? plan.holidays ?? plan.weather);
  const localSources = needsCurrentData && sources.isWeakMatch ? removeLaw(sources) : sources;
  const dataNotes = needsCurrentData ? [MISSING_DATA_NOTE] : [];
  return {
    ...localSources,
    passages: [...localSources.passages, ...passages],
    notes: [...(passages.length > 0 ? [QUOTED_TEXT_RULE] : dataNotes), ...localSources.notes],
    links: findings.links,
    researchNotes: findings.notes,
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
