import { calculateLeaseNotice } from '../../../src/domain/calculators/calculateLeaseNotice';
import { checkDateOrder } from '../../../src/domain/calculators/checkDateOrder';
import { getLaterDate } from '../../../src/domain/calculators/periods';
import { selectDueDate } from '../../../src/domain/calculators/selectDueDate';
import { addDays } from '../../../src/domain/calendarDate';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { createLeaseTerms, LEASE_TERMS_FIELDS } from '../../calculators/leaseTermsFields';
import { rentChangeForm } from '../../calculators/rentChangeForm';
import { PLACE_AND_DATE_FIELDS, SENDER_FIELD } from '../common/fields';
import {
  computeRentCalculation,
  RENT_CALCULATION_ROWS,
  RENT_CALCULATION_RULES,
} from '../common/housing/rentCalculation';
import {
  LANDLORD_RECIPIENT_FIELD,
  PARKING_SPACE_RULE,
  SEND_TO_ARRIVE,
  TENANCY_FIELDS,
  TENANT_CLOSING,
  TENANT_SIGNATURES,
  TENANT_SIGNING_STEPS,
} from '../common/housing/tenancy';
import { REGISTERED_LETTER_HEAD, SALUTATION } from '../common/letter';
import { KEEP_COPY_AND_RECEIPT } from '../common/nextSteps';

/** The two periods of OR 270a II. */
const REPLY_DAY_COUNT = 30;
const CONCILIATION_DAY_COUNT = 30;

const MAIL_MARGIN_DAY_COUNT = 7;

