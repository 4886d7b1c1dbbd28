import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { createNodeFileSystem } from '../../../dev/node/createNodeFileSystem';
import { type Language, LANGUAGES } from '../../../src/domain/language';
import { createLawLibrary, type LawLibrary } from '../../../src/law/createLawLibrary';
import { importActs } from '../../law/importActs';
import {
  formatShare,
  readJsonLines,
  type Suite,
  type SuiteOptions,
  type SuiteReport,
} from '../Suite';

const caseSchema = z.object({ language: z.enum(LANGUAGES), question: z.string() });
const labelledCaseSchema = caseSchema.extend({
  id: z.string(),
  expectedArticles: z.array(z.string()),
});

interface Prediction {
  articles: string[];
  isWeakMatch: boolean;
}

/** rank is that of the first expected article, from 1, or Infinity if none was retrieved. */
type Result = z.infer<typeof labelledCaseSchema> & Prediction & { rank: number };

/** Answers each case as on a phone that has the acts of actsDirectory in the case's UI language. */
async function predictCases({ filePath, actsDirectory }: SuiteOptions): Promise<Prediction[]> {
  const librariesByLanguage = new Map<Language, LawLibrary>();
  const dataDirectory = mkdtempSync(join(tmpdir(), 'retrieval-'));

  async function openLibrary(language: Language): Promise<LawLibrary> {
    const fileSystem = createNodeFileSystem(join(dataDirectory, language));
    if (actsDirectory) await importActs(fileSystem, actsDirectory, language);
    const lawLibrary = createLawLibrary({ clock: { getTimeMs: Date.now }, fileSystem });
    librariesByLanguage.set(language, lawLibrary);
    return lawLibrary;
  }

  try {
    const predictions: Prediction[] = [];
    for (const { question, language } of z.array(caseSchema).parse(readJsonLines(filePath))) {
      const lawLibrary = librariesByLanguage.get(language) ?? (await openLibrary(language));
      const { passages, isWeakMatch } = await lawLibrary.findLaw({
        question,
        uiLanguage: language,
      });
      predictions.push({ articles: passages.map(passage => passage.id), isWeakMatch });
    }
    return predictions;
  } finally {
    rmSync(dataDirectory, { recursive: true });
  }
}

function formatHitRate(results: readonly Result[], maxRank: number): string {
  return formatShare(results.filter(result => result.rank <= maxRank).length, results.length);
}

function formatWeakMatchRate(results: readonly Result[]): string {
  return formatShare(results.filter(result => result.isWeakMatch).length, results.length);
}

function createReport(results: readonly Result[]): SuiteReport {
  const answerable = results.filter(result => result.expectedArticles.length > 0);
  const unanswerable = results.filter(result => result.expectedArticles.length === 0);
  const reciprocalRankSum = answerable.reduce((sum, result) => sum + 1 / result.rank, 0);
  const metrics: SuiteReport['metrics'] = {
    'hit@1': formatHitRate(answerable, 1),
    'hit@6': formatHitRate(answerable, 6),
    MRR: (reciprocalRankSum / answerable.length).toFixed(3),
    'weak match, answerable': formatWeakMatchRate(answerable),
    'weak match, unanswerable': formatWeakMatchRate(unanswerable),
  };
  for (const language of LANGUAGES) {
    const languageResults = answerable.filter(result => result.language === language);
    if (languageResults.length > 0)
      metrics[`hit@6 ${language}`] = formatHitRate(languageResults, 6);
  }
  const failures = [
    ...answerable
      .filter(result => result.rank === Infinity)
      .map(
        ({ id, expectedArticles, articles }) =>
          `${id}: expected one of ${expectedArticles.join(', ')}; received ${articles.join(', ')}`,
      ),
    ...unanswerable
      .filter(result => !result.isWeakMatch)
      .map(({ id }) => `${id}: expected a weak match`),
  ];
  return { metrics, failures };
}

export const suite: Suite = {
  predictCases,

  async scoreCases(options) {
    const labelledCases = z.array(labelledCaseSchema).parse(readJsonLines(options.filePath));
    const predictions = await predictCases(options);
    const results = labelledCases.map((labelledCase, caseIndex): Result => {
      const { articles = [], isWeakMatch = true } = predictions[caseIndex] ?? {};
      const hitIndex = articles.findIndex(id => labelledCase.expectedArticles.includes(id));
      const rank = hitIndex === -1 ? Infinity : hitIndex + 1;
      return { ...labelledCase, articles, isWeakMatch, rank };
    });
    return createReport(results);
  },
};
