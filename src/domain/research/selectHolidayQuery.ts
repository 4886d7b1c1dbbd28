import type { CalendarDate } from '../calendarDate';
import { splitFoldedWords } from '../text/foldText';
import { findCantonCode } from './cantons';
import { createKeywordMatcher, isPersonalStatement } from './keywords';

export interface HolidayQuery {
  /** null asks for the holidays of the whole country. */
  cantonCode: string | null;
  year: number;
}

const mentionsPublicHoliday = createKeywordMatcher(`
  public holiday*, bank holiday*, cantonal holiday*, national holiday*, official holiday*,
  feiertag*, fiirtig*, jour* férié*, fériés, est férié, il férié,
  festiv*, праздни*, нерабоч* дн*, нерабоч* день, prazni*, neradn* dan*`);
/** In English this can also mean paid leave. */
const mentionsHoliday = createKeywordMatcher('holiday*');
const mentionsOtherTopic = createKeywordMatcher('school, weeks, entitle*, home*, festival*');
const asksForDates = createKeywordMatcher(`
  when, which, next, list, switzerland, wann, welche*, nächste*, schweiz, quand, quels, prochain*, suisse,
  quando, quali, prossim*, svizzera, когда, какие, следующ*, швейцари*, kada, koji, sledeć*, švajcarsk*, 20*,
  today, tomorrow, heute, morgen, aujourd hui, demain, oggi, domani, сегодня, завтра, danas, sutra`);
/** Their dates change each year, so a model cannot know them. */
const mentionsMovableHoliday = createKeywordMatcher(`
  good friday, easter, ascension, whitsun, whit monday, pentec*, karfreitag, ostern, ostermontag, auffahrt, pfingst*,
  vendredi saint, pâques, venerdì santo, pasqua, ascensione`);
const mentionsNextYear = createKeywordMatcher(`
  next year, nächste* jahr*, an* prochain*, prossimo anno, anno prossimo, следующ* год*, sledeć* godin*`);

/** A longer question without a canton is about a legal rule, not about dates. */
const MAX_NATIONWIDE_WORD_COUNT = 12;

export function selectHolidayQuery(question: string, today: CalendarDate): HolidayQuery | null {
  const isExplicit =
    mentionsPublicHoliday(question) ||
    (mentionsMovableHoliday(question) && !isPersonalStatement(question));
  if ((!isExplicit && !mentionsHoliday(question)) || mentionsOtherTopic(question)) return null;
  const cantonCode = findCantonCode(question);
  const isShort = splitFoldedWords(question).length <= MAX_NATIONWIDE_WORD_COUNT;
  const isRequested = isExplicit
    ? cantonCode !== null || (isShort && asksForDates(question))
    : cantonCode !== null && !isPersonalStatement(question);
  if (!isRequested) return null;
  const namedYear = /\b20[23]\d\b/.exec(question)?.[0];
  const impliedYear = Number(today.slice(0, 4)) + (mentionsNextYear(question) ? 1 : 0);
  return { cantonCode, year: namedYear ? Number(namedYear) : impliedYear };
}
