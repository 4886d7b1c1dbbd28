import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMessage, messagesTable, saveMessages } from '../../src/database/conversations';
import type { Services } from '../../src/services/Services';
import { askQuestion, sendQuestion, waitForAnswer } from '../support/chatActions';
import { createTestPorts, type TestPorts } from '../support/createTestPorts';
import { PASSWORD, renderUnlockedApp, submitPassword, suspendApp } from '../support/lock';
import { fillField, pressButton, renderApp } from '../support/renderApp';

const QUESTION = 'Can my landlord raise the rent?';

let ports: TestPorts;

beforeEach(() => {
  ports = createTestPorts();
});

async function openNewConversation(...answers: string[]): Promise<Services> {
  ports.languageModel.scriptedAnswers.push(...answers);
  const services = await renderApp(ports);
  await pressButton('Ask a question');
  return services;
}

async function startEndlessAnswer(text: string): Promise<Services> {
  ports.languageModel.isWaitingForAbort = true;
  const services = await openNewConversation(text);
  await sendQuestion(QUESTION);
  await waitFor(() => expect(ports.languageModel.requests).toHaveLength(1));
  return services;
}

async function stopAnswer(): Promise<void> {
  await pressButton('Stop');
  await waitForAnswer();
}

function streamText(text: string): void {
  act(() => ports.languageModel.requests.at(-1)?.onText?.(text));
}

async function storeLongThread({ database }: Services): Promise<void> {
  const createRow = (index: number) =>
    createMessage({
      id: `message-${index}`,
      conversationId: 'long',
      sequenceNumber: index,
      role: index % 2 === 0 ? 'user' : 'assistant',
      text: `Message ${index}`,
      createdAt: index,
    });
  const conversation = { id: 'long', expertId: 'law', title: 'Long', createdAt: 0, updatedAt: 0 };
  const laterRows = Array.from({ length: 499 }, (_, index) => createRow(index + 1));
  await saveMessages(database, conversation, [createRow(0), ...laterRows]);
}

test('shows the retrieved articles before the first token', async () => {
  await startEndlessAnswer('');
  expect(await screen.findByRole('button', { name: /^Art\. 269d/ })).toBeOnTheScreen();
  await stopAnswer();
});

test('Stop keeps the partial text and marks it as stopped', async () => {
  await startEndlessAnswer('Yes, but');
  await stopAnswer();
  expect(screen.getByText('Yes, but')).toBeOnTheScreen();
  expect(screen.getByText(/^Stopped/)).toBeOnTheScreen();
});

test('warns after three minutes', async () => {
  await startEndlessAnswer('Yes, but');
  ports.clock.advanceTime(180_000);
  expect(await screen.findByRole('alert')).toHaveTextContent(/more than 3 minutes/);
  await stopAnswer();
});

test('an answer continues while its thread is closed', async () => {
  await startEndlessAnswer('Yes, but');
  await pressButton('Back');
  const row = await screen.findByRole('button', { name: /^Can my landlord/ });
  streamText('Yes, but only on the form');
  fireEvent.press(row);
  expect(await screen.findByText('Yes, but only on the form')).toBeOnTheScreen();
  await stopAnswer();
});

test('the warning banner lists a figure without a source', async () => {
  await openNewConversation('You have 47 days (Art. 270b OR).');
  await askQuestion(QUESTION);
  expect(screen.getByRole('alert')).toHaveTextContent(/your messages: 47 days$/);
});

test('says that the built-in law may not cover a weak match', async () => {
  await openNewConversation('I do not know.');
  await askQuestion('Zyxwv qqq?');
  expect(screen.getByText(/may not cover this question/)).toBeOnTheScreen();
});

test('a copied answer carries its warning', async () => {
  await openNewConversation('See Art. 999 OR.');
  await askQuestion(QUESTION);
  await pressButton('Actions for this answer');
  await pressButton('Copy');
  await screen.findByText('Copied');
  expect(ports.systemActions.copiedTexts).toEqual([
    'See Art. 999 OR.\n\nArticles that could not be verified: Art. 999 OR',
  ]);
});

test('warns about a court decision that no source contains', async () => {
  await openNewConversation('See BGE 140 III 244 and 4A_320/2014.');
  await askQuestion(QUESTION);
  expect(
    screen.getByText('Court decisions that could not be verified: BGE 140 III 244, 4A_320/2014'),
  ).toBeOnTheScreen();
});

