import type { AppLifecycle } from '../../ports/AppLifecycle';
import type { Device } from '../../ports/Device';
import type { FileSystem } from '../../ports/FileSystem';
import { InferenceError } from '../InferenceError';
import { MODEL_FILE_PATH } from '../modelPath';
import type { LoadContext } from './LlamaBinding';
import { LlamaEngine } from './LlamaEngine';
import { CONTEXT_OPTIONS } from './llamaOptions';

/** Exists during a load with DEFAULT_PROFILE, and holds the app version that attempted it. */
const LOAD_MARKER_PATH = `${MODEL_FILE_PATH}.loading`;

const DEFAULT_PROFILE = { n_ctx: 4096, n_gpu_layers: 99 };
const LOW_MEMORY_PROFILE = { n_ctx: 3072, n_gpu_layers: 0 };

export interface EngineDependencies {
  loadContext: LoadContext;
  fileSystem: FileSystem;
  device: Device;
  appLifecycle: AppLifecycle;
}

/**
 * Loads the model. A marker that is still present means that a load killed the app. It then stays,
 * and selects the CPU and a smaller context until the app is updated.
 */
export async function loadEngine(dependencies: EngineDependencies): Promise<LlamaEngine> {
  let engine = (await hasLoadMarker(dependencies)) ? null : await loadDefaultProfile(dependencies);
  engine ??= await loadProfile(dependencies, LOW_MEMORY_PROFILE);
  if (!engine) throw new InferenceError('model-load-failed', `Cannot load path=${MODEL_FILE_PATH}`);
  return engine;
}

async function loadDefaultProfile(dependencies: EngineDependencies): Promise<LlamaEngine | null> {
  const { fileSystem, device, appLifecycle } = dependencies;
  try {
    await fileSystem.writeFile(LOAD_MARKER_PATH, device.getAppVersion());
  } catch {
    // On a full disk a kill would go unrecorded, so only LOW_MEMORY_PROFILE is safe.
    return null;
  }
  // A kill outside the foreground, such as a swipe in the app switcher, is not caused by the load.
  let stopObserving = () => {};
  const foregroundExit = new Promise<void>(resolve => {
    stopObserving = appLifecycle.observeState(state => {
      if (state !== 'active') resolve();
    });
  });
  const load = loadProfile(dependencies, DEFAULT_PROFILE);
  await Promise.race([load, foregroundExit]);
  stopObserving();
  await fileSystem.removePath(LOAD_MARKER_PATH);
  return load;
}

async function hasLoadMarker({ fileSystem, device }: EngineDependencies): Promise<boolean> {
  if ((await fileSystem.getFileSize(LOAD_MARKER_PATH)) === null) return false;
  return (await fileSystem.readText(LOAD_MARKER_PATH)) === device.getAppVersion();
}

async function loadProfile(
  { loadContext, fileSystem }: EngineDependencies,
  profile: typeof DEFAULT_PROFILE,
): Promise<LlamaEngine | null> {
  const model = fileSystem.getAbsolutePath(MODEL_FILE_PATH);
  try {
    const context = await loadContext({ ...CONTEXT_OPTIONS, ...profile, model });
    return new LlamaEngine(context, profile.n_ctx);
  } catch {
    // The bindings report only "Failed to load model"; llama.cpp logs the cause itself.
    return null;
  }
}
