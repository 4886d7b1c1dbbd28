import { useTranslation } from 'react-i18next';
import { useTask } from '../../common/useTask';
import { useServices } from '../../services/useServices';
import { Button, type ButtonProps } from '../../ui/Button';

export function FedlexButton({ url, variant }: { url: string } & Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation('law');
  const { systemActions } = useServices();
  const { runTask } = useTask();
  return (
    <Button
      label={t('entry.openOfficialText')}
      icon="external-link"
      variant={variant}
      onPress={() => runTask(() => systemActions.openUrl(url))}
    />
  );
}
