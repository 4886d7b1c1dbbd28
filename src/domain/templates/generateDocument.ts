import type { Block, DocumentModel } from '../document/DocumentModel';
import { isConditionMet, type UnknownValues } from '../forms/condition';
import type { FormDefinition } from '../forms/FormDefinition';
import { type LocalizedText, localizeText } from '../forms/localizedText';
import type { Language } from '../language';
import type { LoadedTemplate } from './catalog';
import { createBlocks } from './createBlocks';
import { fillText } from './fillText';
import { createScope, type TemplateContext } from './Scope';
import type { Template } from './Template';

const DRAFT_HEADER: LocalizedText = [
  'DRAFT – must be copied by hand, dated and signed',
  'ENTWURF – muss von Hand abgeschrieben, datiert und unterschrieben werden',
  'PROJET – doit être recopié à la main, daté et signé',
  'BOZZA – deve essere ricopiata a mano, datata e firmata',
  'ЧЕРНОВИК – нужно переписать от руки, указать дату и подписать',
  'NACRT – mora se prepisati rukom, datirati i potpisati',
];

export interface GeneratedText {
  language: Language;
  blocks: readonly Block[];
}

/** Returns the form of template, with the messages of its rules in context.language. */
export function createTemplateForm(template: Template, context: TemplateContext): FormDefinition {
  return {
    fields: template.fields,
    checkValues(values) {
      const scope = createScope(template, values, context);
      const ruleIssues = (template.rules ?? [])
        .filter(rule => isConditionMet(rule.when, scope.values))
        .map(rule => ({
          path: rule.field,
          severity: rule.severity,
          message: fillText(rule.text, scope),
        }));
      return [...(template.checkValues?.(values) ?? []), ...ruleIssues];
    },
  };
}

export function isChecklistOnly(
  template: Template,
  values: UnknownValues,
  context: TemplateContext,
): boolean {
  if (!template.checklist) return false;
  return isConditionMet(template.checklist.when, createScope(template, values, context).values);
}

export function generateText(
  template: Template,
  values: UnknownValues,
  context: TemplateContext,
): GeneratedText {
  const content =
    template.checklist && isChecklistOnly(template, values, context)
      ? [{ content: template.checklist.content, isLocked: true }]
      : template.content;
  return {
    language: context.language,
    blocks: createBlocks(content, createScope(template, values, context)),
  };
}

/** The page header comes from the template and is never stored, so that no edit can remove it. */
export function createDocumentModel(
  template: LoadedTemplate,
  { language, blocks }: GeneratedText,
): DocumentModel {
  const pageHeader = template.isHandwrittenDraft ? localizeText(DRAFT_HEADER, language) : undefined;
  return { title: localizeText(template.title, language), language, blocks, pageHeader };
}
