import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { useSaveAsNote } from '../../common/documents/useSaveAsNote';
import { useCopyText } from '../../common/useCopyText';
import { useDiscardGuard } from '../../common/useDiscardGuard';
import { useTask } from '../../common/useTask';
import { LANGUAGE_NAMES } from '../../domain/language';
import { convertTextToNoteBody } from '../../domain/notes/noteLines';
import {
  formatTranslation,
  mergePendingParts,
  type TranslationPart,
} from '../../domain/translation/translationParts';
import type { TranslationParameters } from '../../navigation/routes/translator';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { getPartNotice, PartView } from './PartView';
import { useTranslationTask } from './useTranslationTask';

export function TranslationScreen({
  sourceText,
  sourceTitle,
  targetLanguage,
}: TranslationParameters) {
  const { t } = useTranslation('translator');
  const { t: translateCommon } = useTranslation('common');
  const copyText = useCopyText();
  const saveAsNote = useSaveAsNote();
  const { requestAccess } = useAccess('ai');
  const { isRunning: isSaving, runTask } = useTask();
  const { parts, isRunning, translateRest, stopTranslation } = useTranslationTask(
    sourceText,
    targetLanguage,
  );
  const [savedParts, setSavedParts] = useState<readonly TranslationPart[] | null>(null);
  const [showsSource, setShowsSource] = useState(false);

  const language = LANGUAGE_NAMES[targetLanguage];
  const hasText = parts.some(part => part.text !== '');
  const isComplete = parts.every(part => part.status === 'completed');
  const isSaved = parts === savedParts;
  const visibleParts = isRunning
    ? parts.filter(part => part.status !== 'pending')
    : mergePendingParts(parts);
  // A single part is translated again in seconds, from the text that the previous screen keeps.
  useDiscardGuard(hasText && !isSaved && parts.length > 1);

  const formatResult = () => formatTranslation(parts, part => getPartNotice(part, t));

  async function saveTranslation() {
    const title = t('noteTitle', { title: sourceTitle || t('resultTitle'), language });
    const markdown = `${convertTextToNoteBody(formatResult())}\n\n*${t('disclaimer')}*`;
    if (await saveAsNote({ title, markdown })) setSavedParts(parts);
  }

  const footer = isRunning ? (
    <>
      <TranslationProgress parts={parts} />
      <Button
        variant="secondary"
        icon="circle-stop"
        label={translateCommon('stop')}
        onPress={stopTranslation}
      />
    </>
  ) : (
    <>
      {!isComplete && (
        <Button
          label={t(hasText ? 'translateRest' : 'translate')}
          onPress={() => requestAccess() && translateRest()}
        />
      )}
      {hasText && (
        <Button
          variant={isComplete ? 'primary' : 'secondary'}
          label={translateCommon(isSaved ? 'saved' : 'save')}
          isDisabled={isSaved}
          isBusy={isSaving}
          onPress={() => runTask(saveTranslation)}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('resultTitle')}
      subtitle={language}
      actions={
        <IconButton
          icon="copy"
          label={translateCommon('copy')}
          isDisabled={isRunning || !hasText}
          onPress={() => copyText(formatResult())}
        />
      }
      toolbar={
        <Row>
          <Chip
            icon="file-text"
            label={t('showOriginal')}
            isSelected={showsSource}
            onPress={() => setShowsSource(!showsSource)}
          />
        </Row>
      }
      footer={footer}
    >
      {visibleParts.map((part, index) => (
        <PartView
          key={index}
          part={part}
          targetLanguage={targetLanguage}
          showsSource={showsSource}
        />
      ))}
      <Text variant="caption" color="secondaryText">
        {t('disclaimer')}
      </Text>
    </Screen>
  );
}

function TranslationProgress({ parts }: { parts: readonly TranslationPart[] }) {
  const { t } = useTranslation('translator');
  const index = parts.findIndex(part => part.status === 'streaming');
  const part = parts[index];
  const partLabel =
    parts.length > 1
      ? t('progress', { partNumber: index + 1, partCount: parts.length })
      : t('translating');
  const label = part ? partLabel : t('preparing');
  // A translation is about as long as its source.
  const finishedCount = part ? index + Math.min(part.text.length / part.sourceText.length, 1) : 0;
  return (
    <>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <ProgressBar label={label} fraction={finishedCount / parts.length} />
    </>
  );
}
