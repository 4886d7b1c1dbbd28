import { createTestPorts } from '../../../../test/support/createTestPorts';
import { TestLlamaBinding } from '../../../../test/support/TestLlamaBinding';
import { LlamaLanguageModel } from '../../../inference/llama/LlamaLanguageModel';
import { createLawLibrary } from '../../../law/createLawLibrary';
import { AnswerGenerator } from './AnswerGenerator';

test('greedy output after prefilling changing drafts equals a cold run of the prompt', async () => {
  const ports = createTestPorts();
  const binding = new TestLlamaBinding();
  binding.maxOutputTokenCount = 24;
  const languageModel = new LlamaLanguageModel({ ...ports, loadContext: binding.loadContext });
  const generator = new AnswerGenerator(
    { ...ports, languageModel, lawLibrary: createLawLibrary(ports) },
    'conversation',
    { expertId: 'law', uiLanguage: 'en', exchanges: [] },
  );
  const question = 'Can my landlord raise the rent after a renovation?';
  await generator.prefillSystemPrompt();
  await generator.prefillDraft('Can my landlord raise the rent ');
  const sources = await generator.findSources(question);
  const { signal } = new AbortController();

  const result = await generator.generateAnswer({ questionId: '1', question, sources, signal });
  const messages = binding.completions.at(-1)?.options.messages ?? [];
  const coldResult = await languageModel.generateText({ messages, maxOutputTokenCount: 24 });

  const [tokenCount = NaN, coldTokenCount = NaN] = binding.completions
    .slice(-2)
    .map(completion => completion.evaluatedTokenCount);
  expect(tokenCount).toBeLessThan(coldTokenCount);
  expect(result).toEqual(coldResult);
}, 180_000);
