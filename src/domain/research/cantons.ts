import { createKeywordMatcher } from './keywords';

/** Names in the six languages, and large towns. A half-canton precedes the name that it contains. */
const CANTON_NAMES = {
  AG: 'aargau, argovi*, ааргау, аргау, argau*, aarau',
  AI: 'innerrhoden, rhodes intérieures, appenzello interno, иннерроден*, ineroden*',
  AR: 'ausserrhoden, rhodes extérieures, appenzello esterno, аусерроден*, auseroden*, herisau',
  BE: 'bern, berne, berna, bernu, берн, берне, берна, biel, bienne, thun',
  BL: 'basel land*, baselland, baselbiet, basel country, bâle campagne, basilea campagna, базел* ланд*, bazel* land*, liestal',
  BS: 'basel, bâle, basilea, базел*, bazel*',
  FR: 'freiburg*, fribourg, friburg*, фрибур*',
  GE: 'genf, genève, geneva, ginevra, женев*, ženev*',
  GL: 'glarus*, glaris, glarona, гларус*',
  GR: 'graubünden, grisons, grigioni, граубюнден*, graubinden*, chur, davos',
  JU: 'jura, giura, юра, юре, juri',
  LU: 'luzern*, lucern*, люцерн*',
  NE: 'neuenburg, neuchâtel, невшател*, nešatel*',
  NW: 'nidwald*, nidvald*, нидвальден*',
  OW: 'obwald*, obvald*, обвальден*',
  SG: 'gallen, saint gall, st gall, san gallo, галлен*, galen*',
  SH: 'schaffhausen, schaffhouse, sciaffusa, шаффхаузен*, шафхаузен*, šafhauzen*',
  SO: 'solothurn, soleure, soletta, золотурн*, soloturn*, zoloturn*, olten',
  SZ: 'schwyz, schwytz, svitto, швиц*, švic, švicu',
  TG: 'thurgau, thurgovie, turgovia, тургау, turgau*',
  TI: 'tessin, ticino, тичино, tičin*, lugano, лугано, bellinzona, locarno',
  UR: 'uri, uriju, ури',
  VD: 'waadt, vaud, кантон* во, kanton* vo, lausanne, losanna, лозанн*, lozan*',
  VS: 'wallis, valais, vallese, вале, kanton* vale, sion',
  ZG: 'zug, zoug, zugo, цуг, цуге, cug, cugu',
  ZH: 'zürich, züri, zurigo, цюрих*, cirih*, winterthur',
};

const CANTON_MATCHERS = Object.entries(CANTON_NAMES).map(([code, names]) => ({
  code,
  hasName: createKeywordMatcher(names),
}));

const CODE_PATTERN = /(?:\b(?:in|[KkCc]anton[eu]?)|кантон\S?) ([A-Z]{2})\b|\bCH-([A-Z]{2})\b/;

/** Returns the abbreviation of a canton that text names, or null. */
export function findCantonCode(text: string): string | null {
  const codeMatch = CODE_PATTERN.exec(text);
  const typedCode = codeMatch?.[1] ?? codeMatch?.[2];
  return (
    CANTON_MATCHERS.find(({ code, hasName }) => code === typedCode || hasName(text))?.code ?? null
  );
}
