import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSampleInputs, SAMPLE_PROFILE } from '../../scripts/templates/loadSamples';
import {
  getRecipients,
  getSenderProfile,
  saveRecipient,
  saveSenderProfile,
} from '../../src/database/contacts';
import { createDocument, documentsTable } from '../../src/database/documents';
import type { FormInputs } from '../../src/domain/forms/FormDefinition';
import { loadTemplate } from '../../src/domain/templates/catalog';
import { createTestPorts } from '../support/createTestPorts';
import { readDocxXml } from '../support/readDocxXml';
import { readPdfText } from '../support/readPdfText';
import { fillField, launchApp, openTab, pressButton, renderApp } from '../support/renderApp';

const OBJECTION_ID = 'payment-order-objection';
const TWO_YEARS_MS = 2 * 366 * 24 * 3600 * 1000;

async function openNewObjection() {
  await openTab('Templates');
  await pressButton(/^Objection to a payment order/);
  await screen.findByLabelText('Creditor');
}

/** Opens the form of a stored draft that holds the template's first sample. */
async function openDraft(templateId: string, changes?: FormInputs) {
  const ports = createTestPorts();
  const inputs = createSampleInputs(await loadTemplate(templateId), changes);
  const services = await renderApp(ports, storage =>
    createDocument(storage, {
      id: 'draft',
      templateId,
      kind: 'docx',
      title: 'My draft',
      formData: { inputs, output: null },
    }),
  );
  await openTab('Templates');
  await pressButton(/^My draft/);
  await screen.findByRole('button', { name: 'Show preview' });
  return { ...services, ...ports };
}

/** Opens the form of a stored draft after the subscription has ended. */
async function openReadOnlyDraft(templateId: string) {
  const { clock } = await openDraft(templateId);
  await pressButton('Back');
  act(() => clock.advanceTime(TWO_YEARS_MS));
  await pressButton(/^My draft/);
  await screen.findByRole('button', { name: 'Show preview' });
}

async function editParagraph(oldText: RegExp, newText: string) {
  await pressButton('Edit text');
  fireEvent.changeText(await screen.findByDisplayValue(oldText), newText);
  await pressButton('Done');
  await screen.findByRole('button', { name: 'Edit text' });
}

async function chooseOption(label: string) {
  const option = await screen.findByText(label);
  await act(async () => fireEvent.press(option));
}

test('the list filters by a keyword', async () => {
  await renderApp(createTestPorts());
  await openTab('Templates');
  await fillField('Search templates', 'Schimmel');
  expect(screen.getByText('Notice of defects to the landlord')).toBeOnTheScreen();
  expect(screen.queryByText('Employment contract')).toBeNull();
});

test('submitting shows the error beside an invalid field', async () => {
  await openDraft(OBJECTION_ID, { deliveryDate: '31.2.27' });
  await pressButton('Show preview');
  expect(await screen.findByText('Enter a date such as 31.03.2027.')).toBeOnTheScreen();
});

test('a choice reveals its conditional field', async () => {
  await openDraft(OBJECTION_ID);
  expect(screen.queryByLabelText('Disputed amount (CHF)')).toBeNull();
  await chooseOption('A part of it');
  expect(await screen.findByLabelText('Disputed amount (CHF)')).toBeOnTheScreen();
});

test('an unfinished form survives a kill', async () => {
  const ports = createTestPorts();
  const { database } = await renderApp(ports);
  await openNewObjection();
  await fillField('Creditor', 'Muster AG');
  await waitFor(async () => expect(await database.countRows(documentsTable)).toBe(1));
  // A killed process cannot save while it unmounts.
  jest.spyOn(database, 'applyChanges').mockResolvedValue();
  screen.unmount();

  await launchApp(ports);
  await openTab('Templates');
  await pressButton(/^Objection to a payment order.*, \d\d\.\d\d\.\d{4}/);
  expect(await screen.findByLabelText('Creditor')).toHaveDisplayValue('Muster AG');
});

test('without an entitlement a text field cannot be changed', async () => {
  await openReadOnlyDraft(OBJECTION_ID);
  await fillField('Creditor', 'Other AG');
  expect(screen.getByLabelText('Creditor')).toHaveDisplayValue('Muster Inkasso AG');
});

test('without an entitlement the options are disabled', async () => {
  await openReadOnlyDraft(OBJECTION_ID);
  expect(screen.getByRole('radio', { name: 'A part of it' })).toBeDisabled();
});

test('without an entitlement a group has no buttons to add or remove items', async () => {
  await openReadOnlyDraft('will-draft');
  expect(screen.queryAllByRole('button', { name: /^(Add|Remove) / })).toEqual([]);
});

test('an untouched form leaves no file', async () => {
  const { database } = await renderApp(createTestPorts());
  await openNewObjection();
  await pressButton('Back');
  await screen.findByLabelText('Search templates');
  expect(await database.countRows(documentsTable)).toBe(0);
});

test('a full disk is reported and the typed text stays', async () => {
  const { database } = await openDraft(OBJECTION_ID);
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(database, 'applyChanges').mockRejectedValueOnce(new Error('ENOSPC'));
  await fillField('Creditor', 'Other AG');
  await screen.findByText('Changes not saved');
  await pressButton('OK');
  expect(await screen.findByDisplayValue('Other AG')).toBeOnTheScreen();
  warn.mockRestore();
});

