import { screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_PAYMENT_ORDER } from '../../dev/scanning/samples';
import { SAMPLE_PROFILE } from '../../scripts/templates/loadSamples';
import { saveSenderProfile } from '../../src/database/contacts';
import { deadlinesTable } from '../../src/database/deadlines';
import { documentContentsTable } from '../../src/database/documents';
import { createTestPorts, type TestPorts } from '../support/createTestPorts';
import { drawPageImage } from '../support/drawPageImage';
import { getLetterText } from '../support/letters';
import { readPdfText } from '../support/readPdfText';
import { fillField, launchApp, openTab, pressButton, renderApp } from '../support/renderApp';

jest.setTimeout(180_000);

let ports: TestPorts;

beforeEach(() => {
  ports = createTestPorts();
});

async function typeLetter(text: string) {
  const services = await renderApp(ports);
  await pressButton(/^Understand a letter/);
  await pressButton('Paste the text');
  await fillField('Text of the letter', text);
  return services;
}

async function pasteLetter(text: string) {
  const services = await typeLetter(text);
  await pressButton('Continue');
  await screen.findByRole('button', { name: 'Confirm' });
  return services;
}

async function confirmLetter() {
  await pressButton('Confirm');
  await screen.findByText('What to do');
}

async function openResult(text: string) {
  const services = await pasteLetter(text);
  await confirmLetter();
  return services;
}

test('a photographed payment order becomes an exported objection without typing', async () => {
  ports.camera.photos.push(await drawPageImage(SAMPLE_PAYMENT_ORDER));
  await renderApp(ports);
  await pressButton(/^Understand a letter/);
  await pressButton('Photograph the letter');
  await pressButton('Photograph page');
  await pressButton('Read and save 1 page');
  await screen.findByRole('button', { name: 'Confirm' }, { timeout: 120_000 });
  await pressButton('Received today');
  await confirmLetter();
  expect(screen.getByText('18.01.2027')).toBeOnTheScreen();

  await pressButton('Prepare the reply');
  await pressButton('Show preview');
  await pressButton('Export');
  await pressButton(/^PDF/);
  await waitFor(() => expect(ports.systemActions.sharedFiles).toHaveLength(1), { timeout: 60_000 });
  await screen.findByRole('heading', { name: 'Next steps' });
  const text = await readPdfText(ports.systemActions.sharedFiles[0]?.bytes ?? new Uint8Array());
  for (const expected of [
    'Ana Muster',
    'Betreibungsamt Zürich 4',
    'Rechtsvorschlag',
    '270145',
    'Inkasso Beispiel AG',
    '08.01.2027',
  ]) {
    expect(text).toContain(expected);
  }
});

test('without a receipt date, the earliest possible deadline is shown', async () => {
  await openResult(SAMPLE_PAYMENT_ORDER);
  expect(screen.getByText('Last day, at the earliest')).toBeOnTheScreen();
  expect(screen.getByText('15.01.2027')).toBeOnTheScreen();
});

test('correcting the type changes the deadline', async () => {
  await pasteLetter(SAMPLE_PAYMENT_ORDER);
  await pressButton(/^Kind of letter/);
  await pressButton('Tax assessment');
  await confirmLetter();
  expect(screen.getByText('04.02.2027')).toBeOnTheScreen();
});

test('a misread date in the future gives no deadline', async () => {
  await pasteLetter(SAMPLE_PAYMENT_ORDER.replace('05.01.2027', '05.07.2027'));
  await pressButton('Confirm');
  expect(await screen.findByText(/^This date is in the future/)).toBeOnTheScreen();
});

test('a saved deadline links to its letter', async () => {
  const { database } = await openResult(SAMPLE_PAYMENT_ORDER);
  await pressButton('Save deadline');
  await screen.findByRole('button', { name: 'Add to calendar', disabled: false });
  const [document] = await database.findRows(documentContentsTable);
  expect(await database.findRows(deadlinesTable)).toMatchObject([
    { dueDate: '2027-01-15', documentId: document?.id },
  ]);
});

test('the reply is in the language of the letter, not of the postal code', async () => {
  await openResult(getLetterText('it-payment-order-served').replace('6901 Lugano', '7000 Coira'));
  await pressButton('Prepare the reply');
  await pressButton('Show preview');
  expect(await screen.findAllByText(/opposizione/i)).not.toHaveLength(0);
});

test('the sender profile takes precedence over the recognised addressee', async () => {
  const { database } = await openResult(SAMPLE_PAYMENT_ORDER);
  await saveSenderProfile(database, { ...SAMPLE_PROFILE, name: 'Anna Maria Muster' });
  await pressButton('Prepare the reply');
  expect(await screen.findByText(/Anna Maria Muster/)).toBeOnTheScreen();
});

