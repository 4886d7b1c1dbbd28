import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { DocumentPreview } from '../../common/documents/DocumentPreview';
import { getLanguageOptions } from '../../common/documents/getLanguageOptions';
import { useDocumentExport } from '../../common/documents/useDocumentExport';
import { useDocumentMenu } from '../../common/documents/useDocumentMenu';
import { useTask } from '../../common/useTask';
import { toCalendarDate } from '../../domain/calendarDate';
import type { UnknownValues } from '../../domain/forms/condition';
import { LANGUAGE_NAMES } from '../../domain/language';
import {
  createDocumentModel,
  generateText,
  isChecklistOnly,
} from '../../domain/templates/generateDocument';
import { generateGuidance } from '../../domain/templates/generateGuidance';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices, useSetting } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import type { GeneratedDocument } from './DraftLoader';
import { updateDraft } from './draftStorage';
import { useRegenerationConfirmation } from './useRegenerationConfirmation';

export function TemplatePreview(props: GeneratedDocument & { onOpenForm: () => void }) {
  const { summary, template, output, values, hasNewerInputs, onOpenForm } = props;
  const { t } = useTranslation(['templates', 'common']);
  const services = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const showDocumentMenu = useDocumentMenu();
  const confirmRegeneration = useRegenerationConfirmation();
  const { requestAccess } = useAccess('edit');
  const { runTask } = useTask();
  const { isExporting, exportDocument } = useDocumentExport();
  const [isTranslationSelected, setIsTranslationSelected] = useState(false);

  const documentId = summary.id;
  const uiContext = { language: useSetting('uiLanguage'), today: output.generatedDate };
  const isChecklist = values !== null && isChecklistOnly(template, values, uiContext);
  const canTranslate = values !== null && output.language !== uiContext.language;
  const referenceTranslation =
    canTranslate && isTranslationSelected ? generateText(template, values, uiContext) : null;
  const isOutdated =
    template.validUntilDate !== undefined &&
    template.validUntilDate < toCalendarDate(services.clock.getTimeMs());
  const warnings = [
    ...(hasNewerInputs ? [t('preview.newerInputs')] : []),
    ...(isOutdated ? [t('preview.outdated')] : []),
    ...(values ? generateGuidance(template, values, uiContext).warnings : []),
  ];

  const openNextSteps = () => navigation.openRoute({ name: 'templateNextSteps', documentId });

  function openTextEditor() {
    if (requestAccess()) navigation.openRoute({ name: 'templateText', documentId });
  }

  async function changeLanguage(formValues: UnknownValues) {
    if (!requestAccess()) return;
    const language = await dialogs.chooseOption({
      title: t('preview.language'),
      options: getLanguageOptions(template),
      selectedValue: output.language,
    });
    if (language === null || language === output.language) return;
    if (!(await confirmRegeneration(output))) return;
    const text = generateText(template, formValues, { ...uiContext, language });
    await updateDraft(services, documentId, { output: { ...output, ...text, isEdited: false } });
  }

  async function exportOutput() {
    const format = template.isHandwrittenDraft ? 'pdf' : undefined;
    if (await exportDocument(createDocumentModel(template, output), format)) openNextSteps();
  }

  return (
    <Screen
      title={summary.title}
      actions={
        <IconButton
          icon="ellipsis"
          label={t('common:more')}
          onPress={() => void showDocumentMenu(summary, { onDeleted: navigation.goHome })}
        />
      }
      footer={
        referenceTranslation ? (
          <Button
            variant="secondary"
            label={t('preview.showOriginal')}
            onPress={() => setIsTranslationSelected(false)}
          />
        ) : (
          <Button
            icon="share"
            label={template.isHandwrittenDraft ? t('preview.exportPdf') : t('common:export')}
            isBusy={isExporting}
            onPress={() => void exportOutput()}
          />
        )
      }
    >
      <Column>
        <Row isWrapping style={{ rowGap: 0 }}>
          <Chip icon="list-checks" label={t('preview.editInputs')} onPress={onOpenForm} />
          {!isChecklist && <Chip icon="pencil" label={t('text.title')} onPress={openTextEditor} />}
          {!isChecklist && values && (
            <Chip
              icon="globe"
              label={LANGUAGE_NAMES[output.language]}
              onPress={() => void runTask(() => changeLanguage(values))}
            />
          )}
          {canTranslate && (
            <Chip
              icon="languages"
              label={t('preview.translation')}
              isSelected={isTranslationSelected}
              onPress={() => setIsTranslationSelected(!isTranslationSelected)}
            />
          )}
        </Row>
        {warnings.map(warning => (
          <Banner key={warning} tone="warning" text={warning} />
        ))}
        {referenceTranslation ? (
          <Banner title={t('preview.doNotSend')} text={t('preview.translationLimits')} />
        ) : (
          <Text variant="caption" color="secondaryText">
            {t('preview.disclaimer')}
          </Text>
        )}
        <DocumentPreview model={createDocumentModel(template, referenceTranslation ?? output)} />
        <Button variant="secondary" label={t('nextSteps.title')} onPress={openNextSteps} />
      </Column>
    </Screen>
  );
}
