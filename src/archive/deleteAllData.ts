import type { AppDatabase } from '../database/AppDatabase';
import { deleteRows } from '../database/changes';
import { DOCUMENTS_DIRECTORY } from '../database/documents';
import type { LanguageModel } from '../inference/LanguageModel';
import type { FileSystem } from '../ports/FileSystem';
import { USER_TABLES } from './userTables';

interface DeletionDependencies {
  database: AppDatabase;
  fileSystem: FileSystem;
  languageModel: LanguageModel;
}

/** Deletes all user data. Settings, the entitlement, the model and downloaded acts stay. */
export async function deleteAllData({
  database,
  fileSystem,
  languageModel,
}: DeletionDependencies): Promise<void> {
  // A running generation would otherwise store its text after the deletion.
  await languageModel.releaseModel();
  await languageModel.clearCache();
  // Files go first: that frees space for the transaction on a full disk, and after a kill the
  // remaining rows show the user that the deletion is incomplete.
  await fileSystem.clearTemporaryFiles();
  await fileSystem.removePath(DOCUMENTS_DIRECTORY);
  await database.applyChanges(...USER_TABLES.map(table => deleteRows(table)));
  await database.purgeDeletedRows();
}
