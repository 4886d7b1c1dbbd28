import { InferenceError } from '../../src/inference/InferenceError';
import type {
  GenerationRequest,
  GenerationResult,
  LanguageModel,
} from '../../src/inference/LanguageModel';
import { FakeLanguageModel } from '../fakes/FakeLanguageModel';
import {
  INFERENCE_PATH,
  type InferenceCall,
  type InferenceEvent,
  type InferenceStatus,
} from '../server/inferenceProtocol';

const PREVIEW_WORD_DELAY_MS = 20;

/** Returns the dev server's model if it was started with MODEL_PATH, otherwise the fake. */
export async function createBrowserLanguageModel(): Promise<LanguageModel> {
  const status: InferenceStatus = await (await fetch(INFERENCE_PATH)).json();
  return status.hasModel ? serverLanguageModel : new FakeLanguageModel(PREVIEW_WORD_DELAY_MS);
}

const serverLanguageModel: LanguageModel = {
  async generateText({ signal, onText, ...request }) {
    let partialText = '';
    const handleText = (text: string) => {
      partialText = text;
      onText?.(text);
    };
    try {
      const call = { method: 'generateText', request } as const;
      return await sendCall<GenerationResult>(call, { signal, onText: handleText });
    } catch (error) {
      if (!signal?.aborted) throw error;
      return { text: partialText, finishReason: 'stopped' };
    }
  },
  async prefillPrompt({ signal, ...request }) {
    try {
      await sendCall({ method: 'prefillPrompt', request }, { signal });
    } catch (error) {
      if (!signal?.aborted) throw error;
    }
  },
  countTokens: text => sendCall({ method: 'countTokens', text }),
  getContextTokenCount: () => sendCall({ method: 'getContextTokenCount' }),
  clearCache: () => sendCall({ method: 'clearCache' }),
  releaseModel: () => sendCall({ method: 'releaseModel' }),
};

async function sendCall<Result>(
  call: InferenceCall,
  { signal, onText }: Pick<GenerationRequest, 'signal' | 'onText'> = {},
): Promise<Result> {
  const body = JSON.stringify(call);
  const response = await fetch(INFERENCE_PATH, { method: 'POST', body, signal });
  let unfinishedLine = '';
  for await (const chunk of response.body?.pipeThrough(new TextDecoderStream()) ?? []) {
    const lines = (unfinishedLine + chunk).split('\n');
    unfinishedLine = lines.pop() ?? '';
    for (const line of lines) {
      const event: InferenceEvent<Result> = JSON.parse(line);
      if (event.type === 'result') return event.result;
      if (event.type === 'error') {
        throw event.code ? new InferenceError(event.code, event.message) : new Error(event.message);
      }
      onText?.(event.text);
    }
  }
  throw new Error(`The dev server sent no result for method=${call.method}`);
}
