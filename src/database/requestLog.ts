// SKELETON
import { z } from 'zod';
import { defineTable } from './defineTable';

export const requestLogTable = defineTable({
  name: 'request_log',
  scope: 'user',
  rowSchema: z.object({ id: z.string(), host: z.string() }),
});
