import { isQRIBAN } from 'swissqrbill/utils';
import { isSwissIban } from '../iban';
import type { Party } from '../party';
import type { QrBill } from './QrBill';
import { getReferenceType } from './reference';

export const MAX_MESSAGE_LENGTH = 140;
const PERMITTED_TEXT_PATTERN = /^[\u0020-\u007e\u00a0-\u017f\u0218-\u021b€]*$/;
const AMOUNT_PATTERN = /^\d{1,9}\.\d{2}$/;

/** Only a bill with one of these messages may have the amount 0.00. */
const NOTIFICATION_MESSAGES = [
  'DO NOT USE FOR PAYMENT',
  'NICHT ZUR ZAHLUNG VERWENDEN',
  'NE PAS UTILISER POUR LE PAIEMENT',
  'NON UTILIZZARE PER IL PAGAMENTO',
];

const VIOLATION_TESTS = {
  invalidIban: ({ iban }) => !isSwissIban(iban),
  invalidReference: ({ reference }) => getReferenceType(reference) === null,
  referenceMismatch: hasReferenceMismatch,
  invalidCurrency: ({ currency }) => currency !== 'CHF' && currency !== 'EUR',
  qrIbanWithEur: ({ iban, currency }) => currency === 'EUR' && isSwissIban(iban) && isQRIBAN(iban),
  invalidAmount: bill => !hasValidAmount(bill),
  invalidCreditor: ({ creditor }) => !isValidAddress(creditor),
  invalidDebtor: ({ debtor }) => debtor !== null && !isValidAddress(debtor),
  invalidMessage: ({ message }) => !isPermittedText(message, MAX_MESSAGE_LENGTH),
} satisfies Record<string, (bill: QrBill) => boolean>;

export type QrBillViolation = keyof typeof VIOLATION_TESTS;

/** Returns every reason for which a bank would reject bill; empty if it is valid. */
export function checkQrBill(bill: QrBill): QrBillViolation[] {
  const violations = Object.keys(VIOLATION_TESTS) as QrBillViolation[];
  return violations.filter(violation => VIOLATION_TESTS[violation](bill));
}

export function isPermittedText(text: string, maxLength: number): boolean {
  return text.length <= maxLength && PERMITTED_TEXT_PATTERN.test(text);
}

/** A QR-IBAN requires a QR reference, and any other IBAN forbids one. */
function hasReferenceMismatch({ iban, reference }: QrBill): boolean {
  const referenceType = getReferenceType(reference);
  if (!isSwissIban(iban) || referenceType === null) return false;
  return isQRIBAN(iban) !== (referenceType === 'QRR');
}

function hasValidAmount({ amount, message }: QrBill): boolean {
  if (amount === '') return true;
  if (!AMOUNT_PATTERN.test(amount)) return false;
  return Number(amount) > 0 || NOTIFICATION_MESSAGES.includes(message);
}

function isValidAddress(party: Party): boolean {
  const { name, street, buildingNumber, postalCode, town, countryCode } = party;
  return (
    [name, postalCode, town].every(text => text.trim() !== '') &&
    isPermittedText(name, 70) &&
    isPermittedText(street, 70) &&
    isPermittedText(buildingNumber, 16) &&
    isPermittedText(postalCode, 16) &&
    isPermittedText(town, 35) &&
    /^[A-Z]{2}$/.test(countryCode)
  );
}
