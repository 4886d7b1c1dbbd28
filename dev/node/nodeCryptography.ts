import { createHash, pbkdf2, randomBytes, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import type { Cryptography } from '../../src/ports/Cryptography';

export const nodeCryptography: Cryptography = {
  createUuid: () => randomUUID(),
  createRandomHex: byteCount => randomBytes(byteCount).toString('hex'),
  createSha256Hash() {
    const hash = createHash('sha256');
    return { update: bytes => void hash.update(bytes), getHexDigest: () => hash.digest('hex') };
  },
  derivePbkdf2Hex: async (password, salt, iterationCount) =>
    (await promisify(pbkdf2)(password, salt, iterationCount, 32, 'sha256')).toString('hex'),
};
