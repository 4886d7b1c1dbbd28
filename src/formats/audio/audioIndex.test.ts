import fc from 'fast-check';
import { createSilentAudio, FRAME_BYTE_COUNT } from '../../../dev/voice/createSilentAudio';
import { getByteOffset, getDurationSec, readAudioIndex } from './audioIndex';

function indexBytes(bytes: Uint8Array) {
  return readAudioIndex(
    { readRange: async (_path, offset, byteCount) => bytes.subarray(offset, offset + byteCount) },
    'audio.aac',
  );
}

test('reads the duration of a file that spans several chunks', async () => {
  expect(getDurationSec(await indexBytes(createSilentAudio(640)))).toBeCloseTo(640);
});

test('a file that is cut at any byte keeps all its complete frames', async () => {
  const bytes = createSilentAudio(2);
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length), async byteCount => {
      const audio = await indexBytes(bytes.subarray(0, byteCount));
      expect(getByteOffset(audio, Infinity)).toBe(byteCount - (byteCount % FRAME_BYTE_COUNT));
    }),
  );
});

test('arbitrary bytes after a sync word yield no frame outside the file', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 9000, size: 'max' }), async randomBytes => {
      const bytes = Uint8Array.from([0xff, 0xf1, ...randomBytes]);
      expect(getByteOffset(await indexBytes(bytes), Infinity)).toBeLessThanOrEqual(bytes.length);
    }),
  );
});
