import { act, screen } from '@testing-library/react-native';
import { requestLogTable } from '../../src/database/requestLog';
import { askQuestion, openResearchChat } from '../support/chatActions';
import { createTestPorts } from '../support/createTestPorts';
import { pressButton } from '../support/renderApp';

test('check 4: an answer about a company links to the register', async () => {
  const ports = createTestPorts();
  await openResearchChat(ports);
  await askQuestion('Is Muster AG active?');
  await pressButton('UID: Muster AG');
  expect(ports.systemActions.openedUrls).toEqual([expect.stringContaining('uid.admin.ch')]);
});

test('check 5: a question with an AHV number gets a note and no encyclopedia request', async () => {
  const ports = createTestPorts();
  const { database } = await openResearchChat(ports);
  await askQuestion('What is AHV? 756.1234.5678.97');

  const logEntries = await act(() => database.findRows(requestLogTable));
  expect(screen.getByText(/contains personal data/)).toBeOnTheScreen();
  expect(logEntries.filter(entry => entry.host.includes('wikipedia'))).toEqual([]);
  expect(JSON.stringify(ports.httpClient.requests)).not.toMatch(/wikipedia|1234\.?5678/);
});

test('check 5, control: the same question without the number reaches the encyclopedia', async () => {
  const { database } = await openResearchChat(createTestPorts());
  await askQuestion('What is AHV?');
  const logEntries = await act(() => database.findRows(requestLogTable));
  expect(logEntries.map(entry => entry.host)).toContain('en.wikipedia.org');
});
