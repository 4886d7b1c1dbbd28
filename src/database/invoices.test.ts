import { createLongInvoice } from '../../scripts/templates/sampleInvoice';
import { createTestStorage } from '../../test/support/createTestStorage';
import type { Invoice } from '../domain/invoice/Invoice';
import { deleteDocument, getDocument, queryDocuments, updateDocument } from './documents';
import { invoiceLinesTable } from './invoiceLines';
import { loadInvoice, saveInvoice } from './invoices';

async function storeInvoice() {
  const storage = await createTestStorage();
  const invoice = createLongInvoice(3);
  await saveInvoice(storage, { invoice, storedInvoice: null, uiLanguage: 'en' });
  const saveChanges = (changes: Partial<Invoice>) =>
    saveInvoice(storage, {
      invoice: { ...invoice, ...changes },
      storedInvoice: invoice,
      uiLanguage: 'en',
    });
  return { storage, invoice, saveChanges };
}

test('removing a line keeps the order of the others', async () => {
  const { storage, invoice, saveChanges } = await storeInvoice();
  const lines = invoice.lines.slice(1);
  await saveChanges({ lines });
  expect((await loadInvoice(storage.database, invoice.id))?.lines).toMatchObject(lines);
});

test('a save after deletion leaves no lines', async () => {
  const { storage, invoice, saveChanges } = await storeInvoice();
  await deleteDocument(storage, invoice.id);
  await saveChanges({ lines: createLongInvoice(1).lines });
  expect(await storage.database.countRows(invoiceLinesTable)).toBe(0);
});

test('a status change keeps a title that the user has set', async () => {
  const { storage, invoice, saveChanges } = await storeInvoice();
  await updateDocument(storage, invoice.id, { title: 'Website' });
  await saveChanges({ status: 'closed' });
  expect((await getDocument(storage.database, invoice.id))?.title).toBe('Website');
});

test('the search finds an invoice by a line', async () => {
  const { storage } = await storeInvoice();
  expect(await queryDocuments(storage.database, { searchText: 'auftrag', limit: 5 })).toHaveLength(
    1,
  );
});
