import { findUnit } from '../figures/units';
import { createWordSet, getToken, joinTokens, type Parsed, skipWords, type Token } from './tokens';
import { ARTICLE_MARKERS } from './vocabulary';

const MAX_ADJECTIVE_COUNT = 4;
/** Two or more capitals that are not a Roman numeral: "BGB", "MietG", "aDSG". */
const ABBREVIATION_PATTERN = /^(?!(V?I+|I[VX])$)\p{Ll}{0,3}\p{Lu}\p{L}*\p{Lu}\p{L}*$/u;
/** Ordinances that come in a numbered series, such as "BVV 2" and "OPP 3". */
const NUMBERED_ORDINANCE_PATTERN = /^(\p{L}+V|O\p{L}{2,}) [1-5]$/u;
const ACT_NOUN_PATTERN =
  /(gesetz(es|buch|buchs|buches)?|verordnung|prozessordnung)$|^(act|code|ordinance|loi|ordonnance|legge|codice|ordinanza|закон[ае]?|кодекс[ае]?|zakon(ik)?[au]?)$/;
/** The words between an act's noun and its subject: "loi sur l'asile". */
const SUBJECT_PREPOSITIONS = createWordSet(`über die den das on the of sur de du des l la le les ' ’
  sul sull sulla sulle sui sugli del della di о об o`);

function isAbbreviation({ text, folded }: Token): boolean {
  return ABBREVIATION_PATTERN.test(text) && !ARTICLE_MARKERS.has(folded) && !findUnit(folded);
}

/** Reads "Mietgesetz", "German Civil Code" or "loi sur l'asile", up to the subject's first word. */
export function readOtherActName(
  tokens: readonly Token[],
  startIndex: number,
): Parsed<string> | null {
  for (let index = startIndex; index <= startIndex + MAX_ADJECTIVE_COUNT; index++) {
    const { text, folded, hasDot } = getToken(tokens, index);
    if (ACT_NOUN_PATTERN.test(folded)) {
      const subjectIndex = skipWords(tokens, index + 1, SUBJECT_PREPOSITIONS);
      const hasSubject = !hasDot && subjectIndex > index + 1;
      return joinTokens(tokens, startIndex, (hasSubject ? subjectIndex : index) + 1);
    }
    if (hasDot || !/^\p{Lu}\p{Ll}+$/u.test(text) || SUBJECT_PREPOSITIONS.has(folded)) break;
  }
  return null;
}

/** Reads, as written, an act that is not one of the 25: Swiss, foreign or invented. */
export function readOtherAct(tokens: readonly Token[], index: number): Parsed<string> | null {
  const token = getToken(tokens, index);
  if (!isAbbreviation(token)) return readOtherActName(tokens, index);
  const twoTokens = joinTokens(tokens, index, index + 2);
  const hasSecondPart =
    NUMBERED_ORDINANCE_PATTERN.test(twoTokens.value) || isAbbreviation(getToken(tokens, index + 1));
  return hasSecondPart && !token.hasDot ? twoTokens : { value: token.text, endIndex: index + 1 };
}
