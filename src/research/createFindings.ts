import { type CalendarDate, formatDate } from '../domain/calendarDate';
import { formatAddress } from '../domain/document/formatAddress';
import { type Company, formatUid, getRegisterUrl } from '../domain/research/company';
import {
  findRate,
  formatConversion,
  formatRate,
  type RateTable,
} from '../domain/research/exchangeRates';
import type { ResearchNote, SourceLink } from '../domain/research/researchNote';
import type { HolidayQuery } from '../domain/research/selectHolidayQuery';
import type { RateQuery } from '../domain/research/selectRateQuery';
import { type Weather, WEATHER_ATTRIBUTIONS } from '../ports/WeatherSource';
import type { EncyclopediaArticle } from './sources/fetchEncyclopediaArticle';
import { type Holiday, HOLIDAYS_LINK } from './sources/fetchHolidays';
import { RATES_LINK } from './sources/fetchRateTable';

export interface Findings {
  /** For the prompt. text contains third-party content, which the caller must quote as untrusted. */
  passages: { label: string; text: string }[];
  links: SourceLink[];
  notes: ResearchNote[];
}

const MAX_PROMPT_COMPANY_COUNT = 3;
const MAX_EXTRACT_LENGTH = 600;

export function createNoteFindings(note: ResearchNote): Findings {
  return { passages: [], links: [], notes: [note] };
}

export function createCompanyFindings(allCompanies: Company[]): Findings {
  const companies = allCompanies.slice(0, MAX_PROMPT_COMPANY_COUNT);
  const lines = companies.map(
    ({ party, uid, cantonCode, status, vatStatus }) =>
      `${formatAddress(party)} ${cantonCode}; UID ${formatUid(uid)}; status: ${status}; VAT: ${vatStatus}.`,
  );
  // A company with two seats has two records and one register page.
  const nameByUid = new Map(companies.map(({ uid, party }) => [uid, party.name]));
  return {
    passages: [{ label: 'UID register', text: `Closest matches:\n${lines.join('\n')}` }],
    links: [...nameByUid].map(([uid, name]) => ({
      title: `UID: ${name}`,
      url: getRegisterUrl(uid),
    })),
    notes: [],
  };
}

export function createRateFindings(table: RateTable, query: RateQuery): Findings {
  const source = findRate(table, query.sourceCurrency);
  const target = findRate(table, query.targetCurrency);
  if (!source || !target) return createNoteFindings({ code: 'no-result', source: 'rates' });
  const rate = formatRate(source, target);
  const equation =
    query.amountCents === null
      ? rate
      : `${formatConversion(query.amountCents, source, target)} (${rate})`;
  const text = `Official rate for customs and VAT on ${formatDate(table.date)}: ${equation}. Bank rates differ.`;
  const notes: ResearchNote[] = [
    { code: 'exchange-rate', equation, date: table.date },
    { code: 'bank-rates-differ' },
  ];
  if (query.isAmountAmbiguous) notes.push({ code: 'ambiguous-amount' });
  return { passages: [{ label: 'FOCBS', text }], links: [RATES_LINK], notes };
}

export function createHolidayFindings(
  holidays: Holiday[],
  query: HolidayQuery,
  today: CalendarDate,
): Findings {
  const region =
    query.cantonCode === null ? 'all cantons (each has more)' : `canton ${query.cantonCode}`;
  const entries = holidays.map(
    ({ date, name, isOptional, isHalfDay }) =>
      `${formatDate(date)} ${name}${isOptional ? ' (optional)' : ''}${isHalfDay ? ' (half day)' : ''}`,
  );
  const text = `Unofficial list of public holidays in ${region}: ${entries.join('; ')}. Today is ${formatDate(today)}.`;
  return {
    passages: [{ label: 'OpenHolidays', text }],
    links: [HOLIDAYS_LINK],
    notes: [{ code: 'unofficial-holidays' }],
  };
}

export function createEncyclopediaFindings({ title, extract, url }: EncyclopediaArticle): Findings {
  const excerpt =
    extract.length > MAX_EXTRACT_LENGTH
      ? extract.slice(0, MAX_EXTRACT_LENGTH).replace(/\S*$/, '…')
      : extract;
  return {
    passages: [{ label: 'Wikipedia', text: `${title} (not a source of Swiss law): ${excerpt}` }],
    links: [{ title: `Wikipedia: ${title}`, url }],
    notes: [],
  };
}

export function createWeatherFindings(weather: Weather): Findings {
  const { placeName, countryCode, temperatureCelsius, conditions, localDate, localTime } = weather;
  const text = `Forecast for this hour in ${placeName} (${countryCode}): ${Math.round(temperatureCelsius)} °C, ${conditions}. Local time: ${localTime} on ${formatDate(localDate)}.`;
  return { passages: [{ label: 'MET Norway', text }], links: WEATHER_ATTRIBUTIONS, notes: [] };
}
