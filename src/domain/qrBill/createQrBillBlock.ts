import { PAYMENT_LABELS } from '../../../content/invoices/payment';
import type { QrBillBlock } from '../document/DocumentModel';
import { formatAddress } from '../document/formatAddress';
import { localizeText } from '../forms/localizedText';
import { formatIban } from '../iban';
import type { Language } from '../language';
import type { QrBill } from './QrBill';
import { formatReference } from './reference';

export function createQrBillBlock(bill: QrBill, language: Language): QrBillBlock {
  const rows = [
    { label: 'IBAN', value: formatIban(bill.iban) },
    { label: localizeText(PAYMENT_LABELS.creditor, language), value: formatAddress(bill.creditor) },
    {
      label: localizeText(PAYMENT_LABELS.reference, language),
      value: formatReference(bill.reference),
    },
  ];
  return { type: 'qrBill', bill, rows };
}
