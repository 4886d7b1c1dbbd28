import { useTranslation } from 'react-i18next';
import type { ResearchFailureCode } from '../../research/ResearchResult';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

interface FailureBannerProps {
  code: ResearchFailureCode;
  onRetry?: () => void;
}

export function FailureBanner({ code, onRetry }: FailureBannerProps) {
  const { t } = useTranslation(['research', 'common']);
  const hasOwnMessage = code === 'offline' || code === 'rate-limited' || code === 'personal-data';
  return (
    <Banner tone="error" text={t(`failures.${hasOwnMessage ? code : 'failed'}`)}>
      {onRetry && <Button variant="link" label={t('common:retry')} onPress={onRetry} />}
    </Banner>
  );
}
