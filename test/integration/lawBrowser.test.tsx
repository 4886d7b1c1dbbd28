import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestPorts } from '../support/createTestPorts';
import { fillField, openTab, pressButton, renderApp } from '../support/renderApp';

const SEARCH_LABEL = 'Question or article';

async function openLawBrowser(ports = createTestPorts()): Promise<void> {
  await renderApp(ports);
  await openTab('Tools');
  await pressButton(/^Search the law, /);
  await screen.findByRole('button', { name: 'Topics' });
}

async function jumpToArticle(query: string, ports = createTestPorts()): Promise<void> {
  await openLawBrowser(ports);
  await fillField(SEARCH_LABEL, query);
  await screen.findAllByRole('button', { name: /, Art\. / });
  fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
}

test('lists matching articles while the user types', async () => {
  await openLawBrowser();
  await fillField(SEARCH_LABEL, 'rent increa');
  expect(await screen.findByRole('button', { name: /Art\. 269d CO/ })).toBeOnTheScreen();
});

test('says that the collection may not cover a weak match', async () => {
  await openLawBrowser();
  await fillField(SEARCH_LABEL, 'Write a poem about autumn');
  expect(await screen.findByText(/may not cover this/)).toBeOnTheScreen();
});

test('says what to try when nothing matches', async () => {
  await openLawBrowser();
  await fillField(SEARCH_LABEL, 'qqqq');
  expect(await screen.findByText('No article found')).toBeOnTheScreen();
});

test("lists a topic's articles", async () => {
  await openLawBrowser();
  await pressButton(/^Inheritance/);
  expect(await screen.findByRole('button', { name: /Art\. 457 CC/ })).toBeOnTheScreen();
});

test("lists an act's articles", async () => {
  await openLawBrowser();
  await pressButton('Acts');
  await pressButton(/^Code of Obligations/);
  expect(await screen.findByRole('button', { name: /Art\. 1 CO/ })).toBeOnTheScreen();
});

test("shows an entry's check date", async () => {
  await jumpToArticle('336c OR');
  expect(await screen.findByText(/official text on \d\d\.\d\d\.\d{4}/)).toBeOnTheScreen();
});

test('opens the official text on Fedlex', async () => {
  const ports = createTestPorts();
  await jumpToArticle('336c OR', ports);
  await pressButton('Official text on Fedlex');
  await waitFor(() =>
    expect(ports.systemActions.openedUrls).toEqual([
      'https://www.fedlex.admin.ch/eli/cc/27/317_321_377/en#art_336_c',
    ]),
  );
});

test('opens a related entry', async () => {
  await jumpToArticle('336c OR');
  await screen.findByText('Related articles');
  await pressButton(/Art\. 335c CO/);
  expect(await screen.findByRole('heading', { name: 'Art. 335c CO' })).toBeOnTheScreen();
});

test('starts a question about an entry', async () => {
  await jumpToArticle('336c OR');
  await pressButton('Ask about this');
  expect(await screen.findByDisplayValue(/question about Art\. 336c CO/)).toBeOnTheScreen();
});

test('offers no question on a phone with too little RAM for the model', async () => {
  const ports = createTestPorts();
  ports.device.totalMemoryBytes = 3.9e9;
  await jumpToArticle('336c OR', ports);
  await screen.findByText('Related articles');
  expect(screen.queryByRole('button', { name: 'Ask about this' })).toBeNull();
});

test("offers an entry's templates", async () => {
  await jumpToArticle('270b OR');
  expect(
    await screen.findByRole('button', { name: /rent increase.*, Template$/i }),
  ).toBeOnTheScreen();
});

test("offers an entry's calculator", async () => {
  await jumpToArticle('336c OR');
  expect(await screen.findByRole('button', { name: /, Calculator$/ })).toBeOnTheScreen();
});

test('announces a known change before its date', async () => {
  await jumpToArticle('336c OR');
  expect(await screen.findByText(/applies until 30\.06\.2027/)).toBeOnTheScreen();
});

test('warns from the date of a known change', async () => {
  const ports = createTestPorts();
  ports.clock.timeMs = new Date(2027, 6, 1).getTime();
  await jumpToArticle('336c OR', ports);
  expect(await screen.findByText('May be outdated')).toBeOnTheScreen();
});

test('offers Fedlex for an article without an entry', async () => {
  await jumpToArticle('Art. 354 StPO');
  expect(await screen.findByRole('button', { name: 'Official text on Fedlex' })).toBeOnTheScreen();
});
