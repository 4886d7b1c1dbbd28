import type { Language } from '../language';
import { toSerbianLatin } from '../research/toSerbianLatin';

/** About 30 pages. */
export const MAX_SOURCE_LENGTH = 100_000;

/** The six languages differ far less in length, so a shorter output has left something out. */
const MIN_LENGTH_RATIO = 0.45;
/** A short phrase can shrink more: "Veuillez agréer, Madame, …" becomes "Yours faithfully". */
const MIN_COMPARED_LENGTH = 200;

export interface TranslationPart {
  sourceText: string;
  text: string;
  status: 'pending' | 'streaming' | 'completed' | 'stopped' | 'truncated';
  /** Set for a completed part only. */
  missingFigures: readonly string[];
}

export function createPendingPart(sourceText: string): TranslationPart {
  return { sourceText, text: '', status: 'pending', missingFigures: [] };
}

export function markAsStopped(part: TranslationPart): TranslationPart {
  return { ...part, status: part.text === '' ? 'pending' : 'stopped' };
}

/** Removes the prompt's delimiters, and applies Swiss spelling and the Serbian Latin script. */
export function cleanTranslation(
  sourceText: string,
  output: string,
  targetLanguage: Language,
): string {
  const text = removeAddedBold(sourceText, output).replaceAll('"""', '').trim();
  if (targetLanguage === 'de') return text.replaceAll('ß', 'ss');
  return targetLanguage === 'sr-Latn' ? toSerbianLatin(text) : text;
}

/** Removes bold markers that the model added. A source with its own, such as "**** 1234", keeps all. */
function removeAddedBold(sourceText: string, translatedText: string): string {
  return sourceText.includes('**') ? translatedText : translatedText.replaceAll('**', '');
}

export function isImplausiblyShort(sourceText: string, translatedText: string): boolean {
  const sourceLength = countAlphanumerics(sourceText);
  if (sourceLength < MIN_COMPARED_LENGTH) return translatedText === '';
  return countAlphanumerics(translatedText) < sourceLength * MIN_LENGTH_RATIO;
}

function countAlphanumerics(text: string): number {
  return text.replace(/[^\p{L}\p{N}]+/gu, '').length;
}

/** Joins neighbouring untranslated parts, so that they share one notice. */
export function mergePendingParts(parts: readonly TranslationPart[]): TranslationPart[] {
  const mergedParts: TranslationPart[] = [];
  for (const part of parts) {
    const lastPart = mergedParts.at(-1);
    if (lastPart?.status === 'pending' && part.status === 'pending') {
      mergedParts[mergedParts.length - 1] = createPendingPart(
        lastPart.sourceText + part.sourceText,
      );
    } else {
      mergedParts.push(part);
    }
  }
  return mergedParts;
}

/** Returns the text to copy or save. An unfinished part is followed by its notice and its source. */
export function formatTranslation(
  parts: readonly TranslationPart[],
  getNotice: (part: TranslationPart) => string | null,
): string {
  return mergePendingParts(parts)
    .flatMap(part => {
      const notice = getNotice(part);
      return [
        part.text,
        notice && `[${notice}]`,
        part.status !== 'completed' && part.sourceText.trim(),
      ];
    })
    .filter(Boolean)
    .join('\n\n');
}
