import { type Language, LANGUAGES } from '../../domain/language';
import { formatCitation } from '../../domain/law/formatCitation';

/** Prefers the form that answerText uses ("Art. 999 OR" or "art. 999 CO"), so it can be found. */
export function formatCitationAsWritten(
  articleId: string,
  answerText: string,
  uiLanguage: Language,
): string {
  const writtenLanguage = LANGUAGES.find(language =>
    answerText.includes(formatCitation(articleId, language)),
  );
  return formatCitation(articleId, writtenLanguage ?? uiLanguage);
}
