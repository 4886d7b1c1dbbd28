const COMBINING_MARKS = /[\u0300-\u036f]/g;

/**
 * Returns text in the form that searches compare: lower case, without diacritics, and with the
 * keyboard spellings of ä, ö, ü, ß and đ reduced to one form ("Kuendigung" equals "Kündigung").
 */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/ß/g, 'ss')
    .replace(/đ/g, 'dj')
    .replace(/œ/g, 'oe')
    .replace(/([aou])e+/g, '$1');
}

/** Returns the folded letter and digit sequences of text. */
export function splitFoldedWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}
