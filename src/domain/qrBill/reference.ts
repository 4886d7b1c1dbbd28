import {
  calculateQRReferenceChecksum,
  calculateSCORReferenceChecksum,
  isQRIBAN,
  isQRReferenceValid,
  isSCORReferenceValid,
} from 'swissqrbill/utils';

export { formatReference } from 'swissqrbill/utils';

const QR_REFERENCE_BODY_LENGTH = 26;
const MAX_CREDITOR_REFERENCE_BODY_LENGTH = 21;

export type ReferenceType = 'QRR' | 'SCOR' | 'NON';

export function normalizeReference(input: string): string {
  return input.replace(/\s/g, '').toUpperCase();
}

/** Returns the type of a normalized reference, or null if its format or check digits are wrong. */
export function getReferenceType(reference: string): ReferenceType | null {
  if (reference === '') return 'NON';
  if (isQRReferenceValid(reference) && /[1-9]/.test(reference)) return 'QRR';
  return isSCORReferenceValid(reference) ? 'SCOR' : null;
}

/** Derives the type of reference that iban takes from invoiceNumber, so that a reminder repeats it. */
export function generateReference(iban: string, invoiceNumber: string): string {
  // A reference must not be empty or all zeros.
  const body = invoiceNumber
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/^0*$/, 'Z');
  if (!isQRIBAN(iban)) {
    const characters = body.slice(-MAX_CREDITOR_REFERENCE_BODY_LENGTH);
    return `RF${calculateSCORReferenceChecksum(characters)}${characters}`;
  }
  const digits = body
    .replace(/[A-Z]/g, letter => String(parseInt(letter, 36)))
    .padStart(QR_REFERENCE_BODY_LENGTH, '0')
    .slice(-QR_REFERENCE_BODY_LENGTH);
  return digits + calculateQRReferenceChecksum(digits);
}
