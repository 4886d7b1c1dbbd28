import { loadModel } from '@fugood/llama.node';
import { join } from 'node:path';
import { generateModel, MODEL_SHAPES } from '../../dev/gguf/generateModel';
import type {
  CompletionOptions,
  ContextOptions,
  LoadContext,
} from '../../src/inference/llama/LlamaBinding';
import { createTestDirectory } from './createTestDirectory';

let modelPath: string | undefined;

function getModelPath(): string {
  if (!modelPath) {
    modelPath = join(createTestDirectory(), 'generated.gguf');
    generateModel(modelPath, MODEL_SHAPES.small);
  }
  return modelPath;
}

/** Real llama.cpp on a generated model, with greedy sampling and a record of its calls. */
export class TestLlamaBinding {
  /** Answers for the next chat completions. A grammar of one literal makes llama.cpp write each. */
  readonly scriptedAnswers: string[] = [];
  readonly loads: ContextOptions[] = [];
  readonly completions: { options: CompletionOptions; evaluatedTokenCount: number }[] = [];
  releaseCount = 0;
  /** Runs right after a completion has been handed to llama.cpp. */
  onCompletionStart?: () => void;

  loadContext: LoadContext = async contextOptions => {
    this.loads.push(contextOptions);
    const context = await loadModel({
      ...contextOptions,
      model: getModelPath(),
      n_threads: 1,
      n_gpu_layers: 0,
      flash_attn_type: 'off',
    });
    return {
      getFormattedChat: context.getFormattedChat.bind(context),
      stopCompletion: context.stopCompletion.bind(context),
      tokenize: context.tokenize.bind(context),
      clearCache: context.clearCache.bind(context),
      completion: async (options, onToken) => {
        const answer = options.messages && this.scriptedAnswers.shift();
        const script = answer ? { grammar: `root ::= ${JSON.stringify(answer)}` } : {};
        const completion = context.completion({ ...options, ...script, temperature: 0 }, onToken);
        this.onCompletionStart?.();
        const result = await completion;
        this.completions.push({ options, evaluatedTokenCount: result.timings.prompt_n });
        return result;
      },
      release: async () => {
        await context.release();
        this.releaseCount += 1;
      },
    };
  };
}
