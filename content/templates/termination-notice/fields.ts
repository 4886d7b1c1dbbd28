import type { Fields } from '../../../src/domain/forms/FormDefinition';
import { restrictFields } from '../../../src/domain/forms/restrictFields';
import { ABSENCES_FIELD } from '../../calculators/absencesField';
import { leaseNoticeForm } from '../../calculators/leaseNoticeForm';
import { LEASE_TERMS_FIELDS } from '../../calculators/leaseTermsFields';
import { EMPLOYMENT_TERMS_FIELDS } from '../common/employmentNotice';
import { PLACE_AND_DATE_FIELDS, SENDER_FIELD } from '../common/fields';
import { TENANCY_FIELDS } from '../common/housing/tenancy';

export const IS_TENANT = { noticeGivenBy: 'tenant' };
export const IS_LANDLORD = { noticeGivenBy: 'landlord' };
export const IS_EMPLOYEE = { noticeGivenBy: 'employee' };
export const IS_EMPLOYER = { noticeGivenBy: 'employer' };
export const IS_POLICYHOLDER = { noticeGivenBy: 'policyholder' };
export const IS_CUSTOMER = { noticeGivenBy: 'customer' };
export const IS_OTHER_CONTRACT = { noticeGivenBy: ['policyholder', 'customer'] };
export const HAS_LETTER = {
  noticeGivenBy: ['tenant', 'employee', 'employer', 'policyholder', 'customer'],
};
const IS_LEASE = { noticeGivenBy: ['tenant', 'landlord'] };
const IS_EMPLOYMENT = { noticeGivenBy: ['employee', 'employer'] };

const { noticeGivenBy, noticeReceiptDate, isFamilyHome } = leaseNoticeForm.fields;

