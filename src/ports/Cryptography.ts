export interface Sha256Hash {
  update(bytes: Uint8Array): void;
  getHexDigest(): string;
}

export interface Cryptography {
  createUuid(): string;
  createRandomHex(byteCount: number): string;
  createSha256Hash(): Sha256Hash;
  /** Returns the 32-byte PBKDF2-HMAC-SHA256 key as hex. password and salt are read as UTF-8. */
  derivePbkdf2Hex(password: string, salt: string, iterationCount: number): Promise<string>;
}
