import { extractCitations } from '../citations/extractCitations';
import { readAbbreviation } from '../citations/readAct';
import { splitTokens } from '../citations/tokens';
import { ARTICLE_MARKERS, PARAGRAPH_MARKERS, SUBDIVISION_MARKERS } from '../citations/vocabulary';
import type { Language } from '../language';
import { findAct } from '../law/acts';
import { foldText } from '../text/foldText';
import { CITATION_WORDS } from './citationWords';

/** An abbreviated word before a number or a single letter: "Abs. 2", "lit. a". */
const MARKER_PATTERN = /(\p{L}+)\. ?(?=(\d)|[a-z](?![\p{L}’']))/gu;
const FOLLOWING_PATTERN =
  /(\d[a-z]*) (?:ff\.|(?:et |e )?ss\b\.?|(?:e )?segg\.|et seqq?\.|и сл\.|i sl\.)/g;
/** A capitalised word, "ArGV 1" or "VAT Act", with the bracket or space before it. */
const ACT_PATTERN = /(^|[ (])([A-ZА-Я]\p{L}+(?: ?1\b| Act\b)?)/gu;
const ENDS_WITH_NUMBER_PATTERN = /(\d[a-z]*| [a-z])\)?\.?$/;

/** Writes out citations: "Art. 336c Abs. 1 OR" becomes "Artikel 336 C Absatz 1 Obligationenrecht". */
export function expandCitations(sentence: string, language: Language): string {
  const citations = extractCitations(sentence);
  if (citations.length === 0) return sentence;
  const { following } = CITATION_WORDS[language];
  const text = expandMarkers(sentence.replace(FOLLOWING_PATTERN, `$1 ${following}`), language);
  const actIds = citations.map(citation => citation.act);
  // Speech engines read an attached letter as a unit, such as grams in "269g".
  return expandActs(text, actIds, language).replace(
    /(\d+)([a-z]+)/g,
    (article, digits: string, suffix: string) => {
      if (!citations.some(citation => citation.article === article)) return article;
      return `${digits} ${suffix.length === 1 ? suffix.toUpperCase() : suffix}`;
    },
  );
}

function expandMarkers(text: string, language: Language): string {
  const words = CITATION_WORDS[language];
  return text.replace(
    MARKER_PATTERN,
    (match, word: string, digit: string | undefined, index: number) => {
      const marker = foldText(word);
      if (SUBDIVISION_MARKERS.has(marker)) return `${digit ? words.number : words.letter} `;
      if (!digit) return match;
      if (PARAGRAPH_MARKERS.has(marker)) return `${words.paragraph} `;
      if (!ARTICLE_MARKERS.has(marker)) return match;
      const precedingWord = text.slice(0, index).trimEnd().toLowerCase().split(' ').at(-1) ?? '';
      return `${words.articleByPrecedingWord?.get(precedingWord) ?? words.article} `;
    },
  );
}

function expandActs(text: string, actIds: readonly (string | null)[], language: Language): string {
  const { following, getActPrefix } = CITATION_WORDS[language];
  return text.replace(
    ACT_PATTERN,
    (match, separator: string, abbreviation: string, index: number) => {
      const tokens = splitTokens(abbreviation);
      const parsed = readAbbreviation(tokens, 0);
      const actName =
        parsed && actIds.includes(parsed.value) && findAct(parsed.value)?.names[language];
      if (!actName) return match;
      const precedingText = text.slice(0, index);
      const followsArticle =
        separator === ' ' &&
        (ENDS_WITH_NUMBER_PATTERN.test(precedingText) || precedingText.endsWith(following));
      // Elsewhere, a word with one capital is an ordinary word, such as the Italian "Lei".
      if (!followsArticle && !/.\p{Lu}/u.test(abbreviation)) return match;
      const unreadWords = tokens.slice(parsed.endIndex).map(token => token.text);
      return (
        (followsArticle ? getActPrefix(actName) : separator) + [actName, ...unreadWords].join(' ')
      );
    },
  );
}
