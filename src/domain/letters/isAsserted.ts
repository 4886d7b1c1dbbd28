import { compilePattern } from './normalizeOcrText';
import type { TextSegment } from './parseLetterText';

const HYPOTHESIS_PATTERN = compilePattern(
  /\b(falls|sollten?|wenn|sofern|andernfalls|anderenfalls|ansonsten|sonst|drohen|droht|erwägen|geplant|kann|sie können|können sie|voraussichtlich|allfällig\w*)\b/,
  /behalten (wir )?uns|wiederholungsfall|bei (weiteren|erneute|unbenütztem|ausbleiben|nichtbezahlung)|\bvor (der |dem )?(kündigung|inkasso|übergabe|zahlungsbefehl)/,
  /\bsi (vous|le|la|les|ce|cette|ces|cela|tel|votre|aucun|nous)\b|à défaut|faute de quoi|\bsinon\b|en cas d|passé ce délai|nous réserv|\b(pourr[aieo]|vous pouvez|peut\b|cas échéant|serions|serons|devrions|devrons|verrons|verrions|envisage|éventuel)/,
  /\bse (non|il|lei|entro|ciò|dovess\w+|tale)\b|qualora|altrimenti|in caso (di|contrario)|in difetto|ci riserviamo|\b(potr[àe]|può\b|sarem|dovrem|vedrem|eventuale)/,
  /\b(werden wir|wir werden|würden wir|werde ich|ich werde)\b.{0,120}(kündig|auflös|aufzulösen|beenden|entlass|inkasso)/,
  /\b\w+(erons|drons|ttrons|rions)\b.{0,120}(résili|licenci|congé|recouvr)/,
  /\b\w+rem+o\b.{0,120}(disd[ie]|licenzia|sciogli|incasso)/,
);
/** Tested before folding, which would make these equal to the past tense. */
const SUBJUNCTIVE_PATTERN = /\b(könnten?|müssten?|wären?|würden?|sähen)\b/i;
const PRECEDING_NEGATION_PATTERN = compilePattern(
  /\b(kein\w*|nicht|weder|verzicht\w*|ne|pas|aucune?|renon\w+|non|nessun\w*|alcun[a]?|rinunci\w+)\b[^,;:]{0,35}$/,
);
const INNER_NEGATION_PATTERN = compilePattern(/\b(nicht|kein\w*|pas|aucune?|non)\b(?!-)/);
const FOLLOWING_NEGATION_PATTERN = compilePattern(
  /^[^,;:]{0,30}\b(nicht|verzichten|n'est pas|non è)\b(?! bezahl)/,
);

/** Returns true if pattern matches segment without a negation in the same clause. */
export function isAffirmed({ foldedText }: TextSegment, pattern: RegExp): boolean {
  const match = pattern.exec(foldedText);
  return (
    match !== null &&
    !PRECEDING_NEGATION_PATTERN.test(foldedText.slice(0, match.index)) &&
    !INNER_NEGATION_PATTERN.test(match[0]) &&
    !FOLLOWING_NEGATION_PATTERN.test(foldedText.slice(match.index + match[0].length))
  );
}

/** Returns true if segment states pattern as a fact: not negated, threatened or conditional. */
export function isAsserted(segment: TextSegment, pattern: RegExp): boolean {
  return isAffirmed(segment, pattern) && !isHypothetical(segment);
}

export function isHypothetical({ text, foldedText }: TextSegment): boolean {
  return HYPOTHESIS_PATTERN.test(foldedText) || SUBJUNCTIVE_PATTERN.test(text);
}
