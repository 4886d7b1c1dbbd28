import type { ModelConfig } from '../../ports/PublisherConfig';

/** Holds everything that is not verified yet. */
export const DOWNLOAD_DIRECTORY = 'model/download';

/** The body of the current request. */
export const RESPONSE_FILE_PATH = `${DOWNLOAD_DIRECTORY}/response`;

/** Named by checksum, so that an app update with another model does not continue this file. */
export function getPartialFilePath({ sha256 }: ModelConfig): string {
  return `${DOWNLOAD_DIRECTORY}/${sha256}.partial`;
}
