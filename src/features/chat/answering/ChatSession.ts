import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ExpertId } from '../../../../content/experts/experts';
import { logError } from '../../../common/logError';
import {
  conversationsTable,
  createMessage,
  type Message,
  queryMessages,
  saveMessages,
  updateMessage,
} from '../../../database/conversations';
import type { Services } from '../../../services/Services';
import type { ResearchServices } from './addOnlineSources';
import { AnswerGenerator, type ChatContext } from './AnswerGenerator';
import { answerQuestion } from './answerQuestion';
import { type Attachment, loadAttachment } from './loadAttachment';
import { createTitle, listExchanges, selectMessagesBefore } from './thread';

export const MESSAGE_PAGE_SIZE = 20;

export type ChatServices = ResearchServices &
  Pick<Services, 'database' | 'languageModel' | 'settings' | 'cryptography'>;

export interface QuestionOptions {
  /** Is removed with all later messages. */
  replacedQuestion?: Message;
  isVoice?: boolean;
}

export interface ChatState {
  expertId: ExpertId;
  /** The loaded end of the thread, oldest first. Unchanged messages keep their identity. */
  messages: Message[];
  isAnswering: boolean;
  /** The last answer is on screen, but storing it failed. */
  hasUnsavedAnswer: boolean;
  attachment: Attachment | null;
  /** The document to attach was deleted or has no text. */
  isAttachmentMissing: boolean;
}

/** One conversation. It does not depend on a screen, so an answer continues when the user leaves. */
export class ChatSession {
  readonly store: StoreApi<ChatState>;
  /** The clock's elapsed real time when the last question was sent. */
  answerStartMs = 0;
  private readonly generator: AnswerGenerator;
  private controller = new AbortController();
  private answerCompletion = Promise.resolve();
  /** Set before the attachment has loaded, so that an early question waits for it. */
  private attachedDocumentId: string | null = null;

  constructor(
    private readonly services: ChatServices,
    readonly conversationId: string,
    initialState: Pick<ChatState, 'expertId' | 'messages'>,
  ) {
    this.store = createStore<ChatState>(() => ({
      ...initialState,
      isAnswering: false,
      hasUnsavedAnswer: false,
      attachment: null,
      isAttachmentMissing: false,
    }));
    this.generator = new AnswerGenerator(services, conversationId, this.createContext());
  }

  selectExpert(expertId: ExpertId): void {
    this.generator.stopPrefill();
    this.store.setState({ expertId });
  }

  /** Replaces the attachment with the current text of a stored document. */
  async attachDocument(documentId: string): Promise<void> {
    const { database, settings } = this.services;
    const previousAttachment = this.store.getState().attachment;
    const { uiLanguage } = settings.store.getState();
    this.attachedDocumentId = documentId;
    const attachment = await loadAttachment(database, documentId, uiLanguage, previousAttachment);
    if (this.attachedDocumentId !== documentId) return;
    if (!attachment) this.attachedDocumentId = null;
    this.store.setState({ attachment, isAttachmentMissing: !attachment });
  }

  detachDocument(): void {
    this.attachedDocumentId = null;
    this.store.setState({ attachment: null, isAttachmentMissing: false });
  }

  async loadEarlierMessages(): Promise<void> {
    const firstSequenceNumber = this.store.getState().messages[0]?.sequenceNumber ?? 0;
    const earlierMessages = await queryMessages(
      this.services.database,
      this.conversationId,
      MESSAGE_PAGE_SIZE,
      firstSequenceNumber,
    );
    const { messages } = this.store.getState();
    if (messages[0]?.sequenceNumber !== firstSequenceNumber) return;
    this.store.setState({ messages: [...earlierMessages, ...messages] });
  }

  /** Evaluates the part of the next prompt that draft, which may be empty, already determines. */
  prefillDraft(draft: string, replacedQuestion?: Message): void {
    if (this.store.getState().isAnswering) return;
    const { generator } = this;
    generator.setContext(this.createContext(replacedQuestion));
    const prefill = draft === '' ? generator.prefillSystemPrompt() : generator.prefillDraft(draft);
    // The user sees the same failure after Send.
    prefill.catch(logError);
  }

  stopPrefill(): void {
    this.generator.stopPrefill();
  }

