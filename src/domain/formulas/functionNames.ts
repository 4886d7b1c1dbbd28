/** English names with their German, French, Italian and Russian ones, for the most common functions. */
const LOCAL_NAMES: Record<string, string[]> = {
  SUM: ['SUMME', 'SOMME', 'SOMMA', 'СУММ'],
  AVERAGE: ['MITTELWERT', 'MOYENNE', 'MEDIA', 'СРЗНАЧ'],
  COUNT: ['ANZAHL', 'NB', 'CONTA.NUMERI', 'СЧЁТ'],
  COUNTA: ['ANZAHL2', 'NBVAL', 'CONTA.VALORI', 'СЧЁТЗ'],
  COUNTIF: ['ZÄHLENWENN', 'NB.SI', 'CONTA.SE', 'СЧЁТЕСЛИ'],
  SUMIF: ['SUMMEWENN', 'SOMME.SI', 'SOMMA.SE', 'СУММЕСЛИ'],
  IF: ['WENN', 'SI', 'SE', 'ЕСЛИ'],
  IFERROR: ['WENNFEHLER', 'SIERREUR', 'SE.ERRORE', 'ЕСЛИОШИБКА'],
  AND: ['UND', 'ET', 'E', 'И'],
  OR: ['ODER', 'OU', 'O', 'ИЛИ'],
  ROUND: ['RUNDEN', 'ARRONDI', 'ARROTONDA', 'ОКРУГЛ'],
  MROUND: ['VRUNDEN', 'ARRONDI.AU.MULTIPLE', 'ARROTONDA.MULTIPLO', 'ОКРУГЛТ'],
  VLOOKUP: ['SVERWEIS', 'RECHERCHEV', 'CERCA.VERT', 'ВПР'],
  TODAY: ['HEUTE', 'AUJOURDHUI', 'OGGI', 'СЕГОДНЯ'],
  DATE: ['DATUM', 'DATA', 'ДАТА'],
};

/** Supported functions that Excel reads from a file only with a prefix ([MS-XLSX] 2.2.2). */
const PREFIXED_NAME =
  /^(AGGREGATE|CHOOSECOLS|CHOOSEROWS|CONCAT|DAYS|DROP|HSTACK|IFNA|IFS|ISFORMULA|ISOWEEKNUM|LET|MAXIFS|MINIFS|NUMBERVALUE|PDURATION|RRI|SEQUENCE|SORTBY|SWITCH|TAKE|TEXTAFTER|TEXTBEFORE|TEXTJOIN|UNICHAR|UNICODE|UNIQUE|VSTACK|XLOOKUP|XMATCH|XOR|.+\.(AVG|DIST|EQ|EXC|INC|INV|LINEAR|MATH|P|PRECISE|S|SNGL))$/;

/** Returns the name under which XLSX stores a typed function name. */
export function getStoredFunctionName(typedName: string): string {
  if (typedName.startsWith('_')) return typedName;
  const name = typedName.toUpperCase();
  if (name === 'FILTER' || name === 'SORT') return `_xlfn._xlws.${name}`;
  if (PREFIXED_NAME.test(name)) return `_xlfn.${name}`;
  return (
    Object.entries(LOCAL_NAMES).find(([, localNames]) => localNames.includes(name))?.[0] ?? name
  );
}
