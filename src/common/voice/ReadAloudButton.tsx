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
  const { t } = useTranslation('voice');
  return readAloud.readingTextId === textId ? (
    <IconButton
      icon="circle-stop"
      label={t('stopReading')}
      isSelected
      onPress={readAloud.stopReading}
    />
  ) : (
    <IconButton
      icon="volume-2"
      label={t('readAloud')}
      onPress={() => void readAloud.readText(text, language, textId)}
    />
  );
}