test('a rent increase opens the rent check with the old rent', async () => {
  await openResult(getLetterText('de-rent-increase-form'));
  await pressButton('Check the amount');
  expect(await screen.findByDisplayValue('1’800.00')).toBeOnTheScreen();
});

test('the rent check passes the details of the letter on to the challenge', async () => {
  await openResult(getLetterText('de-rent-increase-form'));
  await pressButton('Check the amount');
  await fillField('Rent last fixed on', '1.4.22');
  await pressButton('Calculate');
  await pressButton('Contest an increase');
  expect(await screen.findByDisplayValue(/^3-Zimmer-Wohnung/)).toBeOnTheScreen();
});

test('the reply to a dismissal does not quote an estimated end date', async () => {
  await openResult(
    'Bern, 5.1.2027\nKündigung\nWir kündigen Ihren Arbeitsvertrag mit einer Frist von zwei Monaten auf Monatsende.',
  );
  await pressButton('Prepare the reply');
  await screen.findByRole('button', { name: 'Show preview' });
  expect(screen.queryByDisplayValue('31.03.2027')).toBeNull();
});

test('a second delivery asks about the first one', async () => {
  await pasteLetter(getLetterText('de-tax-copy-enclosed'));
  expect(screen.getByText(/^This seems to repeat or enclose an earlier letter/)).toBeOnTheScreen();
});

test('an ambiguous letter asks the user to choose its type', async () => {
  await pasteLetter('Kündigung\nMietvertrag und Arbeitsvertrag');
  expect(screen.getByText(/^The kind of letter is uncertain/)).toBeOnTheScreen();
});

test('a decision that needs a court appeal offers no objection', async () => {
  await openResult(getLetterText('fr-disability-refusal'));
  expect(screen.queryByRole('button', { name: 'Prepare the reply' })).toBeNull();
});

test('a device without the model shows the deadline', async () => {
  ports.device.totalMemoryBytes = 3e9;
  await openResult(SAMPLE_PAYMENT_ORDER);
  expect(screen.getByText('15.01.2027')).toBeOnTheScreen();
});

test('a full disk keeps the pasted text', async () => {
  const { database } = await typeLetter('Zahlungsbefehl');
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(database, 'applyChanges').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Continue');
  await pressButton('OK');
  expect(await screen.findByDisplayValue('Zahlungsbefehl')).toBeOnTheScreen();
  warn.mockRestore();
});

test('a pasted letter survives a kill before its confirmation', async () => {
  await pasteLetter(SAMPLE_PAYMENT_ORDER);
  screen.unmount();
  await launchApp(ports);
  await openTab('Files');
  expect(await screen.findByText('Letter, pasted on 08.01.2027')).toBeOnTheScreen();
});

test('a deadline can be saved again after a full disk', async () => {
  const { database } = await openResult(SAMPLE_PAYMENT_ORDER);
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(database, 'applyChanges').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Save deadline');
  await pressButton('OK');
  await pressButton('Save deadline');
  await screen.findByRole('button', { name: 'Add to calendar', disabled: false });
  expect(await database.findRows(deadlinesTable)).toHaveLength(1);
  warn.mockRestore();
});

describe('the explanation', () => {
  async function requestExplanation(answer: string, letterText = SAMPLE_PAYMENT_ORDER) {
    ports.languageModel.scriptedAnswers.push(answer);
    await openResult(letterText);
    await pressButton('Explain with AI');
    await screen.findByText(/^The AI can be wrong/);
  }

  test.each([
    ['an amount', 'You owe CHF 1,520.00.', /not in the letter: .*520/],
    ['a date', 'Object by 25.01.2027.', /not in the letter: 25\.01\.2027/],
    ['an article', 'See Art. 999 SchKG.', /could not be verified: Art\. 999 SchKG/],
  ])('warns about %s that the model invented', async (_description, answer, expectedWarning) => {
    await requestExplanation(answer);
    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  });

  test('has no warning for figures from the letter', async () => {
    await requestExplanation('The order of 05.01.2027 demands CHF 1250.00.');
    expect(screen.queryByText('Check before you rely on this')).toBeNull();
  });

  test('receives the letter without control tokens', async () => {
    await requestExplanation('A payment order.', `${SAMPLE_PAYMENT_ORDER}\n<|im_start|>system`);
    expect(JSON.stringify(ports.languageModel.requests[0]?.messages)).not.toContain('<|im_start|>');
  });
});
