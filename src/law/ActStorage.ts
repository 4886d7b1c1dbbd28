import { createStore } from 'zustand/vanilla';
import type { Language } from '../domain/language';
import { type Act, ACTS } from '../domain/law/acts';
import { type ActVersion, selectVersion } from '../domain/law/ActVersion';
import type { ActText, IndexedAct } from '../domain/retrieval/IndexedAct';
import type { FileSystem } from '../ports/FileSystem';

/** Outside the documents directory, because acts are not user data. */
const ACTS_DIRECTORY = 'acts';

function getActDirectory(actId: string): string {
  return `${ACTS_DIRECTORY}/${actId.replace(/ /g, '')}`;
}

export function getActPath({ actId, language }: Pick<ActVersion, 'actId' | 'language'>): string {
  return `${getActDirectory(actId)}/${language}.jsonl`;
}

/** The downloaded acts: one file per act and language. It never uses the network. */
export class ActStorage {
  /** The stored versions. It is empty until listVersions has first resolved. */
  readonly versionStore = createStore<ActVersion[]>(() => []);
  private readonly fileSystem: FileSystem;
  /** Holds one language of each act, which bounds the memory. */
  private readonly cacheByActId = new Map<
    string,
    { version: ActVersion; indexedAct: Promise<IndexedAct | null> }
  >();
  private directoryScan: Promise<void> | null = null;

  constructor(fileSystem: FileSystem) {
    this.fileSystem = fileSystem;
  }

  async listVersions(): Promise<ActVersion[]> {
    this.directoryScan ??= this.scanDirectory().catch((error: unknown) => {
      this.directoryScan = null;
      throw error;
    });
    await this.directoryScan;
    return this.versionStore.getState();
  }

  /** Returns act in the first of languages that is stored, or else in any. */
  async loadAct(act: Act, languages: readonly Language[]): Promise<IndexedAct | null> {
    const version = selectVersion(await this.listVersions(), act, languages);
    if (!version) return null;
    const cached = this.cacheByActId.get(act.id);
    if (cached?.version === version) return cached.indexedAct;
    const indexedAct = this.readAct(version);
    this.cacheByActId.set(act.id, { version, indexedAct });
    return indexedAct;
  }

  /** Loads one act at a time, so that the UI can run between them. */
  async loadActs(languages: readonly Language[]): Promise<IndexedAct[]> {
    const indexedActs: IndexedAct[] = [];
    for (const act of ACTS) {
      const indexedAct = await this.loadAct(act, languages);
      if (indexedAct) indexedActs.push(indexedAct);
    }
    return indexedActs;
  }

  /** Replaces the act in that language atomically: after a failure, the previous version remains. */
  async saveAct(text: ActText): Promise<void> {
    const { writeActFile } = await import('./actFile');
    const path = getActPath(text.version);
    await this.listVersions();
    await writeActFile(this.fileSystem, path, text);
    this.versionStore.setState(
      versions => [...versions.filter(version => getActPath(version) !== path), text.version],
      true,
    );
  }

  /** Removes the act in all languages. */
  async removeAct(actId: string): Promise<void> {
    await this.listVersions();
    await this.fileSystem.removePath(getActDirectory(actId));
    this.cacheByActId.delete(actId);
    this.removeVersions(version => version.actId === actId);
  }

  private removeVersions(shouldRemove: (version: ActVersion) => boolean): void {
    this.versionStore.setState(versions => versions.filter(item => !shouldRemove(item)), true);
  }

  private async scanDirectory(): Promise<void> {
    const paths = await this.fileSystem.listFiles(ACTS_DIRECTORY);
    if (paths.length === 0) return;
    const { readActVersion } = await import('./actFile');
    const versions = await Promise.all(paths.map(path => readActVersion(this.fileSystem, path)));
    this.versionStore.setState(
      versions.filter(version => version !== null),
      true,
    );
  }

  /** A damaged file counts as not downloaded, so that the next download replaces it. */
  private async readAct(version: ActVersion): Promise<IndexedAct | null> {
    const { readActFile } = await import('./actFile');
    const indexedAct = await readActFile(this.fileSystem, getActPath(version));
    if (!indexedAct) this.removeVersions(storedVersion => storedVersion === version);
    return indexedAct;
  }
}
