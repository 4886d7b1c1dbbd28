import type { i18n as I18n } from 'i18next';
import { parseForm } from '../../../domain/forms/parseForm';
import { loadTemplate } from '../../../domain/templates/catalog';
import { createDocumentModel, isChecklistOnly } from '../../../domain/templates/generateDocument';
import { generateGuidance } from '../../../domain/templates/generateGuidance';
import type { TemplateContext } from '../../../domain/templates/Scope';
import { isGeneratedFrom, readDraft } from '../../../domain/templates/templateDraft';
import type { PreparedDocument } from './PreparedDocument';

/** Returns null if the form has not generated a text yet. */
export async function prepareTemplateDocument(
  templateId: string,
  formData: unknown,
  uiContext: TemplateContext,
  i18n: I18n,
): Promise<PreparedDocument | null> {
  const { inputs, output } = readDraft(formData);
  if (output === null) return null;
  const t = i18n.getFixedT(null, ['files', 'templates']);
  const template = await loadTemplate(templateId);
  const { values } = parseForm({ fields: template.fields }, output.inputs);
  const context = { ...uiContext, today: output.generatedDate };

  const warnings: string[] = [];
  if (values && isChecklistOnly(template, values, context)) warnings.push(t('share.checklist'));
  if (!isGeneratedFrom(output, inputs)) warnings.push(t('templates:preview.newerInputs'));
  if (template.validUntilDate && template.validUntilDate < uiContext.today)
    warnings.push(t('templates:preview.outdated'));
  if (values) warnings.push(...generateGuidance(template, values, context).warnings);

  const format = template.isHandwrittenDraft ? 'pdf' : undefined;
  return { model: createDocumentModel(template, output), format, warnings };
}
