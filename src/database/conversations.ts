// SKELETON
import { z } from 'zod';
import { defineTable } from './defineTable';

export const conversationsTable = defineTable({
  name: 'conversations',
  scope: 'user',
  rowSchema: z.object({ id: z.string(), title: z.string() }),
});

export const messagesTable = defineTable({
  name: 'messages',
  scope: 'user',
  rowSchema: z.object({ id: z.string(), conversationId: z.string() }),
});

export async function stopInterruptedMessages(_database: unknown): Promise<void> {}
