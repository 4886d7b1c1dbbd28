import { type CalendarDate, parseDateInput } from '../calendarDate';
import { parseAmountInput } from '../money';
import { splitFoldedWords } from '../text/foldText';
import { type CurrencyMention, findCurrencyMentions } from './findCurrencyMentions';
import { asksHowMuch, createKeywordMatcher } from './keywords';

export interface RateQuery {
  sourceCurrency: string;
  targetCurrency: string;
  /** null if the question has no amount or an ambiguous one, such as 1.500. */
  amountCents: number | null;
  isAmountAmbiguous: boolean;
  date: CalendarDate;
}

const mentionsExchangeRate = createKeywordMatcher(`
  exchange rate*, wechselkurs*, devisenkurs*, umrechnungskurs*, zollkurs*, eurokurs, dollarkurs,
  taux de change, cours de change, tass* di cambio, курс* валют*, обменн* курс*, kursn* list*, devizn* kurs*`);
/** These words have other meanings, so they count only beside a currency. */
const mentionsConversion = createKeywordMatcher(`
  rate, convert*, conversion*, worth, kurs*, tageskurs, umrechn*, umgerechnet, wie steht, rechne, cours, taux,
  cambio, курс*, конверт*, пересчита*, pretvori*, preračuna*`);

const DATE_PATTERN = /\b(?:\d{1,2}[./]\d{1,2}[./](?:\d{4}|\d{2})|\d{4}-\d\d-\d\d)\b/;
/** A question this short, such as "EUR in CHF?", has no other subject than its currencies. */
const MAX_BARE_WORD_COUNT = 6;

export function selectRateQuery(question: string, today: CalendarDate): RateQuery | null {
  const mentions = findCurrencyMentions(question.replace(DATE_PATTERN, ';'));
  if (!asksForRate(question, mentions)) return null;
  const foreignCurrency = mentions.find(({ currency }) => currency !== 'CHF')?.currency ?? 'EUR';
  const { currency: sourceCurrency = foreignCurrency, amountText = null } =
    mentions.find(mention => mention.amountText !== null) ?? {};
  const otherCurrency = mentions.find(({ currency }) => currency !== sourceCurrency)?.currency;
  const amountCents = amountText === null ? null : parseAmountInput(amountText);
  const namedDate = parseDateInput(DATE_PATTERN.exec(question)?.[0] ?? '');
  return {
    sourceCurrency,
    targetCurrency: otherCurrency ?? (sourceCurrency === 'CHF' ? foreignCurrency : 'CHF'),
    amountCents,
    isAmountAmbiguous: amountText !== null && amountCents === null,
    date: namedDate !== null && namedDate < today ? namedDate : today,
  };
}

function asksForRate(question: string, mentions: CurrencyMention[]): boolean {
  if (mentionsExchangeRate(question)) return true;
  if (mentions.every(({ currency }) => currency === 'CHF')) return false;
  if (mentionsConversion(question)) return true;
  const hasAmount = mentions.some(({ amountText }) => amountText !== null);
  const isBare = splitFoldedWords(question).length <= MAX_BARE_WORD_COUNT;
  const hasCurrencyPair = new Set(mentions.map(({ currency }) => currency)).size > 1;
  return hasCurrencyPair
    ? hasAmount || isBare || asksHowMuch(question)
    : hasAmount && isBare && asksHowMuch(question);
}
