import { findAct } from '../law/acts';
import type { ArticleReference } from '../law/articleId';
import { readAbbreviation, readAct } from './readAct';
import { type CitedArticle, readArticle, readNumberList, startsCitation } from './readArticle';
import { readArticleChain } from './readArticleChain';
import { createWordSet, getToken, type Parsed, skipWords, splitTokens, type Token } from './tokens';
import {
  ARTICLE_MARKERS,
  IDIOM_PATTERN,
  LINKING_WORDS,
  PARAGRAPH_MARKERS,
  SEPARATORS,
} from './vocabulary';

export interface Citation extends ArticleReference {
  paragraph: string | null;
}

/** The longest act ends at Art. 1186, so a higher number alone is a year or a product number. */
const MAX_ARTICLE_NUMBER = 1200;
const MAX_LOOKBEHIND_TOKEN_COUNT = 8;
/** A text this short is a search for an article, such as "or 336c", and its case is ignored. */
const MAX_LOOKUP_TOKEN_COUNT = 3;
/** What can stand between a marker and its number: "Art.: 8", "articoli da 457 a 460". */
const MARKER_FILLERS = createWordSet('. : da dal od с');
const ACT_DELIMITERS = createWordSet(', : ( )');

/**
 * Returns the articles that text cites, in any of the six languages. `act` is the id of one of the
 * 25 acts, any other act as written, or null. Whether an article exists is not checked.
 */
export function extractCitations(text: string): Citation[] {
  const tokens = splitTokens(text);
  const citations: Citation[] = [];
  let previousEndIndex = 0;
  let index = 0;
  while (index < tokens.length) {
    const parsed = readCitations(tokens, index, previousEndIndex);
    if (parsed) {
      citations.push(...parsed.value);
      previousEndIndex = parsed.endIndex;
    }
    index = parsed?.endIndex ?? index + 1;
  }
  return citations;
}

function readCitations(
  tokens: readonly Token[],
  index: number,
  previousEndIndex: number,
): Parsed<Citation[]> | null {
  if (ARTICLE_MARKERS.has(getToken(tokens, index).folded)) {
    return readMarkedCitations(tokens, index, previousEndIndex);
  }
  const followsCitation = index > 0 && index === previousEndIndex;
  const continuation = followsCitation ? readListContinuation(tokens, index) : null;
  return continuation ?? readActThenNumber(tokens, index) ?? readNumberThenAct(tokens, index);
}

/** Reads "Art. 271 und 271a OR", with an act or paragraph that stands before the marker. */
function readMarkedCitations(
  tokens: readonly Token[],
  markerIndex: number,
  previousEndIndex: number,
): Parsed<Citation[]> | null {
  const chain = readArticleChain(tokens, skipWords(tokens, markerIndex + 1, MARKER_FILLERS));
  const [firstArticle] = chain.value;
  if (!firstArticle) return null;
  const precedingTokens = tokens.slice(
    Math.max(previousEndIndex, markerIndex - MAX_LOOKBEHIND_TOKEN_COUNT),
    markerIndex,
  );
  if (firstArticle.paragraphs.length === 0)
    firstArticle.paragraphs = findLeadingParagraphs(precedingTokens);

  const leadingAct = findLeadingAct(precedingTokens);
  const trailingAct = readTrailingAct(tokens, chain.endIndex);
  // In "OR Art. 335, ZGB Art. 8", the act after the first number belongs to the second.
  if (trailingAct && !(leadingAct && startsCitation(tokens, trailingAct.endIndex))) {
    return { value: toCitations(chain.value, trailingAct.value), endIndex: trailingAct.endIndex };
  }
  if (IDIOM_PATTERN.test(precedingTokens.map(token => token.folded).join(' '))) return null;
  const articles = leadingAct ? chain.value : chain.value.filter(isPlausibleArticle);
  return { value: toCitations(articles, leadingAct), endIndex: chain.endIndex };
}

/** Reads "OR 336c". */
function readActThenNumber(tokens: readonly Token[], index: number): Parsed<Citation[]> | null {
  const act = readUnmarkedAct(tokens, index);
  if (!act || getToken(tokens, act.endIndex - 1).hasDot) return null;
  const chain = readArticleChain(tokens, act.endIndex, { allowsMarkers: false });
  const articles = chain.value.filter(isPlausibleArticle);
  if (articles.length === 0) return null;
  return { value: toCitations(articles, act.value), endIndex: chain.endIndex };
}

