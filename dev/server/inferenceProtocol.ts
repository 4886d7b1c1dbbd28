import type { InferenceErrorCode } from '../../src/inference/InferenceError';
import type { GenerationRequest, PrefillRequest } from '../../src/inference/LanguageModel';

/** GET returns InferenceStatus. POST takes an InferenceCall and streams InferenceEvent lines. */
export const INFERENCE_PATH = '/inference';

export interface InferenceStatus {
  hasModel: boolean;
}

export type InferenceCall =
  | { method: 'generateText'; request: GenerationRequest }
  | { method: 'prefillPrompt'; request: PrefillRequest }
  | { method: 'countTokens'; text: string }
  | { method: 'getContextTokenCount' | 'clearCache' | 'releaseModel' };

export type InferenceEvent<Result = unknown> =
  | { type: 'text'; text: string }
  | { type: 'result'; result: Result }
  | { type: 'error'; code: InferenceErrorCode | null; message: string };
