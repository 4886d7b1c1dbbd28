import type { Language } from '../language';
import type { EntryScores } from './scoreEntries';
import { scoreDocuments, type SearchIndex, selectTopIndexes } from './searchIndex';
import { getStemTerm } from './tokenizeText';

/** How a question relates to the previous one. */
export type QuestionKind = 'follow-up' | 'related' | 'new-subject';

const MAX_FOLLOW_UP_WORD_COUNT = 2;
const MAX_COMPARED_WORD_COUNT = 30;
/** The number of the previous question's best entries whose words make up its subject. */
const SUBJECT_ENTRY_COUNT = 20;
/** One occurrence in an entry's own text reaches this; a word of a related entry does not. */
const MIN_WORD_SCORE_SHARE = 0.22;
const MAX_UNRELATED_WORD_SHARE = 0.5;

const FOLLOW_UP_PATTERNS: Record<Language, RegExp> = {
  de: /^(und|aber|oder|auch|gilt das|was,? wenn) /i,
  en: /^(and|but|or|also|does (that|this)|(what|how) (if|about)) /i,
  fr: /^(et|mais|ou|aussi|même) /i,
  it: /^(ed?|ma|o|anche|vale anche) /i,
  ru: /^(а|и|но|или|даже) /i,
  'sr-Latn': /^(a|i|ali|ili|šta ako|а|и) /i,
};

/** The beginnings of folded words that refer to the last answer, as in "Explain more simply". */
const CLARIFICATION_PATTERNS: Record<Language, RegExp> = {
  de: /^(erklar|beispiel|genau|einfach|ausfuhrlich|mehr|wirklich|stimmt|sicher$|bedeut|heisst|wieso|weiter)/,
  en: /^(expla|example|exact|simpl|detail|elaborat|more|really|true|correct|sure|mean|tell|give|next)/,
  fr: /^(expli|exemple|exact|simpl|detail|precis|plus|vrai|signifi|dire|ensuite)/,
  it: /^(spieg|esempio|esatt|semplic|dettagl|meglio|piu|davvero|vero$|sicur|signific|cio$|poi)/,
  ru: /^(объясн|поясн|пример|например|точно|проще|подробн|правда|значит|дальше)/,
  'sr-Latn': /^(objasn|pojasn|primer|tacno|jednostavn|detaljn|stvarno|sigurn|znaci|dalje)/,
};

/** Folded words that thank for the last answer, or ask for it in another length or language. */
const REACTION_PATTERNS: Record<Language, RegExp> = {
  de: /^(danke?|merci|vielen|ok|okay|kurzer|nochmals?|sage?|ubersetzen?|deutsch|englisch|franzosisch|italienisch)$/,
  en: /^(thanks?|lot|very|ok|okay|shorter|again|say|translate|german|english|french|italian)$/,
  fr: /^(merci|beaucoup|plait|ok|court|traduis(ez)?|allemand|anglais|francais|italien)$/,
  it: /^(grazie|mille|favore|ok|breve|traduc[ai]|tedesco|inglese|francese|italiano)$/,
  ru: /^(спасибо|большое|пожалуиста|ок|короче|переведи(те)?|(немецк|англииск|французск|итальянск|русск)(и|ии|ом))$/,
  'sr-Latn':
    /^(hvala|puno|molim|ok|krace|prevedi(te)?|(nemack|englesk|francusk|italijansk|srpsk)(i|om))$/,
};

/** The beginnings of folded words that fit any subject: time limits, costs, form, proof and help. */
const PROCEDURE_PATTERNS: Record<Language, RegExp> = {
  de: /^(frist(en)?$|zeit$|lange?$|dauer|reagier|antwort|kost|schriftlich|beweis|unterlagen|dokument|wenden|anwalt|ausnahme|gilt)/,
  en: /^(deadline|time$|long$|soon|react|respon[ds]e?$|reply|cost|writing|proof|prove|evidence|document|contact|lawyer|exception|appl(y|ies))/,
  fr: /^(delai|temps|prend|reagi|repond|cout|ecrit|preuve|prouver|document|adresser|avocat|exception)/,
  it: /^(termin[ei]$|entro$|tempo$|dura$|reagi|rispond|cost[aio]$|iscritto|prove$|document|rivolg|avvocat|eccezion)/,
  ru: /^(срок|врем(я|ени)$|долго$|(от)?реагир|ответ(ит|ить)?$|стоит|письменн|доказ|документ|обра[тщ]|адвокат|юрист|исключени)/,
  'sr-Latn':
    /^(rok|vreme(na)?$|dugo$|traje|reag|odgovor(im?|iti)?$|kosta|pismen|dokaz|dokument|obrat|advokat|izuze)/,
};

/** Returns the words that can name a subject: "Ferien", but not "Frist" or "danke". */
export function selectSubjectWords(words: readonly string[], language: Language): string[] {
  return removeConversationWords(words, language).filter(
    word => !PROCEDURE_PATTERNS[language].test(word),
  );
}

function removeConversationWords(words: readonly string[], language: Language): string[] {
  return words
    .filter(word => !CLARIFICATION_PATTERNS[language].test(word))
    .filter(word => !REACTION_PATTERNS[language].test(word));
}

/** A short question is a follow-up only if all its words belong to the previous one's subject. */
export function classifyQuestion(
  index: SearchIndex,
  { question, words, language }: { question: string; words: string[]; language: Language },
  previous: EntryScores,
): QuestionKind {
  if (FOLLOW_UP_PATTERNS[language].test(question)) return 'follow-up';
  const topicWords = removeConversationWords(words, language).slice(0, MAX_COMPARED_WORD_COUNT);
  if (topicWords.length === 0) return 'follow-up';
  if (previous.topScore === 0) return 'new-subject';

  const entryIndexes = selectTopIndexes(previous.scores, SUBJECT_ENTRY_COUNT);
  const sharedWords = topicWords.filter(word => {
    const { scores, maxPossibleScore } = scoreDocuments(index, new Map([[getStemTerm(word), 1]]));
    const minScore = MIN_WORD_SCORE_SHARE * maxPossibleScore;
    return entryIndexes.some(entryIndex => (scores[entryIndex] ?? 0) >= minScore);
  });
  const sharedWordShare = sharedWords.length / topicWords.length;
  if (sharedWordShare === 1 && topicWords.length <= MAX_FOLLOW_UP_WORD_COUNT) return 'follow-up';
  return sharedWordShare > MAX_UNRELATED_WORD_SHARE ? 'related' : 'new-subject';
}
