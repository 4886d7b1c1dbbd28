import { act, screen, waitFor } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { createDocument, documentContentsTable } from '../../src/database/documents';
import { renderDocx } from '../../src/formats/docx/renderDocx';
import { askQuestion, getLastPrompt, waitForAnswer } from '../support/chatActions';
import { createTestPorts, type TestPorts } from '../support/createTestPorts';
import { drawPageImage } from '../support/drawPageImage';
import { createTextPdf } from '../support/pdfFixtures';
import { readPdfText } from '../support/readPdfText';
import { pressButton, renderApp } from '../support/renderApp';

jest.setTimeout(120_000);

const QUESTION = 'Can my landlord raise the rent?';
const WARNING = 'Articles that could not be verified: Art. 999 OR';

let ports: TestPorts;

beforeEach(() => {
  ports = createTestPorts();
});

async function openPicker(): Promise<void> {
  await renderApp(ports, services =>
    createDocument(services, { id: 'empty', kind: 'scan', title: 'Blank pages', body: '\f' }),
  );
  await pressButton('Ask a question');
  await pressButton('Attach a document');
}

async function importFile(name: string, bytes: Uint8Array): Promise<void> {
  ports.systemActions.fileToPick = { name, bytes };
  await openPicker();
  await pressButton(/^Import a file/);
}

async function requestSummary(): Promise<string> {
  await pressButton('Summarise this document.');
  await waitForAnswer();
  return getLastPrompt(ports);
}

async function receiveAnswer(answerText: string) {
  ports.languageModel.scriptedAnswers.push(answerText);
  const services = await renderApp(ports);
  await pressButton('Ask a question');
  await askQuestion(QUESTION);
  return services;
}

describe('attaching', () => {
  test('an imported PDF gives passages with page numbers', async () => {
    await importFile('Lease.pdf', await createTextPdf(['First page', 'Second page']));
    expect(await requestSummary()).toContain('[Document, page 2] """\nSecond page');
  });

  test('an imported DOCX file gives its text', async () => {
    const blocks = [{ type: 'paragraph', text: 'The deposit is due.' }] as const;
    await importFile('Lease.docx', await renderDocx({ title: 'Lease', language: 'en', blocks }));
    expect(await requestSummary()).toContain('The deposit is due.');
  });

  test('a new scan gives its recognized text', async () => {
    ports.camera.photos.push(await drawPageImage('Rechnung über CHF 480.00'));
    await openPicker();
    await pressButton('Scan with the camera');
    await pressButton('Photograph page');
    await pressButton('Read and save 1 page');
    expect(await requestSummary()).toContain('480.00');
  });

  test('a damaged file is explained', async () => {
    await importFile('Lease.docx', strToU8('not a ZIP file'));
    expect(await screen.findByText(/The file is damaged/)).toBeOnTheScreen();
  });

  test('a document without text is explained', async () => {
    await openPicker();
    await pressButton(/^Blank pages/);
    expect(await screen.findByText(/It contains no text/)).toBeOnTheScreen();
  });
});

test('an answer opens the template of its articles', async () => {
  await receiveAnswer('You can challenge it (Art. 270b OR).');
  await pressButton(/rent increase.*, Template$/i);
  expect(await screen.findAllByRole('heading', { name: /rent increase/i })).not.toEqual([]);
});

test('an answer offers the calculator of its articles', async () => {
  await receiveAnswer('Yes, on the official form (Art. 269d OR).');
  expect(screen.getByRole('button', { name: /rent.*, Calculator$/i })).toBeOnTheScreen();
});

test('an answer that cites no article offers no template', async () => {
  await receiveAnswer('Talk to your landlord.');
  expect(screen.queryByRole('button', { name: /, Template$/ })).toBeNull();
});

test('an answer is saved as a note with its warning', async () => {
  const { database } = await receiveAnswer('See Art. 999 OR.');
  await pressButton('Actions for this answer');
  await pressButton('Save as a note');
  await screen.findByText('Saved to Files');
  const [note] = await act(() => database.findRows(documentContentsTable));
  expect(note?.body).toContain(`See Art. 999 OR.\n\n${WARNING}`);
});

test('a conversation is exported as a PDF with its warning and the disclaimer', async () => {
  await receiveAnswer('See **Art. 999 OR**.');
  await pressButton('More actions');
  await pressButton('Export as PDF');
  await waitFor(() => expect(ports.systemActions.sharedFiles).toHaveLength(1));
  const text = await readPdfText(ports.systemActions.sharedFiles[0]?.bytes ?? new Uint8Array());
  for (const expectedText of [QUESTION, WARNING, 'not legal advice']) {
    expect(text).toContain(expectedText);
  }
});
