import type { ContentNode } from '../../../src/domain/templates/Template';
import {
  GROUNDS,
  PARTY_ROWS,
  REQUESTS_INTRODUCTION,
  STATED_REASONS,
} from '../common/housing/conciliation';
import { RENT_CALCULATION_ROWS } from '../common/housing/rentCalculation';
import { TENANT_CLOSING, TENANT_SIGNATURES } from '../common/housing/tenancy';
import { REGISTERED_LETTER_HEAD, SALUTATION } from '../common/letter';

export const content: readonly ContentNode[] = [
  { letterHead: REGISTERED_LETTER_HEAD },
  {
    heading: [
      'Application for conciliation: challenge to a rent increase (Art. 270b CO)',
      'Schlichtungsgesuch: Anfechtung der Mietzinserhöhung (Art. 270b OR)',
      'Requête de conciliation : contestation de la hausse de loyer (art. 270b CO)',
      'Istanza di conciliazione: contestazione dell’aumento della pigione (art. 270b CO)',
      'Заявление о примирении: оспаривание повышения платы (ст. 270b OR)',
      'Zahtev za mirenje: osporavanje povećanja zakupnine (čl. 270b OR)',
    ],
  },
  PARTY_ROWS,
  SALUTATION,
  REQUESTS_INTRODUCTION,
  {
    style: 'numbered',
    isLocked: true,
    list: [
      {
        when: { isVoid: true },
        text: [
          'The rent increase is to be declared void.',
          'Es sei festzustellen, dass die Mietzinserhöhung nichtig ist.',
          'Constater la nullité de la hausse de loyer.',
          'È accertata la nullità dell’aumento della pigione.',
          'Признать повышение платы ничтожным.',
          'Da se utvrdi da je povećanje zakupnine ništavo.',
        ],
      },
      [
        '{isVoid|Alternatively, the|The} increase of the monthly net rent from {netRent} to {demandedRent} as of {statedEffectiveDate} is to be declared abusive and set aside.',
        '{isVoid|Eventualiter|Es} sei die Erhöhung des monatlichen Nettomietzinses von {netRent} auf {demandedRent} per {statedEffectiveDate} für missbräuchlich zu erklären und aufzuheben.',
        '{isVoid|Subsidiairement, déclarer|Déclarer} abusive et annuler la hausse du loyer mensuel net de {netRent} à {demandedRent} dès le {statedEffectiveDate}.',
        '{isVoid|In via subordinata, l’aumento|L’aumento} della pigione mensile netta da {netRent} a {demandedRent} dal {statedEffectiveDate} è dichiarato abusivo e annullato.',
        '{isVoid|В ином случае признать|Признать} повышение чистой месячной платы с {netRent} до {demandedRent} с {statedEffectiveDate} неправомерным и отменить его.',
        '{isVoid|Podredno, da|Da} se povećanje mesečne neto zakupnine sa {netRent} na {demandedRent} od {statedEffectiveDate} proglasi zloupotrebom i ukine.',
      ],
      {
        when: { postponedDate: true },
        text: [
          'Any permissible increase is to take effect on {postponedDate:date} at the earliest.',
          'Eine allenfalls zulässige Erhöhung sei frühestens per {postponedDate:date} wirksam zu erklären.',
          'Dire qu’une hausse éventuellement admissible prend effet au plus tôt le {postponedDate:date}.',
          'Un eventuale aumento ammissibile ha effetto al più presto dal {postponedDate:date}.',
          'Установить, что допустимое повышение действует не ранее {postponedDate:date}.',
          'Da eventualno dozvoljeno povećanje važi najranije od {postponedDate:date}.',
        ],
      },
      {
        when: { claimsReduction: true },
        text: [
          'The monthly net rent is to be reduced to {calculatedRent:money} from the next possible termination date (Art. 270a para. 3 CO).',
          'Der monatliche Nettomietzins sei auf den nächstmöglichen Kündigungstermin auf {calculatedRent:money} herabzusetzen (Art. 270a Abs. 3 OR).',
          'Ramener le loyer mensuel net à {calculatedRent:money} pour le prochain terme de résiliation (art. 270a al. 3 CO).',
          'La pigione mensile netta è ridotta a {calculatedRent:money} per la prossima scadenza di disdetta (art. 270a cpv. 3 CO).',
          'Снизить чистую месячную плату до {calculatedRent:money} с ближайшей даты расторжения (ст. 270a ч. 3 OR).',
          'Da se mesečna neto zakupnina snizi na {calculatedRent:money} od prvog otkaznog termina (čl. 270a st. 3 OR).',
        ],
      },
      [
        'The landlord is to produce the documents for every reason given for the increase (Art. 20 para. 2 VMWG).',
        'Die Vermieterschaft sei anzuhalten, für alle Erhöhungsgründe die sachdienlichen Belege vorzulegen (Art. 20 Abs. 2 VMWG).',
        'Inviter la partie bailleresse à produire les justificatifs de tous les motifs de hausse (art. 20 al. 2 OBLF).',
        'La parte locatrice è invitata a produrre i giustificativi di tutti i motivi d’aumento (art. 20 cpv. 2 OLAL).',
        'Обязать наймодателя представить документы по всем основаниям повышения (ст. 20 ч. 2 VMWG).',
        'Da zakupodavac dostavi dokaze za sve razloge povećanja (čl. 20 st. 2 VMWG).',
      ],
    ],
  },
  { subheading: GROUNDS },
  {
    when: { serviceDate: true },
    text: [
      'The increase was served on {serviceDate:date}.{isLate|| The 30-day period is observed.}',
      'Die Erhöhung wurde am {serviceDate:date} zugestellt.{isLate|| Die Frist von 30 Tagen ist gewahrt.}',
      'La hausse a été notifiée le {serviceDate:date}.{isLate|| Le délai de 30 jours est respecté.}',
      'L’aumento è stato notificato il {serviceDate:date}.{isLate|| Il termine di 30 giorni è rispettato.}',
      'Уведомление о повышении вручено {serviceDate:date}.{isLate|| Срок в 30 дней соблюдён.}',
      'Povećanje je dostavljeno {serviceDate:date}.{isLate|| Rok od 30 dana je ispoštovan.}',
    ],
  },
  {
    when: { letterDate: true },
    text: [
      'The notice of increase is dated {letterDate}.',
      'Die Mitteilung der Erhöhung datiert vom {letterDate}.',
      'L’avis de majoration est daté du {letterDate}.',
      'La notifica dell’aumento è datata {letterDate}.',
      'Уведомление о повышении датировано {letterDate}.',
      'Obaveštenje o povećanju nosi datum {letterDate}.',
    ],
  },
  {
    when: { usesOfficialForm: false },
    text: [
      'The increase is void because it was not notified on the form approved by the canton (Art. 269d para. 2 CO).',
      'Die Erhöhung ist nichtig, weil sie nicht mit dem vom Kanton genehmigten Formular mitgeteilt wurde (Art. 269d Abs. 2 OR).',
      'La hausse est nulle, faute d’avoir été notifiée sur la formule agréée par le canton (art. 269d al. 2 CO).',
      'L’aumento è nullo perché non è stato comunicato con il modulo approvato dal Cantone (art. 269d cpv. 2 CO).',
      'Повышение ничтожно, так как о нём сообщили не на бланке, утверждённом кантоном (ст. 269d ч. 2 OR).',
      'Povećanje je ništavo jer nije saopšteno na obrascu koji je odobrio kanton (čl. 269d st. 2 OR).',
    ],
  },
  {
    when: { hasReasons: false },
    text: [
      'The increase is void because no reasons were given (Art. 269d para. 2 CO).',
      'Die Erhöhung ist nichtig, weil sie nicht begründet wurde (Art. 269d Abs. 2 OR).',
      'La hausse est nulle, faute d’être motivée (art. 269d al. 2 CO).',
      'L’aumento è nullo perché non è motivato (art. 269d cpv. 2 CO).',
      'Повышение ничтожно, так как оно не обосновано (ст. 269d ч. 2 OR).',
      'Povećanje je ništavo jer nije obrazloženo (čl. 269d st. 2 OR).',
    ],
  },
  {
    when: { hasTerminationThreat: true },
    text: [
      'The increase is void because notice was threatened or given with it (Art. 269d para. 2 CO).',
      'Die Erhöhung ist nichtig, weil mit ihr die Kündigung angedroht oder ausgesprochen wurde (Art. 269d Abs. 2 OR).',
      'La hausse est nulle, car elle est assortie d’une résiliation ou d’une menace de résiliation (art. 269d al. 2 CO).',
      'L’aumento è nullo perché accompagnato dalla disdetta o dalla sua minaccia (art. 269d cpv. 2 CO).',
      'Повышение ничтожно, так как сопровождалось расторжением или его угрозой (ст. 269d ч. 2 OR).',
      'Povećanje je ništavo jer je uz njega dat otkaz ili je njime zaprećeno (čl. 269d st. 2 OR).',
    ],
  },
  STATED_REASONS,
  [
    'The tenant disputes that the increase is justified, both in principle and in amount.',
    'Die Mieterschaft bestreitet die Berechtigung der Erhöhung im Grundsatz und in der Höhe.',
    'La partie locataire conteste la hausse dans son principe et dans son montant.',
    'La parte conduttrice contesta l’aumento nel principio e nell’importo.',
    'Наниматель оспаривает повышение по существу и по размеру.',
    'Zakupac osporava povećanje i po osnovu i po visini.',
  ],
  {
    when: { exceedsCalculation: true },
    content: [
      [
        'Without admitting any claim, the changes since the rent was last fixed give at most:',
        'Ohne Anerkennung eines Anspruchs ergeben die Veränderungen seit der letzten Festlegung höchstens:',
        'Sans reconnaissance d’aucune prétention, l’évolution depuis la dernière fixation donne au plus :',
        'Senza riconoscere alcuna pretesa, le variazioni dall’ultima determinazione danno al massimo:',
        'Без признания требований: изменения с момента последнего установления платы дают не более:',
        'Bez priznavanja zahteva, promene od poslednjeg utvrđivanja daju najviše:',
      ],
      RENT_CALCULATION_ROWS,
    ],
  },
  {
    when: { postponedDate: true },
    text: [
      'The increase cannot take effect on {statedEffectiveDate}: it must be set for a termination date and arrive at least 10 days before the notice period begins (Art. 269d para. 1 CO).',
      'Per {statedEffectiveDate} kann die Erhöhung nicht wirksam werden: Sie muss auf einen Kündigungstermin erfolgen und mindestens 10 Tage vor Beginn der Kündigungsfrist eintreffen (Art. 269d Abs. 1 OR).',
      'La hausse ne peut prendre effet le {statedEffectiveDate} : elle doit viser un terme de résiliation et parvenir au moins 10 jours avant le début du délai de congé (art. 269d al. 1 CO).',
      'L’aumento non può avere effetto dal {statedEffectiveDate}: deve riferirsi a una scadenza di disdetta e giungere almeno 10 giorni prima dell’inizio del preavviso (art. 269d cpv. 1 CO).',
      'Повышение не может действовать с {statedEffectiveDate}: оно возможно только с даты расторжения и должно прийти не позднее чем за 10 дней до начала срока предупреждения (ст. 269d ч. 1 OR).',
      'Povećanje ne može važiti od {statedEffectiveDate}: moguće je samo od otkaznog termina i mora stići bar 10 dana pre početka otkaznog roka (čl. 269d st. 1 OR).',
    ],
  },
  { when: { objections: true }, text: '{objections}' },
  TENANT_CLOSING,
  { signatures: TENANT_SIGNATURES },
  {
    note: [
      'Enclosures: lease; notice of increase with its envelope; earlier rent adjustments, if any',
      'Beilagen: Mietvertrag; Mitteilung der Erhöhung samt Umschlag; allfällige frühere Mietzinsanpassungen',
      'Annexes : bail ; avis de majoration et son enveloppe ; éventuelles adaptations antérieures du loyer',
      'Allegati: contratto di locazione; notifica dell’aumento con la busta; eventuali adeguamenti precedenti',
      'Приложения: договор найма; уведомление о повышении с конвертом; прежние изменения платы, если были',
      'Prilozi: ugovor o zakupu; obaveštenje o povećanju sa kovertom; ranije izmene zakupnine, ako ih je bilo',
    ],
  },
];
