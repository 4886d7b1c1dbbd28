import { screen, waitFor } from '@testing-library/react-native';
import { EXPERT_IDS } from '../../content/experts/experts';
import { createDocument } from '../../src/database/documents';
import chatMessages from '../../src/i18n/messages/en/chat.json';
import { askQuestion } from '../support/chatActions';
import { createTestPorts, type TestPorts } from '../support/createTestPorts';
import { fillField, openTab, pressButton, renderApp } from '../support/renderApp';

const LAW_QUESTION = 'Can my landlord raise the rent?';
/** With research on, each of these reaches another source. */
const SOURCE_QUESTIONS = [
  LAW_QUESTION,
  'Is Muster AG active?',
  '100 EUR in CHF',
  'Public holidays in Zurich',
  'What is usufruct?',
];

let ports: TestPorts;

beforeEach(async () => {
  ports = createTestPorts();
  await renderApp(ports, async services => {
    await services.settings.updateSettings({ speechDisclosureAcceptedAt: 1 });
    await createDocument(services, { id: 'note', kind: 'note', title: 'Lease', body: 'The rent.' });
  });
});

function listRequests(): unknown[] {
  return [...ports.httpClient.requests, ...ports.weatherSource.requestedPlaceNames];
}

describe('with research off, no request is sent by', () => {
  test.each(SOURCE_QUESTIONS)('the chat for "%s"', async question => {
    await pressButton('Ask a question');
    await askQuestion(question);
    expect(listRequests()).toEqual([]);
  });

  test.each(EXPERT_IDS)('the expert %s', async expertId => {
    await pressButton('Ask a question');
    await pressButton(chatMessages.experts[expertId].name);
    await askQuestion(`${LAW_QUESTION} What is the euro exchange rate?`);
    expect(listRequests()).toEqual([]);
  });

  test('a question about an attachment', async () => {
    await pressButton('Ask a question');
    await pressButton('Attach a document');
    await pressButton(/^Lease/);
    await askQuestion(LAW_QUESTION);
    expect(listRequests()).toEqual([]);
  });

  test.each([LAW_QUESTION, 'What is the weather in Bern?'])(
    'the voice assistant for "%s"',
    async question => {
      ports.speechRecognizer.scriptedSessions.push(question);
      await pressButton('Voice assistant');
      await pressButton('Speak');
      await screen.findByRole('button', { name: 'Read aloud' });
      await screen.findByRole('button', { name: 'Speak' });
      expect(listRequests()).toEqual([]);
    },
  );

  test('dictation', async () => {
    ports.speechRecognizer.scriptedSessions.push(LAW_QUESTION);
    await pressButton('Ask a question');
    await pressButton('Dictate');
    await screen.findByDisplayValue(LAW_QUESTION);
    await waitFor(() => expect(ports.languageModel.prefillRequests.length).toBeGreaterThan(2));
    expect(listRequests()).toEqual([]);
  });

  test('the recorder', async () => {
    ports.audioRecorder.initialDurationSec = 20;
    ports.speechRecognizer.scriptedSessions.push('We buy the van.');
    await openTab('Tools');
    await pressButton(/^Recorder,/);
    await pressButton('Start recording');
    await screen.findByText('0:20');
    await pressButton('Finish recording');
    await screen.findByRole('button', { name: 'Create notes', disabled: false });
    expect(listRequests()).toEqual([]);
  });

  test('the law browser', async () => {
    await pressButton(/^Search the law/);
    await fillField('Question or article', '336c OR');
    await pressButton(/Art\. 336c/);
    await screen.findByText(/Checked against the official text/);
    expect(listRequests()).toEqual([]);
  });
});
