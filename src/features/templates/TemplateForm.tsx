import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessNotice } from '../../common/access/AccessNotice';
import { useAccess } from '../../common/access/useAccess';
import { DefinedFormScreen } from '../../common/forms/DefinedFormScreen';
import { useForm } from '../../common/forms/useForm';
import { useAutosave } from '../../common/useAutosave';
import { createDocument } from '../../database/documents';
import { toCalendarDate } from '../../domain/calendarDate';
import type { UnknownValues } from '../../domain/forms/condition';
import type { Field, FormInputs } from '../../domain/forms/FormDefinition';
import { localizeText } from '../../domain/forms/localizedText';
import type { LoadedTemplate } from '../../domain/templates/catalog';
import { selectDocumentLanguage } from '../../domain/templates/documentLanguage';
import {
  createTemplateForm,
  generateText,
  isChecklistOnly,
} from '../../domain/templates/generateDocument';
import { isGeneratedFrom } from '../../domain/templates/templateDraft';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices, useSetting } from '../../services/useServices';
import { loadDraft, updateDraft } from './draftStorage';
import { FieldDrafter } from './FieldDrafter';
import { useRegenerationConfirmation } from './useRegenerationConfirmation';

interface TemplateFormProps {
  documentId: string;
  template: LoadedTemplate;
  initialInputs: FormInputs;
  /** A new document is stored at its first change, so that merely opening a form leaves no file. */
  isNew?: boolean;
  requestedLanguage?: unknown;
}

export function TemplateForm(props: TemplateFormProps) {
  const { documentId, template, initialInputs, isNew, requestedLanguage } = props;
  const { t } = useTranslation('templates');
  const services = useServices();
  const navigation = useNavigation();
  const { denial, requestAccess } = useAccess('edit');
  const confirmRegeneration = useRegenerationConfirmation();
  const uiLanguage = useSetting('uiLanguage');
  const today = toCalendarDate(services.clock.getTimeMs());
  const title = localizeText(template.title, uiLanguage);
  const isStoredRef = useRef(!isNew);

  const definition = useMemo(
    () => createTemplateForm(template, { language: uiLanguage, today }),
    [template, uiLanguage, today],
  );
  const form = useForm({ definition, initialInputs, onSubmit: openPreview });
  const flushChanges = useAutosave(form.inputs, saveInputs);

  async function saveInputs(inputs: FormInputs) {
    if (isStoredRef.current) return updateDraft(services, documentId, { inputs });
    await createDocument(services, {
      id: documentId,
      templateId: template.id,
      kind: template.isHandwrittenDraft ? 'pdf' : 'docx',
      title,
      formData: { inputs, output: null },
    });
    isStoredRef.current = true;
  }

  async function openPreview(values: UnknownValues, inputs: FormInputs) {
    if (!requestAccess()) return;
    await flushChanges();
    // A prefilled form can be submitted unchanged, and a failed autosave must fail here too.
    await saveInputs(inputs);
    const { output } = await loadDraft(services.database, documentId);
    if (!isGeneratedFrom(output, inputs) && (await confirmRegeneration(output))) {
      const language = isChecklistOnly(template, values, { language: uiLanguage, today })
        ? uiLanguage
        : selectDocumentLanguage(
            template,
            values,
            uiLanguage,
            output?.language ?? requestedLanguage,
          );
      const text = generateText(template, values, { language, today });
      await updateDraft(services, documentId, {
        output: { ...text, inputs, generatedDate: today, isEdited: false },
      });
    }
    navigation.openRoute({ name: 'templatePreview', documentId });
  }

  function renderFieldAction(field: Field, path: string) {
    if (field.kind !== 'multiline' || field.draftInstruction === undefined) return null;
    return <FieldDrafter template={template} path={path} instruction={field.draftInstruction} />;
  }

  return (
    <DefinedFormScreen
      title={title}
      form={form}
      isReadOnly={denial !== null}
      introduction={<AccessNotice action="edit" />}
      submitLabel={t('form.submit')}
      renderFieldAction={renderFieldAction}
    />
  );
}
