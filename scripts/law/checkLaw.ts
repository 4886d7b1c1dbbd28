import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { format, resolveConfig } from 'prettier';
import { nodeCryptography } from '../../dev/node/nodeCryptography';
import { toCalendarDate } from '../../src/domain/calendarDate';
import { formatArticleId } from '../../src/domain/law/articleId';
import { hashOfficialText, type OfficialLanguage } from '../../src/domain/law/officialText';
import { getEntryPath, readSourceEntries, type SourceEntry } from './entryFiles';
import { type ArticleVersions, findEntryProblems } from './findEntryProblems';
import { readOfficialArticles } from './readOfficialArticles';

const USAGE = `Usage: npm run check:law -- --acts-directory <directory> [--record-hashes ["OR 336c" …]]
<directory> holds de/, fr/ and it/, each with one <act>.jsonl per act.
--record-hashes marks the named entries, and all entries without hashes, as checked today.`;

function readArticlesById(actsDirectory: string, language: OfficialLanguage) {
  const articles = readOfficialArticles(actsDirectory, language);
  return new Map(articles.map(article => [formatArticleId(article), article]));
}

/** Writes the hashes of versions and today's date to the entry's file, and returns the new entry. */
async function recordHashes(
  entry: SourceEntry,
  { de, fr, it }: ArticleVersions,
): Promise<SourceEntry> {
  if (!de || !fr || !it) return entry;
  const { relatedEntryIds, texts, ...metadata } = entry;
  const checkedEntry = {
    ...metadata,
    checkedAt: toCalendarDate(Date.now()),
    officialTextHashes: {
      de: hashOfficialText(de, nodeCryptography),
      fr: hashOfficialText(fr, nodeCryptography),
      it: hashOfficialText(it, nodeCryptography),
    },
    relatedEntryIds,
    texts,
  };
  const filepath = getEntryPath(entry);
  const options = { ...(await resolveConfig(filepath)), filepath };
  writeFileSync(filepath, await format(JSON.stringify(checkedEntry, null, 2), options));
  return checkedEntry;
}

async function main() {
  const { values, positionals: reviewedEntryIds } = parseArgs({
    allowPositionals: true,
    options: { 'acts-directory': { type: 'string' }, 'record-hashes': { type: 'boolean' } },
  });
  const actsDirectory = values['acts-directory'];
  if (!actsDirectory || !existsSync(join(actsDirectory, 'de'))) throw new Error(USAGE);

  const entries = readSourceEntries();
  const unknownId = reviewedEntryIds.find(
    id => !entries.some(entry => formatArticleId(entry) === id),
  );
  if (unknownId) throw new Error(`No entry has the id "${unknownId}"`);

  const de = readArticlesById(actsDirectory, 'de');
  const fr = readArticlesById(actsDirectory, 'fr');
  const it = readArticlesById(actsDirectory, 'it');
  const problems: string[] = [];
  for (const entry of entries) {
    const id = formatArticleId(entry);
    const versions = { de: de.get(id), fr: fr.get(id), it: it.get(id) };
    const shouldRecord =
      values['record-hashes'] && (!entry.officialTextHashes || reviewedEntryIds.includes(id));
    const currentEntry = shouldRecord ? await recordHashes(entry, versions) : entry;
    problems.push(...findEntryProblems(currentEntry, versions).map(problem => `${id}: ${problem}`));
  }
  for (const problem of problems) console.error(problem);
  console.log(`Checked ${entries.length} entries: ${problems.length} problems`);
  if (problems.length > 0) process.exitCode = 1;
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
