import { act, render, screen, waitFor } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { DictationButton } from '../../src/common/voice/DictationButton';
import { ReadAloudToggle } from '../../src/common/voice/ReadAloudToggle';
import { useReadAloud } from '../../src/common/voice/useReadAloud';
import { createI18n } from '../../src/i18n/createI18n';
import { FocusContext } from '../../src/navigation/useNavigation';
import { openServices } from '../../src/services/openServices';
import { ServicesContext } from '../../src/services/useServices';
import { DialogProvider } from '../../src/ui/dialogs/DialogProvider';
import { TextField } from '../../src/ui/TextField';
import { UiPrimitivesContext } from '../../src/ui/useUiPrimitives';
import { createTestPorts, type TestPorts } from '../support/createTestPorts';
import { fillField, pressButton } from '../support/renderApp';

let ports: TestPorts;

function VoiceControls() {
  const [text, setText] = useState('Hello');
  const { readingTextId, readStream, stopReading } = useReadAloud();
  return (
    <>
      <TextField label="Question" value={text} onChangeText={setText} />
      <DictationButton value={text} onChangeText={setText} />
      <ReadAloudToggle
        isReading={readingTextId === 'answer'}
        onStart={() => void readStream('en', speaker => speaker.finishText('One. Two.'), 'answer')}
        onStop={stopReading}
      />
    </>
  );
}

function createScreen(isFocused: boolean) {
  return (
    <FocusContext value={isFocused}>
      <VoiceControls />
    </FocusContext>
  );
}

beforeEach(async () => {
  ports = createTestPorts();
  const services = await openServices(ports);
  const i18n = await createI18n('en');
  render(createScreen(true), {
    wrapper: ({ children }: { children: ReactNode }) => (
      <UiPrimitivesContext value={ports.uiPrimitives}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <DialogProvider>{children}</DialogProvider>
          </ServicesContext>
        </I18nextProvider>
      </UiPrimitivesContext>
    ),
  });
});

describe('dictation', () => {
  async function startDictation(disclosureChoice = /^On this device only/) {
    await pressButton('Dictate');
    await pressButton(disclosureChoice);
  }

  test('appends speech to the typed text', async () => {
    ports.speechRecognizer.scriptedSessions.push('my rent rose');
    await startDictation();
    await pressButton('Stop dictation');
    expect(screen.getByDisplayValue('Hello my rent rose')).toBeOnTheScreen();
  });

  test('does not start before the disclosure is accepted', async () => {
    await pressButton('Dictate');
    await screen.findByText('Speech recognition');
    expect(ports.speechRecognizer.requests).toEqual([]);
  });

  test('shows the disclosure only on first use', async () => {
    await startDictation();
    await pressButton('Stop dictation');
    await pressButton('Dictate');
    await waitFor(() => expect(ports.speechRecognizer.requests).toHaveLength(2));
  });

  test('stays on the device even if servers are allowed', async () => {
    await startDictation(/^Allow servers/);
    await pressButton('Stop dictation');
    expect(ports.speechRecognizer.requests).toMatchObject([{ isOnDevice: true }]);
  });

  test('uses no server without consent', async () => {
    ports.speechRecognizer.onDeviceLocales = [];
    await startDictation();
    await screen.findByText('English: no offline recognition');
    expect(ports.speechRecognizer.requests).toEqual([]);
  });

  test('uses a server with consent if the device lacks the language', async () => {
    ports.speechRecognizer.onDeviceLocales = [];
    await startDictation(/^Allow servers/);
    await pressButton('Stop dictation');
    expect(ports.speechRecognizer.requests).toMatchObject([{ isOnDevice: false }]);
  });

  test('links to the system settings after a denied permission', async () => {
    ports.speechRecognizer.isPermissionGranted = false;
    await startDictation();
    await pressButton('Open system settings');
    await waitFor(() => expect(ports.systemActions.appSettingsOpenCount).toBe(1));
  });

  test('keeps the words spoken before a phone call', async () => {
    ports.speechRecognizer.scriptedSessions.push({
      results: [{ text: 'my rent', isFinal: false }],
      failure: 'interrupted',
    });
    await startDictation();
    await pressButton('OK');
    expect(await screen.findByDisplayValue('Hello my rent')).toBeOnTheScreen();
  });

  test('ends when the field is cleared', async () => {
    await startDictation();
    await screen.findByRole('button', { name: 'Stop dictation' });
    await fillField('Question', '');
    expect(ports.speechRecognizer.requests[0]?.signal.aborted).toBe(true);
  });
});

describe('read-aloud', () => {
  async function startReading() {
    ports.speechSynthesizer.isWaitingForAbort = true;
    await pressButton('Read aloud');
    await waitFor(() => expect(ports.speechSynthesizer.isSpeaking).toBe(true));
  }

  test('stops at the stop button', async () => {
    await startReading();
    await pressButton('Stop reading');
    expect(ports.speechSynthesizer.isSpeaking).toBe(false);
  });

  test('stops when the screen loses focus', async () => {
    await startReading();
    await screen.rerenderAsync(createScreen(false));
    expect(ports.speechSynthesizer.isSpeaking).toBe(false);
  });

  test('stops when the app is left', async () => {
    await startReading();
    await act(async () => ports.appLifecycle.setState('background'));
    expect(ports.speechSynthesizer.isSpeaking).toBe(false);
  });

  test('links to the system settings if the voice is missing', async () => {
    ports.speechSynthesizer.voices = [];
    await pressButton('Read aloud');
    await pressButton('Open system settings');
    await waitFor(() => expect(ports.speechSynthesizer.settingsOpenCount).toBe(1));
  });
});
