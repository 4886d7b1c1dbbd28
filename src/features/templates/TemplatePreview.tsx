import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { DocumentPreviewScreen, LanguageChip } from '../../common/documents/DocumentPreviewScreen';
import { useDocumentExport } from '../../common/documents/useDocumentExport';
import { useDocumentMenu } from '../../common/documents/useDocumentMenu';
import { toCalendarDate } from '../../domain/calendarDate';
import type { UnknownValues } from '../../domain/forms/condition';
import type { Language } from '../../domain/language';
import {
  createDocumentModel,
  generateText,
  isChecklistOnly,
} from '../../domain/templates/generateDocument';
import { generateGuidance } from '../../domain/templates/generateGuidance';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices, useSetting } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import type { GeneratedDocument } from './DraftLoader';
import { updateDraft } from './draftStorage';
import { useRegenerationConfirmation } from './useRegenerationConfirmation';

export function TemplatePreview(props: GeneratedDocument & { onOpenForm: () => void }) {
  const { summary, template, output, values, hasNewerInputs, onOpenForm } = props;
  const { t } = useTranslation(['templates', 'common']);
  const services = useServices();
  const navigation = useNavigation();
  const showDocumentMenu = useDocumentMenu();
  const confirmRegeneration = useRegenerationConfirmation();
  const { requestAccess } = useAccess('edit');
  const { isExporting, exportDocument } = useDocumentExport();

  const documentId = summary.id;
  const model = createDocumentModel(template, output);
  const uiContext = { language: useSetting('uiLanguage'), today: output.generatedDate };
  const isChecklist = values !== null && isChecklistOnly(template, values, uiContext);
  const isOutdated =
    template.validUntilDate !== undefined &&
    template.validUntilDate < toCalendarDate(services.clock.getTimeMs());
  const warnings = [
    ...(hasNewerInputs ? [t('preview.newerInputs')] : []),
    ...(isOutdated ? [t('preview.outdated')] : []),
    ...(values ? generateGuidance(template, values, uiContext).warnings : []),
  ];
  const createTranslation = values
    ? () => createDocumentModel(template, generateText(template, values, uiContext))
    : undefined;

  const openNextSteps = () => navigation.openRoute({ name: 'templateNextSteps', documentId });

  function openTextEditor() {
    if (requestAccess()) navigation.openRoute({ name: 'templateText', documentId });
  }

  async function changeLanguage(formValues: UnknownValues, language: Language) {
    if (!(await confirmRegeneration(output))) return;
    const text = generateText(template, formValues, { ...uiContext, language });
    await updateDraft(services, documentId, {
      output: { ...output, ...text, isEdited: false },
      requestedLanguage: language,
    });
  }

  async function exportOutput() {
    const format = template.isHandwrittenDraft ? 'pdf' : undefined;
    if (await exportDocument(model, format)) openNextSteps();
  }

  return (
    <DocumentPreviewScreen
      title={summary.title}
      model={model}
      warnings={warnings}
      chips={
        <>
          <Chip icon="list-checks" label={t('preview.editInputs')} onPress={onOpenForm} />
          {!isChecklist && <Chip icon="pencil" label={t('text.title')} onPress={openTextEditor} />}
          {!isChecklist && values && (
            <LanguageChip
              template={template}
              language={output.language}
              onChange={language => changeLanguage(values, language)}
            />
          )}
        </>
      }
      exportButton={
        <Button
          icon="share"
          label={template.isHandwrittenDraft ? t('preview.exportPdf') : t('common:export')}
          isBusy={isExporting}
          onPress={() => void exportOutput()}
        />
      }
      createTranslation={createTranslation}
      onOpenMenu={() => void showDocumentMenu(summary, { onDeleted: navigation.goHome })}
      onOpenNextSteps={openNextSteps}
    />
  );
}
