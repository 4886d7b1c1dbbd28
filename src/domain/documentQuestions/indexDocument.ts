import type { Language } from '../language';
import {
  buildSearchIndexInSteps,
  type SearchIndex,
  type TermFrequencies,
} from '../retrieval/searchIndex';
import { splitContentWords, splitTerms } from '../retrieval/tokenizeText';
import { splitPageTexts } from '../scanning/pageTexts';
import { detectLanguage } from '../text/detectLanguage';

export const MAX_PASSAGE_LENGTH = 700;
/** Where a passage may end, best first: after a paragraph, a sentence or a word. */
const BOUNDARY_PATTERNS = [/^[^]{350,}\n\s*\n/, /^[^]{350,}[^\d\s]{4}[.!?]\s/, /^[^]{350,}\s/];

export interface DocumentPassage {
  /** Null in a document that has one page, or no pages at all. */
  pageNumber: number | null;
  text: string;
}

export interface DocumentIndex {
  language: Language;
  passages: DocumentPassage[];
  /** Its documents are the passages, in their order. */
  index: SearchIndex;
}

/** Splits body into passages, none of which crosses a page break. */
export function splitPassages(body: string): DocumentPassage[] {
  const pageTexts = splitPageTexts(body);
  return pageTexts.flatMap((pageText, pageIndex) =>
    splitPageText(pageText).map(text => ({
      pageNumber: pageTexts.length > 1 ? pageIndex + 1 : null,
      text,
    })),
  );
}

/** Indexes the body of a stored document. It yields wherever the caller may pause. */
export function* indexDocument(
  body: string,
  fallbackLanguage: Language,
): Generator<void, DocumentIndex> {
  const language = detectLanguage(body.trim(), fallbackLanguage);
  const passages = splitPassages(body);
  const index = yield* buildSearchIndexInSteps(countTerms(passages, language));
  return { language, passages, index };
}

function splitPageText(pageText: string): string[] {
  const texts: string[] = [];
  for (let offset = 0; offset < pageText.length;) {
    const window = pageText.slice(offset, offset + MAX_PASSAGE_LENGTH);
    const text = offset + window.length === pageText.length ? window : truncateAtBoundary(window);
    texts.push(text.trim());
    offset += text.length;
  }
  return texts.filter(text => text !== '');
}

function truncateAtBoundary(text: string): string {
  for (const pattern of BOUNDARY_PATTERNS) {
    const match = pattern.exec(text);
    if (match) return match[0];
  }
  // Keeps a surrogate pair together.
  return text.replace(/[\ud800-\udbff]$/, '');
}

function* countTerms(
  passages: readonly DocumentPassage[],
  language: Language,
): Generator<TermFrequencies> {
  for (const { text } of passages) {
    const frequencies = new Map<string, number>();
    for (const term of splitContentWords(text, language).flatMap(splitTerms)) {
      frequencies.set(term, (frequencies.get(term) ?? 0) + 1);
    }
    yield frequencies;
  }
}
