import { CONCEPT_PATTERNS } from '../../../content/letters/concepts';
import { getMonth, getMonthEndDate, getYear } from '../calculators/periods';
import { addDays, addMonths, type CalendarDate } from '../calendarDate';
import { findDates, findYearlessDates, getEarliestDate } from './findDates';
import { isAsserted } from './isAsserted';
import { compilePattern } from './normalizeOcrText';
import { filterSegments, type LetterText, type TextSegment } from './parseLetterText';

const NOTICE_PATTERN = compilePattern(
  /kündig|\blösen?\b|auflös|aufzulösen|aufgelöst|beenden|vertragsende|mietende|trennen|(verhältnis|vertrag|anstellung) endet|endet .{0,20}(verhältnis|vertrag|anstellung)/,
  /résili|licenci|congé|mett\w+ (fin|un terme)|séparer|préavis|(contrat|travail|bail) (prend|se termin)/,
  /disd[ie]|licenzia|sciogli|sciolt|rescind|interromp|preavviso|(porre|poniamo) fine|(contratto|lavoro) (termin|cess)/,
);
const END_PATTERN = compilePattern(
  /\bendet|beendigung|austritt|ende des|\bfin\b|termin|\bterme\b|achèv|\bcess|\bfine\b/,
);
const LAST_WORKING_DAY_PATTERN = compilePattern(
  /letzter arbeitstag|dernier jour de travail|ultimo giorno di lavoro/,
);
const END_PREFIX_PATTERN = compilePattern(
  /(\b(per|auf|bis|zum|am|dem|der|pour|au|le|il|al|del|du|dal|effet|à)|:) (den |das |le |la |il )?(\w+(tag|woch|di|manche|bato|menica),? (den )?)?$/,
);
const OTHER_PURPOSE_PATTERN = compilePattern(
  /(?<!(?:läuft|dauert|court|decorre) )\b(bis|spätestens|beginnt|jusqu'au|avant|d'ici|commence|débute|entro|fino|inizia)( \w+)? $/,
);
/** These end or fall due after the employment, so their dates would make the deadline too late. */
const AFTERMATH_PATTERN = compilePattern(
  /\b(nach|après|dopo)\b/,
  /versicher|deckung|vorsorge|pension|konkurrenz|rechn|lohn|zeugnis|zahl/,
  /assur|couverture|prévoyance|concurrence|décompte|salaire|certificat|vers[ée]/,
  /assicura|copertura|previdenza|concorrenza|conteggio|salario|stipendio|attestato|versat/,
);
const START_PREFIX_PATTERN = compilePattern(
  /\b(ab|per|auf|dès|à partir|à compter|vigueur|effet|dal|vigore|effetto|decorrenza)\b[a-z :]{0,10}$/,
);
const IMMEDIATE_EFFECT_PATTERN = compilePattern(
  /fristlos|licenciement immédiat|résiliation immédiate|in tronco|(licenziamento|disdetta) immediat/,
  /^(?!.*(frei|libér|liber|esoner|dispens)).*(kündig|lösen|résili|licen[cz]i|disd[ie]).{0,80}(per sofort|sofortiger wirkung|effet immédiat|effetto immediato)/,
);
const MONTH_END_PATTERN = compilePattern(
  /monatsende|ende (eines|des) \w*monats|fin d('un|e|u) mois|fine (di un |del )?mese/,
);
const PROBATION_PERIOD_PATTERN = compilePattern(
  /\b(7|sieben|sept|sette)[ -]?(kalender)?(tag|jours|giorni)/,
);
const PROBATION_NOTICE_DAY_COUNT = 7;
/** The pattern at index i matches a period of i + 1 months. */
const MONTH_PERIOD_PATTERNS = [
  compilePattern(
    /\b(1|ein|einem)[ -]?monat|(délai|préavis)[a-z ]* d'un mois|(termine|preavviso)[a-z ]{0,25} di un mese/,
  ),
  compilePattern(/\b(2|zwei|deux|due)[ -]?(monat|mois|mesi)/),
  compilePattern(/\b(3|drei|trois|tre)[ -]?(monat|mois|mesi)/),
];
const TAX_YEAR_PATTERN = compilePattern(
  /(?:steuern|steuer(?:periode|jahr)?|veranlagung|fiscale|impôts?|taxation|tassazione|impost[ae])\b[a-z :]{0,40}(?:01\.01\.)?(20\d\d)\b/,
);
/** An earlier 30 November is a date of birth. */
const MIN_PREMIUM_DEADLINE = '2025-01-01';
const FIRST_PREMIUM_ANNOUNCEMENT_MONTH = 8;

/** Returns the day on which a notice says that the employment or the lease ends. */
export function findStatedEndDate(
  letter: LetterText,
  letterDate?: CalendarDate,
): CalendarDate | undefined {
  // The last working day comes second, because leave can put it before the end.
  const sentenceGroups = [
    selectNoticeSentences(letter),
    filterSegments(letter.sentences, LAST_WORKING_DAY_PATTERN),
    selectIndirectNoticeSentences(letter),
  ];
  return sentenceGroups
    .map(sentences => findFutureDate(sentences, END_PREFIX_PATTERN, letterDate))
    .find(date => date !== undefined);
}

/** For a letter that avoids the word "notice": "Your employment unfortunately comes to an end on …". */
function selectIndirectNoticeSentences({ sentences }: LetterText): TextSegment[] {
  const { ENDING, REGRET } = CONCEPT_PATTERNS;
  return sentences.filter(
    ({ foldedText }) =>
      (ENDING.test(foldedText) || REGRET.test(foldedText)) && !AFTERMATH_PATTERN.test(foldedText),
  );
}

function selectNoticeSentences({ sentences }: LetterText): TextSegment[] {
  return sentences.filter(
    ({ foldedText }) =>
      NOTICE_PATTERN.test(foldedText) ||
      (END_PATTERN.test(foldedText) && !AFTERMATH_PATTERN.test(foldedText)),
  );
}

/** Returns the day from which a higher rent is demanded. */
export function findStatedEffectiveDate(
  letter: LetterText,
  letterDate?: CalendarDate,
): CalendarDate | undefined {
  return findFutureDate(letter.sentences, START_PREFIX_PATTERN, letterDate);
}

function findFutureDate(
  sentences: TextSegment[],
  prefixPattern: RegExp,
  letterDate: CalendarDate = '',
) {
  const mentions = sentences
    .flatMap(sentence => [
      ...findDates(sentence),
      ...(letterDate ? findYearlessDates(sentence, letterDate) : []),
    ])
    .filter(
      ({ date, prefix }) =>
        date > letterDate && prefixPattern.test(prefix) && !OTHER_PURPOSE_PATTERN.test(prefix),
    );
  return getEarliestDate(mentions);
}

/** If a notice has a statedEndDate, only its subject can make it a summary dismissal. */
export function hasImmediateEffect(letter: LetterText, statedEndDate?: CalendarDate): boolean {
  return (statedEndDate ? letter.headings : letter.sentences).some(sentence =>
    isAsserted(sentence, IMMEDIATE_EFFECT_PATTERN),
  );
}

/** Returns the earliest end of employment for a notice that names a period, or nothing, instead of a date. */
export function estimateEmploymentEndDate(
  letter: LetterText,
  letterDate: CalendarDate,
): CalendarDate {
  const text = selectNoticeSentences(letter)
    .map(sentence => sentence.foldedText)
    .join('\n');
  if (PROBATION_PERIOD_PATTERN.test(text)) return addDays(letterDate, PROBATION_NOTICE_DAY_COUNT);
  const monthCount = MONTH_PERIOD_PATTERNS.findIndex(pattern => pattern.test(text)) + 1;
  const endDate = addMonths(letterDate, monthCount);
  return MONTH_END_PATTERN.test(text) ? getMonthEndDate(endDate) : endDate;
}

/** Premiums are announced in autumn for the next year, with notice by 30 November (KVG 7 II). */
export function findPremiumYear(letter: LetterText, letterDate?: CalendarDate): number | undefined {
  const statedDeadline = getEarliestDate(
    letter.sentences
      .flatMap(findDates)
      .filter(({ date }) => date.endsWith('-11-30') && date > MIN_PREMIUM_DEADLINE),
  );
  if (statedDeadline) return getYear(statedDeadline) + 1;
  if (letterDate) {
    return getYear(letterDate) + (getMonth(letterDate) >= FIRST_PREMIUM_ANNOUNCEMENT_MONTH ? 1 : 0);
  }
  const years = letter.sentences.flatMap(({ text }) => text.match(/\b20[23]\d\b(?![.,]\d)/g) ?? []);
  return years.length > 0 ? Math.max(...years.map(Number)) : undefined;
}

export function findTaxYear({ lines }: LetterText): number | undefined {
  const [year] = lines.flatMap(({ foldedText }) => TAX_YEAR_PATTERN.exec(foldedText)?.[1] ?? []);
  return year ? Number(year) : undefined;
}
