import { stopInterruptedMessages } from '../database/conversations';
import { openDatabase } from '../database/openDatabase';
import { loadSettings } from '../database/settings';
import { selectLanguage } from '../domain/language';
import { createModelDownload } from '../inference/download/createModelDownload';
import { createLawLibrary } from '../law/createLawLibrary';
import { loadEntitlements } from '../purchases/loadEntitlements';
import { createResearchClient } from '../research/createResearchClient';
import type { Ports, Services } from './Services';

/** Runs the launch sequence. It waits for no network request and loads no model or law index. */
export async function openServices(ports: Ports): Promise<Services> {
  const { fileSystem, databaseDriver, device } = ports;
  await fileSystem.prepareDataDirectory();
  await fileSystem.clearTemporaryFiles();
  const database = await openDatabase(fileSystem, databaseDriver);
  const settings = await loadSettings(database, selectLanguage(device.getLocaleTags()));
  const dependencies = { ...ports, database, settings };
  const [entitlements, modelDownload] = await Promise.all([
    loadEntitlements(dependencies),
    createModelDownload(dependencies),
    stopInterruptedMessages(database),
  ]);
  const researchClient = createResearchClient(dependencies);
  const lawDependencies = { ...dependencies, researchClient };
  const lawLibrary = createLawLibrary(lawDependencies);
  return { ...lawDependencies, entitlements, modelDownload, lawLibrary };
}
