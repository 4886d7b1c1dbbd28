import type { ActVersion } from '../law/ActVersion';
import type { OfficialArticle } from '../law/OfficialArticle';
import type { SearchIndex } from './searchIndex';

export interface ActText {
  version: ActVersion;
  articles: OfficialArticle[];
  /** hashOfficialText by article number. An English translation has the German text's hashes. */
  hashesByArticle: Record<string, string>;
}

/** A downloaded act. The documents of its index are its articles, in their order. */
export interface IndexedAct extends ActText {
  index: SearchIndex;
}
