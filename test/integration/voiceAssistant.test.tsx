import { screen, waitFor } from '@testing-library/react-native';
import type { Services } from '../../src/services/Services';
import { askQuestion } from '../support/chatActions';
import { createTestPorts, type TestPorts } from '../support/createTestPorts';
import { pressButton, renderApp } from '../support/renderApp';
import { enableResearch } from '../support/research';

const QUESTION = 'Can my landlord raise the rent?';
const SPOKEN_WARNING =
  'Articles that could not be verified: Article 999 of the Code of Obligations';

let ports: TestPorts;

beforeEach(() => {
  ports = createTestPorts();
});

function renderVoiceApp(prepareServices?: (services: Services) => Promise<void>) {
  return renderApp(ports, async services => {
    await services.settings.updateSettings({ speechDisclosureAcceptedAt: 1 });
    await prepareServices?.(services);
  });
}

async function speakQuestion(question: string): Promise<void> {
  ports.speechRecognizer.scriptedSessions.push(question);
  await pressButton('Voice assistant');
  await pressButton('Speak');
}

async function waitForTurnEnd(): Promise<void> {
  await screen.findByRole('button', { name: 'Read aloud' });
  await screen.findByRole('button', { name: 'Speak' });
}

async function startEndlessAnswer(): Promise<void> {
  ports.languageModel.scriptedAnswers.push('Yes, with notice. The form');
  ports.languageModel.isWaitingForAbort = true;
  ports.speechSynthesizer.isWaitingForAbort = true;
  await renderVoiceApp();
  await speakQuestion(QUESTION);
  await waitFor(() => expect(ports.speechSynthesizer.isSpeaking).toBe(true));
}

describe('the voice assistant', () => {
  test('speaks the first sentence while the answer is being written', async () => {
    await startEndlessAnswer();
    expect(ports.speechSynthesizer.spokenTexts).toEqual(['Yes, with notice.']);
    await pressButton('Stop');
    await waitForTurnEnd();
  });

  test('says nothing more after Stop', async () => {
    await startEndlessAnswer();
    await pressButton('Stop');
    await waitForTurnEnd();
    expect(ports.speechSynthesizer).toMatchObject({
      isSpeaking: false,
      spokenTexts: { length: 1 },
    });
  });

  test('can be interrupted with a new question', async () => {
    await startEndlessAnswer();
    ports.languageModel.isWaitingForAbort = false;
    ports.speechSynthesizer.isWaitingForAbort = false;
    ports.languageModel.scriptedAnswers.push('It depends.');
    await pressButton('Interrupt and speak');
    await screen.findByText('It depends.');
    await waitForTurnEnd();
    expect(ports.speechSynthesizer.spokenTexts).toEqual(['Yes, with notice.', 'It depends.']);
  });

  test('speaks the citation warning', async () => {
    ports.languageModel.scriptedAnswers.push('See Art. 999 OR.');
    await renderVoiceApp();
    await speakQuestion(QUESTION);
    await waitForTurnEnd();
    expect(ports.speechSynthesizer.spokenTexts.at(-1)).toBe(SPOKEN_WARNING);
  });

  test('speaks a research note', async () => {
    await renderVoiceApp();
    await speakQuestion('What is the weather in Bern?');
    await waitForTurnEnd();
    expect(ports.speechSynthesizer.spokenTexts.at(-1)).toMatch(/needs online research/);
  });

  test('shows the attribution of the weather', async () => {
    await renderVoiceApp(enableResearch);
    await speakQuestion('What is the weather in Bern?');
    await waitForTurnEnd();
    expect(screen.getByRole('button', { name: 'Data from MET Norway' })).toBeOnTheScreen();
  });

  test('stores the conversation', async () => {
    await renderVoiceApp();
    await speakQuestion(QUESTION);
    await waitForTurnEnd();
    await pressButton('Continue in writing');
    expect(await screen.findByRole('button', { name: 'Edit question' })).toBeOnTheScreen();
  });

  test('shows the answer when no voice is installed', async () => {
    ports.speechSynthesizer.voices = [];
    ports.languageModel.scriptedAnswers.push('It depends.');
    await renderVoiceApp();
    await speakQuestion(QUESTION);
    await screen.findByText('English: no offline voice');
    await pressButton('Cancel');
    await waitForTurnEnd();
    expect(screen.getByText('It depends.')).toBeOnTheScreen();
  });
});

describe('the chat', () => {
  test('prefills the passages of a dictated question', async () => {
    ports.speechRecognizer.scriptedSessions.push(QUESTION);
    await renderVoiceApp();
    await pressButton('Ask a question');
    await pressButton('Dictate');
    await screen.findByDisplayValue(QUESTION);
    await waitFor(() =>
      expect(JSON.stringify(ports.languageModel.prefillRequests)).toContain('[Art. 269d'),
    );
  });

  test('reads an answer aloud with its warning', async () => {
    ports.languageModel.scriptedAnswers.push('See Art. 999 OR.');
    await renderVoiceApp();
    await pressButton('Ask a question');
    await askQuestion(QUESTION);
    await pressButton('Read aloud');
    await waitFor(() => expect(ports.speechSynthesizer.spokenTexts.at(-1)).toBe(SPOKEN_WARNING));
  });
});
