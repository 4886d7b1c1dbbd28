import { act, screen, within } from '@testing-library/react-native';
import { messagesTable } from '../../src/database/conversations';
import { LlamaLanguageModel } from '../../src/inference/llama/LlamaLanguageModel';
import { askQuestion } from '../support/chatActions';
import { createTestPorts } from '../support/createTestPorts';
import { pressButton, renderApp } from '../support/renderApp';
import { TestLlamaBinding } from '../support/TestLlamaBinding';

/** Asks about a rent increase in airplane mode, with llama.cpp writing answerText. */
async function askOffline(answerText: string) {
  const ports = createTestPorts();
  const binding = new TestLlamaBinding();
  const languageModel = new LlamaLanguageModel({ ...ports, loadContext: binding.loadContext });
  binding.scriptedAnswers.push(answerText);
  ports.networkMonitor.setStatus('offline');
  const { database } = await renderApp({ ...ports, languageModel });
  await pressButton('Ask a question');
  await askQuestion('Can my landlord raise rent?');
  await act(() => languageModel.releaseModel());
  const messages = await act(() => database.findRows(messagesTable));
  return { ports, answer: messages.find(message => message.role === 'assistant') };
}

test('check 2: an offline answer cites only bundled articles and sends no request', async () => {
  const text = 'Yes, on the official form (Art. 269d OR). You can challenge it (Art. 270b OR).';
  const { ports, answer } = await askOffline(text);

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(answer).toMatchObject({
    status: 'done',
    retrievedArticleIds: expect.arrayContaining(['OR 269d']),
    citations: ['OR 269d', 'OR 270b'],
    unverifiedCitations: [],
  });
  expect(screen.queryByRole('alert')).toBeNull();
  expect(ports.httpClient.requests).toEqual([]);
});

test('check 3: a yellow banner lists Art. 999 OR', async () => {
  await askOffline('Yes, under Art. 269d OR and Art. 999 OR.');

  const banner = screen.UNSAFE_getByProps({ tone: 'warning' });
  expect(within(banner).getByRole('alert')).toHaveTextContent(/not be verified: Art\. 999 OR$/);
});
