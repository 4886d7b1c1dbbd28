import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentModel } from '../../domain/document/DocumentModel';
import { type Language, LANGUAGE_NAMES } from '../../domain/language';
import type { Template } from '../../domain/templates/Template';
import { useSetting } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useAccess } from '../access/useAccess';
import { useTask } from '../useTask';
import { DocumentPreview } from './DocumentPreview';
import { getLanguageOptions } from './getLanguageOptions';

interface DocumentPreviewScreenProps {
  title: string;
  model: DocumentModel;
  warnings: readonly string[];
  /** Precedes the chips. */
  introduction?: ReactNode;
  chips: ReactNode;
  /** Hidden while the reference translation is shown. */
  exportButton: ReactNode;
  /** Returns the document in the UI language. */
  createTranslation?: () => DocumentModel;
  onOpenMenu: () => void;
  onOpenNextSteps: () => void;
}

/** The preview of a document that was generated from a form. */
export function DocumentPreviewScreen(props: DocumentPreviewScreenProps) {
  const { title, model, warnings, introduction, chips, exportButton, createTranslation } = props;
  const { t } = useTranslation(['templates', 'common']);
  const uiLanguage = useSetting('uiLanguage');
  const [isTranslationSelected, setIsTranslationSelected] = useState(false);
  const canTranslate = createTranslation !== undefined && model.language !== uiLanguage;
  const translation = canTranslate && isTranslationSelected ? createTranslation() : null;

  return (
    <Screen
      title={title}
      actions={<IconButton icon="ellipsis" label={t('common:more')} onPress={props.onOpenMenu} />}
      footer={
        translation ? (
          <Button
            variant="secondary"
            label={t('preview.showOriginal')}
            onPress={() => setIsTranslationSelected(false)}
          />
        ) : (
          exportButton
        )
      }
    >
      <Column>
        {introduction}
        <Row isWrapping>
          {chips}
          {canTranslate && (
            <Chip
              icon="languages"
              label={t('preview.translation')}
              isSelected={isTranslationSelected}
              onPress={() => setIsTranslationSelected(!isTranslationSelected)}
            />
          )}
        </Row>
        {[...new Set(warnings)].map(warning => (
          <Banner key={warning} tone="warning" text={warning} />
        ))}
        {translation ? (
          <Banner title={t('preview.doNotSend')} text={t('preview.translationLimits')} />
        ) : (
          <Text variant="caption" color="secondaryText">
            {t('preview.disclaimer')}
          </Text>
        )}
        <DocumentPreview model={translation ?? model} />
        <Button variant="secondary" label={t('nextSteps.title')} onPress={props.onOpenNextSteps} />
      </Column>
    </Screen>
  );
}

interface LanguageChipProps {
  template: Template;
  language: Language;
  onChange: (language: Language) => Promise<void>;
}

/** Shows the language of a document, and offers the other languages of its template. */
export function LanguageChip({ template, language, onChange }: LanguageChipProps) {
  const { t } = useTranslation('templates');
  const dialogs = useDialogs();
  const { requestAccess } = useAccess('edit');
  const { runTask } = useTask();

  async function chooseLanguage() {
    if (!requestAccess()) return;
    const newLanguage = await dialogs.chooseOption({
      title: t('preview.language'),
      options: getLanguageOptions(template),
      selectedValue: language,
    });
    if (newLanguage !== null && newLanguage !== language) await onChange(newLanguage);
  }

  return (
    <Chip
      icon="globe"
      label={LANGUAGE_NAMES[language]}
      onPress={() => void runTask(chooseLanguage)}
    />
  );
}
