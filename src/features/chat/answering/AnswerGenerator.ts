import type { ExpertId } from '../../../../content/experts/experts';
import { toCalendarDate } from '../../../domain/calendarDate';
import type { Language } from '../../../domain/language';
import type { GenerationResult, LanguageModel } from '../../../inference/LanguageModel';
import { waitUnlessAborted } from '../../../inference/waitUnlessAborted';
import type { LawLibrary } from '../../../law/createLawLibrary';
import type { Clock } from '../../../ports/Clock';
import {
  type AnsweredTurn,
  buildMessages,
  buildSystemPrompt,
  type Passage,
  selectNewPassages,
} from './buildPrompt';
import { DraftPrefiller } from './DraftPrefiller';
import { findDocumentSources } from './findDocumentSources';
import { findSources, type Sources } from './findSources';
import { fitHistory } from './fitHistory';
import type { Attachment } from './loadAttachment';

const MAX_OUTPUT_TOKEN_COUNT = 1200;
/** Low, to stay close to the sources, but above 0, so that a retry gives another wording. */
const TEMPERATURE = 0.3;
const VOICE_NOTE = 'The answer is read aloud: use at most 80 words, and no lists or tables.';

export interface AnswerDependencies {
  languageModel: LanguageModel;
  lawLibrary: LawLibrary;
  clock: Pick<Clock, 'getTimeMs'>;
}

export type Exchange = Pick<AnsweredTurn, 'questionId' | 'question' | 'answer'>;

/** The conversation that the next question continues. */
export interface ChatContext {
  expertId: ExpertId;
  uiLanguage: Language;
  exchanges: readonly Exchange[];
  attachment?: Attachment | null;
}

export interface AnswerRequest {
  questionId: string;
  question: string;
  sources: Sources;
  isVoice?: boolean;
  signal: AbortSignal;
  onText?: (text: string) => void;
}

/** Writes the answers of one conversation, and keeps its prompt append-only between them. */
export class AnswerGenerator {
  /** The earlier turns as the model saw them. Passages are never stored, like the KV cache. */
  private history: AnsweredTurn[] = [];
  private prefiller = this.createPrefiller();

  constructor(
    private readonly dependencies: AnswerDependencies,
    private readonly conversationId: string,
    private context: ChatContext,
  ) {
    this.setContext(context);
  }

  setContext(context: ChatContext): void {
    const lastQuestionId = context.exchanges.at(-1)?.questionId;
    const turnCount = this.history.findIndex(turn => turn.questionId === lastQuestionId) + 1;
    // The labels of another document's passages would be mistaken for those of the new one.
    const hasSameAttachment = context.attachment === this.context.attachment;
    this.context = context;
    this.history =
      turnCount > 0 && hasSameAttachment
        ? this.history.slice(0, turnCount)
        : context.exchanges.map(exchange => ({ ...exchange, passages: [], notes: [] }));
  }

  getPreviousQuestion(): string | undefined {
    return this.context.exchanges.at(-1)?.question;
  }

  findSources(question: string): Promise<Sources> {
    const { expertId, uiLanguage, attachment } = this.context;
    const query = { question, previousQuestion: this.getPreviousQuestion(), uiLanguage };
    if (!attachment) return findSources(this.dependencies.lawLibrary, expertId, query);
    const systemPrompt = this.getSystemPrompt();
    return findDocumentSources(this.dependencies, { attachment, expertId, systemPrompt, query });
  }

  /** Leaves the history out, since a conversation is often opened only to be read. */
  prefillSystemPrompt(): Promise<void> {
    return this.prefillPassages([], [], this.prefiller.signal);
  }

  /** Call with each change of the typed or dictated question. */
  prefillDraft(draft: string): Promise<void> {
    return this.prefiller.updateDraft(draft);
  }

  stopPrefill(): void {
    this.prefiller.stopPrefill();
    this.prefiller = this.createPrefiller();
  }

  async generateAnswer(request: AnswerRequest): Promise<GenerationResult> {
    const { questionId, question, sources, isVoice, signal, onText } = request;
    const { languageModel } = this.dependencies;
    const passages = this.prefiller.orderPassages(sources.passages);
    const notes = isVoice ? [VOICE_NOTE, ...sources.notes] : sources.notes;
    const turn = { passages, question, notes };
    this.stopPrefill();

    const systemPrompt = this.getSystemPrompt();
    const history = await waitUnlessAborted(
      fitHistory(languageModel, systemPrompt, this.history, turn),
      signal,
    );
    if (!history) return { text: '', finishReason: 'stopped' };
    const result = await languageModel.generateText({
      messages: buildMessages(systemPrompt, history, turn),
      maxOutputTokenCount: MAX_OUTPUT_TOKEN_COUNT,
      temperature: TEMPERATURE,
      cacheKey: this.conversationId,
      signal,
      onText,
    });
    this.history = [...history, { ...turn, questionId, answer: result.text }];
    return result;
  }

  private createPrefiller(): DraftPrefiller {
    return new DraftPrefiller({
      findPassages: draft => this.findDraftPassages(draft),
      prefillPassages: (passages, signal) => this.prefillPassages(this.history, passages, signal),
    });
  }

  /** Also shortens the history if needed, so that its new form is evaluated before Send. */
  private async findDraftPassages(question: string): Promise<Passage[]> {
    const { history, dependencies } = this;
    const { passages, notes } = await this.findSources(question);
    const turn = { passages, question, notes };
    const fittedHistory = await fitHistory(
      dependencies.languageModel,
      this.getSystemPrompt(),
      history,
      turn,
    );
    // An oversized draft, which leaves no room for any turn, must not erase the history.
    if (this.history === history && fittedHistory.length > 0) this.history = fittedHistory;
    return selectNewPassages(passages, this.history);
  }

  private async prefillPassages(history: AnsweredTurn[], passages: Passage[], signal: AbortSignal) {
    const turn = { passages, question: '', notes: [] };
    const messages = buildMessages(this.getSystemPrompt(), history, turn);
    await this.dependencies.languageModel.prefillPrompt({
      messages,
      signal,
      cacheKey: this.conversationId,
    });
  }

  private getSystemPrompt(): string {
    const currentDate = toCalendarDate(this.dependencies.clock.getTimeMs());
    return buildSystemPrompt(this.context.expertId, currentDate);
  }
}
