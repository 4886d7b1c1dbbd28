import type { LocalizedText } from '../forms/localizedText';
import type { Template } from './Template';

export interface CatalogEntry {
  id: string;
  title: LocalizedText;
  description: LocalizedText;
  /** Further search terms, separated by spaces. */
  keywords: LocalizedText;
  /** The articles for which a chat answer offers this template. */
  articleIds: readonly string[];
  /** Absent for invoices and quotes, which have their own editor. */
  importTemplate?: () => Promise<{ template: Template }>;
}
