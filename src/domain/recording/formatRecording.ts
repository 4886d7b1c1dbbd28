import { convertMarkdownToBlocks } from '../document/convertMarkdown';
import type { Block } from '../document/DocumentModel';
import type { Language } from '../language';
import { formatDuration } from './formatDuration';
import { formatTask, type Notes } from './notes';
import { isGap, mergeGaps, type Segment } from './transcript';

/** The heading before the first timestamp in the result of formatRecordingMarkdown. */
const TRANSCRIPT_HEADING_PATTERN = /(?:^|\n\n)## .+\n\n(?=\*\*0:00\*\* )/;
const TIMESTAMP_PATTERN = /^\*\*[\d:]+\*\* /gm;

/** The editable part of a recording. */
export interface RecordingContent {
  language: Language;
  segments: readonly Segment[];
  /** Markdown. */
  notes: string;
}

export interface RecordingLabels {
  summary: string;
  decisions: string;
  tasks: string;
  none: string;
  transcript: string;
  formatGap: (endTime: string) => string;
}

export function formatNotesMarkdown(
  { summary, decisions, tasks }: Notes,
  labels: RecordingLabels,
): string {
  const sections = [
    { heading: labels.summary, text: escapeMarkdown(summary) },
    { heading: labels.decisions, text: formatList('-', decisions) },
    { heading: labels.tasks, text: formatList('- [ ]', tasks.map(formatTask)) },
  ];
  const markdown = sections
    .map(({ heading, text }) => `## ${heading}\n\n${text || labels.none}`)
    .join('\n\n');
  // Swiss spelling has no ß.
  return markdown.replace(/ß/g, 'ss');
}

/** Returns the document's body: the notes, then the transcript. */
export function formatRecordingMarkdown(
  { notes, segments }: RecordingContent,
  labels: RecordingLabels,
): string {
  const paragraphs = listParagraphs(segments, labels).map(
    ({ time, text }) => `**${time}** ${escapeMarkdown(text)}`,
  );
  const heading = paragraphs.length > 0 ? `## ${labels.transcript}` : '';
  return [notes.trim(), heading, ...paragraphs].filter(Boolean).join('\n\n');
}

/** Returns the notes in the body of a recording, or else its transcript without timestamps. */
export function getNotesOrTranscript(body: string): string {
  const [notes = '', transcript = ''] = body.split(TRANSCRIPT_HEADING_PATTERN);
  return notes || transcript.replace(TIMESTAMP_PATTERN, '');
}

export function createRecordingBlocks(
  { notes, segments }: RecordingContent,
  labels: RecordingLabels,
): Block[] {
  const paragraphs = listParagraphs(segments, labels).map(({ time, text }): Block => ({
    type: 'paragraph',
    text: [{ text: `${time} `, isBold: true }, { text }],
  }));
  const heading: Block = { type: 'heading', level: 2, text: labels.transcript };
  return [
    ...convertMarkdownToBlocks(notes),
    ...(paragraphs.length > 0 ? [heading] : []),
    ...paragraphs,
  ];
}

function listParagraphs(segments: readonly Segment[], { formatGap }: RecordingLabels) {
  if (segments.every(isGap)) return [];
  return mergeGaps(segments).map(segment => ({
    time: formatDuration(segment.startSec),
    text: isGap(segment) ? formatGap(formatDuration(segment.endSec)) : segment.text.trim(),
  }));
}

function formatList(marker: string, items: readonly string[]): string {
  return items
    .map(item => `${marker} ${escapeMarkdown(item.replace(/\s+/g, ' ').trim())}`)
    .join('\n');
}

function escapeMarkdown(text: string): string {
  return text
    .replace(/[\\`*_~<]|\](?=[(:])|^[#>+=-]/gm, '\\$&')
    .replace(/^(\d+)([.)] )/gm, '$1\\$2');
}
