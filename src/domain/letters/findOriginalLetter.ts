import { TYPE_PATTERNS } from '../../../content/letters/patterns';
import { addDays, type CalendarDate } from '../calendarDate';
import { type DateMention, findDates, getEarliestDate } from './findDates';
import { OBJECTION_RULING_PATTERN } from './findSpecialCase';
import { isHypothetical } from './isAsserted';
import type { LetterType } from './letterTypes';
import { compilePattern } from './normalizeOcrText';
import { filterSegments, type LetterText } from './parseLetterText';

/** An older date belongs to the history of the case. */
const MAX_ORIGINAL_AGE_DAY_COUNT = 180;

const SECOND_DELIVERY_PATTERN = compilePattern(
  /^zweit(e |er )?(zustellung|versand)|erneute zustellung|keine neue \w*frist|(einschreiben|sendung).{0,60}nicht abgeholt(?! worden| wird)/,
  /(senden|schicken|erhalten sie).{0,60}(verfügung|entscheid|veranlagung|befehl|erhöhung|kündigung).{0,40}\b(nochmals|erneut|noch einmal)/,
  /(second|deuxième|nouvel) envoi|pas (courir )?(un|de) nouveau délai|(revenu|retourné).{0,30}non réclamé|(avez|ayant) pas (été )?(retiré|réclamé)/,
  /(secondo|nuovo) invio|non fa decorrere|raccomandata.{0,60}non (è stata )?ritirata|non (ha|avendo) ritirato/,
);
const ENCLOSURE_PATTERN = compilePattern(
  /kopie|duplikat|beilage|beiliegend|anbei|nochmals|wie (ihnen )?bereits|wir bestätigen|bestätigen wir|halten .{0,80} fest/,
  /copie|duplicata|ci-joint|annexe|comme déjà|confirmons|maintenons/,
  /copia|duplicato|allegat|alleghiamo|come già|confermiamo|manteniamo/,
);
const DOCUMENT_PREFIX_PATTERN = compilePattern(
  /(verfügung|entscheid|veranlagung|einschätzung|befehl|erhöhung|kündigung|formular|einschreiben)s?\b[^,;]{0,30} vom $/,
  /(décision|taxation|ordonnance|commandement|hausse|majoration|résiliation|congé|formule|avis|recommandé)[^,;]{0,30} (du|(rendue|notifiée?|envoyée?) le) $/,
  /(decisione|tassazione|decreto|precetto|aumento|disdetta|modulo|raccomandata)[^,;]{0,30} (del |dell'|(emess|intimat|inviat|notificat)[oa] il )$/,
);
const OFFICIAL_FORM_PATTERN = compilePattern(
  /amtliche\w? formular|formule officielle|modulo ufficiale/,
);

/**
 * Returns null unless letter encloses, confirms or resends an earlier decision or notice, whose
 * delivery may already have started the period. `date` is undefined if letter does not state it.
 */
export function findOriginalLetter(
  letter: LetterText,
  letterType: LetterType,
  letterDate: CalendarDate,
): { date?: CalendarDate } | null {
  const isSecondDelivery = filterSegments(letter.sentences, SECOND_DELIVERY_PATTERN).some(
    sentence => !isHypothetical(sentence),
  );
  const mentions = isSecondDelivery
    ? letter.sentences.flatMap(findDates)
    : listEnclosureDates(letter, letterType).filter(({ date }) => date !== letterDate);
  const minDate = addDays(letterDate, -MAX_ORIGINAL_AGE_DAY_COUNT);
  const originalDate = getEarliestDate(
    mentions.filter(
      ({ date, prefix }) =>
        date >= minDate && date <= letterDate && DOCUMENT_PREFIX_PATTERN.test(prefix),
    ),
  );
  return originalDate || isSecondDelivery ? { date: originalDate } : null;
}

/** An enclosure of another type is evidence, and a ruling on an objection starts its own period. */
function listEnclosureDates(letter: LetterText, letterType: LetterType): DateMention[] {
  if (filterSegments(letter.headings, OBJECTION_RULING_PATTERN).length > 0) return [];
  const mentions = filterSegments(letter.sentences, ENCLOSURE_PATTERN).flatMap(findDates);
  if (letterType === 'other') return mentions;
  return mentions.filter(
    ({ prefix }) =>
      TYPE_PATTERNS[letterType].title.test(prefix) || OFFICIAL_FORM_PATTERN.test(prefix),
  );
}
