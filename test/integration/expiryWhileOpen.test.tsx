import { screen } from '@testing-library/react-native';
import { createDocument, getDocumentDirectory } from '../../src/database/documents';
import { createTestPorts } from '../support/createTestPorts';
import { fillField, openTab, pressButton, renderApp } from '../support/renderApp';

/** Longer than the subscription that renderApp grants. */
const TWO_YEARS_MS = 2 * 365 * 24 * 3_600_000;

test('after the expiry, Send opens the paywall and asks no model', async () => {
  const ports = createTestPorts();
  await renderApp(ports);
  await pressButton('Ask a question');
  await fillField('Your question', 'Can my landlord raise rent?');
  ports.clock.advanceTime(TWO_YEARS_MS);

  await pressButton('Send');

  await screen.findByRole('heading', { name: 'Full access' });
  expect(ports.languageModel.requests).toEqual([]);
});

test('after the expiry, Share opens the paywall and sends no file', async () => {
  const ports = createTestPorts();
  const filePath = `${getDocumentDirectory('lease')}/lease.pdf`;
  await ports.fileSystem.writeFile(filePath, 'content');
  await renderApp(ports, services =>
    createDocument(services, { id: 'lease', kind: 'pdf', title: 'Lease', filePath }),
  );
  await openTab('Files');
  await pressButton('Actions for Lease');
  await screen.findByRole('button', { name: 'Share' });
  ports.clock.advanceTime(TWO_YEARS_MS);

  await pressButton('Share');

  await screen.findByRole('heading', { name: 'Full access' });
  expect(ports.systemActions.sharedFiles).toEqual([]);
});
