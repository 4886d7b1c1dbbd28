export interface OfficialParagraph {
  /** As in "1" or "2bis"; null for an unnumbered paragraph. */
  number: string | null;
  /** List items and table rows follow a line break. Nested items are indented by two spaces. */
  text: string;
}

/** One article of an act as Fedlex publishes it, without footnotes. */
export interface OfficialArticle {
  act: string;
  article: string;
  /** The marginal notes, outermost first, then the article's own title. */
  heading: string[];
  /** The headings of the enclosing book, part, title, chapter and section. */
  division: string[];
  paragraphs: OfficialParagraph[];
  repealed: boolean;
}

const HEADING_LABEL_PATTERN = /^(?:[^:]{0,30}:|\w{1,10}\.) /;

/** Returns the two innermost headings without their numbers, since one is often just "In general". */
export function getArticleTitle({ heading, division }: OfficialArticle): string {
  return (heading.length > 0 ? heading : division.slice(-1))
    .map(text => text.replace(HEADING_LABEL_PATTERN, ''))
    .filter(text => text !== '…')
    .slice(-2)
    .join(': ');
}

export function formatParagraph({ number, text }: OfficialParagraph): string {
  return number === null ? text : `(${number}) ${text}`;
}
