import { z } from 'zod';
import {
  createGgufLoader,
  createNodeLanguageModel,
} from '../../../dev/node/createNodeLanguageModel';
import { LANGUAGES } from '../../../src/domain/language';
import { detectLanguage } from '../../../src/domain/text/detectLanguage';
import {
  type AnswerDependencies,
  AnswerGenerator,
} from '../../../src/features/chat/answering/AnswerGenerator';
import { checkAnswer } from '../../../src/features/chat/answering/checkAnswer';
import { createLawLibrary } from '../../../src/law/createLawLibrary';
import { formatShare, readJsonLines, type Suite } from '../Suite';

const caseSchema = z.object({ language: z.enum(LANGUAGES), question: z.string() });
const labelledCaseSchema = caseSchema.extend({
  id: z.string(),
  expectedArticles: z.array(z.string()),
});

type Case = z.infer<typeof caseSchema>;
type Prediction = Awaited<ReturnType<typeof answerCase>>;
type Result = z.infer<typeof labelledCaseSchema> & { prediction: Prediction };

const DEFECT_CHECKS: Record<string, (result: Result) => boolean> = {
  'unverified citations': ({ prediction }) => prediction.unverifiedCitations.length > 0,
  'unsupported figures': ({ prediction }) => prediction.unsupportedFigures.length > 0,
  'wrong language': ({ prediction, language }) => prediction.language !== language,
  'cut off or looping': ({ prediction }) => prediction.finishReason !== 'completed',
};

/** Answers the question as the law expert does in a new conversation. */
async function answerCase(dependencies: AnswerDependencies, { question, language }: Case) {
  const context = { expertId: 'law', uiLanguage: language, exchanges: [] } as const;
  const generator = new AnswerGenerator(dependencies, 'evaluation', context);
  const sources = await generator.findSources(question);
  const { signal } = new AbortController();
  const result = await generator.generateAnswer({
    questionId: question,
    question,
    sources,
    signal,
  });
  const findings = await checkAnswer(dependencies.lawLibrary, result.text, sources, [question]);
  return { ...result, ...findings, language: detectLanguage(result.text, language) };
}

async function answerCases<Input extends Case>(filePath: string, schema: z.ZodType<Input>) {
  const modelPath = process.env.MODEL_PATH;
  if (!modelPath) throw new Error('Set MODEL_PATH to the GGUF file to evaluate');
  const cases = z.array(schema).parse(readJsonLines(filePath));
  const clock = { getTimeMs: Date.now };
  const languageModel = createNodeLanguageModel(createGgufLoader(modelPath));
  const dependencies = { languageModel, lawLibrary: createLawLibrary({ clock }), clock };
  const results: (Input & { prediction: Prediction })[] = [];
  try {
    for (const input of cases) {
      results.push({ ...input, prediction: await answerCase(dependencies, input) });
      console.error(`Answered ${results.length} of ${cases.length}`);
    }
  } finally {
    await languageModel.releaseModel();
  }
  return results;
}

function citesExpectedArticle({ prediction, expectedArticles }: Result): boolean {
  return prediction.citations.some(articleId => expectedArticles.includes(articleId));
}

export const suite: Suite = {
  predictCases: async ({ filePath }) =>
    (await answerCases(filePath, caseSchema)).map(result => result.prediction),

  async scoreCases({ filePath }) {
    const results = await answerCases(filePath, labelledCaseSchema);
    const answerable = results.filter(result => result.expectedArticles.length > 0);
    const misses = answerable.filter(result => !citesExpectedArticle(result));
    const failures = misses.map(
      ({ id, expectedArticles }) => `${id}: cites none of ${expectedArticles.join(', ')}`,
    );
    const metrics: Record<string, string> = {
      'cites an expected article': formatShare(
        answerable.length - misses.length,
        answerable.length,
      ),
    };
    for (const [name, hasDefect] of Object.entries(DEFECT_CHECKS)) {
      const defectiveResults = results.filter(hasDefect);
      metrics[name] = formatShare(defectiveResults.length, results.length);
      failures.push(...defectiveResults.map(({ id }) => `${id}: ${name}`));
    }
    return { metrics, failures };
  },
};
