export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface GenerationRequest {
  messages: PromptMessage[];
  maxOutputTokenCount: number;
  /** Constrains the output to JSON of this JSON Schema. */
  jsonSchema?: object;
  /** Aborting resolves the request with the partial text and the finishReason `stopped`. */
  signal?: AbortSignal;
  /** Receives the whole text generated so far. */
  onText?: (text: string) => void;
  /** The default, 0, always selects the most likely token. */
  temperature?: number;
  /** The KV cache is cleared whenever this differs from the previous request's. */
  cacheKey?: string;
}

/** The last message is unfinished: a later request continues its content. */
export type PrefillRequest = Pick<GenerationRequest, 'messages' | 'signal' | 'cacheKey'>;

export interface GenerationResult {
  text: string;
  finishReason: 'completed' | 'stopped' | 'length' | 'repetition';
}

export interface LanguageModel {
  generateText(request: GenerationRequest): Promise<GenerationResult>;
  /** Evaluates the start of a prompt ahead of time. It changes latency, never output. */
  prefillPrompt(request: PrefillRequest): Promise<void>;
  countTokens(text: string): Promise<number>;
  /** Returns the number of tokens that a prompt and its output share. */
  getContextTokenCount(): Promise<number>;
  /** Removes every evaluated prompt from memory. */
  clearCache(): Promise<void>;
  /** Stops generation and frees the model's memory. The next request loads it again. */
  releaseModel(): Promise<void>;
}
