import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../domain/language';
import { IconButton } from '../../ui/IconButton';
import { useDictation } from './useDictation';

interface DictationButtonProps {
  /** The field's current text. */
  value: string;
  onChangeText: (text: string) => void;
  /** The UI language by default. */
  language?: Language;
  isDisabled?: boolean;
}

/** Appends speech to a text field while it is spoken. Typing in or clearing the field ends it. */
export function DictationButton({
  value,
  onChangeText,
  language,
  isDisabled,
}: DictationButtonProps) {
  const { t } = useTranslation('voice');
  const { isListening, startDictation, stopDictation, cancelDictation } = useDictation();
  // A set, because value can lag behind the latest partial result by a render.
  const dictatedValuesRef = useRef(new Set<string>());

  useEffect(() => {
    if (!dictatedValuesRef.current.has(value)) cancelDictation();
  }, [value, cancelDictation]);

  function appendSpeech() {
    const prefix = /\S$/.test(value) ? `${value} ` : value;
    dictatedValuesRef.current.clear();
    void startDictation({
      language,
      onText(text) {
        if (text === '') return;
        dictatedValuesRef.current.add(prefix + text);
        onChangeText(prefix + text);
      },
    });
  }

  return isListening ? (
    <IconButton icon="audio-lines" label={t('stopDictation')} isSelected onPress={stopDictation} />
  ) : (
    <IconButton icon="mic" label={t('dictate')} isDisabled={isDisabled} onPress={appendSpeech} />
  );
}
