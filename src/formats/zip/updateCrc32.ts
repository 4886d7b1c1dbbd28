const REVERSED_POLYNOMIAL = 0xedb88320;

// Each table maps the low bits of the register to their remainder after the given number of bits.
const TABLE_8_BITS = new Int32Array(2 ** 8).map((_, index) => {
  let register = index;
  for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
    register = (register >>> 1) ^ (register & 1 ? REVERSED_POLYNOMIAL : 0);
  }
  return register;
});
const TABLE_16_BITS = new Int32Array(2 ** 16).map((_, index) => shiftByte(shiftByte(index)));
const TABLE_32_BITS = TABLE_16_BITS.map(register => shiftByte(shiftByte(register)));

function shiftByte(register: number): number {
  return (TABLE_8_BITS[register & 0xff] ?? 0) ^ (register >>> 8);
}

/**
 * Returns the CRC-32 of the data so far; crc32 is that of the preceding data, or 0. The checksum
 * dominates the duration of an export. Reading 32-bit words is more than twice as fast without a
 * JIT as the byte-wise loops of fflate and the crc-32 package. It requires a little-endian CPU.
 */
export function updateCrc32(crc32: number, bytes: Uint8Array): number {
  // Copied, because an Int32Array needs a byteOffset that is a multiple of 4.
  const wordCount = Math.floor(bytes.length / 4);
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, wordCount);
  // An interpreter reads local variables faster than module constants.
  const lowTable = TABLE_32_BITS;
  const highTable = TABLE_16_BITS;
  let register = ~crc32;
  for (let index = 0; index < wordCount; index += 1) {
    register ^= words[index] ?? 0;
    register = (lowTable[register & 0xffff] ?? 0) ^ (highTable[register >>> 16] ?? 0);
  }
  for (const byte of bytes.subarray(wordCount * 4)) register = shiftByte(register ^ byte);
  return ~register >>> 0;
}
