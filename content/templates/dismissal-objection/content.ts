import type { ContentNode } from '../../../src/domain/templates/Template';
import { CLOSING, REGISTERED_LETTER_HEAD, SALUTATION } from '../common/letter';

export const content: readonly ContentNode[] = [
  { letterHead: REGISTERED_LETTER_HEAD },
  {
    heading: [
      'Objection to my dismissal',
      'Einsprache gegen die Kündigung meines Arbeitsverhältnisses',
      'Opposition à mon licenciement',
      'Opposizione alla disdetta del mio rapporto di lavoro',
      'Возражение против увольнения',
      'Prigovor na otkaz ugovora o radu',
    ],
  },
  SALUTATION,
  [
    'I have worked for you since {employmentStartDate}. Your notice reached me on {noticeReceiptDate}.',
    'Ich bin seit dem {employmentStartDate} bei Ihnen angestellt. Ihre Kündigung ist mir am {noticeReceiptDate} zugegangen.',
    'Je suis à votre service depuis le {employmentStartDate}. Votre congé m’est parvenu le {noticeReceiptDate}.',
    'sono alle Vostre dipendenze dal {employmentStartDate}. La Vostra disdetta mi è pervenuta il {noticeReceiptDate}.',
    'Я работаю у вас с {employmentStartDate}. Ваше уведомление об увольнении получено {noticeReceiptDate}.',
    'kod vas radim od {employmentStartDate}. Vaš otkaz mi je dostavljen {noticeReceiptDate}.',
  ],
  {
    when: { isVoid: true },
    isLocked: true,
    text: [
      '**The notice is void** because it was given during a blocking period. My employment continues (Art. 336c para. 2 CO).',
      '**Die Kündigung ist nichtig**, weil sie während einer Sperrfrist erklärt wurde. Das Arbeitsverhältnis besteht unverändert fort (Art. 336c Abs. 2 OR).',
      '**Le congé est nul**, car il a été donné pendant une période de protection. Les rapports de travail se poursuivent (art. 336c al. 2 CO).',
      '**La disdetta è nulla**, poiché è stata data durante un periodo di protezione. Il rapporto di lavoro continua (art. 336c cpv. 2 CO).',
      '**Увольнение ничтожно**, так как о нём заявлено в защитный период. Трудовые отношения продолжаются (ст. 336c ч. 2 OR).',
      '**Otkaz je ništav** jer je dat tokom zaštitnog perioda. Radni odnos i dalje traje (čl. 336c st. 2 OR).',
    ],
  },
  {
    when: { isExtended: true },
    isLocked: true,
    text: [
      'A blocking period suspends the notice period. My employment therefore ends **on {employmentEndDate:date} at the earliest** (Art. 336c CO).',
      'Die Kündigungsfrist wird durch eine Sperrfrist unterbrochen. Das Arbeitsverhältnis endet deshalb **frühestens am {employmentEndDate:date}** (Art. 336c OR).',
      'Le délai de congé est suspendu par une période de protection. Les rapports de travail prennent donc fin **au plus tôt le {employmentEndDate:date}** (art. 336c CO).',
      'Il termine di disdetta è sospeso da un periodo di protezione. Il rapporto di lavoro termina quindi **al più presto il {employmentEndDate:date}** (art. 336c CO).',
      'Срок предупреждения приостанавливается на защитный период. Поэтому трудовые отношения закончатся **не ранее {employmentEndDate:date}** (ст. 336c OR).',
      'Otkazni rok ne teče tokom zaštitnog perioda. Radni odnos zato prestaje **najranije {employmentEndDate:date}** (čl. 336c OR).',
    ],
  },
  {
    when: { blockingAbsences: true },
    content: [
      [
        'The blocking period arises from:',
        'Grund der Sperrfrist:',
        'Motif de la protection :',
        'Motivo della protezione:',
        'Основание защитного периода:',
        'Osnov zaštitnog perioda:',
      ],
      {
        list: [
          {
            forEach: 'blockingAbsences',
            when: { type: 'illness' },
            text: [
              'Incapacity for work through no fault of mine, {startDate:date} to {endDate:date}',
              'Unverschuldete Arbeitsunfähigkeit vom {startDate:date} bis {endDate:date}',
              'Incapacité de travail non fautive du {startDate:date} au {endDate:date}',
              'Incapacità lavorativa senza colpa dal {startDate:date} al {endDate:date}',
              'Нетрудоспособность не по моей вине с {startDate:date} по {endDate:date}',
              'Nesposobnost za rad bez moje krivice od {startDate:date} do {endDate:date}',
            ],
          },
          {
            forEach: 'blockingAbsences',
            when: { type: 'pregnancy' },
            text: [
              'Pregnancy and the 16 weeks after the birth (date of birth or due date: {birthDate:date})',
              'Schwangerschaft und 16 Wochen nach der Niederkunft (Geburt bzw. Termin: {birthDate:date})',
              'Grossesse et 16 semaines suivant l’accouchement (naissance ou terme : {birthDate:date})',
              'Gravidanza e 16 settimane dopo il parto (nascita o termine: {birthDate:date})',
              'Беременность и 16 недель после родов (фактическая или ожидаемая дата: {birthDate:date})',
              'Trudnoća i 16 nedelja posle porođaja (porođaj ili termin: {birthDate:date})',
            ],
          },
          {
            forEach: 'blockingAbsences',
            when: { type: 'militaryService' },
            text: [
              'Compulsory Swiss service, {startDate:date} to {endDate:date}',
              'Obligatorischer schweizerischer Dienst vom {startDate:date} bis {endDate:date}',
              'Service obligatoire suisse du {startDate:date} au {endDate:date}',
              'Servizio obbligatorio svizzero dal {startDate:date} al {endDate:date}',
              'Обязательная служба в Швейцарии с {startDate:date} по {endDate:date}',
              'Obavezna švajcarska služba od {startDate:date} do {endDate:date}',
            ],
          },
        ],
      },
    ],
  },
  {
    when: { isTooShort: true },
    text: [
      'The end date that you state, {statedEndDate}, does not observe the notice period. My employment ends **on {employmentEndDate:date} at the earliest**.',
      'Mit dem genannten Enddatum vom {statedEndDate} ist die Kündigungsfrist nicht eingehalten. Das Arbeitsverhältnis endet **frühestens am {employmentEndDate:date}**.',
      'Le terme indiqué, soit le {statedEndDate}, ne respecte pas le délai de congé. Les rapports de travail prennent fin **au plus tôt le {employmentEndDate:date}**.',
      'La scadenza indicata del {statedEndDate} non rispetta il termine di disdetta. Il rapporto di lavoro termina **al più presto il {employmentEndDate:date}**.',
      'Указанная вами дата {statedEndDate} нарушает срок предупреждения. Трудовые отношения закончатся **не ранее {employmentEndDate:date}**.',
      'Navedenim datumom {statedEndDate} nije ispoštovan otkazni rok. Radni odnos prestaje **najranije {employmentEndDate:date}**.',
    ],
  },
  {
    isLocked: true,
    text: [
      '{isVoid|Should the notice nevertheless be valid: |}**I hereby object to the dismissal as abusive** and wish to continue the employment (Art. 336b para. 1 CO).',
      '{isVoid|Für den Fall, dass die Kündigung dennoch gültig sein sollte: |}**Ich erhebe hiermit Einsprache gegen die Kündigung.** Ich halte sie für missbräuchlich und will das Arbeitsverhältnis fortsetzen (Art. 336b Abs. 1 OR).',
      '{isVoid|Pour le cas où le congé serait néanmoins valable : |}**Je fais opposition au congé.** Je le tiens pour abusif et entends poursuivre les rapports de travail (art. 336b al. 1 CO).',
      '{isVoid|Qualora la disdetta fosse comunque valida: |}**Faccio opposizione alla disdetta.** La ritengo abusiva e intendo continuare il rapporto di lavoro (art. 336b cpv. 1 CO).',
      '{isVoid|На случай, если увольнение всё же действительно: |}**Я возражаю против увольнения**, считаю его недобросовестным и хочу продолжить работу (ст. 336b ч. 1 OR).',
      '{isVoid|Za slučaj da otkaz ipak važi: |}**Ulažem prigovor na otkaz.** Smatram ga zloupotrebom i želim da nastavim radni odnos (čl. 336b st. 1 OR).',
    ],
  },
  { when: { objectionReasons: true }, text: '{objectionReasons}' },
  {
    isLocked: true,
    text: [
      'I expressly offer to continue working, as soon as and to the extent that I am able to. I reserve all claims, in particular to salary, to compensation and under the blocking periods.',
      'Ich biete Ihnen meine Arbeit ausdrücklich weiterhin an, sobald und soweit ich arbeiten kann. Sämtliche Ansprüche bleiben vorbehalten, namentlich auf Lohn, auf Entschädigung und aus Sperrfristen.',
      'Je vous offre expressément mes services, dès que et dans la mesure où je peux travailler. Je réserve tous mes droits, notamment au salaire, à une indemnité et ceux découlant des périodes de protection.',
      'Vi offro espressamente la mia prestazione lavorativa, non appena e nella misura in cui posso lavorare. Mi riservo ogni pretesa, segnatamente al salario, all’indennità e quelle derivanti dai periodi di protezione.',
      'Я прямо предлагаю продолжать работу, как только и насколько смогу. Сохраняю за собой все требования, в частности на зарплату, компенсацию и вытекающие из защитных периодов.',
      'Izričito nudim da nastavim sa radom, čim i u meri u kojoj mogu da radim. Zadržavam sva prava, naročito na zaradu, naknadu i prava po osnovu zaštitnih perioda.',
    ],
  },
  {
    when: { hasWrittenReasons: false },
    text: [
      'Please give me the reasons for the dismissal in writing (Art. 335 para. 2 CO).',
      'Ich ersuche Sie, die Kündigung schriftlich zu begründen (Art. 335 Abs. 2 OR).',
      'Je vous prie de motiver le congé par écrit (art. 335 al. 2 CO).',
      'Vi chiedo di motivare la disdetta per scritto (art. 335 cpv. 2 CO).',
      'Прошу письменно обосновать увольнение (ст. 335 ч. 2 OR).',
      'Molim vas da otkaz pisano obrazložite (čl. 335 st. 2 OR).',
    ],
  },
  [
    'Please confirm in writing within 10 days that the employment continues{isVoid||, or else on which day you consider it to end}.',
    'Bitte bestätigen Sie mir innert 10 Tagen schriftlich, dass das Arbeitsverhältnis fortgesetzt wird{isVoid||, andernfalls an welchem Tag es aus Ihrer Sicht endet}.',
    'Merci de me confirmer par écrit dans les 10 jours le maintien des rapports de travail{isVoid|| ou, à défaut, la date à laquelle ils prennent fin selon vous}.',
    'Vi prego di confermarmi per scritto entro 10 giorni che il rapporto di lavoro continua{isVoid|| o, altrimenti, in quale giorno ritenete che termini}.',
    'Прошу в течение 10 дней письменно подтвердить, что трудовые отношения продолжаются{isVoid||, либо сообщить, когда они, по вашему мнению, закончатся}.',
    'Molim vas da u roku od 10 dana pisano potvrdite da se radni odnos nastavlja{isVoid||, ili navedete kog dana po vama prestaje}.',
  ],
  CLOSING,
  { signatures: ['{sender.name}'] },
  {
    when: { blockingAbsences: true, enclosesCertificate: true },
    note: [
      'Enclosure: evidence of the blocking period',
      'Beilage: Nachweis zur Sperrfrist',
      'Annexe : justificatif de la période de protection',
      'Allegato: prova del periodo di protezione',
      'Приложение: подтверждение защитного периода',
      'Prilog: dokaz o zaštitnom periodu',
    ],
  },
];
