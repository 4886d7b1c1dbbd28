import type { CalendarDate } from '../calendarDate';
import type { Language } from '../language';
import type { CompanyQuery } from './company';
import { selectCompanyQuery } from './selectCompanyQuery';
import { selectEncyclopediaTerm } from './selectEncyclopediaTerm';
import { type HolidayQuery, selectHolidayQuery } from './selectHolidayQuery';
import { type RateQuery, selectRateQuery } from './selectRateQuery';
import { selectWeatherQuery, type WeatherQuery } from './selectWeatherQuery';
import { toSerbianLatin } from './toSerbianLatin';

export interface ResearchQuestion {
  question: string;
  /** The language of question. */
  language: Language;
  isVoice: boolean;
}

/** The query for each source; null where the question does not need the source. */
export interface ResearchPlan {
  companies: CompanyQuery | null;
  rates: RateQuery | null;
  holidays: HolidayQuery | null;
  weather: WeatherQuery | null;
  encyclopedia: string | null;
}

/** A longer text is a pasted document, from which no term is taken. */
const MAX_QUESTION_LENGTH = 1000;

export function planResearch(
  { question, language, isVoice }: ResearchQuestion,
  today: CalendarDate,
): ResearchPlan {
  const typedText = question.length > MAX_QUESTION_LENGTH ? '' : question.normalize('NFKC');
  const text = language === 'sr-Latn' ? toSerbianLatin(typedText) : typedText;
  const queries = {
    companies: selectCompanyQuery(text, language),
    rates: selectRateQuery(text, today),
    holidays: selectHolidayQuery(text, today),
    weather: selectWeatherQuery(text, language),
  };
  const hasSpecificSource = Object.values(queries).some(query => query !== null);
  return {
    ...queries,
    weather: isVoice ? queries.weather : null,
    encyclopedia: hasSpecificSource ? null : selectEncyclopediaTerm(text),
  };
}
