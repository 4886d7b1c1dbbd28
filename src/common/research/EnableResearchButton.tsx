import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../ui/Button';
import { useTask } from '../useTask';
import { useResearchConsent } from './useResearchConsent';

interface EnableResearchButtonProps extends Pick<ButtonProps, 'variant'> {
  onEnabled?: () => void;
}

export function EnableResearchButton({ variant, onEnabled }: EnableResearchButtonProps) {
  const { t } = useTranslation('research');
  const requestConsent = useResearchConsent();
  const { runTask } = useTask();

  async function enableResearch() {
    if (await requestConsent()) onEnabled?.();
  }

  return <Button label={t('turnOn')} variant={variant} onPress={() => runTask(enableResearch)} />;
}
