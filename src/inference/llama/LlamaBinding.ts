import type { PromptMessage } from '../LanguageModel';
import type { CHAT_TEMPLATE_OPTIONS, CONTEXT_OPTIONS, SAMPLER_OPTIONS } from './llamaOptions';

export type ContextOptions = typeof CONTEXT_OPTIONS & {
  model: string;
  n_ctx: number;
  n_gpu_layers: number;
};

export type CompletionOptions = typeof SAMPLER_OPTIONS &
  Partial<typeof CHAT_TEMPLATE_OPTIONS> & {
    prompt?: string;
    messages?: PromptMessage[];
    n_predict: number;
    temperature: number;
    grammar?: string;
    response_format?: { type: 'json_schema'; json_schema: { schema: object } };
  };

export interface CompletionResult {
  text: string;
  /** text as parsed by the chat template, without a Markdown fence around JSON. */
  content?: string;
  context_full: boolean;
  stopped_eos?: boolean;
  // llama.rn's names. Its types declare these booleans as string and number.
  stopped_word?: unknown;
  stopped_limit?: unknown;
  // llama.node's names.
  stopped_words?: boolean;
  stopped_limited?: boolean;
  /** prompt_n counts the tokens that were evaluated, without cached ones. */
  timings: { prompt_n: number };
}

/** What llama.rn on the phone and @fugood/llama.node on a desktop have in common. */
export interface LlamaContext {
  getFormattedChat(
    messages: PromptMessage[],
    template: undefined,
    options: typeof CHAT_TEMPLATE_OPTIONS,
  ): Promise<{ prompt: string }> | { prompt: string };
  completion(
    options: CompletionOptions,
    onToken?: (data: { token: string }) => void,
  ): Promise<CompletionResult>;
  stopCompletion(): Promise<void> | void;
  tokenize(text: string): Promise<{ tokens: ArrayLike<number> }>;
  clearCache(shouldClearData: boolean): Promise<void> | void;
  release(): Promise<void>;
}

export type LoadContext = (options: ContextOptions) => Promise<LlamaContext>;
