// Writes each font as base64 JSON, the one asset form that Metro, Vite, Jest and esbuild all load.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const INPUT_DIRECTORY = 'assets/fonts';
const OUTPUT_DIRECTORY = 'generated/fonts';

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const fileName of readdirSync(INPUT_DIRECTORY).filter(name => name.endsWith('.ttf'))) {
  const base64 = readFileSync(join(INPUT_DIRECTORY, fileName), 'base64');
  const outputPath = join(OUTPUT_DIRECTORY, `${basename(fileName, '.ttf')}.json`);
  writeFileSync(outputPath, JSON.stringify({ base64 }));
}
