import type { i18n as I18n } from 'i18next';
import type { Message } from '../../database/conversations';
import { isCourtDecision } from '../../domain/citations/courtDecisions';
import type { Language } from '../../domain/language';
import { formatAnswerNote } from '../research/formatAnswerNote';
import { formatCitationAsWritten } from './formatCitationAsWritten';

/** Returns the lines of the yellow banner. Here and below, i18n must have loaded language. */
export function listAnswerWarnings(answer: Message, i18n: I18n, language: Language): string[] {
  const t = i18n.getFixedT(language, 'chat');
  const citationList = answer.unverifiedCitations
    .filter(citation => !isCourtDecision(citation))
    .map(id => formatCitationAsWritten(id, answer.text, language))
    .join(', ');
  const decisionList = answer.unverifiedCitations.filter(isCourtDecision).join(', ');
  const figureList = answer.unsupportedFigures.join('; ');
  return [
    citationList && t('warning.citations', { list: citationList }),
    decisionList && t('warning.decisions', { list: decisionList }),
    figureList && t('warning.figures', { list: figureList }),
  ].filter(Boolean);
}

/** Says which part of a long attachment the model received. Empty for any other answer. */
export function formatExcerptNotice(
  { documentExcerpts }: Message,
  i18n: I18n,
  language: Language,
): string {
  if (!documentExcerpts) return '';
  const t = i18n.getFixedT(language, 'chat');
  const notice = t('answer.documentExcerpts', { title: documentExcerpts.title });
  const list = documentExcerpts.pageNumbers.join(', ');
  return list === '' ? notice : `${notice} ${t('answer.documentPages', { list })}`;
}

/** Returns all that must accompany an answer when it is spoken, copied, saved or exported. */
export function listAnswerNotices(answer: Message, i18n: I18n, language: Language): string[] {
  const t = i18n.getFixedT(language, 'chat');
  const { status, failureCode } = answer;
  const isCutOff = failureCode === 'length' || failureCode === 'repetition';
  return [
    status === 'done' ? '' : t('answer.stopped'),
    isCutOff ? t(`failure.${failureCode}`) : '',
    ...listAnswerWarnings(answer, i18n, language),
    answer.isWeakMatch ? t('answer.weakMatch') : '',
    formatExcerptNotice(answer, i18n, language),
    ...answer.researchNotes.map(note => formatAnswerNote(note, i18n, language)),
  ].filter(Boolean);
}
