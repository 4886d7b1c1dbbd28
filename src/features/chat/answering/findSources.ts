import { EXPERTS, type ExpertId } from '../../../../content/experts/experts';
import type { Message } from '../../../database/conversations';
import type { Language } from '../../../domain/language';
import { formatCitation } from '../../../domain/law/formatCitation';
import type { LawLibrary, LawQuery } from '../../../law/createLawLibrary';
import type { Passage } from './buildPrompt';

export const WEAK_MATCH_NOTE =
  'The built-in law may not cover this question. If it is a legal one and no source answers it, say so and cite nothing.';
const OUTDATED_NOTE = '(This article may have changed since this text. Tell the user.)';

/** Written in the language itself, which a small model follows more reliably than a name. */
const LANGUAGE_NOTES: Record<Language, string> = {
  de: 'Antworte auf Deutsch.',
  en: 'Answer in English.',
  fr: 'Réponds en français.',
  it: 'Rispondi in italiano.',
  ru: 'Отвечай на русском языке.',
  'sr-Latn': 'Odgovori na srpskom, latinicom.',
};

/** What one answer may draw on. */
export interface Sources extends Pick<Message, 'researchNotes' | 'documentExcerpts'> {
  /** The language of the question. */
  language: Language;
  passages: Passage[];
  notes: string[];
  /** The articles among passages, best first. */
  articleIds: string[];
  isWeakMatch: boolean;
  /** False when the question matches no law and the expert's field is not a legal one. */
  isLegalQuestion: boolean;
  links: Message['sources'];
}

/** Uses local data only, because it also runs on unsent drafts. */
export async function findSources(
  lawLibrary: LawLibrary,
  expertId: ExpertId,
  query: LawQuery,
): Promise<Sources> {
  const { language, passages, isWeakMatch } = await lawLibrary.findLaw(query);
  const isLegalQuestion = EXPERTS[expertId].isLegalField || !isWeakMatch;
  const lawPassages = isLegalQuestion ? passages : [];
  return {
    language,
    passages: lawPassages.map(({ id, text, mayBeOutdated }) => ({
      articleId: id,
      label: formatCitation(id, language),
      text: mayBeOutdated ? `${text} ${OUTDATED_NOTE}` : text,
    })),
    notes: [...(isWeakMatch ? [WEAK_MATCH_NOTE] : []), LANGUAGE_NOTES[language]],
    articleIds: lawPassages.map(passage => passage.id),
    isWeakMatch,
    isLegalQuestion,
    links: [],
    researchNotes: [],
    documentExcerpts: null,
  };
}
