import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { LanguageModel } from '../../src/inference/LanguageModel';
import type { LoadContext } from '../../src/inference/llama/LlamaBinding';
import { LlamaLanguageModel } from '../../src/inference/llama/LlamaLanguageModel';
import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { FakeDevice } from '../fakes/FakeDevice';
import { createNodeFileSystem } from './createNodeFileSystem';
import { loadLlamaNodeContext } from './loadLlamaNodeContext';

/** Returns the app's inference module for a script or the dev server. */
export function createNodeLanguageModel(loadContext: LoadContext): LanguageModel {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'swiss-legal-inference-'));
  process.once('exit', () => rmSync(dataDirectory, { recursive: true, force: true }));
  return new LlamaLanguageModel({
    loadContext,
    fileSystem: createNodeFileSystem(dataDirectory),
    device: new FakeDevice(),
    appLifecycle: new FakeAppLifecycle(),
  });
}

/** Returns a loader that runs the GGUF file at modelPath on llama.node. */
export function createGgufLoader(modelPath: string): LoadContext {
  if (!existsSync(modelPath)) throw new Error(`No GGUF file exists at modelPath=${modelPath}`);
  return options => loadLlamaNodeContext({ ...options, model: modelPath });
}
