import { TYPE_PATTERNS } from '../../../content/letters/patterns';
import { isAffirmed, isAsserted } from './isAsserted';
import { LETTER_TYPES, type LetterType, type TypePatterns } from './letterTypes';
import type { LetterText, TextSegment } from './parseLetterText';

/** The subject or a statement reaches MIN_SCORE with one topic word; the issuer and topic alone do not. */
const WEIGHTS = {
  subject: 5,
  statement: 5,
  hint: 4,
  remedy: 3,
  issuer: 2,
  laterTitle: 2,
  conflict: -8,
};
const MAX_TOPIC_SCORE = 3;
const MIN_SCORE = 6;

/** "Mahnung vom 3. Mai" above the subject does not make the letter a reminder. */
const EARLIER_LETTER_PATTERN = / (vom|du|del) \d/;
const KNOWN_TYPES = LETTER_TYPES.filter(letterType => letterType !== 'other');

export function classifyLetter(letter: LetterText): LetterType {
  const subjectIndex = findSubjectIndex(letter.headings);
  const candidates = KNOWN_TYPES.map(letterType => ({
    letterType,
    ...scoreType(letter, TYPE_PATTERNS[letterType], subjectIndex),
  }))
    .filter(({ score, topicWordCount }) => score >= MIN_SCORE && topicWordCount > 0)
    .sort(
      (first, second) => second.score - first.score || second.topicWordCount - first.topicWordCount,
    );
  // Decisions and demands often include an invoice, which must not hide their deadline.
  const bestCandidate =
    candidates.find(({ letterType }) => letterType !== 'invoice') ?? candidates[0];
  return bestCandidate?.letterType ?? 'other';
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

function scoreType(
  { headings, sentences }: LetterText,
  patterns: TypePatterns,
  subjectIndex: number,
) {
  const foldedText = sentences.map(sentence => sentence.foldedText).join(' ');
  const titleIndex = headings.findIndex(heading => isAsserted(heading, patterns.title));
  const leadingHeadings = headings
    .slice(0, (titleIndex < 0 ? subjectIndex : titleIndex) + 1)
    .filter(({ text }) => !EARLIER_LETTER_PATTERN.test(text));
  const hasStatement = (pattern?: RegExp) =>
    pattern && sentences.some(sentence => isAsserted(sentence, pattern));
  const topicWordCount = new Set(foldedText.match(new RegExp(patterns.topic, 'g'))).size;
  const evidence = [
    {
      weight: titleIndex <= subjectIndex ? WEIGHTS.subject : WEIGHTS.laterTitle,
      isPresent: titleIndex >= 0,
    },
    { weight: WEIGHTS.statement, isPresent: hasStatement(patterns.statement) },
    {
      weight: WEIGHTS.hint,
      isPresent: !hasStatement(patterns.statement) && hasStatement(patterns.hint),
    },
    { weight: WEIGHTS.remedy, isPresent: patterns.remedy?.test(foldedText) },
    {
      weight: WEIGHTS.issuer,
      isPresent: headings.some(heading => patterns.issuer?.test(heading.foldedText)),
    },
    {
      weight: WEIGHTS.conflict,
      isPresent: leadingHeadings.some(heading => isAffirmed(heading, patterns.conflictingTitle)),
    },
    { weight: WEIGHTS.conflict, isPresent: startsWithConflict(sentences, patterns) },
  ];
  const evidenceScore = evidence.reduce(
    (sum, { weight, isPresent }) => (isPresent ? sum + weight : sum),
    0,
  );
  return { score: evidenceScore + Math.min(topicWordCount, MAX_TOPIC_SCORE), topicWordCount };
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
