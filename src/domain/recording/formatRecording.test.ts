import { convertMarkdownToBlocks } from '../document/convertMarkdown';
import { getPlainText } from '../document/getPlainText';
import { formatRecordingMarkdown, getNotesOrTranscript } from './formatRecording';

const LABELS = {
  summary: 'Summary',
  decisions: 'Decisions',
  tasks: 'Tasks',
  none: 'None',
  transcript: 'Transcript',
  formatGap: (endTime: string) => `[Gap until ${endTime}]`,
};

function renderSegment(text: string): string {
  const markdown = formatRecordingMarkdown(
    { language: 'en', notes: '', segments: [{ startSec: 3645, endSec: 3690, text }] },
    LABELS,
  );
  return getPlainText({ blocks: convertMarkdownToBlocks(markdown) });
}

test.each(['2*3*4 and a_b_ `c`', 'see [this](that)', 'first\n# second\n1. third'])(
  'the transcript %j stays literal text in the body',
  text => {
    expect(renderSegment(text)).toBe(`Transcript\n\n1:00:45 ${text}`);
  },
);

describe('getNotesOrTranscript', () => {
  const segments = [
    { startSec: 0, endSec: 45, text: 'Good morning.' },
    { startSec: 45, endSec: 50, text: 'Goodbye.' },
  ];
  const formatBody = (notes: string) =>
    formatRecordingMarkdown({ language: 'en', notes, segments }, LABELS);

  test('returns only the notes, even if they contain a time of day', () => {
    const notes = '## Agenda\n\n**14:00** Budget';
    expect(getNotesOrTranscript(formatBody(notes))).toBe(notes);
  });

  test('returns the spoken text of a recording without notes', () => {
    expect(getNotesOrTranscript(formatBody(''))).toBe('Good morning.\n\nGoodbye.');
  });
});
