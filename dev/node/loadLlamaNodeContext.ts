import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import type { ContextOptions, LlamaContext } from '../../src/inference/llama/LlamaBinding';

type LlamaNodeOptions = ContextOptions & { n_threads?: number; flash_attn_type?: 'on' | 'off' };

export function loadLlamaNodeContext(options: LlamaNodeOptions): Promise<LlamaContext> {
  // llama.node 1.7 ships TypeScript sources without declarations. An import would add them to our
  // type check, where they fail noUncheckedIndexedAccess.
  const { loadModel } = createRequire(resolve('package.json'))('@fugood/llama.node');
  return loadModel(options);
}
