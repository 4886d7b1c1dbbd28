import { defineForm } from '../../src/domain/forms/FormDefinition';
import { LEASE_TERMS_FIELDS } from './leaseTermsFields';
import { SHARED_TEXTS } from './sharedTexts';

export const rentIncreaseTimingForm = defineForm({
  fields: {
    receiptDate: {
      kind: 'date',
      label: [
        'Day the increase arrived',
        'Tag, an dem die Erhöhung eintraf',
        'Jour de réception de la hausse',
        'Giorno di ricezione dell’aumento',
        'День получения уведомления',
        'Dan prijema povećanja',
      ],
      hint: [
        'With a collection slip: the day you collected it, at the latest 7 days after the slip.',
        'Bei einer Abholungseinladung: der Abholtag, spätestens der 7. Tag nach der Einladung.',
        'Avec un avis de retrait : le jour du retrait, au plus tard 7 jours après l’avis.',
        'Con un avviso di ritiro: il giorno del ritiro, al più tardi 7 giorni dopo l’avviso.',
        'При извещении — день получения на почте, но не позднее 7-го дня после извещения.',
        'Uz obaveštenje: dan preuzimanja, a najkasnije 7. dan posle obaveštenja.',
      ],
    },
    statedEffectiveDate: {
      kind: 'date',
      isOptional: true,
      label: [
        'Higher rent demanded from',
        'Höherer Mietzins verlangt ab',
        'Loyer majoré exigé dès le',
        'Pigione maggiorata richiesta dal',
        'Повышенную плату требуют с',
        'Viša kirija se traži od',
      ],
    },
    usesOfficialForm: { kind: 'boolean', initialValue: true, label: SHARED_TEXTS.usesOfficialForm },
    hasReasons: {
      kind: 'boolean',
      initialValue: true,
      label: [
        'Reasons are given',
        'Mit Begründung',
        'La hausse est motivée',
        'L’aumento è motivato',
        'Причины указаны',
        'Razlozi su navedeni',
      ],
    },
    hasTerminationThreat: {
      kind: 'boolean',
      label: [
        'Notice is threatened or given with it',
        'Kündigung wird angedroht oder ausgesprochen',
        'Accompagnée d’un congé ou d’une menace de congé',
        'Con disdetta o minaccia di disdetta',
        'С расторжением договора или его угрозой',
        'Uz otkaz ili pretnju otkazom',
      ],
    },
    ...LEASE_TERMS_FIELDS,
  },
});
