import { z } from 'zod';
import type { CalendarDate } from '../../domain/calendarDate';
import type { HolidayQuery } from '../../domain/research/selectHolidayQuery';
import { createFailure, parseResponse, type ResearchResult } from '../ResearchResult';
import { getNameLanguage, type SourceContext } from './SourceContext';

export const HOLIDAYS_LINK = {
  title: 'OpenHolidays (ODbL)',
  url: 'https://www.openholidaysapi.org/',
};

export interface Holiday {
  date: CalendarDate;
  name: string;
  isOptional: boolean;
  isHalfDay: boolean;
}

const nameSchema = z.object({ text: z.string() });
const responseSchema = z.array(
  z.object({
    startDate: z.iso.date(),
    type: z.string(),
    name: z.tuple([nameSchema], nameSchema),
    temporalScope: z.string().optional(),
    nationwide: z.boolean(),
    subdivisions: z.array(z.object({ code: z.string() })).default([]),
  }),
);

export async function fetchHolidays(
  { researchClient, language, signal }: SourceContext,
  { cantonCode, year }: HolidayQuery,
): Promise<ResearchResult<Holiday[]>> {
  const regionCode = cantonCode === null ? 'CH' : `CH-${cantonCode}`;
  const parameters = [
    'countryIsoCode=CH',
    ...(cantonCode === null ? [] : [`subdivisionCode=${regionCode}`]),
    `validFrom=${year}-01-01`,
    `validTo=${year}-12-31`,
    `languageIsoCode=${getNameLanguage(language).toUpperCase()}`,
  ];
  const response = await researchClient.sendRequest({
    url: `https://openholidaysapi.org/PublicHolidays?${parameters.join('&')}`,
    headers: { Accept: 'application/json' },
    terms: [regionCode, String(year)],
    signal,
  });
  const result = parseResponse(response, json => parseHolidays(json, regionCode));
  return result.isOk && result.value.length === 0 ? createFailure('not-found') : result;
}

/** Keeps the days that apply in all of regionCode. The response also has those of its districts. */
function parseHolidays(json: string, regionCode: string): Holiday[] {
  return responseSchema
    .parse(JSON.parse(json))
    .filter(entry => entry.nationwide || entry.subdivisions.some(({ code }) => code === regionCode))
    .map(entry => ({
      date: entry.startDate,
      name: entry.name[0].text,
      isOptional: entry.type !== 'Public',
      isHalfDay: entry.temporalScope === 'HalfDay',
    }));
}
