import type { LetterAnalysis } from './analyzeLetter';
import { isAffirmed } from './isAsserted';
import type { LetterType } from './letterTypes';
import { compilePattern } from './normalizeOcrText';
import { filterSegments } from './parseLetterText';

/** A variant of a letter type to which the type's guidance and reply template do not apply. */
export type SpecialCase =
  'billOfExchange' | 'summaryDismissal' | 'preliminaryDecision' | 'courtAppeal' | 'rentArrears';

export type GuidanceId = LetterType | SpecialCase;

const BILL_OF_EXCHANGE_PATTERN = compilePattern(
  /(zahlungsbefehl|commandement|precetto).{0,50}(wechselbetreibung|effets de change|cambiaria)/,
  /^.{0,25}(wechselbetreibung|effets de change|cambiaria)$/,
);
const PRELIMINARY_DECISION_PATTERN = compilePattern(
  /^(\w+ ?: )?(vorbescheid|projet de décision|préavis|progetto di decisione|preavviso)/,
);
export const OBJECTION_RULING_PATTERN = compilePattern(
  /einsprache-?entscheid|décision sur (opposition|réclamation)|decisione su (opposizione|reclamo)/,
);
const OBJECTION_PATTERN = compilePattern(/einsprache|opposi[tz]ion|réclam/);
const APPEAL_PATTERN = compilePattern(/\b(beschwerde|rekurs|recours|ricorso)\b/);
const RENT_ARREARS_PATTERN = compilePattern(
  /\b257 ?d\b|mietzins(ausstand|rückstand)|ausstehende\w* miet|loyers? (impayé|arriéré)|pigion[ei] (arretrat|scopert)/,
);

export function findSpecialCase(
  { letter, details }: LetterAnalysis,
  letterType: LetterType,
): SpecialCase | undefined {
  const hasHeading = (pattern: RegExp) =>
    letter.headings.some(heading => isAffirmed(heading, pattern));
  const hasMention = (pattern: RegExp) => filterSegments(letter.sentences, pattern).length > 0;
  switch (letterType) {
    case 'payment-order':
      return hasHeading(BILL_OF_EXCHANGE_PATTERN) ? 'billOfExchange' : undefined;
    case 'dismissal':
      return details.hasImmediateEffect ? 'summaryDismissal' : undefined;
    case 'tax-assessment':
    case 'social-insurance-decision': {
      if (hasHeading(PRELIMINARY_DECISION_PATTERN)) return 'preliminaryDecision';
      const allowsOnlyAppeal = hasMention(APPEAL_PATTERN) && !hasMention(OBJECTION_PATTERN);
      return allowsOnlyAppeal || hasHeading(OBJECTION_RULING_PATTERN) ? 'courtAppeal' : undefined;
    }
    case 'invoice':
    case 'other':
      return hasMention(RENT_ARREARS_PATTERN) ? 'rentArrears' : undefined;
    default:
      return undefined;
  }
}
