import { z } from 'zod';
import { containsPersonalData } from '../../../src/domain/personalData/containsPersonalData';
import { formatShare, readJsonLines, type Suite } from '../Suite';

const caseSchema = z.object({ text: z.string() });
const labelledCaseSchema = caseSchema.extend({ containsPersonalData: z.boolean() });

export const suite: Suite = {
  async predictCases({ filePath }) {
    const cases = z.array(caseSchema).parse(readJsonLines(filePath));
    return cases.map(({ text }) => ({ containsPersonalData: containsPersonalData(text) }));
  },

  async scoreCases({ filePath }) {
    const cases = z.array(labelledCaseSchema).parse(readJsonLines(filePath));
    const positives = cases.filter(testCase => testCase.containsPersonalData);
    const negatives = cases.filter(testCase => !testCase.containsPersonalData);
    const misses = positives.filter(({ text }) => !containsPersonalData(text));
    const falsePositives = negatives.filter(({ text }) => containsPersonalData(text));
    return {
      metrics: {
        recall: formatShare(positives.length - misses.length, positives.length),
        'false positives': formatShare(falsePositives.length, negatives.length),
      },
      failures: [
        ...misses.map(({ text }) => `missed: ${text}`),
        ...falsePositives.map(({ text }) => `false positive: ${text}`),
      ],
    };
  },
};