  /**
   * Stores the question and starts its answer, which then appears in store. Rejects, changing
   * nothing, if the question cannot be stored.
   */
  async sendQuestion(
    text: string,
    { replacedQuestion, isVoice = false }: QuestionOptions = {},
  ): Promise<void> {
    if (this.store.getState().isAnswering) return;
    this.controller = new AbortController();
    this.answerStartMs = this.services.clock.getElapsedRealtimeMs();
    this.store.setState({ isAnswering: true });
    try {
      // The document may have been edited or deleted since it was attached.
      if (this.attachedDocumentId) await this.attachDocument(this.attachedDocumentId);
      else this.store.setState({ isAttachmentMissing: false });
      const earlierMessages = selectMessagesBefore(
        this.store.getState().messages,
        replacedQuestion,
      );
      this.generator.setContext(this.createContext(replacedQuestion));
      const [question, answer] = await this.saveQuestion(text.trim(), replacedQuestion);
      this.store.setState({
        messages: [...earlierMessages, question, answer],
        hasUnsavedAnswer: false,
      });
      this.answerCompletion = this.writeAnswer(question, answer, isVoice);
    } catch (error) {
      this.store.setState({ isAnswering: false });
      throw error;
    }
  }

  /** Resolves when the answer that sendQuestion started has ended, whatever its status. */
  waitForAnswer(): Promise<void> {
    return this.answerCompletion;
  }

  stopAnswer(): void {
    this.controller.abort();
  }

  /** Stores the last answer as it stands. A failure sets hasUnsavedAnswer. */
  async saveAnswer(): Promise<void> {
    try {
      await this.updateLastMessage();
      this.store.setState({ hasUnsavedAnswer: false });
    } catch {
      this.store.setState({ hasUnsavedAnswer: true });
    }
  }

  private async updateLastMessage(): Promise<void> {
    const message = this.store.getState().messages.at(-1);
    if (message) await updateMessage(this.services.database, message);
  }

  private async saveQuestion(
    text: string,
    replacedQuestion?: Message,
  ): Promise<[Message, Message]> {
    const { conversationId, attachedDocumentId } = this;
    const { database, clock, cryptography } = this.services;
    const { expertId, messages, hasUnsavedAnswer } = this.store.getState();
    if (hasUnsavedAnswer) await this.updateLastMessage();

    const createdAt = clock.getTimeMs();
    const sequenceNumber =
      replacedQuestion?.sequenceNumber ?? (messages.at(-1)?.sequenceNumber ?? -1) + 1;
    const createFields = () => ({
      id: cryptography.createUuid(),
      conversationId,
      attachedDocumentId,
      createdAt,
    });
    const newMessages: [Message, Message] = [
      createMessage({ ...createFields(), sequenceNumber, role: 'user', text }),
      createMessage({
        ...createFields(),
        sequenceNumber: sequenceNumber + 1,
        role: 'assistant',
        status: 'pending',
      }),
    ];
    const stored = await database.findRow(conversationsTable, conversationId);
    const isTitleReplaced =
      sequenceNumber === 0 && stored?.title === createTitle(replacedQuestion?.text ?? '');
    const conversation = {
      id: conversationId,
      expertId,
      title: stored && !isTitleReplaced ? stored.title : createTitle(text),
      createdAt: stored?.createdAt ?? createdAt,
      updatedAt: createdAt,
    };
    await saveMessages(database, conversation, newMessages);
    return newMessages;
  }

  private async writeAnswer(question: Message, answer: Message, isVoice: boolean): Promise<void> {
    const { store } = this;
    await answerQuestion(this.generator, this.services, {
      question,
      isVoice,
      userTexts: store
        .getState()
        .messages.flatMap(({ role, text }) => (role === 'user' ? text : [])),
      signal: this.controller.signal,
      updateAnswer: fields =>
        store.setState(({ messages }) => ({
          messages: messages.map(message =>
            message.id === answer.id ? { ...message, ...fields } : message,
          ),
        })),
      saveAnswer: () => this.saveAnswer(),
    });
    store.setState({ isAnswering: false });
  }

  private createContext(replacedQuestion?: Message): ChatContext {
    const { expertId, messages, attachment } = this.store.getState();
    return {
      expertId,
      attachment,
      uiLanguage: this.services.settings.store.getState().uiLanguage,
      exchanges: listExchanges(selectMessagesBefore(messages, replacedQuestion)),
    };
  }
}
