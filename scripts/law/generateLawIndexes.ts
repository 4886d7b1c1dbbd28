import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Language, LANGUAGES } from '../../src/domain/language';
import { formatArticleId } from '../../src/domain/law/articleId';
import type { LawEntry } from '../../src/domain/law/LawEntry';
import { buildEntryIndex } from './buildEntryIndex';
import { createEntryCorpus } from './entryCorpus';
import { readSourceEntries, type SourceEntry } from './entryFiles';

const OUTPUT_DIRECTORY = 'generated/law';

/** The compiler reads this file instead of loaders.js, and therefore never parses the JSON. */
const LOADER_DECLARATIONS = `import type { Language } from '../../src/domain/language';
import type { LawEntry } from '../../src/domain/law/LawEntry';
import type { OfficialTextHashes } from '../../src/domain/law/officialText';
import type { EntryIndex } from '../../src/domain/retrieval/scoreEntries';

type Loader<Value> = () => Promise<Value>;

export const ENTRY_LOADERS: Record<Language, Loader<LawEntry[]>>;
export const INDEX_LOADERS: Record<Language, Loader<EntryIndex>>;
/** Has a key for every entry id. The value is null until the entry's hashes are recorded. */
export const loadHashesByEntryId: Loader<Record<string, OfficialTextHashes | null>>;
`;

/** Renames last, so that a running bundler never reads half a file. */
function writeOutputFile(fileName: string, content: string): void {
  const path = join(OUTPUT_DIRECTORY, fileName);
  writeFileSync(`${path}.tmp`, content);
  renameSync(`${path}.tmp`, path);
}

/** Writes value as JSON and returns the source code of a function that loads it. */
function writeDataFile(fileName: string, value: unknown): string {
  writeOutputFile(fileName, JSON.stringify(value));
  return `() => import('./${fileName}').then(data => data.default)`;
}

function toLawEntry(source: SourceEntry, language: Language): LawEntry {
  const { act, article, topic, checkedAt, validUntilDate, relatedEntryIds } = source;
  const { title, summary } = source.texts[language];
  const id = formatArticleId(source);
  return {
    id,
    act,
    article,
    language,
    topic,
    title,
    summary,
    checkedAt,
    validUntilDate,
    relatedEntryIds,
  };
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const sources = readSourceEntries();

const entryLoaders = LANGUAGES.map(language => {
  const entries = sources.map(source => toLawEntry(source, language));
  return `  '${language}': ${writeDataFile(`entries-${language}.json`, entries)},`;
});
const corpora = LANGUAGES.map(language => createEntryCorpus(sources, language));
const indexLoaders = corpora.map(corpus => {
  const { language } = corpus;
  const otherCorpora = corpora.filter(otherCorpus => otherCorpus !== corpus);
  const index = buildEntryIndex(sources, corpus, otherCorpora);
  return `  '${language}': ${writeDataFile(`index-${language}.json`, index)},`;
});
const hashesByEntryId = Object.fromEntries(
  sources.map(source => [formatArticleId(source), source.officialTextHashes ?? null]),
);

writeOutputFile(
  'loaders.js',
  `export const ENTRY_LOADERS = {\n${entryLoaders.join('\n')}\n};
export const INDEX_LOADERS = {\n${indexLoaders.join('\n')}\n};
export const loadHashesByEntryId = ${writeDataFile('hashes.json', hashesByEntryId)};
`,
);
writeOutputFile('loaders.d.ts', LOADER_DECLARATIONS);
console.log(`Indexed ${sources.length} law entries in ${OUTPUT_DIRECTORY}`);
