import type { LocalizedText } from '../../src/domain/forms/localizedText';
import type { Template } from '../../src/domain/templates/Template';
import { INVOICE_CONTENT } from './content';
import { INVALID_VAT_NUMBER, INVOICE_FIELDS, IS_INVOICE, IS_QUOTE } from './fields';
import { PAYMENT_RULES, SEND_PAYMENT_PART } from './payment';

const DATE_ORDER: LocalizedText = [
  'This is before the date of the document, {issueDate}.',
  'Das liegt vor dem Datum des Dokuments, dem {issueDate}.',
  'Cette date précède celle du document, le {issueDate}.',
  'Questa data precede quella del documento, il {issueDate}.',
  'Это раньше даты документа, {issueDate}.',
  'To je pre datuma dokumenta, {issueDate}.',
];

export const UNKNOWN_VAT_RATE: LocalizedText = [
  'A line has a VAT rate that is not a current Swiss rate. Check it: you owe any excess tax that you show.',
  'Eine Position hat einen MWST-Satz, der kein aktueller Schweizer Satz ist. Prüfen Sie ihn: Zu hoch ausgewiesene Steuer ist geschuldet.',
  'Une position a un taux de TVA qui n’est pas un taux suisse actuel. Vérifiez-le : l’impôt indiqué en trop est dû.',
  'Una posizione ha un’aliquota IVA che non è un’aliquota svizzera attuale. La controlli: l’imposta indicata in eccesso è dovuta.',
  'В одной из позиций указана ставка НДС, которой сейчас нет в Швейцарии. Проверьте её: завышенный налог придётся уплатить.',
  'Jedna stavka ima stopu PDV-a koja nije važeća švajcarska stopa. Proverite je: previše iskazan porez se duguje.',
];

