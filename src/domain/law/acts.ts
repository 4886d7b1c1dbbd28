import actData from '../../../content/law/acts.json';
import type { Language } from '../language';

export interface Act {
  /** The German abbreviation, as in "OR" or "ArGV 1". */
  id: string;
  srNumber: string;
  /** The act's path on Fedlex, as in "eli/cc/27/317_321_377". */
  eliPath: string;
  hasEnglishText: boolean;
  /** A language without an abbreviation of its own uses id. */
  abbreviations: Partial<Record<Language, string>>;
  /** Former and informal abbreviations, which the citation parser also accepts. */
  otherAbbreviations: string[];
  names: Record<Language, string>;
  /** Official titles and informal names, which the citation parser also accepts. */
  otherNames: string[];
}

/** The 25 acts of the collection. */
export const ACTS: readonly Act[] = actData;

export type CitableAct = Pick<Act, 'id' | 'eliPath' | 'hasEnglishText' | 'abbreviations'>;

/** Acts that templates and calculators cite and that have no entries. */
const SUPPLEMENTARY_ACTS: readonly CitableAct[] = [
  {
    id: 'StPO',
    eliPath: 'eli/cc/2010/267',
    hasEnglishText: true,
    abbreviations: { en: 'CrimPC', fr: 'CPP', it: 'CPP' },
  },
  {
    id: 'ATSG',
    eliPath: 'eli/cc/2002/510',
    hasEnglishText: false,
    abbreviations: { fr: 'LPGA', it: 'LPGA' },
  },
  {
    id: 'KVV',
    eliPath: 'eli/cc/1995/3867_3867_3867',
    hasEnglishText: false,
    abbreviations: { fr: 'OAMal', it: 'OAMal' },
  },
  {
    id: 'AVIV',
    eliPath: 'eli/cc/1983/1205_1205_1205',
    hasEnglishText: false,
    abbreviations: { fr: 'OACI', it: 'OADI' },
  },
  {
    id: 'IPRG',
    eliPath: 'eli/cc/1988/1776_1776_1776',
    hasEnglishText: true,
    abbreviations: { en: 'PILA', fr: 'LDIP', it: 'LDIP' },
  },
];

export function findAct(actId: string | null): Act | undefined {
  return ACTS.find(act => act.id === actId);
}

/** Also finds a supplementary act by another abbreviation, since citations keep it as written. */
export function findCitableAct(actId: string | null): CitableAct | undefined {
  return (
    findAct(actId) ??
    SUPPLEMENTARY_ACTS.find(act =>
      [act.id, ...Object.values(act.abbreviations)].some(name => name === actId),
    )
  );
}

/** Returns actId itself for an unknown act. */
export function getActAbbreviation(actId: string, language: Language): string {
  return findCitableAct(actId)?.abbreviations[language] ?? actId;
}
