import { join } from 'node:path';
import { generateModel, MODEL_SHAPES } from '../../dev/gguf/generateModel';
import { loadLlamaNodeContext } from '../../dev/node/loadLlamaNodeContext';
import type {
  CompletionOptions,
  ContextOptions,
  LlamaContext,
  LoadContext,
} from '../../src/inference/llama/LlamaBinding';
import { createTestDirectory } from './createTestDirectory';

/** Shared by a test file, because each load prints 200 log lines that cannot be turned off. */
let sharedContext: Promise<LlamaContext> | undefined;

afterAll(async () => (await sharedContext)?.release());

function loadGeneratedModel(options: ContextOptions) {
  const model = join(createTestDirectory(), 'generated.gguf');
  generateModel(model, MODEL_SHAPES.small);
  return loadLlamaNodeContext({
    ...options,
    model,
    n_threads: 1,
    n_gpu_layers: 0,
    flash_attn_type: 'off',
  });
}

/** Real llama.cpp on a generated model, with greedy sampling and a record of its calls. */
export class TestLlamaBinding {
  /** Answers for the next chat completions. A grammar of one literal makes llama.cpp write each. */
  readonly scriptedAnswers: string[] = [];
  readonly loads: ContextOptions[] = [];
  readonly completions: { options: CompletionOptions; evaluatedTokenCount: number }[] = [];
  releaseCount = 0;
  /** Caps n_predict, because unscripted output never ends by itself. */
  maxOutputTokenCount = Infinity;
  /** Runs right after a completion has been handed to llama.cpp. */
  onCompletionStart?: () => void;

  loadContext: LoadContext = async contextOptions => {
    this.loads.push(contextOptions);
    sharedContext ??= loadGeneratedModel(contextOptions);
    const context = await sharedContext;
    return {
      getFormattedChat: context.getFormattedChat.bind(context),
      stopCompletion: context.stopCompletion.bind(context),
      tokenize: context.tokenize.bind(context),
      clearCache: context.clearCache.bind(context),
      completion: async (options, onToken) => {
        const answer = options.messages && this.scriptedAnswers.shift();
        const script = answer ? { grammar: `root ::= ${JSON.stringify(answer)}` } : {};
        const sampling = {
          temperature: 0,
          n_predict: Math.min(options.n_predict, this.maxOutputTokenCount),
        };
        const completion = context.completion({ ...options, ...script, ...sampling }, onToken);
        this.onCompletionStart?.();
        const result = await completion;
        this.completions.push({ options, evaluatedTokenCount: result.timings.prompt_n });
        return result;
      },
      release: async () => {
        await context.clearCache(true);
        this.releaseCount += 1;
      },
    };
  };
}
