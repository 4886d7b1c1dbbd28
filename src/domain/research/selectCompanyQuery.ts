import type { Language } from '../language';
import { findCantonCode } from './cantons';
import { type CompanyQuery, findUidQuery, parseCompanyInput } from './company';
import { createKeywordMatcher, isPersonalStatement, isStopWord } from './keywords';

const REGISTER_WORDS = `uid, ide, idi, zefix, commercial register, trade register, vat number, vat registered,
  handelsregister*, mwst nummer, registre du commerce, numéro tva, registro di commercio, partita iva,
  торгов* реестр*, privredn* regist*, trgovinsk* regist*`;
const LOOKUP_WORDS = `${REGISTER_WORDS}, regist*, exist*, activ*, seat, address, headquarter*, look up, check, find,
  search, tell me about, know about, info*, who is, what is, eingetragen, gibt es, aktiv*, sitz, adres*, such*, prüf*,
  weisst du über, wer ist, was ist, inscrit*, siège, cherche*, vérifie*, qui est, parle* moi, iscritt*, esiste,
  attiv*, sede, indirizzo, cerca, verifica, chi è, parlami, зарегистрирован*, существует, адрес*, найди*, провер*,
  расскажи*, информаци*, postoji, sedište, pronađi*, proveri*, ko je`;
const COMPANY_WORDS = `company, firm, business, firma, unternehmen, entreprise, société, ditta, azienda, impresa,
  società, компани*, фирм*, firm*, kompanij*, preduzeć*`;

const mentionsRegister = createKeywordMatcher(REGISTER_WORDS);
const asksForLookup = createKeywordMatcher(LOOKUP_WORDS);
const isCompanyWord = createKeywordMatcher(`${COMPANY_WORDS}, called, named, namens`);
/** Capitalized words that stand beside a legal form without being a name. */
const isGenericWord =
  createKeywordMatcher(`${COMPANY_WORDS}, ${REGISTER_WORDS}, look, tell, check, find, search, show,
  suche, prüfe, finde, zeige, steht, existiert, cherche*, vérifie*, cerca, verifica, esiste, найди*, провер*,
  pronađi*, proveri*, employer, landlord, arbeitgeber*, vermieter*, chef*, kanton, canton*, gründung, unterschied,
  haftung, *kapital, vorteile, nachteile, kosten, konkurs, eintrag*, geschäftsführer*, verwaltungsrat,
  einzelfirma, liquidation, sitz, adresse, switzerland, art, ag, gmbh, sàrl`);
/** After one of these, the words describe a kind of company or a town in Aargau. */
const isIndefiniteLead = createKeywordMatcher('a, an, in, ein*, kein*, als, un, une, una');
const isNameLead = createKeywordMatcher(
  'is, does, of, for, up, ist, steht, hat, von, que, de, di, ли, у, li, za',
);

