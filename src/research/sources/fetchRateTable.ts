import type { TNode } from 'txml/txml';
import { addDays, type CalendarDate, formatDate } from '../../domain/calendarDate';
import type { Language } from '../../domain/language';
import { CHF_RATE, type ExchangeRate, type RateTable } from '../../domain/research/exchangeRates';
import { parseResponse, type ResearchResult } from '../ResearchResult';
import { getNameLanguage, type SourceContext } from './SourceContext';
import { findElements, getElementText, parseXmlRoot } from './xmlElements';

export const RATES_LINK = {
  title: 'BAZG / OFDF / FOCBS',
  url: 'https://www.bazg.admin.ch/bazg/en/home/information-companies/declaring-goods/exchange-rates--sell-.html',
};

/** Returns the FOCBS rates that apply on date: those of the previous trading day (MWSTG 54 para. 5). */
export async function fetchRateTable(
  { researchClient, language, signal }: SourceContext,
  date: CalendarDate,
): Promise<ResearchResult<RateTable>> {
  const previousDate = addDays(date, -1);
  const response = await researchClient.sendRequest({
    url: `https://www.backend-rates.bazg.admin.ch/api/xmldaily?d=${previousDate.replace(/-/g, '')}`,
    terms: [formatDate(previousDate)],
    signal,
  });
  return parseResponse(response, xml => parseRateTable(xml, date, language));
}

export function parseRateTable(xml: string, date: CalendarDate, language: Language): RateTable {
  const root = parseXmlRoot(xml, 'wechselkurse');
  if (!getElementText(root, 'gueltigkeit').includes(formatDate(date))) {
    throw new Error(`The element gueltigkeit does not contain date=${date}`);
  }
  const rates = findElements(root, 'devise').flatMap(element => readRate(element, language) ?? []);
  if (rates.length === 0) throw new Error('Expected at least one valid devise element');
  return { date, rates: [CHF_RATE, ...rates] };
}

/** Returns null for a currency without a usable price, so that the others remain available. */
function readRate(element: TNode, language: Language): ExchangeRate | null {
  const [, unitCount, currency] =
    /^([1-9]\d*)\s+([A-Z]{3})$/.exec(getElementText(element, 'waehrung')) ?? [];
  const chfPrice = getElementText(element, 'kurs');
  if (!currency || !/^\d+(\.\d+)?$/.test(chfPrice) || Number(chfPrice) === 0) return null;
  const countryName =
    getElementText(element, `land_${getNameLanguage(language)}`) ||
    getElementText(element, 'land_de');
  return { currency, countryName, unitCount: Number(unitCount), chfPrice };
}
