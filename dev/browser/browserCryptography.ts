import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { pbkdf2, sha256 as webSha256 } from '@noble/hashes/webcrypto.js';
import type { Cryptography } from '../../src/ports/Cryptography';

export const browserCryptography: Cryptography = {
  createUuid: () => crypto.randomUUID(),
  createRandomHex: byteCount => bytesToHex(randomBytes(byteCount)),
  createSha256Hash() {
    const hash = sha256.create();
    return {
      update: bytes => void hash.update(bytes),
      getHexDigest: () => bytesToHex(hash.digest()),
    };
  },
  derivePbkdf2Hex: async (password, salt, iterationCount) =>
    bytesToHex(await pbkdf2(webSha256, password, salt, { c: iterationCount, dkLen: 32 })),
};
