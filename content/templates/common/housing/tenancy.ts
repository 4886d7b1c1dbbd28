import type { Fields } from '../../../../src/domain/forms/FormDefinition';
import type { LocalizedText } from '../../../../src/domain/forms/localizedText';
import type { NextStep, TemplateRule, TextItem } from '../../../../src/domain/templates/Template';
import { SIGN_IN_INK } from '../nextSteps';
import { FULL_NAME_FIELD } from '../representation';

export const TENANT: LocalizedText = [
  'Tenant',
  'Mieterschaft',
  'Partie locataire',
  'Parte conduttrice',
  'Наниматель',
  'Zakupac',
];
export const LANDLORD: LocalizedText = [
  'Landlord',
  'Vermieterschaft',
  'Partie bailleresse',
  'Parte locatrice',
  'Наймодатель',
  'Zakupodavac',
];
export const PREMISES: LocalizedText = [
  'Premises',
  'Mietobjekt',
  'Objet loué',
  'Ente locato',
  'Объект найма',
  'Predmet zakupa',
];

/** coTenants also selects the grammatical number, as in {coTenants|wir|ich}. */
export const TENANCY_FIELDS = {
  premises: {
    kind: 'text',
    section: PREMISES,
    label: [
      'Description and address',
      'Bezeichnung und Adresse',
      'Désignation et adresse',
      'Descrizione e indirizzo',
      'Описание и адрес',
      'Opis i adresa',
    ],
    hint: [
      'Rooms, floor, street and town.',
      'Zimmerzahl, Stockwerk, Strasse und Ort.',
      'Nombre de pièces, étage, rue et localité.',
      'Numero di locali, piano, via e località.',
      'Число комнат, этаж, улица и город, на языке документа.',
      'Broj soba, sprat, ulica i mesto, na jeziku dokumenta.',
    ],
  },
  coTenants: {
    kind: 'group',
    isOptional: true,
    maxCount: 8,
    label: [
      'Other tenants',
      'Weitere Mieterinnen und Mieter',
      'Autres locataires',
      'Altri conduttori',
      'Другие наниматели',
      'Ostali zakupci',
    ],
    hint: [
      'Everyone named in the lease must sign.',
      'Alle, die im Mietvertrag stehen, müssen unterschreiben.',
      'Toutes les personnes figurant au bail doivent signer.',
      'Tutte le persone indicate nel contratto devono firmare.',
      'Подписать должны все, кто указан в договоре.',
      'Moraju da potpišu svi koji su navedeni u ugovoru.',
    ],
    itemLabel: ['Person', 'Person', 'Personne', 'Persona', 'Лицо', 'Osoba'],
    addLabel: [
      'Add a person',
      'Person hinzufügen',
      'Ajouter une personne',
      'Aggiungi una persona',
      'Добавить лицо',
      'Dodaj osobu',
    ],
    fields: {
      name: FULL_NAME_FIELD,
    },
  },
} as const satisfies Fields;

export const LANDLORD_RECIPIENT_FIELD = {
  kind: 'party',
  role: 'recipient',
  label: [
    'Landlord or agency',
    'Vermieterschaft oder Verwaltung',
    'Bailleur ou gérance',
    'Locatore o amministrazione',
    'Наймодатель или управляющая компания',
    'Zakupodavac ili uprava',
  ],
} as const;

export const TENANT_CLOSING: LocalizedText = [
  'Yours faithfully,',
  'Freundliche Grüsse',
  'Veuillez agréer, Madame, Monsieur, {coTenants|nos|mes} salutations distinguées.',
  'Distinti saluti',
  'С уважением',
  'S poštovanjem',
];

export const TENANT_SIGNATURES: readonly TextItem[] = [
  '{sender.name}',
  { forEach: 'coTenants', text: '{name}' },
];

export const CO_TENANT_SIGNING_STEP: NextStep = {
  when: { coTenants: true },
  text: [
    'Have every tenant sign it, including anyone who has moved out but is still on the lease.',
    'Lassen Sie alle Mietenden unterschreiben, auch wer ausgezogen ist, aber noch im Vertrag steht.',
    'Faites signer tous les locataires, même ceux qui sont partis mais figurent encore au bail.',
    'Faccia firmare tutti i conduttori, anche chi ha traslocato ma figura ancora nel contratto.',
    'Подписать должны все наниматели, даже выехавшие, если они ещё указаны в договоре.',
    'Neka potpišu svi zakupci, pa i oni koji su se iselili, a još su u ugovoru.',
  ],
};

export const TENANT_SIGNING_STEPS: readonly NextStep[] = [
  { text: SIGN_IN_INK },
  CO_TENANT_SIGNING_STEP,
];

export const SEND_TO_ARRIVE: LocalizedText = [
  'Send it by registered mail at least a week early, or hand it over against a receipt. The day it arrives counts, not the postmark.',
  'Senden Sie das Schreiben mindestens eine Woche vorher eingeschrieben oder übergeben Sie es gegen Quittung. Es zählt der Empfang, nicht der Poststempel.',
  'Envoyez le courrier en recommandé au moins une semaine avant, ou remettez-le contre reçu. C’est la réception qui compte, pas le cachet postal.',
  'Invii lo scritto per raccomandata almeno una settimana prima o lo consegni contro ricevuta. Conta la ricezione, non il timbro postale.',
  'Отправьте заказным хотя бы за неделю или вручите под расписку. Считается день получения, а не почтовый штемпель.',
  'Pošaljite preporučeno bar nedelju dana ranije ili predajte uz potvrdu. Važi dan prijema, a ne poštanski žig.',
];

export const PARKING_SPACE_RULE: TemplateRule = {
  field: 'propertyType',
  severity: 'error',
  when: { propertyType: 'parkingSpace' },
  text: [
    'This protection covers homes and business premises, not a separately let parking space.',
    'Dieser Schutz gilt für Wohn- und Geschäftsräume, nicht für separat gemietete Einstellplätze.',
    'Cette protection vise les habitations et locaux commerciaux, pas une place de parc louée séparément.',
    'Questa protezione vale per abitazioni e locali commerciali, non per un posteggio locato separatamente.',
    'Эта защита действует для жилых и коммерческих помещений, но не для отдельно снятой парковки.',
    'Ova zaštita važi za stanove i poslovni prostor, ne za posebno zakupljeno parking mesto.',
  ],
};
