import type { ActVersion } from './ActVersion';
import { differsFromSummary } from './DownloadedArticle';

const CHECKED_HASHES = { de: 'german', fr: 'french', it: 'italian' };
const VERSION: ActVersion = {
  actId: 'OR',
  language: 'de',
  textLanguage: 'de',
  consolidationDate: '2026-01-01',
  nextConsolidationDate: null,
};

function compareHash(hash: string, version: Partial<ActVersion>): boolean {
  const article = { hash, version: { ...VERSION, ...version } };
  return differsFromSummary(article, { checkedAt: '2027-01-08' }, CHECKED_HASHES);
}

test('reports another hash', () => {
  expect(compareHash('other', {})).toBe(true);
});

test('compares the hash of the downloaded language', () => {
  expect(compareHash('french', { language: 'fr' })).toBe(false);
});

test('compares the German hash for an English download', () => {
  expect(compareHash('german', { language: 'en' })).toBe(false);
});

test('ignores a download that is older than the text of the summary', () => {
  expect(compareHash('other', { nextConsolidationDate: '2027-01-01' })).toBe(false);
});
