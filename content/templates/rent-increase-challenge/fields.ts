import type { Fields } from '../../../src/domain/forms/FormDefinition';
import { restrictFields } from '../../../src/domain/forms/restrictFields';
import { LEASE_TERMS_FIELDS } from '../../calculators/leaseTermsFields';
import { rentChangeForm } from '../../calculators/rentChangeForm';
import { rentIncreaseTimingForm } from '../../calculators/rentIncreaseTimingForm';
import { RECEIPT_FIELDS } from '../../calculators/receiptFields';
import { APPLICATION_FIELDS, STATED_REASONS_FIELD } from '../common/housing/conciliation';

const { netRent, ...calculationFields } = rentChangeForm.fields;
const { statedEffectiveDate, usesOfficialForm, hasReasons, hasTerminationThreat } =
  rentIncreaseTimingForm.fields;

export const fields = {
  ...RECEIPT_FIELDS,
  netRent: {
    ...netRent,
    section: [
      'Rent increase',
      'Mietzinserhöhung',
      'Hausse de loyer',
      'Aumento della pigione',
      'Повышение платы',
      'Povećanje zakupnine',
    ],
    hint: [
      'Before the increase.',
      'Vor der Erhöhung.',
      'Avant la hausse.',
      'Prima dell’aumento.',
      'До повышения.',
      'Pre povećanja.',
    ],
  },
  demandedRent: {
    kind: 'money',
    label: [
      'New rent without service charges',
      'Neue Miete ohne Nebenkosten',
      'Nouveau loyer sans les charges',
      'Nuova pigione senza spese accessorie',
      'Новая плата без коммунальных расходов',
      'Nova zakupnina bez sporednih troškova',
    ],
  },
  statedEffectiveDate: { kind: 'date', label: statedEffectiveDate.label },
  usesOfficialForm,
  hasTerminationThreat,
  hasReasons,
  statedReasons: { ...STATED_REASONS_FIELD, when: { hasReasons: true } },
  objections: {
    kind: 'multiline',
    isOptional: true,
    draftInstruction:
      'State factually, for a conciliation authority, why the tenant considers the rent increase unjustified.',
    label: [
      'Your further objections',
      'Ihre weiteren Einwände',
      'Vos autres objections',
      'Altre Sue obiezioni',
      'Другие ваши возражения',
      'Vaši ostali prigovori',
    ],
  },
  includesCalculation: {
    kind: 'boolean',
    section: ['Amount', 'Höhe', 'Montant', 'Importo', 'Размер', 'Iznos'],
    label: [
      'Check the amount against the reference rate',
      'Höhe anhand des Referenzzinssatzes prüfen',
      'Vérifier le montant selon le taux de référence',
      'Verificare l’importo con il tasso di riferimento',
      'Проверить размер по базовой ставке',
      'Proveri iznos prema referentnoj stopi',
    ],
    hint: [
      'The challenge is valid without a calculation.',
      'Die Anfechtung gilt auch ohne Berechnung.',
      'La contestation vaut même sans calcul.',
      'La contestazione vale anche senza calcolo.',
      'Заявление действительно и без расчёта.',
      'Osporavanje važi i bez obračuna.',
    ],
  },
  ...restrictFields(
    { includesCalculation: true },
    {
      ...calculationFields,
      requestsReduction: {
        kind: 'boolean',
        initialValue: true,
        label: [
          'Also ask for a reduction if the result is lower',
          'Bei tieferem Ergebnis auch eine Senkung verlangen',
          'Demander aussi une baisse si le résultat est inférieur',
          'Chiedere anche una riduzione se il risultato è inferiore',
          'Требовать и снижения, если результат ниже',
          'Traži i sniženje ako je rezultat niži',
        ],
      },
    },
  ),
  includesTiming: {
    kind: 'boolean',
    section: [
      'Timing',
      'Zeitpunkt',
      'Date d’effet',
      'Decorrenza',
      'Дата начала',
      'Početak primene',
    ],
    label: [
      'Check whether the increase was announced in time',
      'Prüfen, ob die Erhöhung rechtzeitig kam',
      'Vérifier si la hausse a été notifiée à temps',
      'Verificare se l’aumento è giunto in tempo',
      'Проверить, вовремя ли сообщили о повышении',
      'Proveri da li je povećanje najavljeno na vreme',
    ],
  },
  ...restrictFields({ includesTiming: true }, LEASE_TERMS_FIELDS),
  ...APPLICATION_FIELDS,
} as const satisfies Fields;
