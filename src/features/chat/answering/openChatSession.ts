import { parseExpertId } from '../../../../content/experts/experts';
import { conversationsTable, queryMessages } from '../../../database/conversations';
import { type ChatServices, ChatSession, MESSAGE_PAGE_SIZE } from './ChatSession';

/** The sessions that are writing an answer, by conversation id, for each launch of the app. */
const answeringSessions = new WeakMap<ChatServices, Map<string, ChatSession>>();

/** Opens a stored conversation, joining its answer in progress, or a new one without an id. */
export async function openChatSession(
  services: ChatServices,
  conversationId = services.cryptography.createUuid(),
  attachedDocumentId?: string,
): Promise<ChatSession> {
  const sessionsById = answeringSessions.get(services) ?? new Map<string, ChatSession>();
  answeringSessions.set(services, sessionsById);
  const answeringSession = sessionsById.get(conversationId);
  if (answeringSession) return answeringSession;

  const [conversation, messages] = await Promise.all([
    services.database.findRow(conversationsTable, conversationId),
    queryMessages(services.database, conversationId, MESSAGE_PAGE_SIZE),
  ]);
  const expertId = parseExpertId(conversation?.expertId);
  const session = new ChatSession(services, conversationId, { expertId, messages });
  session.store.subscribe(({ isAnswering, hasUnsavedAnswer }) => {
    if (isAnswering || hasUnsavedAnswer) sessionsById.set(conversationId, session);
    else sessionsById.delete(conversationId);
  });
  const documentId = attachedDocumentId ?? messages.at(-1)?.attachedDocumentId;
  if (documentId) await session.attachDocument(documentId);
  return session;
}

export function stopConversationAnswer(services: ChatServices, conversationId: string): void {
  answeringSessions.get(services)?.get(conversationId)?.stopAnswer();
}
