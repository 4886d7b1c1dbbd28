import { includesPassage, type Passage } from './buildPrompt';

/** A shorter draft rarely retrieves the final passages. */
const MIN_DRAFT_LENGTH = 16;
/** About 30 tokens: the most that is evaluated in vain after the draft changes or is sent. */
export const STEP_LENGTH = 100;
/** Bounds the battery use of a question that is edited for a long time. */
export const MAX_STEP_COUNT = 72;

export interface PrefillActions {
  /** Returns the passages that draft would add to the prompt, best first. */
  findPassages(draft: string): Promise<Passage[]>;
  /** Evaluates the prompt up to the end of passages. */
  prefillPassages(passages: Passage[], signal: AbortSignal): Promise<void>;
}

/** Evaluates the passages that one question is likely to need, in steps, while it is typed. */
export class DraftPrefiller {
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;
  private draft = '';
  private isRunning = false;
  private prefilledPassages: Passage[] = [];
  /** How much of the last prefilled passage's text is evaluated. */
  private prefilledLength = 0;
  private stepCount = 0;

  constructor(private readonly actions: PrefillActions) {}

  async updateDraft(draft: string): Promise<void> {
    this.draft = draft;
    if (this.isRunning || this.signal.aborted) return;
    this.isRunning = true;
    try {
      let isUpToDate = false;
      while (!isUpToDate) isUpToDate = await this.prefillCurrentDraft();
    } catch (error) {
      // Otherwise each keystroke would retry a model load that fails.
      this.stopPrefill();
      throw error;
    } finally {
      this.isRunning = false;
    }
  }

  stopPrefill(): void {
    this.controller.abort();
  }

  /** Returns exactly passages, starting with those whose evaluation can be reused. */
  orderPassages(passages: readonly Passage[]): Passage[] {
    const reusablePassages = this.getReusablePassages(passages);
    const otherPassages = passages.filter(passage => !includesPassage(reusablePassages, passage));
    return [...reusablePassages, ...otherPassages];
  }

  /** The KV cache is valid only up to the first passage that is no longer needed. */
  private getReusablePassages(passages: readonly Passage[]): Passage[] {
    const staleIndex = this.prefilledPassages.findIndex(
      passage => !includesPassage(passages, passage),
    );
    return this.prefilledPassages.slice(0, staleIndex === -1 ? undefined : staleIndex);
  }

  /** Resolves to false if the draft has changed in the meantime. */
  private async prefillCurrentDraft(): Promise<boolean> {
    const { draft } = this;
    if (draft.length < MIN_DRAFT_LENGTH || !this.canContinue()) return true;
    const passages = await this.actions.findPassages(draft);
    while (draft === this.draft && this.canContinue()) {
      const stepPassages = this.advanceStep(passages);
      if (!stepPassages) break;
      await this.actions.prefillPassages(stepPassages, this.signal);
    }
    return draft === this.draft;
  }

  private canContinue(): boolean {
    return !this.signal.aborted && this.stepCount < MAX_STEP_COUNT;
  }

  /** Returns the next prefix of passages to evaluate, or null when all of them are evaluated. */
  private advanceStep(passages: readonly Passage[]): Passage[] | null {
    const isLastComplete = this.prefilledLength === this.prefilledPassages.at(-1)?.text.length;
    const completePassages = this.getReusablePassages(passages).filter(
      passage => isLastComplete || passage !== this.prefilledPassages.at(-1),
    );
    const passage = this.orderPassages(passages)[completePassages.length];
    if (!passage) return null;

    const startIndex = passage === this.prefilledPassages.at(-1) ? this.prefilledLength : 0;
    const endIndex = passage.text.indexOf(' ', startIndex + STEP_LENGTH);
    this.prefilledLength = endIndex === -1 ? passage.text.length : endIndex;
    this.prefilledPassages = [...completePassages, passage];
    this.stepCount += 1;
    return [...completePassages, { ...passage, text: passage.text.slice(0, this.prefilledLength) }];
  }
}
