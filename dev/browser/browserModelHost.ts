import type { FileDownloader } from '../../src/ports/FileDownloader';
import type { ModelConfig } from '../../src/ports/PublisherConfig';
import { MODEL_CONFIG_URL_PATH } from '../server/modelHostPaths';
import { browserFileSystem } from './browserFileSystem';

/** Buffers each response, which the preview's small file allows. */
export const browserFileDownloader: FileDownloader = {
  async downloadFile({ url, headers, destinationPath, signal, onProgress }) {
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    const body = new Uint8Array(await response.arrayBuffer());
    await browserFileSystem.writeFile(destinationPath, body);
    onProgress(body.length, body.length);
    return { status: response.status, contentRange: response.headers.get('Content-Range') };
  },
  appendFile: async (sourcePath, destinationPath) =>
    browserFileSystem.appendBytes(destinationPath, await browserFileSystem.readBytes(sourcePath)),
};

export async function fetchModelConfig(): Promise<ModelConfig> {
  const response = await fetch(MODEL_CONFIG_URL_PATH);
  return (await response.json()) as ModelConfig;
}
