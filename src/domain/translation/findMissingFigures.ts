import { countrySpecs } from 'ibantools';
import { extractNumbers } from '../figures/extractNumbers';
import { normalizeIban } from '../iban';
import type { Language } from '../language';
import { detectLanguage } from '../text/detectLanguage';
import { type DateMention, findDates } from './findDates';

/** By length and not by checksum, so that an IBAN with an OCR error must also be copied exactly. */
const IBAN_SOURCES = Object.entries(countrySpecs).flatMap(([countryCode, { chars }]) =>
  chars ? String.raw`${countryCode}\d\d(?:[\s-]?[A-Z\d]){${chars - 4}}` : [],
);
/** IBANs, and references that are too long for a float. */
const IDENTIFIER_PATTERN = new RegExp(
  String.raw`\b(?:(?=[A-Z]{2}\d)(?:${IBAN_SOURCES.join('|')})|\d{15,})`,
  'g',
);
/** Such as 756.1234.5678.97 or 3.1.2. */
const DOTTED_NUMBER_PATTERN = /\b\d+(?:\.\d+){2,}/g;
const DOT_GROUPED_AMOUNT_PATTERN = /^\d{1,3}(?:\.\d{3})+$/;

/**
 * Returns the IBANs, dates and numbers of sourceText, as written there, that translatedText lacks.
 * It compares values, so a change of notation is not a loss.
 */
export function findMissingFigures(
  sourceText: string,
  translatedText: string,
  targetLanguage: Language,
): string[] {
  const source = splitFigures(sourceText);
  const translation = splitFigures(translatedText);
  const compactTranslation = normalizeIban(translatedText);
  const translatedValues = new Set(
    [[], [targetLanguage]]
      .flatMap(languages => extractNumbers(translation.remainingText, languages))
      .map(number => number.value),
  );

  const missingFigures = [
    ...source.identifiers.filter(
      identifier => !compactTranslation.includes(normalizeIban(identifier)),
    ),
    ...source.dates
      .filter(date => !translation.dates.some(other => isSameDate(date, other, translatedText)))
      .map(date => date.text),
    ...extractNumbers(source.remainingText, [detectLanguage(sourceText, 'de')])
      // A number word is often an article: "ein", "une".
      .filter(number => /\d/.test(number.text) && !translatedValues.has(number.value))
      .map(number => number.text),
  ];
  return [...new Set(missingFigures)];
}

function splitFigures(text: string) {
  const identifiers: string[] = [];
  function takeIdentifier(match: string): string {
    if (DOT_GROUPED_AMOUNT_PATTERN.test(match)) return match;
    identifiers.push(match);
    return ';';
  }
  const { dates, remainingText } = findDates(
    text.normalize('NFC').replace(IDENTIFIER_PATTERN, takeIdentifier),
  );
  return {
    identifiers,
    dates,
    remainingText: normalizeTimes(remainingText.replace(DOTTED_NUMBER_PATTERN, takeIdentifier)),
  };
}

/** Rewrites 14:30, 14 h 30 and 2.30 pm as 14.30. */
function normalizeTimes(text: string): string {
  return text
    .replace(/\b(\d{1,2})(?::|\s?h\s?)(\d\d)\b/g, '$1.$2')
    .replace(
      /\b(\d{1,2})(\.\d\d)?\s?p\.?m\b/gi,
      (_, hour: string, minutes?: string) => `${(Number(hour) % 12) + 12}${minutes ?? ''}`,
    );
}

/** A range states its year once: "1 March to 31 May 2027". */
function isSameDate(
  date: DateMention,
  translatedDate: DateMention,
  translatedText: string,
): boolean {
  if (date.day !== translatedDate.day || date.month !== translatedDate.month) return false;
  if (date.year === null) return true;
  return translatedDate.year === null
    ? translatedText.includes(String(date.year))
    : translatedDate.year === date.year;
}
