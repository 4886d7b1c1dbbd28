const CYRILLIC_LETTERS = 'абвгдђежзијклљмнњопрстћуфхцчџш';
const LATIN_LETTERS = 'a b v g d đ e ž z i j k l lj m n nj o p r s t ć u f h c č dž š'.split(' ');

/** Returns text in lower case, with Serbian Cyrillic letters in Latin script. */
export function transliterateSerbian(text: string): string {
  return text
    .toLowerCase()
    .replace(/[а-џ]/g, letter => LATIN_LETTERS[CYRILLIC_LETTERS.indexOf(letter)] ?? letter);
}
