import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { AppDatabase } from '../../src/database/AppDatabase';
import {
  documentContentsTable,
  queryDocuments,
  updateDocument,
} from '../../src/database/documents';
import { openFiles, readSharedText } from '../support/files';
import { readDocxXml } from '../support/readDocxXml';
import { readPdfText } from '../support/readPdfText';
import { fillField, launchApp, openTab, pressButton, pressControl } from '../support/renderApp';

const TWO_YEARS_MS = 730 * 24 * 3600 * 1000;

async function openNewNote() {
  const app = await openFiles([]);
  await openTab('Tools');
  await pressButton(/^Notebook,/);
  await pressButton('New note');
  await screen.findByLabelText('Line 1');
  return app;
}

async function openNote(body: string) {
  const app = await openFiles([{ id: 'note', kind: 'note', title: 'Moving', body }]);
  await pressButton(/^Moving,/);
  await screen.findByDisplayValue('Moving');
  return app;
}

async function expectStoredBody(database: AppDatabase, body: string) {
  await waitFor(async () =>
    expect(await database.findRows(documentContentsTable)).toMatchObject([{ body }]),
  );
}

test('a new note with a heading and a checklist is saved while it stays open', async () => {
  const { database } = await openNewNote();
  await pressButton('Heading');
  await fillField('Line 1', 'Moving\n');
  await pressButton('Checklist');
  await fillField('Line 2', 'Boxes\nKeys');
  await expectStoredBody(database, '## Moving\n- [ ] Boxes\n- [ ] Keys');
});

test('a new note without text is not stored', async () => {
  await openNewNote();
  await pressButton('Checklist');
  await pressButton('Back');
  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

test('ticking an item changes nothing else of a saved answer', async () => {
  const answer =
    '**30 days** ([OR](https://fedlex.admin.ch))\n\n| a | b |\n|---|---|\n| 1 | 2 |\n\n';
  const { database } = await openNote(`${answer}- [ ] Object`);
  await pressControl('checkbox', 'Object');
  await expectStoredBody(database, `${answer}- [x] Object`);
});

test('a formatted line is edited without its Markdown', async () => {
  await openNote('Within **30 days**');
  fireEvent.press(screen.getByText('30 days'));
  expect(screen.getByLabelText('Line 1')).toHaveDisplayValue('Within 30 days');
});

test('Backspace at the start of a line joins it to the previous one', async () => {
  await openNote('Key\nring');
  const input = screen.getByLabelText('Line 2');
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 0, end: 0 } } });
  fireEvent(input, 'keyPress', { nativeEvent: { key: 'Backspace' }, preventDefault: jest.fn() });
  expect(screen.getByLabelText('Line 1')).toHaveDisplayValue('Keyring');
});

test('undo restores deleted text', async () => {
  await openNote('Keys');
  await fillField('Line 1', '');
  await pressButton('Undo');
  expect(screen.getByLabelText('Line 1')).toHaveDisplayValue('Keys');
});

test('dictation continues the note', async () => {
  const { database, speechRecognizer } = await openNote('Keys');
  speechRecognizer.scriptedSessions.push('Call the caretaker');
  await pressButton('Dictate');
  await pressButton(/^On this device only/);
  await expectStoredBody(database, 'Keys\nCall the caretaker');
});

test('an edit keeps a title that was changed outside the editor', async () => {
  const app = await openNote('Keys');
  await act(() => updateDocument(app, 'note', { title: 'New flat' }));
  await fillField('Line 1', 'Boxes');
  await expectStoredBody(app.database, 'Boxes');
  expect(await queryDocuments(app.database, { limit: 1 })).toMatchObject([{ title: 'New flat' }]);
});

test('a note can be pinned', async () => {
  const { database } = await openNote('Keys');
  await pressButton('More actions');
  await pressButton('Pin to top');
  await waitFor(async () =>
    expect(await queryDocuments(database, { limit: 1 })).toMatchObject([{ isPinned: true }]),
  );
});

test.each([
  ['PDF', readPdfText],
  ['Word', readDocxXml],
])('the %s export has the text that was just typed', async (format, readText) => {
  const { systemActions } = await openNote('Keys');
  await fillField('Line 1', 'Договор Marjanović');
  await pressButton('Export');
  await pressButton(new RegExp(`^${format}.*, To `));
  expect(await readSharedText(systemActions, readText)).toContain('Договор Marjanović');
});

test('a note is listed after a kill in the background', async () => {
  const app = await openNewNote();
  await fillField('Line 1', 'Keys');
  await act(async () => app.appLifecycle.setState('background'));
  await expectStoredBody(app.database, 'Keys');
  await screen.unmountAsync();
  await launchApp(app);
  await openTab('Files');
  expect(await screen.findByRole('button', { name: /^Keys,/ })).toBeOnTheScreen();
});

test('text that a full disk refused is saved on leaving', async () => {
  const { database } = await openNewNote();
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(database, 'applyChanges').mockRejectedValueOnce(new Error('ENOSPC'));
  await fillField('Line 1', 'Keys');
  await screen.findByText('Changes not saved');
  await pressButton('OK');
  await pressButton('Back');
  await expectStoredBody(database, 'Keys');
  warn.mockRestore();
});

test('an edit after the entitlement has expired opens the paywall', async () => {
  const { clock } = await openNote('- [ ] Keys');
  act(() => clock.advanceTime(TWO_YEARS_MS));
  await pressControl('checkbox', 'Keys');
  expect(await screen.findByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
});
