import { addDays, type CalendarDate, countDaysBetween } from '../calendarDate';
import { type DateMention, findDates, getEarliestDate } from './findDates';
import { findOriginalLetter } from './findOriginalLetter';
import type { LetterType } from './letterTypes';
import { compilePattern } from './normalizeOcrText';
import type { LetterText, TextSegment } from './parseLetterText';

/** A decision can be dated some days before its dispatch or its cover letter. */
const MAX_DISPATCH_DELAY_DAY_COUNT = 14;
const MAX_LABEL_LENGTH = 30;
const MAX_SERVICE_DELAY_DAY_COUNT = 120;
/** A candidate this much older than another one is an unlabelled birth or contract date. */
const MAX_CANDIDATE_AGE_DAY_COUNT = 10 * 365;

const SERVICE_LABEL_PATTERN = compilePattern(
  /(zugestellt|ausgehändigt|übergeben|zustellung|zustelldatum|zustellungsdatum|zustellbescheinigung)\b[^\d]{0,60}$/,
  /\b(notifiée?|remise?|date de (la )?notification|notificat[oa]|consegnat[oa]|data (di|della) notifica\w*)\b[^\d]{0,60}$/,
  /\b(notification|notificazione|notifica) ?(:|le|il|date:?|data:?) ?$/,
);
const SERVICE_SUFFIX_PATTERN = compilePattern(/^[^\d.]{0,50}\b(zugestellt|ausgehändigt|übergeben)/);
/** A future handover, or that of keys or premises, would make the deadline too late. */
const OTHER_HANDOVER_PATTERN = compilePattern(
  /\b(wird|werden|muss|zu übergeben|schlüssel|wohnung|mietobjekt)\b|zeugnis/,
  /\b(sera|seront|aura|devr\w+|doi\w+|clés|locaux|logement|appartement|sarà|saranno|dovr\w+|deve|chiavi|appartamento)\b/,
);
const TIME_LIMIT_PATTERN = compilePattern(
  /\b(bis|spätestens|innert|gilt|jusqu'au|avant|plus tard|d'ici|réputé|entro)\b[^\d]{0,25}$/,
);
const OTHER_EVENT_PATTERN = compilePattern(
  /(\bgeb\b|geboren|geburt|fällig|verfall|zahlbar|beginn|eintritt|termin\b|tatzeit|tatort|begangen|(unfall|tat|schaden|vertrags|liefer)datum)[^\d]{0,20}$/,
  /(\bnée? le|naissance|échéance|des faits|\bcommis(e|es)?\b|\bcommess[aeio]\b|dei fatti|\bnat[oa] (il|a)\b|nascita|scadenza|infra[cz]t?ion)[^\d]{0,20}$/,
  /\b(gültig|wirkung|in kraft|inkrafttreten|\w*frist|\w+ende|terme|termine|délai|payable|pagabile|valable|valid[oa]|vigueur|vigore|effet|effetto|decorrenza)( [a-z]{2,4})?[ :]*$/,
  /\b(per|pour|auf|ab|dès|à|alla|dalla) (la |das |folgendes )?dat(um|e|a)[ :]*$/,
);
const ISSUE_LABEL_PATTERN = compilePattern(
  /\b((ausstell(ungs)?|brief|druck|versand|verfügungs|eröffnungs|veranlagungs|entscheid)?datum( der (verfügung|eröffnung|ausstellung))?|(ausgestellt|erstellt|erlassen|versandt|eröffnet|versand)( am)?)[ :.]*$/,
  /\b(date( d'(émission|envoi|expédition|établissement)| de (la )?décision)?|(établie?|émise?|expédiée?|rendue?|fait)( à [a-z -]+,?)? le)[ :.]*$/,
  /((?<!in )\bdata( (di |d'|della )(emissione|intimazione|spedizione|invio|decisione))?|(emess|intimat|allestit)[oa] (il|in data))[ :.]*$/,
);
const ISSUE_COLUMN_PATTERN = compilePattern(
  /\b(versand|ausstell(ungs)?)?dat(um|e|a)\b(?! d)/,
  /\b(date d'(émission|envoi|expédition)|data (di |d')(emissione|spedizione|invio))/,
);
const PERIOD_START_SUFFIX_PATTERN = compilePattern(/^ ?([–-]|bis|au|al) ?\d\d?\.\d/);
const PERIOD_END_PREFIX_PATTERN = /\.\d{2,4} ?[–-] ?$/;
/** Matches a dateline even if OCR has garbled its characters: "Biel, 5. M#rz 2O2?". */
const DATELINE_SHAPE_PATTERN =
  /^(?:St\. |L[ae] )?\p{Lu}[\p{L}-]+, (?:den |le |il )?(?:\S{1,3} \S{3,10} 2\S{3}|\S{1,2}\.\S{1,2}\.\S{2,4})$/u;
const WEEKDAY =
  /((mon|diens|donners|frei|sams|sonn)tag|mittwoch|(lun|mar|mercre|jeu|vendre|same|lune|marte|mercole|giove|vener)di|dimanche|sabato|domenica),? (den |le )?$/;
const PLACE_PATTERN = compilePattern(
  /[a-z).] ?[,;] ?((den|am|le|1e|ce|il|i1|1l|11|lì) |[l1]')?$/,
  new RegExp(`^[a-z .-]{3,24}, (le )?${WEEKDAY.source}`),
);
const APPOINTMENT_PATTERN = compilePattern(new RegExp(`(^|(?<!,|, le) )${WEEKDAY.source}`));
const TITLE_REFERENCE =
  /(\w*verfügung|\w*entscheid|veranlagung|strafbefehl|zahlungsbefehl|décisione?|ordonnance pénale|commandement de payer|decreto d'accusa|precetto esecutivo)\b.{0,40} (vom |du |del |dell')$/;
const TITLE_REFERENCE_PATTERN = compilePattern(TITLE_REFERENCE);
const OWN_TITLE_PATTERN = compilePattern(
  new RegExp(`^${TITLE_REFERENCE.source}`),
  /(rechnungsdatum|date de (la )?facture|data (della )?fattura)[ :]*$/,
);
const TOWN_PATTERN = compilePattern(/^(\d{4} )?(st\. )?[a-z-]+\.? ((den|le|il) )?$/);
const SHORT_PREFIX_PATTERN = /^(\d{4} )?([a-z.-]+ ){0,3}$/;
const PREPOSITION_PATTERN = compilePattern(
  /\b(vom|per|ab|am|seit|zum|auf|du|au|dès|depuis|pour|reçue?|dal|del|al|ricevut[ao])\b/,
);

interface LineDate extends DateMention {
  /** The prefix, preceded by previousLine if it is at most a preposition. */
  label: string;
  /** For a date that starts its line, this skips one empty line. */
  previousLine: string;
  followsEmptyLine: boolean;
}

const endsLine = ({ suffix }: LineDate) => /^ ?($|[./|(–-])/.test(suffix);

/** Matches "Bern, 5. Mai 2027", "Bern 5.5.27" and a date that stands alone without a label above it. */
function isDateline(mention: LineDate): boolean {
  const { prefix, suffix, label, previousLine, followsEmptyLine } = mention;
  const endsSentence = suffix.startsWith('.') && /[a-z ]{25}, (\w+ )?$/.test(prefix);
  if (endsSentence) return false;
  const standsAlone = prefix === '' && (followsEmptyLine || /^\d{4} /.test(previousLine));
  return (
    endsLine(mention) &&
    (standsAlone ||
      PLACE_PATTERN.test(label) ||
      (TOWN_PATTERN.test(prefix) && !PREPOSITION_PATTERN.test(prefix)))
  );
}

/** Matches each date of a table row whose header has a date column, since OCR loses the alignment. */
function isInDateRow({ prefix, suffix, previousLine }: LineDate): boolean {
  return (
    ISSUE_COLUMN_PATTERN.test(previousLine) &&
    !/\d/.test(previousLine) &&
    !/[a-z]{4}/.test(prefix + suffix) &&
    !PREPOSITION_PATTERN.test(prefix)
  );
}

function isOtherEvent(mention: LineDate): boolean {
  const { prefix, suffix, label, previousLine } = mention;
  if (isInDateRow(mention)) return false;
  const isUnderEventLabel =
    !/\d/.test(previousLine) &&
    OTHER_EVENT_PATTERN.test(previousLine) &&
    previousLine.length <= MAX_LABEL_LENGTH;
  return (
    isUnderEventLabel ||
    OTHER_EVENT_PATTERN.test(label) ||
    TIME_LIMIT_PATTERN.test(prefix) ||
    PERIOD_START_SUFFIX_PATTERN.test(suffix) ||
    PERIOD_END_PREFIX_PATTERN.test(prefix)
  );
}

function isGarbledDateline(line: TextSegment): boolean {
  return DATELINE_SHAPE_PATTERN.test(line.text) && findDates(line).length === 0;
}

/** The ways in which a letter states its own date, the most reliable first. */
const LETTER_DATE_PREDICATES: ((mention: LineDate) => boolean)[] = [
  mention => ISSUE_LABEL_PATTERN.test(mention.label) || isDateline(mention) || isInDateRow(mention),
  mention => OWN_TITLE_PATTERN.test(mention.label),
  mention => PLACE_PATTERN.test(mention.prefix),
  mention => SHORT_PREFIX_PATTERN.test(mention.prefix) && !PREPOSITION_PATTERN.test(mention.prefix),
  mention => TITLE_REFERENCE_PATTERN.test(mention.prefix),
];

interface LetterDates {
  /** Undefined if the user must enter it. If isRepeated, this is the date of the original. */
  letterDate?: CalendarDate;
  /** The day of service that the letter itself certifies. */
  serviceDate?: CalendarDate;
  /** The letter encloses or repeats an earlier one. */
  isRepeated: boolean;
}

/** Among equally likely dates, returns the earliest, so that a deadline is never too late. */
export function findLetterDates(letter: LetterText, letterType: LetterType): LetterDates {
  // Any other date of the letter could be later than the one that is unreadable.
  if (letter.lines.some(isGarbledDateline)) return { isRepeated: false };

  const mentions = listLineDates(letter).filter(mention => !isOtherEvent(mention));
  const letterDate = selectLetterDate(
    mentions.filter(
      mention => !isServiceDate(mention) && !APPOINTMENT_PATTERN.test(mention.prefix),
    ),
  );
  const original = letterDate && findOriginalLetter(letter, letterType, letterDate);
  if (original) return { letterDate: original.date, isRepeated: true };

  const serviceDates = mentions
    .filter(isServiceDate)
    .filter(
      ({ date }) =>
        !letterDate ||
        (date >= letterDate && date <= addDays(letterDate, MAX_SERVICE_DELAY_DAY_COUNT)),
    );
  return { letterDate, serviceDate: getEarliestDate(serviceDates), isRepeated: false };
}

function listLineDates({ lines }: LetterText): LineDate[] {
  return lines.flatMap((line, index) => {
    const followsEmptyLine = !lines[index - 1]?.text;
    return findDates(line).map(mention => {
      const lineOffset = followsEmptyLine && !/[a-z]/.test(mention.prefix) ? 2 : 1;
      const previousLine = lines[index - lineOffset]?.foldedText ?? '';
      const label = /^([a-z]{2,3} )?$/.test(mention.prefix)
        ? `${previousLine} ${mention.prefix}`
        : mention.prefix;
      return { ...mention, previousLine, followsEmptyLine, label };
    });
  });
}

function isServiceDate({ label, prefix, suffix }: LineDate): boolean {
  if (OTHER_HANDOVER_PATTERN.test(`${prefix} ${suffix}`)) return false;
  return SERVICE_LABEL_PATTERN.test(label) || SERVICE_SUFFIX_PATTERN.test(suffix);
}

function selectLetterDate(mentions: LineDate[]): CalendarDate | undefined {
  const candidates = mentions.filter(mention =>
    LETTER_DATE_PREDICATES.some(isMatch => isMatch(mention)),
  );
  const latestDate = candidates
    .map(({ date }) => date)
    .sort()
    .pop();
  if (!latestDate) return undefined;
  const recentCandidates = candidates.filter(
    ({ date }) => countDaysBetween(date, latestDate) < MAX_CANDIDATE_AGE_DAY_COUNT,
  );
  const [likeliestDate = latestDate] = LETTER_DATE_PREDICATES.flatMap(
    isMatch => getEarliestDate(recentCandidates.filter(isMatch)) ?? [],
  );
  const minDate = addDays(likeliestDate, -MAX_DISPATCH_DELAY_DAY_COUNT);
  return getEarliestDate(
    recentCandidates.filter(
      mention => mention.date === likeliestDate || (mention.date >= minDate && endsLine(mention)),
    ),
  );
}
