import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessNotice } from '../../common/access/AccessNotice';
import { useAccess } from '../../common/access/useAccess';
import { DefinedFormScreen } from '../../common/forms/DefinedFormScreen';
import { useForm } from '../../common/forms/useForm';
import { useAutosave } from '../../common/useAutosave';
import { createDocument, documentsTable } from '../../database/documents';
import { toCalendarDate } from '../../domain/calendarDate';
import type { UnknownValues } from '../../domain/forms/condition';
import type { Field, FormInputs } from '../../domain/forms/FormDefinition';
import { readParty } from '../../domain/forms/formInputs';
import { localizeText } from '../../domain/forms/localizedText';
import type { LoadedTemplate } from '../../domain/templates/catalog';
import { selectDocumentLanguage } from '../../domain/templates/documentLanguage';
import {
  createTemplateForm,
  generateText,
  isChecklistOnly,
} from '../../domain/templates/generateDocument';
import { isGeneratedFrom, type TemplateDraft } from '../../domain/templates/templateDraft';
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
  /** Stored with a new document. */
  requestedLanguage?: string;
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
      formData: { inputs, output: null, requestedLanguage },
    });
    isStoredRef.current = true;
  }

  async function openPreview(values: UnknownValues, inputs: FormInputs) {
    if (!requestAccess()) return;
    await flushChanges();
    // A prefilled form can be submitted unchanged, and a failed autosave must fail here too.
    await saveInputs(inputs);
    const draft = await loadDraft(services.database, documentId);
    if (!isGeneratedFrom(draft.output, inputs) && (await confirmRegeneration(draft.output))) {
      await saveOutput(draft, values);
    }
    navigation.openRoute({ name: 'templatePreview', documentId });
  }

  async function saveOutput(draft: TemplateDraft, values: UnknownValues) {
    const language = isChecklistOnly(template, values, { language: uiLanguage, today })
      ? uiLanguage
      : selectDocumentLanguage(template, values, uiLanguage, draft.requestedLanguage);
    const text = generateText(template, values, { language, today });
    const output = { ...text, inputs: draft.inputs, generatedDate: today, isEdited: false };
    const summary = await services.database.findRow(documentsTable, documentId);
    const isRenamed = summary?.title !== appendRecipientName(title, draft.output?.inputs);
    const newTitle = isRenamed ? undefined : appendRecipientName(title, draft.inputs);
    await updateDraft(services, documentId, { output }, newTitle);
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

/** Tells letters of the same template apart in Files. */
function appendRecipientName(title: string, inputs: FormInputs = {}): string {
  const name = readParty(inputs.recipient).name.trim();
  return name === '' ? title : `${title} – ${name}`;
}
