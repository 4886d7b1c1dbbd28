import type { Act } from '../../domain/law/acts';
import { useSetting } from '../../services/useServices';
import { useResearchConsent } from '../research/useResearchConsent';
import { useErrorReporter } from '../useErrorReporter';
import { useActDownloads } from './useActDownloads';

/** Returns functions that ask for consent to research if necessary, then start a download. */
export function useDownloadRequests() {
  const actDownloads = useActDownloads();
  const uiLanguage = useSetting('uiLanguage');
  const requestConsent = useResearchConsent();
  const reportError = useErrorReporter();

  function runWithConsent(startDownload: () => Promise<unknown>): void {
    requestConsent()
      .then(hasConsented => (hasConsented ? startDownload() : undefined))
      .catch(reportError);
  }

  return {
    requestAct: (act: Act) => runWithConsent(() => actDownloads.downloadAct(act, uiLanguage)),
    requestActs: (acts: readonly Act[]) =>
      runWithConsent(() => actDownloads.downloadActs(acts, uiLanguage)),
  };
}
