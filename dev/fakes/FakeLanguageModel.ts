import type {
  GenerationRequest,
  GenerationResult,
  LanguageModel,
  PrefillRequest,
} from '../../src/inference/LanguageModel';
import { createSchemaSample } from './createSchemaSample';

const PREVIEW_NOTICE = '**Preview answer.** No language model is running.';
/** The first line of a source in a chat prompt: "[Art. 269d OR] The landlord …". */
const SOURCE_PATTERN = /^\[(.+?)\] (?:"""\n)?(.+)$/gm;
const QUOTED_SOURCE_COUNT = 3;

/** Streams a scripted answer, a sample of the JSON schema, or the sources that the prompt holds. */
export class FakeLanguageModel implements LanguageModel {
  readonly requests: GenerationRequest[] = [];
  readonly prefillRequests: PrefillRequest[] = [];
  /** Answers for the next requests, in order. */
  readonly scriptedAnswers: string[] = [];
  /** While true, a request streams its text and then runs until it is aborted. */
  isWaitingForAbort = false;

  constructor(private readonly wordDelayMs = 0) {}

  async generateText(request: GenerationRequest): Promise<GenerationResult> {
    this.requests.push(request);
    const { signal, onText } = request;
    const answer = this.scriptedAnswers.shift() ?? createPreviewAnswer(request);
    const chunks = this.wordDelayMs > 0 ? answer.split(/(?= )/) : [answer];
    let text = '';
    for (const chunk of chunks) {
      if (this.wordDelayMs > 0) await new Promise(resolve => setTimeout(resolve, this.wordDelayMs));
      if (signal?.aborted) break;
      text += chunk;
      onText?.(text);
    }
    if (this.isWaitingForAbort && !signal?.aborted) {
      await new Promise(resolve => signal?.addEventListener('abort', resolve));
    }
    return { text, finishReason: signal?.aborted ? 'stopped' : 'completed' };
  }

  async prefillPrompt(request: PrefillRequest): Promise<void> {
    this.prefillRequests.push(request);
  }

  countTokens = async (text: string) => Math.ceil(text.length / 3.5);
  getContextTokenCount = async () => 4096;
  clearCache = async () => {};
  releaseModel = async () => {};
}

function createPreviewAnswer({ messages, jsonSchema }: GenerationRequest): string {
  if (jsonSchema) return JSON.stringify(createSchemaSample({ ...jsonSchema }));
  const quotations = messages
    .filter(message => message.role === 'user')
    .reverse()
    .flatMap(message => [...message.content.matchAll(SOURCE_PATTERN)])
    .slice(0, QUOTED_SOURCE_COUNT)
    .map(([, label, text]) => `- ${text} (${label})`);
  return [PREVIEW_NOTICE, ...quotations].join('\n\n');
}
