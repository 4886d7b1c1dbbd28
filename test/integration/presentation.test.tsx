import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { strToU8, unzipSync } from 'fflate';
import { createDocument, queryDocuments } from '../../src/database/documents';
import { createSlide } from '../../src/domain/presentation/Presentation';
import { storeNewPresentation } from '../../src/features/presentation/presentationStorage';
import { readPptx } from '../../src/formats/pptx/readPptx';
import { createPptxWithShape } from '../support/createPptx';
import { createTestPorts } from '../support/createTestPorts';
import { drawPageImage } from '../support/drawPageImage';
import type { FakeSystemActions } from '../support/FakeSystemActions';
import { openFiles } from '../support/files';
import { fillField, launchApp, openTab, pressButton, renderApp } from '../support/renderApp';

const TWO_YEARS_MS = 2 * 365 * 24 * 60 * 60 * 1000;
const SLIDES = [
  createSlide({ layout: 'twoColumns', title: 'Costs', text: 'Rent', rightText: 'Heating' }),
  createSlide({ title: 'Plan', notes: 'Speak slowly' }),
];

async function openList(ports = createTestPorts()) {
  const services = await renderApp(ports, async storage => {
    await storeNewPresentation(storage, 'Meeting', SLIDES);
    await createDocument(storage, {
      id: 'note',
      kind: 'note',
      title: 'Minutes',
      body: '## Tasks\n\n- Call Anna',
    });
  });
  await openTab('Tools');
  await pressButton(/^Presentations,/);
  return { ...ports, database: services.database };
}

async function openEditor() {
  const app = await openList();
  await pressButton(/^Meeting/);
  await screen.findByText('Slide 1 of 2');
  return app;
}

/** Waits for the last autosave, which would otherwise outlive the test. */
async function closeEditor() {
  await pressButton('Back');
  await screen.findByRole('button', { name: 'Import PPTX' });
}

async function sharePptx(systemActions: FakeSystemActions): Promise<Uint8Array> {
  await pressButton('Share and manage');
  await pressButton('Share as PowerPoint file (PPTX)');
  await waitFor(() => expect(systemActions.sharedFiles).toHaveLength(1));
  return systemActions.sharedFiles[0].bytes;
}

test('a new presentation is shared with its text and notes', async () => {
  const { systemActions } = await openList();
  await pressButton('New presentation');
  await fillField('Title', 'Offer');
  await fillField('Speaker notes', 'Greet everyone');
  expect(await readPptx(await sharePptx(systemActions))).toMatchObject({
    slides: [{ title: 'Offer', notes: 'Greet everyone' }],
  });
  await closeEditor();
});

test('a new presentation that is left blank is deleted', async () => {
  const { database } = await openList();
  await pressButton('New presentation');
  await screen.findByText('Slide 1 of 1');
  await closeEditor();
  await waitFor(async () =>
    expect(await queryDocuments(database, { kinds: ['pptx'], limit: 5 })).toMatchObject([
      { title: 'Meeting' },
    ]),
  );
});

test('a new presentation with text is kept', async () => {
  await openList();
  await pressButton('New presentation');
  await fillField('Title', 'Offer');
  await closeEditor();
  await pressButton(/^Offer/);
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Offer');
});

test('a picked image is in the shared file', async () => {
  const { imagePicker, systemActions } = await openEditor();
  imagePicker.imagesToPick = [await drawPageImage('Plan')];
  await pressButton('Image');
  await pressButton('Choose image');
  await screen.findByLabelText('Remove image');
  expect(Object.keys(unzipSync(await sharePptx(systemActions)))).toContainEqual(
    expect.stringMatching(/\.jpe?g$/),
  );
  await closeEditor();
});

test('an edit is stored without a save button', async () => {
  await openEditor();
  await fillField('Title', 'Budget');
  await closeEditor();
  await pressButton(/^Meeting/);
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Budget');
});

test('an edit survives a kill while the editor is open', async () => {
  const app = await openEditor();
  await fillField('Title', 'Budget');
  await waitFor(async () =>
    expect(await queryDocuments(app.database, { searchText: 'budget', limit: 1 })).toHaveLength(1),
  );
  await screen.unmountAsync();
  await launchApp(app);
  await openTab('Files');
  await pressButton(/^Meeting/);
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Budget');
});

test('a save on a full disk is reported', async () => {
  const { database } = await openEditor();
  const logSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(database, 'applyChanges').mockRejectedValueOnce(new Error('ENOSPC'));
  await fillField('Title', 'Budget');
  expect(await screen.findByText('Changes not saved')).toBeOnTheScreen();
  logSpy.mockRestore();
  await pressButton('Close');
  await closeEditor();
});

test('a slide moves later', async () => {
  await openEditor();
  await pressButton('Move slide later');
  expect(screen.getByLabelText('Slide 2: Costs')).toBeSelected();
  await closeEditor();
});

test('undo restores a deleted slide', async () => {
  await openEditor();
  await pressButton('Delete slide');
  await pressButton('Undo');
  expect(screen.getByLabelText('Slide 1: Costs')).toBeSelected();
  await closeEditor();
});

