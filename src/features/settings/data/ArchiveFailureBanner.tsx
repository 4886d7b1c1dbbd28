import { useTranslation } from 'react-i18next';
import type { ArchiveFailure } from '../../../archive/archiveFormat';
import { formatByteCount } from '../../../domain/formatByteCount';
import { Banner } from '../../../ui/Banner';

interface ArchiveFailureBannerProps {
  failure: ArchiveFailure;
  title?: string;
}

export function ArchiveFailureBanner({ failure, title }: ArchiveFailureBannerProps) {
  const { t } = useTranslation('data');
  const text =
    failure.code === 'insufficient-storage'
      ? t('errors.insufficient-storage', { size: formatByteCount(failure.requiredByteCount) })
      : t(`errors.${failure.code}`);
  return <Banner tone="error" title={title} text={text} />;
}
