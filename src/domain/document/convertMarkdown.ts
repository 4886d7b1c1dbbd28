import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import type { Block, ListBlock, TextRun } from './DocumentModel';
import { toPlainString } from './richText';

/** Converts Markdown to blocks. HTML stays literal text, and a link is followed by its address. */
export function convertMarkdownToBlocks(markdown: string): Block[] {
  return convertBlockTokens(Lexer.lex(markdown));
}

function convertBlockTokens(tokens: Token[]): Block[] {
  return (tokens as MarkedToken[]).flatMap((token): Block[] => {
    switch (token.type) {
      case 'space':
      case 'hr':
        return [];
      case 'heading': {
        const level = token.depth === 1 || token.depth === 2 ? token.depth : 3;
        return [{ type: 'heading', level, text: toPlainString(convertInlineTokens(token.tokens)) }];
      }
      case 'blockquote':
        return convertBlockTokens(token.tokens);
      case 'list':
        return convertList(token, 0);
      case 'table':
        return [convertTable(token)];
      default:
        return [{ type: 'paragraph', text: convertInlineTokens([token]) }];
    }
  });
}

/** Returns one block for each run of items of one style, with nested lists between them. */
function convertList(list: Tokens.List, depth: number): ListBlock[] {
  const blocks: ListBlock[] = [];
  list.items.forEach(({ task, checked, tokens }, index) => {
    const style = task ? 'check' : list.ordered ? 'numbered' : 'bullet';
    const text = convertInlineTokens(tokens.filter(token => token.type !== 'list'));
    const item = { text, isChecked: checked };
    const lastBlock = blocks.at(-1);
    if (lastBlock?.depth === depth && lastBlock.style === style) {
      lastBlock.items = [...lastBlock.items, item];
    } else {
      const startNumber = (list.start === '' ? 1 : list.start) + index;
      blocks.push({ type: 'list', style, depth, startNumber, items: [item] });
    }
    for (const token of tokens as MarkedToken[]) {
      if (token.type === 'list') blocks.push(...convertList(token, depth + 1));
    }
  });
  return blocks;
}

function convertTable({ header, rows }: Tokens.Table): Block {
  return {
    type: 'table',
    columns: header.map(cell => ({
      header: toPlainString(convertInlineTokens(cell.tokens)),
      alignment: cell.align === 'right' ? 'right' : 'left',
    })),
    rows: rows.map(cells => cells.map(cell => convertInlineTokens(cell.tokens))),
  };
}

function convertInlineTokens(tokens: Token[], style: Omit<TextRun, 'text'> = {}): TextRun[] {
  return (tokens as MarkedToken[]).flatMap((token): TextRun[] => {
    switch (token.type) {
      case 'checkbox':
        return [];
      case 'strong':
        return convertInlineTokens(token.tokens, { ...style, isBold: true });
      case 'em':
        return convertInlineTokens(token.tokens, { ...style, isItalic: true });
      case 'br':
      case 'space':
        return [{ text: '\n' }];
      case 'link': {
        const runs = convertInlineTokens(token.tokens, style);
        return token.href.endsWith(token.text) ? runs : [...runs, { text: ` (${token.href})` }];
      }
      case 'paragraph':
      case 'text':
        return token.tokens
          ? convertInlineTokens(token.tokens, style)
          : [{ ...style, text: token.text }];
      case 'code':
      case 'codespan':
      case 'escape':
        return [{ ...style, text: token.text }];
      default:
        return [{ ...style, text: token.raw }];
    }
  });
}
