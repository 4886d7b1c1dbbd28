import type { Fields } from '../../../src/domain/forms/FormDefinition';
import { defaultInterestForm } from '../../calculators/defaultInterestForm';
import { LABELS } from '../../invoices/labels';
import { PAYMENT_FIELDS } from '../../invoices/payment';
import { PLACE_AND_DATE_FIELDS, SENDER_FIELD } from '../common/fields';
import { DEBT_LABELS, INTEREST_FIELDS } from '../common/debt';

export const fields = {
  stage: {
    kind: 'select',
    initialValue: 'first',
    label: [
      'Kind of letter',
      'Art des Schreibens',
      'Type de lettre',
      'Tipo di lettera',
      'Вид письма',
      'Vrsta pisma',
    ],
    options: {
      first: [
        'Friendly reminder',
        'Freundliche Mahnung',
        'Rappel courtois',
        'Sollecito cortese',
        'Вежливое напоминание',
        'Ljubazna opomena',
      ],
      final: [
        'Final reminder before debt enforcement',
        'Letzte Mahnung vor der Betreibung',
        'Dernier rappel avant la poursuite',
        'Ultimo sollecito prima dell’esecuzione',
        'Последнее напоминание перед взысканием',
        'Poslednja opomena pred prinudnu naplatu',
      ],
    },
  },
  invoiceNumber: {
    kind: 'text',
    keyboard: 'code',
    maxLength: 30,
    section: LABELS.invoice,
    label: [
      'Invoice number',
      'Rechnungsnummer',
      'Numéro de facture',
      'Numero della fattura',
      'Номер счёта',
      'Broj računa',
    ],
  },
  invoiceDate: {
    kind: 'date',
    label: [
      'Invoice date',
      'Rechnungsdatum',
      'Date de la facture',
      'Data della fattura',
      'Дата счёта',
      'Datum računa',
    ],
  },
  dueDate: {
    kind: 'date',
    label: ['Due date', 'Fällig am', 'Échéance', 'Scadenza', 'Срок оплаты', 'Datum dospeća'],
  },
  principal: {
    kind: 'money',
    label: [
      'Invoice amount',
      'Rechnungsbetrag',
      'Montant de la facture',
      'Importo della fattura',
      'Сумма счёта',
      'Iznos računa',
    ],
  },
  ...INTEREST_FIELDS,
  agreedFee: {
    kind: 'money',
    isOptional: true,
    label: [
      'Agreed reminder fee',
      'Vereinbarte Mahngebühr',
      'Frais de rappel convenus',
      'Spese di sollecito pattuite',
      'Согласованный сбор за напоминание',
      'Ugovoreni trošak opomene',
    ],
    hint: [
      'Only if your contract provides for it. Any other loss must be proved.',
      'Nur wenn Ihr Vertrag sie vorsieht. Anderen Schaden müssen Sie beweisen.',
      'Seulement si votre contrat les prévoit. Tout autre dommage doit être prouvé.',
      'Solo se il contratto le prevede. Ogni altro danno va provato.',
      'Только если он предусмотрен договором. Иной ущерб нужно доказать.',
      'Samo ako ga ugovor predviđa. Drugu štetu morate dokazati.',
    ],
  },
  payments: defaultInterestForm.fields.payments,
  ...PAYMENT_FIELDS,
  iban: { ...PAYMENT_FIELDS.iban, isOptional: true },
  reference: { ...PAYMENT_FIELDS.reference, when: { iban: true } },
  termDays: {
    kind: 'number',
    min: 1,
    max: 90,
    initialValue: '10',
    label: [
      'Days to pay',
      'Neue Zahlungsfrist in Tagen',
      'Nouveau délai en jours',
      'Nuovo termine in giorni',
      'Новый срок в днях',
      'Novi rok u danima',
    ],
  },
  recipient: { kind: 'party', role: 'recipient', label: DEBT_LABELS.debtor },
  sender: SENDER_FIELD,
  ...PLACE_AND_DATE_FIELDS,
} as const satisfies Fields;
