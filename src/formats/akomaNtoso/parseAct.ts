import { parse, type TNode } from 'txml/txml';
import type { OfficialArticle } from '../../domain/law/OfficialArticle';
import { parseArticleNumbers } from './parseArticleNumbers';
import { readInlineText, selectElements, type XmlNode } from './readElementText';
import { readParagraphs, REPEALED_TEXT } from './readParagraphs';

const STRUCTURE_TAG_PATTERN =
  /<(\/?)(article|level|book|part|title|subtitle|chapter|subchapter|section|subsection|proviso|transitional|body)(?: [^<>]*)?>/g;
const CONTAINER_HEADING_PATTERN = /\s*(?:<(num|heading)\b(?:[^>]*\/>|[^]*?<\/\1>)\s*)*/y;

/** An element that encloses articles. */
interface Container {
  heading: string;
  isMarginalNote: boolean;
}

/** Returns whether xml is a whole Akoma Ntoso document of the act with srNumber. */
export function isActDocument(xml: string, srNumber: string): boolean {
  // FRBRnumber is empty in some files, such as those of the DSG.
  const declaredNumber =
    /<FRBRnumber value="([^"]+)"/.exec(xml)?.[1] ?? /<docNumber>([^<]*)/.exec(xml)?.[1];
  return xml.trimEnd().endsWith('</akomaNtoso>') && declaredNumber?.trim() === srNumber;
}

/**
 * Yields the articles of the act's main numbering. It builds a tree for one article at a time, so
 * that the caller can pause between articles. Throws on malformed XML inside an article.
 */
export function* parseArticles(xml: string, actId: string): Generator<OfficialArticle> {
  const seenNumbers = new Set<string>();
  for (const { element, containers } of findArticleElements(xml)) {
    // Final provisions restart at Art. 1, with ids such as "disp_u2/art_1".
    if (!element.attributes.eId?.startsWith('art_')) continue;
    const label = readInlineText(selectElements(element.children, 'num'));
    const content = readArticleContent(element, containers);
    for (const article of parseArticleNumbers(label)) {
      if (!seenNumbers.has(article)) yield { act: actId, article, ...content };
      seenNumbers.add(article);
    }
  }
}

function* findArticleElements(xml: string) {
  const containers: Container[] = [];
  let articleStartIndex = 0;
  for (const match of xml.matchAll(STRUCTURE_TAG_PATTERN)) {
    const [tag, closingSlash, tagName] = match;
    const endIndex = match.index + tag.length;
    if (tag.endsWith('/>')) continue;
    if (tag === '</body>') return;
    if (tag === '</article>') {
      const [element] = selectElements(parseFragment(xml.slice(articleStartIndex, endIndex)));
      if (element) yield { element, containers };
    } else if (tagName === 'article') {
      articleStartIndex = match.index;
    } else if (closingSlash) {
      containers.pop();
    } else {
      CONTAINER_HEADING_PATTERN.lastIndex = endIndex;
      const headingXml = CONTAINER_HEADING_PATTERN.exec(xml)?.[0] ?? '';
      const heading = readInlineText(parseFragment(headingXml));
      containers.push({ heading, isMarginalNote: tag.includes('role="marginal"') });
    }
  }
}

function parseFragment(xml: string): XmlNode[] {
  return parse(xml, { keepWhitespace: true, decodeEntities: true, selfClosingTags: [] });
}

function readArticleContent({ children }: TNode, containers: readonly Container[]) {
  const listHeadings = (isMarginalNote: boolean) =>
    containers
      .filter(container => container.isMarginalNote === isMarginalNote)
      .map(container => container.heading);
  const ownHeading = readInlineText(selectElements(children, 'heading'));
  const paragraphs = selectElements(children)
    .filter(({ tagName }) => !['num', 'heading', 'subheading'].includes(tagName))
    .flatMap(readParagraphs);
  const repealed = paragraphs.every(({ text }) => text === REPEALED_TEXT);
  return {
    heading: [...listHeadings(true), ownHeading].filter(text => text !== ''),
    division: listHeadings(false).filter(text => text !== ''),
    paragraphs: repealed ? [] : paragraphs,
    repealed,
  };
}
