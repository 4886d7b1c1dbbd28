import { calculateDeadline } from '../../../src/domain/calculators/calculateDeadline';
import { checkDateOrder } from '../../../src/domain/calculators/checkDateOrder';
import type { DeadlineType } from '../../../src/domain/calculators/deadlineRules';
import { getLaterDate } from '../../../src/domain/calculators/periods';
import type { CalendarDate } from '../../../src/domain/calendarDate';
import type {
  Field,
  Fields,
  FormValues,
  RuleIssue,
} from '../../../src/domain/forms/FormDefinition';
import type { NextStep, RowItem, TextItem } from '../../../src/domain/templates/Template';
import { RECEIPT_FIELDS } from '../../calculators/receiptFields';
import { checkReceiptDates } from './housing/challengeDeadline';

export const CASE_NUMBER_FIELD = {
  kind: 'text',
  keyboard: 'code',
  label: [
    'Reference number',
    'Aktenzeichen',
    'Référence',
    'Numero d’incarto',
    'Номер дела',
    'Broj predmeta',
  ],
} as const satisfies Field;

/** The deadline calculator's fields. letterDate is always asked, since it identifies the decision. */
export const DECISION_RECEIPT_FIELDS = {
  letterDate: {
    kind: 'date',
    label: [
      'Date of the decision',
      'Datum des Entscheids',
      'Date de la décision',
      'Data della decisione',
      'Дата решения',
      'Datum odluke',
    ],
  },
  receiptMethod: RECEIPT_FIELDS.receiptMethod,
  deliveryDate: RECEIPT_FIELDS.deliveryDate,
  attemptDate: RECEIPT_FIELDS.attemptDate,
  collectedDate: RECEIPT_FIELDS.collectedDate,
} as const satisfies Fields;

type DecisionDates = FormValues<typeof DECISION_RECEIPT_FIELDS> & { signingDate: CalendarDate };

export function checkDecisionDates(values: DecisionDates): RuleIssue[] {
  return [
    ...checkDateOrder('deliveryDate', values.deliveryDate, values.letterDate),
    ...checkDateOrder('attemptDate', values.attemptDate, values.letterDate),
    ...checkReceiptDates(values),
  ];
}

export function computeObjectionDeadline(
  deadlineType: DeadlineType,
  values: DecisionDates,
  today: CalendarDate,
) {
  const deadline = calculateDeadline({ ...values, deadlineType });
  const deadlineDate = deadline.status === 'valid' ? deadline.deadlineDate : null;
  return {
    deadlineDate,
    isLate: deadlineDate !== null && getLaterDate(today, values.signingDate) > deadlineDate,
    // Not deadline.triggerDate: stating a deemed day of service would concede that it applies.
    receiptDate: values.deliveryDate ?? values.collectedDate,
  };
}

export const REFERENCE_ROWS: readonly RowItem[] = [
  { label: CASE_NUMBER_FIELD.label, value: '{caseNumber}' },
  {
    when: { receiptDate: true },
    label: [
      'Received on',
      'Erhalten am',
      'Date de réception',
      'Data di ricezione',
      'Дата получения',
      'Datum prijema',
    ],
    value: '{receiptDate:date}',
  },
];

export const UNKNOWN_RECEIPT_WARNING: TextItem = {
  when: { receiptMethod: 'unknown' },
  text: [
    'Without the day of receipt, only the earliest end of the deadline is known: {deadlineDate:date}. Ask the authority for the day of service, and send the objection now.',
    'Ohne Zustelldatum ist nur das früheste Fristende bekannt: {deadlineDate:date}. Fragen Sie die Behörde nach dem Zustelldatum und senden Sie die Einsprache sofort.',
    'Sans date de réception, le délai expire au plus tôt le {deadlineDate:date}. Demandez la date de notification à l’autorité et envoyez la lettre sans attendre.',
    'Senza data di ricezione, il termine scade al più presto il {deadlineDate:date}. Chieda all’autorità la data di notifica e invii subito la lettera.',
    'Без даты получения известен лишь самый ранний конец срока: {deadlineDate:date}. Узнайте дату вручения в ведомстве и отправьте возражение сейчас.',
    'Bez datuma prijema poznat je samo najraniji kraj roka: {deadlineDate:date}. Pitajte organ za datum dostave i odmah pošaljite prigovor.',
  ],
};

export const POST_OBJECTION_STEP: NextStep = {
  text: [
    'Send it by registered mail with Swiss Post by the last day. The deadline cannot be extended. An e-mail or a foreign postmark is not enough.',
    'Geben Sie den Brief spätestens am letzten Tag eingeschrieben bei der Schweizerischen Post auf. Die Frist ist nicht erstreckbar. Eine E-Mail oder ein ausländischer Poststempel genügt nicht.',
    'Remettez la lettre en recommandé à la Poste suisse au plus tard le dernier jour. Le délai n’est pas prolongeable. Un e-mail ou un cachet postal étranger ne suffit pas.',
    'Consegni la raccomandata alla Posta svizzera al più tardi l’ultimo giorno. Il termine non è prorogabile. Un’e-mail o un timbro postale estero non basta.',
    'Отправьте письмо заказным через швейцарскую почту не позднее последнего дня. Срок не продлевается. E-mail или иностранного штемпеля недостаточно.',
    'Predajte pismo preporučeno švajcarskoj pošti najkasnije poslednjeg dana. Rok se ne produžava. E-pošta ili strani poštanski žig nisu dovoljni.',
  ],
  deadline: {
    dateKey: 'deadlineDate',
    delivery: 'post',
    title: [
      'Last day for the objection',
      'Letzter Tag für die Einsprache',
      'Dernier jour pour contester',
      'Ultimo giorno per contestare',
      'Последний день для возражения',
      'Poslednji dan za prigovor',
    ],
  },
};

export const KEEP_ENVELOPE_STEP: NextStep = {
  text: [
    'Keep the envelope that you received: it helps to prove the day of service.',
    'Bewahren Sie das erhaltene Couvert auf: Es hilft, das Zustelldatum zu beweisen.',
    'Conservez l’enveloppe reçue : elle aide à prouver la date de notification.',
    'Conservi la busta ricevuta: aiuta a provare la data di notifica.',
    'Сохраните полученный конверт: он поможет доказать дату вручения.',
    'Sačuvajte primljenu kovertu: pomaže da dokažete datum dostave.',
  ],
};