test('the first sender becomes the profile', async () => {
  const { database } = await openDraft(OBJECTION_ID);
  await pressButton('Show preview');
  await screen.findByRole('button', { name: 'Export' });
  expect(await getSenderProfile(database)).toMatchObject({ name: SAMPLE_PROFILE.name });
});

test('a recipient is remembered', async () => {
  const { database } = await openDraft(OBJECTION_ID);
  await pressButton('Show preview');
  await screen.findByRole('button', { name: 'Export' });
  expect(await getRecipients(database)).toMatchObject([{ name: 'Betreibungsamt Musterstadt' }]);
});

test('a new form takes its sender from the profile', async () => {
  await renderApp(createTestPorts(), ({ database }) => saveSenderProfile(database, SAMPLE_PROFILE));
  await openNewObjection();
  expect(await screen.findByText(SAMPLE_PROFILE.name)).toBeOnTheScreen();
});

test('an earlier recipient fills the address', async () => {
  await renderApp(createTestPorts(), services =>
    saveRecipient(services, { ...SAMPLE_PROFILE, name: 'Office', town: 'Uster' }),
  );
  await openNewObjection();
  await pressButton('Earlier recipients');
  await chooseOption('Office');
  expect(await screen.findByDisplayValue('Uster')).toBeOnTheScreen();
});

test('the preview says that it is not legal advice', async () => {
  await openDraft('employment-contract');
  await pressButton('Show preview');
  expect(await screen.findByText(/not legal advice.*professional review/)).toBeOnTheScreen();
});

test('the reference translation cannot be exported', async () => {
  await openDraft(OBJECTION_ID);
  await pressButton('Show preview');
  await pressButton('Read in English');
  await screen.findByText('Objection in debt enforcement no. 2270041');
  expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
});

test('the exported DOCX holds the edited text', async () => {
  const { systemActions } = await openDraft(OBJECTION_ID);
  await pressButton('Show preview');
  await editParagraph(/Freundliche Grüsse/, 'Hochachtungsvoll');
  await pressButton('Export');
  await chooseOption('Word (DOCX)');
  await screen.findByText('15.01.2027');
  expect(systemActions.sharedFiles.map(file => readDocxXml(file.bytes))).toEqual([
    expect.stringContaining('Hochachtungsvoll'),
  ]);
});

test('declining to regenerate keeps the edited text', async () => {
  await openDraft(OBJECTION_ID);
  await pressButton('Show preview');
  await editParagraph(/Freundliche Grüsse/, 'Hochachtungsvoll');
  await pressButton('Change details');
  await fillField('Creditor', 'Other AG');
  await pressButton('Show preview');
  await screen.findByText('Replace your edited text?');
  await pressButton('Cancel');
  expect(await screen.findByText('Hochachtungsvoll')).toBeOnTheScreen();
});

test('changing the language of edited text regenerates it after a confirmation', async () => {
  await openDraft(OBJECTION_ID);
  await pressButton('Show preview');
  await editParagraph(/Freundliche Grüsse/, 'Hochachtungsvoll');
  await pressButton('Deutsch');
  await chooseOption('Italiano');
  await pressButton('Replace text');
  expect(await screen.findByText('Distinti saluti')).toBeOnTheScreen();
});

test('the default language follows a corrected recipient address', async () => {
  await openDraft(OBJECTION_ID);
  await pressButton('Show preview');
  await pressButton('Change details');
  await fillField(/office: Postcode$/, '6900');
  await pressButton('Show preview');
  expect(await screen.findByText('Distinti saluti')).toBeOnTheScreen();
});

test('a chosen language stays after the form changes', async () => {
  await openDraft(OBJECTION_ID);
  await pressButton('Show preview');
  await pressButton('Deutsch');
  await chooseOption('Italiano');
  await screen.findByText('Distinti saluti');
  await pressButton('Change details');
  await fillField('Creditor', 'Other AG');
  await pressButton('Show preview');
  expect(await screen.findByText(/creditore: Other AG/)).toBeOnTheScreen();
});

test('generating the text keeps a title that the user has set', async () => {
  await openDraft(OBJECTION_ID);
  await pressButton('Show preview');
  expect(await screen.findByRole('heading', { name: 'My draft' })).toBeOnTheScreen();
});

test('an edited will exports only as a PDF with the draft header', async () => {
  const { systemActions } = await openDraft('will-draft');
  await pressButton('Show preview');
  await editParagraph(/^Last will$/, '');
  await pressButton('Export as PDF');
  await screen.findByText(/^Copy the text by hand/);
  const texts = await Promise.all(systemActions.sharedFiles.map(file => readPdfText(file.bytes)));
  expect(texts).toEqual([
    expect.stringContaining('DRAFT – must be copied by hand, dated and signed'),
  ]);
});

test('an AI draft replaces the notes only once it is accepted', async () => {
  const { languageModel } = await openDraft('employment-contract', { duties: 'books' });
  languageModel.scriptedAnswers.push('Führen der Buchhaltung.');
  await pressButton('Draft with AI');
  await chooseOption('Deutsch');
  await screen.findByText('Führen der Buchhaltung.');
  expect(screen.getByDisplayValue('books')).toBeOnTheScreen();
  await pressButton('Use this text');
  expect(await screen.findByDisplayValue('Führen der Buchhaltung.')).toBeOnTheScreen();
});
