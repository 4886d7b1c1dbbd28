import { z } from 'zod';
import { LANGUAGES } from '../../../src/domain/language';
import { createLawLibrary } from '../../../src/law/createLawLibrary';
import { formatShare, readJsonLines, type Suite, type SuiteReport } from '../Suite';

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

const lawLibrary = createLawLibrary({ clock: { getTimeMs: Date.now } });

async function predictCase({
  question,
  language,
}: z.infer<typeof caseSchema>): Promise<Prediction> {
  const { passages, isWeakMatch } = await lawLibrary.findLaw({ question, uiLanguage: language });
  return { articles: passages.map(passage => passage.id), isWeakMatch };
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
  predictCases: ({ filePath }) =>
    Promise.all(z.array(caseSchema).parse(readJsonLines(filePath)).map(predictCase)),

  async scoreCases({ filePath }) {
    const results: Result[] = [];
    for (const labelledCase of z.array(labelledCaseSchema).parse(readJsonLines(filePath))) {
      const prediction = await predictCase(labelledCase);
      const hitIndex = prediction.articles.findIndex(id =>
        labelledCase.expectedArticles.includes(id),
      );
      results.push({
        ...labelledCase,
        ...prediction,
        rank: hitIndex === -1 ? Infinity : hitIndex + 1,
      });
    }
    return createReport(results);
  },
};
