import { act, screen, waitFor } from '@testing-library/react-native';
import { createDocument, type NewDocument } from '../../src/database/documents';
import type { Services } from '../../src/services/Services';
import { createTestPorts } from './createTestPorts';
import type { FakeSystemActions, NamedFile } from './FakeSystemActions';
import { openTab, renderApp } from './renderApp';

/** Launches the app on the Files tab, after storing documents and running prepareServices. */
export async function openFiles(
  documents: NewDocument[],
  prepareServices?: (services: Services) => Promise<unknown>,
) {
  const ports = createTestPorts();
  const services = await renderApp(ports, async storage => {
    for (const document of documents) await createDocument(storage, document);
    await prepareServices?.(storage);
  });
  await openTab('Files');
  await screen.findByLabelText('Search files');
  return { ...services, ...ports };
}

export function waitForSharedFile({ sharedFiles }: FakeSystemActions): Promise<NamedFile> {
  return waitFor(() => {
    const [file] = sharedFiles;
    if (!file) throw new Error('sharedFiles is empty');
    return file;
  });
}

/** Runs readText inside act, because the app's lists keep updating on timers meanwhile. */
export async function readSharedText(
  systemActions: FakeSystemActions,
  readText: (bytes: Uint8Array) => string | Promise<string>,
): Promise<string> {
  const { bytes } = await waitForSharedFile(systemActions);
  return await act(async () => readText(bytes));
}
