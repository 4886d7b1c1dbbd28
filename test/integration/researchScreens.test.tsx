import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { deleteAllData } from '../../src/archive/deleteAllData';
import { requestLogTable } from '../../src/database/requestLog';
import { createTestPorts } from '../support/createTestPorts';
import { fillField, openTab, pressButton, renderApp } from '../support/renderApp';
import { enableResearch, openResearchServices, startResearchServer } from '../support/research';

const RATES_HOST = 'www.backend-rates.bazg.admin.ch';

async function openScreen(tabName: string, rowName: RegExp, { isResearchOn = true } = {}) {
  const ports = createTestPorts();
  const server = await startResearchServer(ports);
  const services = await renderApp(ports, isResearchOn ? enableResearch : undefined);
  await openTab(tabName);
  await pressButton(rowName);
  return { ...services, ...ports, server };
}

async function setSwitch(value: boolean) {
  fireEvent(await screen.findByLabelText('Use online sources'), 'valueChange', value);
}

async function searchCompany(input: string) {
  await fillField('Company name or UID', input);
  await pressButton('Search the register');
}

async function changeRateDate(dateText: string) {
  await pressButton(/^Rate for/);
  await fillField('Date', dateText);
  await pressButton('Load rates');
}

test('research stays off while the consent dialog names the IP address', async () => {
  const { researchClient } = await openScreen('Settings', /^Online research/, {
    isResearchOn: false,
  });
  await setSwitch(true);
  await screen.findByText(/see your IP address/);
  expect(researchClient.getBlocker()).toBe('research-off');
});

test('consent is stored with its time', async () => {
  const { settings, clock } = await openScreen('Settings', /^Online research/, {
    isResearchOn: false,
  });
  await setSwitch(true);
  await pressButton('Agree and turn on');
  await waitFor(() => expect(settings.store.getState().researchConsentAt).toBe(clock.timeMs));
});

test('the switch turns research off', async () => {
  const { researchClient } = await openScreen('Settings', /^Online research/);
  await setSwitch(false);
  await waitFor(() => expect(researchClient.getBlocker()).toBe('research-off'));
});

test('the request log shows the terms, host and time', async () => {
  const { researchClient } = await openScreen('Settings', /^Online research/);
  await screen.findByText('No requests');
  await act(() => researchClient.getWeather('Bern'));
  await screen.findByText('Bern');
  expect(screen.getByText(/backend.publisher.example\s08.01.2027, 12:00/)).toBeOnTheScreen();
});

test('delete-all clears the request log', async () => {
  const services = await openResearchServices();
  await services.researchClient.getWeather('Bern');
  await deleteAllData(services);
  expect(await services.database.countRows(requestLogTable)).toBe(0);
});

test('a company lookup sends nothing before consent', async () => {
  const { httpClient } = await openScreen('Tools', /^Company lookup/, { isResearchOn: false });
  await searchCompany('Muster');
  await screen.findByText(/see your IP address/);
  expect(httpClient.requests).toEqual([]);
});

test('a company lookup continues after consent', async () => {
  await openScreen('Tools', /^Company lookup/, { isResearchOn: false });
  await searchCompany('Muster');
  await pressButton('Agree and turn on');
  expect(await screen.findByText('Muster AG')).toBeOnTheScreen();
});

test('a company shows its legal address', async () => {
  await openScreen('Tools', /^Company lookup/);
  await searchCompany('123.456.788');
  await pressButton(/^Muster AG/);
  expect(await screen.findByText('Beispielweg 12, 8001 Zürich ZH')).toBeOnTheScreen();
});

test('a company lookup refuses personal data', async () => {
  await openScreen('Tools', /^Company lookup/);
  await searchCompany('anna@example.com');
  expect(await screen.findByText(/personal data and was not sent/)).toBeOnTheScreen();
});

test("a company lookup fills a form's recipient", async () => {
  await openScreen('Templates', /^Objection to a payment order/);
  await pressButton('Look up company');
  await searchCompany('Muster');
  await pressButton(/^Muster AG/);
  expect(await screen.findByDisplayValue('Beispielweg')).toBeOnTheScreen();
});

test('the converter sends nothing while research is off', async () => {
  const { httpClient } = await openScreen('Tools', /^Currency converter/, { isResearchOn: false });
  await screen.findByText('Needs online research');
  expect(httpClient.requests).toEqual([]);
});

test('the converter converts a typed amount', async () => {
  await openScreen('Tools', /^Currency converter/);
  await fillField('Amount', "1'250,50");
  expect(await screen.findByText('CHF 1’176.97')).toBeOnTheScreen();
});

test('the converter requests the publication before a chosen day', async () => {
  const { httpClient } = await openScreen('Tools', /^Currency converter/);
  await screen.findByText('CHF 94.12');
  await changeRateDate('1.12.26');
  await screen.findByText('Rate for 01.12.2026');
  await screen.findByText('CHF 94.12');
  expect(httpClient.requests.at(-1)?.url).toContain('d=20261130');
});

test('the converter can retry after a failure', async () => {
  const { server } = await openScreen('Tools', /^Currency converter/, { isResearchOn: false });
  server.responseByHost.set(RATES_HOST, 'no-response');
  await pressButton('Turn on online research');
  await pressButton('Agree and turn on');
  await screen.findByText(/source is not available/);
  server.responseByHost.clear();
  await pressButton('Try again');
  expect(await screen.findByText('CHF 94.12')).toBeOnTheScreen();
});
