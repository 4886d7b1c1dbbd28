import fc from 'fast-check';
import { setImmediate } from 'node:timers/promises';
import { FakeSpeechSynthesizer } from '../../../dev/voice/FakeSpeechSynthesizer';
import { StreamingSpeaker } from './StreamingSpeaker';

function createSpeaker() {
  const speechSynthesizer = new FakeSpeechSynthesizer();
  const controller = new AbortController();
  const voice = { id: 'voice', locale: 'de-DE', qualityRank: 1 };
  const speaker = new StreamingSpeaker({
    speechSynthesizer,
    voice,
    language: 'de',
    signal: controller.signal,
  });
  return { speaker, speechSynthesizer, controller };
}

test('starts at the first complete sentence', async () => {
  const { speaker, speechSynthesizer } = createSpeaker();
  speaker.updateText('Sie haben 30 Tage. Dana');
  await setImmediate();
  expect(speechSynthesizer.spokenTexts).toEqual(['Sie haben 30 Tage.']);
});

test('speaks the same sentences however the text is chunked', async () => {
  const answer =
    '**Ja.** Das gilt z. B. ab 31. März (Art. 271 Abs. 1 OR).\n\n- Schreiben Sie heute';
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(answer.length)), async lengths => {
      const { speaker, speechSynthesizer } = createSpeaker();
      lengths
        .sort((first, second) => first - second)
        .forEach(length => speaker.updateText(answer.slice(0, length)));
      await speaker.finishText(answer);
      expect(speechSynthesizer.spokenTexts).toEqual([
        'Ja.',
        'Das gilt z. B. ab 31. März (Artikel 271 Absatz 1 Obligationenrecht).',
        'Schreiben Sie heute',
      ]);
    }),
  );
});

test('speaks a closing notice after the answer', async () => {
  const { speaker, speechSynthesizer } = createSpeaker();
  await speaker.finishText('Ja.', ['Bitte prüfen.']);
  expect(speechSynthesizer.spokenTexts).toEqual(['Ja.', 'Bitte prüfen.']);
});

test('an interruption discards the queued sentences', async () => {
  const { speaker, speechSynthesizer, controller } = createSpeaker();
  speechSynthesizer.isWaitingForAbort = true;
  const completion = speaker.finishText('Eins. Zwei. Drei.');
  await setImmediate();
  controller.abort();
  await completion;
  expect(speechSynthesizer.spokenTexts).toEqual(['Eins.']);
});

test('finishText rejects after a failure of the speech engine', async () => {
  const { speaker, speechSynthesizer } = createSpeaker();
  speechSynthesizer.speakText = () => Promise.reject(new Error('engine failed'));
  await expect(speaker.finishText('Eins. Zwei.')).rejects.toThrow('engine failed');
});
