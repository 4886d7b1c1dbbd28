import { detectLanguage } from '../text/detectLanguage';
import { type Classification, classifyLetter } from './classifyLetter';
import {
  findClaimItems,
  findPriceIndexChange,
  findReferenceRateChange,
  findRentIncrease,
  findTotalCents,
} from './findAmounts';
import {
  findPremiumYear,
  findStatedEffectiveDate,
  findStatedEndDate,
  findTaxYear,
  hasImmediateEffect,
} from './findEffectiveDates';
import { findLetterDates } from './findLetterDates';
import { findParties } from './findParties';
import {
  findCaseNumber,
  findCreditor,
  findPolicyNumber,
  findPremises,
  findStatedReasons,
} from './findReferences';
import type { LetterType } from './letterTypes';
import { type LetterText, parseLetterText } from './parseLetterText';

export type LetterDetails = ReturnType<typeof extractDetails>;

export interface LetterAnalysis extends Classification {
  letter: LetterText;
  /** Extracted for every type, because the user may correct letterType. A missing value is undefined. */
  details: LetterDetails;
}

/** Classifies a German, French or Italian letter and extracts its details without the language model. */
export function analyzeLetter(text: string): LetterAnalysis {
  const letter = parseLetterText(text);
  const classification = classifyLetter(letter);
  return { letter, ...classification, details: extractDetails(letter, classification.letterType) };
}

function extractDetails(letter: LetterText, letterType: LetterType) {
  const { letterDate, serviceDate, isRepeated } = findLetterDates(letter, letterType);
  const statedEndDate = findStatedEndDate(letter, letterDate ?? serviceDate);
  // The longest sentences come first, since a letterhead can be bilingual.
  const sentenceTexts = letter.sentences
    .map(({ text }) => text)
    .sort((first, second) => second.length - first.length);
  return {
    ...findParties(letter),
    language: detectLanguage(sentenceTexts.join(' '), 'de'),
    letterDate,
    serviceDate,
    isRepeated,
    statedEndDate,
    hasImmediateEffect: hasImmediateEffect(letter, statedEndDate),
    statedEffectiveDate: findStatedEffectiveDate(letter, letterDate),
    premiumYear: findPremiumYear(letter, letterDate),
    taxYear: findTaxYear(letter),
    caseNumber: findCaseNumber(letter),
    policyNumber: findPolicyNumber(letter),
    creditor: findCreditor(letter),
    premises: findPremises(letter),
    statedReasons: findStatedReasons(letter),
    totalCents: findTotalCents(letter),
    claimItems: findClaimItems(letter),
    rentCents: findRentIncrease(letter),
    referenceRate: findReferenceRateChange(letter),
    priceIndex: findPriceIndexChange(letter),
  };
}
