import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createSilentAudio } from '../../dev/voice/createSilentAudio';
import { documentContentsTable, queryDocuments } from '../../src/database/documents';
import type { Services } from '../../src/services/Services';
import { createTestPorts, type TestPorts } from '../support/createTestPorts';
import { readDocxXml } from '../support/readDocxXml';
import { readPdfText } from '../support/readPdfText';
import { fillField, launchApp, openTab, pressButton, renderApp } from '../support/renderApp';

jest.setTimeout(120_000);

const NOTES = {
  summary: 'The van was discussed.',
  decisions: ['Buy the van'],
  tasks: [{ action: 'Order it', owner: 'Anna', dueDate: 'Friday' }],
};
let ports: TestPorts;
let services: Services;

beforeEach(async () => {
  ports = createTestPorts();
  ports.audioRecorder.initialDurationSec = 80;
  ports.speechRecognizer.scriptedSessions.push('We buy the van.', 'Anna orders it by Friday.');
  services = await renderApp(ports, ({ settings }) =>
    settings.updateSettings({ speechDisclosureAcceptedAt: 1 }),
  );
  await openRecorder();
});

async function openRecorder() {
  await openTab('Tools');
  await pressButton(/^Recorder,/);
}

async function startRecording() {
  await pressButton('Start recording');
  await screen.findByText('1:20');
}

function waitUntilSaved(text: string) {
  return waitFor(async () => {
    const [content] = await services.database.findRows(documentContentsTable);
    expect(content?.body).toContain(text);
  });
}

async function recordAndTranscribe() {
  await startRecording();
  await pressButton('Finish recording');
  await waitUntilSaved('Anna orders it');
}

async function recordWithFailedSegment() {
  ports.speechRecognizer.scriptedSessions.splice(1, 0, { failure: 'interrupted' });
  await startRecording();
  await pressButton('Finish recording');
  await waitUntilSaved('We buy the van.');
  await pressButton('OK');
}

async function createNotes() {
  ports.languageModel.scriptedAnswers.push(JSON.stringify(NOTES));
  await pressButton('Create notes');
  await waitUntilSaved(NOTES.summary);
}

async function waitForSharedBytes() {
  await waitFor(() => expect(ports.systemActions.sharedFiles).toHaveLength(1), { timeout: 90_000 });
  return ports.systemActions.sharedFiles[0]?.bytes ?? new Uint8Array();
}

test('the body holds the notes and the transcript as Markdown', async () => {
  await recordAndTranscribe();
  await createNotes();
  const body = [
    '## Summary',
    NOTES.summary,
    '## Decisions',
    '- Buy the van',
    '## Tasks',
    '- [ ] Order it (Anna, Friday)',
    '## Transcript',
    '**0:00** We buy the van.',
    '**0:45** Anna orders it by Friday.',
  ].join('\n\n');
  expect(await services.database.findRows(documentContentsTable)).toMatchObject([{ body }]);
});

test('the notes are exported as DOCX', async () => {
  await recordAndTranscribe();
  await createNotes();
  await pressButton('Export');
  await pressButton(/^Word/);
  expect(readDocxXml(await waitForSharedBytes())).toContain('Order it (Anna, Friday)');
});

test('the copy in the notebook ends with the tasks as a checklist', async () => {
  await recordAndTranscribe();
  await createNotes();
  await pressButton('More actions');
  await pressButton('Copy notes to the notebook');
  await screen.findByText('Saved to Files');
  const [note] = await queryDocuments(services.database, { kinds: ['note'], limit: 1 });
  const content = await services.database.findRow(documentContentsTable, note?.id ?? '');
  expect(content?.body).toMatch(/- \[ \] Order it \(Anna, Friday\)$/);
});

describe('speech in another language than the UI', () => {
  beforeEach(async () => {
    await pressButton(/^Spoken language/);
    await pressButton('Deutsch');
    await recordAndTranscribe();
  });

  async function createGermanNotes() {
    const summary = 'Wir haben über den Kauf gesprochen, und er ist beschlossen.';
    ports.languageModel.scriptedAnswers.push(JSON.stringify({ summary, decisions: [], tasks: [] }));
    await pressButton('Create notes');
    await pressButton(/^Deutsch/);
    await waitUntilSaved(summary);
  }

  test('the model is asked for notes in the chosen language', async () => {
    await createGermanNotes();
    expect(ports.languageModel.requests[0]?.messages[0]?.content).toContain('Deutsch');
  });

  test('the headings of the export are in the language of the notes', async () => {
    await createGermanNotes();
    await pressButton('Export');
    await pressButton(/^Word/);
    expect(readDocxXml(await waitForSharedBytes())).toMatch(/Zusammenfassung.*>Transkript</s);
  });

  test('the spoken language is offered again after a relaunch', async () => {
    await screen.unmountAsync();
    await launchApp(ports);
    await openRecorder();
    expect(await screen.findByText('Deutsch')).toBeOnTheScreen();
  });
});

