import type { TFunction } from 'i18next';
import { formatDate } from '../../domain/calendarDate';
import type { ResearchNote } from '../../domain/research/researchNote';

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
