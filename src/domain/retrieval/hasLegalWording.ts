import type { Language } from '../language';
import { splitFoldedWords } from '../text/foldText';
import { transliterateSerbian } from '../text/transliterateSerbian';

/** The beginnings of folded words for rights, duties and what is allowed. */
const RIGHTS_PATTERNS: Record<Language, RegExp> = {
  de: /^(darf|durf|muss|recht(e|lich|ens)?$|gesetz|(il)?legal|erlaubt|zulassig|verbot|(ver)?pflicht|anspruch|haft|straf|frist|(un)?gultig)/,
  en: /^(may$|must$|rights$|laws?$|(il)?legal|allowed|permitted|oblig|entitle|liab|deadline|valid$)/,
  fr: /^(droits?$|lois?$|(il)?legal|dois$|doit$|doivent$|autoris|interdit|oblig|responsab|delai|valable)/,
  it: /^(diritt|legge$|(il)?legal|deve$|devono$|consentit|vietat|obblig|responsab|termine$|valid[oa]$)/,
  ru: /^(прав[оа]$|вправе|(не)?законн|долж[ен]|обязан|разреш|запрещ|положен[аоы]?$|срок)/,
  'sr-Latn':
    /^(prav[oa]$|(ne)?zakon|smem?$|mora|dozvolj|zabranj|obavez|duz(an|na)$|rok$|odgovoran)/,
};

/** The beginnings of folded words for the parties and documents of everyday disputes. */
const DISPUTE_PATTERNS: Record<Language, RegExp> = {
  de: /^(vermiet|(nach|unter)?miet|arbeitgeb|chef|nachbar|kunden?$|polizei|behord|vertrag|kundig|gekundigt|steuer(n|erkl|amt))/,
  en: /^(landlord|tenant|rent$|employer|boss|neighbo|customer|client|police|authorit|contract|dismiss|tax(es)?$)/,
  fr: /^(bail|locataire|loyer|employeur|patron|chef|voisin|client|police|autorite|contrat|licenci|resili|impot)/,
  it: /^(locator|inquilin|affitt|datore|capo$|vicin[oai]$|client|polizia|autorita|contratt|licenzi|disdett|impost[ae]$)/,
  ru: /^(аренд|хозя|работодател|начальни|сосед|клиент|полици|договор|увол|налог)/,
  'sr-Latn': /^(stanodav|gazd|kirij|poslodav|sef|komsij|klijent|policij|ugovor|otkaz|porez)/,
};

/** Whether question has a word that is typical of legal questions and rare in others. */
export function hasLegalWording(question: string, language: Language): boolean {
  const text = language === 'sr-Latn' ? transliterateSerbian(question) : question;
  return splitFoldedWords(text).some(
    word => RIGHTS_PATTERNS[language].test(word) || DISPUTE_PATTERNS[language].test(word),
  );
}
