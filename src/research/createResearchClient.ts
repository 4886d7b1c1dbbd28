import type { AppDatabase } from '../database/AppDatabase';
import { saveRows } from '../database/changes';
import { requestLogTable } from '../database/requestLog';
import type { SettingsRepository } from '../database/settings';
import type { CorePorts } from '../ports/CorePorts';
import type { HttpRequest, HttpResponse } from '../ports/HttpClient';
import type { ConnectionStatus } from '../ports/NetworkMonitor';
import type { Weather, WeatherSource } from '../ports/WeatherSource';
import {
  createFailure,
  createSuccess,
  type ResearchBlocker,
  type ResearchFailureCode,
  type ResearchResult,
} from './ResearchResult';

export const RESEARCH_TIMEOUT_MS = 10_000;

const ALLOWED_HOSTS = [
  'fedlex.data.admin.ch',
  'www.uid-wse.admin.ch',
  'www.backend-rates.bazg.admin.ch',
  'openholidaysapi.org',
  ...['de', 'en', 'fr', 'it', 'ru', 'sr'].map(edition => `${edition}.wikipedia.org`),
];

const FAILURE_BY_STATUS: Record<number, ResearchFailureCode> = {
  404: 'not-found',
  429: 'rate-limited',
};

export interface ResearchRequest extends Omit<HttpRequest, 'timeoutMs'> {
  /** Every value in url and body that depends on the user. They are guarded and logged. */
  terms: string[];
  /** 10 s by default. */
  timeoutMs?: number;
  /** The HTTP statuses whose body the caller reads; [200] by default. */
  acceptedStatuses?: number[];
}

/** The only path from research to the network. A method rejects only if the log write fails. */
export interface ResearchClient {
  getBlocker(): ResearchBlocker | null;
  sendRequest(request: ResearchRequest): Promise<ResearchResult<HttpResponse>>;
  getWeather(placeName: string, signal?: AbortSignal): Promise<ResearchResult<Weather>>;
}

interface Dependencies extends Pick<
  CorePorts,
  'clock' | 'cryptography' | 'device' | 'httpClient' | 'networkMonitor' | 'publisherConfig'
> {
  database: AppDatabase;
  settings: SettingsRepository;
  weatherSource: WeatherSource;
}

export function createResearchClient(dependencies: Dependencies): ResearchClient {
  const { clock, cryptography, database, device, httpClient } = dependencies;
  const { networkMonitor, publisherConfig, settings, weatherSource } = dependencies;
  let connectionStatus: ConnectionStatus = 'unknown';
  networkMonitor.observeStatus(status => {
    connectionStatus = status;
  });

  function getBlocker(): ResearchBlocker | null {
    const { researchEnabled, researchConsentAt } = settings.store.getState();
    if (!researchEnabled || researchConsentAt === null) return 'research-off';
    return connectionStatus === 'offline' ? 'offline' : null;
  }

  /** The log entry is stored first, so that no request is sent without one. */
  async function runGuardedRequest<Value>(
    { host, terms, signal }: { host: string; terms: string[]; signal?: AbortSignal },
    performRequest: () => Promise<ResearchResult<Value>>,
  ): Promise<ResearchResult<Value>> {
    const { containsPersonalData } = await import('../domain/personalData/containsPersonalData');
    const blocker = getBlocker();
    if (blocker) return createFailure(blocker);
    if (terms.some(containsPersonalData)) return createFailure('personal-data');
    if (signal?.aborted) return createFailure('failed');
    const entry = { id: cryptography.createUuid(), sentAt: clock.getTimeMs(), host, terms };
    await database.applyChanges(saveRows(requestLogTable, [entry]));
    return performRequest().catch(() => createFailure('failed'));
  }

  /** Wikimedia's access policy requires the application's name and a contact. */
  function getUserAgent(): string {
    const product = `OfflineSwissLegalAI/${device.getAppVersion()}`;
    return publisherConfig.contactEmail ? `${product} (${publisherConfig.contactEmail})` : product;
  }

  return {
    getBlocker,

    async sendRequest({
      terms,
      timeoutMs = RESEARCH_TIMEOUT_MS,
      acceptedStatuses = [200],
      ...request
    }) {
      const host = ALLOWED_HOSTS.find(name => request.url.startsWith(`https://${name}/`));
      if (!host) return createFailure('host-not-allowed');
      return runGuardedRequest({ host, terms, signal: request.signal }, async () => {
        const headers = { 'User-Agent': getUserAgent(), ...request.headers };
        const response = await httpClient.sendRequest({ ...request, headers, timeoutMs });
        return acceptedStatuses.includes(response.status)
          ? createSuccess(response)
          : createFailure(FAILURE_BY_STATUS[response.status] ?? 'failed');
      });
    },

    async getWeather(placeName, signal) {
      if (publisherConfig.backendUrl === null) return createFailure('failed');
      const { host } = new URL(publisherConfig.backendUrl);
      return runGuardedRequest({ host, terms: [placeName], signal }, async () => {
        const weather = await weatherSource.getWeather(placeName, signal);
        return weather ? createSuccess(weather) : createFailure('not-found');
      });
    },
  };
}
