import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { strFromU8, strToU8, unzipSync } from 'fflate';
import { createBudgetXlsx } from '../support/createBudgetXlsx';
import { createTestPorts } from '../support/createTestPorts';
import { fillField, openTab, pressButton, renderApp } from '../support/renderApp';

const FORMULA_BAR = 'Value or formula';

async function openSpreadsheets(ports = createTestPorts()) {
  await renderApp(ports);
  await openTab('Tools');
  await pressButton(/^Spreadsheets,/);
  return ports;
}

async function importFile(name = 'Budget.xlsx', bytes = createBudgetXlsx()) {
  const ports = await openSpreadsheets();
  ports.systemActions.fileToPick = { name, bytes };
  await pressButton('Open XLSX or CSV');
  return ports;
}

/** A query by role is slow among the hundreds of cells of a grid. */
async function pressLabel(label: string | RegExp) {
  const control = await screen.findByLabelText(label);
  await act(async () => void fireEvent.press(control));
}

async function enterText(text: string) {
  await fillField(FORMULA_BAR, text);
  fireEvent(screen.getByLabelText(FORMULA_BAR), 'submitEditing');
}

/** Waits for the last autosave, which would otherwise outlive the test. */
async function closeEditor() {
  await pressLabel('Back');
  await screen.findByLabelText('Open XLSX or CSV');
}

test('an imported budget is changed and shared with its new total', async () => {
  const { systemActions } = await importFile();
  await pressLabel('B2, 1’800.00');
  await enterText("2'000.50");
  await pressLabel('Share and manage');
  await pressLabel('Share as Excel file (XLSX)');
  await waitFor(() => expect(systemActions.sharedFiles).toHaveLength(1));
  const files = unzipSync(systemActions.sharedFiles[0].bytes);
  expect(strFromU8(files['xl/worksheets/sheet1.xml'])).toContain(
    '<f>SUM(Costs[Amount])</f><v>2600.5</v>',
  );
  await closeEditor();
});

test('a new spreadsheet calculates a formula with semicolons', async () => {
  await openSpreadsheets();
  await pressButton('New spreadsheet');
  await enterText('40');
  await enterText('=SUM(A1;2)');
  expect(await screen.findByLabelText('A2, 42')).toBeOnTheScreen();
  await closeEditor();
});

test('a new spreadsheet that is left blank is deleted', async () => {
  await openSpreadsheets();
  await pressButton('New spreadsheet');
  await screen.findByLabelText(FORMULA_BAR);
  await closeEditor();
  expect(await screen.findByText('No spreadsheets yet')).toBeOnTheScreen();
});

test('a new spreadsheet with unconfirmed text is kept', async () => {
  await openSpreadsheets();
  await pressButton('New spreadsheet');
  await fillField(FORMULA_BAR, '40');
  await closeEditor();
  await pressButton(/^New spreadsheet,/);
  expect(await screen.findByLabelText('A1, 40')).toBeOnTheScreen();
});

test('pressing a cell while typing a formula inserts its reference', async () => {
  await importFile();
  await pressLabel('C1');
  await fillField(FORMULA_BAR, '=2*');
  await pressLabel(/^B3,/);
  expect(screen.getByLabelText(FORMULA_BAR)).toHaveDisplayValue('=2*B3');
  await closeEditor();
});

test('undo removes an inserted row', async () => {
  await importFile();
  await pressLabel('Rows');
  await pressLabel('Insert above');
  await screen.findByLabelText('A2, Item');
  await pressLabel('Undo');
  expect(await screen.findByLabelText('A1, Item')).toBeOnTheScreen();
  await closeEditor();
});

test('unconfirmed text is saved when the editor closes', async () => {
  await importFile();
  await pressLabel('C1');
  await fillField(FORMULA_BAR, 'Deposit');
  await closeEditor();
  await pressButton(/^Budget,/);
  expect(await screen.findByLabelText('C1, Deposit')).toBeOnTheScreen();
});

test('an unsupported formula is marked and explained', async () => {
  await importFile();
  await pressLabel('D2, not calculated');
  expect(await screen.findByText(/cannot calculate this formula/)).toBeOnTheScreen();
});

test('a damaged file is refused with the cause', async () => {
  await importFile('Budget.xlsx', createBudgetXlsx().subarray(0, 500));
  expect(await screen.findByText(/damaged or incomplete/)).toBeOnTheScreen();
});

test('scrolling replaces the rendered rows', async () => {
  await importFile('List.csv', strToU8('a;b\n'.repeat(5_000)));
  await screen.findByLabelText('A1, a');
  fireEvent.scroll(screen.getAllByLabelText('Sheet1')[0], {
    nativeEvent: { contentOffset: { x: 0, y: 100_000 } },
  });
  await screen.findAllByLabelText(/^A\d{4}, a$/);
  expect(screen.queryByLabelText('A1, a')).toBeNull();
});

test('the model drafts a table from a description', async () => {
  const { languageModel } = await openSpreadsheets();
  const columns = [{ heading: 'Rent', type: 'chf', hasTotal: true }];
  languageModel.scriptedAnswers.push(
    JSON.stringify({ title: 'Rent', columns, rows: [['1800'], ['200']] }),
  );
  await pressButton('Draft a table with AI');
  await fillField('What should the table contain?', 'Rent and parking');
  await pressButton('Draft table');
  expect(await screen.findByLabelText('A4, CHF 2’000.00')).toBeOnTheScreen();
});

test('a Windows-1252 CSV keeps its accents once its language is chosen', async () => {
  await importFile('Towns.csv', strToU8('Town\r\nGenève\r\n', true));
  await pressButton('German, French, Italian or English');
  expect(await screen.findByLabelText('A2, Genève')).toBeOnTheScreen();
});