export const fields = {
  // The first four option keys are those of the two notice calculators, which prefill this field.
  noticeGivenBy: {
    kind: 'select',
    label: [
      'What do you want to end?',
      'Was möchten Sie kündigen?',
      'Que voulez-vous résilier ?',
      'Che cosa vuole disdire?',
      'Что вы хотите расторгнуть?',
      'Šta želite da otkažete?',
    ],
    options: {
      tenant: [
        'A lease, as the tenant',
        'Mietvertrag, als Mieter/in',
        'Un bail, comme locataire',
        'Una locazione, come conduttore',
        'Договор найма, как наниматель',
        'Zakup, kao zakupac',
      ],
      landlord: [
        'A lease, as the landlord',
        'Mietvertrag, als Vermieter/in',
        'Un bail, comme bailleur',
        'Una locazione, come locatore',
        'Договор найма, как наймодатель',
        'Zakup, kao zakupodavac',
      ],
      employee: [
        'My job',
        'Meine Stelle',
        'Mon emploi',
        'Il mio impiego',
        'Свой трудовой договор',
        'Svoj ugovor o radu',
      ],
      employer: [
        'An employment, as the employer',
        'Arbeitsvertrag, als Arbeitgeber/in',
        'Un contrat de travail, comme employeur',
        'Un contratto di lavoro, come datore',
        'Трудовой договор, как работодатель',
        'Ugovor o radu, kao poslodavac',
      ],
      policyholder: [
        'A private insurance policy',
        'Private Versicherung',
        'Une assurance privée',
        'Un’assicurazione privata',
        'Частную страховку',
        'Privatno osiguranje',
      ],
      customer: [
        'A subscription or another contract',
        'Abo oder anderen Vertrag',
        'Un abonnement ou un autre contrat',
        'Un abbonamento o un altro contratto',
        'Абонемент или другой договор',
        'Pretplatu ili drugi ugovor',
      ],
    },
  },
  landlordNotice: {
    kind: 'notice',
    tone: 'warning',
    when: IS_LANDLORD,
    label: [
      'For homes and business premises, only the canton’s official form is valid. You get a checklist and the dates for it, not a letter.',
      'Für Wohn- und Geschäftsräume gilt nur das amtliche Formular des Kantons. Sie erhalten dafür eine Checkliste mit den Daten, keinen Brief.',
      'Pour les habitations et locaux commerciaux, seule la formule officielle du canton est valable. Vous obtenez une liste de contrôle et les dates, pas de lettre.',
      'Per abitazioni e locali commerciali vale solo il modulo ufficiale del Cantone. Riceve una lista di controllo con le date, non una lettera.',
      'Для жилых и коммерческих помещений действителен только официальный бланк кантона. Вы получите памятку с датами, а не письмо.',
      'Za stanove i poslovni prostor važi samo zvanični obrazac kantona. Dobijate kontrolnu listu sa datumima, a ne pismo.',
    ],
  },
  employerNotice: {
    kind: 'notice',
    tone: 'warning',
    when: IS_EMPLOYER,
    label: [
      'Is the employee ill, injured, pregnant or on service? Enter it below: notice in a blocking period is void, even if you did not know.',
      'Ist die Person krank, verunfallt, schwanger oder im Dienst? Tragen Sie es unten ein: In einer Sperrfrist ist die Kündigung nichtig, auch ohne Ihr Wissen.',
      'La personne est-elle malade, accidentée, enceinte ou en service ? Indiquez-le plus bas : en période de protection, le congé est nul, même à votre insu.',
      'La persona è malata, infortunata, incinta o in servizio? Lo indichi sotto: in un periodo di protezione la disdetta è nulla, anche a Sua insaputa.',
      'Есть ли у работника болезнь, травма, беременность или служба? Укажите это ниже: в защитный период увольнение ничтожно, даже если вы не знали.',
      'Da li je osoba bolesna, povređena, trudna ili na službi? Unesite to ispod: otkaz u zaštitnom periodu je ništav, čak i ako niste znali.',
    ],
  },
  insuranceNotice: {
    kind: 'notice',
    tone: 'info',
    when: IS_POLICYHOLDER,
    label: [
      'Not for life insurance. Basic health insurance has its own template. If your policy allows notice before the end of year 3, choose “another contract”.',
      'Nicht für Lebensversicherungen. Für die Grundversicherung gibt es eine eigene Vorlage. Ist Ihre Police vor Ende des 3. Jahres kündbar, wählen Sie «anderen Vertrag».',
      'Pas pour l’assurance-vie. L’assurance-maladie de base a son propre modèle. Si votre police est résiliable avant la fin de la 3e année, choisissez « autre contrat ».',
      'Non per l’assicurazione vita. Per la cassa malati di base c’è un modello apposito. Se la polizza è disdicibile prima della fine del 3° anno, scelga «altro contratto».',
      'Не для страхования жизни. Для базовой медстраховки есть свой шаблон. Если полис можно расторгнуть до конца 3-го года, выберите «другой договор».',
      'Nije za životno osiguranje. Za osnovno zdravstveno postoji poseban šablon. Ako se polisa može otkazati pre kraja 3. godine, izaberite „drugi ugovor“.',
    ],
  },
  ...restrictFields(IS_LEASE, { ...LEASE_TERMS_FIELDS, isFamilyHome }),
  spouseName: {
    kind: 'text',
    keyboard: 'name',
    when: { ...IS_TENANT, isFamilyHome: true },
    label: [
      'Name of the spouse or registered partner',
      'Name des Ehegatten oder eingetragenen Partners',
      'Nom du conjoint ou partenaire enregistré',
      'Nome del coniuge o partner registrato',
      'Имя супруга или зарегистрированного партнёра',
      'Ime supružnika ili registrovanog partnera',
    ],
    hint: [
      'Must sign too, even if not on the lease.',
      'Muss mitunterschreiben, auch ohne im Mietvertrag zu stehen.',
      'Doit aussi signer, même sans figurer au bail.',
      'Deve firmare anche se non figura nel contratto.',
      'Подпись нужна, даже если имени нет в договоре.',
      'Mora da potpiše i ako nije u ugovoru.',
    ],
  },
  ...restrictFields(IS_EMPLOYMENT, { ...EMPLOYMENT_TERMS_FIELDS, absences: ABSENCES_FIELD }),
  contractName: {
    kind: 'text',
    when: IS_OTHER_CONTRACT,
    section: ['Contract', 'Vertrag', 'Contrat', 'Contratto', 'Договор', 'Ugovor'],
    label: [
      'Name of the contract',
      'Bezeichnung des Vertrags',
      'Désignation du contrat',
      'Denominazione del contratto',
      'Название договора',
      'Naziv ugovora',
    ],
  },
  contractNumber: {
    kind: 'text',
    keyboard: 'code',
    isOptional: true,
    when: IS_OTHER_CONTRACT,
    label: [
      'Contract, policy or customer number',
      'Vertrags-, Policen- oder Kundennummer',
      'Numéro de contrat, de police ou de client',
      'Numero di contratto, polizza o cliente',
      'Номер договора, полиса или клиента',
      'Broj ugovora, polise ili klijenta',
    ],
  },
  policyStartDate: {
    kind: 'date',
    when: IS_POLICYHOLDER,
    label: [
      'Start of the policy',
      'Beginn der Versicherung',
      'Début de l’assurance',
      'Inizio dell’assicurazione',
      'Начало страхования',
      'Početak osiguranja',
    ],
  },
  contractEndDate: {
    kind: 'date',
    isOptional: true,
    when: IS_CUSTOMER,
    label: [
      'End date that the contract allows',
      'Kündigungstermin laut Vertrag',
      'Échéance prévue par le contrat',
      'Scadenza prevista dal contratto',
      'Дата окончания, допустимая по договору',
      'Otkazni termin po ugovoru',
    ],
    hint: [
      'If empty, you give notice for the next possible date.',
      'Ohne Angabe kündigen Sie auf den nächstmöglichen Termin.',
      'Sans indication, vous résiliez pour la prochaine échéance.',
      'Se vuoto, disdice per la prossima scadenza possibile.',
      'Если не указать, договор расторгается с ближайшей возможной даты.',
      'Ako je prazno, otkazujete za prvi mogući termin.',
    ],
  },
  contractNoticeMonths: {
    kind: 'number',
    max: 24,
    isOptional: true,
    when: { contractEndDate: true },
    label: LEASE_TERMS_FIELDS.noticeMonths.label,
  },
  noticeReceiptDate: {
    ...noticeReceiptDate,
    section: noticeGivenBy.section,
    when: values =>
      values.noticeGivenBy === 'customer'
        ? values.contractEndDate !== undefined
        : values.noticeGivenBy !== undefined,
    hint: [
      'Not the day you post it. Allow a week for registered mail.',
      'Nicht der Tag des Versands. Rechnen Sie für ein Einschreiben eine Woche ein.',
      'Pas le jour de l’envoi. Comptez une semaine pour un recommandé.',
      'Non il giorno dell’invio. Calcoli una settimana per una raccomandata.',
      'Не день отправки. На заказное письмо заложите неделю.',
      'Ne dan slanja. Za preporučeno pismo računajte nedelju dana.',
    ],
  },
  earlyReturnDate: {
    kind: 'date',
    isOptional: true,
    when: IS_TENANT,
    label: [
      'Moving out early on',
      'Vorzeitiger Auszug am',
      'Départ anticipé le',
      'Partenza anticipata il',
      'Дата досрочного выезда',
      'Prevremeno iseljenje dana',
    ],
    hint: [
      'Only to leave before the ordinary end, with a replacement tenant.',
      'Nur für einen Auszug vor dem ordentlichen Termin, mit Nachmieter.',
      'Seulement pour partir avant le terme ordinaire, avec un locataire de remplacement.',
      'Solo per partire prima della scadenza ordinaria, con un subentrante.',
      'Только при выезде раньше обычного срока, с новым нанимателем.',
      'Samo za iseljenje pre redovnog termina, uz novog zakupca.',
    ],
  },
  replacementTenants: {
    kind: 'multiline',
    isOptional: true,
    when: { earlyReturnDate: true },
    label: [
      'Replacement tenants, with contact details',
      'Nachmieter, mit Kontaktangaben',
      'Locataires de remplacement, avec coordonnées',
      'Subentranti, con recapiti',
      'Новые наниматели и их контакты',
      'Novi zakupci, sa kontaktima',
    ],
  },
  statedEndDate: {
    kind: 'date',
    isOptional: true,
    when: { noticeGivenBy: ['tenant', 'landlord', 'employee', 'employer'], earlyReturnDate: false },
    label: [
      'Later end date',
      'Späterer Endtermin',
      'Terme plus tardif',
      'Scadenza successiva',
      'Более поздняя дата окончания',
      'Kasniji datum prestanka',
    ],
    hint: [
      'If empty, the first possible date is calculated.',
      'Ohne Angabe wird der erste mögliche Termin berechnet.',
      'Sans indication, le premier terme possible est calculé.',
      'Se vuoto, è calcolata la prima scadenza possibile.',
      'Если не указать, будет рассчитана ближайшая дата.',
      'Ako je prazno, računa se prvi mogući termin.',
    ],
  },
  isReleasedFromWork: {
    kind: 'boolean',
    when: IS_EMPLOYER,
    label: [
      'Release from work until the end',
      'Bis zum Ende freistellen',
      'Libérer de l’obligation de travailler',
      'Esonerare dal lavoro fino alla fine',
      'Освободить от работы до конца срока',
      'Oslobodi rada do kraja roka',
    ],
  },
  ...restrictFields(IS_TENANT, TENANCY_FIELDS),
  ...restrictFields(HAS_LETTER, {
    recipient: {
      kind: 'party',
      role: 'recipient',
      label: [
        'Who receives the notice?',
        'Wer erhält die Kündigung?',
        'Qui reçoit la résiliation ?',
        'Chi riceve la disdetta?',
        'Кто получает уведомление?',
        'Ko prima otkaz?',
      ],
    },
    sender: SENDER_FIELD,
    signatory: {
      kind: 'text',
      isOptional: true,
      when: IS_EMPLOYER,
      label: [
        'Who signs for the company?',
        'Wer unterschreibt für die Firma?',
        'Qui signe pour l’entreprise ?',
        'Chi firma per l’azienda?',
        'Кто подписывает от фирмы?',
        'Ko potpisuje za firmu?',
      ],
    },
    ...PLACE_AND_DATE_FIELDS,
  }),
} as const satisfies Fields;
