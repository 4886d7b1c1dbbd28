import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../ui/Button';
import { useTask } from '../useTask';
import { useResearchConsent } from './useResearchConsent';

export function EnableResearchButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation('research');
  const requestConsent = useResearchConsent();
  const { runTask } = useTask();
  return <Button label={t('turnOn')} variant={variant} onPress={() => runTask(requestConsent)} />;
}
