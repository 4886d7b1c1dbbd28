import { logError } from '../../../common/useErrorReporter';
import type { Message } from '../../../database/conversations';
import { InferenceError } from '../../../inference/InferenceError';
import type { GenerationResult } from '../../../inference/LanguageModel';
import type { LawLibrary } from '../../../law/createLawLibrary';
import type { AnswerGenerator } from './AnswerGenerator';
import { checkAnswer } from './checkAnswer';

/** The most streaming time whose text a kill can lose. */
const SAVE_INTERVAL_MS = 1000;

const OUTCOMES: Record<GenerationResult['finishReason'], Partial<Message>> = {
  completed: { status: 'done' },
  stopped: { status: 'stopped' },
  length: { status: 'done', failureCode: 'length' },
  repetition: { status: 'done', failureCode: 'repetition' },
};

export interface AnswerTask {
  question: Pick<Message, 'id' | 'text'>;
  /** The user's messages. The answer may repeat their figures. */
  userTexts: readonly string[];
  signal: AbortSignal;
  updateAnswer(fields: Partial<Message>): void;
  /** Must not reject. */
  saveAnswer(): Promise<void>;
}

/** Finds the sources, streams the answer and checks it. A failure becomes the answer's status. */
export async function answerQuestion(
  generator: AnswerGenerator,
  lawLibrary: LawLibrary,
  task: AnswerTask,
): Promise<void> {
  try {
    await streamAnswer(generator, lawLibrary, task);
  } catch (error) {
    const isExpected = error instanceof InferenceError && error.code !== 'invalid-output';
    if (!isExpected) logError(error);
    task.updateAnswer({ status: 'error', failureCode: isExpected ? error.code : 'unexpected' });
  }
  await task.saveAnswer();
}

async function streamAnswer(
  generator: AnswerGenerator,
  lawLibrary: LawLibrary,
  { question, userTexts, signal, updateAnswer, saveAnswer }: AnswerTask,
): Promise<void> {
  const sources = await generator.findSources(question.text);
  let text = '';
  let outcome: Partial<Message> = {};
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  const checkText = () => checkAnswer(lawLibrary, text, sources, userTexts);

  /** Partial text is stored with its findings, since nothing checks it after a kill. */
  async function savePartialAnswer() {
    saveTimer = undefined;
    updateAnswer(await checkText());
    await saveAnswer();
  }

  function handleText(streamedText: string) {
    text = streamedText;
    updateAnswer({ text, status: 'streaming' });
    saveTimer ??= setTimeout(() => savePartialAnswer().catch(logError), SAVE_INTERVAL_MS);
  }

  await savePartialAnswer();
  try {
    const request = { questionId: question.id, question: question.text, sources, signal };
    const result = await generator.generateAnswer({ ...request, onText: handleText });
    text = result.text;
    outcome = OUTCOMES[result.finishReason];
  } finally {
    clearTimeout(saveTimer);
    updateAnswer({ ...(await checkText()), ...outcome, text });
  }
}
