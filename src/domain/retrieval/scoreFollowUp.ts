import type { EntryScores } from './scoreEntries';
import { selectTopIndexes } from './searchIndex';

/** Limits the previous top score to this multiple of the current one, so a long text cannot dominate. */
const MAX_PREVIOUS_SCORE_RATIO = 2;
/** A follow-up has a subject of its own if its subject words reach this share of its top score. */
const MIN_SUBJECT_SCORE_SHARE = 0.7;

interface FollowUpScores {
  current: EntryScores;
  /** Must not be a weak match. */
  previous: EntryScores;
  /** For the words of the current question that can name a subject. */
  subject: EntryScores;
}

/**
 * Counts an entry's current score only as far as the entry matches the previous question, so that
 * "by when?" finds no deadline of another area of law. If the follow-up has a subject of its own,
 * the best entry for it ranks at least second.
 */
export function scoreFollowUp({ current, previous, subject }: FollowUpScores): number[] {
  const previousWeight = current.isWeakMatch
    ? 1
    : Math.min(1, (MAX_PREVIOUS_SCORE_RATIO * current.topScore) / previous.topScore);
  const scores = previous.scores.map((previousScore, entryIndex) => {
    const relevance = previousScore / previous.topScore;
    return previousWeight * previousScore + relevance * (current.scores[entryIndex] ?? 0);
  });
  const hasOwnSubject =
    !subject.isWeakMatch && subject.topScore >= MIN_SUBJECT_SCORE_SHARE * current.topScore;
  if (!hasOwnSubject) return scores;

  const subjectEntryIndex = subject.scores.indexOf(subject.topScore);
  const [firstScore = 0, secondScore = 0] = selectTopIndexes(scores, 2).map(index => scores[index]);
  const minSubjectScore = (firstScore + secondScore) / 2;
  scores[subjectEntryIndex] = Math.max(scores[subjectEntryIndex] ?? 0, minSubjectScore);
  return scores;
}
