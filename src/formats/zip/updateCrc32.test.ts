import { buf as calculateReferenceCrc32 } from 'crc-32';
import fc from 'fast-check';
import { updateCrc32 } from './updateCrc32';

test('returns the standard check value for "123456789"', () => {
  expect(updateCrc32(0, Buffer.from('123456789'))).toBe(0xcbf43926);
});

test('agrees with the crc-32 package wherever the data is split', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ maxLength: 200, size: 'max' }),
      fc.nat(200),
      (bytes, splitIndex) => {
        const firstCrc32 = updateCrc32(0, bytes.subarray(0, splitIndex));
        const crc32 = updateCrc32(firstCrc32, bytes.subarray(splitIndex));
        expect(crc32).toBe(calculateReferenceCrc32(bytes) >>> 0);
      },
    ),
  );
});
