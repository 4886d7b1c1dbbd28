import { nodeCryptography } from '../../dev/node/nodeCryptography';
import { extractNumbers } from '../../src/domain/figures/extractNumbers';
import { parseNumberPrefixes } from '../../src/domain/figures/numberWords';
import { type Language, LANGUAGES } from '../../src/domain/language';
import {
  hashOfficialText,
  OFFICIAL_LANGUAGES,
  type OfficialLanguage,
} from '../../src/domain/law/officialText';
import { splitFoldedWords } from '../../src/domain/text/foldText';
import type { SourceEntry } from './entryFiles';
import type { OfficialArticle } from '../../src/domain/law/OfficialArticle';

/** One article in each official language; undefined where the act lacks it. */
export type ArticleVersions = Record<OfficialLanguage, OfficialArticle | undefined>;

const IRREGULAR_ORDINAL_STEMS = { erst: 1, dritt: 3, siebt: 7, achte: 8 };
const ORDINAL_ENDING_PATTERN = /^s?te[lmnrs]?$/;

/** Returns one message for each way in which entry disagrees with the official text. */
export function findEntryProblems(entry: SourceEntry, versions: ArticleVersions): string[] {
  const textProblems = OFFICIAL_LANGUAGES.flatMap(
    language => findTextProblem(entry, versions[language], language) ?? [],
  );
  return textProblems.length > 0 ? textProblems : findNumberProblems(entry, versions);
}

function findTextProblem(
  entry: SourceEntry,
  article: OfficialArticle | undefined,
  language: OfficialLanguage,
): string | null {
  if (!article) return `the article is missing in ${language}`;
  if (article.repealed) return `the article is repealed in ${language}`;
  if (!entry.officialTextHashes) return `no hash is recorded for ${language}`;
  const isUnchanged =
    entry.officialTextHashes[language] === hashOfficialText(article, nodeCryptography);
  return isUnchanged ? null : `the ${language} text has changed since ${entry.checkedAt}`;
}

function findNumberProblems(entry: SourceEntry, versions: ArticleVersions): string[] {
  const supportedValues = new Set([
    ...OFFICIAL_LANGUAGES.flatMap(language =>
      extractNumbers(joinParagraphs(versions[language]), [language]).map(({ value }) => value),
    ),
    ...listGermanOrdinals(joinParagraphs(versions.de)),
  ]);
  return LANGUAGES.flatMap(language =>
    listCheckedValues(entry.texts[language].summary, language)
      .filter(value => !supportedValues.has(value))
      .map(value => `the ${language} summary contains ${value}, which the article does not`),
  );
}

/** Spelled numbers below two are left out, because "ein" and "une" are also indefinite articles. */
function listCheckedValues(summary: string, language: Language): number[] {
  return extractNumbers(summary, [language])
    .filter(({ value, unit, text }) => /\d/.test(text) || (unit !== undefined && value >= 2))
    .map(({ value }) => value);
}

function joinParagraphs(article: OfficialArticle | undefined): string {
  return article?.paragraphs.map(paragraph => paragraph.text).join('\n') ?? '';
}

/** Statutes spell their ordinals ("im fünften Dienstjahr"), while summaries use digits. */
function listGermanOrdinals(text: string): number[] {
  return splitFoldedWords(text).flatMap(word => [
    ...Object.entries(IRREGULAR_ORDINAL_STEMS).flatMap(([stem, value]) =>
      word.startsWith(stem) ? value : [],
    ),
    ...parseNumberPrefixes(word, ['de']).flatMap(({ value, remainder }) =>
      ORDINAL_ENDING_PATTERN.test(remainder) ? value : [],
    ),
  ]);
}
