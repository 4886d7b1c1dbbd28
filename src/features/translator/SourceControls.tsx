import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DictationButton } from '../../common/voice/DictationButton';
import { LANGUAGE_OPTIONS } from '../../common/voice/languageOptions';
import { LANGUAGE_NAMES } from '../../domain/language';
import { useSetting } from '../../services/useServices';
import { Chip } from '../../ui/Chip';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';

interface SourceControlsProps {
  text: string;
  onChangeText: (text: string) => void;
}

/** Dictates into the source text in a chosen language, or clears it. */
export function SourceControls({ text, onChangeText }: SourceControlsProps) {
  const { t } = useTranslation('translator');
  const dialogs = useDialogs();
  const [language, setLanguage] = useState(useSetting('uiLanguage'));

  async function chooseLanguage() {
    const title = t('source.dictationLanguage');
    setLanguage(
      (await dialogs.chooseOption({ title, options: LANGUAGE_OPTIONS, selectedValue: language })) ??
        language,
    );
  }

  return (
    <Row>
      <Row gap="xs" style={{ flex: 1 }}>
        <DictationButton value={text} language={language} onChangeText={onChangeText} />
        <Chip
          icon="chevron-down"
          label={t('source.dictateIn', { language: LANGUAGE_NAMES[language] })}
          onPress={chooseLanguage}
        />
      </Row>
      {text !== '' && (
        <IconButton icon="x" label={t('source.clear')} onPress={() => onChangeText('')} />
      )}
    </Row>
  );
}
