import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { parseForm } from '../../../src/domain/forms/parseForm';
import { analyzeLetter } from '../../../src/domain/letters/analyzeLetter';
import {
  getLetterDeadline,
  LETTER_FIELDS,
  suggestInputs,
} from '../../../src/features/letters/letterForm';
import { formatShare, type Suite } from '../Suite';

const predictionSchema = z.object({ letterType: z.string(), deadlineDate: z.string().nullable() });
const caseSchema = z.object({ text: z.string() });
const labelledCaseSchema = caseSchema.extend({ id: z.coerce.string(), expected: predictionSchema });

type Prediction = z.infer<typeof predictionSchema>;

function readCases<Case>(filePath: string, schema: z.ZodType<Case>): Case[] {
  const fileSchema = z.object({ letters: z.array(schema) });
  return fileSchema.parse(JSON.parse(readFileSync(filePath, 'utf8'))).letters;
}

/**
 * Returns the result of accepting every suggested input. For a summary dismissal, where the app
 * advises protesting at once, deadlineDate is the day of the notice.
 */
export function predictLetter(text: string): Prediction {
  const analysis = analyzeLetter(text);
  const { values } = parseForm({ fields: LETTER_FIELDS }, suggestInputs(analysis));
  const result = values && getLetterDeadline(analysis, values)?.result;
  return {
    letterType: analysis.letterType,
    deadlineDate: result?.status === 'valid' ? result.recommendedDate : null,
  };
}

/** A missing deadline counts as too late. */
function isTooLate(predicted: Prediction, expected: Prediction): boolean {
  if (expected.deadlineDate === null) return false;
  return predicted.deadlineDate === null || predicted.deadlineDate > expected.deadlineDate;
}

export const suite: Suite = {
  async predictCases({ filePath }) {
    return readCases(filePath, caseSchema).map(({ text }) => predictLetter(text));
  },

  async scoreCases({ filePath }) {
    const results = readCases(filePath, labelledCaseSchema).map(({ id, text, expected }) => {
      const predicted = predictLetter(text);
      const { alternativeType } = analyzeLetter(text);
      return {
        hasAlternative: alternativeType !== undefined,
        offersCorrectType: [predicted.letterType, alternativeType].includes(expected.letterType),
        hasCorrectType: predicted.letterType === expected.letterType,
        hasExactDeadline: predicted.deadlineDate === expected.deadlineDate,
        isTooLate: isTooLate(predicted, expected),
        description: `${id}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(predicted)}`,
      };
    });
    return {
      metrics: {
        'correct types': formatShare(
          results.filter(result => result.hasCorrectType).length,
          results.length,
        ),
        'letters with a second suggested type': results.filter(result => result.hasAlternative)
          .length,
        'correct type among the suggested': formatShare(
          results.filter(result => result.offersCorrectType).length,
          results.length,
        ),
        'exact deadlines': formatShare(
          results.filter(result => result.hasExactDeadline).length,
          results.length,
        ),
        'late or missing deadlines': results.filter(result => result.isTooLate).length,
      },
      failures: results
        .filter(result => !result.hasCorrectType || !result.hasExactDeadline)
        .map(result => result.description),
    };
  },
};
