import { logError } from '../../../common/logError';
import { type AnswerNote, type Message, VERSION_CODES } from '../../../database/conversations';
import { InferenceError } from '../../../inference/InferenceError';
import type { GenerationResult } from '../../../inference/LanguageModel';
import { waitUnlessAborted } from '../../../inference/waitUnlessAborted';
import type { ResearchServices } from './addOnlineSources';
import type { AnswerGenerator } from './AnswerGenerator';
import type { Passage } from './buildPrompt';
import { checkAnswer } from './checkAnswer';
import type { Sources } from './findSources';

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
  /** Whether the question comes from the voice assistant. */
  isVoice: boolean;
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
  services: ResearchServices,
  task: AnswerTask,
): Promise<void> {
  try {
    const sources = await collectSources(generator, services, task);
    if (sources) await streamAnswer(generator, services, sources, task);
    else task.updateAnswer(OUTCOMES.stopped);
  } catch (error) {
    const isExpected = error instanceof InferenceError && error.code !== 'invalid-output';
    if (!isExpected) logError(error);
    task.updateAnswer({ status: 'error', failureCode: isExpected ? error.code : 'unexpected' });
  }
  await task.saveAnswer();
}

/** Shows the local sources at once, and then adds the online ones. Returns null after an abort. */
async function collectSources(
  generator: AnswerGenerator,
  services: ResearchServices,
  { question, isVoice, signal, updateAnswer }: AnswerTask,
): Promise<Sources | null> {
  const findLocalSources = () => generator.findSources(question.text);
  const localSources = await waitUnlessAborted(findLocalSources(), signal);
  if (!localSources) return null;
  const { articleIds, documentExcerpts, language } = localSources;
  updateAnswer({ retrievedArticleIds: articleIds, documentExcerpts });

  const { addOnlineSources } = await import('./addOnlineSources');
  const previousQuestion = generator.getPreviousQuestion();
  const request = { question: question.text, previousQuestion, language, isVoice, signal };
  const sources = await addOnlineSources(services, request, localSources, findLocalSources);
  if (signal.aborted) return null;
  const researchNotes = [...listVersionNotes(sources.passages), ...sources.researchNotes];
  updateAnswer({ sources: sources.links, researchNotes });
  return sources;
}

function listVersionNotes(passages: readonly Passage[]): AnswerNote[] {
  return VERSION_CODES.flatMap(code => {
    const articleIds = passages
      .filter(passage => passage.versionCodes?.includes(code))
      .flatMap(passage => passage.articleId ?? []);
    return articleIds.length > 0 ? { code, articleIds } : [];
  });
}

async function streamAnswer(
  generator: AnswerGenerator,
  { lawLibrary }: ResearchServices,
  sources: Sources,
  { question, isVoice, userTexts, signal, updateAnswer, saveAnswer }: AnswerTask,
): Promise<void> {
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
    const request = { questionId: question.id, question: question.text, sources, isVoice, signal };
    const result = await generator.generateAnswer({ ...request, onText: handleText });
    text = result.text;
    outcome = OUTCOMES[result.finishReason];
  } finally {
    clearTimeout(saveTimer);
    updateAnswer({ ...(await checkText()), ...outcome, text });
  }
}
