import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { ACTS } from '../../src/domain/law/acts';
import { formatArticleId } from '../../src/domain/law/articleId';
import { getActFileName } from './entryFiles';

export const HINT_LANGUAGES = ['de', 'en', 'fr', 'it'] as const;

const textsSchema = z.record(z.enum(HINT_LANGUAGES), z.string().min(1));

/** A lay question and keywords for an article without an entry. It is indexed and never shown. */
export interface SearchHint {
  articleId: string;
  texts: z.infer<typeof textsSchema>;
}

export function readSearchHints(): SearchHint[] {
  return ACTS.flatMap(({ id: act }) => {
    const json = readFileSync(`content/law/searchHints/${getActFileName(act)}.json`, 'utf8');
    const textsByArticle = z.record(z.string(), textsSchema).parse(JSON.parse(json));
    return Object.entries(textsByArticle).map(([article, texts]) => ({
      articleId: formatArticleId({ act, article }),
      texts,
    }));
  });
}
