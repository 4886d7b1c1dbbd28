// SKELETON
import type {
  GenerationRequest,
  GenerationResult,
  LanguageModel,
} from '../../src/inference/LanguageModel';

export class FakeLanguageModel implements LanguageModel {
  readonly requests: GenerationRequest[] = [];
  /** Answers for the next requests, in order. */
  readonly scriptedAnswers: string[] = [];

  async generateText(request: GenerationRequest): Promise<GenerationResult> {
    this.requests.push(request);
    const text = this.scriptedAnswers.shift() ?? 'Preview answer';
    request.onText?.(text);
    return { text, finishReason: 'completed' };
  }
  countTokens = async (text: string) => Math.ceil(text.length / 3.5);
  getContextTokenCount = async () => 4096;
  clearCache = async () => {};
  releaseModel = async () => {};
}
