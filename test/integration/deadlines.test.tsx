import { act, screen, waitFor } from '@testing-library/react-native';
import { listDeadlines, saveDeadline, type SavedDeadline } from '../../src/database/deadlines';
import { createDocument } from '../../src/database/documents';
import { createTestPorts } from '../support/createTestPorts';
import { fillField, launchApp, openTab, pressButton, renderApp } from '../support/renderApp';

const DAY_MS = 86_400_000;
const DEADLINE: SavedDeadline = {
  id: 'deadline',
  title: 'Tax objection',
  dueDate: '2027-01-18',
  delivery: 'post',
  documentId: 'letter',
  isDone: false,
};

async function renderAppWithDeadline() {
  const ports = createTestPorts();
  const services = await renderApp(ports, ({ database }) => saveDeadline(database, DEADLINE));
  return { ports, services };
}

async function openDeadlineMenu() {
  await pressButton(/^Tax objection/);
  await screen.findByRole('heading', { name: 'My deadlines' });
  await pressButton('Tax objection, Post by 18.01.2027');
}

async function fillNewDeadline() {
  await openTab('Tools');
  await pressButton(/^My deadlines/);
  await pressButton('Add a deadline');
  await fillField('What is due?', 'Tax return');
  await fillField('Last day', '31.3.27');
}

test('the first screen shows the days left for the nearest deadline', async () => {
  await renderAppWithDeadline();
  expect(await screen.findByText('10 days left')).toBeOnTheScreen();
});

test('the days left update when the app returns on a later day', async () => {
  const { ports } = await renderAppWithDeadline();
  await screen.findByText('10 days left');
  ports.clock.advanceTime(DAY_MS);
  await act(async () => ports.appLifecycle.setState('active'));
  expect(await screen.findByText('9 days left')).toBeOnTheScreen();
});

test('a deadline added by hand survives a relaunch', async () => {
  const ports = createTestPorts();
  await renderApp(ports);
  await fillNewDeadline();
  await pressButton('Save');
  await screen.findByText('82 days left');
  screen.unmount();
  await launchApp(ports);
  expect(await screen.findByText('Tax return')).toBeOnTheScreen();
});

test('a save that fails on a full disk keeps the typed text', async () => {
  const { database } = await renderApp(createTestPorts());
  await fillNewDeadline();
  jest.spyOn(database, 'applyChanges').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await pressButton('Save');
  await pressButton('OK');
  expect(await screen.findByDisplayValue('Tax return')).toBeOnTheScreen();
});

test('a deadline can be marked as done', async () => {
  await renderAppWithDeadline();
  await openDeadlineMenu();
  await pressButton('Mark as done');
  expect(await screen.findByText('Done')).toBeOnTheScreen();
});

test('a deadline is deleted after confirmation', async () => {
  const { services } = await renderAppWithDeadline();
  await openDeadlineMenu();
  await pressButton('Delete');
  await screen.findByText('Delete “Tax objection”?');
  await pressButton('Delete');
  await screen.findByText('No deadlines saved');
  expect(await listDeadlines(services.database)).toEqual([]);
});

test('a deadline is passed to the calendar', async () => {
  const { ports } = await renderAppWithDeadline();
  await openDeadlineMenu();
  await pressButton('Add to calendar');
  await waitFor(() =>
    expect(ports.systemActions.calendarEvents).toMatchObject([
      { title: 'Last day: Tax objection', date: '2027-01-18' },
    ]),
  );
});

test('the menu offers the related document', async () => {
  const { services } = await renderAppWithDeadline();
  await act(() => createDocument(services, { id: 'letter', kind: 'note', title: 'Assessment' }));
  await openDeadlineMenu();
  expect(await screen.findByRole('button', { name: 'Open the document' })).toBeOnTheScreen();
});

test('the menu omits a related document that no longer exists', async () => {
  await renderAppWithDeadline();
  await openDeadlineMenu();
  await screen.findByRole('button', { name: 'Mark as done' });
  expect(screen.queryByRole('button', { name: 'Open the document' })).toBeNull();
});
