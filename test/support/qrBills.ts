import type { QrBill } from '../../src/domain/qrBill/QrBill';

export const QR_IBAN = 'CH4431999123000889012';
export const ORDINARY_IBAN = 'CH9300762011623852957';
export const QR_REFERENCE = '210000000003139471430009017';

/** The content of SAMPLE_QR_BILL. */
export const VALID_QR_BILL: QrBill = {
  iban: QR_IBAN,
  creditor: {
    name: 'Beispiel AG',
    street: 'Musterstrasse',
    buildingNumber: '7',
    postalCode: '8004',
    town: 'Zürich',
    countryCode: 'CH',
  },
  amount: '216.20',
  currency: 'CHF',
  debtor: {
    name: 'Ana Muster',
    street: 'Beispielweg',
    buildingNumber: '12',
    postalCode: '8004',
    town: 'Zürich',
    countryCode: 'CH',
  },
  reference: QR_REFERENCE,
  message: 'Rechnung 2027-001',
};
