import type { Party } from '../party';
import {
  checkQrBill,
  isPermittedText,
  MAX_MESSAGE_LENGTH,
  type QrBillViolation,
} from './checkQrBill';
import type { QrBill } from './QrBill';
import { getReferenceType, normalizeReference } from './reference';

const LINE_INDEXES = {
  qrType: 0,
  version: 1,
  codingType: 2,
  iban: 3,
  creditor: 4,
  ultimateCreditor: 11,
  amount: 18,
  currency: 19,
  debtor: 20,
  referenceType: 27,
  reference: 28,
  message: 29,
  trailer: 30,
  billingInformation: 31,
  alternativeSchemes: 32,
};
const ADDRESS_LINE_COUNT = 7;
const MIN_LINE_COUNT = 31;
const MAX_LINE_COUNT = 34;
const MAX_ALTERNATIVE_SCHEME_LENGTH = 100;
const COMBINED_ADDRESS_TYPE = 'K';

type ElementName = keyof typeof LINE_INDEXES;
type Lines = readonly string[];

export type PayloadViolation =
  QrBillViolation | 'combinedAddress' | 'whitespace' | 'invalidStructure';

export interface ParsedQrBill {
  bill: QrBill;
  billingInformation: string;
  /** Empty if the payload follows the guidelines. */
  violations: PayloadViolation[];
}

/** Returns null unless payload has the structure of a Swiss QR code. Invalid content is reported. */
export function parseQrBill(payload: string): ParsedQrBill | null {
  const lines = payload.trim().split(/\r?\n/);
  if (!hasQrBillStructure(lines)) return null;
  const bill: QrBill = {
    iban: getLine(lines, 'iban').replace(/\s/g, ''),
    creditor: readAddress(lines, 'creditor'),
    amount: getLine(lines, 'amount'),
    currency: getLine(lines, 'currency'),
    debtor: hasAddress(lines, 'debtor') ? readAddress(lines, 'debtor') : null,
    reference: normalizeReference(getLine(lines, 'reference')),
    message: getLine(lines, 'message'),
  };
  return {
    bill,
    billingInformation: getLine(lines, 'billingInformation'),
    violations: [...new Set([...checkQrBill(bill), ...checkEncoding(lines, bill)])],
  };
}

function hasQrBillStructure(lines: Lines): boolean {
  return (
    lines.length >= MIN_LINE_COUNT &&
    lines.length <= MAX_LINE_COUNT &&
    getLine(lines, 'qrType') === 'SPC' &&
    getLine(lines, 'version') === '0200' &&
    getLine(lines, 'codingType') === '1' &&
    getLine(lines, 'trailer') === 'EPD' &&
    /^\d*(\.\d+)?$/.test(getLine(lines, 'amount'))
  );
}

/** Checks the parts of the payload that bill does not represent. */
function checkEncoding(lines: Lines, bill: QrBill): PayloadViolation[] {
  const violations: PayloadViolation[] = [];
  const addressTypes = [getLine(lines, 'creditor')];
  if (bill.debtor) addressTypes.push(getLine(lines, 'debtor'));
  if (addressTypes.includes(COMBINED_ADDRESS_TYPE)) violations.push('combinedAddress');
  else if (addressTypes.some(type => type !== 'S')) violations.push('invalidStructure');
  if (hasAddress(lines, 'ultimateCreditor')) violations.push('invalidStructure');
  if (/\s/.test(getLine(lines, 'iban') + getLine(lines, 'reference')))
    violations.push('whitespace');
  if (getLine(lines, 'referenceType') !== getReferenceType(bill.reference))
    violations.push('invalidReference');

  const information = bill.message + getLine(lines, 'billingInformation');
  const schemes = lines.slice(LINE_INDEXES.alternativeSchemes);
  if (
    !isPermittedText(information, MAX_MESSAGE_LENGTH) ||
    !schemes.every(scheme => isPermittedText(scheme, MAX_ALTERNATIVE_SCHEME_LENGTH))
  ) {
    violations.push('invalidMessage');
  }
  return violations;
}

function getLine(lines: Lines, elementName: ElementName): string {
  return lines[LINE_INDEXES[elementName]] ?? '';
}

function getAddressElements(lines: Lines, elementName: ElementName): string[] {
  const startIndex = LINE_INDEXES[elementName];
  return lines.slice(startIndex, startIndex + ADDRESS_LINE_COUNT);
}

function hasAddress(lines: Lines, elementName: ElementName): boolean {
  return getAddressElements(lines, elementName).some(element => element !== '');
}

function readAddress(lines: Lines, elementName: ElementName): Party {
  const [
    type,
    name = '',
    street = '',
    buildingNumber = '',
    postalCode = '',
    town = '',
    countryCode = '',
  ] = getAddressElements(lines, elementName);
  const party = { name, street, buildingNumber, postalCode, town, countryCode };
  if (type !== COMBINED_ADDRESS_TYPE) return party;
  // A combined address holds "postal code and town" in the element of the building number.
  const [firstWord = '', ...otherWords] = buildingNumber.trim().split(' ');
  return { ...party, buildingNumber: '', postalCode: firstWord, town: otherWords.join(' ') };
}
