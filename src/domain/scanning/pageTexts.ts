const PAGE_SEPARATOR = '\f';

/** Returns a document's body: the text of its pages, separated by form feeds. */
export function joinPageTexts(pageTexts: readonly string[]): string {
  return pageTexts.map(text => text.replaceAll(PAGE_SEPARATOR, '\n')).join(PAGE_SEPARATOR);
}

export function splitPageTexts(body: string): string[] {
  return body.split(PAGE_SEPARATOR);
}
