import type { Language } from '../language';
import { expandCitations } from './expandCitations';

/** Returns what a voice should say for one sentence of Markdown; empty if it holds no word. */
export function toSpokenText(sentence: string, language: Language): string {
  const text = removeMarkdown(sentence);
  return /[\p{L}\d]/u.test(text) ? expandCitations(text, language) : '';
}

/** A Markdown parser would keep the markers of emphasis or a table that spans several sentences. */
function removeMarkdown(sentence: string): string {
  return sentence
    .replace(/!?\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/\(?https?:\/\/[^\s)]*\)?/g, '')
    .replace(/^\s*(?:(?:#+|>|[-+*•]|\[[ x]\])\s+)+/, '')
    .replace(/[*_`~[\]\\]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^ ?\||\| ?$/g, '')
    .replace(/ ?\|/g, ',')
    .trim();
}
