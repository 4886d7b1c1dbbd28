import QuickCrypto from 'react-native-quick-crypto';
import type { Cryptography } from '../ports/Cryptography';

export const nativeCryptography: Cryptography = {
  createUuid: () => QuickCrypto.randomUUID(),
  createRandomHex: byteCount => QuickCrypto.randomBytes(byteCount).toString('hex'),
  createSha256Hash() {
    const hash = QuickCrypto.createHash('sha256');
    return {
      update: bytes => void hash.update(bytes),
      getHexDigest: () => hash.digest().toString('hex'),
    };
  },
  derivePbkdf2Hex: (password, salt, iterationCount) =>
    new Promise((resolve, reject) => {
      QuickCrypto.pbkdf2(password, salt, iterationCount, 32, 'sha256', (error, key) => {
        if (key) resolve(key.toString('hex'));
        else
          reject(error ?? new Error(`pbkdf2 returned no key for iterationCount=${iterationCount}`));
      });
    }),
};
