import { convertMarkdownToBlocks } from '../document/convertMarkdown';
import type { Block } from '../document/DocumentModel';
import { getListMarker, getPlainText } from '../document/getPlainText';
import { toPlainString } from '../document/richText';
import type { Language } from '../language';
import { splitSentences } from '../speech/splitSentences';
import { detectLanguage } from '../text/detectLanguage';
import { indentLine } from './layOutText';
import { createSlide, joinLines, type Slide } from './Presentation';

const MAX_BULLET_COUNT = 6;
const EXCERPT_SENTENCE_COUNT = 3;
/** Bounds the text that language detection and sentence splitting read. */
const SAMPLE_LENGTH = 2_000;
/** One short line without closing punctuation. */
const PLAIN_HEADING_PATTERN = /^.{0,79}[^\s.,;!]$/;

interface Section {
  heading: string;
  listLines: string[];
  paragraphs: string[];
}

/**
 * Builds slides from Markdown or plain text without the model: headings become titles, lists become
 * bullets and paragraphs become notes. A section without a list shows its first sentences.
 */
export function createOutlineSlides(title: string, body: string): Slide[] {
  const blocks = convertMarkdownToBlocks(body.replace(/^( *)[•–][ \t]/gm, '$1- '));
  const language = detectLanguage(body.slice(0, SAMPLE_LENGTH), 'de');
  const slides = splitSections(title, blocks)
    .flatMap(section => createSectionSlides(section, language))
    .filter(slide => slide.title !== title || slide.text !== '');
  return [createSlide({ layout: 'title', title }), ...slides];
}

function splitSections(title: string, blocks: readonly Block[]): Section[] {
  const isPlainText = !blocks.some(block => block.type === 'heading');
  let section: Section = { heading: title, listLines: [], paragraphs: [] };
  const sections = [section];
  for (const [index, block] of blocks.entries()) {
    const text = getPlainText({ blocks: [block] });
    if (block.type === 'heading' || (isPlainText && isPlainHeading(block, blocks[index + 1]))) {
      section = { heading: text, listLines: [], paragraphs: [] };
      sections.push(section);
    } else if (block.type === 'paragraph') {
      section.paragraphs.push(text);
    } else {
      section.listLines = section.listLines.concat(formatListLines(block));
    }
  }
  return sections;
}

function isPlainHeading(block: Block, nextBlock: Block | undefined): boolean {
  return isShortLine(block) && nextBlock !== undefined && !isShortLine(nextBlock);
}

/** Markdown reads a numbered heading, such as "1. Rent", as a list of one item. */
function isShortLine(block: Block): boolean {
  const isEligible =
    block.type === 'paragraph' || (block.type === 'list' && block.style === 'numbered');
  return isEligible && PLAIN_HEADING_PATTERN.test(getPlainText({ blocks: [block] }));
}

function formatListLines(block: Block): string[] {
  if (block.type !== 'list')
    return getPlainText({ blocks: [block] })
      .replace(/\t/g, ' | ')
      .split('\n');
  return block.items.map(({ text, isChecked }, index) => {
    const number = block.style === 'numbered' ? `${getListMarker(block, index)} ` : '';
    const line = `${number}${toPlainString(text).replace(/\s+/g, ' ').trim()}${isChecked ? ' ✓' : ''}`;
    return indentLine(line, block.depth ?? 0);
  });
}

function createSectionSlides(
  { heading, listLines, paragraphs }: Section,
  language: Language,
): Slide[] {
  const notes = joinLines(paragraphs);
  const lines = listLines.length > 0 ? listLines : listFirstSentences(notes, language);
  if (lines.length === 0) return [createSlide({ layout: 'title', title: heading })];
  const slideCount = Math.ceil(lines.length / MAX_BULLET_COUNT);
  const bulletCount = Math.ceil(lines.length / slideCount);
  return Array.from({ length: slideCount }, (_, index) =>
    createSlide({
      title: heading,
      text: joinLines(lines.slice(index * bulletCount, (index + 1) * bulletCount)),
      notes: index === 0 ? notes : '',
    }),
  );
}

function listFirstSentences(text: string, language: Language): string[] {
  const sample = text.replace(/\s+/g, ' ').slice(0, SAMPLE_LENGTH);
  const { sentences, remainder } = splitSentences(sample, language);
  return [...sentences, remainder]
    .map(sentence => sentence.trim())
    .filter(Boolean)
    .slice(0, EXCERPT_SENTENCE_COUNT);
}
