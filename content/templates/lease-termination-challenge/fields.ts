import type { Fields } from '../../../src/domain/forms/FormDefinition';
import { leaseNoticeForm } from '../../calculators/leaseNoticeForm';
import { RECEIPT_TEXTS } from '../../calculators/receiptTexts';
import { HAS_COLLECTION_SLIP, RECEIPT_FIELDS } from '../../calculators/receiptFields';
import { APPLICATION_FIELDS, STATED_REASONS_FIELD } from '../common/housing/conciliation';

const { propertyType, noticeGivenBy, isNotInWriting, usesOfficialForm, isFamilyHome } =
  leaseNoticeForm.fields;

/** OR 272a excludes an extension after the other kinds of notice. */
export const ALLOWS_EXTENSION = { noticeType: 'ordinary' };

export const fields = {
  ...RECEIPT_FIELDS,
  firstCollectionDate: {
    kind: 'date',
    isOptional: true,
    when: HAS_COLLECTION_SLIP,
    label: RECEIPT_TEXTS.firstCollectionDate,
    hint: RECEIPT_TEXTS.firstCollectionDateHint,
  },
  propertyType,
  isFamilyHome,
  statedEndDate: {
    kind: 'date',
    section: noticeGivenBy.section,
    label: [
      'End date in the notice',
      'Gekündigt auf',
      'Congé donné pour le',
      'Disdetta per il',
      'Дата окончания по уведомлению',
      'Datum prestanka iz otkaza',
    ],
  },
  isNotInWriting: { kind: 'boolean', label: isNotInWriting.label },
  usesOfficialForm: { kind: 'boolean', initialValue: true, label: usesOfficialForm.label },
  isSpouseIncluded: {
    kind: 'boolean',
    initialValue: true,
    when: { isFamilyHome: true },
    label: [
      'Each partner received a separate notice',
      'Beide Partner erhielten je eine eigene Kündigung',
      'Chaque partenaire a reçu un congé séparé',
      'Ogni partner ha ricevuto una disdetta separata',
      'Каждый из супругов получил отдельное уведомление',
      'Svaki partner je dobio poseban otkaz',
    ],
  },
  noticeType: {
    kind: 'select',
    initialValue: 'ordinary',
    label: [
      'Kind of notice',
      'Art der Kündigung',
      'Type de congé',
      'Tipo di disdetta',
      'Вид расторжения',
      'Vrsta otkaza',
    ],
    options: {
      ordinary: [
        'Ordinary, or for another reason',
        'Ordentlich oder aus anderem Grund',
        'Ordinaire ou pour un autre motif',
        'Ordinaria o per altro motivo',
        'Обычное или по иной причине',
        'Redovan ili iz drugog razloga',
      ],
      arrears: [
        'For rent arrears',
        'Wegen Zahlungsrückstand',
        'Pour retard de paiement',
        'Per mora',
        'Из-за долга по оплате',
        'Zbog kašnjenja u plaćanju',
      ],
      breach: [
        'For a serious breach of duty, or bankruptcy',
        'Wegen schwerer Pflichtverletzung oder Konkurs',
        'Pour violation grave des devoirs ou faillite',
        'Per grave violazione degli obblighi o fallimento',
        'Из-за грубого нарушения или банкротства',
        'Zbog teške povrede obaveza ili stečaja',
      ],
    },
  },
  statedReasons: { ...STATED_REASONS_FIELD, isOptional: true },
  challengeGround: {
    kind: 'select',
    section: [
      'Your position',
      'Ihr Standpunkt',
      'Votre position',
      'La Sua posizione',
      'Ваша позиция',
      'Vaš stav',
    ],
    label: [
      'What is wrong with the notice?',
      'Was spricht gegen die Kündigung?',
      'Que reprochez-vous au congé ?',
      'Che cosa contesta della disdetta?',
      'Что не так с расторжением?',
      'Šta zamerate otkazu?',
    ],
    options: {
      badFaith: [
        'The reason is missing, untrue or unfair',
        'Der Grund fehlt, stimmt nicht oder ist unfair',
        'Le motif manque, est faux ou déloyal',
        'Il motivo manca, è falso o sleale',
        'Причины нет, она ложная или несправедливая',
        'Razloga nema, netačan je ili nepošten',
      ],
      retaliation: [
        'It came because I asserted my rights',
        'Sie kam, weil ich Ansprüche geltend machte',
        'Il fait suite à mes prétentions',
        'È giunta perché ho fatto valere i miei diritti',
        'Это ответ на мои законные требования',
        'Odgovor je na moje zahteve',
      ],
      pressure: [
        'It is meant to force worse terms or a purchase',
        'Sie soll schlechtere Bedingungen oder einen Kauf erzwingen',
        'Il vise à imposer de moins bonnes conditions ou un achat',
        'Mira a imporre condizioni peggiori o un acquisto',
        'Меня принуждают к худшим условиям или покупке',
        'Njime se iznuđuju lošiji uslovi ili kupovina',
      ],
      proceedings: [
        'It came during or within 3 years of a dispute',
        'Sie kam während oder innert 3 Jahren nach einem Verfahren',
        'Il survient pendant un litige ou dans les 3 ans',
        'È giunta durante una vertenza o entro 3 anni',
        'Оно пришло во время спора или в течение 3 лет после',
        'Dat je tokom spora ili u roku od 3 godine',
      ],
      familyChange: [
        'It came because my family situation changed',
        'Sie kam wegen einer Änderung in meiner Familie',
        'Il est dû à un changement dans ma famille',
        'È dovuta a un cambiamento nella mia famiglia',
        'Причина в переменах в моей семье',
        'Dat je zbog promene u mojoj porodici',
      ],
      none: [
        'Nothing, I only need more time',
        'Nichts, ich brauche nur mehr Zeit',
        'Rien, il me faut seulement plus de temps',
        'Nulla, mi serve solo più tempo',
        'Ничего, мне нужно только больше времени',
        'Ništa, samo mi treba više vremena',
      ],
    },
  },
  circumstances: {
    kind: 'multiline',
    isOptional: true,
    when: values => values.challengeGround !== 'none',
    draftInstruction:
      'Describe factually, for a conciliation authority, the events that make the landlord’s notice unfair.',
    label: [
      'What happened?',
      'Was ist vorgefallen?',
      'Que s’est-il passé ?',
      'Che cosa è successo?',
      'Что произошло?',
      'Šta se dogodilo?',
    ],
  },
  hardship: {
    kind: 'multiline',
    when: ALLOWS_EXTENSION,
    draftInstruction:
      'Describe factually, for a conciliation authority, the hardship that moving out would cause the tenant.',
    label: [
      'Why is moving out hard for you?',
      'Warum ist der Auszug für Sie eine Härte?',
      'Pourquoi le départ vous est-il pénible ?',
      'Perché il trasloco è gravoso per Lei?',
      'Почему вам тяжело выехать?',
      'Zašto vam iseljenje teško pada?',
    ],
    hint: [
      'For example children at school, age, health, income, your search so far.',
      'Zum Beispiel Schulkinder, Alter, Gesundheit, Einkommen, bisherige Suche.',
      'Par exemple enfants scolarisés, âge, santé, revenu, recherches effectuées.',
      'Ad esempio figli a scuola, età, salute, reddito, ricerche svolte.',
      'Например, дети-школьники, возраст, здоровье, доход, поиски жилья.',
      'Na primer deca u školi, godine, zdravlje, prihodi, dosadašnja potraga.',
    ],
  },
  extensionMonths: {
    kind: 'number',
    min: 1,
    isOptional: true,
    when: ALLOWS_EXTENSION,
    label: [
      'Extension in months',
      'Erstreckung in Monaten',
      'Prolongation en mois',
      'Protrazione in mesi',
      'Продление в месяцах',
      'Produženje u mesecima',
    ],
    hint: [
      'If empty, you ask for the legal maximum.',
      'Ohne Angabe verlangen Sie die Höchstdauer.',
      'Sans indication, vous demandez la durée maximale.',
      'Se vuoto, chiede la durata massima.',
      'Если не указать, запрашивается максимум.',
      'Ako je prazno, tražite najduže trajanje.',
    ],
  },
  ...APPLICATION_FIELDS,
} as const satisfies Fields;
