import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, type StoreApi, useStore } from 'zustand';
import type { ReportProgress } from '../../domain/pdf/pdfLimits';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { LoadingIndicator, ProgressBar } from '../../ui/Progress';
import { Text } from '../../ui/Text';
import { useTask } from '../useTask';

/** Work on the JavaScript thread pauses this often, so that the sheet updates and takes a press. */
const YIELD_INTERVAL_MS = 100;

interface PageProgress {
  pageIndex: number;
  pageCount: number;
  isFinished: boolean;
}

/** Resolves to undefined if work failed or was cancelled. */
export type RunPageTask = <Result>(
  title: string,
  work: (reportProgress: ReportProgress) => Promise<Result>,
) => Promise<Result | undefined>;

/** Runs page-by-page work under a sheet with its progress and a cancel button. */
export function usePageTask(): RunPageTask {
  const { clock, device } = useServices();
  const dialogs = useDialogs();
  const { runTask, cancelTask } = useTask();

  return (title, work) =>
    runTask(async signal => {
      const store = createStore<PageProgress>(() => ({
        pageIndex: 0,
        pageCount: 0,
        isFinished: false,
      }));
      void dialogs
        .showSheet<boolean>({
          title,
          renderContent: closeSheet => <ProgressContent store={store} onClose={closeSheet} />,
        })
        .then(() => store.getState().isFinished || cancelTask());
      const allowSleep = device.keepScreenAwake();
      let lastYieldMs = clock.getElapsedRealtimeMs();
      try {
        const result = await work(async (pageIndex, pageCount) => {
          store.setState({ pageIndex, pageCount });
          if (clock.getElapsedRealtimeMs() - lastYieldMs > YIELD_INTERVAL_MS) {
            await new Promise<void>(resolve => setTimeout(resolve, 0));
            lastYieldMs = clock.getElapsedRealtimeMs();
          }
          if (signal.aborted) throw new Error(`The task was cancelled at pageIndex ${pageIndex}`);
        });
        return signal.aborted ? undefined : result;
      } finally {
        allowSleep();
        store.setState({ isFinished: true });
      }
    });
}

interface ProgressContentProps {
  store: StoreApi<PageProgress>;
  onClose: (result: null) => void;
}

function ProgressContent({ store, onClose }: ProgressContentProps) {
  const { t } = useTranslation('pdf');
  const { t: tCommon } = useTranslation('common');
  const { pageIndex, pageCount, isFinished } = useStore(store);
  useEffect(() => {
    if (isFinished) onClose(null);
  }, [isFinished, onClose]);

  const label = t('pageOf', { pageNumber: Math.min(pageIndex + 1, pageCount), pageCount });
  return (
    <>
      {pageCount > 1 ? (
        <>
          <Text>{label}</Text>
          <ProgressBar label={label} fraction={pageIndex / pageCount} />
        </>
      ) : (
        <LoadingIndicator />
      )}
      <Button variant="secondary" label={tCommon('cancel')} onPress={() => onClose(null)} />
    </>
  );
}
