import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import {
  calculateDeadline,
  type DeadlineInput,
} from '../../../src/domain/calculators/calculateDeadline';
import { calculateDefaultInterest } from '../../../src/domain/calculators/calculateDefaultInterest';
import { calculateEmploymentNotice } from '../../../src/domain/calculators/calculateEmploymentNotice';
import { calculateInheritance } from '../../../src/domain/calculators/calculateInheritance';
import {
  calculateLeaseNotice,
  type LeaseNoticeInput,
} from '../../../src/domain/calculators/calculateLeaseNotice';
import { calculateLimitation } from '../../../src/domain/calculators/calculateLimitation';
import { calculateRentChange } from '../../../src/domain/calculators/calculateRentChange';
import { calculateRentIncreaseTiming } from '../../../src/domain/calculators/calculateRentIncreaseTiming';
import { calculateSalaryContinuation } from '../../../src/domain/calculators/calculateSalaryContinuation';
import { CALCULATOR_IDS, type CalculatorId } from '../../../src/domain/calculators/catalog';
import { formatShare, type Suite } from '../Suite';

/** A case may name an agreed notice period or a stated end date as employmentNotice does. */
const CALCULATORS: Record<CalculatorId, (input: never) => object> = {
  deadline: (input: DeadlineInput & { statedEndDate?: string }) =>
    calculateDeadline({ eventDate: input.statedEndDate, ...input }),
  leaseNotice: (input: LeaseNoticeInput & { contractualNoticeMonths?: number }) =>
    calculateLeaseNotice({ noticeMonths: input.contractualNoticeMonths, ...input }),
  employmentNotice: calculateEmploymentNotice,
  salaryContinuation: calculateSalaryContinuation,
  rentChange: calculateRentChange,
  rentIncreaseTiming: calculateRentIncreaseTiming,
  defaultInterest: calculateDefaultInterest,
  limitation: calculateLimitation,
  inheritance: calculateInheritance,
};

const caseSchema = z.object({
  id: z.string().optional(),
  calculator: z.enum(CALCULATOR_IDS),
  description: z.string().optional(),
  input: z.record(z.string(), z.unknown()),
  expected: z.record(z.string(), z.unknown()).optional(),
});

export type CalculatorCase = z.infer<typeof caseSchema>;

export function readCalculatorCases(filePath: string): CalculatorCase[] {
  return z.object({ cases: z.array(caseSchema) }).parse(JSON.parse(readFileSync(filePath, 'utf8')))
    .cases;
}

/** A null input counts as omitted. The input is otherwise trusted to have its calculator's shape. */
export function predictCase({ calculator, input }: CalculatorCase): Record<string, unknown> {
  const presentInput = Object.fromEntries(
    Object.entries(input).filter(([, value]) => value !== null),
  );
  return { ...CALCULATORS[calculator](presentInput as never) };
}

function listMismatches(calculatorCase: CalculatorCase): string[] {
  if (!calculatorCase.expected) return ['expected is missing'];
  const prediction = predictCase(calculatorCase);
  return Object.entries(calculatorCase.expected)
    .filter(([key, expected]) => !isDeepStrictEqual(prediction[key], expected))
    .map(
      ([key, expected]) =>
        `${key}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(prediction[key])}`,
    );
}

export const suite: Suite = {
  predictCases: async ({ filePath }) => readCalculatorCases(filePath).map(predictCase),
  async scoreCases({ filePath }) {
    const cases = readCalculatorCases(filePath);
    const failures = cases.flatMap(calculatorCase => {
      const mismatches = listMismatches(calculatorCase);
      return mismatches.length > 0 ? `${calculatorCase.id}: ${mismatches.join('; ')}` : [];
    });
    return {
      metrics: { passed: formatShare(cases.length - failures.length, cases.length) },
      failures,
    };
  },
};
