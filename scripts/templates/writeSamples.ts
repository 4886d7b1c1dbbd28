// Usage: tsx scripts/templates/writeSamples.ts [--language de] [templateId…]
import { mkdirSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { LANGUAGES } from '../../src/domain/language';
import { loadTemplate } from '../../src/domain/templates/catalog';
import { renderDocx } from '../../src/formats/docx/renderDocx';
import { renderPdf } from '../../src/formats/pdf/renderPdf';
import { createSampleDocument, loadSamples, TEMPLATE_IDS } from './loadSamples';

const OUTPUT_DIRECTORY = 'build/templates';

async function writeSamples(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { language: { type: 'string', default: 'de' } },
    allowPositionals: true,
  });
  const language = z.enum(LANGUAGES).parse(values.language);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const templateId of positionals.length > 0 ? positionals : TEMPLATE_IDS) {
    const template = await loadTemplate(templateId);
    for (const { name, inputs } of loadSamples(template)) {
      const model = createSampleDocument(template, inputs, language);
      const basePath = `${OUTPUT_DIRECTORY}/${templateId}.${name}.${language}`;
      writeFileSync(`${basePath}.pdf`, await renderPdf(model));
      if (!template.isHandwrittenDraft) writeFileSync(`${basePath}.docx`, await renderDocx(model));
      console.log(basePath);
    }
  }
}

void writeSamples();
