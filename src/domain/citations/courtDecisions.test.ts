import fc from 'fast-check';
import { findUnsupportedDecisions, isCourtDecision } from './courtDecisions';

const DECISIONS = [
  'BGE 140 III 244',
  'ATF 116 Ia 359',
  'DTF 141 IV 1',
  'BGE 125 V S. 351',
  '4A_320/2014',
  '4A 320/2014',
  '4C.155/2000',
  'F-1234/2020',
];

describe('findUnsupportedDecisions', () => {
  test.each(DECISIONS)('lists "%s" as written', decision => {
    expect(findUnsupportedDecisions(`Siehe (${decision} E. 4.1).`, [])).toEqual([decision]);
  });

  test('removes the Markdown escape from a case number', () => {
    expect(findUnsupportedDecisions('4A\\_320/2014', [])).toEqual(['4A_320/2014']);
  });

  test('lists a repeated decision once', () => {
    expect(findUnsupportedDecisions('BGE 140 III 244, ATF 140 III 244', [])).toHaveLength(1);
  });

  test.each([
    ['ATF 140 III 244', 'BGE 140 III 244'],
    ['4A_320/2014', '4a 320/2014'],
  ])('accepts "%s" if a source has "%s"', (answer, sourceText) => {
    expect(findUnsupportedDecisions(answer, [sourceText])).toEqual([]);
  });

  test("lists a decision whose page is a prefix of the source's", () => {
    expect(findUnsupportedDecisions('BGE 140 III 24', ['BGE 140 III 244'])).toHaveLength(1);
  });

  test.each(['Art. 269d OR', 'Rechnung 320/2014', 'Verordnung 883/2004', 'Säule 3a 2026/2027'])(
    'finds no decision in "%s"',
    answer => {
      expect(findUnsupportedDecisions(answer, [])).toEqual([]);
    },
  );

  test('lists a decision in any surrounding text', () => {
    const text = fc.string({ unit: 'binary' });
    fc.assert(
      fc.property(text, fc.constantFrom(...DECISIONS), text, (prefix, decision, suffix) => {
        expect(findUnsupportedDecisions(`${prefix} ${decision} ${suffix}`, [])).toContain(decision);
      }),
    );
  });
});

describe('isCourtDecision', () => {
  test.each(DECISIONS)('is true for "%s"', decision => {
    expect(isCourtDecision(decision)).toBe(true);
  });

  test('is false for an article id', () => {
    expect(isCourtDecision('ArGV 1 60')).toBe(false);
  });
});
