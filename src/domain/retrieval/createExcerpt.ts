import { formatParagraph, type OfficialArticle } from '../law/OfficialArticle';
import { splitFoldedWords } from '../text/foldText';
import { splitTerms } from './tokenizeText';

/** Twice the length of a summary. Every character of a prompt delays the answer. */
export const MAX_EXCERPT_LENGTH = 900;
const OMISSION_MARK = '[…]';

interface Line {
  text: string;
  score: number;
  /** The first line of the paragraph, without which a list item cannot be understood. */
  introduction?: Line;
}

/** Returns the article's text. Of a long one, it keeps the lines that match weightsByTerm best. */
export function createExcerpt(
  { paragraphs }: OfficialArticle,
  weightsByTerm: ReadonlyMap<string, number>,
): string {
  const texts = paragraphs.map(formatParagraph);
  if (texts.join('\n').length <= MAX_EXCERPT_LENGTH) return texts.join('\n');

  const lines = texts.flatMap(text => splitLines(text, weightsByTerm));
  const selectedLines = new Set<Line>();
  let length = 0;
  for (const line of [...lines].sort((first, second) => second.score - first.score)) {
    const newLines = [...new Set([line.introduction ?? line, line])].filter(
      newLine => !selectedLines.has(newLine),
    );
    const newLength = newLines.reduce((sum, { text }) => sum + text.length, length);
    if (newLength > MAX_EXCERPT_LENGTH && selectedLines.size > 0) continue;
    for (const newLine of newLines) selectedLines.add(newLine);
    length = newLength;
  }
  return lines
    .map(line => (selectedLines.has(line) ? truncateLine(line.text) : OMISSION_MARK))
    .filter((text, index, allTexts) => text !== OMISSION_MARK || allTexts[index - 1] !== text)
    .join('\n');
}

function splitLines(paragraphText: string, weightsByTerm: ReadonlyMap<string, number>): Line[] {
  const lines: Line[] = [];
  for (const text of paragraphText.split('\n')) {
    const terms = [...new Set(splitFoldedWords(text).flatMap(splitTerms))];
    const score = terms.reduce((sum, term) => sum + (weightsByTerm.get(term) ?? 0), 0);
    lines.push({ text, score, introduction: lines[0] });
  }
  return lines;
}

function truncateLine(text: string): string {
  if (text.length <= MAX_EXCERPT_LENGTH) return text;
  return `${text.slice(0, MAX_EXCERPT_LENGTH).replace(/ \S*$/, '')} ${OMISSION_MARK}`;
}
