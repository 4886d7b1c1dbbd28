import { runSmokeTests } from './runSmokeTests';

test('reports nothing for an equal result', async () => {
  const tests = [{ name: 'sample', getActual: async () => [1], expected: [1] }];
  expect(await runSmokeTests(tests)).toEqual([]);
});

test('reports a different result', async () => {
  const tests = [{ name: 'sample', getActual: async () => [2], expected: [1] }];
  expect(await runSmokeTests(tests)).toEqual([expect.stringMatching(/^sample: /)]);
});

test('reports a rejection', async () => {
  const tests = [
    { name: 'sample', getActual: () => Promise.reject(new Error('ascii')), expected: 1 },
  ];
  expect(await runSmokeTests(tests)).toEqual([expect.stringContaining('Error: ascii')]);
});
