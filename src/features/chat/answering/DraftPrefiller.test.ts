import fc from 'fast-check';
import type { Passage } from './buildPrompt';
import { DraftPrefiller, MAX_STEP_COUNT, STEP_LENGTH } from './DraftPrefiller';

const PREFIX = 'A question about ';

/** The draft `${PREFIX}123` retrieves the passages 1, 2 and 3. */
function createPrefiller() {
  const prefills: string[] = [];
  const prefiller = new DraftPrefiller({
    findPassages: async draft => createPassages(draft.slice(PREFIX.length)),
    prefillPassages: async passages => void prefills.push(joinLabels(passages)),
  });
  return { prefiller, prefills };
}

function createPassages(labels: string): Passage[] {
  return [...labels].map(label => ({ label, text: `Text ${label}` }));
}

function joinLabels(passages: Passage[]): string {
  return passages.map(passage => passage.label).join('');
}

test('evaluates one more passage in each step', async () => {
  const { prefiller, prefills } = createPrefiller();
  await prefiller.updateDraft(`${PREFIX}123`);
  expect(prefills).toEqual(['1', '12', '123']);
});

describe('a long passage', () => {
  const word = 'x'.repeat(STEP_LENGTH);
  const longPassage = { label: 'long', text: `${word} ${word} end` };

  test('is evaluated in growing prefixes', async () => {
    const texts: string[] = [];
    const prefiller = new DraftPrefiller({
      findPassages: async () => [longPassage],
      prefillPassages: async passages => void texts.push(...passages.map(({ text }) => text)),
    });
    await prefiller.updateDraft(PREFIX);
    expect(texts).toEqual([word, `${word} ${word}`, longPassage.text]);
  });

  test('is abandoned when the draft no longer needs it', async () => {
    const prefills: string[] = [];
    const prefiller = new DraftPrefiller({
      findPassages: async draft => (draft === PREFIX ? [longPassage] : createPassages('1')),
      async prefillPassages(passages) {
        prefills.push(joinLabels(passages));
        await prefiller.updateDraft(`${PREFIX}1`);
      },
    });
    await prefiller.updateDraft(PREFIX);
    expect(prefills).toEqual(['long', '1']);
  });
});

test('keeps the evaluated order when only the ranking changes', async () => {
  const { prefiller } = createPrefiller();
  await prefiller.updateDraft(`${PREFIX}123`);
  expect(joinLabels(prefiller.orderPassages(createPassages('4321')))).toBe('1234');
});

test('evaluates nothing after stopPrefill', async () => {
  const { prefiller, prefills } = createPrefiller();
  prefiller.stopPrefill();
  await prefiller.updateDraft(`${PREFIX}123`);
  expect(prefills).toEqual([]);
});

test('does not retry after a failure', async () => {
  const prefillPassages = jest.fn().mockRejectedValue(new Error('Failed to load model'));
  const prefiller = new DraftPrefiller({
    findPassages: async () => createPassages('12'),
    prefillPassages,
  });
  await Promise.allSettled([prefiller.updateDraft(PREFIX)]);
  await prefiller.updateDraft(`${PREFIX}rent`);
  expect(prefillPassages).toHaveBeenCalledTimes(1);
});

test('bounds the work for a draft that keeps changing', async () => {
  const { prefiller, prefills } = createPrefiller();
  for (let index = 0; index < 100; index += 1)
    await prefiller.updateDraft(`${PREFIX}${index % 10}`);
  expect(prefills.length).toBe(MAX_STEP_COUNT);
});

test('drafts never change which passages the prompt holds', async () => {
  const labels = fc.shuffledSubarray([...'123456789'], { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.array(labels), labels, async (drafts, finalLabels) => {
      const { prefiller } = createPrefiller();
      for (const draft of drafts) await prefiller.updateDraft(PREFIX + draft.join(''));
      const passages = prefiller.orderPassages(createPassages(finalLabels.join('')));
      expect([...joinLabels(passages)].sort()).toEqual([...finalLabels].sort());
    }),
  );
});
