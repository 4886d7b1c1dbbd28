import type { UnknownValues } from '../forms/condition';
import { readParty } from '../forms/formInputs';
import type { Language } from '../language';
import type { Party } from '../party';
import type { Template } from './Template';

/** Authorities work in their official language (ZPO 129, StPO 67). */
export const OFFICIAL_LANGUAGES: readonly Language[] = ['de', 'fr', 'it'];
const DEFAULT_LANGUAGES: readonly Language[] = [...OFFICIAL_LANGUAGES, 'en'];

/** Approximates the language regions: the first range that holds a postal code applies. */
const POSTAL_CODE_RANGES: readonly [first: number, last: number, language: Language][] = [
  [1712, 1719, 'de'],
  [2500, 2514, 'de'],
  [2540, 2579, 'de'],
  [1000, 2999, 'fr'],
  [3960, 3968, 'fr'],
  [6500, 6999, 'it'],
  [7741, 7748, 'it'],
];

export function getDocumentLanguages(template: Template): readonly Language[] {
  return template.languages ?? DEFAULT_LANGUAGES;
}

/** A letter defaults to the language of its recipient's region, anything else to uiLanguage. */
export function selectDocumentLanguage(
  template: Template,
  values: UnknownValues,
  uiLanguage: Language,
  requestedLanguage?: string | null,
): Language {
  const languages = getDocumentLanguages(template);
  const candidates = [
    languages.find(language => language === requestedLanguage),
    getRegionLanguage(readParty(values.recipient)),
    uiLanguage,
    getRegionLanguage(readParty(values.sender)),
  ];
  return candidates.find(language => language && languages.includes(language)) ?? 'de';
}

function getRegionLanguage({ postalCode, countryCode }: Party): Language | undefined {
  if (postalCode === '' || countryCode !== 'CH') return undefined;
  const code = Number(postalCode);
  return POSTAL_CODE_RANGES.find(([first, last]) => code >= first && code <= last)?.[2] ?? 'de';
}
