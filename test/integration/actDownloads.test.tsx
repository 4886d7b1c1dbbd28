import { screen } from '@testing-library/react-native';
import { ACTS } from '../../src/domain/law/acts';
import type { Services } from '../../src/services/Services';
import { createTestPorts } from '../support/createTestPorts';
import { fillField, openTab, pressButton, renderApp } from '../support/renderApp';
import { enableResearch, startResearchServer } from '../support/research';

const OR_ROW_NAME = /^Code of Obligations, /;

async function downloadOr(services: Services): Promise<void> {
  await enableResearch(services);
  const acts = ACTS.filter(act => act.id === 'OR');
  await services.lawLibrary.getActDownloads().downloadActs(acts, 'en');
}

async function launchWithFedlex(prepareServices?: (services: Services) => Promise<void>) {
  const ports = createTestPorts();
  const server = await startResearchServer(ports);
  await renderApp(ports, prepareServices);
  return { ...ports, server };
}

async function openDownloads(): Promise<void> {
  await openTab('Settings');
  await pressButton(/^Full law offline/);
}

async function searchLaw(query: string): Promise<void> {
  await openTab('Tools');
  await pressButton(/^Search the law, /);
  await screen.findByRole('button', { name: 'Topics' });
  await fillField('Question or article', query);
}

test('sends no request before the user consents', async () => {
  const { httpClient } = await launchWithFedlex();
  await openDownloads();
  await pressButton('Download all');
  await screen.findByText('Turn on online research?');
  expect(httpClient.requests).toEqual([]);
});

test('downloads an act after consent and shows its consolidation date', async () => {
  await launchWithFedlex();
  await openDownloads();
  await pressButton(OR_ROW_NAME);
  await pressButton('Agree and turn on');
  expect(await screen.findByText('CO · Version of 01.01.2025 · Up to date')).toBeOnTheScreen();
});

test('downloads all acts', async () => {
  await launchWithFedlex(enableResearch);
  await openDownloads();
  await pressButton('Download all');
  await screen.findByText('Update all', {}, { interval: 500 });
  expect(await screen.findByText('25 of 25 on this device')).toBeOnTheScreen();
});

test('says why an update failed beside the version that it kept', async () => {
  const { server } = await launchWithFedlex(downloadOr);
  server.responseByHost.set('fedlex.data.admin.ch', { status: 429, headers: {}, body: '' });
  await openDownloads();
  await pressButton(OR_ROW_NAME);
  await pressButton('Update');
  await screen.findByText(/too many requests/);
  expect(screen.getByText('CO · Version of 01.01.2025')).toBeOnTheScreen();
});

test('removes an act', async () => {
  await launchWithFedlex(downloadOr);
  await openDownloads();
  await pressButton(OR_ROW_NAME);
  await pressButton('Remove');
  expect(await screen.findByText('CO · Not downloaded')).toBeOnTheScreen();
});

test('lists the articles of a downloaded act', async () => {
  await launchWithFedlex(downloadOr);
  await openDownloads();
  await pressButton(OR_ROW_NAME);
  await pressButton('Read');
  expect(await screen.findByText('Alphorn tuning (synthetic)')).toBeOnTheScreen();
});

test('opens the official text of a search result that has no entry', async () => {
  await launchWithFedlex(downloadOr);
  await searchLaw('zeppelin mooring');
  await pressButton(/Art\. 2001 CO/);
  expect(await screen.findByText(/moored to a mooring mast/)).toBeOnTheScreen();
});

test('warns that the official text differs from the text of the summary', async () => {
  await launchWithFedlex(downloadOr);
  await searchLaw('269d CO');
  await pressButton(/Art\. 269d CO/);
  expect(await screen.findByText('The official text has changed')).toBeOnTheScreen();
});
