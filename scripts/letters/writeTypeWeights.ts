import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { trainTypeWeights } from './trainTypeWeights';

const OUTPUT_PATH = join(__dirname, '../../content/letters/typeWeights.json');

// One feature a line, as Prettier formats it.
const lines = Object.entries(trainTypeWeights()).map(
  ([feature, row]) => `  "${feature}": [${row.join(', ')}]`,
);
writeFileSync(OUTPUT_PATH, `{\n${lines.join(',\n')}\n}\n`);
