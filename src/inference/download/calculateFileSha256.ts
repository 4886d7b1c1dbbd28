import type { CorePorts } from '../../ports/CorePorts';

const BLOCK_BYTE_COUNT = 4 * 2 ** 20;

interface HashRequest {
  path: string;
  signal: AbortSignal;
  onProgress: (hashedByteCount: number) => void;
}

/** Returns the hex digest, or null if signal aborts. Holds one block in memory at a time. */
export async function calculateFileSha256(
  { cryptography, fileSystem }: Pick<CorePorts, 'cryptography' | 'fileSystem'>,
  { path, signal, onProgress }: HashRequest,
): Promise<string | null> {
  const hash = cryptography.createSha256Hash();
  for (let offset = 0; !signal.aborted; offset += BLOCK_BYTE_COUNT) {
    const block = await fileSystem.readRange(path, offset, BLOCK_BYTE_COUNT);
    hash.update(block);
    onProgress(offset + block.length);
    if (block.length < BLOCK_BYTE_COUNT) return hash.getHexDigest();
    // Reading and hashing are synchronous on a phone, so only a timer lets touches through.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
  return null;
}
