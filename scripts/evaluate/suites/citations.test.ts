import { suite } from './citations';

test('passes every case of the citation set', async () => {
  const { failures } = await suite.scoreCases({ filePath: 'test/data/citations.jsonl' });
  expect(failures).toEqual([]);
});
