export interface Unit {
  dimension: 'hours' | 'days' | 'months' | 'francs' | 'euros' | 'percent';
  /** The size of the unit in its dimension: a year is 12 months. */
  factor: number;
}

/** Each pattern matches a whole folded word in any of the six languages. */
const UNITS: readonly (Unit & { pattern: RegExp })[] = [
  {
    dimension: 'hours',
    factor: 1,
    pattern:
      /^((arbeits|wochen)?stunden?|uhr|hours?|heures?|or[ae]|час(а|ов|ам|ами|ах)?|sat[ai]?|casova)$/,
  },
  {
    dimension: 'days',
    factor: 1,
    pattern:
      /^((arbeits|werk|kalender|ferien)?tag(e|en|es)?|tagig.*|taggelder.?|days?|jours?|giorn[oi]|день|дн(я|еи|ям|ями|ях)|дневн.*|dan[ai]?)$/,
  },
  {
    dimension: 'days',
    factor: 7,
    pattern:
      /^((ferien)?woche(n|nlohne?)?|wochig.*|weeks?|semaines?|settiman[ae]|недел.*|nedelj[aeiu]|sedmic[aeu])$/,
  },
  {
    dimension: 'months',
    factor: 1,
    pattern:
      /^((kalender)?monat(e|en|s.*|ig.*)?|months?|mois|mes[ei]|mensilita|месяц.*|месячн.*|mj?esec[ai]?|mesecn.*)$/,
  },
  {
    dimension: 'months',
    factor: 12,
    pattern:
      /^((dienst|kalender|beitrags|alters|lebens)?jahr(e|en|es)?|jahrig.*|years?|ans?|annees?|ann[oi]|год(а|у|ам|ами)?|лет|летн.*|godin[aeu])$/,
  },
  {
    dimension: 'francs',
    factor: 1,
    pattern: /^(chf|s?fr|franken|francs?|franchi|франк.*|franak|fran(ak|k)a)$/,
  },
  { dimension: 'euros', factor: 1, pattern: /^(€|eur|euros?|евро|evra)$/ },
  {
    dimension: 'percent',
    factor: 1,
    pattern:
      /^(%|prozent(e|en|punkte?)?|percent|pourcents?|percento|процент.*|procen(at|ta|ata)|odsto|posto)$/,
  },
];

export function findUnit(foldedWord: string): Unit | undefined {
  return UNITS.find(unit => unit.pattern.test(foldedWord));
}
