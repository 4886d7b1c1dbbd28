import type { LanguageModel } from './LanguageModel';

type TokenCounter = Pick<LanguageModel, 'countTokens'>;

/** Paragraph, sentence, line, word and code point ends, in order of preference. */
const BOUNDARY_PATTERNS = [/\n\s*\n/g, /[.!?…]["'»”)]?\s+/g, /\n/g, /\s+/g, /[^]/gu];

/**
 * Splits text into parts of at most maxTokenCount tokens: at paragraphs, and inside a longer
 * paragraph at sentences, then words. Parts keep their whitespace, so joining them restores text.
 */
export async function splitText(
  languageModel: TokenCounter,
  text: string,
  maxTokenCount: number,
): Promise<string[]> {
  const isWithinBudget = async (part: string) =>
    (await languageModel.countTokens(part)) <= maxTokenCount;

  async function splitAtLevel(longText: string, level: number): Promise<string[]> {
    if (await isWithinBudget(longText)) return [longText];
    const pattern = BOUNDARY_PATTERNS[level];
    if (!pattern) throw new RangeError(`One character exceeds maxTokenCount=${maxTokenCount}`);

    const parts: string[] = [];
    for (const segment of splitAfter(longText, pattern)) {
      const lastPart = parts.at(-1);
      if (lastPart !== undefined && (await isWithinBudget(lastPart + segment))) {
        parts[parts.length - 1] = lastPart + segment;
      } else {
        parts.push(...(await splitAtLevel(segment, level + 1)));
      }
    }
    return parts;
  }

  return text.trim() === '' ? [] : splitAtLevel(text, 0);
}

function splitAfter(text: string, pattern: RegExp): string[] {
  const endIndexes = [...text.matchAll(pattern)].map(match => match.index + match[0].length);
  return [0, ...endIndexes]
    .map((startIndex, index) => text.slice(startIndex, endIndexes[index]))
    .filter(segment => segment !== '');
}
