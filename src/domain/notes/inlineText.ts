import { Lexer, type MarkedToken, type Token } from 'marked';
import type { TextRun } from '../document/DocumentModel';
import { toPlainString } from '../document/richText';

/** Reads bold, italics and escapes. Other markup stays literal, so that an edit cannot drop it. */
export function parseRuns(markdown: string): TextRun[] {
  if (!/[*_\\]/.test(markdown)) return mergeRuns([{ text: markdown }]);
  return mergeRuns(convertTokens(Lexer.lexInline(markdown, { gfm: false }), {}));
}

function convertTokens(tokens: Token[], style: Omit<TextRun, 'text'>): TextRun[] {
  return (tokens as MarkedToken[]).flatMap(token => {
    if (token.type === 'strong') return convertTokens(token.tokens, { ...style, isBold: true });
    if (token.type === 'em') return convertTokens(token.tokens, { ...style, isItalic: true });
    return { ...style, text: token.type === 'escape' ? token.text : token.raw };
  });
}

/** Returns one line of Markdown that parseRuns reads as the text of runs, escaped only if needed. */
export function formatRuns(runs: readonly TextRun[]): string {
  const text = toPlainString(runs);
  const candidates = [runs, runs.map(run => ({ ...run, text: escapeText(run.text) }))];
  const markdown = candidates
    .map(candidate => escapeLineStart(candidate.map(formatRun).join('')))
    .find(candidate => toPlainString(parseRuns(candidate)) === text);
  // Markdown cannot express every emphasis, such as bold punctuation inside a word.
  return markdown ?? escapeLineStart(escapeText(text));
}

function formatRun({ text, isBold, isItalic }: TextRun): string {
  const delimiter = (isBold ? '**' : '') + (isItalic ? '*' : '');
  return text.replace(/\S(?:[^]*\S)?/, content => delimiter + content + delimiter);
}

function escapeText(text: string): string {
  return text.replace(/[\\`*_<[]/g, '\\$&');
}

/** Escapes a start that would be read as a marker, such as the German date "31. März". */
function escapeLineStart(markdown: string): string {
  return markdown
    .replace(/^(\s*)(#+ |[-*+>] |\[[ xX]\] |---|```|\|)/, '$1\\$2')
    .replace(/^(\s*\d+)([.)] )/, '$1\\$2');
}

/** Joins neighbours of one style and removes empty runs. */
export function mergeRuns(runs: readonly TextRun[]): TextRun[] {
  const mergedRuns: TextRun[] = [];
  for (const run of runs) {
    const lastRun = mergedRuns.at(-1);
    if (lastRun && lastRun.isBold === run.isBold && lastRun.isItalic === run.isItalic)
      lastRun.text += run.text;
    else if (run.text !== '') mergedRuns.push({ ...run });
  }
  return mergedRuns;
}

export function sliceRuns(
  runs: readonly TextRun[],
  startOffset: number,
  endOffset = Infinity,
): TextRun[] {
  let runOffset = 0;
  return runs.flatMap(run => {
    const text = run.text.slice(
      Math.max(startOffset - runOffset, 0),
      Math.max(endOffset - runOffset, 0),
    );
    runOffset += run.text.length;
    return text === '' ? [] : { ...run, text };
  });
}

/**
 * Returns newText with the styles of runs, and the offset at which the changed range ends. Inserted
 * text takes the style of the character before it.
 */
export function replaceRunText(
  runs: readonly TextRun[],
  newText: string,
): { runs: TextRun[]; endOffset: number } {
  const oldText = toPlainString(runs);
  const maxSharedLength = Math.min(oldText.length, newText.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && oldText[prefixLength] === newText[prefixLength])
    prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    oldText.at(-1 - suffixLength) === newText.at(-1 - suffixLength)
  )
    suffixLength++;

  const endOffset = newText.length - suffixLength;
  const prefixRuns = sliceRuns(runs, 0, prefixLength);
  const insertedRun = { ...prefixRuns.at(-1), text: newText.slice(prefixLength, endOffset) };
  const suffixRuns = sliceRuns(runs, oldText.length - suffixLength);
  return { runs: mergeRuns([...prefixRuns, insertedRun, ...suffixRuns]), endOffset };
}
