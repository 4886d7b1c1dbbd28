export type LawRoute =
  | { name: 'lawBrowser'; initialQuery?: string }
  /** entryId is the act's id and the article number, as in "OR 336c". */
  | { name: 'lawEntry'; entryId: string };
