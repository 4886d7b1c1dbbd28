import { FakeLanguageModel } from '../../../../dev/fakes/FakeLanguageModel';
import { generateSlides } from './generateSlides';

const LONG_TEXT = `${'The rent rises in April.\n\n'.repeat(600)}Final decision.`;

function draftSlides(
  languageModel: FakeLanguageModel,
  text: string,
  signal = new AbortController().signal,
) {
  return generateSlides(languageModel, {
    sourceKind: 'document',
    text,
    signal,
    onProgress: () => {},
  });
}

test('the end of a long document reaches the model', async () => {
  const languageModel = new FakeLanguageModel();
  await draftSlides(languageModel, LONG_TEXT);
  expect(languageModel.requests.at(-1)?.messages[1].content).toContain('Final decision.');
});

test('a request for a full part fits the context', async () => {
  const languageModel = new FakeLanguageModel();
  await draftSlides(languageModel, LONG_TEXT);
  const [{ messages, maxOutputTokenCount }] = languageModel.requests;
  const promptTokenCount = await languageModel.countTokens(
    messages.map(message => message.content).join(''),
  );
  expect(promptTokenCount + maxOutputTokenCount).toBeLessThan(
    await languageModel.getContextTokenCount(),
  );
});

test('a document of several parts has one title slide', async () => {
  const slides = await draftSlides(new FakeLanguageModel(), LONG_TEXT);
  expect(slides?.filter(slide => slide.layout === 'title')).toHaveLength(1);
});

test('a stopped draft resolves to null', async () => {
  const controller = new AbortController();
  controller.abort();
  expect(await draftSlides(new FakeLanguageModel(), 'Rent', controller.signal)).toBeNull();
});
