import type { i18n as I18n, TFunction } from 'i18next';
import type { AnswerNote } from '../../database/conversations';
import { formatDate } from '../../domain/calendarDate';
import type { Language } from '../../domain/language';
import type { ResearchNote } from '../../domain/research/researchNote';

/** Like formatResearchNote, for any note of an answer, in a language that i18n has loaded. */
export function formatAnswerNote(note: AnswerNote, i18n: I18n, language: Language): string {
  return note.code === 'act-loading'
    ? i18n.getFixedT(language, 'chat')('answer.actLoading')
    : formatResearchNote(i18n.getFixedT(language, 'research'), note);
}

/** Returns note as a sentence to show or to speak. */
export function formatResearchNote(t: TFunction<'research'>, note: ResearchNote): string {
  switch (note.code) {
    case 'needs-online-research':
      return t(`notes.${note.reason}`, { source: t(`sources.${note.source}`) });
    case 'source-failed':
    case 'rate-limited':
    case 'no-result':
      return t(`notes.${note.code}`, { source: t(`sources.${note.source}`) });
    case 'exchange-rate':
      return t('notes.exchange-rate', { equation: note.equation, date: formatDate(note.date) });
    default:
      return t(`notes.${note.code}`);
  }
}
