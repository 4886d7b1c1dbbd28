import { useTranslation } from 'react-i18next';
import type { Language } from '../../domain/language';
import { IconButton } from '../../ui/IconButton';
import type { ReadAloud } from './useReadAloud';

interface ReadAloudButtonProps {
  /** Shared by the buttons of a screen, so that starting one text stops the other. */
  readAloud: ReadAloud;
  textId: string;
  text: string;
  language: Language;
}

export function ReadAloudButton({ readAloud, textId, text, language }: ReadAloudButtonProps) {
  return (
    <ReadAloudToggle
      isReading={readAloud.readingTextId === textId}
      onStart={() => void readAloud.readText(text, language, textId)}
      onStop={readAloud.stopReading}
    />
  );
}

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
