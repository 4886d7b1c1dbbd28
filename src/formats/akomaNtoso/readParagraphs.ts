import type { TNode } from 'txml/txml';
import { LATIN_ORDINALS } from '../../domain/law/articleId';
import type { OfficialParagraph } from '../../domain/law/OfficialArticle';
import { readInlineText, readLines, selectElements } from './readElementText';

export const REPEALED_TEXT = '…';

/** As in "2 et 3 …", which the source divides between the number and the text in any way. */
const REPEALED_RANGE_PATTERN = /^(\d\w*) ?(?:[–-]|und|bis|et|à|ed?|a|and|to) ?(\d\w*) …$/;
/** As in "1bis. Si l’enfant …", which the source can leave inside the preceding paragraph. */
const INSERTED_PARAGRAPH_PATTERN = new RegExp(`^(\\d+(?:${LATIN_ORDINALS})\\.?) (.+)$`);

/** Returns the paragraphs in a child element of an article. */
export function readParagraphs(element: TNode): OfficialParagraph[] {
  const children = selectElements(element.children);
  switch (element.tagName) {
    case 'subdivision':
    case 'content':
      return children.flatMap(readParagraphs);
    case 'paragraph': {
      const blocks = children
        .filter(child => child.tagName !== 'num')
        .flatMap(child => (child.tagName === 'content' ? selectElements(child.children) : child));
      return splitParagraph(readInlineText(selectElements(children, 'num')), blocks);
    }
    default:
      return createParagraphs('', readLines([element]));
  }
}

function splitParagraph(number: string, blocks: readonly TNode[]): OfficialParagraph[] {
  const parts: { number: string; lines: string[] }[] = [{ number, lines: [] }];
  for (const block of blocks) {
    const lines = readLines([block]);
    const [, insertedNumber, text = ''] = INSERTED_PARAGRAPH_PATTERN.exec(lines[0] ?? '') ?? [];
    if (insertedNumber && block.tagName === 'p')
      parts.push({ number: insertedNumber, lines: [text] });
    else parts.at(-1)?.lines.push(...lines);
  }
  return parts.flatMap(part => createParagraphs(part.number, part.lines));
}

/** Returns one paragraph, or none if it has neither a number nor text. */
function createParagraphs(number: string, lines: readonly string[]): OfficialParagraph[] {
  if (number === '' && lines.length === 0) return [];
  const text = lines.join('\n') || REPEALED_TEXT;
  const range = REPEALED_RANGE_PATTERN.exec(`${number} ${text}`.trim());
  if (range) return [{ number: `${range[1]}-${range[2]}`, text: REPEALED_TEXT }];
  return [{ number: number || null, text }];
}