test('undo selects the slide that it changes', async () => {
  await openEditor();
  await fillField('Title', 'Budget');
  await pressButton('Slide 2: Plan');
  await pressButton('Undo');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Costs');
  await closeEditor();
});

test('a change from two columns to one keeps both texts', async () => {
  await openEditor();
  await pressButton('Bullets');
  expect(screen.getByLabelText('Bullet points')).toHaveProp('value', 'Rent\nHeating');
  await closeEditor();
});

test('a chosen theme stays selected', async () => {
  await openEditor();
  await pressButton('Theme');
  await pressButton('Midnight');
  await closeEditor();
  await pressButton(/^Meeting/);
  await pressButton('Theme');
  expect(await screen.findByLabelText('Midnight')).toBeSelected();
});

test('the presenter shows the notes only on request', async () => {
  await openEditor();
  await pressButton('Present');
  await pressButton('Next slide');
  expect(screen.queryByText('Speak slowly')).toBeNull();
  await pressButton('Speaker notes');
  expect(screen.getByText('Speak slowly')).toBeOnTheScreen();
});

test('a swipe to the left presents the next slide', async () => {
  await openEditor();
  await pressButton('Present');
  fireEvent(screen.getByTestId('slide-stage'), 'responderGrant', { nativeEvent: { pageX: 300 } });
  fireEvent(screen.getByTestId('slide-stage'), 'responderRelease', { nativeEvent: { pageX: 100 } });
  expect(screen.getByText('Slide 2 of 2')).toBeOnTheScreen();
});

test('the screen stays awake only while presenting', async () => {
  const { device } = await openEditor();
  await pressButton('Present');
  expect(device.keepAwakeCount).toBe(1);
  await pressButton('End presentation');
  expect(device.keepAwakeCount).toBe(0);
});

test('an import says what it omitted', async () => {
  const { systemActions } = await openList();
  systemActions.fileToPick = {
    name: 'Offer.pptx',
    bytes: await createPptxWithShape('<p:pic><a:blip/></p:pic>'),
  };
  await pressButton('Import PPTX');
  expect(await screen.findByText(/Images: slide 1/)).toBeOnTheScreen();
  await pressButton('Close');
  await closeEditor();
});

test('an import from Files opens the file picker without a further tap', async () => {
  const { systemActions } = await openFiles([]);
  systemActions.fileToPick = { name: 'Offer.pptx', bytes: await createPptxWithShape('') };
  await pressButton('Import a file');
  await pressButton('PowerPoint file');
  await pressButton('OK');
  expect(await screen.findByText('Slide 1 of 1')).toBeOnTheScreen();
  await closeEditor();
});

test('a damaged file is refused with the cause', async () => {
  const { systemActions } = await openList();
  systemActions.fileToPick = { name: 'Offer.pptx', bytes: strToU8('PK') };
  await pressButton('Import PPTX');
  expect(await screen.findByText(/The file is damaged/)).toBeOnTheScreen();
});

test('the model drafts slides with notes from a topic', async () => {
  const { languageModel } = await openList();
  const slides = [{ heading: 'Prices', bullets: ['By the hour'], notes: 'Explain the rate.' }];
  languageModel.scriptedAnswers.push(JSON.stringify({ title: 'Cleaning', slides }));
  await pressButton('Draft from a topic or file');
  await fillField('What is the presentation about?', 'My cleaning business');
  await pressButton('Draft with AI');
  await pressButton('Slide 2: Prices');
  expect(screen.getByLabelText('Speaker notes')).toHaveDisplayValue('Explain the rate.');
});

test('a device without the model builds slides from the headings of a file', async () => {
  const ports = createTestPorts();
  ports.device.totalMemoryBytes = 4e9;
  await openList(ports);
  await pressButton('Draft from a topic or file');
  await pressButton('Use a file instead');
  await pressButton(/^Minutes/);
  await pressButton('Use headings and lists');
  expect(await screen.findByLabelText('Slide 2: Tasks')).toBeOnTheScreen();
});

test('Make slides in the recorder drafts from that recording', async () => {
  const ports = createTestPorts();
  ports.audioRecorder.initialDurationSec = 20;
  ports.speechRecognizer.scriptedSessions.push('We buy the van.');
  await renderApp(ports, ({ settings }) =>
    settings.updateSettings({ speechDisclosureAcceptedAt: 1 }),
  );
  await openTab('Tools');
  await pressButton(/^Recorder,/);
  await pressButton('Start recording');
  await screen.findByText('0:20');
  await pressButton('Finish recording');
  await screen.findByRole('button', { name: 'Create notes', disabled: false });
  await pressButton('More actions');
  await pressButton('Make slides');
  await pressButton('Draft with AI');
  await screen.findByText(/^Slide 1 of/);
  expect(ports.languageModel.requests[0].messages[1].content).toContain('We buy the van.');
});

test('a presentation is read-only once the entitlement has expired', async () => {
  const { clock } = await openList();
  clock.advanceTime(TWO_YEARS_MS);
  await pressButton(/^Meeting/);
  expect(await screen.findByLabelText('Title')).toHaveProp('editable', false);
});
