// SKELETON
import { z } from 'zod';
import { defineTable } from './defineTable';

export const deadlinesTable = defineTable({
  name: 'deadlines',
  scope: 'user',
  rowSchema: z.object({ id: z.string(), title: z.string() }),
});
