import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createTestPorts } from '../../test/support/createTestPorts';
import { createI18n } from '../i18n/createI18n';
import { openServices } from '../services/openServices';
import { ServicesContext } from '../services/useServices';
import { DialogProvider } from '../ui/dialogs/DialogProvider';
import { UiPrimitivesContext } from '../ui/useUiPrimitives';
import { useAutosave } from './useAutosave';

const saveText = jest.fn<Promise<void>, [string]>();

function Editor({ text }: { text: string }) {
  useAutosave(text, saveText);
  return null;
}

async function changeTextAndWait(text: string, durationMs: number) {
  screen.rerender(<Editor text={text} />);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(async () => {
  const services = await openServices(createTestPorts());
  const i18n = await createI18n('en');
  saveText.mockReset();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.useFakeTimers();
  render(<Editor text="" />, {
    wrapper: ({ children }) => (
      <UiPrimitivesContext value={services.uiPrimitives}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <DialogProvider>{children}</DialogProvider>
          </ServicesContext>
        </I18nextProvider>
      </UiPrimitivesContext>
    ),
  });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('saves a change once', async () => {
  await changeTextAndWait('Keys', 60_000);
  expect(saveText.mock.calls).toEqual([['Keys']]);
});

test('retries a failed save without another change', async () => {
  saveText.mockRejectedValueOnce(new Error('ENOSPC'));
  await changeTextAndWait('Keys', 60_000);
  expect(saveText.mock.calls).toEqual([['Keys'], ['Keys']]);
});

test('saves during changes that never pause', async () => {
  for (let length = 1; length <= 20; length += 1) await changeTextAndWait('a'.repeat(length), 300);
  expect(saveText).toHaveBeenCalled();
});
