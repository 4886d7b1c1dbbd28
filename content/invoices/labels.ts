import type { LocalizedText } from '../../src/domain/forms/localizedText';

/** Words that the forms and the documents share. */
export const LABELS = {
  invoice: ['Invoice', 'Rechnung', 'Facture', 'Fattura', 'Счёт', 'Račun'],
  quote: ['Quote', 'Offerte', 'Devis', 'Offerta', 'Предложение', 'Ponuda'],
  date: ['Date', 'Datum', 'Date', 'Data', 'Дата', 'Datum'],
  dueDate: [
    'Payable by',
    'Zahlbar bis',
    'Payable jusqu’au',
    'Pagabile entro il',
    'Оплатить до',
    'Rok plaćanja',
  ],
  validUntilDate: [
    'Valid until',
    'Gültig bis',
    'Valable jusqu’au',
    'Valida fino al',
    'Действует до',
    'Važi do',
  ],
  servicePeriod: [
    'Date of service',
    'Leistungsdatum',
    'Date de la prestation',
    'Data della prestazione',
    'Дата услуги',
    'Datum usluge',
  ],
  exclusions: [
    'Not included',
    'Nicht inbegriffen',
    'Non compris',
    'Non compreso',
    'Не включено',
    'Nije uključeno',
  ],
  description: ['Description', 'Beschreibung', 'Désignation', 'Descrizione', 'Описание', 'Opis'],
  quantity: ['Quantity', 'Menge', 'Quantité', 'Quantità', 'Кол-во', 'Količina'],
  unitPrice: ['Unit price', 'Einzelpreis', 'Prix unitaire', 'Prezzo', 'Цена', 'Cena'],
  vat: ['VAT', 'MWST', 'TVA', 'IVA', 'НДС', 'PDV'],
  amount: ['Amount', 'Betrag', 'Montant', 'Importo', 'Сумма', 'Iznos'],
  boldTotal: ['**Total**', '**Total**', '**Total**', '**Totale**', '**Итого**', '**Ukupno**'],
} as const satisfies Record<string, LocalizedText>;
