import type { Fields } from '../../src/domain/forms/FormDefinition';
import type { LocalizedText } from '../../src/domain/forms/localizedText';
import { isSwissIban, normalizeIban } from '../../src/domain/iban';
import { getReferenceType, normalizeReference } from '../../src/domain/qrBill/reference';
import type { TemplateRule } from '../../src/domain/templates/Template';

export const PAYMENT_LABELS = {
  creditor: [
    'Payable to',
    'Zahlbar an',
    'Payable à',
    'Pagabile a',
    'Получатель платежа',
    'Primalac uplate',
  ],
  reference: [
    'Reference',
    'Referenz',
    'Référence',
    'Riferimento',
    'Референс платежа',
    'Poziv na broj',
  ],
} as const satisfies Record<string, LocalizedText>;

const INVALID_IBAN: LocalizedText = [
  'No QR payment part is printed: it needs a valid Swiss or Liechtenstein IBAN with 21 characters.',
  'Es wird kein QR-Zahlteil gedruckt: Er braucht eine gültige Schweizer oder Liechtensteiner IBAN mit 21 Zeichen.',
  'Aucune section paiement QR n’est imprimée : il faut un IBAN suisse ou liechtensteinois valable, de 21 caractères.',
  'La sezione di pagamento QR non viene stampata: serve un IBAN svizzero o del Liechtenstein valido, di 21 caratteri.',
  'QR-квитанция не будет напечатана: нужен действительный IBAN Швейцарии или Лихтенштейна из 21 знака.',
  'QR uplatnica se ne štampa: potreban je važeći švajcarski ili lihtenštajnski IBAN od 21 znaka.',
];

const INVALID_REFERENCE: LocalizedText = [
  'The reference has a wrong check digit or length, so no QR payment part is printed. Correct it or leave it empty.',
  'Prüfziffer oder Länge der Referenz ist falsch, deshalb wird kein QR-Zahlteil gedruckt. Korrigieren Sie sie oder lassen Sie das Feld leer.',
  'Le chiffre de contrôle ou la longueur de la référence est erroné : aucune section paiement QR n’est imprimée. Corrigez-la ou laissez le champ vide.',
  'La cifra di controllo o la lunghezza del riferimento è errata: la sezione di pagamento QR non viene stampata. Lo corregga o lasci vuoto il campo.',
  'У референса неверная контрольная цифра или длина, поэтому QR-квитанция не будет напечатана. Исправьте его или оставьте поле пустым.',
  'Poziv na broj ima pogrešnu kontrolnu cifru ili dužinu, pa se QR uplatnica ne štampa. Ispravite ga ili ostavite polje prazno.',
];

const INVALID_ADDRESS: LocalizedText = [
  'No QR payment part is printed: an address must be in Latin letters, with at most 70 characters for name and street, 35 for the town and 16 for the numbers.',
  'Es wird kein QR-Zahlteil gedruckt: Eine Adresse braucht lateinische Buchstaben und höchstens 70 Zeichen für Name und Strasse, 35 für den Ort und 16 für die Nummern.',
  'Aucune section paiement QR n’est imprimée : une adresse doit être en lettres latines, avec au plus 70 caractères pour le nom et la rue, 35 pour la localité et 16 pour les numéros.',
  'La sezione di pagamento QR non viene stampata: un indirizzo deve essere in lettere latine, con al massimo 70 caratteri per nome e via, 35 per la località e 16 per i numeri.',
  'QR-квитанция не будет напечатана: адрес нужно писать латиницей, не более 70 знаков для имени и улицы, 35 для города и 16 для номеров.',
  'QR uplatnica se ne štampa: adresa mora biti na latinici, sa najviše 70 znakova za ime i ulicu, 35 za mesto i 16 za brojeve.',
];

export const PAYMENT_FIELDS = {
  currency: {
    kind: 'select',
    section: ['Payment', 'Zahlung', 'Paiement', 'Pagamento', 'Оплата', 'Plaćanje'],
    label: ['Currency', 'Währung', 'Monnaie', 'Valuta', 'Валюта', 'Valuta'],
    options: { CHF: 'CHF', EUR: 'EUR' },
    initialValue: 'CHF',
  },
  iban: {
    kind: 'iban',
    label: 'IBAN',
    profileKey: 'iban',
    getWarning: text => (isSwissIban(normalizeIban(text)) ? undefined : INVALID_IBAN),
  },
  reference: {
    kind: 'text',
    keyboard: 'code',
    isOptional: true,
    label: PAYMENT_LABELS.reference,
    hint: [
      'Leave it empty, and it is created from the invoice number.',
      'Bleibt das Feld leer, wird sie aus der Rechnungsnummer erzeugt.',
      'Si le champ reste vide, elle est créée à partir du numéro de facture.',
      'Se il campo resta vuoto, viene creato dal numero della fattura.',
      'Оставьте поле пустым, и он будет создан из номера счёта.',
      'Ako polje ostane prazno, pravi se iz broja računa.',
    ],
    getWarning: text =>
      getReferenceType(normalizeReference(text)) ? undefined : INVALID_REFERENCE,
  },
} as const satisfies Fields;

