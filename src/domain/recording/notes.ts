import { z } from 'zod';
import { splitFoldedWords } from '../text/foldText';

const taskSchema = z.object({ action: z.string(), owner: z.string(), dueDate: z.string() });

export const notesSchema = z.object({
  summary: z.string(),
  decisions: z.array(z.string()),
  tasks: z.array(taskSchema),
});

export type Notes = z.infer<typeof notesSchema>;

/** Clears each owner and due date that has a word which transcriptText lacks. */
export function removeUnsupportedDetails(notes: Notes, transcriptText: string): Notes {
  const transcriptWords = new Set(splitFoldedWords(transcriptText));
  const keepIfSupported = (detail: string) =>
    splitFoldedWords(detail).every(word => transcriptWords.has(word)) ? detail : '';
  const tasks = notes.tasks.map(({ action, owner, dueDate }) => ({
    action,
    owner: keepIfSupported(owner),
    dueDate: keepIfSupported(dueDate),
  }));
  return { ...notes, tasks };
}

/** Concatenates the notes of consecutive parts, without blank or repeated items. */
export function mergeNotes(partNotes: readonly Notes[]): Notes {
  const decisions = partNotes.flatMap(notes => notes.decisions).filter(hasWords);
  const tasks = partNotes.flatMap(notes => notes.tasks).filter(task => hasWords(task.action));
  return {
    summary: partNotes
      .map(notes => notes.summary)
      .filter(hasWords)
      .join('\n\n'),
    decisions: removeDuplicates(decisions, decision => decision),
    tasks: removeDuplicates(tasks, formatTask),
  };
}

export function formatTask({ action, owner, dueDate }: z.infer<typeof taskSchema>): string {
  const details = [owner, dueDate].filter(hasWords);
  return details.length > 0 ? `${action} (${details.join(', ')})` : action;
}

function hasWords(text: string): boolean {
  return /[\p{L}\d]/u.test(text);
}

function removeDuplicates<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return [
    ...new Map(items.map(item => [splitFoldedWords(getText(item)).join(' '), item])).values(),
  ];
}
