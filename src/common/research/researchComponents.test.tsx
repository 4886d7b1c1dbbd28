import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createTestPorts } from '../../../test/support/createTestPorts';
import { pressButton } from '../../../test/support/renderApp';
import { enableResearch } from '../../../test/support/research';
import { createI18n } from '../../i18n/createI18n';
import { openServices } from '../../services/openServices';
import { ServicesContext } from '../../services/useServices';
import { DialogProvider } from '../../ui/dialogs/DialogProvider';
import { UiPrimitivesContext } from '../../ui/useUiPrimitives';
import { OfflineBadge } from './OfflineBadge';
import { ResearchNotes } from './ResearchNotes';
import { SourceLinks } from './SourceLinks';

async function renderComponent(element: ReactNode) {
  const ports = createTestPorts();
  const services = await openServices(ports);
  render(
    <UiPrimitivesContext value={ports.uiPrimitives}>
      <I18nextProvider i18n={await createI18n('en')}>
        <ServicesContext value={services}>
          <DialogProvider>{element}</DialogProvider>
        </ServicesContext>
      </I18nextProvider>
    </UiPrimitivesContext>,
  );
  return { ...services, ...ports };
}

test('the badge is hidden while research is on and the device is online', async () => {
  const services = await renderComponent(<OfflineBadge />);
  await act(() => enableResearch(services));
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test('the badge appears when the connection is lost', async () => {
  const services = await renderComponent(<OfflineBadge />);
  await act(() => enableResearch(services));
  act(() => services.networkMonitor.setStatus('offline'));
  expect(screen.getByText('Offline: no connection')).toBeOnTheScreen();
});

test('a note that needs online research leads to the consent dialog', async () => {
  await renderComponent(
    <ResearchNotes
      notes={[{ code: 'needs-online-research', source: 'rates', reason: 'research-off' }]}
    />,
  );
  await pressButton('Turn on online research');
  expect(await screen.findByText(/see your IP address/)).toBeOnTheScreen();
});

test('a source link opens its URL', async () => {
  const url = 'https://source.example/';
  const { systemActions } = await renderComponent(
    <SourceLinks links={[{ title: 'Source', url }]} />,
  );
  await pressButton('Source');
  await waitFor(() => expect(systemActions.openedUrls).toEqual([url]));
});
