import {
  createSampleDocument,
  createSampleInputs,
  getSampleValues,
  parseSample,
  SAMPLE_DATE,
} from '../../scripts/templates/loadSamples';
import { getPlainText } from '../../src/domain/document/getPlainText';
import type { FormInputs } from '../../src/domain/forms/FormDefinition';
import type { Language } from '../../src/domain/language';
import { loadTemplate } from '../../src/domain/templates/catalog';
import { generateGuidance } from '../../src/domain/templates/generateGuidance';

/** Returns the paths of the fields that the form rejects in the first sample with changes. */
export async function listErrorPaths(templateId: string, changes: FormInputs): Promise<string[]> {
  const template = await loadTemplate(templateId);
  const { issues } = parseSample(template, createSampleInputs(template, changes));
  return issues.filter(issue => issue.severity === 'error').map(issue => issue.path);
}

/** Returns the model, text, warnings and next steps of the first sample with changes. */
export async function generateSample(
  templateId: string,
  changes: FormInputs = {},
  language: Language = 'en',
) {
  const template = await loadTemplate(templateId);
  const inputs = createSampleInputs(template, changes);
  const model = createSampleDocument(template, inputs, language);
  const guidance = generateGuidance(template, getSampleValues(template, inputs), {
    language,
    today: SAMPLE_DATE,
  });
  return { model, text: getPlainText(model), ...guidance };
}
