import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Language, LANGUAGES } from '../../src/domain/language';
import { ACTS } from '../../src/domain/law/acts';
import { formatArticleId } from '../../src/domain/law/articleId';
import { getFedlexLanguage } from '../../src/domain/law/getFedlexUrl';
import type { LawEntry } from '../../src/domain/law/LawEntry';
import { buildEntryIndex } from './buildEntryIndex';
import { buildHintIndexes } from './buildHintIndexes';
import { createCorpus, listEntryTexts } from './entryCorpus';
import { readSourceEntries, type SourceEntry } from './entryFiles';
import { learnWordAssociations } from './learnWordAssociations';
import { readLayTerms } from './readLayTerms';
import { readSearchHints } from './readSearchHints';

const OUTPUT_DIRECTORY = 'generated/law';

/** The compiler reads this file instead of loaders.js, and therefore never parses the JSON. */
const LOADER_DECLARATIONS = `import type { Language } from '../../src/domain/language';
import type { LawEntry } from '../../src/domain/law/LawEntry';
import type { OfficialTextHashes } from '../../src/domain/law/officialText';
import type { EntryIndex } from '../../src/domain/retrieval/scoreEntries';
import type { HintIndex } from '../../src/domain/retrieval/scoreHints';
import type { WordAssociations } from '../../src/domain/retrieval/wordAssociations';

type Loader<Value> = () => Promise<Value>;

export const ENTRY_LOADERS: Record<Language, Loader<LawEntry[]>>;
export const INDEX_LOADERS: Record<Language, Loader<EntryIndex>>;
export const HINT_LOADERS: Partial<Record<Language, Loader<HintIndex>>>;
/** By the language of the question, then by each language in which its speakers download acts. */
export const ASSOCIATION_LOADERS: Record<Language, Partial<Record<Language, Loader<WordAssociations>>>>;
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
const corpora = LANGUAGES.map(language =>
  createCorpus(
    sources.map(source => listEntryTexts(source, language)),
    language,
  ),
);
const indexLoaders = corpora.map(corpus => {
  const { language } = corpus;
  const index = buildEntryIndex(sources, corpus, corpora);
  return `  '${language}': ${writeDataFile(`index-${language}.json`, index)},`;
});
const hintLoaders = [...buildHintIndexes(readSearchHints(), sources)].map(
  ([language, index]) => `  '${language}': ${writeDataFile(`hints-${language}.json`, index)},`,
);
const associationLoaders = LANGUAGES.map(language => {
  const textLanguages = new Set(ACTS.map(act => getFedlexLanguage(act, language)));
  const loaders = [...textLanguages].map(textLanguage => {
    const associations = {
      ...learnWordAssociations(sources, language, textLanguage),
      ...readLayTerms(language, textLanguage),
    };
    return `${textLanguage}: ${writeDataFile(`associations-${language}-${textLanguage}.json`, associations)}`;
  });
  return `  '${language}': { ${loaders.join(', ')} },`;
});
const hashesByEntryId = Object.fromEntries(
  sources.map(source => [formatArticleId(source), source.officialTextHashes ?? null]),
);

writeOutputFile(
  'loaders.js',
  `export const ENTRY_LOADERS = {\n${entryLoaders.join('\n')}\n};
export const INDEX_LOADERS = {\n${indexLoaders.join('\n')}\n};
export const HINT_LOADERS = {\n${hintLoaders.join('\n')}\n};
export const ASSOCIATION_LOADERS = {\n${associationLoaders.join('\n')}\n};
export const loadHashesByEntryId = ${writeDataFile('hashes.json', hashesByEntryId)};
`,
);
writeOutputFile('loaders.d.ts', LOADER_DECLARATIONS);
console.log(`Indexed ${sources.length} law entries in ${OUTPUT_DIRECTORY}`);
