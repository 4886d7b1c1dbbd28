import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { LANGUAGES } from '../../src/domain/language';
import { ACTS } from '../../src/domain/law/acts';
import { LAW_TOPICS } from '../../src/domain/law/LawEntry';
import { OFFICIAL_LANGUAGES } from '../../src/domain/law/officialText';

const ENTRIES_DIRECTORY = 'content/law/entries';
const ACT_IDS = ACTS.map(act => act.id);

const entryTextSchema = z.strictObject({
  title: z.string().min(1),
  summary: z.string().min(1),
  sampleQuestions: z.array(z.string().min(1)).min(3),
  keywords: z.array(z.string().min(1)).min(5),
});

const sourceEntrySchema = z.strictObject({
  act: z.enum(ACT_IDS),
  article: z.string().regex(/^\d+[a-z]*$/),
  topic: z.enum(LAW_TOPICS),
  checkedAt: z.iso.date(),
  validUntilDate: z.iso.date().optional(),
  /** Absent in a new entry until `check:law --record-hashes` has run. */
  officialTextHashes: z.record(z.enum(OFFICIAL_LANGUAGES), z.string()).optional(),
  relatedEntryIds: z.array(z.string()),
  texts: z
    .record(z.enum(LANGUAGES), entryTextSchema)
    .refine(
      texts =>
        Object.values(texts).every(
          text => text.sampleQuestions.length === texts.de.sampleQuestions.length,
        ),
      'sampleQuestions must have the same length in every language',
    ),
});

/** The content of one file in content/law/entries: an article in all languages. */
export type SourceEntry = z.infer<typeof sourceEntrySchema>;

/** Returns the name of an act's directory or file: its id without spaces. */
export function getActFileName(actId: string): string {
  return actId.replace(/ /g, '');
}

export function getEntryPath({ act, article }: SourceEntry): string {
  return join(ENTRIES_DIRECTORY, getActFileName(act), `${article}.json`);
}

function readSourceEntry(path: string): SourceEntry {
  const result = sourceEntrySchema.safeParse(JSON.parse(readFileSync(path, 'utf8')));
  if (!result.success) throw new Error(`${path} is invalid:\n${z.prettifyError(result.error)}`);
  const expectedPath = getEntryPath(result.data);
  if (path !== expectedPath) throw new Error(`${path} must be stored as ${expectedPath}`);
  return result.data;
}

/** Returns all entries, ordered by act and article number. Throws if a file is invalid. */
export function readSourceEntries(): SourceEntry[] {
  const articleCollator = new Intl.Collator('en', { numeric: true });
  return readdirSync(ENTRIES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith('.json'))
    .map(path => readSourceEntry(join(ENTRIES_DIRECTORY, path)))
    .sort(
      (first, second) =>
        ACT_IDS.indexOf(first.act) - ACT_IDS.indexOf(second.act) ||
        articleCollator.compare(first.article, second.article),
    );
}
