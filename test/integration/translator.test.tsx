import { screen } from '@testing-library/react-native';
import { queryDocuments } from '../../src/database/documents';
import { InferenceError } from '../../src/inference/InferenceError';
import { drawPageImage } from '../support/drawPageImage';
import { openFiles } from '../support/files';
import { fillField, openTab, pressButton } from '../support/renderApp';

jest.setTimeout(120_000);

const SOURCE_TEXT = 'Zahlen Sie CHF 1’234.50 bis 31.03.2027.';
const TRANSLATION = 'Pay CHF 1,234.50 by 31 March 2027.';
const LETTER = {
  id: 'letter',
  kind: 'pdf',
  title: 'Letter',
  body: 'Seite eins\fSeite zwei',
} as const;

async function openTranslator(...answers: string[]) {
  const app = await openFiles([LETTER]);
  app.languageModel.scriptedAnswers.push(...answers);
  await openTab('Tools');
  await pressButton(/^Translator,/);
  return app;
}

async function translateTypedText() {
  await fillField('Text to translate', SOURCE_TEXT);
  await pressButton('Translate');
}

async function stopTranslation() {
  const app = await openTranslator('Pay', TRANSLATION);
  app.languageModel.isWaitingForAbort = true;
  await translateTypedText();
  await screen.findByText('Pay');
  await pressButton('Stop');
  app.languageModel.isWaitingForAbort = false;
  return app;
}

test('a translation that changes only the notation has no warning', async () => {
  await openTranslator(TRANSLATION);
  await translateTypedText();
  await screen.findByRole('button', { name: 'Save' });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a missing date is named in a warning', async () => {
  await openTranslator('Pay CHF 1,234.50 soon.');
  await translateTypedText();
  expect(await screen.findByRole('alert')).toHaveTextContent(/translation: 31\.03\.2027\./);
});

test('the chosen language reaches the prompt', async () => {
  const { languageModel } = await openTranslator(TRANSLATION);
  await pressButton(/^Translate into/);
  await pressButton('Русский');
  await translateTypedText();
  await screen.findByText(TRANSLATION);
  expect(languageModel.requests[0]?.messages[0]?.content).toContain('into Russian');
});

test('the copy of a stopped translation has a notice and the original', async () => {
  const { systemActions } = await stopTranslation();
  await pressButton('Copy');
  expect(systemActions.copiedTexts).toEqual([
    `Pay\n\n[The translation was stopped here. The original of this part follows.]\n\n${SOURCE_TEXT}`,
  ]);
});

test('a stopped translation can be continued', async () => {
  await stopTranslation();
  await pressButton('Translate the rest');
  expect(await screen.findByText(TRANSLATION)).toBeOnTheScreen();
});

test('a part whose generation failed is marked as not translated', async () => {
  const { languageModel } = await openTranslator();
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest
    .spyOn(languageModel, 'generateText')
    .mockRejectedValueOnce(new InferenceError('model-load-failed', 'ENOMEM'));
  await translateTypedText();
  await pressButton('OK');
  expect(await screen.findByRole('alert')).toHaveTextContent(/^Not translated/);
  warn.mockRestore();
});

test('a saved translation is found in Files', async () => {
  const { database } = await openTranslator(TRANSLATION);
  await translateTypedText();
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Saved' });
  expect(await queryDocuments(database, { searchText: 'march', limit: 5 })).toMatchObject([
    { title: 'Translation (English)' },
  ]);
});

test('a translation that a full disk refused can be saved again', async () => {
  const { database } = await openTranslator(TRANSLATION);
  await translateTypedText();
  await screen.findByRole('button', { name: 'Save' });
  const logSpy = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(database, 'applyChanges').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Save');
  await pressButton('OK');
  logSpy.mockRestore();
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'Saved' })).toBeOnTheScreen();
});

test('Files hands every page of a document to the translator', async () => {
  await openFiles([LETTER]);
  await pressButton('Actions for Letter');
  await pressButton('Translate');
  expect(await screen.findByLabelText('Text to translate')).toHaveDisplayValue(
    'Seite eins Seite zwei',
  );
});

test('a chosen file replaces typed text only after a confirmation', async () => {
  await openTranslator();
  await fillField('Text to translate', SOURCE_TEXT);
  await pressButton('Choose a file');
  await pressButton(/^Letter,/);
  await pressButton('Replace');
  expect(await screen.findByDisplayValue(/^Seite eins/)).toBeOnTheScreen();
});

test('a scanned page becomes the text to translate', async () => {
  const { camera } = await openTranslator();
  camera.photos.push(await drawPageImage('Ihre Rechnung ist offen'));
  await pressButton('Scan');
  await pressButton('Photograph page');
  await pressButton(/^Read and save/);
  expect(await screen.findByDisplayValue(/Rechnung/, {}, { timeout: 60_000 })).toBeOnTheScreen();
});
