import { createReadStream, createWriteStream } from 'node:fs';
import { get, type IncomingMessage } from 'node:http';
import { pipeline } from 'node:stream/promises';
import type { FileDownloader } from '../../src/ports/FileDownloader';
import type { FileSystem } from '../../src/ports/FileSystem';

/** The downloader of tests and benchmarks. It speaks plain HTTP, as the loopback host does. */
export function createNodeFileDownloader(fileSystem: FileSystem): FileDownloader {
  return {
    async downloadFile({ url, headers, destinationPath, signal, onProgress }) {
      // Creates the parent directory.
      await fileSystem.writeFile(destinationPath, '');
      const response = await new Promise<IncomingMessage>((resolve, reject) => {
        get(url, { headers, signal, agent: false }, resolve).on('error', reject);
      });
      const contentLength = Number(response.headers['content-length'] ?? -1);
      let receivedByteCount = 0;
      response.on('data', (chunk: Buffer) => {
        receivedByteCount += chunk.length;
        onProgress(receivedByteCount, contentLength);
      });
      await pipeline(response, createWriteStream(fileSystem.getAbsolutePath(destinationPath)));
      return {
        status: response.statusCode ?? 0,
        contentRange: response.headers['content-range'] ?? null,
      };
    },
    appendFile: (sourcePath, destinationPath) =>
      pipeline(
        createReadStream(fileSystem.getAbsolutePath(sourcePath)),
        createWriteStream(fileSystem.getAbsolutePath(destinationPath), { flags: 'a' }),
      ),
  };
}
