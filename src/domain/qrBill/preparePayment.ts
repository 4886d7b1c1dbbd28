import Big from 'big.js';
import { formatIban, isSwissIban, normalizeIban } from '../iban';
import type { Party } from '../party';
import {
  checkQrBill,
  isPermittedText,
  MAX_MESSAGE_LENGTH,
  type QrBillViolation,
} from './checkQrBill';
import type { QrBill } from './QrBill';
import { generateReference, normalizeReference } from './reference';

const IBAN_PLACEHOLDER = 'CH__ ____ ____ ____ ____ _';

/** iban and reference are as the user typed them. Without reference, one is generated. */
export interface PaymentRequest {
  iban?: string;
  reference?: string;
  invoiceNumber: string;
  sender: Party;
  recipient: Party;
  currency: string;
  totalCents: number;
}

export type Payment = {
  /** Null if a bank would reject it. */
  qrBill: QrBill | null;
  /** The first reason for which qrBill is null. */
  qrBillViolation: QrBillViolation | null;
  /** The formatted IBAN, or the placeholder. */
  printedIban: string;
};

export function preparePayment(request: PaymentRequest): Payment {
  const iban = normalizeIban(request.iban ?? '');
  const message = replaceTypography(request.invoiceNumber);
  const bill: QrBill = {
    iban,
    creditor: convertParty(request.sender),
    amount: new Big(request.totalCents).div(100).toFixed(2),
    currency: request.currency,
    debtor: convertParty(request.recipient),
    reference: normalizeReference(
      request.reference ?? generateReference(iban, request.invoiceNumber),
    ),
    message: isPermittedText(message, MAX_MESSAGE_LENGTH) ? message : '',
  };
  const [qrBillViolation = null] = checkQrBill(bill);
  return {
    qrBill: qrBillViolation === null ? bill : null,
    qrBillViolation,
    printedIban: isSwissIban(iban) ? formatIban(iban) : IBAN_PLACEHOLDER,
  };
}

function convertParty(party: Party): Party {
  return {
    name: replaceTypography(party.name),
    street: replaceTypography(party.street),
    buildingNumber: replaceTypography(party.buildingNumber),
    postalCode: replaceTypography(party.postalCode),
    town: replaceTypography(party.town),
    countryCode: party.countryCode,
  };
}

/** Phone keyboards insert typographic quotes and dashes, which the QR bill's character set lacks. */
function replaceTypography(text: string): string {
  return text
    .replace(/[‘’‚‹›]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s+/g, ' ');
}
