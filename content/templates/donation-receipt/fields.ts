import type { Fields } from '../../../src/domain/forms/FormDefinition';
import { PLACE_AND_DATE_FIELDS, SENDER_FIELD } from '../common/fields';
import { SIGNATORIES_FIELD } from '../common/signatories';

export const IS_EXEMPT = { taxStatus: ['exempt', 'publicBody'] };

export const fields = {
  sender: {
    ...SENDER_FIELD,
    label: [
      'Organisation',
      'Organisation',
      'Organisation',
      'Organizzazione',
      'Организация',
      'Organizacija',
    ],
  },
  seat: {
    kind: 'text',
    keyboard: 'name',
    profileKey: 'town',
    section: [
      'Seat and tax status',
      'Sitz und Steuerstatus',
      'Siège et statut fiscal',
      'Sede e statuto fiscale',
      'Местонахождение и налоговый статус',
      'Sedište i poreski status',
    ],
    label: [
      'Seat (municipality)',
      'Sitz (Gemeinde)',
      'Siège (commune)',
      'Sede (Comune)',
      'Местонахождение (община)',
      'Sedište (opština)',
    ],
  },
  taxStatus: {
    kind: 'select',
    label: [
      'Is the organisation exempt from tax?',
      'Ist die Organisation steuerbefreit?',
      'L’organisation est-elle exonérée d’impôt ?',
      'L’organizzazione è esente da imposte?',
      'Освобождена ли организация от налогов?',
      'Da li je organizacija oslobođena poreza?',
    ],
    options: {
      exempt: [
        'Yes, by a decision, for charitable or public purposes',
        'Ja, mit Verfügung, wegen gemeinnütziger oder öffentlicher Zwecke',
        'Oui, par décision, pour utilité publique ou service public',
        'Sì, con decisione, per scopi pubblici o di utilità pubblica',
        'Да, по решению, как общеполезная или публичная',
        'Da, rešenjem, zbog opštekorisnih ili javnih ciljeva',
      ],
      publicBody: [
        'Yes, as the Confederation, a canton, a municipality or their institution',
        'Ja, als Bund, Kanton, Gemeinde oder deren Anstalt',
        'Oui, comme Confédération, canton, commune ou leur établissement',
        'Sì, come Confederazione, Cantone, Comune o loro stabilimento',
        'Да, как Конфедерация, кантон, община или их учреждение',
        'Da, kao Konfederacija, kanton, opština ili njihova ustanova',
      ],
      unconfirmed: [
        'No, or not confirmed',
        'Nein oder nicht bestätigt',
        'Non, ou pas confirmé',
        'No, o non confermato',
        'Нет или не подтверждено',
        'Ne ili nije potvrđeno',
      ],
    },
  },
  taxAuthority: {
    kind: 'text',
    when: { taxStatus: 'exempt' },
    label: [
      'Deciding tax authority',
      'Verfügende Steuerbehörde',
      'Autorité fiscale qui a statué',
      'Autorità fiscale che ha deciso',
      'Налоговый орган, принявший решение',
      'Poreski organ koji je doneo rešenje',
    ],
  },
  decisionDate: {
    kind: 'date',
    when: { taxStatus: 'exempt' },
    label: [
      'Date of the decision',
      'Datum der Verfügung',
      'Date de la décision',
      'Data della decisione',
      'Дата решения',
      'Datum rešenja',
    ],
  },
  recipient: {
    kind: 'party',
    role: 'recipient',
    label: [
      'Donor',
      'Spenderin oder Spender',
      'Donateur ou donatrice',
      'Donatore o donatrice',
      'Жертвователь',
      'Donator',
    ],
  },
  donations: {
    kind: 'group',
    label: ['Donations', 'Spenden', 'Dons', 'Donazioni', 'Пожертвования', 'Donacije'],
    itemLabel: ['Donation', 'Spende', 'Don', 'Donazione', 'Пожертвование', 'Donacija'],
    addLabel: [
      'Add donation',
      'Spende hinzufügen',
      'Ajouter un don',
      'Aggiungi donazione',
      'Добавить пожертвование',
      'Dodaj donaciju',
    ],
    fields: {
      receiptDate: {
        kind: 'date',
        label: ['Received on', 'Erhalten am', 'Reçu le', 'Ricevuta il', 'Получено', 'Primljeno'],
      },
      amount: {
        kind: 'money',
        label: [
          'Amount or value',
          'Betrag oder Wert',
          'Montant ou valeur',
          'Importo o valore',
          'Сумма или стоимость',
          'Iznos ili vrednost',
        ],
      },
      goods: {
        kind: 'text',
        isOptional: true,
        label: [
          'Goods given instead of money',
          'Gespendete Sache statt Geld',
          'Bien donné au lieu d’argent',
          'Bene donato invece di denaro',
          'Вещи вместо денег',
          'Stvari date umesto novca',
        ],
        hint: [
          'Enter their market value above. Voluntary work does not count.',
          'Tragen Sie oben den Verkehrswert ein. Freiwilligenarbeit zählt nicht.',
          'Indiquez ci-dessus sa valeur vénale. Le bénévolat ne compte pas.',
          'Indichi sopra il valore venale. Il volontariato non conta.',
          'Укажите выше рыночную стоимость. Волонтёрский труд не считается.',
          'Iznad unesite tržišnu vrednost. Volonterski rad se ne računa.',
        ],
      },
    },
  },
  isWithoutConsideration: {
    kind: 'boolean',
    section: [
      'Confirmation',
      'Bestätigung',
      'Confirmation',
      'Conferma',
      'Подтверждение',
      'Potvrda',
    ],
    label: [
      'The donor gave voluntarily and received nothing in return',
      'Die Spende erfolgte freiwillig und ohne Gegenleistung',
      'Le don est volontaire et sans contrepartie',
      'La donazione è volontaria e senza controprestazione',
      'Пожертвование добровольное и безвозмездное',
      'Donacija je dobrovoljna i bez protivusluge',
    ],
  },
  signatories: SIGNATORIES_FIELD,
  ...PLACE_AND_DATE_FIELDS,
} as const satisfies Fields;
