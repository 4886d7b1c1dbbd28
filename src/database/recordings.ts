// SKELETON
import { z } from 'zod';
import { defineTable } from './defineTable';

export const recordingsTable = defineTable({
  name: 'recordings',
  scope: 'user',
  rowSchema: z.object({ id: z.string(), filePath: z.string() }),
});
