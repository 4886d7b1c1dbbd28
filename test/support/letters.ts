import { letters } from '../data/letters.json';

export function getLetterText(letterId: string): string {
  const letter = letters.find(({ id }) => id === letterId);
  if (!letter) throw new Error(`test/data/letters.json has no letter with id=${letterId}`);
  return letter.text;
}
