import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { parseQrBill } from '../../../src/domain/qrBill/parseQrBill';
import { formatShare, type Suite } from '../Suite';

const caseSchema = z.object({ payload: z.string() });
const labelledCaseSchema = caseSchema.extend({
  id: z.string(),
  expected: z.object({
    parseable: z.boolean(),
    violations: z.array(z.string()),
    fields: z.object({ iban: z.string() }).nullish(),
  }),
});

function readCases<Case>(filePath: string, schema: z.ZodType<Case>): Case[] {
  const fileSchema = z.object({ payloads: z.array(schema) });
  return fileSchema.parse(JSON.parse(readFileSync(filePath, 'utf8'))).payloads;
}

function predictCase({ payload }: z.infer<typeof caseSchema>) {
  const parsedBill = parseQrBill(payload);
  return {
    isParseable: parsedBill !== null,
    isPayable: parsedBill?.violations.length === 0,
    iban: parsedBill?.bill.iban ?? null,
  };
}

function isPassing(testCase: z.infer<typeof labelledCaseSchema>): boolean {
  const { parseable, violations, fields } = testCase.expected;
  return isDeepStrictEqual(predictCase(testCase), {
    isParseable: parseable,
    isPayable: violations.length === 0,
    iban: fields?.iban.replace(/\s/g, '') ?? null,
  });
}

export const suite: Suite = {
  async predictCases({ filePath }) {
    return readCases(filePath, caseSchema).map(predictCase);
  },

  async scoreCases({ filePath }) {
    const cases = readCases(filePath, labelledCaseSchema);
    const failingCases = cases.filter(testCase => !isPassing(testCase));
    return {
      metrics: { passed: formatShare(cases.length - failingCases.length, cases.length) },
      failures: failingCases.map(
        testCase => `${testCase.id}: ${JSON.stringify(predictCase(testCase))}`,
      ),
    };
  },
};
