import type { Language } from '../language';
import { createKeywordMatcher, isPersonalStatement } from './keywords';

export interface WeatherQuery {
  /** Possible nominatives of one place, to be tried in order. Empty if no place is named. */
  placeNames: string[];
}

const WEATHER_QUESTIONS = `s the weather, is the weather, weather forecast, weather today, ist das wetter, wird das wetter,
  wetterbericht, quel temps f*, météo, che tempo f*, какая * погода, какая погода, прогноз погоды,
  kakvo je vreme, kakvo je * vreme, vremensk* prognoz*`;

const asksForWeather = createKeywordMatcher(WEATHER_QUESTIONS);
const mentionsWeatherOrTime = createKeywordMatcher(`${WEATHER_QUESTIONS},
  weather, temperatur*, raining, snowing, how cold, how warm, how hot, what time is it, local time, the time in,
  wetter, regnet, schneit, wie kalt, wie warm, wie spät, uhr ist es, uhrzeit, ortszeit,
  pleut, neige, quelle heure est, heure locale, piove, nevica, il tempo a, che ore sono, che ora è, ora locale,
  погод*, температур*, дождь, который час, который сейчас час, сколько сейчас времени, местное время,
  kiša, sneg, koliko je sati, lokalno vreme`);

const NAME_WORD = "(?:St\\.|\\p{Lu}[\\p{L}'’-]+)";
const PLACE_PATTERN = new RegExp(
  `(?:^| )(?:[Ii]n|for|at|für|z|à|en|de|ad?|di|[Вв]о?|[Uu]|za) (${NAME_WORD}(?: (?:de |am )?${NAME_WORD}){0,2})(?![\\p{L}\\d@_]|\\.\\S)`,
  'u',
);

export function selectWeatherQuery(question: string, language: Language): WeatherQuery | null {
  if (!mentionsWeatherOrTime(question)) return null;
  const isExplicit = asksForWeather(question);
  if (!isExplicit && isPersonalStatement(question)) return null;
  const placeName = PLACE_PATTERN.exec(question)?.[1];
  if (placeName === undefined) return isExplicit ? { placeNames: [] } : null;
  return { placeNames: listNominatives(placeName, language) };
}

/** Each locative ending with the nominative endings that it can stand for. */
const LOCATIVE_ENDINGS: Partial<Record<Language, [RegExp, string[]][]>> = {
  ru: [
    [/ле$/, ['ль', 'л', 'ла']],
    [/(ев|кв|нн)е$/, ['$1а', '$1']],
    [/е$/, ['', 'а']],
    [/ии$/, ['ия']],
    [/и$/, ['и', 'ь']],
  ],
  'sr-Latn': [
    [/om (\S+)u$/, ['i $1']],
    [/(gan|arn|jev)u$/, ['$1o', '$1']],
    [/u$/, ['', 'o', 'u']],
    [/i$/, ['a', 'i']],
  ],
};

function listNominatives(placeName: string, language: Language): string[] {
  const rule = LOCATIVE_ENDINGS[language]?.find(([pattern]) => pattern.test(placeName));
  if (!rule) return [placeName];
  const [pattern, replacements] = rule;
  return replacements.map(replacement => placeName.replace(pattern, replacement));
}
