import { authoritiesTemplates } from '../../../content/templates/catalog/authorities';
import { businessTemplates } from '../../../content/templates/catalog/business';
import { debtsTemplates } from '../../../content/templates/catalog/debts';
import { housingTemplates } from '../../../content/templates/catalog/housing';
import { planningTemplates } from '../../../content/templates/catalog/planning';
import { workTemplates } from '../../../content/templates/catalog/work';
import { localizeText } from '../forms/localizedText';
import type { Language } from '../language';
import { foldText, splitFoldedWords } from '../text/foldText';
import type { CatalogEntry } from './CatalogEntry';
import type { Template } from './Template';

export const TEMPLATE_TOPICS = [
  { topic: 'housing', entries: housingTemplates },
  { topic: 'work', entries: workTemplates },
  { topic: 'debts', entries: debtsTemplates },
  { topic: 'authorities', entries: authoritiesTemplates },
  { topic: 'planning', entries: planningTemplates },
  { topic: 'business', entries: businessTemplates },
] as const;

export const TEMPLATE_CATALOG: readonly CatalogEntry[] = TEMPLATE_TOPICS.flatMap(
  ({ entries }) => entries,
);

export type LoadedTemplate = Template & Pick<CatalogEntry, 'id' | 'title'>;

export async function loadTemplate(templateId: string): Promise<LoadedTemplate> {
  const entry = TEMPLATE_CATALOG.find(({ id }) => id === templateId);
  if (!entry?.importTemplate) throw new Error(`No template has templateId=${templateId}`);
  const { template } = await entry.importTemplate();
  return { ...template, id: entry.id, title: entry.title };
}

/** Returns the templates for articleIds (best match first), ranked by reciprocal rank. */
export function findTemplatesForArticles(articleIds: readonly string[]): CatalogEntry[] {
  const getScore = (entry: CatalogEntry) =>
    articleIds.reduce(
      (score, id, index) => (entry.articleIds.includes(id) ? score + 1 / (index + 1) : score),
      0,
    );
  return TEMPLATE_CATALOG.filter(entry => getScore(entry) > 0).sort(
    (first, second) => getScore(second) - getScore(first),
  );
}

/**
 * Returns the entries that contain every word of query. Titles and keywords match in any language,
 * because users type the term that a letter uses.
 */
export function filterEntries(
  entries: readonly CatalogEntry[],
  query: string,
  language: Language,
): readonly CatalogEntry[] {
  const terms = splitFoldedWords(query);
  if (terms.length === 0) return entries;
  return entries.filter(({ title, keywords, description }) => {
    const text = foldText([...title, ...keywords, localizeText(description, language)].join(' '));
    return terms.every(term => text.includes(term));
  });
}
