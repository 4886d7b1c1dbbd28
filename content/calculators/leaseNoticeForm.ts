import { defineForm } from '../../src/domain/forms/FormDefinition';
import { LEASE_TERMS_FIELDS } from './leaseTermsFields';
import { SHARED_TEXTS } from './sharedTexts';

const HAS_FORM_RULES = { propertyType: ['dwelling', 'businessPremises'] };

export const leaseNoticeForm = defineForm({
  fields: {
    ...LEASE_TERMS_FIELDS,
    noticeGivenBy: {
      kind: 'select',
      label: SHARED_TEXTS.noticeGivenBy,
      section: ['Notice', 'Kündigung', 'Congé', 'Disdetta', 'Уведомление', 'Otkaz'],
      options: {
        tenant: ['Tenant', 'Mieter/in', 'Locataire', 'Inquilino', 'Арендатор', 'Zakupac'],
        landlord: [
          'Landlord',
          'Vermieter/in',
          'Bailleur',
          'Locatore',
          'Арендодатель',
          'Zakupodavac',
        ],
      },
    },
    noticeReceiptDate: {
      kind: 'date',
      label: SHARED_TEXTS.noticeReceiptDate,
      hint: SHARED_TEXTS.noticeReceiptDateHint,
    },
    isNotInWriting: {
      kind: 'boolean',
      when: HAS_FORM_RULES,
      label: [
        'Given orally, by e-mail or unsigned',
        'Mündlich, per E-Mail oder ohne Unterschrift',
        'Donné oralement, par e-mail ou sans signature',
        'Data a voce, per e-mail o senza firma',
        'Устно, по эл. почте или без подписи',
        'Usmeno, imejlom ili bez potpisa',
      ],
    },
    usesOfficialForm: {
      kind: 'boolean',
      initialValue: true,
      when: { ...HAS_FORM_RULES, noticeGivenBy: 'landlord' },
      label: SHARED_TEXTS.usesOfficialForm,
    },
    isFamilyHome: {
      kind: 'boolean',
      when: { propertyType: 'dwelling' },
      label: [
        'Home of a married couple or registered partners',
        'Wohnung eines Ehepaars oder eingetragener Partner',
        'Logement d’époux ou de partenaires enregistrés',
        'Abitazione di coniugi o partner registrati',
        'Жильё супругов или зарегистрированных партнёров',
        'Stan supružnika ili registrovanih partnera',
      ],
    },
    isSpouseIncluded: {
      kind: 'boolean',
      when: { isFamilyHome: true },
      label: [
        'Both partners are included',
        'Beide Partner sind einbezogen',
        'Les deux partenaires sont inclus',
        'Entrambi i partner sono coinvolti',
        'Участвуют оба партнёра',
        'Uključena su oba partnera',
      ],
      hint: [
        'Tenant’s notice: both agree. Landlord’s notice: each gets a separate letter.',
        'Kündigt die Mieterschaft, stimmen beide zu. Kündigt der Vermieter, erhalten beide einen eigenen Brief.',
        'Congé du locataire : les deux consentent. Congé du bailleur : chacun reçoit un pli séparé.',
        'Disdetta dell’inquilino: entrambi acconsentono. Del locatore: ognuno riceve una lettera separata.',
        'Расторгает арендатор — согласны оба. Расторгает арендодатель — каждому отдельное письмо.',
        'Otkaz zakupca: oboje su saglasni. Otkaz zakupodavca: svako dobija posebno pismo.',
      ],
    },
  },
});
