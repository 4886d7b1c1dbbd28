import { FakeDevice } from '../../dev/fakes/FakeDevice';
import type { ProgressOptions } from '../../src/archive/createProgressTracker';
import { exportArchive } from '../../src/archive/exportArchive';
import { importArchive } from '../../src/archive/importArchive';
import { createTestStorage } from './createTestStorage';

const TRANSCRIPT_LABELS = { user: 'You', assistant: 'AI', listNotices: () => [] };

type ArchiveStorage = Awaited<ReturnType<typeof createArchiveStorage>>;

export async function createArchiveStorage() {
  return { ...(await createTestStorage()), device: new FakeDevice() };
}

export function runExport(storage: ArchiveStorage, options?: ProgressOptions) {
  return exportArchive(storage, TRANSCRIPT_LABELS, options);
}

export async function exportToBytes(storage: ArchiveStorage): Promise<Uint8Array> {
  const result = await runExport(storage);
  if (result.code !== 'exported') throw new Error(`Export failed with code=${result.code}`);
  return storage.fileSystem.readBytes(result.path);
}

export async function importBytes(
  storage: ArchiveStorage,
  bytes: Uint8Array,
  options?: ProgressOptions,
) {
  await storage.fileSystem.writeFile('picked.zip', bytes);
  return importArchive(storage, 'picked.zip', options);
}
