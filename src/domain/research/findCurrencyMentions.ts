import { foldText } from '../text/foldText';

export interface CurrencyMention {
  /** ISO 4217. */
  currency: string;
  /** The number directly before or after the currency, as typed. */
  amountText: string | null;
}

const DOLLAR = '(?:dol{1,2}ar(?:s|o|i|a|e|u|ima|kurs)?|доллар*)';
const CROWN = '(?:kron*|couronnes?|coron[ae]|крон*|krun*)';

function qualifyUnit(adjectives: string, unit: string): string {
  return `(?:${adjectives}) ${unit}|${unit} (?:${adjectives})`;
}

/**
 * Regular expressions over folded text, in which `*` is the rest of a word. A qualified unit
 * precedes the bare one.
 */
const CURRENCY_NAMES = Object.entries({
  CHF: 'chf|s?fr|(?:swiss |schweizer |швейцарск* |svajcarsk* )?(?:franken|francs?|franch?[io]|франк(?:а|и|ов|ах|у)?|fran(?:ak|ka|ke|ku|aka|cima))',
  EUR: 'eur|€|euros?|eurokurs|евро|e[uv]r(?:o|a|e|ima)',
  CAD: `cad|${qualifyUnit('[ck]anad*|канадск*', DOLLAR)}`,
  AUD: `aud|${qualifyUnit('australi*|австрали*', DOLLAR)}`,
  NZD: `nzd|${qualifyUnit('new zealand|neuseel*|neo.?zeland*|новозеландск*|novozeland*', DOLLAR)}`,
  HKD: `hkd|${qualifyUnit('(?:d[ei] )?hong ?kon*|гонконгск*', DOLLAR)}`,
  SGD: `sgd|${qualifyUnit('(?:d[ei] )?singap*|сингапурск*', DOLLAR)}`,
  USD: `usd|(?:us)?\\$|(?:us[ -]|ameri* |американск* )?${DOLLAR}`,
  GBP: 'gbp|£|(?:brit* )?(?:pounds?|pfund|livres? sterling|sterlin[ae]|фунт*|funt[aei])',
  JPY: 'jpy|(?:japan* )?(?:yens?|иен[аыу]?|jena)',
  CNY: 'cny|yuans?|renminbi|юан*|juana',
  RSD: 'rsd|(?:serbi* |srpsk* )?dinar*|динар*',
  RUB: 'rub|₽|rubel|ro?ubles?|rubl[oi]|рубл*|rublj*',
  UAH: 'uah|hryvni*|hrywn*|грив*|grivn*',
  PLN: 'pln|zlot*|злот*',
  HUF: 'huf|forint*|форинт*',
  INR: 'inr|rupees?|ro?upi[ae][ns]?|рупи*|rupij*',
  THB: 'thb|baht',
  TRY: qualifyUnit('tur[kcqs]*|турецк*', '(?:lir[aei]|livres?|лир*)'),
  SEK: `sek|${qualifyUnit('swedish|schwed*|sudois*|sved*|шведск*', CROWN)}`,
  NOK: `nok|${qualifyUnit('nor[wv]e*|норвежск*', CROWN)}`,
  DKK: `dkk|${qualifyUnit('dan[ioe]*|dansk*|датск*', CROWN)}`,
  CZK: `czk|${qualifyUnit('czech|tschech*|tchequ*|cec[ah]*|чешск*|cesk*', CROWN)}`,
});

/** Other ISO codes count only in capitals, because several are also words. */
const UPPER_CASE_CODE_PATTERN =
  /\b(?:AED|ALL|ARS|BAM|BRL|CLP|COP|EGP|IDR|ILS|ISK|KRW|KZT|LKR|MAD|MKD|MXN|MYR|PHP|RON|SAR|TND|TRY|TWD|VND|ZAR)\b/g;

const NAME_GROUPS = CURRENCY_NAMES.map(([, names]) => `(${names.replace(/\*/g, '[a-zа-я]*')})`);
const MENTION_PATTERN = new RegExp(
  `(?<![a-zа-я])(?:${NAME_GROUPS.join('|')}|iso_([a-z]{3}))(?![a-zа-я])`,
  'g',
);

/** A magnitude word stays in the amount, which is then rejected instead of being misread. */
const AMOUNT =
  "\\d(?:[\\d'’.,]{0,18}\\d)?(?: \\d{3}(?!\\d)){0,3}(?:[.,]\\d\\d?|\\.[-–])?(?: ?(?:k|mio|mil[a-z]*|thousand|tausend|тыс[а-я]*|млн|hiljad[a-z]*)(?![a-zа-я])\\.?)?";
const PRECEDING_AMOUNT_PATTERN = new RegExp(`(${AMOUNT}) ?$`);
const FOLLOWING_AMOUNT_PATTERN = new RegExp(`^\\.? ?(${AMOUNT})`);

/** Returns the currencies that question names, in order. */
export function findCurrencyMentions(question: string): CurrencyMention[] {
  const text = foldText(question.replace(UPPER_CASE_CODE_PATTERN, 'iso_$&')).replace(/\s+/g, ' ');
  return [...text.matchAll(MENTION_PATTERN)].map(match => {
    const [name, ...groups] = match;
    const groupIndex = groups.findIndex(group => group !== undefined);
    const amountMatch =
      PRECEDING_AMOUNT_PATTERN.exec(text.slice(0, match.index)) ??
      FOLLOWING_AMOUNT_PATTERN.exec(text.slice(match.index + name.length));
    return {
      currency: CURRENCY_NAMES[groupIndex]?.[0] ?? name.slice(-3).toUpperCase(),
      amountText: amountMatch?.[1] ?? null,
    };
  });
}
