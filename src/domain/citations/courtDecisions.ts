/** The official reports in German, French and Italian: "BGE 140 III 244", "ATF 116 Ia 359". */
const REPORT_PATTERN =
  /\b(?:BGE|ATF|DTF)\s*(\d{1,3})\s+(I[ab]|IV|V|I{1,3}),?\s+(?:[Sp]\.\s*)?(\d{1,4})\b/;
/**
 * The Federal Supreme Court's case numbers: "4A_320/2014" and, before 2007, "4C.155/2000". A space
 * is a separator too, except before a year, as in "pillar 3a 2026/2027".
 */
const SUPREME_COURT_PATTERN = /\b(\d{1,2}[A-Z])(?:\\?_|\.| (?!20\d\d))(\d{1,4})\/((?:19|20)\d\d)\b/;
/** The Federal Administrative Court's case numbers: "F-1234/2020". */
const ADMINISTRATIVE_COURT_PATTERN = /\b([A-F])-(\d{1,5})\/(20\d\d)\b/;

const DECISION_PATTERN = new RegExp(
  [REPORT_PATTERN, SUPREME_COURT_PATTERN, ADMINISTRATIVE_COURT_PATTERN]
    .map(pattern => pattern.source)
    .join('|'),
  'gi',
);

/**
 * Returns the federal court decisions that answer cites and none of sourceTexts does, each once and
 * as written. "BGE 140 III 244" equals "ATF 140 III 244".
 */
export function findUnsupportedDecisions(answer: string, sourceTexts: readonly string[]): string[] {
  const sourceDecisions = extractDecisions(sourceTexts.join('\n'));
  return [...extractDecisions(answer)]
    .filter(([key]) => !sourceDecisions.has(key))
    .map(([, citation]) => citation);
}

/** Tells a result of findUnsupportedDecisions from an article id. */
export function isCourtDecision(citation: string): boolean {
  return extractDecisions(citation).size > 0;
}

/** Returns the citations without Markdown escapes, by a key that is equal in every notation. */
function extractDecisions(text: string): Map<string, string> {
  return new Map(
    [...text.matchAll(DECISION_PATTERN)].map(([citation, ...groups]) => [
      groups.filter(Boolean).join(' ').toUpperCase(),
      citation.replace('\\', ''),
    ]),
  );
}
