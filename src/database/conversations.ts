import { Q } from '@nozbe/watermelondb';
import { z } from 'zod';
import { researchNoteSchema } from '../domain/research/researchNote';
import { foldText, splitFoldedWords } from '../domain/text/foldText';
import type { AppDatabase } from './AppDatabase';
import { deleteRows, saveRows, updateRow } from './changes';
import { defineTable } from './defineTable';

/** Bounds the SQL expression when a whole paragraph is pasted into the search field. */
const MAX_SEARCH_TERM_COUNT = 12;
const SEARCH_PAGE_SIZE = 50;

const conversationSchema = z.object({
  id: z.string(),
  expertId: z.string(),
  title: z.string(),
  /** The folded title. */
  searchText: z.string(),
  createdAt: z.number(),
  updatedAt: z.number(),
});

/**
 * `changed-text`: an article's official text differs from the one that its summary was checked
 * against. `outdated-text`: a newer version than the app's text applies.
 */
export const VERSION_CODES = ['changed-text', 'outdated-text'] as const;

export type VersionCode = (typeof VERSION_CODES)[number];

const answerNoteSchema = researchNoteSchema.or(
  z.object({ code: z.enum(VERSION_CODES), articleIds: z.array(z.string()) }),
);

export type AnswerNote = z.infer<typeof answerNoteSchema>;

const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** Orders a conversation's messages. createdAt cannot, because the user can set the clock. */
  sequenceNumber: z.number(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** The folded text. */
  searchText: z.string(),
  /** The articles that retrieval found for this answer, best first, as in "OR 336c". */
  retrievedArticleIds: z.array(z.string()),
  isWeakMatch: z.boolean(),
  citations: z.array(z.string()),
  unverifiedCitations: z.array(z.string()),
  unsupportedFigures: z.array(z.string()),
  sources: z.array(z.object({ title: z.string(), url: z.string() })),
  researchNotes: z.array(answerNoteSchema),
  /** The document that was attached when the message was sent. */
  attachedDocumentId: z.string().nullable(),
  /** Set if the model received only a part of that document. */
  documentExcerpts: z.object({ title: z.string(), pageNumbers: z.array(z.number()) }).nullable(),
  status: z.enum(['pending', 'streaming', 'done', 'stopped', 'error']),
  /** Why the answer is incomplete or missing, unless it was stopped. */
  failureCode: z
    .enum(['length', 'repetition', 'model-load-failed', 'prompt-too-long', 'unexpected'])
    .nullable(),
  createdAt: z.number(),
});

export const conversationsTable = defineTable({
  name: 'conversations',
  scope: 'user',
  rowSchema: conversationSchema,
  indexedFields: ['updatedAt'],
});

export const messagesTable = defineTable({
  name: 'messages',
  scope: 'user',
  rowSchema: messageSchema,
  indexedFields: ['conversationId', 'status'],
});

export type Conversation = Omit<z.infer<typeof conversationSchema>, 'searchText'>;
export type Message = Omit<z.infer<typeof messageSchema>, 'searchText'>;
type RequiredMessageField = 'id' | 'conversationId' | 'sequenceNumber' | 'role' | 'createdAt';

/** Returns a finished message without text or findings, overridden by fields. */
export function createMessage(
  fields: Pick<Message, RequiredMessageField> & Partial<Message>,
): Message {
  return {
    text: '',
    retrievedArticleIds: [],
    isWeakMatch: false,
    citations: [],
    unverifiedCitations: [],
    unsupportedFigures: [],
    sources: [],
    researchNotes: [],
    attachedDocumentId: null,
    documentExcerpts: null,
    status: 'done',
    failureCode: null,
    ...fields,
  };
}

/** Returns the online sources of an answer as plain text. */
export function listSourceLines({ sources }: Message): string[] {
  return sources.map(({ title, url }) => `${title}: ${url}`);
}

/**
 * Stores conversation and messages in one transaction. messages replace the stored ones from
 * their first sequenceNumber on, which is how a question is edited or retried.
 */
