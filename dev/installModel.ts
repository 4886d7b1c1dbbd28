import { MODEL_FILE_PATH } from '../src/inference/modelPath';
import type { Services } from '../src/services/Services';

/** Makes the model `ready` without a download. A file that is already there is kept. */
export async function installModel({
  fileSystem,
  modelDownload,
  publisherConfig,
}: Services): Promise<void> {
  if ((await fileSystem.getFileSize(MODEL_FILE_PATH)) === null) {
    const content = new Uint8Array(publisherConfig.model?.byteCount ?? 0);
    await fileSystem.writeFile(MODEL_FILE_PATH, content);
  }
  await modelDownload.refreshState();
}
