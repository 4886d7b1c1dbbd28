import type { CalendarDate } from '../domain/calendarDate';
import type { CompanyQuery } from '../domain/research/company';
import type { ResearchPlan } from '../domain/research/planResearch';
import type { ResearchSourceId } from '../domain/research/researchNote';
import type { WeatherQuery } from '../domain/research/selectWeatherQuery';
import {
  createCompanyFindings,
  createEncyclopediaFindings,
  createHolidayFindings,
  createNoteFindings,
  createRateFindings,
  createWeatherFindings,
  type Findings,
} from './createFindings';
import { createFailureNote } from './createFailureNote';
import type { ResearchResult } from './ResearchResult';
import { fetchCompanies } from './sources/fetchCompanies';
import { fetchEncyclopediaArticle } from './sources/fetchEncyclopediaArticle';
import { fetchHolidays } from './sources/fetchHolidays';
import { fetchRateTable } from './sources/fetchRateTable';
import type { SourceContext } from './sources/SourceContext';

/** Queries the sources of plan in parallel. A source that fails contributes a note. */
export function querySources(
  context: SourceContext,
  { companies, rates, holidays, weather, encyclopedia }: ResearchPlan,
  today: CalendarDate,
): Promise<Findings[]> {
  const requests = [
    companies && queryCompanies(context, companies),
    rates &&
      resolveFindings('rates', fetchRateTable(context, rates.date), table =>
        createRateFindings(table, rates),
      ),
    holidays &&
      resolveFindings('holidays', fetchHolidays(context, holidays), days =>
        createHolidayFindings(days, holidays, today),
      ),
    weather && queryWeather(context, weather),
    encyclopedia === null
      ? null
      : resolveFindings(
          'encyclopedia',
          fetchEncyclopediaArticle(context, encyclopedia),
          createEncyclopediaFindings,
        ),
  ];
  return Promise.all(requests.filter(request => request !== null));
}

async function resolveFindings<Value>(
  source: ResearchSourceId,
  request: Promise<ResearchResult<Value>>,
  createFindings: (value: Value) => Findings,
): Promise<Findings> {
  // request rejects if its log entry cannot be stored. The answer then continues without the source.
  const result = await request.catch(() => null);
  if (result?.isOk) return createFindings(result.value);
  return createNoteFindings(createFailureNote(source, result?.code ?? 'failed'));
}

async function queryCompanies(context: SourceContext, query: CompanyQuery): Promise<Findings> {
  if (query.kind === 'invalid-uid') return createNoteFindings({ code: 'invalid-uid' });
  return resolveFindings('companies', fetchCompanies(context, query), createCompanyFindings);
}

async function queryWeather(
  { researchClient, signal }: SourceContext,
  { placeNames }: WeatherQuery,
): Promise<Findings> {
  const blocker = researchClient.getBlocker();
  if (blocker) return createNoteFindings(createFailureNote('weather', blocker));
  let findings = createNoteFindings({ code: 'place-missing' });
  for (const placeName of placeNames) {
    findings = await resolveFindings(
      'weather',
      researchClient.getWeather(placeName, signal),
      createWeatherFindings,
    );
    if (!findings.notes.some(note => note.code === 'no-result')) break;
  }
  return findings;
}
