// SKELETON
import { z } from 'zod';
import { defineTable } from './defineTable';

export const calculationsTable = defineTable({
  name: 'calculations',
  scope: 'user',
  rowSchema: z.object({ id: z.string(), createdAt: z.number() }),
});
