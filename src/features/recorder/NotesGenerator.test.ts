import { FakeLanguageModel } from '../../../dev/fakes/FakeLanguageModel';
import type { Notes } from '../../domain/recording/notes';
import { NotesGenerator } from './NotesGenerator';

const SEGMENT_TEXT = 'We discussed the budget for the next quarter. '.repeat(15);
const createTranscript = (segmentCount: number) =>
  Array.from({ length: segmentCount }, (_, index) => `Item ${index}. ${SEGMENT_TEXT}`).join('\n\n');
const TWO_HOUR_TRANSCRIPT = createTranscript(160);
const TWO_PART_TRANSCRIPT = createTranscript(20);
const REQUEST = {
  language: 'en',
  signal: new AbortController().signal,
  onProgress: () => {},
} as const;

let model: FakeLanguageModel;
let generator: NotesGenerator;

beforeEach(() => {
  model = new FakeLanguageModel();
  generator = new NotesGenerator(model);
});

function scriptNotes(...answers: Partial<Notes>[]) {
  model.scriptedAnswers.push(
    ...answers.map(notes =>
      JSON.stringify({ summary: 'Budget', decisions: [], tasks: [], ...notes }),
    ),
  );
}

test('every prompt for a two-hour transcript fits the context', async () => {
  await generator.generateNotes(TWO_HOUR_TRANSCRIPT, REQUEST);
  const tokenCounts = await Promise.all(
    model.requests.map(
      async request =>
        (await model.countTokens(JSON.stringify(request.messages))) + request.maxOutputTokenCount,
    ),
  );
  expect(Math.max(...tokenCounts)).toBeLessThan(await model.getContextTokenCount());
});

test('every segment of a two-hour transcript reaches the model once', async () => {
  await generator.generateNotes(TWO_HOUR_TRANSCRIPT, REQUEST);
  const prompts = JSON.stringify(model.requests.map(request => request.messages));
  expect(prompts.match(/Item \d+/g)).toEqual(TWO_HOUR_TRANSCRIPT.match(/Item \d+/g));
});

test('the decisions of all parts are kept once', async () => {
  scriptNotes({ decisions: ['Buy a van'] }, { decisions: ['Buy a van', 'Hire Mia'] });
  expect((await generator.generateNotes(TWO_PART_TRANSCRIPT, REQUEST))?.decisions).toEqual([
    'Buy a van',
    'Hire Mia',
  ]);
});

test('a due date that nobody said is cleared', async () => {
  scriptNotes({ tasks: [{ action: 'Send the offer', owner: 'Anna', dueDate: '15 March' }] });
  const notes = await generator.generateNotes('Anna sends the offer.', REQUEST);
  expect(notes?.tasks).toEqual([{ action: 'Send the offer', owner: 'Anna', dueDate: '' }]);
});

test('a part whose output is cut off is processed in smaller pieces', async () => {
  model.scriptedAnswers.push('{"summary": "Bud');
  scriptNotes({ decisions: ['First'] }, { decisions: ['Second'] }, {});
  expect((await generator.generateNotes(createTranscript(4), REQUEST))?.decisions).toEqual([
    'First',
    'Second',
  ]);
});

test('the parts that were finished before a stop are reused', async () => {
  const controller = new AbortController();
  scriptNotes({ decisions: ['Before the stop'] });
  await generator.generateNotes(TWO_PART_TRANSCRIPT, {
    ...REQUEST,
    signal: controller.signal,
    onProgress({ partIndex }) {
      if (partIndex === 1) controller.abort();
    },
  });
  scriptNotes({ decisions: ['After the stop'] });
  expect((await generator.generateNotes(TWO_PART_TRANSCRIPT, REQUEST))?.decisions).toEqual([
    'Before the stop',
    'After the stop',
  ]);
});
