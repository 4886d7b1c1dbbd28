/** The index is the digit. Speech recognition can spell a dictated number out. */
const DIGIT_WORDS = [
  'null zero zéro oh ноль нуль nula',
  'eins one un uno один jedan',
  'zwei zwo two deux due два dva',
  'drei three trois tre три tri',
  'vier four quatre quattro четыре četiri cetiri',
  'fünf fuenf five cinq cinque пять pet',
  'sechs six sei шесть šest sest',
  'sieben seven sept sette семь sedam',
  'acht eight huit otto восемь osam',
  'neun nine neuf nove девять devet',
];

const DIGIT_BY_WORD = new Map(
  DIGIT_WORDS.flatMap((words, digit) => words.split(' ').map(word => [word, String(digit)])),
);

export const DOT_WORDS = 'dot|punkt|point|punto|точка|tačka|tacka';
const SPOKEN_DOT_PATTERN = new RegExp(`(?<=\\d) (?:${DOT_WORDS}) (?=\\d)`, 'g');

const CYRILLIC_HOMOGLYPHS = 'авекмнорстх';
const LATIN_HOMOGLYPHS = 'abekmhopctx';

function replaceHomoglyphs(text: string): string {
  return text.replace(
    /[а-я]/g,
    letter => LATIN_HOMOGLYPHS[CYRILLIC_HOMOGLYPHS.indexOf(letter)] ?? letter,
  );
}

/** Returns text in lower case with ASCII digits, hyphens and single spaces. */
export function normalizeNotation(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[\s·•]+/g, ' ')
    .replace(/\p{L}+/gu, word => DIGIT_BY_WORD.get(word) ?? word)
    .replace(SPOKEN_DOT_PATTERN, '.')
    .replace(/(?<!\p{L})(?:plus|più|плюс) (?=\d)/gu, '+')
    .replace(/(?<!\p{L})[а-я]{2}(?= ?\d)/gu, replaceHomoglyphs);
}
