import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocument, queryDocuments } from '../../src/database/documents';
import type { Services } from '../../src/services/Services';
import { createTestPorts, type TestPorts } from '../support/createTestPorts';
import { LONG_WAIT } from '../support/longWait';
import { createTextPdf } from '../support/pdfFixtures';
import { readPdfPageTexts } from '../support/readPdfText';
import { fillField, openTab, pressButton, renderApp } from '../support/renderApp';

jest.setTimeout(240_000);

let ports: TestPorts;
let services: Services;

beforeEach(() => {
  ports = createTestPorts();
});

async function pickPdf(bytes: Uint8Array) {
  ports.systemActions.fileToPick = { name: 'Lease Huber.pdf', bytes };
  services = await renderApp(ports);
  await openTab('Tools');
  await pressButton(/^PDF/);
  await pressButton('Open a PDF');
}

async function openTool(bytes: Uint8Array, toolName: string) {
  await pickPdf(bytes);
  await screen.findByRole('button', { name: 'Edit' }, LONG_WAIT);
  await pressButton('Edit');
  await pressButton(toolName);
}

/** Saves the copy, closes the app and returns the stored document. */
async function saveCopy(title: RegExp) {
  await pressButton('Save as a copy');
  await screen.findByRole('heading', { name: title }, LONG_WAIT);
  screen.unmount();
  const summaries = await queryDocuments(services.database, { limit: 5 });
  const document = await getDocument(
    services.database,
    summaries.find(summary => title.test(summary.title))?.id ?? '',
  );
  return {
    ...document,
    pageTexts: await readPdfPageTexts(await ports.fileSystem.readBytes(document?.filePath ?? '')),
  };
}

async function dragOver(label: string, [startX, startY]: number[], [pageX, pageY]: number[]) {
  const view = await screen.findByLabelText(label);
  fireEvent(view, 'responderGrant', {
    nativeEvent: { locationX: startX, locationY: startY, pageX: startX, pageY: startY },
  });
  fireEvent(view, 'responderMove', { nativeEvent: { pageX, pageY } });
  fireEvent(view, 'responderRelease', { nativeEvent: { pageX, pageY } });
}

function createFormPdf() {
  return createTextPdf(['Form'], pdf =>
    pdf.getForm().createTextField('Surname').addToPage(pdf.getPage(0)),
  );
}

test('opening a 200-page PDF renders only the visible pages', async () => {
  const renderPage = jest.spyOn(ports.pdfRenderer, 'renderPage');
  await pickPdf(await createTextPdf(Array.from({ length: 200 }, (_, index) => `Clause ${index}`)));
  await waitFor(() => expect(renderPage).toHaveBeenCalledTimes(2), LONG_WAIT);
  await pressButton('Page 1 of 200');
  await fillField('Page number', '150');
  await pressButton('OK');
  await waitFor(
    () =>
      expect(renderPage.mock.calls.map(([request]) => request.pageIndex)).toEqual([0, 1, 149, 150]),
    LONG_WAIT,
  );
  // The text extraction must not outlive the test.
  await screen.findByRole('img', { name: 'Page 150. Clause 149' }, LONG_WAIT);
});

test('spreading two fingers zooms in', async () => {
  await pickPdf(await createTextPdf(['Clause']));
  const page = await screen.findByRole('img', { name: /^Page 1/ }, LONG_WAIT);
  const createPinchEvent = (pageX: number) => ({
    nativeEvent: {
      touches: [
        { pageX: 0, pageY: 0 },
        { pageX, pageY: 0 },
      ],
    },
  });
  fireEvent(page, 'responderGrant', createPinchEvent(100));
  fireEvent(page, 'responderMove', createPinchEvent(200));
  fireEvent(page, 'responderRelease');
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
});

test('a damaged file gets a clear message', async () => {
  await pickPdf(new TextEncoder().encode('<html>Not found</html>'));
  expect(await screen.findByText(/damaged or is not a PDF/, {}, LONG_WAIT)).toBeOnTheScreen();
});