/** Explain a missing payment part. They read the result of preparePayment. */
export const PAYMENT_RULES: readonly TemplateRule[] = [
  {
    field: 'iban',
    severity: 'warning',
    when: { iban: true, qrBillViolation: 'invalidIban' },
    text: INVALID_IBAN,
  },
  {
    field: 'reference',
    severity: 'warning',
    when: { qrBillViolation: 'invalidReference' },
    text: INVALID_REFERENCE,
  },
  {
    field: 'sender',
    severity: 'warning',
    when: { qrBillViolation: 'invalidCreditor' },
    text: INVALID_ADDRESS,
  },
  {
    field: 'recipient',
    severity: 'warning',
    when: { qrBillViolation: 'invalidDebtor' },
    text: INVALID_ADDRESS,
  },
  {
    field: 'reference',
    severity: 'warning',
    when: { qrBillViolation: 'referenceMismatch' },
    text: [
      'No QR payment part is printed: a QR-IBAN needs a 27-digit QR reference, any other IBAN an RF reference. Leave the reference empty to get the right one.',
      'Es wird kein QR-Zahlteil gedruckt: Zu einer QR-IBAN gehört eine 27-stellige QR-Referenz, zu jeder anderen IBAN eine RF-Referenz. Lassen Sie die Referenz leer, um die richtige zu erhalten.',
      'Aucune section paiement QR n’est imprimée : un QR-IBAN exige une référence QR de 27 chiffres, tout autre IBAN une référence RF. Laissez la référence vide pour obtenir la bonne.',
      'La sezione di pagamento QR non viene stampata: un QR-IBAN richiede un riferimento QR di 27 cifre, ogni altro IBAN un riferimento RF. Lasci vuoto il riferimento per ottenere quello giusto.',
      'QR-квитанция не будет напечатана: для QR-IBAN нужен QR-референс из 27 цифр, для другого IBAN — референс RF. Оставьте поле пустым, чтобы получить нужный.',
      'QR uplatnica se ne štampa: uz QR-IBAN ide QR poziv na broj od 27 cifara, a uz ostale RF poziv na broj. Ostavite polje prazno da dobijete ispravan.',
    ],
  },
  {
    field: 'currency',
    severity: 'warning',
    when: { qrBillViolation: 'qrIbanWithEur' },
    text: [
      'No QR payment part is printed: a QR-IBAN is for CHF only. Use your ordinary IBAN for EUR.',
      'Es wird kein QR-Zahlteil gedruckt: Eine QR-IBAN gilt nur für CHF. Verwenden Sie für EUR Ihre gewöhnliche IBAN.',
      'Aucune section paiement QR n’est imprimée : un QR-IBAN est réservé aux CHF. Pour les EUR, utilisez votre IBAN ordinaire.',
      'La sezione di pagamento QR non viene stampata: un QR-IBAN vale solo per CHF. Per EUR usi il Suo IBAN ordinario.',
      'QR-квитанция не будет напечатана: QR-IBAN действует только для CHF. Для EUR укажите обычный IBAN.',
      'QR uplatnica se ne štampa: QR-IBAN važi samo za CHF. Za EUR koristite običan IBAN.',
    ],
  },
];

export const SEND_PAYMENT_PART: LocalizedText = [
  'Send the PDF: only it has the QR payment part. For the post, print it at 100 % on paper that is perforated for QR bills.',
  'Senden Sie das PDF: Nur dieses enthält den QR-Zahlteil. Für den Postversand drucken Sie es in Originalgrösse auf perforiertes QR-Rechnungspapier.',
  'Envoyez le PDF : lui seul contient la section paiement QR. Pour la poste, imprimez-le à 100 % sur du papier perforé pour QR-factures.',
  'Invii il PDF: solo questo contiene la sezione di pagamento QR. Per la posta lo stampi al 100 % su carta perforata per QR-fatture.',
  'Отправьте PDF: QR-квитанция есть только в нём. Для почты печатайте в масштабе 100 % на перфорированной бумаге для QR-счетов.',
  'Pošaljite PDF: samo on sadrži QR uplatnicu. Za slanje poštom štampajte ga u razmeri 100 % na perforiranom papiru za QR račune.',
];
