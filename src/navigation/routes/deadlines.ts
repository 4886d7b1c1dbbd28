import type { SavedDeadline } from '../../database/deadlines';

export type DeadlinesRoute =
  | { name: 'deadlines' }
  /** Without deadline, adds a new one. */
  | { name: 'deadlineEditor'; deadline?: SavedDeadline };
