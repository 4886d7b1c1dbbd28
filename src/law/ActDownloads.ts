import { createStore } from 'zustand/vanilla';
import { type CalendarDate, toCalendarDate } from '../domain/calendarDate';
import type { Language } from '../domain/language';
import type { Act } from '../domain/law/acts';
import { findVersion } from '../domain/law/ActVersion';
import { getFedlexLanguage } from '../domain/law/getFedlexUrl';
import type { ResearchFailureCode } from '../research/ResearchResult';
import type { ActStorage } from './ActStorage';
import type { UpdateDependencies } from './updateAct';

export type DownloadFailureCode = ResearchFailureCode | 'storage-failed';
export type DownloadOutcome = 'up-to-date' | 'cancelled' | DownloadFailureCode;

export interface DownloadState {
  /** The running download or the last outcome of each act, since launch. */
  statusByActId: Partial<Record<string, 'downloading' | DownloadOutcome>>;
  /** The progress of downloadActs while it runs. */
  batch: { completedCount: number; totalCount: number } | null;
}

interface RunningDownload {
  actId: string;
  controller: AbortController;
  outcome: Promise<DownloadOutcome>;
}

/** Failures that the next act of a batch would meet too. */
const FATAL_OUTCOMES: readonly DownloadOutcome[] = [
  'research-off',
  'offline',
  'rate-limited',
  'storage-failed',
];

function getDownloadKey(act: Act, language: Language): string {
  return `${act.id}/${getFedlexLanguage(act, language)}`;
}

/** Downloads, updates and removes acts. A download outlives the screen or answer that started it. */
export class ActDownloads {
  readonly store = createStore<DownloadState>(() => ({ statusByActId: {}, batch: null }));
  readonly actStorage: ActStorage;
  private readonly dependencies: UpdateDependencies;
  private readonly runningByKey = new Map<string, RunningDownload>();
  private readonly checkDatesByKey = new Map<string, CalendarDate>();
  private queuedActs: Act[] = [];

  constructor(dependencies: UpdateDependencies) {
    this.dependencies = dependencies;
    this.actStorage = dependencies.actStorage;
  }

  /** Downloads or updates act, or joins its running download. It never rejects. */
  downloadAct(act: Act, language: Language): Promise<DownloadOutcome> {
    const key = getDownloadKey(act, language);
    const running = this.runningByKey.get(key);
    if (running) return running.outcome;
    const controller = new AbortController();
    const outcome = this.runDownload(act, language, controller.signal).then(result => {
      this.runningByKey.delete(key);
      if (result === 'up-to-date') this.checkDatesByKey.set(key, this.getToday());
      this.setStatus(act.id, result);
      return result;
    });
    this.runningByKey.set(key, { actId: act.id, controller, outcome });
    this.setStatus(act.id, 'downloading');
    return outcome;
  }

  /** Like downloadAct, but sends no request if act is stored and was checked today. */
  async refreshAct(act: Act, language: Language): Promise<DownloadOutcome> {
    const version = findVersion(await this.actStorage.listVersions(), act, language);
    const checkDate = this.checkDatesByKey.get(getDownloadKey(act, language));
    if (version && checkDate === this.getToday()) return 'up-to-date';
    return this.downloadAct(act, language);
  }

  /** Downloads or updates acts one after another. It does nothing while a batch runs. */
  async downloadActs(acts: readonly Act[], language: Language): Promise<void> {
    if (this.store.getState().batch) return;
    this.queuedActs = [...acts];
    for (let act = this.queuedActs.shift(); act; act = this.queuedActs.shift()) {
      this.store.setState({
        batch: { completedCount: acts.indexOf(act), totalCount: acts.length },
      });
      if (FATAL_OUTCOMES.includes(await this.downloadAct(act, language))) break;
    }
    this.store.setState({ batch: null });
  }

  /** Ends the batch and aborts every running download. */
  cancelDownloads(): void {
    this.queuedActs = [];
    for (const { controller } of this.runningByKey.values()) controller.abort();
  }

  /** Resolves once the act's downloads have ended. */
  async cancelDownload(actId: string): Promise<void> {
    const downloads = [...this.runningByKey.values()].filter(running => running.actId === actId);
    for (const { controller } of downloads) controller.abort();
    await Promise.all(downloads.map(download => download.outcome));
  }

  async removeAct(actId: string): Promise<void> {
    await this.cancelDownload(actId);
    await this.actStorage.removeAct(actId);
    this.setStatus(actId, undefined);
  }

  private async runDownload(
    act: Act,
    language: Language,
    signal: AbortSignal,
  ): Promise<DownloadOutcome> {
    try {
      const { updateAct } = await import('./updateAct');
      const result = await updateAct(this.dependencies, act, language, signal);
      if (result.isOk) return 'up-to-date';
      return signal.aborted ? 'cancelled' : result.code;
    } catch {
      return 'storage-failed';
    }
  }

  private setStatus(actId: string, status: DownloadState['statusByActId'][string]): void {
    this.store.setState(state => ({ statusByActId: { ...state.statusByActId, [actId]: status } }));
  }

  private getToday(): CalendarDate {
    return toCalendarDate(this.dependencies.clock.getTimeMs());
  }
}
