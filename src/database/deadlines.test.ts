import { createTestStorage } from '../../test/support/createTestStorage';
import { findNearestDeadline, listDeadlines, saveDeadline, type SavedDeadline } from './deadlines';

const TODAY = '2027-01-08';

async function createDatabaseWith(
  ...deadlines: (Pick<SavedDeadline, 'id' | 'dueDate'> & Partial<SavedDeadline>)[]
) {
  const { database } = await createTestStorage();
  for (const deadline of deadlines) {
    await saveDeadline(database, {
      title: 'Objection',
      delivery: null,
      documentId: null,
      isDone: false,
      ...deadline,
    });
  }
  return database;
}

test('open deadlines are listed by date, before done ones', async () => {
  const database = await createDatabaseWith(
    { id: 'done', dueDate: '2027-01-01', isDone: true },
    { id: 'later', dueDate: '2027-03-01' },
    { id: 'sooner', dueDate: '2027-02-01' },
  );
  expect((await listDeadlines(database)).map(deadline => deadline.id)).toEqual([
    'sooner',
    'later',
    'done',
  ]);
});

test('a missed deadline does not hide the one due today', async () => {
  const database = await createDatabaseWith(
    { id: 'missed', dueDate: '2027-01-07' },
    { id: 'today', dueDate: TODAY },
  );
  expect(await findNearestDeadline(database, TODAY)).toMatchObject({ id: 'today' });
});

test('without an upcoming deadline, the nearest is the most recently missed', async () => {
  const database = await createDatabaseWith(
    { id: 'old', dueDate: '2026-01-07' },
    { id: 'recent', dueDate: '2027-01-07' },
  );
  expect(await findNearestDeadline(database, TODAY)).toMatchObject({ id: 'recent' });
});

test('a done deadline is never the nearest', async () => {
  const database = await createDatabaseWith({ id: 'done', dueDate: TODAY, isDone: true });
  expect(await findNearestDeadline(database, TODAY)).toBeNull();
});
