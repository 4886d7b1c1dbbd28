// A child process of the suite `answers`. It sends one Prediction per case to its parent.
import { z } from 'zod';
import { createGgufLoader, createNodeLanguageModel } from '../../dev/node/createNodeLanguageModel';
import { LANGUAGES } from '../../src/domain/language';
import { detectLanguage } from '../../src/domain/text/detectLanguage';
import {
  type AnswerDependencies,
  AnswerGenerator,
} from '../../src/features/chat/answering/AnswerGenerator';
import { checkAnswer } from '../../src/features/chat/answering/checkAnswer';
import { createLawLibrary } from '../../src/law/createLawLibrary';
import { readJsonLines } from './Suite';

const caseSchema = z.object({ language: z.enum(LANGUAGES), question: z.string() });

type Case = z.infer<typeof caseSchema>;

export type Prediction = Awaited<ReturnType<typeof answerCase>>;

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

async function main() {
  const [modelPath = '', filePath = ''] = process.argv.slice(2);
  const cases = z.array(caseSchema).parse(readJsonLines(filePath));
  const clock = { getTimeMs: Date.now };
  const languageModel = createNodeLanguageModel(createGgufLoader(modelPath));
  const dependencies = { languageModel, lawLibrary: createLawLibrary({ clock }), clock };
  try {
    for (const [index, input] of cases.entries()) {
      process.send?.(await answerCase(dependencies, input));
      console.error(`Answered ${index + 1} of ${cases.length}`);
    }
  } finally {
    await languageModel.releaseModel();
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
