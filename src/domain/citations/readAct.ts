import { ACTS } from '../law/acts';
import { foldText } from '../text/foldText';
import { transliterateSerbian } from '../text/transliterateSerbian';
import { readOtherAct, readOtherActName } from './readOtherAct';
import {
  createWordSet,
  getToken,
  joinTokens,
  type Parsed,
  splitTokens,
  type Token,
} from './tokens';
import { ARTICLE_MARKERS } from './vocabulary';

const MAX_NAME_TOKEN_COUNT = 24;

/** Words that a name can have or lack: "Swiss Civil Code" is the "Civil Code". */
const OPTIONAL_WORD_PATTERN =
  /^(schweizer.*|swiss|suisse|svizzer.|svajcarsk.*|швеицар.*|швајцарск.*|federal.?|федеральн.*|savezn.*|[-'’])$/;
const FOREIGN_COUNTRY_PATTERN =
  /^(german|french|italian|austrian|francaise?|belge|allemande?|italian[oa]|italien(ne)?|tedesc[oa]|francese|рф|росси.*|украин.*|германии|srbije|republike|bih|hrvatske)$/;
const INFLECTION_PATTERN = /(og|om|em|im|ih|oj|es|ого|ому|ом|ем|ым|им|ых|s|[aeiouаеиоуыюя]+)$/;
/** After a lower-case "or", these show that it is the English conjunction. */
const ENGLISH_CONTINUATIONS = createWordSet('a an any by in its not other the to under your');

const ACT_IDS_BY_ABBREVIATION = new Map(
  ACTS.flatMap(act =>
    [act.id, ...Object.values(act.abbreviations), ...act.otherAbbreviations].map(
      abbreviation => [foldText(abbreviation).replace(/[ .]/g, ''), act.id] as const,
    ),
  ),
);

const ACT_IDS_BY_NAME = new Map(
  ACTS.flatMap(act =>
    [...Object.values(act.names), ...act.otherNames].map(
      name => [splitTokens(name).map(getNameStem).join(''), act.id] as const,
    ),
  ),
);

/** Returns the part of a word that is the same in every grammatical case and in both scripts. */
function getNameStem({ folded }: Token): string {
  if (OPTIONAL_WORD_PATTERN.test(folded)) return '';
  const stem = folded.replace(/^bundes(?=gesetz)/, '').replace(INFLECTION_PATTERN, '');
  return foldText(transliterateSerbian(stem))
    .replace(/og$/, '')
    .replace(/^zakonik$/, 'zakon');
}

/** Reads an abbreviation of one of the 25 acts, in any letter case, and returns the act's id. */
export function readAbbreviation(tokens: readonly Token[], index: number): Parsed<string> | null {
  const token = getToken(tokens, index);
  const nextToken = getToken(tokens, index + 1);
  const twoTokenActId = ACT_IDS_BY_ABBREVIATION.get(token.folded + nextToken.folded);
  if (twoTokenActId && nextToken.text !== '') return { value: twoTokenActId, endIndex: index + 2 };
  if (token.text === 'or' && ENGLISH_CONTINUATIONS.has(nextToken.folded)) return null;
  const actId =
    ACT_IDS_BY_ABBREVIATION.get(replaceHomoglyphs(token.folded)) ??
    ACT_IDS_BY_ABBREVIATION.get(token.folded);
  return actId ? { value: actId, endIndex: index + 1 } : null;
}

/** Replaces the Cyrillic letters that look like Latin ones. */
export function replaceHomoglyphs(text: string): string {
  return text.replace(/[асеорхк]/g, letter => 'aceopxk'.charAt('асеорхк'.indexOf(letter)));
}

/** Reads the longest name of one of the 25 acts. */
function readName(tokens: readonly Token[], startIndex: number): Parsed<string> | null {
  let longestName: Parsed<string> | null = null;
  let stems = '';
  const endIndex = Math.min(tokens.length, startIndex + MAX_NAME_TOKEN_COUNT);
  for (let index = startIndex; index < endIndex; index++) {
    const token = getToken(tokens, index);
    stems += getNameStem(token);
    const actId = ACT_IDS_BY_NAME.get(stems);
    if (actId) longestName = { value: actId, endIndex: index + 1 };
    if (token.hasDot) break;
  }
  return longestName;
}

/** Reads an act. Returns its id if it is one of the 25, and otherwise its name as written. */
export function readAct(tokens: readonly Token[], index: number): Parsed<string> | null {
  const act =
    readAbbreviation(tokens, index) ??
    readName(tokens, index) ??
    readGlossedName(tokens, index) ??
    readOtherAct(tokens, index);
  if (!act) return null;
  // "Code civil français" and "ГК РФ" are not the Swiss Civil Code.
  let { endIndex } = act;
  while (
    !getToken(tokens, endIndex - 1).hasDot &&
    FOREIGN_COUNTRY_PATTERN.test(getToken(tokens, endIndex).folded)
  ) {
    endIndex++;
  }
  return endIndex > act.endIndex ? joinTokens(tokens, index, endIndex) : act;
}

/** Reads a freely worded name that a known abbreviation follows: "Act on Health Insurance (KVG)". */
function readGlossedName(tokens: readonly Token[], startIndex: number): Parsed<string> | null {
  if (!readOtherActName(tokens, startIndex)) return null;
  for (let index = startIndex; index < startIndex + MAX_NAME_TOKEN_COUNT; index++) {
    const { text, folded, hasDot } = getToken(tokens, index);
    if (text === '(') {
      const act = readAbbreviation(tokens, index + 1);
      return act && /^[),;]$/.test(getToken(tokens, act.endIndex).text) ? act : null;
    }
    const endsSentence = hasDot && !/^\d/.test(text);
    if (endsSentence || ARTICLE_MARKERS.has(folded) || FOREIGN_COUNTRY_PATTERN.test(folded)) break;
  }
  return null;
}
