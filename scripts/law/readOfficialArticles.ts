import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import type { Language } from '../../src/domain/language';
import { ACTS } from '../../src/domain/law/acts';
import type { OfficialArticle } from '../../src/domain/law/OfficialArticle';
import { readJsonLines } from '../evaluate/Suite';
import { getActFileName } from './entryFiles';

const officialArticleSchema = z.object({
  act: z.string(),
  article: z.string(),
  heading: z.array(z.string()),
  division: z.array(z.string()).default([]),
  paragraphs: z.array(z.object({ number: z.string().nullable(), text: z.string() })),
  repealed: z.boolean(),
});

/** Reads every <actsDirectory>/<language>/<act>.jsonl. An act without a file has no articles. */
export function readOfficialArticles(actsDirectory: string, language: Language): OfficialArticle[] {
  return ACTS.map(act => join(actsDirectory, language, `${getActFileName(act.id)}.jsonl`))
    .filter(path => existsSync(path))
    .flatMap(path => z.array(officialArticleSchema).parse(readJsonLines(path)));
}
