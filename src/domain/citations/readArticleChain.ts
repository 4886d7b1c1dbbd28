import { findUnit } from '../figures/units';
import { type CitedArticle, readArticle } from './readArticle';
import { getToken, type Parsed, skipWords, type Token } from './tokens';
import { ARTICLE_MARKERS, LINKING_WORDS, SEPARATORS } from './vocabulary';

/** Reads articles that share an act: "29 Abs. 1 und 2, Art. 30". */
export function readArticleChain(
  tokens: readonly Token[],
  startIndex: number,
  { allowsMarkers } = { allowsMarkers: true },
): Parsed<CitedArticle[]> {
  const articles: CitedArticle[] = [];
  let endIndex = startIndex;
  let article = readArticle(tokens, startIndex);
  while (article && !isQuantity(tokens, article)) {
    articles.push(article.value);
    endIndex = article.endIndex;
    const nextIndex = skipWords(tokens, endIndex, SEPARATORS);
    const separators = tokens.slice(endIndex, nextIndex);
    if (separators.length === 0 || containsAct(separators)) break;
    const markerIndex = skipWords(tokens, nextIndex, LINKING_WORDS);
    const hasMarker = allowsMarkers && ARTICLE_MARKERS.has(getToken(tokens, markerIndex).folded);
    article =
      readArticle(tokens, hasMarker ? markerIndex + 1 : nextIndex) ?? readRangeEnd(tokens, article);
  }
  return { value: articles, endIndex };
}

/** "or" is the Code of Obligations when it is in capitals or when another separator follows it. */
function containsAct(separators: readonly Token[]): boolean {
  return separators.some(
    ({ text }, index) => text === 'OR' || (text === 'or' && index < separators.length - 1),
  );
}

/** Returns whether a plain number has a unit, as in "Art. 273, 30 Tage". */
function isQuantity(tokens: readonly Token[], { value, endIndex }: Parsed<CitedArticle>): boolean {
  const lastToken = getToken(tokens, endIndex - 1);
  if (!/^\d+$/.test(value.article) || lastToken.text !== value.article || lastToken.hasDot)
    return false;
  return findUnit(getToken(tokens, endIndex).folded) !== undefined;
}

/** Reads the "–f" of "40a–f" as article 40f. */
function readRangeEnd(
  tokens: readonly Token[],
  { value, endIndex }: Parsed<CitedArticle>,
): Parsed<CitedArticle> | null {
  const range =
    value.article + getToken(tokens, endIndex).text + getToken(tokens, endIndex + 1).text;
  const match = /^(\d+)[a-z][-–]([a-z])$/.exec(range);
  return (
    match && {
      value: { article: `${match[1]}${match[2]}`, paragraphs: [] },
      endIndex: endIndex + 2,
    }
  );
}
