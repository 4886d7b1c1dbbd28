import { z } from 'zod';
import { type Citation, extractCitations } from '../../../src/domain/citations/extractCitations';
import { formatShare, readJsonLines, type Suite } from '../Suite';

const caseSchema = z.object({ text: z.string() });
const labelledCaseSchema = caseSchema.extend({
  expected: z.array(
    z.object({ act: z.string().nullable(), article: z.string(), paragraph: z.string().nullable() }),
  ),
});

/** Returns a text that is equal for two lists with the same citations in any order. */
function formatCitationSet(citations: readonly Citation[]): string {
  const keys = citations.map(({ act, article, paragraph }) => `${act}|${article}|${paragraph}`);
  return `[${[...new Set(keys)].sort().join(', ')}]`;
}

export const suite: Suite = {
  async predictCases({ filePath }) {
    const cases = z.array(caseSchema).parse(readJsonLines(filePath));
    return cases.map(({ text }) => ({ citations: extractCitations(text) }));
  },

  async scoreCases({ filePath }) {
    const cases = z.array(labelledCaseSchema).parse(readJsonLines(filePath));
    const failures = cases.flatMap(({ text, expected }) => {
      const actualSet = formatCitationSet(extractCitations(text));
      const expectedSet = formatCitationSet(expected);
      return actualSet === expectedSet
        ? []
        : `${text}: expected ${expectedSet}, received ${actualSet}`;
    });
    return {
      metrics: { passed: formatShare(cases.length - failures.length, cases.length) },
      failures,
    };
  },
};
