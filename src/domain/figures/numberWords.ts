import { type Language, LANGUAGES } from '../language';
import { foldText } from '../text/foldText';

/** The values of the comma-separated groups in NUMBER_WORDS. */
const VALUES = [
  0.5, 1, 1.5, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 30, 40, 50, 60,
  70, 80, 90, 100, 1000, 1_000_000, 200, 300, 400, 500,
];

/** Cardinals with their inflected forms. Other numbers are compounds of these. */
const NUMBER_WORDS: Record<Language, string> = {
  de: `halb halbe halben halbes, ein eine einem einen einer eines, anderthalb eineinhalb,
    zwei zweier, drei dreier, vier, fünf, sechs, sieben, acht, neun, zehn, elf, zwölf, dreizehn,
    vierzehn, fünfzehn, sechzehn, siebzehn, achtzehn, neunzehn, zwanzig, dreissig, vierzig, fünfzig,
    sechzig, siebzig, achtzig, neunzig, hundert, tausend, million millionen mio`,
  en: `half, one, , two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen,
    fourteen, fifteen, sixteen, seventeen, eighteen, nineteen, twenty, thirty, forty, fifty, sixty,
    seventy, eighty, ninety, hundred, thousand, million`,
  fr: `demi demie, un une, , deux, trois, quatre, cinq, six, sept, huit, neuf, dix, onze, douze,
    treize, quatorze, quinze, seize, , , , vingt vingts, trente, quarante, cinquante, soixante,
    septante, huitante, nonante, cent cents, mille, million millions`,
  it: `mezzo mezza, un uno una, , due, tre, quattro, cinque, sei, sette, otto, nove, dieci, undici,
    dodici, tredici, quattordici, quindici, sedici, diciassette, diciotto, diciannove, venti vent,
    trenta trent, quaranta quarant, cinquanta cinquant, sessanta sessant, settanta settant,
    ottanta ottant, novanta novant, cento, mille mila, milione milioni`,
  ru: `пол полу, один одна одно одну одного одной одному одним, полтора полторы полутора,
    два две двух двум двумя, три трех трем тремя, четыре четырех четырем, пять пяти, шесть шести,
    семь семи, восемь восьми, девять девяти, десять десяти, одиннадцать одиннадцати,
    двенадцать двенадцати, тринадцать тринадцати, четырнадцать четырнадцати, пятнадцать пятнадцати,
    шестнадцать шестнадцати, семнадцать семнадцати, восемнадцать восемнадцати,
    девятнадцать девятнадцати, двадцать двадцати, тридцать тридцати, сорок сорока,
    пятьдесят пятидесяти, шестьдесят шестидесяти, семьдесят семидесяти, восемьдесят восьмидесяти,
    девяносто девяноста, сто ста, тысяча тысячи тысячу тысяч тыс, миллион миллиона миллионов млн,
    двести двухсот, триста трехсот, четыреста четырехсот, пятьсот пятисот`,
  'sr-Latn': `pola, jedan jedna jedno jednu jednog jedne jednom, , dva dve dvije, tri, četiri, pet,
    šest, sedam, osam, devet, deset, jedanaest, dvanaest, trinaest, četrnaest, petnaest, šesnaest,
    sedamnaest, osamnaest, devetnaest, dvadeset, trideset, četrdeset, pedeset, šezdeset, sedamdeset,
    osamdeset, devedeset, sto, hiljadu hiljada hiljade, milion miliona, dvesta, trista, četiristo,
    petsto`,
};

/** "und" joins the parts of a German compound and adds nothing to its value. */
const GERMAN_CONJUNCTION = 'und';

const DICTIONARIES = LANGUAGES.map(language => {
  const valuesByWord = new Map<string, number>();
  foldText(NUMBER_WORDS[language])
    .split(',')
    .forEach((group, groupIndex) => {
      for (const word of group.match(/\S+/g) ?? [])
        valuesByWord.set(word, VALUES[groupIndex] ?? NaN);
    });
  const words = [...valuesByWord.keys()].sort((first, second) => second.length - first.length);
  const partPattern = new RegExp(`(?:${GERMAN_CONJUNCTION})?(${words.join('|')})`, 'gy');
  return { language, valuesByWord, partPattern };
});

export interface NumberPrefix {
  language: Language;
  value: number;
  /** What follows the number in the word: "monatig" in "dreimonatig". */
  remainder: string;
}

/** Returns the value of a number that is spelled as parts: [2, 100, 5, 20] is 225. */
export function combineNumberParts(parts: readonly number[]): number {
  let total = 0;
  let group = 0;
  for (const part of parts) {
    if (part === 1000 || part === 1_000_000) {
      total += (group || 1) * part;
      group = 0;
    } else if (part === 100) group = (group || 1) * part;
    else group += part;
  }
  return total + group;
}

/** Returns the number with which foldedWord starts, once for each language that reads one. */
export function parseNumberPrefixes(
  foldedWord: string,
  languages: readonly Language[],
): NumberPrefix[] {
  // Italian writes cento + ottanta with a single o.
  const word = foldedWord.replace('centott', 'centoott');
  return DICTIONARIES.flatMap(({ language, valuesByWord, partPattern }) => {
    const parts = languages.includes(language) ? word.match(partPattern) : null;
    if (!parts) return [];
    const values = parts.map(
      part =>
        valuesByWord.get(part) ?? valuesByWord.get(part.slice(GERMAN_CONJUNCTION.length)) ?? NaN,
    );
    return {
      language,
      value: combineNumberParts(values),
      remainder: word.slice(parts.join('').length),
    };
  });
}
