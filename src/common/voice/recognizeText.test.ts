import { FakeSpeechRecognizer } from '../../../dev/voice/FakeSpeechRecognizer';
import { recognizeText } from './recognizeText';

const createPartial = (text: string) => ({ text, isFinal: false });
const createFinal = (text: string) => ({ text, isFinal: true });

test.each([
  [
    'a partial result replaces the previous one',
    [createPartial('my rant'), createPartial('my rent rose')],
  ],
  [
    'speech after a pause is appended',
    [createFinal('my rent'), createPartial(' ro'), createFinal(' rose')],
  ],
  ['an empty final result erases nothing', [createPartial('my rent rose'), createFinal('')]],
])('%s', async (_name, results) => {
  const recognizer = new FakeSpeechRecognizer();
  recognizer.scriptedSessions.push({ results });
  const { signal } = new AbortController();
  const { text } = await recognizeText(recognizer, {
    locale: 'en-GB',
    isOnDevice: true,
    source: { type: 'utterance' },
    signal,
  });
  expect(text).toBe('my rent rose');
});
