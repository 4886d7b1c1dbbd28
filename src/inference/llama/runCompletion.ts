import type { GenerationRequest, GenerationResult } from '../LanguageModel';
import { findRepetitionIndex } from './findRepetitionIndex';
import type { CompletionOptions, CompletionResult, LlamaContext } from './LlamaBinding';
import { CHAT_TEMPLATE_OPTIONS, SAMPLER_OPTIONS } from './llamaOptions';

/** Streams one completion, and stops it on request.signal or when it starts to loop. */
export async function runCompletion(
  context: LlamaContext,
  request: GenerationRequest,
): Promise<GenerationResult> {
  const { signal, onText, jsonSchema } = request;
  const stopCompletion = () => void context.stopCompletion();
  let streamedText = '';
  let isStreaming = true;

  function handleToken({ token }: { token: string }) {
    // Callbacks can arrive after the promise has resolved.
    if (!isStreaming) return;
    // llama.rn loses a stop that is sent while it still formats the messages.
    if (signal?.aborted) return stopCompletion();
    streamedText += token;
    onText?.(streamedText);
    if (findRepetitionIndex(streamedText) !== null) {
      isStreaming = false;
      stopCompletion();
    }
  }

  signal?.addEventListener('abort', stopCompletion);
  try {
    const result = await context.completion(createCompletionOptions(request), handleToken);
    if (signal?.aborted) return { text: result.text, finishReason: 'stopped' };
    const repetitionIndex = findRepetitionIndex(streamedText);
    if (repetitionIndex !== null) {
      return { text: streamedText.slice(0, repetitionIndex), finishReason: 'repetition' };
    }
    const text = jsonSchema && result.content ? result.content : result.text;
    return { text, finishReason: getFinishReason(result) };
  } finally {
    isStreaming = false;
    signal?.removeEventListener('abort', stopCompletion);
  }
}

function createCompletionOptions(request: GenerationRequest): CompletionOptions {
  const { messages, maxOutputTokenCount, temperature = 0, jsonSchema: schema } = request;
  return {
    ...SAMPLER_OPTIONS,
    ...CHAT_TEMPLATE_OPTIONS,
    ...(schema && { response_format: { type: 'json_schema', json_schema: { schema } } }),
    messages,
    temperature,
    n_predict: maxOutputTokenCount,
  };
}

function getFinishReason(result: CompletionResult): GenerationResult['finishReason'] {
  if (result.stopped_eos || result.stopped_word || result.stopped_words) return 'completed';
  if (result.stopped_limit || result.stopped_limited || result.context_full) return 'length';
  // The bindings resolve normally when llama_decode fails.
  throw new Error(`Decoding failed after textLength=${result.text.length}`);
}
