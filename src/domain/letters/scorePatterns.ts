import { TYPE_PATTERNS } from '../../../content/letters/patterns';
import { isAffirmed, isAsserted } from './isAsserted';
import { LETTER_TYPES, type LetterType, type TypePatterns } from './letterTypes';
import type { LetterText, TextSegment } from './parseLetterText';

const WEIGHTS = {
  subject: 5,
  statement: 5,
  hint: 4,
  remedy: 3,
  issuer: 2,
  laterTitle: 2,
  deniedOrThreatened: -2,
  conflict: -10,
};
const MAX_TOPIC_SCORE = 3;

/** "Mahnung vom 3. Mai" or "nach Mahnung" in a heading does not make the letter a reminder. */
const EARLIER_LETTER_PATTERN = / (vom|du|del) \d| (nach|trotz|après|malgré|dopo) (?!Art)/;
const KNOWN_TYPES = LETTER_TYPES.filter(letterType => letterType !== 'other');

/** Returns the score of each type's patterns. `other` has no patterns and no entry. */
export function scorePatterns(letter: LetterText): Map<LetterType, number> {
  const subjectIndex = findSubjectIndex(letter.headings);
  return new Map(
    KNOWN_TYPES.map(type => [type, scoreType(letter, TYPE_PATTERNS[type], subjectIndex)]),
  );
}

/** The first heading that names a type is the subject. Later ones refer to other documents. */
function findSubjectIndex(headings: TextSegment[]): number {
  // A debt collector's title is the firm's name, which also appears as a creditor.
  const titles = KNOWN_TYPES.filter(type => type !== 'debt-collector-demand').map(
    type => TYPE_PATTERNS[type].title,
  );
  const index = headings.findIndex(heading => titles.some(title => isAsserted(heading, title)));
  return index < 0 ? headings.length : index;
}

function scoreType(letter: LetterText, patterns: TypePatterns, subjectIndex: number): number {
  const { headings, sentences } = letter;
  const foldedText = sentences.map(sentence => sentence.foldedText).join(' ');
  const topicWordCount = new Set(foldedText.match(new RegExp(patterns.topic, 'g'))).size;
  if (topicWordCount === 0) return 0;

  const titleIndex = headings.findIndex(heading => isAsserted(heading, patterns.title));
  const actScore = scoreTitle(titleIndex, subjectIndex) + scoreStatements(sentences, patterns);
  const isOnlyDeniedOrThreatened =
    actScore === 0 &&
    patterns.title.test(foldedText) &&
    !sentences.some(sentence => isAsserted(sentence, patterns.title));
  if (isOnlyDeniedOrThreatened) return WEIGHTS.deniedOrThreatened;

  const leadingHeadings = headings.slice(0, (titleIndex < 0 ? subjectIndex : titleIndex) + 1);
  const hasIssuer = headings.some(heading => patterns.issuer?.test(heading.foldedText));
  return (
    actScore +
    Math.min(topicWordCount, MAX_TOPIC_SCORE) +
    (hasIssuer ? WEIGHTS.issuer : 0) +
    (patterns.remedy?.test(foldedText) ? WEIGHTS.remedy : 0) +
    (hasConflictingTitle(leadingHeadings, patterns) ? WEIGHTS.conflict : 0) +
    (startsWithConflict(sentences, patterns) ? WEIGHTS.conflict : 0)
  );
}

function scoreTitle(titleIndex: number, subjectIndex: number): number {
  if (titleIndex < 0) return 0;
  return titleIndex <= subjectIndex ? WEIGHTS.subject : WEIGHTS.laterTitle;
}

function scoreStatements(
  sentences: TextSegment[],
  { statement, hint, selfReference }: TypePatterns,
): number {
  if (sentences.some(sentence => isAsserted(sentence, statement))) return WEIGHTS.statement;
  const hasHint = sentences.some(
    sentence => (hint && isAsserted(sentence, hint)) || selfReference?.test(sentence.foldedText),
  );
  return hasHint ? WEIGHTS.hint : 0;
}

function hasConflictingTitle(headings: TextSegment[], { conflictingTitle }: TypePatterns): boolean {
  return headings.some(
    heading => isAffirmed(heading, conflictingTitle) && !EARLIER_LETTER_PATTERN.test(heading.text),
  );
}

/** A conflicting statement after the act itself is an aside, and does not count. */
function startsWithConflict(
  sentences: TextSegment[],
  { statement, hint, conflictingStatement }: TypePatterns,
): boolean {
  if (!conflictingStatement) return false;
  const firstSentence = sentences.find(sentence =>
    [conflictingStatement, statement, hint].some(
      pattern => pattern && isAsserted(sentence, pattern),
    ),
  );
  return firstSentence !== undefined && isAsserted(firstSentence, conflictingStatement);
}
