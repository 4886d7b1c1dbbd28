import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { getLanguageOptions } from '../../common/documents/getLanguageOptions';
import { useFormField } from '../../common/forms/useFormField';
import { useTask } from '../../common/useTask';
import { readText } from '../../domain/forms/formInputs';
import type { Template } from '../../domain/templates/Template';
import { InferenceError } from '../../inference/InferenceError';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Row } from '../../ui/Layout';
import { createDraftingMessages } from './createDraftingMessages';

const MAX_OUTPUT_TOKEN_COUNT = 500;

interface FieldDrafterProps {
  template: Template;
  path: string;
  instruction: string;
}

/** Lets the model word the notes in a free-text field. The field changes only if the user accepts. */
export function FieldDrafter({ template, path, instruction }: FieldDrafterProps) {
  const { t } = useTranslation(['templates', 'common']);
  const { languageModel } = useServices();
  const dialogs = useDialogs();
  const { denial, requestAccess } = useAccess('ai');
  const { isRunning, runTask, cancelTask } = useTask();
  const { input, setInput } = useFormField(path);
  const [suggestion, setSuggestion] = useState('');

  async function draftText() {
    const notes = readText(input).trim();
    if (!requestAccess()) return;
    if (notes === '')
      return dialogs.showMessage({ title: t('drafting.start'), message: t('drafting.needsNotes') });
    const language = await dialogs.chooseOption({
      title: t('preview.language'),
      options: getLanguageOptions(template),
    });
    if (language === null) return;
    const text = await runTask(async signal => {
      const result = await languageModel.generateText({
        messages: createDraftingMessages(instruction, notes, language),
        maxOutputTokenCount: MAX_OUTPUT_TOKEN_COUNT,
        onText: setSuggestion,
        signal,
      });
      if (result.finishReason === 'stopped') return '';
      if (result.finishReason !== 'completed' || result.text.trim() === '')
        throw new InferenceError(
          'invalid-output',
          `Unusable draft with finishReason=${result.finishReason}`,
        );
      // Swiss German has no sharp s.
      return result.text.trim().replace(/ß/g, 'ss');
    });
    setSuggestion(text ?? '');
  }

  function acceptSuggestion() {
    setInput(suggestion);
    setSuggestion('');
  }

  if (denial === 'low-memory') return null;
  if (!isRunning && suggestion === '') {
    return (
      <Button
        variant="link"
        icon="sparkles"
        label={t('drafting.start')}
        onPress={() => void draftText()}
      />
    );
  }
  return (
    <Banner title={t('drafting.suggestion')} text={suggestion || t('drafting.progress')}>
      {isRunning ? (
        <Button variant="link" label={t('common:cancel')} onPress={cancelTask} />
      ) : (
        <Row gap="xl" isWrapping>
          <Button variant="link" label={t('drafting.accept')} onPress={acceptSuggestion} />
          <Button variant="link" label={t('drafting.discard')} onPress={() => setSuggestion('')} />
        </Row>
      )}
    </Banner>
  );
}
