import { createSilentAudio } from '../../../dev/voice/createSilentAudio';
import { createTestStorage } from '../../../test/support/createTestStorage';
import type { DocumentStorage } from '../../database/documents';
import { getDurationSec } from '../../formats/audio/audioIndex';
import type { FileSystem } from '../../ports/FileSystem';
import { createRecording, getPartPath, openRecording } from './recordingStorage';

const ID = 'recording';
let storage: DocumentStorage;

beforeEach(async () => {
  storage = await createTestStorage();
  await createRecording(storage, { id: ID, title: 'Meeting', language: 'en' });
});

async function writeParts(...parts: Uint8Array[]) {
  for (const [index, bytes] of parts.entries())
    await storage.fileSystem.writeFile(getPartPath(ID, index), bytes);
}

async function readDurationSec(overrides: Partial<FileSystem> = {}) {
  const { audio } = await openRecording(
    { ...storage, fileSystem: { ...storage.fileSystem, ...overrides } },
    ID,
    null,
  );
  return audio && Math.round(getDurationSec(audio));
}

const rejectWrite = () => Promise.reject(new Error('ENOSPC'));

test('an incomplete frame at the end of a part does not hide the next part', async () => {
  await writeParts(createSilentAudio(8).subarray(0, -100), createSilentAudio(16));
  expect(await readDurationSec()).toBe(24);
});

test('a kill before the first frame leaves a recording without audio', async () => {
  await writeParts(new Uint8Array());
  expect(await readDurationSec()).toBeNull();
});

test('a recording without a pause is opened without copying it', async () => {
  await writeParts(createSilentAudio(8));
  expect(await readDurationSec({ appendBytes: rejectWrite })).toBe(8);
});

test.each([
  ['a full disk', { appendBytes: rejectWrite }],
  ['an append that silently writes nothing', { appendBytes: async () => {} }],
  ['a kill before the rename', { moveFile: rejectWrite }],
  ['a kill before the parts are removed', { removePath: rejectWrite }],
])('joining the parts loses no audio after %s', async (_name, overrides) => {
  await writeParts(createSilentAudio(8), createSilentAudio(16));
  await expect(readDurationSec(overrides)).rejects.toThrow();
  expect(await readDurationSec()).toBe(24);
});
