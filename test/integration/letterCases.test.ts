import { join } from 'node:path';
import typeWeights from '../../content/letters/typeWeights.json';
import { predictLetter, suite } from '../../scripts/evaluate/suites/letters';
import { trainTypeWeights } from '../../scripts/letters/trainTypeWeights';
import type { Fields, FormInputs } from '../../src/domain/forms/FormDefinition';
import { createInputs, readItems } from '../../src/domain/forms/formInputs';
import { parseForm } from '../../src/domain/forms/parseForm';
import { analyzeLetter } from '../../src/domain/letters/analyzeLetter';
import { findSpecialCase } from '../../src/domain/letters/findSpecialCase';
import { createCalculatorPrefill, createReplyPrefill } from '../../src/domain/letters/prefill';
import { loadTemplate } from '../../src/domain/templates/catalog';
import { CALCULATORS } from '../../src/features/calculators/definitions';
import { letters } from '../data/letters.json';

const analyses = letters.map(({ text }) => analyzeLetter(text));

/** Returns the prefilled inputs of every letter, each with the fields of its template or calculator. */
async function listPrefills() {
  const prefills: { fields: Fields; initialValues: FormInputs }[] = [];
  for (const analysis of analyses) {
    const { letterType, details } = analysis;
    const reply = createReplyPrefill({ letterType }, details);
    const calculator = createCalculatorPrefill(
      { letterType },
      details,
      findSpecialCase(analysis, letterType),
    );
    if (reply) prefills.push({ ...reply, fields: (await loadTemplate(reply.templateId)).fields });
    if (calculator)
      prefills.push({ ...calculator, fields: CALCULATORS[calculator.calculatorId].form.fields });
  }
  return prefills;
}

/** Includes the keys of group items, and select fields whose input is not an option. */
function listUnknownKeys(fields: Fields, inputs: FormInputs): string[] {
  return Object.entries(inputs).flatMap(([key, input]) => {
    const field = fields[key];
    if (field?.kind === 'group')
      return readItems(input).flatMap(item => listUnknownKeys(field.fields, item));
    if (field?.kind === 'select' && typeof input === 'string')
      return input in field.options ? [] : key;
    return field ? [] : key;
  });
}

test('at least 95 % of the training letters get their expected type', () => {
  const matches = letters.filter(
    ({ expected }, index) => analyses[index]?.letterType === expected.letterType,
  );
  expect(matches.length / letters.length).toBeGreaterThanOrEqual(0.95);
});

test.each(['letters.json', 'held-out-letters.json'])(
  'no deadline in %s is late or missing',
  async fileName => {
    const { metrics } = await suite.scoreCases({ filePath: join(__dirname, '../data', fileName) });
    expect(metrics['late or missing deadlines']).toBe(0);
  },
);

test.each([
  ['without line breaks', ' '],
  ['with an empty line after each line', '\n\n'],
])('text %s gives no later deadline than the expected one', (_description, lineSeparator) => {
  const lateLetters = letters.filter(({ text, expected }) => {
    const { deadlineDate } = predictLetter(text.replace(/\n+/g, lineSeparator));
    return deadlineDate && expected.deadlineDate && deadlineDate > expected.deadlineDate;
  });
  expect(lateLetters.map(({ id }) => id)).toEqual([]);
});

test('typeWeights.json equals the output of scripts/letters/writeTypeWeights.ts', () => {
  expect(Object.entries(trainTypeWeights())).toEqual(Object.entries(typeWeights));
});

test('every prefill key exists in its template or calculator', async () => {
  const prefills = await listPrefills();
  expect(
    prefills.flatMap(({ fields, initialValues }) => listUnknownKeys(fields, initialValues)),
  ).toEqual([]);
});

test('every prefilled date, amount and number parses', async () => {
  const issues = (await listPrefills()).flatMap(
    ({ fields, initialValues }) =>
      parseForm({ fields }, createInputs(fields, { today: '2027-01-08' }, initialValues)).issues,
  );
  expect(issues.filter(issue => 'code' in issue && issue.code.startsWith('invalid'))).toEqual([]);
});
