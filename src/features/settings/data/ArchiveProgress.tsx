import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { ProgressBar } from '../../../ui/Progress';
import { Text } from '../../../ui/Text';
import type { ArchiveTask } from './useArchiveTask';

/** The footer of a screen while its task runs. */
export function ArchiveProgress({ label, task }: { label: string; task: ArchiveTask<unknown> }) {
  const { t } = useTranslation('common');
  return (
    <>
      <Text variant="label">{label}</Text>
      <ProgressBar label={label} fraction={task.fraction} />
      <Button variant="plain" label={t('cancel')} onPress={task.cancelTask} />
    </>
  );
}
