import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';

interface ReadAloudToggleProps {
  isReading: boolean;
  onStart: () => void;
  onStop: () => void;
}

export function ReadAloudToggle({ isReading, onStart, onStop }: ReadAloudToggleProps) {
  const { t } = useTranslation('voice');
  return isReading ? (
    <IconButton icon="circle-stop" label={t('stopReading')} isSelected onPress={onStop} />
  ) : (
    <IconButton icon="volume-2" label={t('readAloud')} onPress={onStart} />
  );
}
