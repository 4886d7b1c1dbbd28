import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CorePorts } from '../../ports/CorePorts';
import type { ConnectionStatus } from '../../ports/NetworkMonitor';
import type { ModelConfig } from '../../ports/PublisherConfig';
import type { LanguageModel } from '../LanguageModel';
import { MODEL_FILE_PATH } from '../modelPath';
import { downloadModel, type DownloadPorts } from './downloadModel';
import { DOWNLOAD_DIRECTORY, getPartialFilePath } from './downloadPaths';
import { type DownloadFailure, type ModelDownloadState, readIdleState } from './modelDownloadState';

interface Dependencies
  extends DownloadPorts, Pick<CorePorts, 'appLifecycle' | 'networkMonitor' | 'publisherConfig'> {
  languageModel: Pick<LanguageModel, 'releaseModel'>;
}

/** Reads the model's state from disk. No request is sent before startDownload. */
export async function createModelDownload(dependencies: Dependencies): Promise<ModelDownload> {
  const { fileSystem } = dependencies;
  const { model } = dependencies.publisherConfig;
  const partialPath = model && getPartialFilePath(model);
  for (const path of await fileSystem.listFiles(DOWNLOAD_DIRECTORY)) {
    if (path !== partialPath) await fileSystem.removePath(path);
  }
  return new ModelDownload(dependencies, await readIdleState(fileSystem, model));
}

/** Runs at most one download, which continues when its screen closes. */
export class ModelDownload {
  readonly store: StoreApi<ModelDownloadState>;
  private readonly dependencies: Dependencies;
  private controller = new AbortController();
  private completion = Promise.resolve();
  /** The failure to report for an aborted attempt; null if the user aborted it. */
  private abortFailure: DownloadFailure | null = null;
  private connectionStatus: ConnectionStatus = 'unknown';
  private isCellularAllowed = false;

  constructor(dependencies: Dependencies, initialState: ModelDownloadState) {
    this.dependencies = dependencies;
    this.store = createStore(() => initialState);
    dependencies.networkMonitor.observeStatus(status => {
      this.connectionStatus = status;
      const failure = this.getConnectionFailure();
      if (failure && !this.controller.signal.aborted) this.abortAttempt(failure);
      void this.resumeInterruptedDownload();
    });
    // iOS closes the connections of a suspended app.
    dependencies.appLifecycle.observeState(state => {
      if (state === 'active') void this.resumeInterruptedDownload();
    });
  }

  /** Starts, resumes or retries. Resolves when the attempt ends; its outcome is in the store. */
  startDownload({ isCellularAllowed = false } = {}): Promise<void> {
    const { model } = this.dependencies.publisherConfig;
    const { modelState, activity } = this.store.getState();
    if (!model || modelState === 'ready' || activity) return this.completion;

    this.isCellularAllowed = isCellularAllowed;
    const failure = this.getConnectionFailure();
    if (failure) this.store.setState({ failure });
    else this.completion = this.runAttempt(model);
    return this.completion;
  }

  async pauseDownload(): Promise<void> {
    this.abortAttempt(null);
    await this.completion;
    this.store.setState({ failure: null });
  }

  /** Stops the download and discards its bytes. */
  async cancelDownload(): Promise<void> {
    await this.pauseDownload();
    await this.dependencies.fileSystem.removePath(DOWNLOAD_DIRECTORY);
    await this.refreshState();
  }

  async deleteModel(): Promise<void> {
    await this.cancelDownload();
    // The storage of a memory-mapped file is not freed while the model is loaded.
    await this.dependencies.languageModel.releaseModel();
    await this.dependencies.fileSystem.removePath(MODEL_FILE_PATH);
    await this.refreshState();
  }

  /** Publishes the state of the files. No attempt may be running. */
  async refreshState(failure: DownloadFailure | null = null): Promise<void> {
    const { fileSystem, publisherConfig } = this.dependencies;
    this.store.setState(await readIdleState(fileSystem, publisherConfig.model, failure));
  }

  private async runAttempt(model: ModelConfig): Promise<void> {
    this.controller = new AbortController();
    this.abortFailure = null;
    this.store.setState({
      modelState: 'downloading',
      activity: { phase: 'transferring', remainingMs: null },
      failure: null,
    });
    const allowScreenSleep = this.dependencies.device.keepScreenAwake();
    const failure = await downloadModel(this.dependencies, {
      model,
      signal: this.controller.signal,
      onProgress: progress => this.store.setState(progress),
    }).catch((): DownloadFailure => 'storage');
    allowScreenSleep();
    await this.refreshState(failure ?? this.abortFailure).catch(() =>
      this.store.setState({ activity: null, failure: 'storage' }),
    );
  }

  private abortAttempt(failure: DownloadFailure | null): void {
    this.abortFailure = failure;
    this.controller.abort();
  }

  private getConnectionFailure(): DownloadFailure | null {
    const { model } = this.dependencies.publisherConfig;
    // The verification of a complete file needs no connection.
    if (this.store.getState().downloadedByteCount === model?.byteCount) return null;
    if (this.connectionStatus === 'offline') return 'network';
    return this.connectionStatus === 'cellular' && !this.isCellularAllowed ? 'wifi-lost' : null;
  }

  private async resumeInterruptedDownload(): Promise<void> {
    // The event can arrive before the interrupted attempt has ended.
    await this.completion;
    const { failure } = this.store.getState();
    if (failure === 'network' || failure === 'wifi-lost') {
      await this.startDownload({ isCellularAllowed: this.isCellularAllowed });
    }
  }
}
