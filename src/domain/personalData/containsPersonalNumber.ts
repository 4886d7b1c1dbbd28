/** Notations that identify a number wherever it stands. */
const DISTINCTIVE_PATTERNS = [
  // AHV number: any grouping; the usual grouping with an incomplete end; before 2008.
  /(?<!\d)7[ .-]?5[ .-]?6(?:[ ./_-]{0,3}\d){10}(?!\d)/,
  /(?<!\d)756[^\da-z]{1,3}\d{4}[^\da-z]{1,3}\d{4}/,
  /(?<![\d.])\d{3}\.\d{2}\.[1-8]\d{2}\.\d{3}(?!\.?\d)/,
  // Partly hidden card number.
  /\d{4,6}(?:[ -]?[x*]){6,8}[ -]?\d{4}/,
  // International and Swiss phone numbers.
  /(?<!\d)\+[1-9](?:[ ./()-]{0,3}\d){9}/,
  /(?<!\d['’.,]?)0[2-9]\d[ ./_,'’-]{1,3}\d{3}[ ./_,'’-]{1,3}\d{2}[ ./_,'’-]{0,3}\d{2}(?!\d)/,
];

/** Digit groups that are separated by single spaces or by punctuation. */
const NUMBER_RUN_PATTERN = /\(?(?:\+ ?)?\(?\d(?:[ ./_()-]{0,3}\d)*/g;
const MAX_DIGIT_COUNT = 19;

const INTERNATIONAL_PHONE_PATTERN = /^(?:\+|00)[1-9]\d{8,14}$/;
const NATIONAL_PHONE_PATTERN = /^(?:0[1-9]\d{7,10}|417[5-9]\d{7}|[78]9\d{9}|3816\d{7,8})$/;
const ITALIAN_MOBILE_PATTERN = /^3[2-9]\d[ ./-]?\d{7}$/;
/** Digits per group of Swiss, Italian, Russian and US numbers without a leading 0 or +. */
const PHONE_GROUPINGS = ['2 3 2 2', '2 2 3 2 2', '3 3 4', '1 3 3 4', '3 3 2 2', '1 3 3 2 2'];

/** Visa, Mastercard, Mir, Maestro, Discover, UnionPay, JCB, American Express and Diners Club. */
const CARD_PATTERN = /^(?:(?:[456]\d|2[2-7]|35)\d{14}(?:\d{3})?|3[47]\d{13}|3[0689]\d{12})$/;
const CARD_GROUPING_PATTERN = /^(?:1[4-9]|4 4 4 [234]( 3)?|4 6 [45]|8 8|1( 1)+|2( 2)+)$/;

/** After one of these labels, a number of at least minDigitCount digits needs no known format. */
const LABELS = [
  {
    words:
      'tel(?![a-z])|t[eé]l[eé](?:ph|f)|tél|phone|natel|handy|mobil|portable|cell|whatsapp|fax|call me|тел(?![а-я])|телефон|моб',
    minDigitCount: 7,
  },
  { words: 'ahv|avs|oasi|ахв', minDigitCount: 10 },
  {
    words: 'iban|konto|account|compte|conto|сч[её]т|ra[cč]un|kreditkart|[ck]art|card|карт|visa',
    minDigitCount: 12,
  },
].map(({ words, minDigitCount }) => ({
  pattern: new RegExp(
    `(?<!\\p{L})(?:${words})\\p{L}{0,9}(?:[ .:-]{1,3}(?:n[ro°]|num\\p{L}+|номер|broj|ist?|est|è|je|lautet)){0,2}[ .:#-]{0,4}$`,
    'u',
  ),
  minDigitCount,
}));
const LABEL_WINDOW_LENGTH = 48;

/** Finds AHV, phone and card numbers by notation. text is a result of normalizeNotation. */
export function containsDistinctiveNumber(text: string): boolean {
  return DISTINCTIVE_PATTERNS.some(pattern => pattern.test(text));
}

/** Finds such numbers by label, prefix and length. Dates and amounts in text must be masked. */
export function containsPersonalNumber(text: string): boolean {
  return [...text.matchAll(NUMBER_RUN_PATTERN)].some(({ 0: run, index }) => {
    const precedingText = text.slice(Math.max(0, index - LABEL_WINDOW_LENGTH), index);
    return (
      isLabelledNumber(run, precedingText) ||
      listCandidates(run).some(candidate => isPhoneNumber(candidate) || isCardNumber(candidate))
    );
  });
}

function isLabelledNumber(run: string, precedingText: string): boolean {
  const digitCount = splitDigitGroups(run).join('').length;
  return LABELS.some(
    ({ pattern, minDigitCount }) => digitCount >= minDigitCount && pattern.test(precedingText),
  );
}

/** A space can separate two numbers or two groups of one, so every reading is a candidate. */
function listCandidates(run: string): string[] {
  const parts = run.split(/ (?=[(+\d])/);
  return parts.flatMap((_, startIndex) =>
    parts
      .slice(startIndex, startIndex + MAX_DIGIT_COUNT)
      .map((_part, index, window) => window.slice(0, index + 1).join(' ')),
  );
}

function splitDigitGroups(text: string): string[] {
  return text.match(/\d+/g) ?? [];
}

function getGrouping(text: string): string {
  return splitDigitGroups(text)
    .map(group => group.length)
    .join(' ');
}

/** Amounts such as "4500 4600 4700 4800" have the grouping of a card or phone number. */
function isListOfRoundNumbers(text: string): boolean {
  const groups = splitDigitGroups(text);
  return groups.length > 1 && groups.every(group => /^[1-9]\d*0$/.test(group));
}

function isPhoneNumber(candidate: string): boolean {
  const dialString = candidate.replace(/[^+\d]/g, '');
  return (
    INTERNATIONAL_PHONE_PATTERN.test(dialString) ||
    NATIONAL_PHONE_PATTERN.test(dialString) ||
    ITALIAN_MOBILE_PATTERN.test(candidate) ||
    (PHONE_GROUPINGS.includes(getGrouping(candidate)) && !isListOfRoundNumbers(candidate))
  );
}

function isCardNumber(candidate: string): boolean {
  const digits = splitDigitGroups(candidate).join('');
  // Old Visa numbers have the length of a barcode, so only their check digit identifies them.
  if (/^4\d{12}$/.test(digits)) return hasLuhnCheckDigit(digits);
  const grouping = getGrouping(candidate);
  const hasCardFormat =
    grouping === '4 4 4 4' || (CARD_PATTERN.test(digits) && CARD_GROUPING_PATTERN.test(grouping));
  return hasCardFormat && !isListOfRoundNumbers(candidate);
}

function hasLuhnCheckDigit(digits: string): boolean {
  const products = [...digits].reverse().map((digit, index) => Number(digit) * (1 + (index % 2)));
  return products.reduce((sum, product) => sum + (product > 9 ? product - 9 : product)) % 10 === 0;
}