/** Reads "336c OR". */
function readNumberThenAct(tokens: readonly Token[], index: number): Parsed<Citation[]> | null {
  const article = readArticle(tokens, index);
  if (!article || !isPlausibleArticle(article.value)) return null;
  // In running text, a plain number can be anything: "SR 220 OR", "option 3 OR 4".
  const isPlainNumber = article.endIndex === index + 1 && /^\d+$/.test(article.value.article);
  if (isPlainNumber && tokens.length > MAX_LOOKUP_TOKEN_COUNT) return null;
  if (getToken(tokens, article.endIndex - 1).hasDot) return null;
  const act = readUnmarkedAct(tokens, article.endIndex);
  if (!act || startsCitation(tokens, act.endIndex)) return null;
  return { value: toCitations([article.value], act.value), endIndex: act.endIndex };
}

/** Reads "et 9 Cst." after "art. 8 CC", whose marker it shares. */
function readListContinuation(tokens: readonly Token[], index: number): Parsed<Citation[]> | null {
  const numberIndex = skipWords(tokens, index, SEPARATORS);
  if (numberIndex === index) return null;
  const chain = readArticleChain(tokens, numberIndex, { allowsMarkers: false });
  const act = chain.value.length > 0 ? readTrailingAct(tokens, chain.endIndex) : null;
  return (
    act && {
      value: toCitations(chain.value.filter(isPlausibleArticle), act.value),
      endIndex: act.endIndex,
    }
  );
}

/** Without an article marker, only capital letters tell "OR" and "LEI" from "or" and "Lei". */
function readUnmarkedAct(tokens: readonly Token[], index: number): Parsed<string> | null {
  const hasCapitals = /.\p{Lu}/u.test(getToken(tokens, index).text);
  return hasCapitals || tokens.length <= MAX_LOOKUP_TOKEN_COUNT
    ? readAbbreviation(tokens, index)
    : null;
}

function readTrailingAct(tokens: readonly Token[], index: number): Parsed<string> | null {
  const isDelimited = /^[,(«"„“–]$/.test(getToken(tokens, index).text);
  // A dot ends the sentence, or marks a Serbian ordinal: "član 8. ZGB".
  const isAfterDot =
    getToken(tokens, index - 1).hasDot && /^\d/.test(getToken(tokens, index - 1).text);
  const startIndex = isDelimited ? index + 1 : index;
  const act = readAct(
    tokens,
    isAfterDot ? startIndex : skipWords(tokens, startIndex, LINKING_WORDS),
  );
  if (!act) return null;
  return (isDelimited || isAfterDot) && startsCitation(tokens, act.endIndex) ? null : act;
}

/** Returns the act with which precedingTokens end. Only a known act may stand before punctuation. */
function findLeadingAct(precedingTokens: readonly Token[]): string | null {
  if (precedingTokens.at(-1)?.hasDot) return null;
  for (let index = 0; index < precedingTokens.length; index++) {
    const act = readAct(precedingTokens, index);
    if (!act || /^(or|lei|Or|Lei)$/.test(getToken(precedingTokens, index).text)) continue;
    const endIndex = findAct(act.value)
      ? skipWords(precedingTokens, act.endIndex, ACT_DELIMITERS)
      : act.endIndex;
    if (endIndex === precedingTokens.length) return act.value;
  }
  return null;
}

/** Returns the paragraphs with which precedingTokens end: "ч. 1", "paragraph 2 of". */
function findLeadingParagraphs(precedingTokens: readonly Token[]): string[] {
  for (const [index, { folded }] of precedingTokens.entries()) {
    const numbers = PARAGRAPH_MARKERS.has(folded)
      ? readNumberList(precedingTokens, index + 1)
      : null;
    if (
      numbers &&
      skipWords(precedingTokens, numbers.endIndex, LINKING_WORDS) === precedingTokens.length
    ) {
      return numbers.value;
    }
  }
  return [];
}

function isPlausibleArticle({ article }: CitedArticle): boolean {
  return parseInt(article, 10) <= MAX_ARTICLE_NUMBER;
}

function toCitations(articles: readonly CitedArticle[], act: string | null): Citation[] {
  return articles.flatMap(({ article, paragraphs }) =>
    (paragraphs.length > 0 ? paragraphs : [null]).map(paragraph => ({ act, article, paragraph })),
  );
}
