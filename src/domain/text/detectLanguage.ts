import { type Language, LANGUAGES } from '../language';
import { splitFoldedWords } from './foldText';
import { STOP_WORDS } from './stopWords';

const MAX_SAMPLE_LENGTH = 1000;
const SPELLING_WEIGHT = 0.6;
/** Exceeds SPELLING_WEIGHT, so that one borrowed word ("Kündigung") does not change the language. */
const FALLBACK_WEIGHT = 0.7;

const CYRILLIC_PATTERN = /[а-яё]/;
const RUSSIAN_LETTER_PATTERN = /[ёйщъыьэюя]/;
const SERBIAN_CYRILLIC_PATTERN = /[ђјљњћџ]|^(шта|како|колико|када|сам|имам|морам|може|због)$/;

/** Letters and letter groups that are typical of one language's words. */
const SPELLING_PATTERNS: Record<Language, RegExp> = {
  de: /[äöüß]|sch|tz|cht|(ung|ungen|heit|keit|lich|frist)$/,
  en: /^(th|wh|sh)|(ing|ed|ly|ay|ght|th|ty|cy|ow)$/,
  fr: /[çéêâîôûœ]|è.|(eau|eur|aux|eux|aire|oire|que|ais|ait)$/,
  it: /[ìò]|zz|cch|gli|(zion[ei]|ment[oi]|tà|tt[oia]|at[oa]|uto|enza|io|[cdgr]o|[^aeiou]are)$/,
  ru: CYRILLIC_PATTERN,
  'sr-Latn': /[čćšžđ]|[lnd]j|ij[aeu]|tk|zd|(ati|iti|ili|ao|og|ost|k[aiou]|[^aeiou]u)$/,
};

const LANGUAGES_BY_STOP_WORD = new Map<string, Set<Language>>();
for (const language of LANGUAGES) {
  for (const word of splitFoldedWords(STOP_WORDS[language])) {
    LANGUAGES_BY_STOP_WORD.set(
      word,
      (LANGUAGES_BY_STOP_WORD.get(word) ?? new Set<Language>()).add(language),
    );
  }
}

/** Returns the language of text, or fallbackLanguage when text holds too little evidence. */
export function detectLanguage(text: string, fallbackLanguage: Language): Language {
  const sample = text.slice(0, MAX_SAMPLE_LENGTH).normalize('NFC');
  // "OR" in a citation is not the English conjunction.
  const words =
    sample
      .toLowerCase()
      .replace(/\d\p{L}*( or\b)?|\bor(?= \d)/gu, ' ')
      .match(/\p{L}+/gu) ?? [];
  const cyrillicWords = words.filter(word => CYRILLIC_PATTERN.test(word));
  if (cyrillicWords.length > words.length / 4) {
    return detectCyrillicLanguage(cyrillicWords, fallbackLanguage);
  }

  let best = {
    language: fallbackLanguage,
    score: scoreWords(words, fallbackLanguage) + FALLBACK_WEIGHT,
  };
  for (const language of LANGUAGES) {
    const score = scoreWords(words, language);
    if (score > best.score) best = { language, score };
  }
  return best.language;
}

function detectCyrillicLanguage(words: string[], fallbackLanguage: Language): Language {
  if (words.some(word => RUSSIAN_LETTER_PATTERN.test(word))) return 'ru';
  if (words.some(word => SERBIAN_CYRILLIC_PATTERN.test(word))) return 'sr-Latn';
  return fallbackLanguage === 'sr-Latn' ? 'sr-Latn' : 'ru';
}

/** A stop word that several languages share counts for each of them in part. */
function scoreWords(words: string[], language: Language): number {
  let score = SPELLING_WEIGHT * words.filter(word => SPELLING_PATTERNS[language].test(word)).length;
  for (const word of splitFoldedWords(words.join(' '))) {
    const languages = LANGUAGES_BY_STOP_WORD.get(word);
    if (languages?.has(language)) score += 1 / languages.size;
  }
  return score;
}
