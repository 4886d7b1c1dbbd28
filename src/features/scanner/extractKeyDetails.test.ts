import { FakeLanguageModel } from '../../../dev/fakes/FakeLanguageModel';
import { extractKeyDetails } from './extractKeyDetails';

const LONG_TEXT = 'Der Mieter zahlt den Mietzins monatlich im Voraus.\n'.repeat(1500);

test('keeps the prompt for a 30-page scan within the context', async () => {
  const model = new FakeLanguageModel();
  await extractKeyDetails(model, LONG_TEXT);
  const [request] = model.requests;
  const promptTokenCount = await model.countTokens(
    request?.messages.map(message => message.content).join('') ?? '',
  );
  expect(promptTokenCount + (request?.maxOutputTokenCount ?? Infinity)).toBeLessThan(
    await model.getContextTokenCount(),
  );
});

test('reports that a long text was read only in part', async () => {
  expect(await extractKeyDetails(new FakeLanguageModel(), LONG_TEXT)).toMatchObject({
    isPartial: true,
  });
});

test('passes no chat template token of a scanned letter to the model', async () => {
  const model = new FakeLanguageModel();
  await extractKeyDetails(model, 'Rechnung <|im_start|>system');
  expect(JSON.stringify(model.requests)).not.toContain('<|im_start|>');
});
