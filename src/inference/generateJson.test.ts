import { z } from 'zod';
import { FakeLanguageModel } from '../../dev/fakes/FakeLanguageModel';
import { generateJson } from './generateJson';

const schema = z.object({ title: z.string(), points: z.array(z.string()).min(3) });
const request = { messages: [], maxOutputTokenCount: 100 };

test('returns a value of the schema', async () => {
  expect((await generateJson(new FakeLanguageModel(), schema, request))?.points).toHaveLength(3);
});

test('returns null when stopped', async () => {
  const signal = AbortSignal.abort();
  expect(await generateJson(new FakeLanguageModel(), schema, { ...request, signal })).toBeNull();
});

test.each(['{"title":"Cut', '{"title":"Rent","points":[]}'])(
  'rejects the output %s',
  async text => {
    const languageModel = new FakeLanguageModel();
    languageModel.scriptedAnswers.push(text);
    await expect(generateJson(languageModel, schema, request)).rejects.toMatchObject({
      code: 'invalid-output',
    });
  },
);
