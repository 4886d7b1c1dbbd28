import { parseAmountInput } from '../money';
import { compilePattern } from './normalizeOcrText';
import { filterSegments, type LetterText, type TextSegment } from './parseLetterText';

/** An amount has a currency before it, or cents or a dash after it. A date or a percentage is none. */
const AMOUNT_PATTERN =
  /(?<![\d.,'])(?:\d{1,3}(?:[' ]\d{3})+|\d{1,7})[.,](?:\d\d(?![.,]?\d| ?%)|[-–—])|(?<=(?:CHF|[Ff]r\.) ?)(?:\d{1,3}(?:[' ]\d{3})+|\d{1,7})(?![\d']|[.,]\d)/g;
const REFERENCE_RATE_PATTERN = /(?<![\d.,+])[1-4](?:[.,](?:00?|25|50?|75))?(?= ?(?:%|Prozent))/g;
const PRICE_INDEX_PATTERN = /(?<![\d.,'])(?:9\d|1\d\d)[.,]\d(?!\d)/g;

const TOTAL_LABEL = compilePattern(/total|gesamt|rechnungsbetrag|zu bezahlen|à payer|da pagare/);
const RENT_LABEL = compilePattern(
  /miet(e|zins)|loyer|pigione|canone|affitto|^(bisher|neu|ancien|actuel|nouveau|attuale|nuov)/,
);
const GROSS_RENT_LABEL = compilePattern(/^(?!.*\bnet).*(brut|lord[ao]|total|inkl|compris)/);
const ANNUAL_RENT_LABEL = compilePattern(
  /^(?!.*(monat|mois|mens|mese)).*(jahres(netto)?miet|jährlich|pro jahr|annu|par an\b)/,
);
const REFERENCE_RATE_LABEL = compilePattern(
  /referenzzins|hypothe|taux.{0,20}référence|tasso.{0,30}riferimento|ipotecari/,
);
const PRICE_INDEX_LABEL = compilePattern(
  /index|teuerung|indice|\b(lik|ipc|ispc)\b|renchérissement|rincaro/,
);

/** The first matching label gives an item its type. */
const CLAIM_ITEM_LABELS = [
  [
    'principal',
    compilePattern(
      /^(haupt|grund)?forderung|^rechnung|kapital|capital|^créance|principal|^facture|^credito|^fattura/,
    ),
  ],
  ['damage', compilePattern(/schaden|dommage|danno|\b106 (or|co)\b/)],
  ['interest', compilePattern(/zins|intérêt|interess/)],
  ['reminderFee', compilePattern(/mahn(spesen|gebühr|kosten)|rappel|sollecit|richiamo/)],
  ['otherFee', compilePattern(/gebühr|kosten|spesen|frais|spese|tass[ae]/)],
] as const;

export interface ClaimItem {
  itemType: (typeof CLAIM_ITEM_LABELS)[number][0];
  amountCents: number;
}

export interface ValueChange {
  oldValue: number;
  newValue: number;
}

function listAmountsInCents({ text }: TextSegment): number[] {
  return (text.match(AMOUNT_PATTERN) ?? []).flatMap(amount => parseAmountInput(amount) ?? []);
}

export function findTotalCents({ lines }: LetterText): number | undefined {
  const totals = filterSegments(lines, TOTAL_LABEL).flatMap(listAmountsInCents);
  return totals.length > 0 ? Math.max(...totals) : undefined;
}

/** Returns the rows of a demand's table: the lines with a known label and one amount. */
export function findClaimItems({ sentences }: LetterText): ClaimItem[] {
  return sentences.flatMap(line => {
    const [amountCents, ...otherAmounts] = listAmountsInCents(line);
    const isRow =
      otherAmounts.length === 0 && !TOTAL_LABEL.test(line.foldedText) && !line.text.endsWith('.');
    if (amountCents === undefined || !isRow) return [];
    const itemType = CLAIM_ITEM_LABELS.find(([, label]) => label.test(line.foldedText))?.[0];
    return itemType ? { itemType, amountCents } : [];
  });
}

function listMonthlyAmountsInCents(segment: TextSegment): number[] {
  const monthCount = ANNUAL_RENT_LABEL.test(segment.foldedText) ? 12 : 1;
  return listAmountsInCents(segment).map(cents => Math.round(cents / monthCount));
}

/** Returns the old and the new monthly net rent in cents. */
export function findRentIncrease({ sentences }: LetterText): ValueChange | undefined {
  const amounts = filterSegments(sentences, RENT_LABEL)
    .filter(sentence => !GROSS_RENT_LABEL.test(sentence.foldedText))
    .flatMap(listMonthlyAmountsInCents);
  // Service charges and the difference are much smaller than either rent.
  const minRentCents = Math.max(...amounts.slice(0, 3)) / 2;
  const [first, second] = new Set(amounts.filter(amount => amount > minRentCents));
  if (first === undefined || second === undefined) return undefined;
  const [oldValue, newValue] = [Math.min(first, second), Math.max(first, second)];
  return newValue < 2 * oldValue ? { oldValue, newValue } : undefined;
}

export function findReferenceRateChange(letter: LetterText): ValueChange | undefined {
  return findValueChange(letter, REFERENCE_RATE_LABEL, REFERENCE_RATE_PATTERN);
}

export function findPriceIndexChange(letter: LetterText): ValueChange | undefined {
  return findValueChange(letter, PRICE_INDEX_LABEL, PRICE_INDEX_PATTERN);
}

function findValueChange({ sentences }: LetterText, label: RegExp, valuePattern: RegExp) {
  const [oldValue, newValue] = filterSegments(sentences, label)
    .flatMap(
      ({ foldedText }) => foldedText.slice(foldedText.search(label)).match(valuePattern) ?? [],
    )
    .map(value => Number(value.replace(',', '.')));
  return oldValue === undefined || newValue === undefined ? undefined : { oldValue, newValue };
}
