import { toCalendarDate } from '../domain/calendarDate';
import { containsPersonalData } from '../domain/personalData/containsPersonalData';
import { planResearch, type ResearchQuestion } from '../domain/research/planResearch';
import type { Clock } from '../ports/Clock';
import type { Findings } from './createFindings';
import { RESEARCH_TIMEOUT_MS, type ResearchClient } from './createResearchClient';
import { querySources } from './querySources';

/**
 * Returns what online sources add to the answer to one question. Call it also when research is off
 * or the device is offline: it then sends nothing and returns the notes that say so. It resolves
 * within RESEARCH_TIMEOUT_MS, and with no findings once signal aborts.
 */
export async function researchQuestion(
  { researchClient, clock }: { researchClient: ResearchClient; clock: Clock },
  { signal, ...request }: ResearchQuestion & { signal?: AbortSignal },
): Promise<Findings> {
  const today = toCalendarDate(clock.getTimeMs());
  const plan = planResearch(request, today);
  const isAvailable = researchClient.getBlocker() === null;
  const hasPersonalData = isAvailable && containsPersonalData(request.question);
  // The model can define a term by itself, so an unavailable encyclopedia needs no note.
  const encyclopedia = isAvailable && !hasPersonalData ? plan.encyclopedia : null;

  const findings = await runWithTimeout(signal, timeoutSignal => {
    const context = { researchClient, language: request.language, signal: timeoutSignal };
    return querySources(context, { ...plan, encyclopedia }, today);
  });
  if (signal?.aborted) return { passages: [], links: [], notes: [] };

  const notes = findings.flatMap(finding => finding.notes);
  if (hasPersonalData && !notes.some(note => note.code === 'personal-data')) {
    notes.push({ code: 'personal-data' });
  }
  return {
    passages: findings.flatMap(finding => finding.passages),
    links: findings.flatMap(finding => finding.links),
    notes,
  };
}

/** Limits the total duration, because one source can need several consecutive requests. */
async function runWithTimeout<Result>(
  signal: AbortSignal | undefined,
  work: (timeoutSignal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortWork = () => controller.abort();
  const timer = setTimeout(abortWork, RESEARCH_TIMEOUT_MS);
  signal?.addEventListener('abort', abortWork);
  if (signal?.aborted) abortWork();
  try {
    return await work(controller.signal);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortWork);
  }
}
