import type {
  GenerationRequest,
  GenerationResult,
  LanguageModel,
  PrefillRequest,
} from '../LanguageModel';
import { waitUnlessAborted } from '../waitUnlessAborted';
import type { LlamaEngine } from './LlamaEngine';
import { type EngineDependencies, loadEngine } from './loadEngine';

/** Loads the model on demand, runs requests one at a time and releases it in the background. */
export class LlamaLanguageModel implements LanguageModel {
  private engine: LlamaEngine | null = null;
  private queueTail: Promise<unknown> = Promise.resolve();
  private readonly requestControllers = new Set<AbortController>();
  private isInBackground = false;

  constructor(private readonly dependencies: EngineDependencies) {
    dependencies.appLifecycle.observeState(state => {
      this.isInBackground = state === 'background';
      // iOS forbids GPU work in the background, and both platforms evict large apps first.
      if (this.isInBackground) void this.releaseModel();
    });
  }

  async generateText(request: GenerationRequest): Promise<GenerationResult> {
    const allowScreenSleep = this.dependencies.device.keepScreenAwake();
    let partialText = '';
    const onText = (text: string) => {
      partialText = text;
      request.onText?.(text);
    };
    try {
      const result = await this.enqueueRequest(request.signal, (engine, signal) =>
        engine.generateText({ ...request, signal, onText }),
      );
      return result ?? { text: partialText, finishReason: 'stopped' };
    } finally {
      allowScreenSleep();
    }
  }

  async prefillPrompt(request: PrefillRequest): Promise<void> {
    await this.enqueueRequest(request.signal, (engine, signal) =>
      engine.prefillPrompt({ ...request, signal }),
    );
  }

  countTokens(text: string): Promise<number> {
    return this.enqueueTask(async () => (await this.getEngine()).countTokens(text));
  }

  getContextTokenCount(): Promise<number> {
    return this.enqueueTask(async () => (await this.getEngine()).contextTokenCount);
  }

  clearCache(): Promise<void> {
    return this.enqueueTask(async () => this.engine?.clearCache());
  }

  releaseModel(): Promise<void> {
    for (const controller of this.requestControllers) controller.abort();
    return this.enqueueTask(async () => {
      const { engine } = this;
      this.engine = null;
      await engine?.releaseContext();
    });
  }

  /** Resolves to null as soon as the request is aborted. The queue still waits for its end. */
  private async enqueueRequest<Result>(
    callerSignal: AbortSignal | undefined,
    runRequest: (engine: LlamaEngine, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result | null> {
    if (callerSignal?.aborted) return null;
    const controller = new AbortController();
    const { signal } = controller;
    const abortRequest = () => controller.abort();
    callerSignal?.addEventListener('abort', abortRequest);
    this.requestControllers.add(controller);
    try {
      const task = this.enqueueTask(async () =>
        signal.aborted ? null : runRequest(await this.getEngine(), signal),
      );
      return await waitUnlessAborted(task, signal);
    } finally {
      this.requestControllers.delete(controller);
      callerSignal?.removeEventListener('abort', abortRequest);
    }
  }

  private enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = this.queueTail.then(runTask);
    this.queueTail = Promise.allSettled([task]);
    return task;
  }

  private async getEngine(): Promise<LlamaEngine> {
    if (this.engine) return this.engine;
    while (this.isInBackground) await this.waitForLifecycleChange();
    this.engine = await loadEngine(this.dependencies);
    return this.engine;
  }

  private waitForLifecycleChange(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = this.dependencies.appLifecycle.observeState(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}
