import { convertMarkdownToBlocks } from '../document/convertMarkdown';
import { getPlainText } from '../document/getPlainText';
import { formatRecordingMarkdown } from './formatRecording';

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
