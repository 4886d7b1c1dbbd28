import { includesPassage, type Passage } from './buildPrompt';

/** A shorter draft rarely retrieves the final passages. */
const MIN_DRAFT_LENGTH = 16;
/** Bounds the battery use of a question that is edited for a long time. */
const MAX_PREFILL_COUNT = 18;

export interface PrefillActions {
  /** Returns the passages that draft would add to the prompt, best first. */
  findPassages(draft: string): Promise<Passage[]>;
  /** Evaluates the prompt up to the end of passages. */
  prefillPassages(passages: Passage[], signal: AbortSignal): Promise<void>;
}

/** Evaluates the passages that one question is likely to need, one at a time, while it is typed. */
export class DraftPrefiller {
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;
  private draft = '';
  private isRunning = false;
  private prefilledPassages: Passage[] = [];
  private prefillCount = 0;

  constructor(private readonly actions: PrefillActions) {}

  async updateDraft(draft: string): Promise<void> {
    this.draft = draft;
    if (this.isRunning || this.signal.aborted) return;
    this.isRunning = true;
    try {
      let hasWork = true;
      while (hasWork) hasWork = await this.prefillNextPassage();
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

  /** Resolves to false when nothing is left to do for the current draft. */
  private async prefillNextPassage(): Promise<boolean> {
    const { draft, signal } = this;
    if (draft.length < MIN_DRAFT_LENGTH || this.prefillCount >= MAX_PREFILL_COUNT) return false;
    const passages = await this.actions.findPassages(draft);
    if (signal.aborted) return false;
    const reusableCount = this.getReusablePassages(passages).length;
    if (reusableCount === passages.length) return draft !== this.draft;

    this.prefilledPassages = this.orderPassages(passages).slice(0, reusableCount + 1);
    this.prefillCount += 1;
    await this.actions.prefillPassages(this.prefilledPassages, signal);
    return true;
  }
}
