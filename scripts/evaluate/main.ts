import { parseArgs } from 'node:util';
import type { Suite } from './Suite';

const SUITE_LOADERS: Record<string, () => Promise<{ suite: Suite }>> = {
  retrieval: () => import('./suites/retrieval'),
  citations: () => import('./suites/citations'),
  answers: () => import('./suites/answers'),
  'personal-data': () => import('./suites/personalData'),
  calculators: () => import('./suites/calculators'),
  'qr-bills': () => import('./suites/qrBills'),
  letters: () => import('./suites/letters'),
  formulas: () => import('./suites/formulas'),
};

const USAGE = `Usage: npm run evaluate -- <suite> <file> [--predictions] [--acts-directory <directory>]
Suites: ${Object.keys(SUITE_LOADERS).join(', ')}`;

async function main() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { predictions: { type: 'boolean' }, 'acts-directory': { type: 'string' } },
  });
  const [suiteName = '', filePath] = positionals;
  const loadSuite = SUITE_LOADERS[suiteName];
  if (!loadSuite || !filePath) throw new Error(USAGE);

  const { suite } = await loadSuite();
  const options = { filePath, actsDirectory: values['acts-directory'] };
  if (values.predictions) {
    for (const prediction of await suite.predictCases(options))
      console.log(JSON.stringify(prediction));
    return;
  }
  const { metrics, failures } = await suite.scoreCases(options);
  for (const failure of failures) console.log(`FAIL ${failure}`);
  for (const [name, value] of Object.entries(metrics)) console.log(`${name}: ${value}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
