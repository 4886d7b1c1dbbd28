import { friendlyFormatIBAN, isValidIBAN } from 'ibantools';

/** Removes the separators and the "IBAN" label that people type or paste. */
export function normalizeIban(input: string): string {
  return input
    .toUpperCase()
    .replace(/[\s.:-]/g, '')
    .replace(/^IBAN/, '');
}

/** Returns the electronic form of a typed IBAN of any country, or null if it is invalid. */
export function parseIbanInput(input: string): string | null {
  const iban = normalizeIban(input);
  return isValidIBAN(iban) ? iban : null;
}

/** A QR bill accepts only an account in Switzerland or Liechtenstein. iban is in electronic form. */
export function isSwissIban(iban: string): boolean {
  return /^(CH|LI)/.test(iban) && isValidIBAN(iban);
}

/** Formats iban in groups of four. */
export function formatIban(iban: string): string {
  return friendlyFormatIBAN(iban) ?? iban;
}