export async function saveMessages(
  database: AppDatabase,
  conversation: Conversation,
  messages: readonly [Message, ...Message[]],
): Promise<void> {
  const replacedIds = await database.findIds(
    messagesTable,
    Q.where('conversation_id', conversation.id),
    Q.where('sequence_number', Q.gte(messages[0].sequenceNumber)),
  );
  await database.applyChanges(
    saveRows(conversationsTable, [{ ...conversation, searchText: foldText(conversation.title) }]),
    deleteRows(messagesTable, Q.where('id', Q.oneOf(replacedIds))),
    saveRows(
      messagesTable,
      messages.map(message => ({ ...message, searchText: foldText(message.text) })),
    ),
  );
  if (replacedIds.length > 0) await database.purgeDeletedRows();
}

/** Overwrites a stored message. A deleted message stays deleted. */
export function updateMessage(database: AppDatabase, { id, ...fields }: Message): Promise<void> {
  return database.applyChanges(
    updateRow(messagesTable, id, { ...fields, searchText: foldText(fields.text) }),
  );
}

/** Returns the last limit messages of a conversation, oldest first. */
export async function queryMessages(
  database: AppDatabase,
  conversationId: string,
  limit: number,
  beforeSequenceNumber = Number.MAX_SAFE_INTEGER,
): Promise<Message[]> {
  const messages = await database.findRows(
    messagesTable,
    Q.where('conversation_id', conversationId),
    Q.where('sequence_number', Q.lt(beforeSequenceNumber)),
    Q.sortBy('sequence_number', Q.desc),
    Q.take(limit),
  );
  return messages.reverse();
}

/** Returns the newest conversations whose title, or one of whose messages, has every word. */
export async function queryConversations(
  database: AppDatabase,
  { searchText = '', limit }: { searchText?: string; limit: number },
): Promise<Conversation[]> {
  const order = [Q.sortBy('updated_at', Q.desc), Q.take(limit)];
  const termClauses = splitFoldedWords(searchText)
    .slice(0, MAX_SEARCH_TERM_COUNT)
    .map(term => Q.where('search_text', Q.like(`%${term}%`)));
  if (termClauses.length === 0) return database.findRows(conversationsTable, ...order);

  const ids = await findConversationIdsByMessage(database, termClauses, limit);
  const filter = Q.or(Q.and(...termClauses), Q.where('id', Q.oneOf(ids)));
  return database.findRows(conversationsTable, filter, ...order);
}

/** Reads in pages that skip known conversations, so that a common word loads few messages. */
async function findConversationIdsByMessage(
  database: AppDatabase,
  clauses: Q.Clause[],
  limit: number,
): Promise<string[]> {
  const ids = new Set<string>();
  while (ids.size < limit) {
    const messages = await database.findRows(
      messagesTable,
      ...clauses,
      Q.where('conversation_id', Q.notIn([...ids])),
      Q.sortBy('created_at', Q.desc),
      Q.take(SEARCH_PAGE_SIZE),
    );
    if (messages.length === 0) break;
    for (const message of messages) ids.add(message.conversationId);
  }
  return [...ids];
}

export function renameConversation(
  database: AppDatabase,
  conversationId: string,
  title: string,
): Promise<void> {
  return database.applyChanges(
    updateRow(conversationsTable, conversationId, { title, searchText: foldText(title) }),
  );
}

export async function deleteConversation(
  database: AppDatabase,
  conversationId: string,
): Promise<void> {
  await database.applyChanges(
    deleteRows(conversationsTable, Q.where('id', conversationId)),
    deleteRows(messagesTable, Q.where('conversation_id', conversationId)),
  );
  await database.purgeDeletedRows();
}

/** Runs at launch: an answer that was being written when the app was killed keeps its text. */
export async function stopInterruptedMessages(database: AppDatabase): Promise<void> {
  const ids = await database.findIds(
    messagesTable,
    Q.where('status', Q.oneOf(['pending', 'streaming'])),
  );
  if (ids.length === 0) return;
  try {
    await database.applyChanges(
      ...ids.map(id => updateRow(messagesTable, id, { status: 'stopped' })),
    );
  } catch {
    // A full disk must not prevent the launch. The thread shows such an answer as stopped anyway.
    console.warn(`Could not set status=stopped on messageCount=${ids.length}`);
  }
}
