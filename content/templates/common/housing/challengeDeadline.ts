import { calculateDeadline } from '../../../../src/domain/calculators/calculateDeadline';
import { checkDateOrder } from '../../../../src/domain/calculators/checkDateOrder';
import { getLaterDate } from '../../../../src/domain/calculators/periods';
import type { CalendarDate } from '../../../../src/domain/calendarDate';
import type { RuleIssue } from '../../../../src/domain/forms/FormDefinition';
import type { TemplateRule } from '../../../../src/domain/templates/Template';
import { checkReceiptValues, type ReceiptDates } from '../../../calculators/receiptFields';

type ReceiptValues = ReceiptDates & { signingDate: CalendarDate };

export function checkReceiptDates(values: ReceiptValues): RuleIssue[] {
  const { deliveryDate, attemptDate, collectedDate, letterDate } = values;
  return [
    ...checkReceiptValues(values),
    ...checkDateOrder(
      'signingDate',
      values.signingDate,
      deliveryDate ?? collectedDate ?? attemptDate ?? letterDate,
    ),
  ];
}

export function computeChallengeDeadline(
  deadlineType: 'rentIncreaseChallenge' | 'leaseTerminationChallenge',
  values: ReceiptValues,
  today: CalendarDate,
) {
  const deadline = calculateDeadline({ ...values, deadlineType });
  if (deadline.status !== 'valid') return { serviceDate: null, deadlineDate: null, isLate: false };
  return {
    // letterDate is only a lower bound, so the application must not state it as the day of service.
    serviceDate: deadline.isEarliest ? null : deadline.triggerDate,
    deadlineDate: deadline.deadlineDate,
    isLate: getLaterDate(today, values.signingDate) > deadline.deadlineDate,
  };
}

export const RECEIPT_RULES: readonly TemplateRule[] = [
  {
    field: 'receiptMethod',
    severity: 'warning',
    when: { isLate: true },
    text: [
      'The 30 days probably ended on {deadlineDate:date}. Get advice at once: nullity can still be raised later.',
      'Die 30 Tage sind voraussichtlich am {deadlineDate:date} abgelaufen. Lassen Sie sich sofort beraten: Nichtigkeit kann auch später geltend gemacht werden.',
      'Les 30 jours ont probablement expiré le {deadlineDate:date}. Demandez vite conseil : la nullité peut encore être invoquée.',
      'I 30 giorni sono probabilmente scaduti il {deadlineDate:date}. Chieda subito consulenza: la nullità può essere fatta valere anche dopo.',
      '30 дней, вероятно, истекли {deadlineDate:date}. Срочно обратитесь за консультацией: на ничтожность можно сослаться и позже.',
      'Rok od 30 dana je verovatno istekao {deadlineDate:date}. Odmah potražite savet: na ništavost se možete pozvati i kasnije.',
    ],
  },
  {
    field: 'letterDate',
    severity: 'warning',
    when: { letterDate: true },
    text: [
      'The deadline is counted from the date on the letter, so it ends on {deadlineDate:date} at the earliest.',
      'Die Frist ist ab dem Briefdatum gerechnet und endet frühestens am {deadlineDate:date}.',
      'Le délai est compté dès la date du courrier et expire au plus tôt le {deadlineDate:date}.',
      'Il termine è calcolato dalla data della lettera e scade al più presto il {deadlineDate:date}.',
      'Срок отсчитан от даты письма и истекает не ранее {deadlineDate:date}.',
      'Rok je računat od datuma pisma i ističe najranije {deadlineDate:date}.',
    ],
  },
];