export const template = defineTemplate({
  fields: {
    ...rentChangeForm.fields,
    ...LEASE_TERMS_FIELDS,
    receiptDate: {
      kind: 'date',
      label: [
        'Day your letter will arrive',
        'Tag, an dem Ihr Brief eintrifft',
        'Jour où votre lettre arrivera',
        'Giorno in cui arriverà la lettera',
        'День, когда придёт ваше письмо',
        'Dan kada će pismo stići',
      ],
      hint: [
        'Allow a week for registered mail.',
        'Rechnen Sie für ein Einschreiben eine Woche ein.',
        'Comptez une semaine pour un recommandé.',
        'Calcoli una settimana per una raccomandata.',
        'На заказное письмо заложите неделю.',
        'Za preporučeno pismo računajte nedelju dana.',
      ],
    },
    sender: SENDER_FIELD,
    ...TENANCY_FIELDS,
    recipient: LANDLORD_RECIPIENT_FIELD,
    ...PLACE_AND_DATE_FIELDS,
  },
  checkValues: values => [
    ...(rentChangeForm.checkValues?.(values) ?? []),
    ...checkDateOrder('receiptDate', values.receiptDate, values.signingDate),
  ],
  computeValues(values, today) {
    const calculation = computeRentCalculation(values);
    // A reduction takes effect when a notice that arrives on the same day would end the lease.
    const notice = calculateLeaseNotice({
      ...createLeaseTerms(values),
      noticeGivenBy: 'tenant',
      noticeReceiptDate: values.receiptDate,
    });
    const isValid = notice.status === 'valid';
    // receiptDate includes a margin for the mail. Counting without it gives the safe deadline.
    const earliestReceiptDate = getLaterDate(
      values.signingDate,
      addDays(values.receiptDate, -MAIL_MARGIN_DAY_COUNT),
    );
    return {
      ...calculation,
      effectiveDate: isValid ? addDays(notice.endDate, 1) : null,
      arrivalDate: isValid
        ? selectDueDate(
            {
              recommendedDate: notice.recommendedReceiptDate,
              deadlineDate: notice.latestReceiptDate,
            },
            today,
          )
        : null,
      replyDate: addDays(values.receiptDate, REPLY_DAY_COUNT),
      conciliationDate: addDays(earliestReceiptDate, REPLY_DAY_COUNT + CONCILIATION_DAY_COUNT),
    };
  },
  rules: [
    PARKING_SPACE_RULE,
    {
      field: 'newReferenceRate',
      severity: 'error',
      when: ({ newReferenceRate, baseReferenceRate }) =>
        baseReferenceRate !== undefined && newReferenceRate >= baseReferenceRate,
      text: [
        'Your rent is based on {baseReferenceRate} %. The rate has not fallen since.',
        'Ihr Mietzins beruht auf {baseReferenceRate} %. Der Satz ist seither nicht gesunken.',
        'Votre loyer repose sur un taux de {baseReferenceRate} %. Il n’a pas baissé depuis.',
        'La Sua pigione si basa su un tasso di {baseReferenceRate} %. Da allora non è sceso.',
        'Ваша плата основана на ставке {baseReferenceRate} %. С тех пор она не снизилась.',
        'Vaša zakupnina se zasniva na stopi od {baseReferenceRate} %. Od tada nije pala.',
      ],
    },
    {
      field: 'netRent',
      severity: 'error',
      when: ({ calculatedRent, netRent }) =>
        calculatedRent !== undefined && calculatedRent >= netRent,
      text: [
        'The calculation gives {calculatedRent:money} ({totalChange}), so no reduction. A request could prompt an increase.',
        'Die Berechnung ergibt {calculatedRent:money} ({totalChange}), also keine Senkung. Ein Gesuch könnte eine Erhöhung auslösen.',
        'Le calcul donne {calculatedRent:money} ({totalChange}), donc aucune baisse. Une demande pourrait provoquer une hausse.',
        'Il calcolo dà {calculatedRent:money} ({totalChange}), quindi nessuna riduzione. Una richiesta potrebbe provocare un aumento.',
        'По расчёту выходит {calculatedRent:money} ({totalChange}), то есть снижения нет. Запрос может повлечь повышение.',
        'Obračun daje {calculatedRent:money} ({totalChange}), dakle nema sniženja. Zahtev bi mogao da izazove povećanje.',
      ],
    },
    ...RENT_CALCULATION_RULES,
  ],
  warnings: [
    [
      'With the common flat rate of 0.5 % a year for costs, the rent would be {flatCostRent:money}. The landlord can also plead an insufficient return or local rents.',
      'Mit der verbreiteten Kostenpauschale von 0.5 % pro Jahr ergäbe sich {flatCostRent:money}. Die Vermieterschaft kann auch ungenügenden Ertrag oder ortsübliche Mieten einwenden.',
      'Avec le forfait de coûts courant de 0.5 % par an, le loyer serait de {flatCostRent:money}. Le bailleur peut aussi invoquer un rendement insuffisant ou les loyers usuels.',
      'Con il diffuso forfait per i costi dello 0.5 % annuo la pigione sarebbe di {flatCostRent:money}. Il locatore può anche eccepire un reddito insufficiente o le pigioni in uso.',
      'При обычной надбавке на расходы 0.5 % в год плата составила бы {flatCostRent:money}. Наймодатель может также сослаться на низкую доходность или местный уровень цен.',
      'Uz uobičajeni paušal za troškove od 0.5 % godišnje zakupnina bi bila {flatCostRent:money}. Zakupodavac se može pozvati i na nedovoljan prinos ili mesne zakupnine.',
    ],
    {
      when: ({ flatCostRent = 0, netRent }) => flatCostRent > netRent,
      text: [
        'With that flat rate you would pay more than today. Your request could prompt an increase.',
        'Mit dieser Pauschale zahlten Sie mehr als heute. Ihr Gesuch könnte eine Erhöhung auslösen.',
        'Avec ce forfait, vous paieriez plus qu’aujourd’hui. Votre demande pourrait provoquer une hausse.',
        'Con tale forfait pagherebbe più di oggi. La richiesta potrebbe provocare un aumento.',
        'С такой надбавкой вы платили бы больше, чем сейчас. Запрос может повлечь повышение.',
        'Uz taj paušal plaćali biste više nego danas. Zahtev bi mogao da izazove povećanje.',
      ],
    },
  ],
  content: [
    { letterHead: REGISTERED_LETTER_HEAD },
    {
      heading: [
        'Request for a rent reduction: {premises}',
        'Begehren um Mietzinssenkung: {premises}',
        'Demande de baisse de loyer : {premises}',
        'Richiesta di riduzione della pigione: {premises}',
        'Требование о снижении платы: {premises}',
        'Zahtev za sniženje zakupnine: {premises}',
      ],
    },
    SALUTATION,
    [
      'The mortgage reference rate has fallen since the rent was last fixed. This gives the following calculation (Art. 13 VMWG).',
      'Seit der letzten Festlegung des Mietzinses ist der hypothekarische Referenzzinssatz gesunken. Daraus ergibt sich die folgende Berechnung (Art. 13 VMWG).',
      'Le taux hypothécaire de référence a baissé depuis la dernière fixation du loyer. Il en résulte le calcul suivant (art. 13 OBLF).',
      'dall’ultima determinazione della pigione il tasso ipotecario di riferimento è sceso. Ne risulta il calcolo seguente (art. 13 OLAL).',
      'С момента последнего установления платы базовая ипотечная ставка снизилась. Из этого следует такой расчёт (ст. 13 VMWG).',
      'od poslednjeg utvrđivanja zakupnine referentna hipotekarna stopa je pala. Iz toga sledi ovaj obračun (čl. 13 VMWG).',
    ],
    RENT_CALCULATION_ROWS,
    {
      isLocked: true,
      text: [
        '{coTenants|We|I} ask you to reduce the monthly net rent **to {calculatedRent:money} from {effectiveDate:date}**, or else from the next possible termination date (Art. 270a para. 1 CO).',
        '{coTenants|Wir ersuchen|Ich ersuche} Sie, den monatlichen Nettomietzins **ab dem {effectiveDate:date} auf {calculatedRent:money}** herabzusetzen, andernfalls auf den nächstmöglichen Kündigungstermin (Art. 270a Abs. 1 OR).',
        '{coTenants|Nous vous demandons|Je vous demande} de ramener le loyer mensuel net **à {calculatedRent:money} dès le {effectiveDate:date}**, à défaut pour le prochain terme de résiliation (art. 270a al. 1 CO).',
        'Vi {coTenants|chiediamo|chiedo} di ridurre la pigione mensile netta **a {calculatedRent:money} dal {effectiveDate:date}**, altrimenti per la prossima scadenza di disdetta (art. 270a cpv. 1 CO).',
        '{coTenants|Просим|Прошу} снизить чистую месячную плату **до {calculatedRent:money} с {effectiveDate:date}**, а иначе с ближайшей возможной даты расторжения (ст. 270a ч. 1 OR).',
        '{coTenants|Molimo|Molim} vas da mesečnu neto zakupninu snizite **na {calculatedRent:money} od {effectiveDate:date}**, a u suprotnom od prvog mogućeg otkaznog termina (čl. 270a st. 1 OR).',
      ],
    },
    [
      'Please reply in writing within 30 days. If you refuse all or part of the reduction, please send your calculation and the supporting documents. {coTenants|We|I} reserve the right to apply to the conciliation authority (Art. 270a para. 2 CO).',
      'Bitte nehmen Sie innert 30 Tagen schriftlich Stellung. Lehnen Sie die Senkung ganz oder teilweise ab, legen Sie bitte Ihre Berechnung samt Belegen bei. Die Anrufung der Schlichtungsbehörde bleibt vorbehalten (Art. 270a Abs. 2 OR).',
      'Merci de vous déterminer par écrit dans les 30 jours. En cas de refus total ou partiel, veuillez joindre votre calcul et les justificatifs. La saisine de l’autorité de conciliation est réservée (art. 270a al. 2 CO).',
      'Vogliate prendere posizione per scritto entro 30 giorni. In caso di rifiuto totale o parziale, allegate il Vostro calcolo e i giustificativi. Resta riservato il ricorso all’autorità di conciliazione (art. 270a cpv. 2 CO).',
      'Пожалуйста, ответьте письменно в течение 30 дней. При полном или частичном отказе приложите расчёт и документы. Право обратиться в примирительный орган сохраняется (ст. 270a ч. 2 OR).',
      'Odgovorite pisanim putem u roku od 30 dana. Ako sniženje u celini ili delom odbijate, priložite obračun i dokaze. Zadržava se pravo obraćanja organu za mirenje (čl. 270a st. 2 OR).',
    ],
    TENANT_CLOSING,
    { signatures: TENANT_SIGNATURES },
  ],
  nextSteps: [
    ...TENANT_SIGNING_STEPS,
    {
      text: SEND_TO_ARRIVE,
      articleIds: ['OR 270a'],
      deadline: {
        dateKey: 'arrivalDate',
        delivery: 'arrive',
        title: [
          'Request for a lower rent from {effectiveDate:date}',
          'Senkungsbegehren per {effectiveDate:date}',
          'Demande de baisse dès le {effectiveDate:date}',
          'Richiesta di riduzione dal {effectiveDate:date}',
          'Запрос о снижении с {effectiveDate:date}',
          'Zahtev za sniženje od {effectiveDate:date}',
        ],
      },
    },
    { text: KEEP_COPY_AND_RECEIPT },
    {
      text: [
        'Keep paying the full rent until the reduction is confirmed.',
        'Zahlen Sie den vollen Mietzins, bis die Senkung bestätigt ist.',
        'Payez le loyer entier tant que la baisse n’est pas confirmée.',
        'Paghi l’intera pigione finché la riduzione non è confermata.',
        'Платите полностью, пока снижение не подтверждено.',
        'Plaćajte punu zakupninu dok sniženje ne bude potvrđeno.',
      ],
      articleIds: ['OR 257d'],
    },
    {
      text: [
        'Without a reply by {replyDate:date}, you have 30 days to go to the conciliation authority. The deadline shown allows for your letter arriving up to a week early. After a full or partial refusal, count the 30 days from that reply.',
        'Ohne Antwort bis {replyDate:date} haben Sie 30 Tage, um die Schlichtungsbehörde anzurufen. Die angezeigte Frist gilt auch, wenn Ihr Brief bis zu einer Woche früher eintrifft. Nach einer ganzen oder teilweisen Ablehnung laufen die 30 Tage ab dieser Antwort.',
        'Sans réponse au {replyDate:date}, vous avez 30 jours pour saisir l’autorité de conciliation. Le délai affiché vaut même si votre lettre arrive jusqu’à une semaine plus tôt. Après un refus total ou partiel, les 30 jours courent dès cette réponse.',
        'Senza risposta entro il {replyDate:date} ha 30 giorni per adire l’autorità di conciliazione. Il termine indicato vale anche se la lettera arriva fino a una settimana prima. Dopo un rifiuto totale o parziale i 30 giorni decorrono da tale risposta.',
        'Если до {replyDate:date} ответа нет, у вас 30 дней на обращение в примирительный орган. Показанный срок верен, даже если письмо придёт на неделю раньше. При полном или частичном отказе 30 дней идут с этого ответа.',
        'Ako do {replyDate:date} nema odgovora, imate 30 dana da se obratite organu za mirenje. Prikazani rok važi i ako pismo stigne do nedelju dana ranije. Posle potpunog ili delimičnog odbijanja 30 dana teče od tog odgovora.',
      ],
      articleIds: ['OR 270a'],
      deadline: {
        dateKey: 'conciliationDate',
        delivery: 'post',
        title: [
          'Conciliation, if the landlord does not reply',
          'Schlichtung, falls keine Antwort kommt',
          'Conciliation, faute de réponse',
          'Conciliazione, in assenza di risposta',
          'Примирение, если ответа нет',
          'Mirenje, ako nema odgovora',
        ],
      },
    },
  ],
});
