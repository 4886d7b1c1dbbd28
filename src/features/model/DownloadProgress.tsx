import { useTranslation } from 'react-i18next';
import { formatByteCount } from '../../domain/formatByteCount';
import type { ModelDownloadState } from '../../inference/download/modelDownloadState';
import { Column } from '../../ui/Layout';
import { ProgressBar } from '../../ui/Progress';
import { Text } from '../../ui/Text';

const MINUTE_MS = 60_000;

interface DownloadProgressProps {
  state: ModelDownloadState;
  totalByteCount: number;
}

export function DownloadProgress({ state, totalByteCount }: DownloadProgressProps) {
  const { t } = useTranslation('model');
  const { activity, downloadedByteCount } = state;
  const byteCount =
    activity?.phase === 'verifying' ? activity.verifiedByteCount : downloadedByteCount;
  const remainingMs = activity?.phase === 'transferring' ? activity.remainingMs : null;
  const label = t(`progress.${activity?.phase ?? 'paused'}`);
  const details: string[] = [
    t('progress.size', {
      current: formatByteCount(byteCount),
      total: formatByteCount(totalByteCount),
    }),
  ];
  if (remainingMs !== null) {
    details.push(
      remainingMs < MINUTE_MS
        ? t('progress.underOneMinute')
        : t('progress.minutesLeft', { count: Math.round(remainingMs / MINUTE_MS) }),
    );
  }
  return (
    <Column gap="sm">
      <Text variant="label" aria-live="polite">
        {label}
      </Text>
      <Text variant="display">{`${Math.floor((byteCount * 100) / totalByteCount)}\u00a0%`}</Text>
      <ProgressBar label={label} fraction={byteCount / totalByteCount} />
      <Text color="secondaryText">{details.join(' · ')}</Text>
      {activity && (
        <Text variant="caption" color="secondaryText">
          {t('progress.keepOpen')}
        </Text>
      )}
    </Column>
  );
}
