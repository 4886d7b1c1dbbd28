import type { Fields } from '../../../../src/domain/forms/FormDefinition';
import type { LocalizedText } from '../../../../src/domain/forms/localizedText';
import type { ContentNode, NextStep } from '../../../../src/domain/templates/Template';
import { PLACE_AND_DATE_FIELDS, SENDER_FIELD } from '../fields';
import { CHECK_AUTHORITY_ADDRESS, KEEP_COPY_AND_RECEIPT } from '../nextSteps';
import { LANDLORD, PREMISES, TENANCY_FIELDS, TENANT, TENANT_SIGNING_STEPS } from './tenancy';

const AGENCY: LocalizedText = [
  'Represented by',
  'Vertreten durch',
  'Représentée par',
  'Rappresentata da',
  'Представитель',
  'Zastupnik',
];

/** The last fields of an application to the conciliation authority. */
export const APPLICATION_FIELDS = {
  sender: SENDER_FIELD,
  ...TENANCY_FIELDS,
  landlord: {
    kind: 'party',
    role: 'recipient',
    label: LANDLORD,
    hint: [
      'The landlord named in the lease, not just the agency.',
      'Wer laut Vertrag vermietet, nicht nur die Verwaltung.',
      'Le bailleur désigné dans le bail, pas seulement la gérance.',
      'Il locatore indicato nel contratto, non solo l’amministrazione.',
      'Наймодатель по договору, а не только управляющая компания.',
      'Zakupodavac iz ugovora, a ne samo uprava.',
    ],
  },
  agency: {
    kind: 'text',
    isOptional: true,
    label: [
      'Agency, with address',
      'Verwaltung, mit Adresse',
      'Gérance, avec adresse',
      'Amministrazione, con indirizzo',
      'Управляющая компания и её адрес',
      'Uprava, sa adresom',
    ],
  },
  recipient: {
    kind: 'party',
    role: 'recipient',
    label: [
      'Conciliation authority',
      'Schlichtungsbehörde',
      'Autorité de conciliation',
      'Autorità di conciliazione',
      'Примирительный орган',
      'Organ za mirenje',
    ],
    hint: [
      'The one for the place of the premises. The official form lists it.',
      'Diejenige am Ort des Mietobjekts. Sie steht auf dem amtlichen Formular.',
      'Celle du lieu de l’objet loué. Elle figure sur la formule officielle.',
      'Quella del luogo dell’ente locato. Figura sul modulo ufficiale.',
      'По месту нахождения помещения. Он указан в официальном бланке.',
      'Prema mestu gde se prostor nalazi. Naveden je na zvaničnom obrascu.',
    ],
  },
  ...PLACE_AND_DATE_FIELDS,
} as const satisfies Fields;

/** An application must name the opposing party and the matter in dispute (ZPO 202 II). */
export const PARTY_ROWS: ContentNode = {
  rows: [
    { label: TENANT, value: '{sender}' },
    { forEach: 'coTenants', label: '', value: '{name}' },
    { label: LANDLORD, value: '{landlord}' },
    { when: { agency: true }, label: AGENCY, value: '{agency}' },
    { label: PREMISES, value: '{premises}' },
  ],
};

export const REQUESTS_INTRODUCTION: LocalizedText = [
  'The tenant (claimant) makes the following **requests** against the landlord (defendant):',
  'Die Mieterschaft (klagende Partei) stellt gegen die Vermieterschaft (beklagte Partei) folgende **Rechtsbegehren**:',
  'La partie locataire (demanderesse) prend contre la partie bailleresse (défenderesse) les **conclusions** suivantes :',
  'la parte conduttrice (istante) formula contro la parte locatrice (convenuta) le seguenti **domande**:',
  'Наниматель (истец) заявляет к наймодателю (ответчику) следующие **требования**:',
  'zakupac (tužilac) protiv zakupodavca (tuženog) postavlja sledeće **zahteve**:',
];

