import { createHash, randomBytes } from 'node:crypto';
import { createNodeFileSystem } from '../../../dev/node/createNodeFileSystem';
import { nodeCryptography } from '../../../dev/node/nodeCryptography';
import { createTestDirectory } from '../../../test/support/createTestDirectory';
import { calculateFileSha256 } from './calculateFileSha256';

async function hashContent(
  content: Uint8Array,
  signal = new AbortController().signal,
  onProgress = () => {},
) {
  const fileSystem = createNodeFileSystem(createTestDirectory());
  await fileSystem.writeFile('file', content);
  return calculateFileSha256(
    { fileSystem, cryptography: nodeCryptography },
    { path: 'file', signal, onProgress },
  );
}

test.each([0, 2 ** 22, 9e6])('matches the digest of node:crypto for %d bytes', async byteCount => {
  const content = randomBytes(byteCount);
  expect(await hashContent(content)).toBe(createHash('sha256').update(content).digest('hex'));
});

test('returns null when aborted between two blocks', async () => {
  const controller = new AbortController();
  expect(
    await hashContent(new Uint8Array(9e6), controller.signal, () => controller.abort()),
  ).toBeNull();
});
