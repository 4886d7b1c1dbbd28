import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories: string[] = [];

/** Returns a new directory that is removed after the test file. */
export function createTestDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'swiss-legal-test-'));
  directories.push(directory);
  return directory;
}

export function removeTestDirectories(): void {
  for (const directory of directories.splice(0)) {
    rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}