export const GROUNDS: LocalizedText = [
  'Grounds',
  'Begründung',
  'Motifs',
  'Motivazione',
  'Обоснование',
  'Obrazloženje',
];

export const STATED_REASONS_FIELD = {
  kind: 'text',
  label: [
    'Reason given by the landlord',
    'Begründung der Vermieterschaft',
    'Motif indiqué par le bailleur',
    'Motivo indicato dal locatore',
    'Причина, названная наймодателем',
    'Razlog koji navodi zakupodavac',
  ],
} as const;

export const STATED_REASONS: ContentNode = {
  when: { statedReasons: true },
  text: [
    'The landlord gives this reason: “{statedReasons}”.',
    'Die Vermieterschaft nennt als Grund: «{statedReasons}».',
    'La partie bailleresse invoque le motif suivant : « {statedReasons} ».',
    'La parte locatrice adduce il seguente motivo: «{statedReasons}».',
    'Наймодатель называет причину: «{statedReasons}».',
    'Zakupodavac kao razlog navodi: „{statedReasons}“.',
  ],
};

export const APPLICATION_STEPS: readonly NextStep[] = [
  ...TENANT_SIGNING_STEPS,
  { text: CHECK_AUTHORITY_ADDRESS, articleIds: ['ZPO 33'] },
  {
    text: [
      'Send two signed copies, with copies of the enclosures, to the conciliation authority by registered mail. The Swiss postmark counts. Talking to the landlord does not stop the 30 days.',
      'Senden Sie das Gesuch im Doppel mit Kopien der Beilagen eingeschrieben an die Schlichtungsbehörde. Es gilt der Schweizer Poststempel. Gespräche mit der Vermieterschaft halten die 30 Tage nicht an.',
      'Envoyez la requête en deux exemplaires, avec copie des annexes, en recommandé à l’autorité de conciliation. Le cachet de la Poste suisse fait foi. Discuter avec le bailleur ne suspend pas les 30 jours.',
      'Invii l’istanza in due esemplari, con copia degli allegati, per raccomandata all’autorità di conciliazione. Fa stato il timbro della Posta svizzera. Trattare con il locatore non sospende i 30 giorni.',
      'Отправьте заявление в двух экземплярах с копиями приложений заказным в примирительный орган. Считается штемпель швейцарской почты. Переговоры с наймодателем не останавливают 30 дней.',
      'Pošaljite zahtev u dva primerka, sa kopijama priloga, preporučeno organu za mirenje. Važi žig švajcarske pošte. Razgovori sa zakupodavcem ne zaustavljaju rok od 30 dana.',
    ],
    articleIds: ['ZPO 202', 'ZPO 143'],
    deadline: {
      dateKey: 'deadlineDate',
      delivery: 'post',
      title: [
        'Application to the conciliation authority',
        'Gesuch an die Schlichtungsbehörde',
        'Requête à l’autorité de conciliation',
        'Istanza all’autorità di conciliazione',
        'Заявление в примирительный орган',
        'Zahtev organu za mirenje',
      ],
    },
  },
  { text: KEEP_COPY_AND_RECEIPT },
  {
    text: [
      'Attend the hearing in person; you may bring someone you trust. Conciliation has no court costs.',
      'Erscheinen Sie persönlich zur Verhandlung; eine Vertrauensperson darf Sie begleiten. Für die Schlichtung fallen keine Gerichtskosten an.',
      'Comparaissez en personne à l’audience ; une personne de confiance peut vous accompagner. La conciliation est sans frais judiciaires.',
      'Compaia di persona all’udienza; può farsi accompagnare da una persona di fiducia. La conciliazione è senza spese processuali.',
      'Явитесь на заседание лично; можно прийти с доверенным лицом. Судебных расходов за примирение нет.',
      'Dođite lično na ročište; možete povesti osobu od poverenja. Za mirenje nema sudskih troškova.',
    ],
    articleIds: ['ZPO 204', 'ZPO 113'],
  },
];
