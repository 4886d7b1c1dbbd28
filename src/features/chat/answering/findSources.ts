import { EXPERTS, type ExpertId } from '../../../../content/experts/experts';
import type { Message, VersionCode } from '../../../database/conversations';
import type { Language } from '../../../domain/language';
import { formatCitation } from '../../../domain/law/formatCitation';
import type { LawLibrary, LawPassage, LawQuery } from '../../../law/createLawLibrary';
import type { Passage } from './buildPrompt';
import { createLanguageNote } from './createLanguageNote';

export const WEAK_MATCH_NOTE =
  'If this is a legal question and no source answers it, say that the built-in law may not cover it, and cite nothing.';

export const VERSION_NOTES: Record<VersionCode, string> = {
  'changed-text': "(This official text differs from the app's summary. Rely on this text.)",
  'outdated-text': '(This article may have changed since. Say so if you cite it.)',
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
    passages: lawPassages.map(passage => createPromptPassage(passage, language)),
    notes: [
      ...(isWeakMatch ? [WEAK_MATCH_NOTE] : []),
      createLanguageNote(query.question, language),
    ],
    articleIds: lawPassages.map(passage => passage.id),
    isWeakMatch,
    isLegalQuestion,
    links: [],
    researchNotes: [],
    documentExcerpts: null,
  };
}

function createPromptPassage(
  { id, text, kind, mayBeOutdated }: LawPassage,
  language: Language,
): Passage {
  const versionCodes: VersionCode[] = [];
  if (kind === 'changed-text') versionCodes.push('changed-text');
  if (mayBeOutdated) versionCodes.push('outdated-text');
  return {
    articleId: id,
    versionCodes,
    label: formatCitation(id, language),
    text: [text, ...versionCodes.map(code => VERSION_NOTES[code])].join(' '),
  };
}
