import { transliterateSerbian } from '../text/transliterateSerbian';

/** Transliterates Serbian Cyrillic and keeps capital letters. */
export function toSerbianLatin(text: string): string {
  return text.replace(/[Ѐ-џ]/g, letter => {
    const latin = transliterateSerbian(letter);
    return letter === letter.toLowerCase() ? latin : latin.charAt(0).toUpperCase() + latin.slice(1);
  });
}
