import { extractRawText } from 'mammoth';
import { getPlainText } from '../../src/domain/document/getPlainText';
import type { Field, Fields, FormInputs } from '../../src/domain/forms/FormDefinition';
import { isRecord, readItems } from '../../src/domain/forms/formInputs';
import { type LocalizedText, localizeText } from '../../src/domain/forms/localizedText';
import { type Language, LANGUAGES } from '../../src/domain/language';
import { findCitableAct, getActAbbreviation } from '../../src/domain/law/acts';
import { type LoadedTemplate, loadTemplate } from '../../src/domain/templates/catalog';
import { isLocalizedText } from '../../src/domain/templates/fillText';
import { generateText } from '../../src/domain/templates/generateDocument';
import { generateGuidance } from '../../src/domain/templates/generateGuidance';
import { createScope } from '../../src/domain/templates/Scope';
import { renderDocx } from '../../src/formats/docx/renderDocx';
import { renderPdf } from '../../src/formats/pdf/renderPdf';
import { readPdfText } from '../../test/support/readPdfText';
import {
  createSampleDocument,
  createSampleInputs,
  getSampleValues,
  loadSamples,
  parseSample,
  SAMPLE_DATE,
  TEMPLATE_IDS,
} from './loadSamples';

const UNFILLED_PATTERN = /[{}]|\*\*|\b(undefined|NaN)\b|\[object/;
const GERMAN_CITATION_PATTERN = /Art\. \d[^)]*? ([A-Z][a-z]*[A-Z]+)\b/g;

/** Returns value and everything nested in it. */
function listDescendants(value: unknown): unknown[] {
  const children = typeof value === 'object' && value !== null ? Object.values(value) : [];
  return [value, ...children.flatMap(listDescendants)];
}

function listTexts(template: LoadedTemplate): LocalizedText[] {
  return listDescendants({ ...template, languages: null }).filter(isLocalizedText);
}

function listCitedActIds(text: LocalizedText): string[] {
  const matches = localizeText(text, 'de').matchAll(GERMAN_CITATION_PATTERN);
  return [...matches].map(([, actId = '']) => actId).filter(findCitableAct);
}

function listAlternatives(field: Field, input: unknown): unknown[] {
  const emptyInputs = field.isOptional ? [null] : [];
  if (field.kind === 'boolean') return [!input];
  if (field.kind === 'select') return [...emptyInputs, ...Object.keys(field.options)];
  if (field.kind !== 'group') return emptyInputs;
  const [firstItem = {}, ...otherItems] = readItems(input);
  return [
    ...emptyInputs,
    ...listVariations(field.fields, firstItem).map(item => [item, ...otherItems]),
  ];
}

/** Returns copies of inputs with one option changed, one box toggled or one optional field emptied. */
function listVariations(fields: Fields, inputs: FormInputs): FormInputs[] {
  return Object.entries(fields).flatMap(([key, field]) =>
    listAlternatives(field, inputs[key]).map(input => ({ ...inputs, [key]: input })),
  );
}

/** Returns the document and its guidance as text; empty for inputs that the form rejects. */
function generateAllText(template: LoadedTemplate, inputs: FormInputs, language: Language): string {
  const { values } = parseSample(template, inputs, language);
  if (!values) return '';
  const context = { language, today: SAMPLE_DATE };
  const { warnings, nextSteps } = generateGuidance(template, values, context);
  const stepTexts = nextSteps.map(step => step.text);
  return [getPlainText(generateText(template, values, context)), ...warnings, ...stepTexts].join(
    '\n',
  );
}

describe.each(TEMPLATE_IDS)('%s', templateId => {
  let template: LoadedTemplate;
  beforeAll(async () => {
    template = await loadTemplate(templateId);
  });

  test('accepts each of its samples', () => {
    const issues = loadSamples(template).flatMap(
      ({ inputs }) => parseSample(template, inputs).issues,
    );
    expect(issues.filter(issue => issue.severity === 'error')).toEqual([]);
  });

  test.each(LANGUAGES)('exports a PDF in %s with no unfilled placeholder', async language => {
    const model = createSampleDocument(template, createSampleInputs(template), language);
    const text = await readPdfText(await renderPdf(model));
    expect(text.length).toBeGreaterThan(200);
    expect(text).not.toMatch(UNFILLED_PATTERN);
  });

  test.each(LANGUAGES)('renders a DOCX in %s with no unfilled placeholder', async language => {
    const model = createSampleDocument(template, createSampleInputs(template), language);
    const { value: text } = await extractRawText({ buffer: Buffer.from(await renderDocx(model)) });
    expect(text.length).toBeGreaterThan(200);
    expect(text).not.toMatch(UNFILLED_PATTERN);
  });

  test.each(LANGUAGES)('fills every placeholder in %s when one input changes', language => {
    for (const { inputs } of loadSamples(template)) {
      for (const variation of [inputs, ...listVariations(template.fields, inputs)]) {
        expect(generateAllText(template, variation, language)).not.toMatch(UNFILLED_PATTERN);
      }
    }
  });

  test('reports issues only at existing, visible fields', () => {
    const variations = loadSamples(template).flatMap(({ inputs }) =>
      listVariations(template.fields, inputs),
    );
    const invisibleIssues = variations.flatMap(inputs => {
      const { issues, hiddenPaths } = parseSample(template, inputs);
      return issues.filter(
        ({ path }) => hiddenPaths.has(path) || !template.fields[path.split('.')[0] ?? ''],
      );
    });
    expect(invisibleIssues).toEqual([]);
  });

  test('prints the same values in every language', () => {
    const listPrintedKeys = (text: string) => {
      const keys = [...text.matchAll(/\{([\w.]+)(?::\w+)?\}/g)].map(([, key = '']) => key);
      return [...new Set(keys)]
        .filter(key => !template.terms?.[key])
        .sort()
        .join();
    };
    expect(
      listTexts(template).filter(texts => new Set(texts.map(listPrintedKeys)).size > 1),
    ).toEqual([]);
  });

  test.each(LANGUAGES)('abbreviates acts in %s as formatCitation does', language => {
    const inconsistentTexts = listTexts(template).filter(text =>
      listCitedActIds(text).some(
        actId => !localizeText(text, language).includes(getActAbbreviation(actId, language)),
      ),
    );
    expect(inconsistentTexts).toEqual([]);
  });

  test('has no sharp s, and Cyrillic only in Russian', () => {
    const latinTexts = listTexts(template).flatMap(([en, de, fr, it, , sr]) => [
      en,
      de,
      fr,
      it,
      sr,
    ]);
    expect(latinTexts.filter(text => /[ßа-я]/.test(text))).toEqual([]);
  });

  test('names only existing keys in its conditions', () => {
    const sampleValues = loadSamples(template).map(
      ({ inputs }) =>
        createScope(template, getSampleValues(template, inputs), {
          language: 'en',
          today: SAMPLE_DATE,
        }).values,
    );
    const knownKeys = new Set(listDescendants(sampleValues).filter(isRecord).flatMap(Object.keys));
    const conditions = listDescendants(template)
      .filter(isRecord)
      .map(node => node.when)
      .filter(isRecord);
    expect(conditions.flatMap(Object.keys).filter(key => !knownKeys.has(key))).toEqual([]);
  });
});
