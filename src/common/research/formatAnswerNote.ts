import type { i18n as I18n } from 'i18next';
import type { AnswerNote } from '../../database/conversations';
import { formatDate } from '../../domain/calendarDate';
import type { Language } from '../../domain/language';
import { formatCitation } from '../../domain/law/formatCitation';

/** Returns note as a sentence to show or to speak. i18n must have loaded language. */
export function formatAnswerNote(note: AnswerNote, i18n: I18n, language: Language): string {
  const t = i18n.getFixedT(language, 'research');
  switch (note.code) {
    case 'needs-online-research':
      return t(`notes.${note.reason}`, { source: t(`sources.${note.source}`) });
    case 'source-failed':
    case 'rate-limited':
    case 'no-result':
      return t(`notes.${note.code}`, { source: t(`sources.${note.source}`) });
    case 'exchange-rate':
      return t('notes.exchange-rate', { equation: note.equation, date: formatDate(note.date) });
    case 'changed-text':
    case 'outdated-text':
      return t(`notes.${note.code}`, {
        list: note.articleIds.map(id => formatCitation(id, language)).join(', '),
      });
    default:
      return t(`notes.${note.code}`);
  }
}
