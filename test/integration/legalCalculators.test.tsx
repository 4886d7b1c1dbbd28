import { screen } from '@testing-library/react-native';
import { listDeadlines } from '../../src/database/deadlines';
import { createTestPorts } from '../support/createTestPorts';
import { fillField, openTab, pressButton, renderApp } from '../support/renderApp';

const HANDED_OVER = 'Handed to me or someone in my household';

async function openCalculator(name: RegExp) {
  const services = await renderApp(createTestPorts());
  await openTab('Tools');
  await pressButton(name);
  return services;
}

async function selectOption(label: RegExp, option: string) {
  await pressButton(label);
  await pressButton(option);
}

async function calculatePaymentOrder(receiptMethod: string, dateLabel: string, date: string) {
  const services = await openCalculator(/^Legal deadline/);
  await selectOption(/^What do you need to do/, 'Object to a payment order');
  await selectOption(/^How did the letter arrive/, receiptMethod);
  await fillField(dateLabel, date);
  await pressButton('Calculate');
  return services;
}

test('a result explains its steps', async () => {
  await calculatePaymentOrder(HANDED_OVER, 'Day it arrived', '6.1.27');
  expect(await screen.findByText(/moves to the next working day, 18\.01\.2027/)).toBeOnTheScreen();
});

test('a calculated deadline can be saved', async () => {
  const { database } = await calculatePaymentOrder(HANDED_OVER, 'Day it arrived', '6.1.27');
  await pressButton('Save deadline');
  await screen.findByRole('button', { name: 'Add to calendar' });
  expect(await listDeadlines(database)).toMatchObject([
    { title: 'Object to a payment order', dueDate: '2027-01-18', delivery: 'post' },
  ]);
});

test('a result opens the matching template with the day of service', async () => {
  await calculatePaymentOrder(HANDED_OVER, 'Day it arrived', '6.1.27');
  await pressButton('Write the objection');
  expect(await screen.findByDisplayValue('06.01.2027')).toBeOnTheScreen();
});

test('a deadline from the letter date is labelled as the earliest', async () => {
  await calculatePaymentOrder('I do not know any more', 'Date printed on the letter', '4.1.27');
  expect(await screen.findByText('Last day, at the earliest')).toBeOnTheScreen();
});

test('a passed deadline points to restoration', async () => {
  await calculatePaymentOrder(HANDED_OVER, 'Day it arrived', '2.11.26');
  expect(await screen.findByText(/deadline to be restored/)).toBeOnTheScreen();
});

test('a case outside the rules is refused with the reason', async () => {
  await openCalculator(/^Inheritance shares/);
  await fillField('Date of death', '31.12.22');
  await pressButton('Calculate');
  expect(await screen.findByText(/^For a death before 2023/)).toBeOnTheScreen();
});

test('a result says that a rate past its validity may be outdated', async () => {
  const ports = createTestPorts();
  ports.clock.timeMs = new Date(2040, 0, 1).getTime();
  await renderApp(ports);
  await openTab('Tools');
  await pressButton(/^Rent check/);
  await fillField(/^Monthly rent/, '2000');
  await fillField('Rent last fixed on', '1.4.24');
  await pressButton('Calculate');
  expect(await screen.findByText(/^This result may be outdated/)).toBeOnTheScreen();
});

test('going back asks before it discards an unfinished form', async () => {
  await openCalculator(/^Legal deadline/);
  await selectOption(/^What do you need to do/, 'Object to a payment order');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Discard changes' })).toBeOnTheScreen();
});