test('retry replaces the answer', async () => {
  await openNewConversation('First answer', 'Second answer');
  await askQuestion(QUESTION);
  await pressButton('Try again');
  await waitForAnswer();
  expect(screen.getByText(/^\w+ answer$/)).toHaveTextContent('Second answer');
});

test('a retry keeps the question that is being edited', async () => {
  await openNewConversation();
  await askQuestion('Can I sublet?');
  await pressButton('Edit question');
  await fillField('Your question', 'Can I sublet a room?');
  await pressButton('Try again');
  await waitForAnswer();
  expect(screen.getByDisplayValue('Can I sublet a room?')).toBeOnTheScreen();
});

test('an edited question replaces the original and its answer', async () => {
  const { database } = await openNewConversation('First answer', 'Second answer');
  await askQuestion(QUESTION);
  await pressButton('Edit question');
  await askQuestion('Can I sublet?');
  const messages = await act(() => database.findRows(messagesTable));
  const texts = messages.map(message => message.text);
  expect(texts.sort()).toEqual(['Can I sublet?', 'Second answer']);
});

test("a starter question is sent with the selected expert's prompt", async () => {
  await openNewConversation('Yes');
  await pressButton('HR');
  await pressButton('Must overtime be paid?');
  await waitForAnswer();
  expect(ports.languageModel.requests[0]?.messages[0]?.content).toMatch(
    /^You advise Swiss employers/,
  );
});

test('opening a conversation evaluates the system prompt', async () => {
  await openNewConversation();
  await screen.findByLabelText('Your question');
  expect(ports.languageModel.prefillRequests[0]?.messages).toMatchObject([
    { role: 'system' },
    { role: 'user', content: '' },
  ]);
});

test('the question stays in the composer when the disk is full', async () => {
  const { database } = await openNewConversation();
  jest.spyOn(database, 'applyChanges').mockRejectedValueOnce(new Error('ENOSPC'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await sendQuestion(QUESTION);
  await pressButton('OK');
  expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
});

test('asks before discarding an unsent question', async () => {
  await openNewConversation();
  await fillField('Your question', 'Can I');
  await pressButton('Back');
  expect(await screen.findByText('Discard the unsent question?')).toBeOnTheScreen();
});

test('locking the app keeps an unsent question', async () => {
  await renderUnlockedApp(ports);
  await pressButton('Ask a question');
  await fillField('Your question', QUESTION);
  await suspendApp(ports, 6);
  await submitPassword(PASSWORD);
  expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
});

test('the first screen offers the letter assistant', async () => {
  await renderApp(ports);
  expect(await screen.findByRole('button', { name: /^Understand a letter/ })).toBeEnabled();
});

test('a renamed conversation is listed under its new title', async () => {
  await renderApp(ports, storeLongThread);
  await pressButton('Actions for Long');
  await pressButton('Rename');
  await fillField('Title', 'Flat');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: /^Flat, Law/ })).toBeOnTheScreen();
});

test('deleting the open conversation returns to the list and clears the KV cache', async () => {
  const clearCache = jest.spyOn(ports.languageModel, 'clearCache');
  await openNewConversation('Yes');
  await askQuestion(QUESTION);
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('This cannot be undone.');
  await pressButton('Delete');
  await screen.findByRole('button', { name: 'Ask a question' });
  await waitFor(() => expect(clearCache).toHaveBeenCalled());
});

test('with too little RAM, asking is disabled and the law search is offered', async () => {
  ports.device.totalMemoryBytes = 3.9e9;
  await renderApp(ports);
  await screen.findByText('No conversations yet');
  expect(screen.getByText('AI unavailable on this device')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ask a question' })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Search the law/ })).toBeEnabled();
});

test('loads earlier messages on request', async () => {
  await renderApp(ports, storeLongThread);
  await pressButton(/^Long/);
  await pressButton('Show earlier messages');
  expect(await screen.findByText('Message 460')).toBeOnTheScreen();
});

test('streaming into a 500-message thread renders no earlier message again', async () => {
  ports.languageModel.isWaitingForAbort = true;
  ports.languageModel.scriptedAnswers.push('Yes');
  await renderApp(ports, storeLongThread);
  await pressButton(/^Long/);
  await sendQuestion(QUESTION);
  await screen.findByText('Yes');
  // A component that renders again gives its Text a new props object.
  const listProps = () => screen.getAllByText(/^Message \d+$/).map(element => element.props);
  const propsBefore = listProps();

  streamText('Yes, but');

  expect(screen.getByText('Yes, but')).toBeOnTheScreen();
  expect(listProps().filter(props => !propsBefore.includes(props))).toHaveLength(0);
  await stopAnswer();
});
