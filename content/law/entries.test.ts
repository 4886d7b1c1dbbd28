import { readSourceEntries, type SourceEntry } from '../../scripts/law/entryFiles';
import { extractNumbers } from '../../src/domain/figures/extractNumbers';
import { type Language, LANGUAGES } from '../../src/domain/language';
import { ACTS } from '../../src/domain/law/acts';
import { formatArticleId } from '../../src/domain/law/articleId';

const MAX_SUMMARY_LENGTH = 480;

// Reading fails unless every entry has a title, summary, questions and keywords in six languages.
const entries = readSourceEntries();

function listEntryIds(includesEntry: (entry: SourceEntry) => boolean): string[] {
  return entries.filter(includesEntry).map(formatArticleId);
}

function formatSummaryNumbers(entry: SourceEntry, language: Language): string {
  const numbers = extractNumbers(entry.texts[language].summary, [language]).filter(({ text }) =>
    /\d/.test(text),
  );
  return [...new Set(numbers.map(({ value }) => value))].sort().join(' ');
}

test('has at least 800 complete entries', () => {
  expect(entries.length).toBeGreaterThanOrEqual(800);
});

test('has entries for every act', () => {
  expect(new Set(entries.map(entry => entry.act))).toEqual(new Set(ACTS.map(act => act.id)));
});

test('stores the hashes of the official text in every entry', () => {
  expect(listEntryIds(entry => !entry.officialTextHashes)).toEqual([]);
});

test('relates entries only to other existing entries', () => {
  const entryIds = new Set(entries.map(formatArticleId));
  expect(
    listEntryIds(entry =>
      entry.relatedEntryIds.some(id => !entryIds.has(id) || id === formatArticleId(entry)),
    ),
  ).toEqual([]);
});

test.each(LANGUAGES)('keeps every %s summary short', language => {
  expect(listEntryIds(entry => entry.texts[language].summary.length > MAX_SUMMARY_LENGTH)).toEqual(
    [],
  );
});

test.each(LANGUAGES.filter(language => language !== 'de'))(
  'has the German numbers in every %s summary',
  language => {
    expect(
      listEntryIds(
        entry => formatSummaryNumbers(entry, language) !== formatSummaryNumbers(entry, 'de'),
      ),
    ).toEqual([]);
  },
);

test('leaves no summary untranslated', () => {
  expect(
    listEntryIds(
      ({ texts }) =>
        new Set(LANGUAGES.map(language => texts[language].summary)).size < LANGUAGES.length,
    ),
  ).toEqual([]);
});

test('writes German without ß', () => {
  expect(listEntryIds(entry => JSON.stringify(entry.texts.de).includes('ß'))).toEqual([]);
});

test('writes Serbian in Latin script', () => {
  expect(
    listEntryIds(entry => /\p{Script=Cyrillic}/u.test(JSON.stringify(entry.texts['sr-Latn']))),
  ).toEqual([]);
});
