import type { AppDatabase } from '../database/AppDatabase';
import { deleteRows } from '../database/changes';
import { DOCUMENTS_DIRECTORY } from '../database/documents';
import { ACTS } from '../domain/law/acts';
import type { LanguageModel } from '../inference/LanguageModel';
import type { FileSystem } from '../ports/FileSystem';
import { USER_TABLES } from './userTables';

interface ActDownloads {
  cancelDownloads(): void;
  removeAct(actId: string): Promise<void>;
}

interface DeletionDependencies {
  database: AppDatabase;
  fileSystem: FileSystem;
  languageModel: LanguageModel;
  lawLibrary: { getActDownloads(): ActDownloads };
}

/** Deletes all user data. Settings, the entitlement and the model stay. */
export async function deleteAllData({
  database,
  fileSystem,
  languageModel,
  lawLibrary,
}: DeletionDependencies): Promise<void> {
  // A running generation would otherwise store its text after the deletion.
  await languageModel.releaseModel();
  await languageModel.clearCache();
  await removeDownloadedActs(lawLibrary.getActDownloads());
  // Files go first: that frees space for the transaction on a full disk, and after a kill the
  // remaining rows show the user that the deletion is incomplete.
  await fileSystem.clearTemporaryFiles();
  await fileSystem.removePath(DOCUMENTS_DIRECTORY);
  await database.applyChanges(...USER_TABLES.map(table => deleteRows(table)));
  await database.purgeDeletedRows();
}

/** Acts are public, but one that research downloaded for a question reveals its subject. */
async function removeDownloadedActs(actDownloads: ActDownloads): Promise<void> {
  actDownloads.cancelDownloads();
  for (const act of ACTS) await actDownloads.removeAct(act.id);
}
