import type { Language } from '../../domain/language';
import type { ResearchClient } from '../createResearchClient';

export interface SourceContext {
  researchClient: ResearchClient;
  language: Language;
  signal?: AbortSignal;
}

/** The FOCBS and OpenHolidays have no Russian or Serbian names. */
export function getNameLanguage(language: Language): 'de' | 'en' | 'fr' | 'it' {
  return language === 'ru' || language === 'sr-Latn' ? 'en' : language;
}
