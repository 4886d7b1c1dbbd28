import { createSilentAudio } from '../../../dev/voice/createSilentAudio';
import { FakeSpeechRecognizer } from '../../../dev/voice/FakeSpeechRecognizer';
import { createTestStorage } from '../../../test/support/createTestStorage';
import { loadSettings } from '../../database/settings';
import { createSegments } from '../../domain/recording/transcript';
import { readAudioIndex } from '../../formats/audio/audioIndex';
import { TEMPORARY_DIRECTORY } from '../../ports/FileSystem';
import { transcribeAudio, type TranscriptionRequest } from './transcribeAudio';

async function prepareTranscription(durationSec: number) {
  const storage = await createTestStorage();
  const services = {
    ...storage,
    settings: await loadSettings(storage.database, 'en'),
    speechRecognizer: new FakeSpeechRecognizer(),
  };
  await storage.fileSystem.writeFile('audio.aac', createSilentAudio(durationSec));
  const texts: string[] = [];
  const request: TranscriptionRequest = {
    audio: await readAudioIndex(storage.fileSystem, 'audio.aac'),
    segments: createSegments(durationSec),
    scope: 'gaps',
    mode: { locale: 'en-GB', isOnDevice: true },
    signal: new AbortController().signal,
    onProgress: () => {},
    onSegmentText: (_index, text) => texts.push(text),
  };
  const runTranscription = (overrides: Partial<TranscriptionRequest> = {}) =>
    transcribeAudio(services, { ...request, ...overrides });
  return { ...services, texts, runTranscription };
}

test('a segment that fails halfway stays a gap', async () => {
  const { speechRecognizer, texts, runTranscription } = await prepareTranscription(80);
  speechRecognizer.scriptedSessions.push(
    { results: [{ text: 'half', isFinal: true }], failure: 'interrupted' },
    'second',
  );
  await runTranscription();
  expect(texts).toEqual(['second']);
});

test('three failures in a row end the transcription', async () => {
  const { speechRecognizer, runTranscription } = await prepareTranscription(300);
  speechRecognizer.scriptedSessions.push(
    { failure: 'network' },
    { failure: 'network' },
    { failure: 'network' },
  );
  await runTranscription();
  expect(speechRecognizer.requests).toHaveLength(3);
});

test('a silent recording is reported as no speech', async () => {
  const { speechRecognizer, runTranscription } = await prepareTranscription(10);
  speechRecognizer.scriptedSessions.push({});
  expect(await runTranscription()).toBe('no-speech');
});

test('no further segment goes to a server once consent is withdrawn', async () => {
  const { settings, speechRecognizer, runTranscription } = await prepareTranscription(300);
  await settings.updateSettings({ serverSpeechAllowed: true });
  await runTranscription({
    mode: { locale: 'en-GB', isOnDevice: false },
    onSegmentText: () => settings.store.setState({ serverSpeechAllowed: false }),
  });
  expect(speechRecognizer.requests).toHaveLength(1);
});

test('no clip remains in the temporary directory', async () => {
  const { fileSystem, runTranscription } = await prepareTranscription(80);
  await runTranscription();
  expect(await fileSystem.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
});
