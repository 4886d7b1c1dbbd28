import type { LawTopic } from '../../domain/law/LawEntry';

export type LawRoute =
  | { name: 'lawBrowser'; initialQuery?: string }
  | { name: 'lawTopic'; topic: LawTopic }
  | { name: 'lawAct'; actId: string }
  /** entryId is the act's id and the article number, as in "OR 336c". */
  | { name: 'lawEntry'; entryId: string };
