import { nodeCryptography } from '../../dev/node/nodeCryptography';
import { hashOfficialText } from '../../src/domain/law/officialText';
import type { SourceEntry } from './entryFiles';
import { findEntryProblems } from './findEntryProblems';
import type { OfficialArticle } from '../../src/domain/law/OfficialArticle';

const article: OfficialArticle = {
  act: 'OR',
  article: '1',
  heading: [],
  division: [],
  paragraphs: [{ number: '1', text: 'Im fünften Jahr beträgt die Frist dreissig Tage.' }],
  repealed: false,
};
const versions = { de: article, fr: article, it: article };

function createEntry(germanSummary = 'Es gilt eine Frist.'): SourceEntry {
  const hash = hashOfficialText(article, nodeCryptography);
  const text = { title: '', summary: '', sampleQuestions: [], keywords: [] };
  return {
    act: 'OR',
    article: '1',
    topic: 'contracts',
    checkedAt: '2027-01-08',
    officialTextHashes: { de: hash, fr: hash, it: hash },
    relatedEntryIds: [],
    texts: {
      de: { ...text, summary: germanSummary },
      en: text,
      fr: text,
      it: text,
      ru: text,
      'sr-Latn': text,
    },
  };
}

test('accepts digits for the numbers that the article spells', () => {
  expect(findEntryProblems(createEntry('30 Tage im 5. Jahr'), versions)).toEqual([]);
});

test('reports a number that the article lacks', () => {
  expect(findEntryProblems(createEntry('60 Tage'), versions)).toEqual([
    'the de summary contains 60, which the article does not',
  ]);
});

test('reports a missing article', () => {
  expect(findEntryProblems(createEntry(), { ...versions, it: undefined })).toEqual([
    'the article is missing in it',
  ]);
});

test('reports a repealed article', () => {
  const de = { ...article, repealed: true };
  expect(findEntryProblems(createEntry(), { ...versions, de })).toEqual([
    'the article is repealed in de',
  ]);
});

test('reports a changed article', () => {
  const fr = { ...article, paragraphs: [{ number: '1', text: 'Le délai est de dix jours.' }] };
  expect(findEntryProblems(createEntry(), { ...versions, fr })).toEqual([
    'the fr text has changed since 2027-01-08',
  ]);
});