const TOKEN_PATTERN = /[^\s,;:!?()«»"“”„'’]*[^\s.,;:!?()«»"“”„'’]|[.,;:!?]/g;
const QUOTED_NAME_PATTERN = /(\S+) ["«“„] ?([^"«»“”]{3,60}?) ?["»”“]/;
/** Lower-case "sa" is a French and a Serbian word. */
const LEGAL_FORM_PATTERN =
  /^(?:AG|ag|SA|S\.A|[Gg]mb[Hh]|GMBH|[Ss][àa]rl|SARL|[Ss]agl|Ltd|LLC|KlG|АГ)$/;
const NAME_WORD_PATTERN = /^(?:[&+]|\d?\p{L}[\p{L}&+.-]*\d{0,3})$/u;
const REGISTERED_SUBJECT_PATTERN =
  /^(?:Is |Ist (?:die )?|Da li je )?(.{3,60}?) (?:(?:a )?registered (?:company|for VAT|in the)|im Handelsregister eingetragen|est-\S+ inscrite? au registre du commerce|è iscritt[ao] \S+ registro di commercio|зарегистрирована? в торговом|(?:upisana|registrovana) u privredn)/;
const MAX_NAME_WORD_COUNT = 4;
/** A question this short has no other subject than the company that it names. */
const MAX_BARE_TOKEN_COUNT = 10;

/** Returns the company that question asks about. One that is only mentioned is not looked up. */
export function selectCompanyQuery(question: string, language: Language): CompanyQuery | null {
  // "Che" is an Italian conjunction, which can precede an amount.
  const uidQuery = findUidQuery(question.replace(/\bche (?=\d)/g, ''));
  if (uidQuery) return uidQuery;
  const isLookup = asksForLookup(question);
  const tokens = question.match(TOKEN_PATTERN) ?? [];
  const describesCase = isPersonalStatement(question) || tokens.length > MAX_BARE_TOKEN_COUNT;
  if (describesCase && !isLookup) return null;
  const hasRegisterWord = mentionsRegister(question);
  const name =
    findQuotedName(question) ??
    findNameWithLegalForm(tokens, hasRegisterWord && !/\p{Lu}/u.test(question.slice(1))) ??
    findRegisteredSubject(question) ??
    (isLookup ? findIntroducedName(tokens, hasRegisterWord, language) : null);
  return name === null ? null : parseCompanyInput(name);
}

function findQuotedName(question: string): string | null {
  const [, precedingWord = '', name = null] = QUOTED_NAME_PATTERN.exec(question) ?? [];
  return isCompanyWord(precedingWord) ? name : null;
}

function takeNameWords(tokens: string[], allowsLowerCase: boolean): string[] {
  const candidates = tokens.slice(0, MAX_NAME_WORD_COUNT);
  const endIndex = candidates.findIndex(
    word =>
      !NAME_WORD_PATTERN.test(word) ||
      (!allowsLowerCase && !/[\p{Lu}&+]/u.test(word)) ||
      isStopWord(word) ||
      isGenericWord(word),
  );
  return endIndex === -1 ? candidates : candidates.slice(0, endIndex);
}

/** Finds "Muster Bau AG". */
function findNameWithLegalForm(tokens: string[], allowsLowerCase: boolean): string | null {
  for (const [index, token] of tokens.entries()) {
    if (!LEGAL_FORM_PATTERN.test(token)) continue;
    const words = takeNameWords(tokens.slice(0, index).reverse(), allowsLowerCase).reverse();
    const precedingWord = tokens[index - words.length - 1] ?? '';
    if (words.length > 0 && !isIndefiniteLead(precedingWord)) return [...words, token].join(' ');
  }
  return null;
}

/** Finds the name in "Is Muster a registered company?". */
function findRegisteredSubject(question: string): string | null {
  const words = REGISTERED_SUBJECT_PATTERN.exec(question)?.[1]?.split(' ');
  return words && takeNameWords(words, false).length === words.length ? words.join(' ') : null;
}

/** Finds the name in "the company Muster" and "the UID of Muster". */
function findIntroducedName(
  tokens: string[],
  hasRegisterWord: boolean,
  language: Language,
): string | null {
  for (const [index, token] of tokens.entries()) {
    if (!isCompanyWord(token) && !(hasRegisterWord && isNameLead(token))) continue;
    const words = takeNameWords(tokens.slice(index + 1), false);
    const name = words.join(' ');
    const nextToken = tokens[index + words.length + 1] ?? '.';
    // German capitalizes every noun: in "wenn die Firma Ferien streicht", a verb follows an object.
    const isObjectOfVerb =
      language === 'de' &&
      /^\p{Ll}/u.test(nextToken) &&
      !isStopWord(nextToken) &&
      !asksForLookup(nextToken);
    if (name !== '' && !isObjectOfVerb && !(words.length === 1 && findCantonCode(name)))
      return name;
  }
  return null;
}
