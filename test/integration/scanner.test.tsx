import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocument, getDocumentDirectory, queryDocuments } from '../../src/database/documents';
import { TEMPORARY_DIRECTORY } from '../../src/ports/FileSystem';
import { createTestPorts, type TestPorts } from '../support/createTestPorts';
import { drawPageImage } from '../support/drawPageImage';
import { LONG_WAIT } from '../support/longWait';
import { createTextPdf } from '../support/pdfFixtures';
import { readPdfText } from '../support/readPdfText';
import { fillField, launchApp, openTab, pressButton, renderApp } from '../support/renderApp';

jest.setTimeout(240_000);

const INVOICE = 'Rechnung über CHF 480.00';
let ports: TestPorts;

beforeEach(() => {
  ports = createTestPorts();
});

async function openScanner() {
  const services = await renderApp(ports);
  await openTab('Tools');
  await pressButton(/^Scanner,/);
  return services;
}

async function photographInvoice() {
  ports.camera.photos.push(await drawPageImage(INVOICE));
  const services = await openScanner();
  await pressButton('Photograph page');
  await screen.findByRole('button', { name: 'Read and save 1 page', disabled: false });
  return services;
}

async function finishScan() {
  await pressButton(/^Read and save/);
  await screen.findByRole('button', { name: 'Understand this letter' }, LONG_WAIT);
}

test('a photographed page is found in Files by its text', async () => {
  const { database } = await photographInvoice();
  await finishScan();
  expect(await queryDocuments(database, { searchText: 'rechnung 480', limit: 5 })).toMatchObject([
    { kind: 'scan' },
  ]);
});

test('scanning leaves no photo in the temporary directory', async () => {
  await photographInvoice();
  expect(await ports.fileSystem.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
});

test('a picked photo replaces the camera, ready to be rotated', async () => {
  ports.imagePicker.imagesToPick = [await drawPageImage(INVOICE)];
  await openScanner();
  await pressButton('Photos');
  await screen.findByRole('button', { name: 'Read and save 1 page', disabled: false });
  expect(screen.getByRole('button', { name: /^Rotate/ })).toBeOnTheScreen();
});

test('the letter assistant opens the photo picker directly', async () => {
  ports.imagePicker.imagesToPick = [await drawPageImage(INVOICE)];
  await renderApp(ports);
  await pressButton(/^Understand a letter/);
  await pressButton(/^Choose (a )?photo/);
  expect(
    await screen.findByRole('button', { name: 'Read and save 1 page', disabled: false }),
  ).toBeOnTheScreen();
});

test('picked photos and an imported PDF become pages in the chosen order', async () => {
  ports.imagePicker.imagesToPick = [await drawPageImage('Seite aus der Galerie')];
  ports.systemActions.fileToPick = {
    name: 'a.pdf',
    bytes: await createTextPdf(['Seite aus der Datei']),
  };
  const { database } = await openScanner();
  await pressButton('Photos');
  await screen.findByRole('button', { name: 'Read and save 1 page', disabled: false });
  await pressButton('PDF');
  await screen.findByRole('button', { name: 'Read and save 2 pages', disabled: false }, LONG_WAIT);
  await pressButton('Page 2');
  await pressButton('Move page earlier');
  await finishScan();

  const [summary] = await queryDocuments(database, { limit: 1 });
  expect((await getDocument(database, summary?.id ?? ''))?.body).toBe(
    'Seite aus der Datei\fSeite aus der Galerie',
  );
});

test('a correction reaches the text layer of the shared PDF', async () => {
  await photographInvoice();
  await finishScan();
  await pressButton('Correct');
  await fillField('Text of page 1', 'Rechnung über CHF 430.00');
  await pressButton('Done');
  await pressButton('Share as PDF');

  await waitFor(() => expect(ports.systemActions.sharedFiles).toHaveLength(1), LONG_WAIT);
  await screen.findByRole('button', { name: 'Share as PDF', disabled: false });
  expect(await readPdfText(ports.systemActions.sharedFiles[0]?.bytes ?? new Uint8Array())).toBe(
    'Rechnung über CHF 430.00',
  );
});

test('the key details omit an amount that the model invented', async () => {
  await photographInvoice();
  await finishScan();
  const amounts = [
    { label: 'Rechnung', amount: 'CHF 480.00' },
    { label: 'Gebühr', amount: 'CHF 20.00' },
  ];
  ports.languageModel.scriptedAnswers.push(
    JSON.stringify({ sender: '', date: '', subject: '', amounts, iban: '', requestedAction: '' }),
  );
  await pressButton('Extract with AI');

  await screen.findByRole('button', { name: 'CHF 480.00, Rechnung' });
  expect(screen.queryByText('CHF 20.00')).toBeNull();
});

test('a photo survives a kill before recognition', async () => {
  await photographInvoice();
  screen.unmount();
  const { database } = await launchApp(ports);
  const [summary] = await queryDocuments(database, { limit: 1 });
  const pagePaths = await ports.fileSystem.listFiles(
    getDocumentDirectory(summary?.id ?? 'missing'),
  );
  expect(pagePaths).toEqual([expect.stringMatching(/\.jpg$/)]);
});

test('discarding an unfinished scan deletes it', async () => {
  const { database } = await photographInvoice();
  await pressButton('Back');
  await pressButton('Discard the pages');
  await screen.findByRole('tab', { name: 'Tools' });
  expect(await queryDocuments(database, { limit: 1 })).toEqual([]);
});

test('a denied camera permission links to the system settings', async () => {
  Object.assign(ports.camera, { permission: 'undetermined', permissionAnswer: 'denied' });
  await openScanner();
  await pressButton('Turn on camera');
  await pressButton('Open system settings');
  await waitFor(() => expect(ports.systemActions.appSettingsOpenCount).toBe(1));
});

test('the camera starts on returning from the settings with the permission', async () => {
  ports.camera.permission = 'denied';
  await openScanner();
  await screen.findByText('No access to the camera');
  ports.camera.permission = 'granted';
  await act(async () => ports.appLifecycle.setState('active'));
  expect(await screen.findByRole('button', { name: 'Photograph page' })).toBeOnTheScreen();
});
