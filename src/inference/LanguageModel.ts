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
}

export interface GenerationResult {
  text: string;
  finishReason: 'completed' | 'stopped' | 'length' | 'repetition';
}

export interface LanguageModel {
  generateText(request: GenerationRequest): Promise<GenerationResult>;
  countTokens(text: string): Promise<number>;
  /** Returns the number of tokens that a prompt and its output share. */
  getContextTokenCount(): Promise<number>;
  /** Removes every evaluated prompt from memory. */
  clearCache(): Promise<void>;
  /** Stops generation and frees the model's memory. The next request loads it again. */
  releaseModel(): Promise<void>;
}
