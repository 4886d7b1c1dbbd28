export type ChatRoute =
  /** Without conversationId, a new conversation; draftText fills its composer. */
  | {
      name: 'conversation';
      conversationId?: string;
      draftText?: string;
      attachedDocumentId?: string;
    }
  | { name: 'voiceAssistant' };
