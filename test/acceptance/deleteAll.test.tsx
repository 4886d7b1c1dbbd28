import { screen, waitFor } from '@testing-library/react-native';
import { createDocument } from '../../src/database/documents';
import { createTestPorts } from '../support/createTestPorts';
import { fillField, openTab, pressButton, renderApp } from '../support/renderApp';
import { storeConversation } from '../support/userData';

test.each([
  ['Files', 'Lease notes'],
  ['Chat', 'Deposit question'],
])('check 10: after delete-all, the %s tab is empty', async (tabName, itemTitle) => {
  await renderApp(createTestPorts(), async services => {
    await createDocument(services, { id: 'note', kind: 'note', title: 'Lease notes' });
    await storeConversation(services.database, {
      id: 'c',
      title: 'Deposit question',
      texts: ['?'],
    });
  });
  await openTab(tabName);
  await screen.findByText(itemTitle);

  await openTab('Settings');
  await pressButton('Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete permanently');
  await openTab(tabName);

  await waitFor(() => expect(screen.queryAllByText(itemTitle)).toHaveLength(0));
});
