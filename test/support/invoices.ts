import { screen } from '@testing-library/react-native';
import { REGISTERED_PROFILE } from '../../scripts/templates/sampleInvoice';
import { saveSenderProfile } from '../../src/database/contacts';
import { saveInvoice } from '../../src/database/invoices';
import type { Invoice } from '../../src/domain/invoice/Invoice';
import { createTestPorts, type TestPorts } from './createTestPorts';
import { fillField, openTab, pressButton, renderApp } from './renderApp';

/** Launches the app for a VAT-registered sender who has stored invoices. */
export async function openInvoiceList(...invoices: Invoice[]) {
  const ports = createTestPorts();
  const services = await renderApp(ports, async storage => {
    await saveSenderProfile(storage.database, REGISTERED_PROFILE);
    for (const invoice of invoices)
      await saveInvoice(storage, { invoice, storedInvoice: null, uiLanguage: 'en' });
  });
  await openTab('Tools');
  await pressButton(/^Invoices and quotes/);
  await screen.findByRole('button', { name: 'New invoice' });
  return { ...services, ...ports };
}

/** Opens a new invoice and enters a customer and one line of 2 × 100. */
export async function fillNewInvoice() {
  const app = await openInvoiceList();
  await pressButton('New invoice');
  await fillField('Customer: Name', 'Müller AG');
  await fillField('Customer: Postcode', '3011');
  await fillField('Customer: Town', 'Bern');
  await fillField('Description', 'Beratung');
  await fillField('Quantity', '2');
  await fillField('Unit price', '100');
  return app;
}

/** Submits the open form, closes the next steps and returns the PDF that reaches the share sheet. */
export async function submitAndExportPdf({
  systemActions,
}: Pick<TestPorts, 'systemActions'>): Promise<Uint8Array> {
  await pressButton('Show preview');
  await pressButton('Export');
  await pressButton(/^PDF/);
  await screen.findByText(/needs no signature/);
  await pressButton('Done');
  const file = systemActions.sharedFiles.at(-1);
  if (!file) throw new Error('No file was passed to systemActions.shareFile');
  return file.bytes;
}
