import { screen, waitFor } from '@testing-library/react-native';
import { createDocument } from '../../src/database/documents';
import { MISSING_DATA_NOTE } from '../../src/features/chat/answering/addOnlineSources';
import { VERSION_NOTES } from '../../src/features/chat/answering/findSources';
import {
  askQuestion,
  getLastPrompt,
  openResearchChat,
  waitForAnswer,
} from '../support/chatActions';
import { createTestPorts, type TestPorts } from '../support/createTestPorts';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { startResearchServer } from '../support/research';

const RATE_QUESTION = '100 EUR in CHF';
const RENT_QUESTION = 'Can my landlord raise the rent?';

let ports: TestPorts;

beforeEach(() => {
  ports = createTestPorts();
});

describe('with research off', () => {
  beforeEach(async () => {
    await renderApp(ports);
    await pressButton('Ask a question');
  });

  test('the offline badge is shown', async () => {
    expect(await screen.findByText('Offline: research is off')).toBeOnTheScreen();
  });

  test('a rate question gets a note and sends no request', async () => {
    await askQuestion(RATE_QUESTION);
    expect(screen.getByText(/needs online research/)).toBeOnTheScreen();
    expect(ports.httpClient.requests).toEqual([]);
  });

  test('turning research on from the note answers the question again', async () => {
    await startResearchServer(ports);
    await askQuestion(RATE_QUESTION);
    await pressButton('Turn on online research');
    await pressButton('Agree and turn on');
    await screen.findByText(/valid on/);
    await waitForAnswer();
    expect(getLastPrompt(ports)).toContain('[FOCBS]');
  });

  test('the model is told not to guess the rate', async () => {
    await askQuestion(RATE_QUESTION);
    expect(getLastPrompt(ports)).toContain(MISSING_DATA_NOTE);
  });
});

test('a non-legal expert receives an online passage as quoted text', async () => {
  await openResearchChat(ports);
  await pressButton('Finance');
  await askQuestion(RATE_QUESTION);
  expect(getLastPrompt(ports)).toContain('[FOCBS] """\nOfficial rate');
});

test('the figure check accepts the converted amount and no other', async () => {
  await openResearchChat(ports);
  await askQuestion(RATE_QUESTION);
  const [convertedAmount] = /(?<== )CHF\s[\d.]+/.exec(getLastPrompt(ports)) ?? [];
  expect(convertedAmount).toBeDefined();
  ports.languageModel.scriptedAnswers.push(`It is ${convertedAmount}, not CHF 777.`);
  await pressButton('Try again');
  expect(await screen.findByRole('alert')).toHaveTextContent(/your messages: CHF 777$/);
});

test('a rate question shows no law', async () => {
  await openResearchChat(ports);
  await askQuestion(RATE_QUESTION);
  expect(screen.queryByText(/Articles found|may not cover/)).toBeNull();
});

test('an unsent draft sends no request', async () => {
  await openResearchChat(ports);
  await fillField('Your question', 'Is Muster AG in the commercial register?');
  await waitFor(() => expect(ports.languageModel.prefillRequests.length).toBeGreaterThan(2));
  expect(ports.httpClient.requests).toEqual([]);
});

test('a follow-up sends no term of the previous question', async () => {
  await openResearchChat(ports);
  await askQuestion('Is Muster AG in the commercial register?');
  const requestCount = ports.httpClient.requests.length;
  await askQuestion('And then?');
  expect(JSON.stringify(ports.httpClient.requests.slice(requestCount))).not.toContain('Muster');
});

test('a typed question gets no weather', async () => {
  await openResearchChat(ports);
  await askQuestion('What is the weather in Bern?');
  expect(getLastPrompt(ports)).not.toContain('MET Norway');
});

describe('Fedlex', () => {
  // The fake act has the articles 2001 and 2002, and neither has an entry.
  const question = 'What does Art. 2001 OR say?';

  test("only this turn's articles count as verified", async () => {
    ports.languageModel.scriptedAnswers.push('See Art. 2001 OR and Art. 2002 OR.');
    await openResearchChat(ports);
    await askQuestion(question);
    expect(screen.getByRole('alert')).toHaveTextContent(/not be verified: Art\. 2002 OR$/);
  });

  test('the official text is in the prompt', async () => {
    await openResearchChat(ports);
    await askQuestion(question);
    expect(getLastPrompt(ports)).toContain('A zeppelin is moored to a mooring mast.');
  });

  test('the answer links to the article', async () => {
    await openResearchChat(ports);
    await askQuestion(question);
    await pressButton('Fedlex: Art. 2001 CO');
    expect(ports.systemActions.openedUrls).toEqual([expect.stringMatching(/#art_2001$/)]);
  });

  test('the model is told that an official text differs from its summary', async () => {
    await openResearchChat(ports);
    await askQuestion(RENT_QUESTION);
    expect(getLastPrompt(ports)).toContain(VERSION_NOTES['changed-text']);
  });

  test('the user is told that an official text differs from its summary', async () => {
    await openResearchChat(ports);
    await askQuestion(RENT_QUESTION);
    expect(screen.getByText(/^Art\. 269d CO: the official text differs/)).toBeOnTheScreen();
  });

  test('a follow-up links the articles of its subject', async () => {
    await openResearchChat(ports);
    await askQuestion(RENT_QUESTION);
    await askQuestion('And then?');
    expect(screen.getAllByRole('button', { name: 'Fedlex: Art. 269d CO' })).toHaveLength(2);
  });

  test('a failure gives the answer with a note', async () => {
    ports.languageModel.scriptedAnswers.push('Yes, with notice.');
    await openResearchChat(ports);
    ports.httpClient.upstream = null;
    await askQuestion(RENT_QUESTION);
    expect(screen.getByText('Yes, with notice.')).toBeOnTheScreen();
    expect(screen.getByText(/Fedlex.*: not available/)).toBeOnTheScreen();
  });
});

test('an attached document selects no source', async () => {
  const body = 'Is Muster AG active? 100 EUR in CHF. Can my landlord raise the rent?';
  await openResearchChat(ports, services =>
    createDocument(services, { id: 'note', kind: 'note', title: 'Questions', body }),
  );
  await pressButton('Attach a document');
  await pressButton(/^Questions/);
  await askQuestion('What do I have to do?');
  expect(getLastPrompt(ports)).toContain(body);
  expect(ports.httpClient.requests).toEqual([]);
});
