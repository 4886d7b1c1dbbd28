import type { Fields } from '../../../src/domain/forms/FormDefinition';
import { BIRTH_DATE_FIELD, PLACE_AND_DATE_FIELDS, SENDER_FIELD } from '../common/fields';
import { REAL_ESTATE_POWER_FIELD } from '../common/representation';

export const IS_GRANT = { purpose: 'grant' };
export const IS_REVOCATION = { purpose: 'revocation' };

export const fields = {
  purpose: {
    kind: 'select',
    initialValue: 'grant',
    label: [
      'What would you like to do?',
      'Was möchten Sie tun?',
      'Que souhaitez-vous faire ?',
      'Che cosa desidera fare?',
      'Что вы хотите сделать?',
      'Šta želite da uradite?',
    ],
    options: {
      grant: [
        'Grant a power of attorney',
        'Vollmacht erteilen',
        'Donner une procuration',
        'Conferire una procura',
        'Выдать доверенность',
        'Dati punomoćje',
      ],
      revocation: [
        'Revoke a power of attorney',
        'Vollmacht widerrufen',
        'Révoquer une procuration',
        'Revocare una procura',
        'Отозвать доверенность',
        'Opozvati punomoćje',
      ],
    },
  },
  sender: SENDER_FIELD,
  birthDate: { ...BIRTH_DATE_FIELD, when: IS_GRANT },
  recipient: {
    kind: 'party',
    role: 'recipient',
    label: [
      'Agent',
      'Bevollmächtigte Person',
      'Mandataire',
      'Rappresentante',
      'Представитель',
      'Punomoćnik',
    ],
  },
  agentBirthDate: { ...BIRTH_DATE_FIELD, when: IS_GRANT },
  grantDate: {
    kind: 'date',
    isOptional: true,
    when: IS_REVOCATION,
    label: [
      'Date of the power of attorney',
      'Datum der Vollmacht',
      'Date de la procuration',
      'Data della procura',
      'Дата доверенности',
      'Datum punomoćja',
    ],
    hint: [
      'If empty, you revoke all powers given to this person.',
      'Ohne Angabe widerrufen Sie alle Vollmachten dieser Person.',
      'Sans indication, vous révoquez tous les pouvoirs de cette personne.',
      'Se vuoto, revoca tutte le procure di questa persona.',
      'Если не заполнено, отзываются все доверенности этого лица.',
      'Ako je prazno, opozivate sva punomoćja tog lica.',
    ],
  },
  scope: {
    kind: 'select',
    when: IS_GRANT,
    section: ['Scope', 'Umfang', 'Étendue', 'Estensione', 'Объём полномочий', 'Obim'],
    label: [
      'What does it cover?',
      'Wofür gilt die Vollmacht?',
      'Que couvre la procuration ?',
      'Per che cosa vale la procura?',
      'На что она распространяется?',
      'Na šta se odnosi?',
    ],
    options: {
      specific: [
        'A specific matter',
        'Eine bestimmte Angelegenheit',
        'Une affaire déterminée',
        'Un affare determinato',
        'Определённое дело',
        'Određeni posao',
      ],
      general: [
        'All my affairs',
        'Alle meine Angelegenheiten',
        'Toutes mes affaires',
        'Tutti i miei affari',
        'Все мои дела',
        'Sve moje poslove',
      ],
    },
  },
  matter: {
    kind: 'multiline',
    when: { scope: 'specific' },
    label: ['Matter', 'Angelegenheit', 'Affaire', 'Affare', 'Дело', 'Posao'],
    draftInstruction:
      'The matter that a power of attorney covers, stated precisely in one sentence.',
  },
  coversSettlements: {
    kind: 'boolean',
    when: IS_GRANT,
    section: [
      'Special powers',
      'Besondere Befugnisse',
      'Pouvoirs spéciaux',
      'Poteri speciali',
      'Особые полномочия',
      'Posebna ovlašćenja',
    ],
    label: [
      'Conclude settlements and agree to arbitration',
      'Vergleiche schliessen und ein Schiedsgericht annehmen',
      'Transiger et accepter un arbitrage',
      'Concludere transazioni e accettare un arbitrato',
      'Заключать мировые и арбитражные соглашения',
      'Zaključenje poravnanja i prihvatanje arbitraže',
    ],
  },
  coversRealEstate: { ...REAL_ESTATE_POWER_FIELD, when: IS_GRANT },
  coversGifts: {
    kind: 'boolean',
    when: IS_GRANT,
    label: [
      'Make gifts',
      'Schenkungen machen',
      'Faire des donations',
      'Fare donazioni',
      'Совершать дарения',
      'Činjenje poklona',
    ],
  },
  allowsSubstitution: {
    kind: 'boolean',
    when: IS_GRANT,
    label: [
      'Appoint a substitute',
      'Untervollmachten erteilen',
      'Se substituer un tiers',
      'Designare un sostituto',
      'Передоверять полномочия',
      'Prenošenje ovlašćenja na zamenika',
    ],
  },
  expiryDate: {
    kind: 'date',
    isOptional: true,
    when: IS_GRANT,
    section: ['Duration', 'Dauer', 'Durée', 'Durata', 'Срок', 'Trajanje'],
    label: [
      'Valid until',
      'Gültig bis',
      'Valable jusqu’au',
      'Valida fino al',
      'Действует до',
      'Važi do',
    ],
  },
  survivesIncapacity: {
    kind: 'boolean',
    when: IS_GRANT,
    label: [
      'Continues if I lose capacity',
      'Gilt bei meiner Handlungsunfähigkeit weiter',
      'Subsiste en cas d’incapacité',
      'Resta valida in caso di incapacità',
      'Сохраняет силу при моей недееспособности',
      'Važi i ako izgubim poslovnu sposobnost',
    ],
  },
  survivesDeath: {
    kind: 'boolean',
    when: IS_GRANT,
    label: [
      'Continues after my death',
      'Gilt über meinen Tod hinaus',
      'Subsiste après mon décès',
      'Resta valida dopo la mia morte',
      'Сохраняет силу после моей смерти',
      'Važi i posle moje smrti',
    ],
  },
  ...PLACE_AND_DATE_FIELDS,
} as const satisfies Fields;