test('a transcript that a full disk refused is saved on leaving', async () => {
  await recordAndTranscribe();
  await pressButton('Edit');
  const logSpy = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(services.database, 'applyChanges').mockRejectedValueOnce(new Error('ENOSPC'));
  await fillField('0:00–0:45', 'We lease the van.');
  await pressButton('OK');
  logSpy.mockRestore();
  await pressButton('Back');
  await screen.findByRole('button', { name: 'Start recording' });
  expect(await queryDocuments(services.database, { searchText: 'lease', limit: 1 })).toHaveLength(
    1,
  );
});

test('the exported PDF marks a gap', async () => {
  await recordWithFailedSegment();
  await createNotes();
  await pressButton('Export');
  await pressButton(/^PDF/);
  expect(await readPdfText(await waitForSharedBytes())).toContain('0:45 [Gap until 1:20]');
});

test('a gap is transcribed again from the file', async () => {
  await recordWithFailedSegment();
  await pressButton('Transcribe the gaps');
  expect(await screen.findByText('Anna orders it by Friday.')).toBeOnTheScreen();
});

test('transcribing again uses the chosen language', async () => {
  await recordAndTranscribe();
  await pressButton('More actions');
  await pressButton('Transcribe again');
  await pressButton('Français');
  await waitUntilSaved('**0:45** Quel est');
  expect(screen.getAllByText(/^Quel est le délai/)).toHaveLength(2);
});

test('a corrected transcript is found in Files', async () => {
  await recordAndTranscribe();
  await pressButton('Edit');
  await fillField('0:00–0:45', 'We lease the lorry.');
  await waitFor(async () =>
    expect(await queryDocuments(services.database, { searchText: 'lorry', limit: 5 })).toHaveLength(
      1,
    ),
  );
});

test('the shared audio holds the parts before and after a pause', async () => {
  await startRecording();
  await pressButton('Pause');
  await pressButton('Resume');
  await screen.findByText('2:40');
  await pressButton('Finish recording');
  await waitUntilSaved('2:15');
  await pressButton('More actions');
  await pressButton('Share audio');
  expect(await waitForSharedBytes()).toHaveLength(createSilentAudio(160).length);
});

test('a phone call pauses the recording with an explanation', async () => {
  await startRecording();
  await act(async () => ports.audioRecorder.interruptRecording());
  expect(screen.getByText(/^The recording was interrupted/)).toBeOnTheScreen();
});

test('a recording that was never finished is playable after a relaunch', async () => {
  await startRecording();
  await screen.unmountAsync();
  await launchApp(ports);
  await openRecorder();
  await pressButton(/^Recording 08\.01\.2027/);
  expect(await screen.findByText('0:00 / 1:20')).toBeOnTheScreen();
});

test('a time in the transcript plays the audio from there', async () => {
  await recordAndTranscribe();
  await pressButton('Play from 0:45');
  await waitFor(() => expect(ports.audioPlayer.playedDurationsSec.map(Math.round)).toEqual([35]));
});

test('a screen reader can seek', async () => {
  await recordAndTranscribe();
  await fireEventAsync(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByText('0:15 / 1:20')).toBeOnTheScreen();
});

test('a task is edited without its Markdown marker and stays a task', async () => {
  await recordAndTranscribe();
  await createNotes();
  await pressButton('Edit');
  await fireEventAsync.changeText(
    await screen.findByDisplayValue('Order it (Anna, Friday)'),
    'Lease it',
  );
  await waitUntilSaved('- [ ] Lease it');
});

test('stopping the notes stores none', async () => {
  ports.languageModel.isWaitingForAbort = true;
  await recordAndTranscribe();
  await pressButton('Create notes');
  await pressButton('Stop');
  expect(await screen.findByRole('button', { name: 'Create notes' })).toBeOnTheScreen();
});

test('Android 12 records without starting a transcription', async () => {
  ports.speechRecognizer.supportsFiles = false;
  await startRecording();
  await pressButton('Finish recording');
  await screen.findByText('0:00 / 1:20');
  expect(ports.speechRecognizer.requests).toEqual([]);
});

test('a denied microphone creates no recording', async () => {
  ports.audioRecorder.permission = 'denied';
  await pressButton('Start recording');
  await screen.findByText('Access needed');
  expect(await queryDocuments(services.database, { limit: 1 })).toEqual([]);
});

test('recording is refused on a nearly full disk', async () => {
  ports.device.freeStorageBytes = 1e6;
  await pressButton('Start recording');
  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
});
