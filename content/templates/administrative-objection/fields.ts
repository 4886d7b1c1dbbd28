import type { Fields } from '../../../src/domain/forms/FormDefinition';
import { PLACE_AND_DATE_FIELDS, SENDER_FIELD } from '../common/fields';
import { CASE_NUMBER_FIELD, DECISION_RECEIPT_FIELDS } from '../common/objection';

export const IS_TAX = { deadlineType: 'taxAssessmentObjection' };
export const IS_SOCIAL_INSURANCE = { deadlineType: 'socialInsuranceObjection' };

export const fields = {
  deadlineType: {
    kind: 'select',
    label: [
      'What do you contest?',
      'Was fechten Sie an?',
      'Que contestez-vous ?',
      'Che cosa contesta?',
      'Что вы оспариваете?',
      'Šta osporavate?',
    ],
    options: {
      taxAssessmentObjection: [
        'A tax assessment',
        'Eine Steuerveranlagung',
        'Une décision de taxation',
        'Una decisione di tassazione',
        'Налоговое решение',
        'Poresko rešenje',
      ],
      socialInsuranceObjection: [
        'A social insurance decision',
        'Eine Verfügung einer Sozialversicherung',
        'Une décision d’assurance sociale',
        'Una decisione di un’assicurazione sociale',
        'Решение социального страхования',
        'Rešenje socijalnog osiguranja',
      ],
    },
  },
  remedyNotice: {
    kind: 'notice',
    tone: 'warning',
    when: IS_SOCIAL_INSURANCE,
    label: [
      'Use this letter only if the decision names an objection (Einsprache, opposition) as the remedy. Disputes with a disability insurance (IV) office or a pension fund, and rulings on an objection, go to court.',
      'Dieser Brief passt nur, wenn die Rechtsmittelbelehrung die Einsprache nennt. Bei IV-Verfügungen, Pensionskassen und Einspracheentscheiden ist das Gericht zuständig.',
      'Cette lettre ne convient que si les voies de droit indiquent l’opposition. Les décisions de l’AI, les litiges avec une caisse de pension et les décisions sur opposition relèvent du tribunal.',
      'Questa lettera è adatta solo se i rimedi giuridici indicano l’opposizione. Per decisioni dell’AI, casse pensioni e decisioni su opposizione è competente il tribunale.',
      'Письмо подходит, только если в решении указано возражение (Einsprache, opposition). Решения страхования по инвалидности (IV), пенсионных касс и решения по возражению оспаривают в суде.',
      'Pismo odgovara samo ako pouka o pravnom leku navodi prigovor (Einsprache, opposition). Za rešenja invalidskog osiguranja (IV), penzijske kase i odluke o prigovoru nadležan je sud.',
    ],
  },
  taxYear: {
    kind: 'number',
    min: 2000,
    max: 2199,
    when: IS_TAX,
    label: [
      'Tax year',
      'Steuerperiode',
      'Période fiscale',
      'Periodo fiscale',
      'Налоговый год',
      'Poreska godina',
    ],
  },
  taxScope: {
    kind: 'select',
    when: IS_TAX,
    initialValue: 'both',
    label: [
      'Taxes concerned',
      'Betroffene Steuern',
      'Impôts concernés',
      'Imposte interessate',
      'Какие налоги',
      'Koji porezi',
    ],
    options: {
      both: [
        'Cantonal and communal taxes and direct federal tax',
        'Kantons- und Gemeindesteuern sowie direkte Bundessteuer',
        'Impôts cantonal et communal et impôt fédéral direct',
        'Imposte cantonale e comunale e imposta federale diretta',
        'Кантональный, общинный и прямой федеральный налоги',
        'Kantonalni, opštinski i direktni savezni porez',
      ],
      cantonal: [
        'Cantonal and communal taxes',
        'Kantons- und Gemeindesteuern',
        'Impôts cantonal et communal',
        'Imposte cantonale e comunale',
        'Кантональный и общинный налоги',
        'Kantonalni i opštinski porez',
      ],
      federal: [
        'Direct federal tax',
        'Direkte Bundessteuer',
        'Impôt fédéral direct',
        'Imposta federale diretta',
        'Прямой федеральный налог',
        'Direktni savezni porez',
      ],
    },
  },
  isDiscretionary: {
    kind: 'boolean',
    when: IS_TAX,
    label: [
      'The office estimated my figures',
      'Ich wurde nach Ermessen veranlagt',
      'Il s’agit d’une taxation d’office',
      'Si tratta di una tassazione d’ufficio',
      'Налог начислен по оценке ведомства',
      'Porez je utvrđen procenom organa',
    ],
    hint: [
      'For example, because the return or documents were missing.',
      'Etwa weil die Steuererklärung oder Belege fehlten.',
      'Par exemple faute de déclaration ou de justificatifs.',
      'Per esempio perché mancavano la dichiarazione o i giustificativi.',
      'Например, из-за отсутствия декларации или документов.',
      'Na primer, jer je nedostajala prijava ili dokumentacija.',
    ],
  },
  caseNumber: {
    ...CASE_NUMBER_FIELD,
    section: ['Decision', 'Verfügung', 'Décision', 'Decisione', 'Решение', 'Rešenje'],
  },
  ...DECISION_RECEIPT_FIELDS,
  requestedChange: {
    kind: 'multiline',
    section: [
      'Your objection',
      'Ihre Einsprache',
      'Votre contestation',
      'La Sua contestazione',
      'Ваше возражение',
      'Vaš prigovor',
    ],
    label: [
      'What should be changed?',
      'Was soll geändert werden?',
      'Que faut-il modifier ?',
      'Che cosa va modificato?',
      'Что нужно изменить?',
      'Šta treba izmeniti?',
    ],
    hint: [
      'Name the item and the correct amount or benefit.',
      'Nennen Sie die Position und den richtigen Betrag oder die Leistung.',
      'Indiquez le poste et le montant correct ou la prestation.',
      'Indichi la voce e l’importo corretto o la prestazione.',
      'Укажите пункт и верную сумму или выплату.',
      'Navedite stavku i tačan iznos ili davanje.',
    ],
    draftInstruction:
      'The change that the writer requests to a tax assessment or a social insurance decision, in one sentence.',
  },
  reasons: {
    kind: 'multiline',
    label: ['Reasons', 'Begründung', 'Motifs', 'Motivazione', 'Обоснование', 'Obrazloženje'],
    draftInstruction:
      'The factual reasons why a tax assessment or a social insurance decision is wrong, in the first person.',
  },
  evidence: {
    kind: 'group',
    isOptional: true,
    label: [
      'Evidence to enclose',
      'Beweismittel',
      'Moyens de preuve',
      'Mezzi di prova',
      'Доказательства',
      'Dokazi',
    ],
    itemLabel: ['Document', 'Beleg', 'Pièce', 'Documento', 'Документ', 'Dokument'],
    addLabel: [
      'Add a document',
      'Beleg hinzufügen',
      'Ajouter une pièce',
      'Aggiungi un documento',
      'Добавить документ',
      'Dodaj dokument',
    ],
    fields: {
      description: {
        kind: 'text',
        label: ['Description', 'Bezeichnung', 'Désignation', 'Descrizione', 'Название', 'Naziv'],
      },
    },
  },
  recipient: {
    kind: 'party',
    role: 'recipient',
    label: [
      'Issuing office',
      'Verfügende Stelle',
      'Autorité qui a rendu la décision',
      'Autorità che ha deciso',
      'Орган, вынесший решение',
      'Organ koji je doneo rešenje',
    ],
    hint: [
      'Copy the address from the notice of remedies at the end of the decision.',
      'Übernehmen Sie die Adresse aus der Rechtsmittelbelehrung.',
      'Reprenez l’adresse indiquée dans les voies de droit.',
      'Riprenda l’indirizzo indicato nei rimedi giuridici.',
      'Перепишите адрес из раздела о порядке обжалования.',
      'Prepišite adresu iz pouke o pravnom leku.',
    ],
  },
  sender: SENDER_FIELD,
  ...PLACE_AND_DATE_FIELDS,
} as const satisfies Fields;
