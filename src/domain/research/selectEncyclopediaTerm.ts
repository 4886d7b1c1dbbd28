import { createKeywordMatcher, isPersonalStatement, isStopWord } from './keywords';

const DEFINITION_LEADS = [
  "what(?:'s| is| are| was)(?: the meaning of| meant by)?|who (?:is|was)|tell me about|define|explain|what does(?= .* mean$)",
  'was (?:ist|isch|sind|bedeutet|heisst|heißt|versteht man unter)|wer (?:ist|war)|erkläre?(?: mir)?',
  "qu'est[- ]ce qu(?:e|')|c'est quoi|que (?:signifie|veut dire)|qui (?:est|était)|parlez?-moi de",
  "(?:che )?cos' ?[èe]'?|(?:che )?cosa (?:è|sono|significa|vuol dire)|chi (?:è|era)|parlami di",
  'что (?:такое|значит|означает)|кто (?:такой|такая|такие)',
  '[šs]t[ao] (?:je|su|zna[čc]i)(?: to)?|ko je(?: bi(?:o|la))?',
];
const DEFINITION_PATTERN = new RegExp(
  `^(?:${DEFINITION_LEADS.join('|')})(?: |(?<='))(.+?)(?: mean)?$`,
  'i',
);
const ARTICLE_PATTERN =
  /^(?:eigentlich )?(?:(?:an?|the|der|die|das|eine?[mnr]?|les?|la|un[eoa]?|il|lo|gli|i) |(?:l|un)')/i;
const COUNTRY_SUFFIX_PATTERN =
  / (?:in switzerland|in swiss law|in der schweiz|en suisse|in svizzera|в швейцарии|u [šs]vajcarskoj)$/i;
const TERM_PATTERN = /^\p{L}[\p{L}' -]{1,58}(?:\p{L}| \d[ab]?)$/u;
const MAX_WORD_COUNT = 4;

const isConnector = createKeywordMatcher('of, von, de, du, des, di, del, della, o, о');
/** Words that refer to the conversation or ask for advice, so that the phrase is no headword. */
const dependsOnContext = createKeywordMatcher(`
  next, best, better, difference, allowed, wrong, again, more, deadline, options, steps, those, these,
  nächste*, beste*, besser, unterschied, erlaubt, zulässig, frist, passiert, genau*, nochmal*,
  différence, mieux, délai, differenza, meglio, termine, quest*, quell*, разница, лучше, срок, razlika, bolje, rok, ovo`);

/** Returns the headword of a request for a definition, or null for any other question. */
export function selectEncyclopediaTerm(question: string): string | null {
  const sentences = question
    .replace(/’/g, "'")
    .replace(/["«»“”„]/g, '')
    .split(/[?!\n]|\.(?: |$)/)
    .map(sentence => sentence.replace(/\s+/g, ' ').trim());
  const request = sentences.find(sentence => DEFINITION_PATTERN.test(sentence));
  if (request === undefined) return null;
  const term = request
    .replace(DEFINITION_PATTERN, '$1')
    .replace(ARTICLE_PATTERN, '')
    .replace(COUNTRY_SUFFIX_PATTERN, '');
  const context = sentences.filter(sentence => sentence !== request);
  return isHeadword(term) && ![term, ...context].some(isPersonalStatement) ? term : null;
}

function isHeadword(term: string): boolean {
  const words = term.split(' ');
  return (
    TERM_PATTERN.test(term) &&
    // "Art." ends the sentence early in a question about an article of law.
    !/^art$/i.test(term) &&
    words.length <= MAX_WORD_COUNT &&
    words.every((word, index) => !isStopWord(word) || (index > 0 && isConnector(word))) &&
    !dependsOnContext(term)
  );
}
