import { z } from 'zod';
import type { CalendarDate } from '../calendarDate';
import { type Language, LANGUAGES } from '../language';
import type { Act } from './acts';
import { getFedlexLanguage } from './getFedlexUrl';

export const actVersionSchema = z.object({
  actId: z.string(),
  /** The language that was requested. */
  language: z.enum(LANGUAGES),
  /** German if Fedlex has no English translation of this consolidation; otherwise language. */
  textLanguage: z.enum(LANGUAGES),
  consolidationDate: z.iso.date(),
  /** The first day of the next consolidation, if one was announced at the time of the download. */
  nextConsolidationDate: z.iso.date().nullable(),
});

/** Identifies a downloaded act. */
export type ActVersion = z.infer<typeof actVersionSchema>;

export type Consolidation = Pick<ActVersion, 'consolidationDate' | 'nextConsolidationDate'>;

export function isSuperseded(
  { nextConsolidationDate }: Consolidation,
  date: CalendarDate,
): boolean {
  return nextConsolidationDate !== null && nextConsolidationDate <= date;
}

/** Returns the version of act that a reader of language downloads. */
export function findVersion(
  versions: readonly ActVersion[],
  act: Act,
  language: Language,
): ActVersion | undefined {
  const fedlexLanguage = getFedlexLanguage(act, language);
  return versions.find(version => version.actId === act.id && version.language === fedlexLanguage);
}

/** Returns the version of act for the first of languages that has one, or else any version of it. */
export function selectVersion(
  versions: readonly ActVersion[],
  act: Act,
  languages: readonly Language[],
): ActVersion | undefined {
  return [...languages, ...LANGUAGES].flatMap(
    language => findVersion(versions, act, language) ?? [],
  )[0];
}