test('a protected PDF opens with the right password after a wrong one', async () => {
  await pickPdf(await createTextPdf(['Salary'], pdf => pdf.encrypt({ userPassword: 'secret' })));
  await fillField('Password of the PDF', 'guess');
  await pressButton('Open');
  await screen.findByText('Wrong password');
  await fillField('Password of the PDF', 'secret');
  await pressButton('Open');
  expect(await screen.findByRole('img', { name: 'Page 1. Salary' })).toBeOnTheScreen();
});

test('the user is told when a copy loses its owner password', async () => {
  await pickPdf(await createTextPdf(['Salary'], pdf => pdf.encrypt({ ownerPassword: 'owner' })));
  expect(await screen.findByText('The copy has no password', {}, LONG_WAIT)).toBeOnTheScreen();
});

test('a filled-in form is saved as a copy', async () => {
  await openTool(await createFormPdf(), 'Fill in form');
  await pressButton('Surname');
  await fillField('Entry', 'Marjanović');
  await pressButton('Done');
  expect((await saveCopy(/\(filled in\)/)).body).toContain('Marjanović');
});

test('form entries are still there after leaving the form', async () => {
  await openTool(await createFormPdf(), 'Fill in form');
  await pressButton('Surname');
  await fillField('Entry', 'Keller');
  await pressButton('Done');
  await pressButton('Back');
  await pressButton('Edit');
  await pressButton('Fill in form');
  await pressButton('As a list');
  expect(await screen.findByRole('button', { name: 'Surname, Keller' })).toBeOnTheScreen();
});

test('the signature pad says that a drawn signature is not written form', async () => {
  await openTool(await createTextPdf(['Lease']), 'Sign or add text');
  await pressButton('Draw your signature');
  expect(await screen.findByText(/does not count as legal written form/)).toBeOnTheScreen();
});

test('a signature and the date are saved in a copy', async () => {
  await openTool(await createTextPdf(['Lease']), 'Sign or add text');
  await pressButton('Draw your signature');
  await dragOver('Sign here with your finger', [10, 10], [200, 90]);
  await pressButton('Insert');
  await pressButton('Date');
  expect((await saveCopy(/\(signed\)/)).pageTexts).toEqual([
    expect.stringMatching(/^Lease \d\d\.\d\d\.\d{4}$/),
  ]);
});

test('pages are moved, deleted and merged into a copy', async () => {
  await openTool(await createTextPdf(['One', 'Two', 'Three']), 'Arrange and merge pages');
  await pressButton('Delete page');
  await pressButton('Move page later');
  await pressButton('Append a PDF');
  await pressButton('Lease Huber');
  await screen.findByText('Page 3 of 5');
  expect((await saveCopy(/\(rearranged\)/)).pageTexts).toEqual([
    'Three',
    'Two',
    'One',
    'Two',
    'Three',
  ]);
});

test('a copy of a long PDF has the text that the import deferred', async () => {
  const pageTexts = Array.from({ length: 11 }, (_, index) => `Clause ${index}`);
  await openTool(await createTextPdf(pageTexts), 'Arrange and merge pages');
  await pressButton('Delete page');
  expect((await saveCopy(/\(rearranged\)/)).body).toBe(pageTexts.slice(1).join('\f'));
});

test('the Files search finds a redacted name only in the original', async () => {
  await openTool(await createTextPdf(['Tenant of the flat\n\nHuber']), 'Redact');
  await pressButton('Find and mark text');
  await fillField('Name, number or word', 'huber');
  await pressButton('Mark all');
  await saveCopy(/^Redacted document/);
  expect(await queryDocuments(services.database, { searchText: 'Huber', limit: 5 })).toMatchObject([
    { title: 'Lease Huber' },
  ]);
});

test('leaving with a marked area asks first', async () => {
  await openTool(await createTextPdf(['Huber']), 'Redact');
  await dragOver('0 areas marked', [20, 20], [300, 200]);
  await pressButton('Back');
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
