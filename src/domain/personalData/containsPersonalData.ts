import { countrySpecs } from 'ibantools';
import { containsDistinctiveNumber, containsPersonalNumber } from './containsPersonalNumber';
import { DOT_WORDS, normalizeNotation } from './normalizeNotation';

const AT_WORDS = 'at|ät|arobase|chiocciola|собака|собачка|majmunče|majmun';
const DOT = `(?:\\.| \\. | ?[([{](?:${DOT_WORDS}|\\.)[)\\]}] ?| (?:${DOT_WORDS}) )`;
/** Before "at", these words introduce a website, as in "look at admin.ch". */
const WEBSITE_LEADS =
  'look|looking|online|available|found|bought|buy|ordered|shop|work|works|it|is|more|account';
const LABEL = '[\\p{L}\\d-]{1,63}';
const COMMON_DOMAINS = '(?:ch|li|com|net|org|info|de|fr|it|ru|rs|eu|uk|me|io|ру|ком)(?!\\p{L})';

const EMAIL_PATTERNS = [
  '[\\p{L}\\d_"+.-]@\\d{0,20}\\p{L}[\\p{L}\\d-]{0,62}[.,]\\p{L}{2}',
  `[\\p{L}\\d_]@(?:(?:${LABEL}\\.){1,5}\\p{L}{2}|\\p{L}{4})`,
  `[\\p{L}\\d_] ?(?:@|[([{] ?(?:${AT_WORDS}|@) ?[)\\]}]) ?(?:${LABEL}${DOT}){1,5}\\p{L}{2}`,
  `[\\p{L}\\d] (?:${AT_WORDS}) (?:${LABEL} (?:${DOT_WORDS}) ){1,5}${COMMON_DOMAINS}`,
  `[\\p{L}\\d] (?<!\\b(?:${WEBSITE_LEADS}) )(?:${AT_WORDS}) (?:${LABEL}\\.){1,5}${COMMON_DOMAINS}`,
].map(source => new RegExp(source, 'u'));

const UID = 'che[ -]?\\d{3}[. ]?\\d{3}[. ]?\\d{3}';
const REGISTER_NUMBER = 'ch-?\\d{3}\\.\\d\\.\\d{3}\\.\\d{3}-\\d';
const QR_REFERENCE = '\\d{2}(?: \\d{5}){5}';
const TREATY_NUMBER = '0\\.\\d{3}(?:\\.\\d{1,3})+';
const IP_ADDRESS = '[12]\\d\\d\\.[12]\\d\\d\\.\\d{1,3}\\.\\d{1,3}';
const AMOUNT = '[1-9]\\d{2,5}\\.[05]0|\\d\\.\\d\\d';
const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const MONTH = '(?:0?[1-9]|1[0-2])';
const YEAR = '(?:19|20)\\d\\d';
const TIME = '[012]?\\d[.:][0-5][05]';

/** Numbers that would otherwise join their neighbours into something like a phone number. */
const IMPERSONAL_NUMBER_PATTERN = new RegExp(
  `(?<!\\d[./]?)(?:${[
    UID,
    REGISTER_NUMBER,
    QR_REFERENCE,
    TREATY_NUMBER,
    IP_ADDRESS,
    AMOUNT,
    `${DAY}[ ./-] ?${MONTH}[ ./-] ?${YEAR}`,
    `${DAY}[./]${MONTH}[./]\\d\\d`,
    `${YEAR}-${MONTH}-${DAY}`,
    `${MONTH}[./]${YEAR}`,
    `${TIME} ?- ?${TIME}`,
    `${YEAR}(?: ${YEAR}){2,}`,
  ].join('|')})(?![./]?\\d)`,
  'g',
);

/** Captures the country code, the separator and, without consuming it, the rest of an IBAN. */
const IBAN_PATTERN =
  /([a-z] ?[a-z])([ .:_-]{0,3})(?=(\d ?\d[ .,/_-]{0,3}[a-z]{0,4}(?:[ .,/_-]{0,3}[a-z]{0,2}\d){9,30}))/g;
const MIN_IBAN_LENGTH = 15;

/**
 * Returns whether text contains an AHV number, IBAN, e-mail address, phone number or card number.
 * Check digits are not required, because a mistyped value still identifies its owner.
 */
export function containsPersonalData(text: string): boolean {
  const normalizedText = normalizeNotation(text);
  if (EMAIL_PATTERNS.some(pattern => pattern.test(normalizedText))) return true;
  if (containsDistinctiveNumber(normalizedText)) return true;
  const maskedText = normalizedText.replace(IMPERSONAL_NUMBER_PATTERN, '#');
  return containsIban(maskedText) || containsPersonalNumber(maskedText);
}

function containsIban(text: string): boolean {
  return [...text.matchAll(IBAN_PATTERN)].some(([, letters = '', separator, remainder = '']) => {
    const expectedLength = countrySpecs[letters.replace(' ', '').toUpperCase()]?.chars;
    if (!expectedLength) return false;
    const length = 2 + remainder.replace(/[^a-z\d]/g, '').length;
    // Before a separator the letters can be a word ("de", "at"), so the length must fit too.
    return length >= Math.max(MIN_IBAN_LENGTH, separator ? expectedLength - 2 : 0);
  });
}
