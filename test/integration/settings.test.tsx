import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { updateRow } from '../../src/database/changes';
import { getSenderProfile } from '../../src/database/contacts';
import { messagesTable } from '../../src/database/conversations';
import { createDocument } from '../../src/database/documents';
import { entitlementsTable } from '../../src/database/entitlements';
import type { Services } from '../../src/services/Services';
import { COLORS } from '../../src/ui/theme';
import { createTestPorts, type TestPorts } from '../support/createTestPorts';
import { PASSWORD, renderUnlockedApp, submitPassword, suspendApp } from '../support/lock';
import { fillField, launchApp, openTab, pressButton, renderApp } from '../support/renderApp';
import { readUserData, storeConversation } from '../support/userData';

let ports: TestPorts;

beforeEach(() => {
  ports = createTestPorts();
});

async function openSettings(): Promise<Services> {
  const services = await renderApp(ports, storage =>
    createDocument(storage, { id: 'note', kind: 'note', title: 'Lease notes' }),
  );
  await openTab('Settings');
  return services;
}

async function exportAllData() {
  await pressButton('Export all data');
  await pressButton('Create ZIP file');
  await pressButton('Save or share');
  await waitFor(() => expect(ports.systemActions.sharedFiles).toHaveLength(1));
  return ports.systemActions.sharedFiles[0];
}

async function deleteAllData() {
  await pressButton('Delete all data');
  await fillField('Type DELETE to confirm', 'Delete ');
  await pressButton('Delete permanently');
  await screen.findByRole('tab', { name: 'Settings' });
}

describe('preferences', () => {
  test('the language applies at once and survives a restart', async () => {
    await openSettings();
    await pressButton(/^Language/);
    await pressButton('Deutsch');
    await screen.findByRole('tab', { name: 'Einstellungen' });
    screen.unmount();
    await launchApp(ports);
    expect(await screen.findByRole('tab', { name: 'Einstellungen' })).toBeVisible();
  });

  test('the dark appearance applies at once', async () => {
    await openSettings();
    await pressButton(/^Appearance/);
    await pressButton('Dark');
    await screen.findByRole('button', { name: 'Appearance, Dark' });
    expect(screen.getByText('General')).toHaveStyle({ color: COLORS.dark.text });
  });

  test('the switch allows server speech recognition', async () => {
    const { settings } = await openSettings();
    fireEvent(await screen.findByLabelText('Allow online speech recognition'), 'valueChange', true);
    await waitFor(() => expect(settings.store.getState().serverSpeechAllowed).toBe(true));
  });
});

describe('sender details', () => {
  async function saveField(label: RegExp, text: string) {
    await pressButton(/^Sender details/);
    await fillField(label, text);
    await pressButton('Save');
  }

  test('an IBAN is stored in its electronic form', async () => {
    const { database } = await openSettings();
    await saveField(/^IBAN/, 'ch93 0076 2011 6238 5295 7');
    await screen.findByRole('tab', { name: 'Settings' });
    expect(await getSenderProfile(database)).toMatchObject({ iban: 'CH9300762011623852957' });
  });

  test('text that is no VAT number is refused', async () => {
    await openSettings();
    await saveField(/^VAT number/, 'none');
    expect(await screen.findByRole('alert')).toHaveTextContent(/leave the field empty/);
  });

  test('a VAT number with its suffix is stored', async () => {
    const { database } = await openSettings();
    await saveField(/^VAT number/, 'CHE-123.456.788 MWST');
    await screen.findByRole('tab', { name: 'Settings' });
    expect(await getSenderProfile(database)).toMatchObject({ vatNumber: 'CHE-123.456.788 MWST' });
  });

  test('an invalid IBAN is refused', async () => {
    await openSettings();
    await saveField(/^IBAN/, 'CH00 1234');
    expect(await screen.findByRole('alert')).toHaveTextContent(/IBAN/);
  });
});

describe('data', () => {
  test('an export is imported on a new phone', async () => {
    await openSettings();
    const newPorts = createTestPorts();
    newPorts.systemActions.fileToPick = await exportAllData();
    screen.unmount();

    await renderApp(newPorts);
    await openTab('Settings');
    await pressButton('Import data');
    await pressButton('Choose ZIP file');
    await screen.findByText(/Chats and files added: 1/);
    await pressButton('Done');
    await openTab('Files');

    expect(await screen.findByText('Lease notes')).toBeVisible();
  });

  test('an exported chat includes the warning about an unsupported figure', async () => {
    await renderApp(ports, async ({ database }) => {
      await storeConversation(database, { id: 'chat', title: 'Rent', texts: ['When?', 'Soon.'] });
      await database.applyChanges(
        updateRow(messagesTable, 'chat-1', { unsupportedFigures: ['45 days'] }),
      );
    });
    await openTab('Settings');

    const { bytes } = await exportAllData();

    expect(strFromU8(unzipSync(bytes)['chats/2027-01-08 Rent.txt'])).toContain('45 days');
  });

  test('a foreign file is refused with an explanation', async () => {
    ports.systemActions.fileToPick = { name: 'photo.zip', bytes: new Uint8Array(100) };
    await openSettings();
    await pressButton('Import data');
    await pressButton('Choose ZIP file');
    expect(await screen.findByRole('alert')).toHaveTextContent(/not an export from this app/);
  });

  test('export asks for the password when the lock is enabled', async () => {
    await renderUnlockedApp(ports);
    await openTab('Settings');
    await pressButton('Export all data');
    await pressButton('Create ZIP file');
    await submitPassword(PASSWORD, 'Continue');
    expect(await screen.findByRole('button', { name: 'Save or share' })).toBeVisible();
  });

  test('delete-all is disabled until DELETE is typed', async () => {
    await openSettings();
    await pressButton('Delete all data');
    await fillField('Type DELETE to confirm', 'DELET');
    expect(screen.getByRole('button', { name: 'Delete permanently' })).toBeDisabled();
  });

  test('delete-all keeps the stored entitlement', async () => {
    const { database } = await openSettings();
    await deleteAllData();
    expect(await database.countRows(entitlementsTable)).toBe(1);
  });
});

describe('after the entitlement has expired', () => {
  const TWO_YEARS_MINUTES = 2 * 365 * 24 * 60;

  async function openExpiredSettings() {
    const services = await openSettings();
    await screen.findByText('General');
    await suspendApp(ports, TWO_YEARS_MINUTES);
    expect(services.entitlements.isAllowed('export')).toBe(false);
    return services;
  }

  test('export-all works', async () => {
    await openExpiredSettings();
    expect(await exportAllData()).toMatchObject({ mimeType: 'application/zip' });
  });

  test('delete-all works', async () => {
    const services = await openExpiredSettings();
    await deleteAllData();
    expect(await readUserData(services)).toEqual({});
  });
});

describe('about the app', () => {
  test.each([
    ['Disclaimer', 'Information, not legal advice'],
    ['Privacy statement', 'When the app goes online'],
    ['Licences and sources', 'MET Norway'],
  ])('"%s" shows "%s"', async (rowName, expectedText) => {
    await openSettings();
    await pressButton(rowName);
    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('a component opens its licence text', async () => {
    await openSettings();
    await pressButton('Licences and sources');
    await pressButton('llama.cpp, MIT');
    expect(await screen.findByText(/The ggml authors/)).toBeVisible();
  });
});
