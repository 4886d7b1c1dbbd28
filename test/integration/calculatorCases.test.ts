import { join } from 'node:path';
import { predictCase, readCalculatorCases } from '../../scripts/evaluate/suites/calculators';
import { formatStep, formatWarning } from '../../src/common/calculators/formatNotes';
import type { Explanation } from '../../src/domain/calculators/explanation';
import { LANGUAGES } from '../../src/domain/language';
import { createI18n } from '../../src/i18n/createI18n';

const CASES = readCalculatorCases(join(__dirname, '../data/calculator-cases.json'));

test.each(CASES)('$id: $description', calculatorCase => {
  expect(predictCase(calculatorCase)).toEqual(expect.objectContaining(calculatorCase.expected));
});

test.each(LANGUAGES)(
  'steps and warnings in %s contain no key, placeholder or ISO date',
  async language => {
    const t = (await createI18n(language)).getFixedT(language, 'calculators');
    const sentences = CASES.flatMap(calculatorCase => {
      const { steps = [], warnings = [] } = predictCase(calculatorCase) as Partial<Explanation>;
      return [
        ...steps.map(step => formatStep(t, step)),
        ...warnings.map(warning => formatWarning(t, warning)),
      ];
    });
    expect(
      sentences.filter(sentence => /^(steps|warnings)\.|{{|\d{4}-\d\d/.test(sentence)),
    ).toEqual([]);
  },
);
