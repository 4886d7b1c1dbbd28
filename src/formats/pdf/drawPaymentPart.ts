import { SwissQRBill } from 'swissqrbill/pdf';
import type { Debtor } from 'swissqrbill/types';
import type { Language } from '../../domain/language';
import type { Party } from '../../domain/party';
import type { QrBill } from '../../domain/qrBill/QrBill';
import { loadFontBytes } from './loadFontBytes';

export const PAYMENT_PART_HEIGHT_MM = 105;
const FONT_NAME = 'Liberation Sans';

/** The guidelines permit no Russian or Serbian labels. */
const LABEL_LANGUAGES = {
  de: 'DE',
  fr: 'FR',
  it: 'IT',
  en: 'EN',
  ru: 'EN',
  'sr-Latn': 'EN',
} as const;

/** Draws the receipt and the payment part of a valid bill at the foot of the current page of pdf. */
export async function drawPaymentPart(
  pdf: PDFKit.PDFDocument,
  bill: QrBill,
  language: Language,
): Promise<void> {
  const paymentPart = new SwissQRBill(
    {
      creditor: { ...convertAddress(bill.creditor), account: bill.iban },
      debtor: bill.debtor ? convertAddress(bill.debtor) : undefined,
      amount: bill.amount === '' ? undefined : Number(bill.amount),
      currency: bill.currency === 'EUR' ? 'EUR' : 'CHF',
      reference: bill.reference || undefined,
      message: bill.message || undefined,
    },
    { fontName: FONT_NAME, language: LABEL_LANGUAGES[language] },
  );
  pdf.registerFont(FONT_NAME, await loadFontBytes('regular'));
  pdf.registerFont(`${FONT_NAME}-Bold`, await loadFontBytes('bold'));
  // swissqrbill inherits the text colour, and infers the free space from the cursor.
  pdf.fillColor('black');
  pdf.x = 0;
  pdf.y = 0;
  // PDFKit would move the end of a long address below the bottom margin to a new page.
  pdf.page.margins.bottom = 0;
  paymentPart.attachTo(pdf);
}

function convertAddress(party: Party): Debtor {
  return {
    name: party.name,
    address: party.street,
    buildingNumber: party.buildingNumber,
    zip: party.postalCode,
    city: party.town,
    country: party.countryCode,
  };
}
