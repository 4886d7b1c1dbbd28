import { STATUTORY_INTEREST_PERCENT } from '../../src/domain/calculators/calculateDefaultInterest';
import { checkDateOrder } from '../../src/domain/calculators/checkDateOrder';
import { defineForm } from '../../src/domain/forms/FormDefinition';
import { SHARED_TEXTS } from './sharedTexts';

export const defaultInterestForm = defineForm({
  fields: {
    principal: {
      kind: 'money',
      label: [
        'Amount of the claim',
        'Betrag der Forderung',
        'Montant de la créance',
        'Importo del credito',
        'Сумма требования',
        'Iznos potraživanja',
      ],
    },
    defaultDate: {
      kind: 'date',
      label: [
        'In default since',
        'In Verzug seit',
        'En demeure depuis le',
        'In mora dal',
        'Просрочка с',
        'U docnji od',
      ],
      hint: [
        'The day the reminder arrived, or the agreed due date.',
        'Tag, an dem die Mahnung eintraf, oder vereinbarter Verfalltag.',
        'Jour de réception du rappel, ou échéance convenue.',
        'Giorno di ricezione del sollecito o scadenza pattuita.',
        'День получения напоминания или согласованный срок оплаты.',
        'Dan prijema opomene ili ugovoreni dan dospeća.',
      ],
    },
    endDate: {
      kind: 'date',
      isInitiallyToday: true,
      label: [
        'Interest up to',
        'Zins bis',
        'Intérêts jusqu’au',
        'Interessi fino al',
        'Проценты по',
        'Kamata do',
      ],
    },
    ratePercent: {
      kind: 'number',
      max: 100,
      maxDecimalCount: 3,
      initialValue: String(STATUTORY_INTEREST_PERCENT),
      label: [
        'Interest per year, in %',
        'Zins pro Jahr, in %',
        'Intérêt annuel, en %',
        'Interesse annuo, in %',
        'Ставка в год, %',
        'Godišnja kamata, u %',
      ],
    },
    payments: {
      kind: 'group',
      isOptional: true,
      label: [
        'Part payments',
        'Teilzahlungen',
        'Paiements partiels',
        'Pagamenti parziali',
        'Частичные платежи',
        'Delimične uplate',
      ],
      itemLabel: ['Payment', 'Zahlung', 'Paiement', 'Pagamento', 'Платёж', 'Uplata'],
      addLabel: [
        'Add a payment',
        'Zahlung hinzufügen',
        'Ajouter un paiement',
        'Aggiungi un pagamento',
        'Добавить платёж',
        'Dodaj uplatu',
      ],
      fields: {
        date: { kind: 'date', label: SHARED_TEXTS.date },
        amount: {
          kind: 'money',
          label: ['Amount', 'Betrag', 'Montant', 'Importo', 'Сумма', 'Iznos'],
        },
      },
    },
  },
  checkValues: values => checkDateOrder('endDate', values.endDate, values.defaultDate),
});
