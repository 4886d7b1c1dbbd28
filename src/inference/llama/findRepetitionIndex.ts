const MAX_PERIOD_LENGTH = 600;
const MIN_REPETITION_COUNT = 4;
/** Shorter runs are normal in table rules, signature lines and columns of equal values. */
const MIN_RUN_LENGTH = 400;

/** If text ends in a loop, returns the index at which its first repetition starts, else null. */
export function findRepetitionIndex(text: string): number | null {
  for (let periodLength = 1; periodLength <= MAX_PERIOD_LENGTH; periodLength += 1) {
    let index = text.length;
    while (index > periodLength && text[index - 1] === text[index - 1 - periodLength]) index -= 1;
    const runLength = text.length - index + periodLength;
    if (runLength >= Math.max(MIN_RUN_LENGTH, MIN_REPETITION_COUNT * periodLength)) return index;
  }
  return null;
}
