import { suite } from './personalData';

test('the guard classifies every case of the evaluation set', async () => {
  const { failures } = await suite.scoreCases({ filePath: 'test/data/personal-data.jsonl' });
  expect(failures).toEqual([]);
});