/** Its conditions read the form's values and those of getRuleValues. */
export const INVOICE_TEMPLATE: Template = {
  fields: INVOICE_FIELDS,
  content: INVOICE_CONTENT,
  rules: [
    {
      field: 'dueDate',
      severity: 'error',
      when: { ...IS_INVOICE, endsBeforeIssue: true },
      text: DATE_ORDER,
    },
    {
      field: 'validUntilDate',
      severity: 'error',
      when: { ...IS_QUOTE, endsBeforeIssue: true },
      text: DATE_ORDER,
    },
    {
      field: 'vatNumber',
      severity: 'warning',
      when: { isVatRegistered: true, uid: false },
      text: INVALID_VAT_NUMBER,
    },
    {
      field: 'lines',
      severity: 'error',
      when: { hasInvalidLine: true },
      text: [
        'Complete or remove the marked lines.',
        'Ergänzen oder entfernen Sie die markierten Positionen.',
        'Complétez ou supprimez les positions signalées.',
        'Completi o rimuova le posizioni segnalate.',
        'Заполните или удалите отмеченные позиции.',
        'Dopunite ili uklonite označene stavke.',
      ],
    },
    {
      field: 'lines',
      severity: 'error',
      when: { isTotalInRange: false },
      text: [
        'The total must be between 0.00 and 999’999’999.99.',
        'Das Total muss zwischen 0.00 und 999’999’999.99 liegen.',
        'Le total doit être compris entre 0.00 et 999’999’999.99.',
        'Il totale deve essere compreso tra 0.00 e 999’999’999.99.',
        'Итог должен быть от 0.00 до 999’999’999.99.',
        'Ukupan iznos mora biti između 0.00 i 999’999’999.99.',
      ],
    },
    ...PAYMENT_RULES,
  ],
  warnings: [{ when: { hasUnknownVatRate: true }, text: UNKNOWN_VAT_RATE }],
  nextSteps: [
    { when: { ...IS_INVOICE, qrBill: true }, text: SEND_PAYMENT_PART },
    {
      when: IS_INVOICE,
      articleIds: ['OR 958f'],
      text: [
        'An invoice needs no signature. Keep a copy for ten years from the end of the financial year.',
        'Eine Rechnung braucht keine Unterschrift. Bewahren Sie eine Kopie zehn Jahre ab Ende des Geschäftsjahres auf.',
        'Une facture n’a pas à être signée. Conservez-en une copie dix ans dès la fin de l’exercice.',
        'Una fattura non richiede firma. Ne conservi una copia per dieci anni dalla fine dell’esercizio.',
        'Счёт не нужно подписывать. Храните копию десять лет после окончания финансового года.',
        'Račun ne mora da se potpiše. Čuvajte kopiju deset godina od kraja poslovne godine.',
      ],
    },
    {
      when: IS_INVOICE,
      articleIds: ['OR 102', 'OR 104'],
      text: [
        'Mark the invoice as paid when the money arrives. If it is late, open the invoice and write a payment reminder.',
        'Markieren Sie die Rechnung als bezahlt, sobald das Geld eintrifft. Bleibt es aus, öffnen Sie die Rechnung und schreiben Sie eine Mahnung.',
        'Marquez la facture comme payée à réception de l’argent. En cas de retard, ouvrez-la et rédigez un rappel.',
        'Segni la fattura come pagata quando arriva il denaro. In caso di ritardo, la apra e scriva un sollecito.',
        'Когда деньги поступят, отметьте счёт как оплаченный. При просрочке откройте счёт и составьте напоминание.',
        'Označite račun kao plaćen kada novac stigne. Ako kasni, otvorite račun i napišite opomenu.',
      ],
      deadline: {
        dateKey: 'dueDate',
        title: [
          'Invoice {invoiceNumber} is due',
          'Rechnung {invoiceNumber} ist fällig',
          'Échéance de la facture {invoiceNumber}',
          'Scadenza della fattura {invoiceNumber}',
          'Срок оплаты счёта {invoiceNumber}',
          'Dospeće računa {invoiceNumber}',
        ],
      },
    },
    {
      when: { ...IS_QUOTE, isNonBinding: false },
      articleIds: ['OR 3'],
      text: [
        'Once the customer has the quote, it binds you until this day.',
        'Sobald die Kundschaft die Offerte hat, sind Sie bis zu diesem Tag daran gebunden.',
        'Dès que le client a reçu le devis, celui-ci vous lie jusqu’à ce jour.',
        'Una volta ricevuta dal cliente, l’offerta La vincola fino a questo giorno.',
        'После получения клиентом предложение связывает вас до этого дня.',
        'Kada klijent primi ponudu, ona vas obavezuje do ovog dana.',
      ],
      deadline: {
        dateKey: 'validUntilDate',
        title: [
          'Quote {invoiceNumber} expires',
          'Offerte {invoiceNumber} läuft ab',
          'Le devis {invoiceNumber} expire',
          'L’offerta {invoiceNumber} scade',
          'Истекает предложение {invoiceNumber}',
          'Ističe ponuda {invoiceNumber}',
        ],
      },
    },
    {
      when: IS_QUOTE,
      articleIds: ['OR 373', 'OR 375'],
      text: [
        '{priceType|Report extra costs early: if the estimate is far exceeded, the customer may withdraw.|The fixed price holds even if the work takes longer than you planned.}',
        '{priceType|Melden Sie Mehrkosten früh: Wird die Schätzung unverhältnismässig überschritten, darf die Kundschaft zurücktreten.|Der Festpreis gilt auch dann, wenn die Arbeit aufwendiger wird als geplant.}',
        '{priceType|Annoncez tôt les surcoûts : si l’estimation est dépassée de façon excessive, le client peut se départir du contrat.|Le forfait vaut même si l’ouvrage demande plus de travail que prévu.}',
        '{priceType|Segnali presto i costi in più: se la stima è superata in modo sproporzionato, il cliente può recedere.|Il prezzo fisso vale anche se il lavoro è maggiore del previsto.}',
        '{priceType|Сообщайте о доплатах заранее: при несоразмерном превышении сметы клиент вправе отказаться от договора.|Твёрдая цена действует, даже если работы окажется больше, чем планировалось.}',
        '{priceType|Dodatne troškove javite rano: ako se procena nesrazmerno prekorači, klijent može da odustane.|Fiksna cena važi i kada posla bude više nego što ste planirali.}',
      ],
    },
    {
      when: IS_QUOTE,
      text: [
        'Get the acceptance in writing. When the work is done, open the quote and convert it into an invoice.',
        'Lassen Sie sich die Annahme schriftlich geben. Öffnen Sie nach getaner Arbeit die Offerte und wandeln Sie sie in eine Rechnung um.',
        'Obtenez l’acceptation par écrit. Le travail terminé, ouvrez le devis et convertissez-le en facture.',
        'Si faccia dare l’accettazione per iscritto. A lavoro finito, apra l’offerta e la converta in fattura.',
        'Получите письменное согласие. Закончив работу, откройте предложение и преобразуйте его в счёт.',
        'Tražite prihvat u pisanom obliku. Kada završite posao, otvorite ponudu i pretvorite je u račun.',
      ],
    },
  ],
};
