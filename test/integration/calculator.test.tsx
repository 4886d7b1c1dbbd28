import { screen, waitFor } from '@testing-library/react-native';
import { getDraftExpression } from '../../src/database/calculations';
import { queryDocuments } from '../../src/database/documents';
import { createTestPorts } from '../support/createTestPorts';
import { openTab, pressButton, renderApp } from '../support/renderApp';

async function openCalculator(ports = createTestPorts()) {
  const services = await renderApp(ports);
  await openTab('Tools');
  await pressButton(/^Calculator,/);
  return services;
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

test('adds VAT and rounds to 5 centimes', async () => {
  await openCalculator();
  await pressButtons('2', '5', 'Add VAT', 'Round to CHF 0.05');
  expect(await screen.findByLabelText('Display: 27.05')).toBeOnTheScreen();
});

test('a calculation continues from the unrounded result', async () => {
  await openCalculator();
  await pressButtons('1', 'Divide', '3', 'Equals', 'Multiply', '3', 'Equals');
  expect(await screen.findByLabelText('Display: 1')).toBeOnTheScreen();
});

test('explains a division by zero', async () => {
  await openCalculator();
  await pressButtons('1', 'Divide', '0', 'Equals');
  expect(await screen.findByRole('alert')).toHaveTextContent('Cannot divide by zero');
});

test('undo restores a cleared expression', async () => {
  await openCalculator();
  await pressButtons('4', '2', 'Clear', 'Undo');
  expect(await screen.findByLabelText('Display: 42')).toBeOnTheScreen();
});

test('a result from the history completes the expression', async () => {
  await openCalculator();
  await pressButtons('6', 'Multiply', '7', 'Equals', '1', 'Plus', 'History', '42, 6 × 7');
  expect(await screen.findByLabelText('Display: 1 + 42')).toBeOnTheScreen();
});

test('the history can be saved to Files', async () => {
  const { database } = await openCalculator();
  await pressButtons('6', 'Multiply', '7', 'Equals', 'History', 'Save to Files');
  await screen.findByText('Saved to Files');
  expect(await queryDocuments(database, { searchText: '42', limit: 5 })).toHaveLength(1);
});

test('a result stays on the display when a full disk refuses its history entry', async () => {
  const { database } = await openCalculator();
  await pressButtons('6', 'Multiply', '7');
  await waitFor(async () => expect(await getDraftExpression(database)).toBe('6*7'));
  const logSpy = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(database, 'applyChanges').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButtons('Equals', 'OK');
  logSpy.mockRestore();
  expect(await screen.findByLabelText('Display: 42')).toBeOnTheScreen();
});

test('an unfinished expression survives a restart', async () => {
  const ports = createTestPorts();
  const { database } = await openCalculator(ports);
  await pressButtons('8', 'Plus');
  await waitFor(async () => expect(await getDraftExpression(database)).toBe('8+'));
  screen.unmount();

  await openCalculator(ports);

  expect(await screen.findByLabelText('Display: 8 +')).toBeOnTheScreen();
});
