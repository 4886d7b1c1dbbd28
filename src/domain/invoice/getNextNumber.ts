interface NumberingInput {
  /** The number of the newest document; empty if there is none. */
  lastNumber: string;
  /** The four-digit year of that document's date. */
  lastYear: string;
  currentYear: string;
  usedNumbers: ReadonlySet<string>;
}

/** Continues the user's own pattern. A number that contains its year restarts in a new year. */
export function getNextNumber({
  lastNumber,
  lastYear,
  currentYear,
  usedNumbers,
}: NumberingInput): string {
  const parts = lastNumber.split(/(\d+)/);
  const digitIndexes = parts.flatMap((part, index) => (/\d/.test(part) ? [index] : []));
  // A single group of digits is the counter, even if it equals the year.
  const yearIndex = digitIndexes.length > 1 ? parts.indexOf(lastYear) : -1;
  const counterIndex = digitIndexes.filter(index => index !== yearIndex).at(-1);
  if (counterIndex === undefined) {
    return getNextNumber({
      lastNumber: `${currentYear}-000`,
      lastYear: currentYear,
      currentYear,
      usedNumbers,
    });
  }

  const lastCounter = parts[counterIndex] ?? '';
  const startsNewYear = yearIndex !== -1 && lastYear < currentYear;
  if (startsNewYear) parts[yearIndex] = currentYear;
  let counter = startsNewYear ? 0n : BigInt(lastCounter);
  do {
    counter += 1n;
    parts[counterIndex] = String(counter).padStart(lastCounter.length, '0');
  } while (usedNumbers.has(parts.join('')));
  return parts.join('');
}
