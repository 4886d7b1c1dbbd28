import type { CalendarDate } from '../calendarDate';
import type { Language } from '../language';

/** In the order in which the law browser lists them. */
export const LAW_TOPICS = [
  'tenancy',
  'employment',
  'contracts',
  'debt-collection',
  'family',
  'inheritance',
  'social-insurance',
  'private-insurance',
  'tax',
  'residence',
  'traffic',
  'criminal',
  'procedure',
  'company',
  'property',
  'personal-rights',
  'data-protection',
] as const;

export type LawTopic = (typeof LAW_TOPICS)[number];

/** One article's summary in one language. */
export interface LawEntry {
  /** The act's id and the article number, as in "OR 336c". */
  id: string;
  act: string;
  article: string;
  language: Language;
  topic: LawTopic;
  title: string;
  summary: string;
  checkedAt: CalendarDate;
  /** The last day before a known change of the article. */
  validUntilDate?: CalendarDate;
  relatedEntryIds: string[];
}

/** A text about one article, as it goes into a prompt. */
export interface LawPassage {
  id: string;
  title: string;
  text: string;
  /** `changed-text` is official text that replaces a summary checked against another wording. */
  kind: 'summary' | 'official-text' | 'changed-text';
  mayBeOutdated: boolean;
}

export function mayBeOutdated({ validUntilDate }: LawEntry, currentDate: CalendarDate): boolean {
  return validUntilDate !== undefined && currentDate > validUntilDate;
}
