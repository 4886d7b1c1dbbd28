import { createTestStorage } from '../../test/support/createTestStorage';
import type { AppDatabase } from './AppDatabase';
import {
  createMessage,
  deleteConversation,
  messagesTable,
  queryConversations,
  queryMessages,
  saveMessages,
  updateMessage,
} from './conversations';

let database: AppDatabase;

async function saveConversation(id: string, title: string, text: string) {
  const fields = { conversationId: id, createdAt: 1 };
  const answer = createMessage({
    ...fields,
    id: `${id}-1`,
    sequenceNumber: 1,
    role: 'assistant',
    text,
  });
  await saveMessages(database, { id, title, expertId: 'law', createdAt: 1, updatedAt: 1 }, [
    createMessage({ ...fields, id: `${id}-0`, sequenceNumber: 0, role: 'user' }),
    answer,
  ]);
  return answer;
}

beforeEach(async () => {
  ({ database } = await createTestStorage());
});

test.each([
  ['a title without its diacritics', 'kuendigung', ['first']],
  ['part of a word in a message', 'vertrag', ['first']],
  ['Cyrillic text in another case', 'договор', ['second']],
  ['nothing when one word is missing', 'договор xyz', []],
])('search finds %s', async (_name, searchText, expectedIds) => {
  await saveConversation('first', 'Kündigung', 'Der Mietvertrag endet.');
  await saveConversation('second', 'Аренда', 'Договор расторгнут.');
  const conversations = await queryConversations(database, { searchText, limit: 10 });
  expect(conversations.map(conversation => conversation.id)).toEqual(expectedIds);
});

test('a late save does not restore a message of a deleted conversation', async () => {
  const answer = await saveConversation('first', 'Rent', 'Yes');
  await deleteConversation(database, 'first');
  await updateMessage(database, { ...answer, text: 'Yes, but' });
  expect(await database.countRows(messagesTable)).toBe(0);
});

test('a malformed message does not hide the thread', async () => {
  await saveConversation('first', 'Rent', 'Yes');
  await database.applyChanges({
    type: 'update',
    table: messagesTable,
    id: 'first-0',
    fields: { role: '?' },
  });
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  expect(await queryMessages(database, 'first', 10)).toMatchObject([{ text: 'Yes' }]);
});
